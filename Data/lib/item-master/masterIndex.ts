import { weakMapMemoize } from 'reselect';

import { type BatchJob, runToCompletion } from '../batchJob';
import { MatchKeyIndex } from '../codes/MatchKeyIndex';
import { getMatchKey } from '../codes/matchKeys';
import type { Pages } from '../pages';
import type { ItemMaster, MasterItem } from '../schema';

interface CodeIndex {
  /** Keyed by the `getMatchKey` of each of an item's codes. */
  itemsByKey: MatchKeyIndex<MasterItem>;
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
  { itemsByKey }: MasterIndex,
  code: string,
): MasterItem | undefined {
  return itemsByKey
    .listRows([getMatchKey(code)])
    .find(item => item.code === code);
}

/** True when any item has `code`, character for character, among its codes. */
export function hasExactCode(
  { itemsByKey }: MasterIndex,
  code: string,
): boolean {
  return itemsByKey
    .listRows([getMatchKey(code)])
    .some(item => listItemCodes(item).includes(code));
}

const codeIndexCache = new WeakMap<Pages<MasterItem>, CodeIndex>();

/** Memoized by `pages`, so an import can run it in batches before the master is used. */
export function* buildCodeIndex(pages: Pages<MasterItem>): BatchJob<CodeIndex> {
  const cachedIndex = codeIndexCache.get(pages);
  if (cachedIndex) return cachedIndex;

  const itemsByKey = new MatchKeyIndex<MasterItem>(countCodes(pages));
  const packItems: MasterItem[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    page.forEach(item => {
      itemsByKey.addRow(getMatchKey(item.code), item);
      if (item.pack) packItems.push(item);
      if (!item.alternateCodes) return;
      for (const code of item.alternateCodes) {
        itemsByKey.addRow(getMatchKey(code), item);
      }
    });
    yield (pageIndex + 1) / pages.length;
  }
  const codeIndex = { itemsByKey, packItems };
  codeIndexCache.set(pages, codeIndex);
  return codeIndex;
}

function countCodes(pages: Pages<MasterItem>): number {
  return pages.reduce(
    (total, page) =>
      page.reduce(
        (count, item) => count + (item.alternateCodes?.length ?? 0),
        total + page.length,
      ),
    0,
  );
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
