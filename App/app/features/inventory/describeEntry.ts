import type { Localizer } from '@shelftally/data/i18n/localizer';
import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { isListedTwice } from '@shelftally/data/item-master/findMasterItem';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import type { Entry } from '@shelftally/data/schema';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import {
  findProduct,
  type Product,
} from '@shelftally/data/valuation/findProduct';
import type { Price } from '@shelftally/data/valuation/money';

interface EntryDescription {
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
  { formatText }: Localizer,
): EntryDescription {
  const product = findProduct(catalog, entry.code);
  const isUnknown =
    product.source === 'unknown' && (entry.unknown || isMasterLoaded(catalog));

  // A scale label's quantity counts packages, whatever the item's unit is.
  const unit = product.source === 'scaleLabel' ? undefined : product.item?.unit;
  return {
    name:
      formatText(describeCode(entry.code, product, isUnknown, catalog)) || null,
    isUnknown,
    unitPrice: product.unitPrice,
    unit: unit || null,
  };
}

function describeCode(
  code: string,
  product: Product,
  isUnknown: boolean,
  catalog: Catalog,
): DisplayText {
  if (isUnknown) {
    return createMessage(
      isListedTwice(catalog, code)
        ? 'itemMaster.listedTwice'
        : 'common.unknownItem',
    );
  }
  // `**2.49` adds an item with a price and no description.
  return (
    describeProduct(product) ||
    (product.source === 'addedItem' ? createMessage('common.unknownItem') : '')
  );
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
