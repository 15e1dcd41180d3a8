import { isValidGtin } from '../codes/gtin';
import { listMatchKeys } from '../codes/matchKeys';
import { parseScaleLabel, type ScaleLabel } from '../codes/parseScaleLabel';
import type { MasterItem } from '../schema';
import {
  type Catalog,
  findItemsByMatchKeys,
  type MatchedItem,
} from './catalog';

/**
 * Returns the item of a code: the exact match, else the only item that the
 * master lists under another form of the code, else a scale label's item.
 */
export function findMasterItem(
  catalog: Catalog,
  code: string,
): MatchedItem | undefined {
  const exactItem = catalog.itemsByCode.get(code);
  if (exactItem || catalog.itemsByCode.size === 0) return exactItem;

  let item = catalog.inexactMatches.get(code);
  if (item === undefined) {
    item =
      findEquivalentItem(catalog, code) ?? findLabelItem(catalog, code) ?? null;
    catalog.inexactMatches.set(code, item);
  }
  return item ?? undefined;
}

function findEquivalentItem(
  catalog: Catalog,
  code: string,
): MasterItem | undefined {
  const omitsCheckDigits = catalog.master.metadata?.omitsCheckDigits ?? false;
  const items = findItemsByMatchKeys(
    catalog,
    listMatchKeys(code, omitsCheckDigits),
  );
  if (items.every(item => item === items[0])) return items[0];

  // A master that omits check digits can also list a barcode with its check
  // digit. When the prices are equal, either row gives the correct amount.
  const isListedTwice =
    omitsCheckDigits &&
    isValidGtin(code) &&
    items.every(item => item.priceCents === items[0]?.priceCents);
  return isListedTwice ? items.at(-1) : undefined;
}

function findLabelItem(
  catalog: Catalog,
  code: string,
): MatchedItem | undefined {
  for (const pattern of catalog.labelPatterns) {
    const label = parseScaleLabel(code, pattern);
    if (!label) continue;
    for (const itemCode of label.itemCodes) {
      const item =
        catalog.itemsByCode.get(itemCode) ??
        findEquivalentItem(catalog, itemCode);
      if (item) return applyScaleLabel(item, label);
    }
  }
  return undefined;
}

function applyScaleLabel(item: MasterItem, label: ScaleLabel): MatchedItem {
  // The item's shelf tag has the same layout, with a value of 0.
  if (label.value === 0) return item;
  const unitCount = calculateUnitCount(item, label);
  return {
    ...item,
    priceCents:
      label.kind === 'price'
        ? label.value
        : Math.round((item.priceCents * label.value) / 1000),
    costCents:
      item.costCents === undefined
        ? undefined
        : Math.round(item.costCents * unitCount),
    label: { item, unitCount },
  };
}

function calculateUnitCount(item: MasterItem, label: ScaleLabel): number {
  if (label.kind === 'weight') return label.value / 1000;
  return item.priceCents > 0 ? label.value / item.priceCents : 1;
}
