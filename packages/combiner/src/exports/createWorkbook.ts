import type { BatchJob } from '@shelftally/data/batchJob';
import {
  summarizeRecords,
  type SummaryRecord,
} from '@shelftally/data/exports/summarizeRecords';
import { formatText } from '@shelftally/data/format/numbers';
import type { CountRecord, Location } from '@shelftally/data/schema';
import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';
import {
  describeDepartment,
  describeProduct,
} from '@shelftally/data/valuation/describeProduct';
import {
  type Amount,
  convertToAmount,
  PRICE_DECIMALS,
} from '@shelftally/data/valuation/money';
import { formatPlainAmount } from '@shelftally/data/valuation/plainFormat';
import { valueEntry } from '@shelftally/data/valuation/valueEntry';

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

const ITEM_COLUMNS: Column<SummaryRecord>[] = [
  { header: 'Code', width: 20, style: 'text', getValue: row => row.code },
  {
    header: 'Description',
    width: 40,
    style: 'text',
    getValue: row => formatText(describeProduct(row.product)),
  },
  QUANTITY_COLUMN,
  createMoneyColumn('Price', ({ product: { unitPrice } }) =>
    unitPrice === null ? null : convertToAmount(unitPrice),
  ),
  createMoneyColumn('Amount', row => row.retailAmount),
];

export function* createWorkbook(review: Review): BatchJob<Buffer> {
  const records = listRecordsOldestFirst(review.count);
  const itemPages = yield* summarizeRecords([records], review.catalog);
  const entryRows = records.map(record => ({
    ...record,
    ...valueEntry(review.catalog, record),
  }));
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
        getValue: row => formatText(describeDepartment(row.department)),
      },
      ...TOTALS_COLUMNS,
    ]),
    ...createSheets('Items', itemPages.flat(), ITEM_COLUMNS),
    ...createSheets('Entries', entryRows, [
      ...LOCATION_COLUMNS,
      ...ITEM_COLUMNS,
      { header: 'Time', width: 20, style: 'time', getValue: getSerialDate },
    ]),
  ]);
}

function createMoneyColumn<Row>(
  header: string,
  getAmount: (row: Row) => Amount | null,
): Column<Row> {
  return {
    header,
    width: 16,
    style: 'money',
    getValue: row => {
      const amount = getAmount(row);
      return amount === null
        ? null
        : Number(formatPlainAmount(amount, PRICE_DECIMALS));
    },
  };
}

/** A cell holds local time as days since 1899-12-30, with no time zone. */
function getSerialDate({ createdAt }: CountRecord): number {
  const offsetMs = new Date(createdAt).getTimezoneOffset() * MINUTE_MS;
  return UNIX_EPOCH_SERIAL_DATE + (createdAt - offsetMs) / DAY_MS;
}
