import type { Localizer } from '@shelftally/data/i18n/localizer';
import { isListedTwice } from '@shelftally/data/item-master/findMasterItem';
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
  /** What the quantity counts, such as kg. */
  unit: string | null;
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
    ? t(
        isListedTwice(catalog, entry.code)
          ? 'itemMaster.listedTwice'
          : 'common.unknownItem',
      )
    : formatText(describeProduct(product));
  // A scale label's quantity counts packages, whatever the item's unit is.
  const unit = product.source === 'scaleLabel' ? undefined : product.item?.unit;
  return {
    name: name || null,
    isUnknown,
    unitPrice: product.unitPrice,
    unit: unit || null,
  };
}

export function formatQuantity(
  quantity: number,
  unit: string | null,
  { t, formatNumber }: Localizer,
): string {
  return unit === null
    ? formatNumber(quantity)
    : t('inventory.entry.quantityWithUnit', { quantity, unit });
}
