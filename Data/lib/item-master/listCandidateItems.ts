import { weakMapMemoize } from 'reselect';

import { isNumeric } from '../codes/digits';
import { MIN_GS1_LENGTH } from '../codes/gs1';
import { getMatchKey, listMatchKeys, unwrapCode } from '../codes/matchKeys';
import { listIsbnAndNdcForms, removeAddOn } from '../codes/relatedCodes';
import type { Pages } from '../pages';
import type { MasterItem } from '../schema';
import { addToIndex, type ItemsByKey, type MasterIndex } from './masterIndex';

// A spreadsheet drops leading zeros, but a shorter code is more likely a store's own number.
const MIN_ISBN_OR_NDC_LENGTH = 9;

/** Returns the items that have exactly `code`, as their own or as an alternate code. */
export function listExactItems(
  { itemsByCode, itemsByAlternateCode }: MasterIndex,
  code: string,
): readonly MasterItem[] {
  const item = itemsByCode.get(code);
  const alternateItems = itemsByAlternateCode.get(code) ?? [];
  return item ? [item, ...alternateItems] : alternateItems;
}

/**
 * Returns the items listed under any form of `code` or, when there are none,
 * under a related code. An item can occur more than once.
 */
export function listCandidateItems(
  masterIndex: MasterIndex,
  code: string,
): MasterItem[] {
  const omitsCheckDigits =
    masterIndex.master.metadata?.omitsCheckDigits ?? false;
  const items = listItemsByKeys(
    masterIndex,
    listMatchKeys(code, omitsCheckDigits),
  );
  if (items.length > 0) return items;

  const bareCode = unwrapCode(code);
  const barcode = removeAddOn(bareCode);
  if (barcode !== null) return listCandidateItems(masterIndex, barcode);

  return listIsbnAndNdcForms(bareCode)
    .map(getMatchKey)
    .flatMap(key => [
      ...listItemsByKeys(masterIndex, [
        key.padStart(MIN_ISBN_OR_NDC_LENGTH, '0'),
      ]),
      ...(getKeyIndex(masterIndex.master.pages, getHyphenlessKey).get(key) ??
        []),
    ]);
}

/**
 * Returns the items with a code whose `getMatchKey` is among `keys`, which are
 * all numeric or all not. A number is padded to each code length in the master,
 * which saves a second index of all items.
 */
function listItemsByKeys(
  masterIndex: MasterIndex,
  keys: string[],
): MasterItem[] {
  const items: MasterItem[] = [];
  const hasNumericKeys = isNumeric(keys[0] ?? '');
  keys.forEach(key => {
    if (hasNumericKeys) {
      masterIndex.shortCodeLengths.forEach(length => {
        if (length < key.length) return;
        items.push(...listExactItems(masterIndex, key.padStart(length, '0')));
      });
    }
    if (!hasNumericKeys || masterIndex.hasLongCodes) {
      items.push(
        ...(getKeyIndex(masterIndex.master.pages, getIrregularKey).get(key) ??
          []),
      );
    }
  });
  return items;
}

/** Indexes, on first use, the codes for which `getKey` returns a key. */
const getKeyIndex = weakMapMemoize(
  (
    pages: Pages<MasterItem>,
    getKey: (code: string) => string | null,
  ): ItemsByKey => {
    const index = new Map<string, MasterItem[]>();
    function addCode(code: string, item: MasterItem): void {
      const key = getKey(code);
      if (key !== null) addToIndex(index, key, item);
    }
    for (const page of pages) {
      page.forEach(item => {
        addCode(item.code, item);
        item.alternateCodes?.forEach(code => addCode(code, item));
      });
    }
    return index;
  },
);

/** Keys the codes that have letters or may be GS1 strings. */
function getIrregularKey(code: string): string | null {
  return code.length < MIN_GS1_LENGTH && isNumeric(code)
    ? null
    : getMatchKey(code);
}

function getHyphenlessKey(code: string): string | null {
  return code.includes('-') ? getMatchKey(code.replaceAll('-', '')) : null;
}
