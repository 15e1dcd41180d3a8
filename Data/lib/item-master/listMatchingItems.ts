import { weakMapMemoize } from 'reselect';

import { isValidGtin } from '../codes/gtin';
import { MatchKeyIndex } from '../codes/MatchKeyIndex';
import { getMatchKey, listMatchKeys, unwrapCode } from '../codes/matchKeys';
import { listIsbnAndNdcForms, removeAddOn } from '../codes/relatedCodes';
import type { MasterItem } from '../schema';
import { getItem, listItemCodes, type MasterIndex } from './masterIndex';

// A spreadsheet drops leading zeros, but a shorter code is more likely a store's own number.
const MIN_ISBN_OR_NDC_LENGTH = 9;

/**
 * Returns the distinct items that have exactly `code`, else those that have
 * another form of it, else those that have a related code.
 */
export function listMatchingItems(
  masterIndex: MasterIndex,
  code: string,
): MasterItem[] {
  return listMatchingIndexes(masterIndex, code).map(itemIndex =>
    getItem(masterIndex, itemIndex),
  );
}

/** Returns the `itemIndex` of each of `listMatchingItems`. */
export function listMatchingIndexes(
  masterIndex: MasterIndex,
  code: string,
): number[] {
  const omitsCheckDigits =
    masterIndex.master.metadata?.omitsCheckDigits ?? false;
  const itemIndexes = masterIndex.itemIndexesByKey.listRowIndexes(
    listMatchKeys(code, omitsCheckDigits),
  );
  if (itemIndexes.length === 1) return itemIndexes;
  if (itemIndexes.length === 0) {
    return listRelatedIndexes(masterIndex, unwrapCode(code));
  }

  const describedItems = preferItems(
    itemIndexes.map(itemIndex => getItem(masterIndex, itemIndex)),
    item => !isBlankItem(item),
  );
  const exactItems = preferItems(describedItems, item =>
    listItemCodes(item).includes(code),
  );
  const bestItems = new Set(
    omitsCheckDigits && isValidGtin(unwrapCode(code))
      ? mergeDuplicateRows(exactItems)
      : exactItems,
  );
  return itemIndexes.filter(itemIndex =>
    bestItems.has(getItem(masterIndex, itemIndex)),
  );
}

/** Returns the items that pass `isPreferred`, or all of them when none does. */
function preferItems(
  items: MasterItem[],
  isPreferred: (item: MasterItem) => boolean,
): MasterItem[] {
  const preferredItems = items.filter(isPreferred);
  return preferredItems.length > 0 ? preferredItems : items;
}

export function isBlankItem({ description, unitPrice }: MasterItem): boolean {
  return !unitPrice && description === '';
}

/**
 * A master that omits check digits can list one barcode in two forms. When the
 * rows have one price between them, the priced row gives the correct amount.
 * Rows with alternate codes are distinct items, whatever their prices.
 */
function mergeDuplicateRows(items: MasterItem[]): MasterItem[] {
  const pricedItems = preferItems(items, item => Boolean(item.unitPrice));
  const isOneItem =
    items.every(item => !item.alternateCodes) &&
    pricedItems.every(item => item.unitPrice === pricedItems[0]?.unitPrice);
  return isOneItem ? pricedItems.slice(-1) : items;
}

function listRelatedIndexes(masterIndex: MasterIndex, code: string): number[] {
  const barcode = removeAddOn(code);
  if (barcode !== null) return listMatchingIndexes(masterIndex, barcode);

  const keys = listIsbnAndNdcForms(code).map(getMatchKey);
  if (keys.length === 0) return [];
  const plainIndexes = masterIndex.itemIndexesByKey
    .listRowIndexes(keys)
    .filter(itemIndex =>
      listItemCodes(getItem(masterIndex, itemIndex)).some(
        itemCode =>
          itemCode.length >= MIN_ISBN_OR_NDC_LENGTH &&
          keys.includes(getMatchKey(itemCode)),
      ),
    );
  const hyphenatedIndexes = getHyphenatedCodeIndex(
    masterIndex.items,
  ).listRowIndexes(keys);
  return [...new Set([...plainIndexes, ...hyphenatedIndexes])];
}

/** Indexes, on first use, the codes that have hyphens, as if they had none. */
const getHyphenatedCodeIndex = weakMapMemoize(
  (items: readonly MasterItem[]) => {
    const itemIndexesByKey = new MatchKeyIndex(0);
    function addCode(code: string, itemIndex: number): void {
      if (code.includes('-')) {
        itemIndexesByKey.addRowIndex(
          getMatchKey(code.replaceAll('-', '')),
          itemIndex,
        );
      }
    }
    items.forEach((item, itemIndex) => {
      addCode(item.code, itemIndex);
      item.alternateCodes?.forEach(code => addCode(code, itemIndex));
    });

    return itemIndexesByKey;
  },
);
