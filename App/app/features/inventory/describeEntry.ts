import {
  type Catalog,
  isMasterLoaded,
} from '@shelftally/data/item-master/catalog';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import type { Entry } from '@shelftally/data/schema';

export interface EntryDescription {
  /** Null when only the code is known, as in a count without a master. */
  name: string | null;
  isUnknown: boolean;
  priceCents: number | null;
}

/** Describes an entry from the current master, which may be newer than the entry. */
export function describeEntry(
  entry: Pick<Entry, 'code' | 'unknown'>,
  catalog: Catalog,
): EntryDescription {
  const item = findMasterItem(catalog, entry.code);
  if (item) {
    return {
      name: item.description || null,
      isUnknown: false,
      priceCents: item.priceCents,
    };
  }
  const isUnknown = entry.unknown || isMasterLoaded(catalog);
  return {
    name: isUnknown ? 'Unknown item' : null,
    isUnknown,
    priceCents: null,
  };
}
