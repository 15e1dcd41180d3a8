import { weakMapMemoize } from 'reselect';

import { MIN_GS1_LENGTH } from '../codes/gs1';
import type { Pages } from '../pages';
import type { ItemMaster, MasterItem } from '../schema';

export type ItemsByKey = ReadonlyMap<string, readonly MasterItem[]>;

interface CodeIndex {
  /** Keyed by `code` alone. */
  itemsByCode: ReadonlyMap<string, MasterItem>;
  itemsByAlternateCode: ItemsByKey;
  /** The lengths of the codes that are too short to be GS1 strings. */
  shortCodeLengths: readonly number[];
  hasLongCodes: boolean;
  packItems: readonly MasterItem[];
}

/** An item master, indexed by code, with the patterns of its scale labels. */
export interface MasterIndex extends CodeIndex {
  master: ItemMaster;
  labelPatterns: readonly string[];
  /** The cached results of `findListedItem` for codes with no single exact match. */
  inexactMatches: Map<string, MasterItem | null>;
}

export function createMasterIndex(
  master: ItemMaster,
  labelPatterns: readonly string[],
): MasterIndex {
  return {
    master,
    labelPatterns,
    ...getCodeIndex(master.pages),
    inexactMatches: new Map(),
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

export function addToIndex(
  index: Map<string, MasterItem[]>,
  key: string,
  item: MasterItem,
): void {
  const items = index.get(key);
  if (items) items.push(item);
  else index.set(key, [item]);
}

const getCodeIndex = weakMapMemoize((pages: Pages<MasterItem>): CodeIndex => {
  const itemsByCode = new Map<string, MasterItem>();
  const itemsByAlternateCode = new Map<string, MasterItem[]>();
  const codeLengths = new Set<number>();
  const packItems: MasterItem[] = [];
  for (const page of pages) {
    page.forEach(item => {
      itemsByCode.set(item.code, item);
      codeLengths.add(item.code.length);
      if (item.pack) packItems.push(item);
      if (!item.alternateCodes) return;
      for (const code of item.alternateCodes) {
        addToIndex(itemsByAlternateCode, code, item);
        codeLengths.add(code.length);
      }
    });
  }
  const shortCodeLengths = [...codeLengths].filter(
    length => length < MIN_GS1_LENGTH,
  );
  const hasLongCodes = shortCodeLengths.length < codeLengths.size;
  return {
    itemsByCode,
    itemsByAlternateCode,
    shortCodeLengths,
    hasLongCodes,
    packItems,
  };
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
