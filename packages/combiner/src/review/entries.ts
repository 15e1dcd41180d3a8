import { weakMapMemoize } from 'reselect';

import { formatText } from '@shelftally/data/format/numbers';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import type { Page } from '@shelftally/data/pages';
import type { CountRecord, Location } from '@shelftally/data/schema';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import type { Amount } from '@shelftally/data/valuation/money';
import { valueEntry } from '@shelftally/data/valuation/valueEntry';

import { getDeviceName, type Review } from './review';

const LARGEST_ENTRY_COUNT = 10;

export interface EntryRow extends CountRecord {
  deviceName: string;
  description: string;
  retailAmount: Amount | null;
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

type RankFunction = (record: CountRecord, catalog: Catalog) => number;

const rankByQuantity: RankFunction = record => record.quantity;

const rankByAmount: RankFunction = (record, catalog) =>
  Math.abs(Number(valueEntry(catalog, record).retailAmount));

/** Memoized per page, so that only a new upload is ranked. */
const rankPage = weakMapMemoize(
  (getRank: RankFunction, catalog: Catalog, page: Page<CountRecord>) =>
    takeLargestRows(
      page.map(record => ({ record, value: getRank(record, catalog) })),
    ),
);

export function listLargestQuantities(review: Review): EntryRow[] {
  return listLargestEntries(review, rankByQuantity);
}

export function listLargestAmounts(review: Review): EntryRow[] {
  return listLargestEntries(review, rankByAmount);
}

function listLargestEntries(review: Review, getRank: RankFunction): EntryRow[] {
  const candidates = review.count.sectionCounts.flatMap(({ rows, upload }) =>
    rankPage(getRank, review.catalog, rows).map(row => ({ ...row, upload })),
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
  const { product, retailAmount } = valueEntry(review.catalog, record);
  return {
    ...record,
    deviceName: getDeviceName(review, deviceId),
    description: formatText(describeProduct(product)),
    retailAmount,
  };
}
