import type { Catalog } from '@shelftally/data/item-master/catalog';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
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

export function listLargestQuantities(review: Review): EntryRow[] {
  return listLargestEntries(review, record => record.quantity);
}

export function listLargestAmounts(review: Review): EntryRow[] {
  return listLargestEntries(review, record =>
    Math.abs(calculateAmount(record, review.catalog) ?? 0),
  );
}

/** Selects in one pass, since sorting a large count would take a second. */
function listLargestEntries(
  review: Review,
  getValue: (record: CountRecord) => number,
): EntryRow[] {
  let largestRows: EntryRow[] = [];
  let threshold = 0;
  for (const { rows, upload } of review.count.sectionCounts) {
    for (const record of rows) {
      if (getValue(record) <= threshold) continue;
      largestRows = largestRows
        .concat(createEntryRow(review, record, upload.deviceId))
        .sort((first, second) => getValue(second) - getValue(first))
        .slice(0, LARGEST_ENTRY_COUNT);
      const lastRow = largestRows[LARGEST_ENTRY_COUNT - 1];
      if (lastRow) threshold = getValue(lastRow);
    }
  }
  return largestRows;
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
