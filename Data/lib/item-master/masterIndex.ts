import { weakMapMemoize } from 'reselect';

import { type BatchJob, runToCompletion } from '../batchJob';
import { MatchKeyIndex } from '../codes/MatchKeyIndex';
import { getMatchKey } from '../codes/matchKeys';
import { forEachInBatches } from '../exports/rowBatches';
import type { Pages } from '../pages';
import type { ItemMaster, MasterItem } from '../schema';

interface CodeIndex {
  /** The rows of all pages. An item's position here is its `itemIndex`. */
  items: readonly MasterItem[];
  /** Keyed by the `getMatchKey` of each of an item's codes. */
  itemIndexesByKey: MatchKeyIndex;
  packItems: readonly MasterItem[];
}

/** An item master, indexed by code, with the patterns of its scale labels. */
export interface MasterIndex extends CodeIndex {
  master: ItemMaster;
  labelPatterns: readonly string[];
}

export function createMasterIndex(
  master: ItemMaster,
  labelPatterns: readonly string[],
): MasterIndex {
  return {
    master,
    labelPatterns,
    ...runToCompletion(buildCodeIndex(master.pages)),
  };
}

export function isMasterLoaded(masterIndex: MasterIndex): boolean {
  return masterIndex.master.metadata !== null;
}

export function listItemCodes({
  code,
  alternateCodes = [],
}: MasterItem): string[] {
  return [code, ...alternateCodes];
}

/** Returns the item whose own `code` this is, even when another item shares it. */
export function findItemByCode(
  masterIndex: MasterIndex,
  code: string,
): MasterItem | undefined {
  return listItemsByMatchKey(masterIndex, code).find(
    item => item.code === code,
  );
}

/** Returns the position in `items` of one of the master's items. */
export function getItemIndex(
  { items, itemIndexesByKey }: MasterIndex,
  item: MasterItem,
): number {
  const itemIndex = itemIndexesByKey
    .listRowIndexes([getMatchKey(item.code)])
    .find(index => items[index] === item);
  if (itemIndex === undefined) {
    throw new Error(`Item "${item.code}" is not in masterIndex.items`);
  }
  return itemIndex;
}

export function getItem({ items }: MasterIndex, itemIndex: number): MasterItem {
  return items[itemIndex] as MasterItem;
}

function listItemsByMatchKey(
  masterIndex: MasterIndex,
  code: string,
): MasterItem[] {
  return masterIndex.itemIndexesByKey
    .listRowIndexes([getMatchKey(code)])
    .map(itemIndex => getItem(masterIndex, itemIndex));
}

/** True when any item has `code`, character for character, among its codes. */
export function hasExactCode(masterIndex: MasterIndex, code: string): boolean {
  return listItemsByMatchKey(masterIndex, code).some(item =>
    listItemCodes(item).includes(code),
  );
}

const codeIndexCache = new WeakMap<Pages<MasterItem>, CodeIndex>();

/** Memoized by `pages`, so an import can run it in batches before the master is used. */
export function* buildCodeIndex(pages: Pages<MasterItem>): BatchJob<CodeIndex> {
  const cachedIndex = codeIndexCache.get(pages);
  if (cachedIndex) return cachedIndex;

  // `concat` copies each page at once, where `flat` visits each item.
  const items = ([] as MasterItem[]).concat(...pages);
  const packItems: MasterItem[] = [];
  const itemIndexesByKey = new MatchKeyIndex(items.length);
  yield* forEachInBatches(items, (item, itemIndex) => {
    itemIndexesByKey.addRowIndex(getMatchKey(item.code), itemIndex);
    if (item.pack) packItems.push(item);
    if (!item.alternateCodes) return;
    for (const code of item.alternateCodes) {
      itemIndexesByKey.addRowIndex(getMatchKey(code), itemIndex);
    }
  });
  const codeIndex = { items, itemIndexesByKey, packItems };
  codeIndexCache.set(pages, codeIndex);
  return codeIndex;
}

/** Returns each department's item count. Items with no department are under the empty name. */
export const countItemsByDepartment = weakMapMemoize(
  (master: ItemMaster): ReadonlyMap<string, number> => {
    const itemCounts = new Map<string, number>();
    for (const page of master.pages) {
      page.forEach(({ department = '' }) => {
        itemCounts.set(department, (itemCounts.get(department) ?? 0) + 1);
      });
    }
    return itemCounts;
  },
);

/** Returns the master's department names, keyed by their upper case. */
export const getMasterDepartments = weakMapMemoize(
  (master: ItemMaster): ReadonlyMap<string, string> =>
    new Map(
      [...countItemsByDepartment(master).keys()]
        .filter(name => name !== '')
        .map(name => [name.toUpperCase(), name]),
    ),
);
