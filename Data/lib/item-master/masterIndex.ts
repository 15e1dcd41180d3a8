import { weakMapMemoize } from 'reselect';

import { getMatchKey, type MatchKey } from '../codes/matchKeys';
import type { Pages } from '../pages';
import type { ItemMaster, MasterItem } from '../schema';

/** Nearly every key has one item, which is held without an array to save memory. */
export type ItemsByKey = Map<MatchKey, MasterItem | MasterItem[]>;

/** An item master, indexed by code, with the patterns of its scale labels. */
export interface MasterIndex {
  master: ItemMaster;
  labelPatterns: readonly string[];
  /** Keyed by the `getMatchKey` of each of an item's codes. */
  itemsByKey: ItemsByKey;
  packItems: readonly MasterItem[];
}

export function createMasterIndex(
  master: ItemMaster,
  labelPatterns: readonly string[],
): MasterIndex {
  return { master, labelPatterns, ...getCodeIndex(master.pages) };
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

export function addIndexedItem(
  index: ItemsByKey,
  key: MatchKey,
  item: MasterItem,
): void {
  const indexed = index.get(key);
  if (!indexed) index.set(key, item);
  else if (Array.isArray(indexed)) indexed.push(item);
  else index.set(key, [indexed, item]);
}

export function listIndexedItems(
  index: ItemsByKey,
  keys: MatchKey[],
): MasterItem[] {
  let items: MasterItem[] = [];
  keys.forEach(key => {
    const indexed = index.get(key);
    if (!indexed) return;
    if (Array.isArray(indexed)) items = items.concat(indexed);
    else items.push(indexed);
  });
  return items;
}

/** Returns the item whose own `code` this is, even when another item shares it. */
export function findItemByCode(
  { itemsByKey }: MasterIndex,
  code: string,
): MasterItem | undefined {
  return listIndexedItems(itemsByKey, [getMatchKey(code)]).find(
    item => item.code === code,
  );
}

/** True when any item has `code`, character for character, among its codes. */
export function hasExactCode(
  { itemsByKey }: MasterIndex,
  code: string,
): boolean {
  return listIndexedItems(itemsByKey, [getMatchKey(code)]).some(item =>
    listItemCodes(item).includes(code),
  );
}

const getCodeIndex = weakMapMemoize((pages: Pages<MasterItem>) => {
  const itemsByKey: ItemsByKey = new Map();
  const packItems: MasterItem[] = [];
  for (const page of pages) {
    page.forEach(item => {
      addIndexedItem(itemsByKey, getMatchKey(item.code), item);
      if (item.pack) packItems.push(item);
      if (!item.alternateCodes) return;
      for (const code of item.alternateCodes) {
        addIndexedItem(itemsByKey, getMatchKey(code), item);
      }
    });
  }
  return { itemsByKey, packItems };
});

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
