import type { ItemMaster, MasterItem } from '../schema';

/** An item master, indexed for `findMasterItem`. */
export interface Catalog {
  master: ItemMaster;
  labelPatterns: readonly string[];
  itemsByCode: ReadonlyMap<string, MasterItem>;
}

export function createCatalog(
  master: ItemMaster,
  labelPatterns: readonly string[],
): Catalog {
  const itemsByCode = new Map<string, MasterItem>();
  for (const page of master.pages) {
    for (const item of page) itemsByCode.set(item.code, item);
  }
  return { master, labelPatterns, itemsByCode };
}

export function isMasterLoaded(catalog: Catalog): boolean {
  return catalog.master.metadata !== null;
}
