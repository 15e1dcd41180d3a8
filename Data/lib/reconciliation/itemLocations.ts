import { findItemByCode, getItemIndex } from '../item-master/masterIndex';
import { groupByLocation } from '../locations/groupByLocation';
import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { Pages } from '../pages';
import type { CountRecord, Location, MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct } from '../valuation/findProduct';
import { matchPage } from '../valuation/matchPage';
import { roundQuantity } from '../valuation/money';
import { getStockUnits } from '../valuation/valueEntry';
import { findOnHandItem } from './onHandItems';
import { createVarianceRow, type VarianceRow } from './variance';

type ItemCount = Pick<VarianceRow, 'entryCount' | 'countedQuantity'>;

export interface ItemLocations extends ItemCount {
  item: MasterItem;
  /** Null when the books have no quantity for the item. */
  variance: VarianceRow | null;
  /** In natural order. */
  locations: (Location & ItemCount)[];
}

interface CountedUnits extends Location {
  unitCount: number;
}

/**
 * Returns where the master item with the own code `itemCode` was counted, by
 * itself or in packs. Returns null when there is no such item.
 */
export function findItemLocations(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  itemCode: string,
): ItemLocations | null {
  const item = findItemByCode(catalog, itemCode);
  if (!item) return null;

  const packs = catalog.packItems.filter(
    ({ pack }) => pack?.baseCode === itemCode,
  );
  const ownIndexes = new Set(
    [item, ...packs].map(row => getItemIndex(catalog, row)),
  );
  const rows: CountedUnits[] = [];
  for (const page of pages) {
    matchPage(catalog, page).forEach((itemIndex, rowIndex) => {
      // A code that the master does not list can be a scale label of the item.
      if (itemIndex !== null && !ownIndexes.has(itemIndex)) return;
      const { code, quantity, area, section } = page[rowIndex] as CountRecord;
      const product = findProduct(catalog, code, itemIndex);
      const unitCount = quantity * product.unitCount;
      const units =
        product.item === item
          ? { item, unitCount }
          : getStockUnits(catalog, { product, unitCount });
      if (units?.item === item) {
        rows.push({ area, section, unitCount: units.unitCount });
      }
    });
  }

  const { entryCount, countedQuantity } = sumUnits(rows);
  const onHandItem = findOnHandItem(catalog, item);
  return {
    item,
    entryCount,
    countedQuantity,
    variance: onHandItem
      ? createVarianceRow(catalog, onHandItem, entryCount, countedQuantity)
      : null,
    locations: sortNaturally(
      groupByLocation(rows).values(),
      getLocationKey,
    ).map(group => ({
      area: group.area,
      section: group.section,
      ...sumUnits(group.rows),
    })),
  };
}

function sumUnits(rows: CountedUnits[]): ItemCount {
  return {
    entryCount: rows.length,
    countedQuantity: roundQuantity(
      rows.reduce((sum, row) => sum + row.unitCount, 0),
    ),
  };
}
