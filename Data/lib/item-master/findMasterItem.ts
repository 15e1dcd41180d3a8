import { isValidGtinNumber, MIN_GTIN_LENGTH } from '../codes/gtin';
import { NO_ROW } from '../codes/MatchKeyIndex';
import { parsePlainCode, removeLastDigit } from '../codes/matchKeys';
import { parseScaleLabel, type ScaleLabel } from '../codes/parseScaleLabel';
import { mayHaveRelatedCodes } from '../codes/relatedCodes';
import type { MasterItem } from '../schema';
import { isPriceLineCode } from '../valuation/priceLine';
import {
  isBlankItem,
  listMatchingIndexes,
  listMatchingItems,
} from './listMatchingItems';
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
  const itemIndex = findListedIndex(masterIndex, code);
  return itemIndex === null ? undefined : masterIndex.items[itemIndex];
}

/** Returns the `itemIndex` of `findListedItem`. A price line's code finds no item. */
export function findListedIndex(
  masterIndex: MasterIndex,
  code: string,
): number | null {
  const { itemIndexesByKey } = masterIndex;
  const { metadata } = masterIndex.master;
  if (!metadata) return null;

  // Totals match every entry, so the two usual cases are settled without building lists.
  const value = parsePlainCode(code);
  if (value !== null) {
    const fullIndex = itemIndexesByKey.getRowIndex(value);
    const shortIndex =
      metadata.omitsCheckDigits &&
      code.length >= MIN_GTIN_LENGTH &&
      isValidGtinNumber(value)
        ? itemIndexesByKey.getRowIndex(removeLastDigit(value))
        : NO_ROW;
    if (shortIndex === NO_ROW && fullIndex >= 0) return fullIndex;
    if (fullIndex === NO_ROW && shortIndex >= 0) return shortIndex;
    if (
      fullIndex === NO_ROW &&
      shortIndex === NO_ROW &&
      !mayHaveRelatedCodes(code, value)
    ) {
      return null;
    }
  } else {
    if (isPriceLineCode(code)) return null;
    const itemIndex = itemIndexesByKey.getRowIndex(
      Number(code) || code.toUpperCase(),
    );
    const item = itemIndex >= 0 ? masterIndex.items[itemIndex] : undefined;
    if (item?.code === code && !isBlankItem(item)) return itemIndex;
  }

  const itemIndexes = listMatchingIndexes(masterIndex, code);
  return itemIndexes.length === 1 ? (itemIndexes[0] ?? null) : null;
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
