import type { BatchJob } from '../batchJob';
import { ENTRIES_PER_PAGE, type Pages, splitIntoPages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';
import type { Amount, Price } from '../valuation/money';
import { calculateRetailAmount } from '../valuation/valueEntry';
import {
  addByteOrderMark,
  formatCsvAmount,
  formatCsvPrice,
  formatCsvText,
} from './csv';
import { formatCsvDescription } from './csvNames';
import { formatPages } from './formatPages';
import { groupByProduct } from './groupByProduct';
import { memoizeFormatter } from './memoizeFormatter';
import { createLocalTimestampFormatter } from './timestamps';

const ITEM_HEADER = 'code,description,quantity,price,amount';

type ItemCellsFormatter = (
  record: Pick<CountRecord, 'code' | 'quantity'>,
  product: Product,
  retailAmount: Amount | null,
) => string;

export function* formatDetailedCsv(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const formatName = memoizeFormatter(formatCsvText);
  const formatItemCells = createItemCellsFormatter(catalog);
  const formatTimestamp = createLocalTimestampFormatter();
  const chunks = yield* formatPages(pages, record => {
    const product = findProduct(catalog, record.code);
    const itemCells = formatItemCells(
      record,
      product,
      calculateRetailAmount(catalog, product, record.quantity),
    );
    return `${formatName(record.area)},${formatName(record.section)},${itemCells},${formatTimestamp(record.createdAt)}\r\n`;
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
  const formatItemCells = createItemCellsFormatter(catalog);
  // Each entry's amount is rounded by itself, as in Totals.
  const groups = yield* groupByProduct<Amount | null>(
    pages,
    catalog,
    (sum, { quantity }, product) => {
      const amount = calculateRetailAmount(catalog, product, quantity);
      return sum && amount !== null ? sum + amount : amount;
    },
  );
  const chunks = yield* formatPages(
    splitIntoPages(groups, ENTRIES_PER_PAGE),
    group => `${formatItemCells(group, group.product, group.summary)}\r\n`,
  );
  return addByteOrderMark([`${ITEM_HEADER}\r\n`, ...chunks]);
}

function createItemCellsFormatter(catalog: Catalog): ItemCellsFormatter {
  const formatPrice = memoizeFormatter<Price | null>(formatCsvPrice);
  return ({ code, quantity }, product, retailAmount) =>
    `${formatCsvText(code)},${formatCsvText(formatCsvDescription(product))},${quantity},${formatPrice(product.unitPrice)},${formatCsvAmount(retailAmount, catalog)}`;
}
