import type { Catalog } from '../item-master/catalog';
import { findMasterItem } from '../item-master/findMasterItem';
import { groupByLocation } from '../locations/groupByLocation';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord, Location } from '../schema';
import { isOnHandItem } from './onHandItems';
import {
  calculateCountedVariance,
  createVarianceRow,
  type VarianceRow,
} from './variance';

interface ItemLocations {
  total: VarianceRow;
  locations: (Location & Pick<VarianceRow, 'entryCount' | 'countedQuantity'>)[];
}

/**
 * Returns an item's variance and the sections where it was counted, in natural
 * order. Returns null unless `itemCode` has an on-hand quantity in the master.
 */
export function findItemLocations(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  itemCode: string,
): ItemLocations | null {
  const item = findMasterItem(catalog, itemCode);
  if (!item || !isOnHandItem(item)) return null;

  const sumRecords = (records: CountRecord[]): VarianceRow =>
    calculateCountedVariance([records], catalog).rowsByItem.get(item) ??
    createVarianceRow(item, 0, 0);
  const itemRecords = pages.flatMap(page =>
    page.filter(({ code }) => findMasterItem(catalog, code)?.code === itemCode),
  );
  const groups = groupByLocation(itemRecords).values();
  return {
    total: sumRecords(itemRecords),
    locations: sortNaturally(groups, getLocationKey).map(
      ({ area, section, rows }) => {
        const { entryCount, countedQuantity } = sumRecords(rows);
        return { area, section, entryCount, countedQuantity };
      },
    ),
  };
}
