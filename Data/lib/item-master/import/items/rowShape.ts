import { createMessage, type Message } from '../../../i18n/message';
import { isNumberText } from '../../../tables/parseNumber';
import { createUnclosedQuoteError } from '../../../tables/readCsvRows';
import { isBlankCell, type Row } from '../../../tables/row';
import { createExcerpt } from '../cleanCell';
import { MIN_COLUMN_COUNT } from '../columns/findHeader';
import type { ColumnMapping } from '../importOptions';
import type { Table } from '../table';

/** What distinguishes a row with shifted cells from a harmlessly irregular one. */
interface RowShape {
  codeIndex: number;
  priceIndex: number;
  /** The cell count of a well-formed row. */
  cellCount: number;
  /** The cell count without padding. A value in a later cell was shifted. */
  usedCount: number;
  /** Whether empty cells past `cellCount` cannot be the result of a shift. */
  allowsTrailingDelimiters: boolean;
  /** Whether absent cells can be taken for empty ones at the row's end. */
  allowsShortRows: boolean;

  /** Whether a shifted row can have `cellCount` cells but an atypical price. */
  hasSpareCell: boolean;
}

const MIN_RAGGED_ROW_COUNT = 3;
const MIN_RAGGED_FRACTION = 0.05;

/** Returns a function that gives the reason why a row's cells may be in the wrong columns, or null. */
export function createShapeChecker(
  table: Table,
  { code, price, cost, onHand }: ColumnMapping,
): (row: Row) => Message | null {
  const { source } = table;
  // A sheet's cells have addresses, so they cannot shift.
  if (source.kind === 'sheet') return () => null;
  // Without a price, the next most important number takes its role.
  const shape = inferRowShape(table, code, price ?? cost ?? onHand ?? code);
  return row => {
    if (row.isMultiline) checkMultilineRow(row, shape, source.delimiter);
    return findShapeFault(row, shape);
  };
}

function inferRowShape(
  table: Table,
  codeIndex: number,
  priceIndex: number,
): RowShape {
  const { columnCount, header } = table;
  const rows = table.sampleRows
    .map(row => row.cells)
    .filter(cells => !isBlankCell(cells[priceIndex]));
  const usedCount = countUsedColumns(table, rows);
  const unfilledRows = rows.filter(cells => isBlankCell(cells[usedCount - 1]));
  const shortRows = unfilledRows.filter(cells => cells.length < usedCount);
  const writesEmptyLastCell = unfilledRows.length > shortRows.length;

  // Some programs end each data row with a delimiter, but not the header.
  const hasRowTerminator =
    rows.length > 1 &&
    rows.every(
      cells => cells.length > columnCount && isBlankCell(cells.at(-1)),
    );
  // Others omit the empty cells at the end of a row. Where only some rows do,
  // one absent cell can as well be a missing delimiter.
  const raggedRows = shortRows.filter(
    cells => !writesEmptyLastCell || cells.length < usedCount - 1,
  );
  const isRagged =
    raggedRows.length >=
    Math.max(MIN_RAGGED_ROW_COUNT, rows.length * MIN_RAGGED_FRACTION);
  const hasNumberAfterPrice = rows.some(cells =>
    cells.slice(priceIndex + 1, usedCount).some(isNumberText),
  );
  const rowsWithSpareCell = header ? shortRows : unfilledRows;
  return {
    codeIndex,
    priceIndex,
    cellCount: hasRowTerminator ? columnCount + 1 : columnCount,
    usedCount,
    allowsTrailingDelimiters: !writesEmptyLastCell,
    allowsShortRows: isRagged || !hasNumberAfterPrice,
    hasSpareCell:
      rowsWithSpareCell.length * 2 > rows.length &&
      rowsWithSpareCell.every(cells => hasSeparator(cells[priceIndex])),
  };
}

function findShapeFault(row: Row, shape: RowShape): Message | null {
  const { cells } = row;
  const { usedCount } = shape;
  if (cells.length === usedCount && !shape.hasSpareCell) return null;
  if (row.hasStrayQuote && cells.length !== shape.cellCount) {
    return createMessage('masterImport.rows.strayQuote');
  }
  if (cells.length < usedCount) {
    return shape.allowsShortRows
      ? null
      : createMessage('masterImport.rows.tooFewColumns', {
          actual: cells.length,
          expected: usedCount,
        });
  }
  return hasExtraCell(cells, shape)
    ? createMessage('masterImport.rows.tooManyColumns')
    : null;
}

/**
 * An unclosed quote and a later inch mark form a valid multiline cell. Throws
 * when several of the row's lines are complete rows by themselves.
 */
function checkMultilineRow(
  row: Row,
  { codeIndex, priceIndex, usedCount }: RowShape,
  delimiter: string,
): void {
  // A later line of a real description rarely starts like this row's code.
  const codePattern = /\d/.test(row.cells[codeIndex] ?? '')
    ? /^\S*\d\S*$/
    : /^\S+$/;
  const isCompleteRow = (cells: string[]): boolean => {
    const extraCount = cells.length - usedCount;
    return (
      extraCount >= 0 &&
      codePattern.test(createExcerpt(cells[codeIndex])) &&
      cells.slice(priceIndex, priceIndex + extraCount + 1).some(isNumberText)
    );
  };
  // Only the delimiters inside a multiline cell can have been swallowed.
  const lines = row.cells
    .map(cell => (cell.includes('\n') ? cell : cell.replaceAll(delimiter, '')))
    .join(delimiter)
    .split('\n');
  if (lines.filter(line => isCompleteRow(line.split(delimiter))).length > 1) {
    throw createUnclosedQuoteError(row.line);
  }
}

function hasExtraCell(cells: string[], shape: RowShape): boolean {
  const { priceIndex, usedCount } = shape;
  for (let index = usedCount; index < cells.length; index++) {
    if (!isBlankCell(cells[index])) return true;
  }
  if (cells.length > shape.cellCount) return !shape.allowsTrailingDelimiters;
  // `1,Cola,2,49` among rows such as `2,Milk,1.99,`.
  return (
    shape.hasSpareCell &&
    !isBlankCell(cells[usedCount - 1]) &&
    !hasSeparator(cells[priceIndex]) &&
    isNumberText(cells[priceIndex + 1] ?? '')
  );
}

function hasSeparator(cell = ''): boolean {
  return cell.includes('.') || cell.includes(',');
}

/** Trailing columns that are unnamed and mostly empty are only padding. */
function countUsedColumns(
  { header, columnCount }: Table,
  rows: string[][],
): number {
  // Without a header, a sparse column may be an optional one.
  const maxValueCount = header ? rows.length / 2 : 0;
  const isPadding = (index: number): boolean =>
    isBlankCell(header?.cells[index]) &&
    rows.filter(cells => !isBlankCell(cells[index])).length <= maxValueCount;
  let usedCount = columnCount;
  while (usedCount > MIN_COLUMN_COUNT && isPadding(usedCount - 1)) usedCount--;
  return usedCount;
}
