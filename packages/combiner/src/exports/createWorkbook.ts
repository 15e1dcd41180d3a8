import type { BatchJob } from '@shelftally/data/batchJob';
import { summarizeRecords } from '@shelftally/data/exports/summarizeRecords';
import type {
  Catalog,
  MatchedItem,
} from '@shelftally/data/item-master/catalog';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import type { CountRecord, Location } from '@shelftally/data/schema';
import { calculateEntryAmount } from '@shelftally/data/totals/calculateEntryAmount';
import { getDepartmentName } from '@shelftally/data/totals/departmentTotals';
import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';

import { listRecordsOldestFirst } from '../combining/combineUploads';
import { getAreaName } from '../labels';
import { listDepartments } from '../review/departments';
import type { Review } from '../review/review';
import { listAreas, listSections } from '../review/totals';
import { type Column, createSheets, formatXlsx } from './formatXlsx';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const UNIX_EPOCH_SERIAL_DATE = 25_569;

const AREA_COLUMN: Column<{ area: string }> = {
  header: 'Area',
  width: 14,
  style: 'text',
  getValue: getAreaName,
};

const LOCATION_COLUMNS: Column<Location>[] = [
  AREA_COLUMN,
  { header: 'Section', width: 14, style: 'text', getValue: row => row.section },
];

const QUANTITY_COLUMN: Column<{ quantity: number }> = {
  header: 'Quantity',
  width: 12,
  style: 'number',
  getValue: row => row.quantity,
};

const TOTALS_COLUMNS: Column<Totals>[] = [
  {
    header: 'Entries',
    width: 12,
    style: 'number',
    getValue: row => row.entryCount,
  },
  QUANTITY_COLUMN,
  createMoneyColumn('Amount', getPricedAmount),
  {
    header: 'Entries with no price',
    width: 20,
    style: 'number',
    getValue: row => row.unpricedEntryCount,
  },
];

export function* createWorkbook(review: Review): BatchJob<Buffer> {
  const records = listRecordsOldestFirst(review.count);
  const itemPages = yield* summarizeRecords([records]);
  const itemColumns = createItemColumns(review.catalog);
  return yield* formatXlsx([
    ...createSheets('Areas', listAreas(review), [
      AREA_COLUMN,
      ...TOTALS_COLUMNS,
    ]),
    ...createSheets('Sections', listSections(review), [
      ...LOCATION_COLUMNS,
      ...TOTALS_COLUMNS,
    ]),
    ...createSheets('Departments', listDepartments(review), [
      {
        header: 'Department',
        width: 28,
        style: 'text',
        getValue: getDepartmentName,
      },
      ...TOTALS_COLUMNS,
    ]),
    ...createSheets('Items', itemPages.flat(), itemColumns),
    ...createSheets('Entries', records, [
      ...LOCATION_COLUMNS,
      ...itemColumns,
      { header: 'Time', width: 20, style: 'time', getValue: getSerialDate },
    ]),
  ]);
}

function createItemColumns(catalog: Catalog): Column<CountRecord>[] {
  const findItem = (row: CountRecord): MatchedItem | undefined =>
    findMasterItem(catalog, row.code);
  return [
    { header: 'Code', width: 20, style: 'text', getValue: row => row.code },
    {
      header: 'Description',
      width: 40,
      style: 'text',
      getValue: row => findItem(row)?.description ?? null,
    },
    QUANTITY_COLUMN,
    createMoneyColumn('Price', row => findItem(row)?.priceCents ?? null),
    createMoneyColumn('Amount', row =>
      calculateEntryAmount(row, findItem(row)),
    ),
  ];
}

function createMoneyColumn<Row>(
  header: string,
  getCents: (row: Row) => number | null,
): Column<Row> {
  return {
    header,
    width: 16,
    style: 'money',
    getValue: row => {
      const cents = getCents(row);
      return cents === null ? null : cents / 100;
    },
  };
}

/** A cell holds local time as days since 1899-12-30, with no time zone. */
function getSerialDate({ createdAt }: CountRecord): number {
  const offsetMs = new Date(createdAt).getTimezoneOffset() * MINUTE_MS;
  return UNIX_EPOCH_SERIAL_DATE + (createdAt - offsetMs) / DAY_MS;
}
