import type { BatchJob } from '../batchJob';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { type EntryValue, valueEntry } from '../valuation/valueEntry';
import {
  addByteOrderMark,
  formatCsvAmount,
  formatCsvPrice,
  formatCsvText,
} from './csv';
import { formatCsvDescription } from './csvNames';
import { formatPages } from './formatPages';
import { createLocalTimestampFormatter } from './localTimestamp';
import type { SummaryRecord } from './summarizeRecords';

const ITEM_HEADER = 'code,description,quantity,price,amount';

export function* formatDetailedCsv(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const formatTimestamp = createLocalTimestampFormatter();
  const chunks = yield* formatPages(pages, record => {
    const area = formatCsvText(record.area);
    const section = formatCsvText(record.section);
    const itemCells = formatItemCells(
      record,
      valueEntry(catalog, record),
      catalog,
    );
    return `${area},${section},${itemCells},${formatTimestamp(record.createdAt)}\r\n`;
  });
  return addByteOrderMark([
    `area,section,${ITEM_HEADER},timestamp\r\n`,
    ...chunks,
  ]);
}

export function* formatSummarizedCsv(
  pages: Pages<SummaryRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const chunks = yield* formatPages(
    pages,
    record => `${formatItemCells(record, record, catalog)}\r\n`,
  );
  return addByteOrderMark([`${ITEM_HEADER}\r\n`, ...chunks]);
}

function formatItemCells(
  { code, quantity }: CountRecord,
  { product, retailAmount }: Pick<EntryValue, 'product' | 'retailAmount'>,
  catalog: Catalog,
): string {
  const description = formatCsvText(formatCsvDescription(product));
  const price = formatCsvPrice(product.unitPrice);
  const amount = formatCsvAmount(retailAmount, catalog);
  return `${formatCsvText(code)},${description},${quantity},${price},${amount}`;
}
