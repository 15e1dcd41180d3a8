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
  codeLengths: readonly number[];
  /** The cached results of `findMasterItem` for codes with no exact match. */
  inexactMatches: Map<string, MatchedItem | undefined>;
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
 * Returns the items whose code has the given `getMatchKey`. A number is padded
 * to each code length in the master, which saves a second index of all items.
 */
export function findItemsByMatchKey(
  catalog: Catalog,
  key: string,
): MasterItem[] {
  const findIrregularItems = (): MasterItem[] =>
    getIrregularCodeIndex(catalog.master.pages).get(key) ?? [];
  if (!isNumeric(key)) return findIrregularItems();

  const items: MasterItem[] = [];
  let hasLongCodes = false;
  for (const length of catalog.codeLengths) {
    if (length >= MIN_GS1_LENGTH) {
      hasLongCodes = true;
    } else if (length >= key.length) {
      const item = catalog.itemsByCode.get(key.padStart(length, '0'));
      if (item) items.push(item);
    }
  }
  return hasLongCodes ? [...items, ...findIrregularItems()] : items;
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
  return { itemsByCode, codeLengths: [...codeLengths] };
});

/** Indexes, on first use, the codes that have letters or may be GS1 strings. */
const getIrregularCodeIndex = memoizeByReference((pages: Pages<MasterItem>) => {
  const itemsByMatchKey = new Map<string, MasterItem[]>();
  for (const page of pages) {
    for (const item of page) {
      if (item.code.length < MIN_GS1_LENGTH && isNumeric(item.code)) continue;
      const key = getMatchKey(item.code);
      const items = itemsByMatchKey.get(key);
      if (items) items.push(item);
      else itemsByMatchKey.set(key, [item]);
    }
  }
  return itemsByMatchKey;
});
