import type { BatchJob } from '../batchJob';
import { forEachInBatches } from '../exports/rowBatches';
import { getItemIndex } from '../item-master/masterIndex';
import type { Pages } from '../pages';
import type { CountRecord, MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import {
  createItemProduct,
  type DepartmentKey,
  findProduct,
} from '../valuation/findProduct';
import { matchPage } from '../valuation/matchPage';
import { getStockUnits } from '../valuation/valueEntry';

/** An entry, or the sum of `entryCount` entries of one code. */
type CountedCode = Pick<CountRecord, 'code' | 'quantity'> & {
  entryCount?: number;
};

/** A count, summed by master item. A pack's entries are under its base item. */
export interface ItemCounts {
  /** Indexed as `catalog.items` is, as is `unitCounts`. */
  entryCounts: Int32Array;
  unitCounts: Float64Array;
  unknownEntryCount: number;
  priceLineEntryCount: number;
  /** An uncounted item of these departments may be among their price lines. */
  priceLineDepartments: Set<DepartmentKey>;
}

export function* countItems(
  pages: Pages<CountedCode>,
  catalog: Catalog,
): BatchJob<ItemCounts> {
  const counts: ItemCounts = {
    entryCounts: new Int32Array(catalog.items.length),
    unitCounts: new Float64Array(catalog.items.length),
    unknownEntryCount: 0,
    priceLineEntryCount: 0,
    priceLineDepartments: new Set(),
  };

  function addRecord(
    { code, quantity, entryCount = 1 }: CountedCode,
    itemIndex: number | null,
  ): void {
    if (itemIndex !== null) {
      addToItem(counts, itemIndex, entryCount, quantity);
      return;
    }
    const { source, item, unitCount, department } = findProduct(
      catalog,
      code,
      itemIndex,
    );
    if (source === 'priceLine') {
      counts.priceLineEntryCount += entryCount;
      counts.priceLineDepartments.add(department);
    } else if (!item || source === 'addedItem') {
      counts.unknownEntryCount += entryCount;
    } else {
      addToItem(
        counts,
        getItemIndex(catalog, item),
        entryCount,
        quantity * unitCount,
      );
    }
  }

  for (const page of pages) {
    const itemIndexes = matchPage(catalog, page);
    page.forEach((record, index) =>
      addRecord(record, itemIndexes[index] ?? null),
    );
    yield 0;
  }
  yield* forEachInBatches(catalog.packItems, pack =>
    moveToBaseItem(counts, catalog, pack),
  );
  return counts;
}

function addToItem(
  { entryCounts, unitCounts }: ItemCounts,
  itemIndex: number,
  entryCount: number,
  unitCount: number,
): void {
  entryCounts[itemIndex] = (entryCounts[itemIndex] ?? 0) + entryCount;
  unitCounts[itemIndex] = (unitCounts[itemIndex] ?? 0) + unitCount;
}

function moveToBaseItem(
  counts: ItemCounts,
  catalog: Catalog,
  pack: MasterItem,
): void {
  const packIndex = getItemIndex(catalog, pack);
  const entryCount = counts.entryCounts[packIndex] ?? 0;
  const packCount = counts.unitCounts[packIndex] ?? 0;
  const units =
    entryCount > 0 &&
    getStockUnits(catalog, {
      product: createItemProduct(catalog, pack),
      unitCount: packCount,
    });
  if (!units) return;
  addToItem(counts, packIndex, -entryCount, -packCount);
  addToItem(
    counts,
    getItemIndex(catalog, units.item),
    entryCount,
    units.unitCount,
  );
}
