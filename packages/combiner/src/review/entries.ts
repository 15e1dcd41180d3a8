import type { Catalog } from '@shelftally/data/item-master/catalog';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { memoizeByReference } from '@shelftally/data/memoizeByReference';
import type { Page } from '@shelftally/data/pages';
import type { CountRecord, Location } from '@shelftally/data/schema';
import { calculateEntryAmount } from '@shelftally/data/totals/calculateEntryAmount';

import { getDeviceName, type Review } from './review';

const LARGEST_ENTRY_COUNT = 10;

export interface EntryRow extends CountRecord {
  deviceName: string;
  description: string;
  amountCents: number | null;
}

/** Returns a section's entries in the order that they were counted. */
export function listSectionEntries(
  review: Review,
  location: Location,
): EntryRow[] {
  const key = getLocationKey(location);
  return review.count.sectionCounts
    .filter(sectionCount => getLocationKey(sectionCount) === key)
    .flatMap(({ rows, upload }) =>
      rows.map(record => createEntryRow(review, record, upload.deviceId)),
    );
}

type PageRanker = (
  page: Page<CountRecord>,
) => { record: CountRecord; value: number }[];

/** Memoizes each page's largest records, so that only a new upload is ranked. */
function createPageRanker(
  getValue: (record: CountRecord) => number,
): PageRanker {
  return memoizeByReference(page =>
    takeLargestRows(page.map(record => ({ record, value: getValue(record) }))),
  );
}

const rankByQuantity = createPageRanker(record => record.quantity);

const getAmountRanker = memoizeByReference((catalog: Catalog) =>
  createPageRanker(record => Math.abs(calculateAmount(record, catalog) ?? 0)),
);

export function listLargestQuantities(review: Review): EntryRow[] {
  return listLargestEntries(review, rankByQuantity);
}

export function listLargestAmounts(review: Review): EntryRow[] {
  return listLargestEntries(review, getAmountRanker(review.catalog));
}

function listLargestEntries(review: Review, rankPage: PageRanker): EntryRow[] {
  const candidates = review.count.sectionCounts.flatMap(({ rows, upload }) =>
    rankPage(rows).map(({ record, value }) => ({ record, value, upload })),
  );
  return takeLargestRows(candidates).map(({ record, upload }) =>
    createEntryRow(review, record, upload.deviceId),
  );
}

function takeLargestRows<Row extends { value: number }>(rows: Row[]): Row[] {
  return rows
    .filter(row => row.value > 0)
    .sort((first, second) => second.value - first.value)
    .slice(0, LARGEST_ENTRY_COUNT);
}

function createEntryRow(
  review: Review,
  record: CountRecord,
  deviceId: string,
): EntryRow {
  return {
    ...record,
    deviceName: getDeviceName(review, deviceId),
    description: findMasterItem(review.catalog, record.code)?.description ?? '',
    amountCents: calculateAmount(record, review.catalog),
  };
}

function calculateAmount(record: CountRecord, catalog: Catalog): number | null {
  return calculateEntryAmount(record, findMasterItem(catalog, record.code));
}
