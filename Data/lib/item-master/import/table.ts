import type { BatchJob } from '../../batchJob';
import { InputError } from '../../InputError';
import { isBlankCell } from './cleanCell';
import { matchColumnName } from './columnNames';
import { detectDelimiter } from './detectDelimiter';
import { findHeader } from './findHeader';
import { isBlankRow, readRowBatches, type Row } from './readRows';

/** A CSV text and the layout that its first rows show. */
export interface Table {
  text: string;
  delimiter: string;
  header: Row | null;
  /** Earlier lines hold titles and the header. */
  firstDataLine: number;
  /** The first non-blank data rows. */
  sampleRows: Row[];
  /** The number of cells in a well-formed row. */
  columnCount: number;
}

/** Code, description and price. */
export const MIN_COLUMN_COUNT = 3;
const SAMPLE_ROW_COUNT = 1000;
const MAX_COLUMN_COUNT = 1000;

export function* inspectTable(
  text: string,
  hasHeader?: boolean,
): BatchJob<Table> {
  const delimiter = detectDelimiter(text);
  yield 0;
  const rows: Row[] = [];
  for (const batch of readRowBatches(text, delimiter)) {
    yield 0;
    rows.push(...batch.rows.filter(row => !isBlankRow(row)));
    if (rows.length >= SAMPLE_ROW_COUNT) break;
  }
  const { header, startLine } = findHeader(rows, hasHeader);
  const firstDataLine = header ? startLine + 1 : startLine;
  const sampleRows = rows
    .filter(row => row.line >= firstDataLine)
    .slice(0, SAMPLE_ROW_COUNT);
  const columnCount = header?.cells.length ?? findUsualCellCount(sampleRows);
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new InputError('This file has more than the limit of 1,000 columns.');
  }
  const table = {
    text,
    delimiter,
    header,
    firstDataLine,
    sampleRows,
    columnCount,
  };
  if (rows.length < SAMPLE_ROW_COUNT) return table;
  const laterRows = yield* findLaterCodeRows(table);
  return { ...table, sampleRows: [...sampleRows, ...laterRows] };
}

/**
 * A file sorted by barcode starts with the items that have none. Finds a row
 * with a value for each code column that is empty in the sample.
 */
function* findLaterCodeRows(table: Table): BatchJob<Row[]> {
  const findFilledRow = (rows: Row[], index: number): Row | undefined =>
    rows.find(
      row => !isBlankCell(row.cells[index]) && row.line >= table.firstDataLine,
    );
  const emptyIndexes = new Set(
    table.header?.cells.flatMap((name, index) =>
      matchColumnName(name)?.field === 'code' &&
      !findFilledRow(table.sampleRows, index)
        ? index
        : [],
    ),
  );
  const laterRows: Row[] = [];
  for (const { rows } of readRowBatches(table.text, table.delimiter)) {
    if (emptyIndexes.size === 0) break;
    for (const index of emptyIndexes) {
      const row = findFilledRow(rows, index);
      if (!row) continue;
      laterRows.push(row);
      emptyIndexes.delete(index);
    }
    yield 0;
  }
  return laterRows;
}

/** A stray delimiter adds a cell, so the lower count wins a tie. */
function findUsualCellCount(rows: Row[]): number {
  const cellCounts = rows.map(row => row.cells.length);
  const completeCounts = cellCounts.filter(count => count >= MIN_COLUMN_COUNT);
  // Truncated rows are left out, unless nearly all rows are that short.
  const counts =
    completeCounts.length * 4 >= rows.length ? completeCounts : cellCounts;
  const frequencies = new Map<number, number>();
  for (const count of counts) {
    frequencies.set(count, (frequencies.get(count) ?? 0) + 1);
  }
  const [mostFrequent] = [...frequencies].sort(
    ([countA, frequencyA], [countB, frequencyB]) =>
      frequencyB - frequencyA || countA - countB,
  );
  return mostFrequent?.[0] ?? 0;
}
