import type { BatchJob } from '../batchJob';
import type { Catalog } from '../item-master/catalog';
import { findMasterItem } from '../item-master/findMasterItem';
import { formatCents } from '../money';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import { calculateEntryAmount } from '../totals/calculateEntryAmount';
import { addByteOrderMark, formatCsvText } from './csv';
import { formatPages } from './formatPages';
import { createLocalTimestampFormatter } from './localTimestamp';

const ITEM_HEADER = 'code,description,quantity,price,amount';

export function* formatDetailedCsv(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const formatTimestamp = createLocalTimestampFormatter();
  const chunks = yield* formatPages(pages, record => {
    const area = formatCsvText(record.area);
    const section = formatCsvText(record.section);
    const itemCells = formatItemCells(record, catalog);
    return `${area},${section},${itemCells},${formatTimestamp(record.createdAt)}\r\n`;
  });
  return addByteOrderMark([
    `area,section,${ITEM_HEADER},timestamp\r\n`,
    ...chunks,
  ]);
}

export function* formatSummarizedCsv(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const chunks = yield* formatPages(
    pages,
    record => `${formatItemCells(record, catalog)}\r\n`,
  );
  return addByteOrderMark([`${ITEM_HEADER}\r\n`, ...chunks]);
}

function formatItemCells(record: CountRecord, catalog: Catalog): string {
  const item = findMasterItem(catalog, record.code);
  const amountCents = calculateEntryAmount(record, item);
  const description = item ? formatCsvText(item.description) : '';
  const price = item ? formatCents(item.priceCents) : '';
  const amount = amountCents === null ? '' : formatCents(amountCents);
  return `${formatCsvText(record.code)},${description},${record.quantity},${price},${amount}`;
}
