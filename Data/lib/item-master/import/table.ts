import { weakMapMemoize } from 'reselect';

import type { BatchJob } from '../../batchJob';
import { checkColumnCount } from '../../tables/limits';
import { readRowBatches, type RowSource } from '../../tables/readTableFile';
import {
  isBlankCell,
  isBlankRow,
  listFilledCells,
  type Row,
} from '../../tables/row';
import { removeTextMarker } from './cleanCell';
import {
  type ColumnMatch,
  matchColumnName,
  type NamedField,
  normalizeColumnName,
} from './columns/columnNames';
import { findHeader, MIN_COLUMN_COUNT } from './columns/findHeader';

/** The columns of one of several joined sheets, as indexes into the joined table. */
export interface SheetColumns {
  indexes: number[];
  /** The column that the sheet would use alone, or every candidate when its names do not decide. */
  indexesByField: ReadonlyMap<NamedField, number[]>;
}

interface TableHead {
  titleRows: Row[];
  header: Row | null;
  /** Earlier lines hold the titles and the header. */
  firstDataLine: number;
  /** Only for joined sheets. A sheet without a header has no entry. */
  columnsBySheet?: ReadonlyMap<string, SheetColumns>;
}

/** A source of rows, and the layout that its first rows show. */
export interface Table extends TableHead {
  source: RowSource;
  /** The field that each cell of `header` names. */
  nameMatches: (ColumnMatch | null)[];
  /** The first non-blank data rows. */
  sampleRows: Row[];
  /** The number of cells in a well-formed row. */
  columnCount: number;
}

export const SAMPLE_ROW_COUNT = 1000;
const FIRST_VALUE_COUNT = 100;

export function* inspectTable(
  source: RowSource,
  hasHeader?: boolean,
): BatchJob<Table> {
  const rows = yield* readFirstRows(source);
  const { header, startLine } = findHeader(rows, hasHeader);
  return yield* createTable(source, rows, {
    titleRows: rows.slice(0, startLine).filter(row => row.line < startLine),
    header,
    firstDataLine: header ? startLine + 1 : startLine,
  });
}

/** `firstRows` holds at least SAMPLE_ROW_COUNT non-blank rows of `source`, or all of them. */
export function* createTable(
  source: RowSource,
  firstRows: Row[],
  head: TableHead,
): BatchJob<Table> {
  const { header, firstDataLine } = head;
  const sampleRows = firstRows
    .filter(row => row.line >= firstDataLine)
    .slice(0, SAMPLE_ROW_COUNT);
  const columnCount =
    source.kind === 'sheet'
      ? Math.max(
          header?.cells.length ?? 0,
          ...firstRows.map(row => row.cells.length),
        )
      : (header?.cells.length ?? findUsualCellCount(sampleRows));
  checkColumnCount(columnCount);
  const nameMatches = header?.cells.map(matchColumnName) ?? [];
  const table = { ...head, source, nameMatches, sampleRows, columnCount };
  if (firstRows.length < SAMPLE_ROW_COUNT) return table;
  return {
    ...table,
    sampleRows: [...sampleRows, ...(yield* findLaterRows(table))],
  };
}

/** Returns the column's non-blank cells in the sample. */
export const getColumnValues = weakMapMemoize(
  ({ sampleRows }: Table, columnIndex: number): readonly string[] =>
    listFilledCells(sampleRows.map(row => row.cells[columnIndex] ?? '')),
);

/** Whether any of `getColumnValues` satisfies `predicate`. Stops at the first that does. */
export function hasColumnValue(
  { sampleRows }: Table,
  columnIndex: number,
  predicate: (value: string) => boolean,
): boolean {
  return sampleRows.some(({ cells }) => {
    const cell = cells[columnIndex] ?? '';
    return !isBlankCell(cell) && predicate(cell);
  });
}

/** Returns few enough of `getColumnValues` for a costly test, without text markers. */
export function getFirstValues(
  { sampleRows }: Table,
  columnIndex: number,
): string[] {
  return takeFilledCells(sampleRows, columnIndex, FIRST_VALUE_COUNT).map(cell =>
    removeTextMarker(cell.trim()),
  );
}

/** Returns the column's first `maxCount` non-blank cells. */
export function takeFilledCells(
  rows: Row[],
  columnIndex: number,
  maxCount: number,
): string[] {
  const filledCells: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (!isBlankCell(cell) && filledCells.push(cell) === maxCount) break;
  }
  return filledCells;
}

/** Returns the indexes of the columns whose `normalizeColumnName` matches `pattern`. */
export function findNamedColumns({ header }: Table, pattern: RegExp): number[] {
  return (header?.cells ?? []).flatMap((name, index) =>
    pattern.test(normalizeColumnName(name)) ? index : [],
  );
}

function* readFirstRows(source: RowSource): BatchJob<Row[]> {
  const rows: Row[] = [];
  for (const batch of readRowBatches(source)) {
    yield 0;
    rows.push(...batch.rows.filter(row => !isBlankRow(row)));
    if (rows.length >= SAMPLE_ROW_COUNT) break;
  }
  return rows;
}

/**
 * A file sorted by barcode starts with the items that have none. Finds a row
 * with a value for each named column that is empty in the sample.
 */
function* findLaterRows(table: Table): BatchJob<Row[]> {
  const findFilledRow = (rows: Row[], index: number): Row | undefined =>
    rows.find(
      row => !isBlankCell(row.cells[index]) && row.line >= table.firstDataLine,
    );
  const emptyIndexes = new Set(
    table.nameMatches.flatMap((match, index) =>
      match && !match.isExcluded && !findFilledRow(table.sampleRows, index)
        ? index
        : [],
    ),
  );
  if (emptyIndexes.size === 0) return [];
  const laterRows: Row[] = [];
  for (const { rows } of readRowBatches(table.source)) {
    for (const index of emptyIndexes) {
      const row = findFilledRow(rows, index);
      if (!row) continue;
      laterRows.push(row);
      emptyIndexes.delete(index);
    }
    if (emptyIndexes.size === 0) break;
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
