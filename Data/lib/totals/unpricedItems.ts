import { getProductKey } from '../codes/matchKeys';
import { getLocationKey } from '../locations/locationKey';
import type { Pages } from '../pages';
import type { CountRecord, MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';
import { matchPage } from '../valuation/matchPage';
import { roundQuantity } from '../valuation/money';

export interface UnpricedItem<Row extends CountRecord> {
  firstEntry: Row;
  quantity: number;
  locationKeys: Set<string>;
  /** The nearest priced, described items counted around `firstEntry`, in its section. */
  previousItem: MasterItem | null;
  nextItem: MasterItem | null;
}

/** Returns one row for each item with no price, in the order of their first entries. */
export function listUnpricedItems<Row extends CountRecord>(
  pages: Pages<Row>,
  catalog: Catalog,
): UnpricedItem<Row>[] {
  const rowsByKey = new Map<string, UnpricedItem<Row>>();
  let previousEntry: Row | undefined;
  let previousItem: MasterItem | null = null;
  let pendingRows: UnpricedItem<Row>[] = [];

  function addEntry(entry: Row, { item, unitPrice }: Product): void {
    if (
      entry.section !== previousEntry?.section ||
      entry.area !== previousEntry.area
    ) {
      previousItem = null;
      pendingRows = [];
    }
    previousEntry = entry;

    if (unitPrice === null) {
      addUnpricedEntry(entry, getProductKey(item?.code ?? entry.code));
    } else if (item?.description) {
      previousItem = item;
      if (pendingRows.length === 0) return;
      for (const row of pendingRows.splice(0)) row.nextItem = item;
    }
  }

  function addUnpricedEntry(entry: Row, key: string): void {
    let row = rowsByKey.get(key);
    if (!row) {
      row = {
        firstEntry: entry,
        quantity: 0,
        locationKeys: new Set(),
        previousItem,
        nextItem: null,
      };
      rowsByKey.set(key, row);
      pendingRows.push(row);
    }
    row.quantity = roundQuantity(row.quantity + entry.quantity);
    row.locationKeys.add(getLocationKey(entry));
  }

  for (const page of pages) {
    const itemIndexes = matchPage(catalog, page);
    page.forEach((entry, rowIndex) =>
      addEntry(entry, findProduct(catalog, entry.code, itemIndexes[rowIndex])),
    );
  }
  return [...rowsByKey.values()];
}
