import { findMasterItem } from '../item-master/findMasterItem';
import { groupByLocation } from '../locations/groupByLocation';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord, Location } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { getStockUnits, valueEntry } from '../valuation/valueEntry';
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
    createVarianceRow(catalog, item, 0, 0);
  const itemRecords = pages.flatMap(page =>
    page.filter(
      record =>
        getStockUnits(catalog, valueEntry(catalog, record))?.item === item,
    ),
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
