import type { BatchJob } from '../batchJob';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage } from '../i18n/message';
import { findNamedField } from '../item-master/import/columns/columnNames';
import { createColumnOption } from './askColumns';
import type { StockCount } from './countStock';
import { planStockUpdate } from './planStockUpdate';
import type { Questionnaire } from './posQuestions';
import type { PosTable } from './readPosTable';
import {
  getCell,
  getRowKey,
  type StockRow,
  type StockRows,
} from './readStockRows';

/** Two different values of each column that may name the store, by column index. */
type ColumnSamples = Map<number, string[]>;

/** A column with more values than this does not list stores. */
export const MAX_STORE_COUNT = 50;

/** A column with such a value holds prices or weights, and not stores. */
const DECIMAL_NUMBER = /^-?\d+[.,]\d+$/;

/**
 * Offers the columns of unknown meaning that may name the store.
 * Returns -1 for no column, and null while the question is open.
 */
export function* askStoreColumn(
  table: PosTable,
  { rows, columns: { codeIndexes, quantityIndex, locationIndex } }: StockRows,
  stock: StockCount,
  { addQuestion }: Questionnaire,
): BatchJob<number | null> {
  const knownIndexes = [...codeIndexes, quantityIndex, locationIndex];
  const candidateIndexes = table.header.cells.flatMap((name, index) =>
    knownIndexes.includes(index) || findNamedField(name) ? [] : index,
  );
  if (candidateIndexes.length === 0) return -1;

  const samples = new Map([
    ...(yield* sampleRepeatedCodes(rows, candidateIndexes)),
    ...(yield* sampleWrittenRows(rows, candidateIndexes, stock)),
  ]);
  if (samples.size === 0) return -1;

  const column = addQuestion('storeColumn', [
    { value: '-1', label: createMessage('posFile.noStoreColumn') },
    ...Array.from(samples, ([index, values]) =>
      createColumnOption(table, index, values.join(' · ')),
    ),
  ]);
  return column === null ? null : Number(column);
}

/** Finds the columns in which two rows of one code differ. */
function* sampleRepeatedCodes(
  rows: StockRow[],
  columnIndexes: number[],
): BatchJob<ColumnSamples> {
  const samples: ColumnSamples = new Map();
  const firstRowsByKey = new Map<string, StockRow>();
  yield* forEachInBatches(rows, row => {
    const key = getRowKey(row);
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, row);
      return;
    }
    columnIndexes.forEach(index => {
      if (samples.has(index)) return;
      const values = [getCell(firstRow, index), getCell(row, index)];
      if (values[0] !== values[1]) samples.set(index, values);
    });
  });
  return samples;
}

/** When any row is to be zeroed, finds the columns in which the rows to be written differ. */
function* sampleWrittenRows(
  rows: StockRow[],
  columnIndexes: number[],
  stock: StockCount,
): BatchJob<ColumnSamples> {
  const samples: ColumnSamples = new Map();
  if (stock.zeroLines.size === 0) return samples;
  const { rowUpdates, summary } = yield* planStockUpdate(stock, rows);
  if (summary.zeroedLines.length === 0) return samples;

  const writtenRows = rowUpdates.map(({ row }) => row);
  for (const index of columnIndexes) {
    const values = yield* listValues(writtenRows, index);
    if (
      values.length > 1 &&
      !values.some(value => DECIMAL_NUMBER.test(value)) &&
      (yield* listValues(rows, index)).length <= MAX_STORE_COUNT
    ) {
      samples.set(index, values.slice(0, 2));
    }
  }
  return samples;
}

/** Returns the column's distinct non-blank values. */
function* listValues(
  rows: StockRow[],
  columnIndex: number,
): BatchJob<string[]> {
  const values = new Set<string>();
  yield* forEachInBatches(rows, row => {
    values.add(getCell(row, columnIndex));
  });
  values.delete('');
  return [...values];
}
