import { isNumeric } from './parsePrice';
import { createUnclosedQuoteError, isBlankCell, type Row } from './readRows';
import type { Table } from './table';

/** What tells a row with shifted cells from a harmlessly irregular one. */
export interface RowShape {
  /** The cell count of a well-formed row. */
  cellCount: number;
  /** A value at this index or later has been shifted out of the columns. */
  overflowIndex: number;
  /** Whether empty cells past `cellCount` cannot be the result of a shift. */
  allowsTrailingDelimiters: boolean;
  /** Whether absent cells can be taken for empty ones at the row's end. */
  allowsShortRows: boolean;
}

const MIN_RAGGED_ROW_COUNT = 3;
const MIN_RAGGED_FRACTION = 0.05;

export function inferRowShape(table: Table, priceIndex: number): RowShape {
  const { columnCount } = table;
  const rows = table.sampleRows
    .map(row => row.cells)
    .filter(cells => !isBlankCell(cells[priceIndex]));
  const overflowIndex = findOverflowIndex(table, rows);
  const isLastColumnFilled = rows.every(
    cells =>
      cells.length < overflowIndex || !isBlankCell(cells[overflowIndex - 1]),
  );
  // Some programs end each data row with a delimiter, but not the header.
  const hasRowTerminator =
    rows.length > 1 &&
    rows.every(
      cells => cells.length > columnCount && isBlankCell(cells.at(-1)),
    );
  // Others omit the empty cells at the end of every row.
  const shortRowCount = rows.filter(
    cells => cells.length < overflowIndex,
  ).length;
  const isRagged =
    isLastColumnFilled &&
    shortRowCount >=
      Math.max(MIN_RAGGED_ROW_COUNT, rows.length * MIN_RAGGED_FRACTION);
  const hasNumberAfterPrice = rows.some(cells =>
    cells.slice(priceIndex + 1, overflowIndex).some(isNumeric),
  );
  return {
    cellCount: hasRowTerminator ? columnCount + 1 : columnCount,
    overflowIndex,
    allowsTrailingDelimiters: isLastColumnFilled,
    allowsShortRows: isRagged || !hasNumberAfterPrice,
  };
}

/** Returns why the row's cells may be in the wrong columns, or null. */
export function findShapeFault(row: Row, shape: RowShape): string | null {
  const { cells, hasStrayQuote } = row;
  const { cellCount, overflowIndex } = shape;
  const hasOverflow =
    cells.length > overflowIndex &&
    !cells.slice(overflowIndex).every(isBlankCell);
  if (cells.length === cellCount && !hasOverflow) return null;
  if (hasStrayQuote) return 'A stray quote (") has shifted the columns';
  if (
    hasOverflow ||
    (cells.length > cellCount && !shape.allowsTrailingDelimiters)
  ) {
    return `More columns than the expected ${overflowIndex}: a value may contain a separator without quotes`;
  }
  if (cells.length < overflowIndex && !shape.allowsShortRows) {
    return `Only ${cells.length} of the expected ${overflowIndex} columns`;
  }
  return null;
}

/**
 * An unclosed quote and a later inch mark form a valid multiline cell. Throws
 * when several of the row's lines are complete rows by themselves.
 */
export function checkMultilineRow(
  row: Row,
  { delimiter, columnCount }: Table,
  priceIndex: number,
): void {
  const completeLines = row.cells
    .join(delimiter)
    .split('\n')
    .map(line => line.split(delimiter))
    .filter(cells => {
      const extraCount = cells.length - columnCount;
      return (
        extraCount >= 0 &&
        [priceIndex, priceIndex + extraCount].some(index =>
          isNumeric(cells[index] ?? ''),
        )
      );
    });
  if (completeLines.length > 1) throw createUnclosedQuoteError(row.line);
}

/** Trailing columns that are unnamed and mostly empty are only padding. */
function findOverflowIndex(
  { header, columnCount }: Table,
  rows: string[][],
): number {
  const isPadding = (index: number): boolean => {
    if (!isBlankCell(header?.cells[index])) return false;
    const valueCount = rows.filter(cells => !isBlankCell(cells[index])).length;
    // Without a header, a sparse column cannot be told from an optional one.
    return valueCount <= (header ? rows.length / 2 : 0);
  };
  let overflowIndex = columnCount;
  while (overflowIndex > 3 && isPadding(overflowIndex - 1)) overflowIndex--;
  return overflowIndex;
}
