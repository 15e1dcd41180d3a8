import { isValidGtinNumber } from '../codes/gtin';
import { parsePlainBarcode, removeLastDigit } from '../codes/matchKeys';
import { parseScaleLabel, type ScaleLabel } from '../codes/parseScaleLabel';
import type { MasterItem } from '../schema';
import { isBlankItem, listMatchingItems } from './listMatchingItems';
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
  const { itemsByKey, master } = masterIndex;
  if (!master.metadata) return undefined;

  // Totals match every entry, so the two usual cases are settled without building lists.
  const value = parsePlainBarcode(code);
  if (value === null) {
    const listed = itemsByKey.getRows(Number(code) || code);
    if (
      listed &&
      'code' in listed &&
      listed.code === code &&
      !isBlankItem(listed)
    ) {
      return listed;
    }
  } else {
    const listed = itemsByKey.getRows(value);
    const shortened =
      master.metadata.omitsCheckDigits &&
      isValidGtinNumber(value) &&
      itemsByKey.getRows(removeLastDigit(value));
    const match = listed ? !shortened && listed : shortened;
    if (match && 'code' in match) return match;
  }

  const items = listMatchingItems(masterIndex, code);
  return items.length === 1 ? items[0] : undefined;
}

/** True when `code` fits several items, and therefore finds none. */
export function isListedTwice(masterIndex: MasterIndex, code: string): boolean {
  return (
    !findMasterItem(masterIndex, code) &&
    listMatchingItems(masterIndex, code).length > 1
  );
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
