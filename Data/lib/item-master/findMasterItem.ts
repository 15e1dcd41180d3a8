import { isValidGtin } from '../codes/gtin';
import { unwrapCode } from '../codes/matchKeys';
import { parseScaleLabel, type ScaleLabel } from '../codes/parseScaleLabel';
import type { MasterItem } from '../schema';
import { listCandidateItems, listExactItems } from './listCandidateItems';
import { listItemCodes, type MasterIndex } from './masterIndex';

export interface LabelMatch {
  item: MasterItem;
  label: ScaleLabel;
}

/** Returns the item that `code` names, directly or as a scale label. */
export function findMasterItem(
  masterIndex: MasterIndex,
  code: string,
): MasterItem | undefined {
  return (
    findListedItem(masterIndex, code) ?? findLabelMatch(masterIndex, code)?.item
  );
}

/** Returns the only item that `listMatchingItems` finds. */
export function findListedItem(
  masterIndex: MasterIndex,
  code: string,
): MasterItem | undefined {
  const { itemsByCode, itemsByAlternateCode, inexactMatches } = masterIndex;
  const exactItem = itemsByCode.get(code);
  if (exactItem && !isBlankItem(exactItem) && !itemsByAlternateCode.has(code)) {
    return exactItem;
  }
  if (itemsByCode.size === 0) return undefined;

  let item = inexactMatches.get(code);
  if (item === undefined) {
    const items = listMatchingItems(masterIndex, code);
    item = items.length === 1 ? items[0] : undefined;
    inexactMatches.set(code, item ?? null);
  }
  return item ?? undefined;
}

/** True when `code` fits several items, and therefore finds none. */
export function isListedTwice(masterIndex: MasterIndex, code: string): boolean {
  return (
    !findMasterItem(masterIndex, code) &&
    listMatchingItems(masterIndex, code).length > 1
  );
}

/** Returns the distinct items that have exactly `code`, else another form of it. */
export function listMatchingItems(
  masterIndex: MasterIndex,
  code: string,
): readonly MasterItem[] {
  const exactItems = listExactItems(masterIndex, code);
  const items = exactItems.every(isBlankItem)
    ? listCandidateItems(masterIndex, code)
    : exactItems;
  if (items.length < 2) return items;

  const describedItems = [...new Set(items)].filter(item => !isBlankItem(item));
  if (describedItems.length === 0) {
    return [...new Set(exactItems.length > 0 ? exactItems : items)];
  }
  return masterIndex.master.metadata?.omitsCheckDigits &&
    isValidGtin(unwrapCode(code))
    ? mergeDuplicateRows(describedItems)
    : describedItems;
}

/** A point-of-sale system adds such a row for a barcode that it did not recognize. */
function isBlankItem({ description, unitPrice }: MasterItem): boolean {
  return !unitPrice && description === '';
}

/**
 * A master that omits check digits can list one barcode in two forms. When the
 * rows have one price between them, the priced row gives the correct amount.
 * Rows with alternate codes are distinct items, whatever their prices.
 */
function mergeDuplicateRows(items: MasterItem[]): MasterItem[] {
  const pricedItems = items.filter(item => item.unitPrice);
  const isOneItem =
    items.every(item => !item.alternateCodes) &&
    pricedItems.every(item => item.unitPrice === pricedItems[0]?.unitPrice);
  if (!isOneItem) return items;
  return (pricedItems.length > 0 ? pricedItems : items).slice(-1);
}

/** Returns the first of the item's codes that finds it, or undefined when all are shared. */
export function findUniqueCode(
  masterIndex: MasterIndex,
  item: MasterItem,
): string | undefined {
  return listItemCodes(item).find(
    code => findListedItem(masterIndex, code) === item,
  );
}

export function findLabelMatch(
  masterIndex: MasterIndex,
  code: string,
): LabelMatch | undefined {
  for (const pattern of masterIndex.labelPatterns) {
    const label = parseScaleLabel(code, pattern);
    if (!label) continue;
    for (const itemCode of label.itemCodes) {
      const item = findListedItem(masterIndex, itemCode);
      if (item) return { item, label };
    }
  }
  return undefined;
}
