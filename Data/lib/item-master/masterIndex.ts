import { weakMapMemoize } from 'reselect';

import { isNumeric } from '../codes/digits';
import { MIN_GS1_LENGTH } from '../codes/gs1';
import { getMatchKey } from '../codes/matchKeys';
import type { Pages } from '../pages';
import type { ItemMaster, MasterItem } from '../schema';

/** An item master, indexed by code, with the patterns of its scale labels. */
export interface MasterIndex {
  master: ItemMaster;
  labelPatterns: readonly string[];
  itemsByCode: ReadonlyMap<string, MasterItem>;
  /** The lengths of the codes that are too short to be GS1 strings. */
  shortCodeLengths: readonly number[];
  hasLongCodes: boolean;
  /** The cached results of `findListedItem` for codes with no exact match. */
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

/**
 * Returns the items whose `getMatchKey` is among `keys`, which are all numeric
 * or all not. A number is padded to each code length in the master, which saves
 * a second index of all items.
 */
export function findItemsByMatchKeys(
  masterIndex: MasterIndex,
  keys: string[],
): MasterItem[] {
  const items: MasterItem[] = [];
  const hasNumericKeys = isNumeric(keys[0] ?? '');
  keys.forEach(key => {
    if (hasNumericKeys) {
      masterIndex.shortCodeLengths.forEach(length => {
        if (length < key.length) return;
        const item = masterIndex.itemsByCode.get(key.padStart(length, '0'));
        if (item) items.push(item);
      });
    }
    if (!hasNumericKeys || masterIndex.hasLongCodes) {
      items.push(
        ...(getIrregularCodeIndex(masterIndex.master.pages).get(key) ?? []),
      );
    }
  });
  return items;
}

const getCodeIndex = weakMapMemoize((pages: Pages<MasterItem>) => {
  const itemsByCode = new Map<string, MasterItem>();
  const codeLengths = new Set<number>();
  for (const page of pages) {
    page.forEach(item => {
      itemsByCode.set(item.code, item);
      codeLengths.add(item.code.length);
    });
  }
  const shortCodeLengths = [...codeLengths].filter(
    length => length < MIN_GS1_LENGTH,
  );
  const hasLongCodes = shortCodeLengths.length < codeLengths.size;
  return { itemsByCode, shortCodeLengths, hasLongCodes };
});

/** Indexes, on first use, the codes that have letters or may be GS1 strings. */
const getIrregularCodeIndex = weakMapMemoize((pages: Pages<MasterItem>) => {
  const itemsByMatchKey = new Map<string, MasterItem[]>();
  for (const page of pages) {
    page.forEach(item => {
      if (item.code.length < MIN_GS1_LENGTH && isNumeric(item.code)) return;
      const key = getMatchKey(item.code);
      const items = itemsByMatchKey.get(key);
      if (items) items.push(item);
      else itemsByMatchKey.set(key, [item]);
    });
  }
  return itemsByMatchKey;
});

/** Returns the master's department names, keyed by their upper case. */
export const getMasterDepartments = weakMapMemoize(
  (master: ItemMaster): ReadonlyMap<string, string> => {
    const names = new Set<string>();
    for (const page of master.pages) {
      page.forEach(({ department }) => department && names.add(department));
    }
    return new Map(Array.from(names, name => [name.toUpperCase(), name]));
  },
);
