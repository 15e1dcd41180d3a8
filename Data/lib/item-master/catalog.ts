import { isNumeric } from '../codes/digits';
import { MIN_GS1_LENGTH } from '../codes/gs1';
import { getMatchKey } from '../codes/matchKeys';
import { memoizeByReference } from '../memoizeByReference';
import type { Pages } from '../pages';
import type { ItemMaster, MasterItem } from '../schema';

export interface MatchedItem extends MasterItem {
  /**
   * Set for a scale label. `priceCents` and `costCents` are then those of the
   * package, which holds `unitCount` of the master's units of `item`.
   */
  label?: { item: MasterItem; unitCount: number };
}

/** An item master with the label patterns that price it. */
export interface Catalog {
  master: ItemMaster;
  labelPatterns: readonly string[];
  itemsByCode: ReadonlyMap<string, MasterItem>;
  /** The lengths of the codes that are too short to be GS1 strings. */
  shortCodeLengths: readonly number[];
  hasLongCodes: boolean;
  /** The cached results of `findMasterItem` for codes with no exact match. */
  inexactMatches: Map<string, MatchedItem | null>;
}

export function createCatalog(
  master: ItemMaster,
  labelPatterns: readonly string[],
): Catalog {
  return {
    master,
    labelPatterns,
    ...getCodeIndex(master.pages),
    inexactMatches: new Map(),
  };
}

export function isMasterLoaded(catalog: Catalog): boolean {
  return catalog.master.metadata !== null;
}

/**
 * Returns the items whose `getMatchKey` is among `keys`, which are all numeric
 * or all not. A number is padded to each code length in the master, which saves
 * a second index of all items.
 */
export function findItemsByMatchKeys(
  catalog: Catalog,
  keys: string[],
): MasterItem[] {
  const items: MasterItem[] = [];
  const hasNumericKeys = isNumeric(keys[0] ?? '');
  keys.forEach(key => {
    if (hasNumericKeys) {
      catalog.shortCodeLengths.forEach(length => {
        if (length < key.length) return;
        const item = catalog.itemsByCode.get(key.padStart(length, '0'));
        if (item) items.push(item);
      });
    }
    if (!hasNumericKeys || catalog.hasLongCodes) {
      items.push(
        ...(getIrregularCodeIndex(catalog.master.pages).get(key) ?? []),
      );
    }
  });
  return items;
}

const getCodeIndex = memoizeByReference((pages: Pages<MasterItem>) => {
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
const getIrregularCodeIndex = memoizeByReference((pages: Pages<MasterItem>) => {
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
