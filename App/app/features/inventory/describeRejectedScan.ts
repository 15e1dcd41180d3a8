import type { RejectedScan } from '@shelftally/data/counting/rejectedScan';
import type { Localizer } from '@shelftally/data/i18n/localizer';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import { findProduct } from '@shelftally/data/valuation/findProduct';

/** Names what is missing from the count. Returns null when only the scan's text is known. */
export function describeRejectedScan(
  { text, subject }: RejectedScan,
  catalog: Catalog,
  { t, formatText }: Localizer,
): string | null {
  if (subject.kind === 'priceLine' || subject.code === null) return null;
  const name = formatText(describeProduct(findProduct(catalog, subject.code)));
  return subject.kind === 'quantity'
    ? t('inventory.notCounted.keyedAfter', { text, name: name || subject.code })
    : name || null;
}
