import type { BatchJob } from '../batchJob';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage } from '../i18n/message';
import {
  createExcerpt,
  removeTextMarker,
} from '../item-master/import/cleanCell';
import { matchColumnName } from '../item-master/import/columns/columnNames';
import {
  DECIMAL_SEPARATORS,
  isNumberText,
  parsePrice,
} from '../tables/parseNumber';
import type { Catalog } from '../valuation/catalog';
import { convertMinorUnits } from '../valuation/money';
import type { RowUpdate } from './planStockUpdate';
import type { Questionnaire } from './posQuestions';
import type { PosTable } from './readPosTable';
import type { StockRow } from './readStockRows';

type PriceComparison = 'equal' | 'different' | 'unknown';

const SAMPLE_ROW_COUNT = 100;

/**
 * The POS imports each written row whole, so an old export would reset its prices.
 * Returns whether the file's prices are current, or null while the question is open.
 */
export function* confirmPrices(
  table: PosTable,
  rowUpdates: RowUpdate<StockRow>[],
  catalog: Catalog,
  { addQuestion }: Questionnaire,
): BatchJob<boolean | null> {
  const priceIndex = yield* findPriceColumn(table, rowUpdates, catalog);
  if (priceIndex === null) return true;
  const differingUpdates: RowUpdate<StockRow>[] = [];
  yield* forEachInBatches(rowUpdates, update => {
    if (comparePrice(update, priceIndex, catalog) === 'different') {
      differingUpdates.push(update);
    }
  });
  const [example] = differingUpdates;
  if (!example) return true;

  const code = example.row.codes[0] ?? '';
  const selection = addQuestion('currentPrices', [
    {
      value: 'file',
      label: createMessage('posFile.currentPrices.file', {
        code,
        text: createExcerpt(example.row.cells[priceIndex]),
      }),
    },
    {
      value: 'master',
      label: createMessage('posFile.currentPrices.master', {
        code,
        price: example.items[0]?.unitPrice ?? 0,
      }),
    },
  ]);
  return selection === null ? null : selection === 'file';
}

/** Returns the column with the most of the master's prices. Unless named as a price, it needs a majority. */
function* findPriceColumn(
  { header }: PosTable,
  rowUpdates: RowUpdate<StockRow>[],
  catalog: Catalog,
): BatchJob<number | null> {
  const sample = rowUpdates
    .filter(({ items }) => items[0]?.unitPrice)
    .slice(0, SAMPLE_ROW_COUNT);
  let priceIndex: number | null = null;
  let maxEqualCount = -1;
  for (const [index, name] of header.cells.entries()) {
    const match = matchColumnName(name);
    if (match && match.field !== 'price') continue;
    const equalCount = sample.filter(
      update => comparePrice(update, index, catalog) === 'equal',
    ).length;
    const isCandidate =
      (match && !match.isExcluded) || equalCount * 2 > sample.length;
    if (isCandidate && equalCount > maxEqualCount) {
      priceIndex = index;
      maxEqualCount = equalCount;
    }
    yield 0;
  }
  return priceIndex;
}

/** The cell can have either decimal separator, or be in minor units. */
function comparePrice(
  { row, items }: RowUpdate<StockRow>,
  columnIndex: number,
  { currencyDecimals }: Catalog,
): PriceComparison {
  const unitPrice = items[0]?.unitPrice;
  const text = removeTextMarker(row.cells[columnIndex] ?? '');
  if (unitPrice === undefined || text === '') return 'unknown';
  const isEqual =
    DECIMAL_SEPARATORS.some(
      separator => parsePrice(text, separator) === unitPrice,
    ) || convertMinorUnits(Number(text), currencyDecimals) === unitPrice;
  if (isEqual) return 'equal';
  return isNumberText(text) ? 'different' : 'unknown';
}
