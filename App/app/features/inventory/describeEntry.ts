import type { Localizer } from '@shelftally/data/i18n/localizer';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import type { Entry } from '@shelftally/data/schema';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import { findProduct } from '@shelftally/data/valuation/findProduct';
import type { Price } from '@shelftally/data/valuation/money';

export interface EntryDescription {
  /** Null when only the code is known, as in a count without a master. */
  name: string | null;
  isUnknown: boolean;
  unitPrice: Price | null;
}

/** Describes an entry from the current catalog, which may be newer than the entry. */
export function describeEntry(
  entry: Pick<Entry, 'code' | 'unknown'>,
  catalog: Catalog,
  { t, formatText }: Localizer,
): EntryDescription {
  const product = findProduct(catalog, entry.code);
  const isUnknown =
    product.source === 'unknown' && (entry.unknown || isMasterLoaded(catalog));
  const name = isUnknown
    ? t('common.unknownItem')
    : formatText(describeProduct(product));
  return { name: name || null, isUnknown, unitPrice: product.unitPrice };
}
