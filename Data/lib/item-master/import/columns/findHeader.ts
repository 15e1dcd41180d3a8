import { isNumberText } from '../../../tables/parseNumber';
import { isBlankCell, listFilledCells, type Row } from '../../../tables/row';
import { matchColumnName } from './columnNames';

/** Code, description and price. */
export const MIN_COLUMN_COUNT = 3;

/** A header is sought among this many rows. */
const MAX_LEADING_ROWS = 30;

const LETTER_CODE_PATTERN = /^[A-Z_-]+$/;
const ABSENT_PRICE_PATTERN =
  /^(?:[-?]+|#?n\/?a|tb[acd]|null|none|call|free|variable)$/i;

interface TableStart {
  header: Row | null;
  /** The line of the header or of the first data row; titles precede it. */
  startLine: number;
}

/** Finds the start of the table among the non-blank `rows`. */
export function findHeader(rows: Row[], hasHeader?: boolean): TableStart {
  const leadingRows = rows.slice(0, MAX_LEADING_ROWS);
  const header =
    hasHeader === false
      ? undefined
      : (findNamedHeader(leadingRows) ??
        findNamesAboveNumbers(leadingRows) ??
        findUnknownHeader(leadingRows, hasHeader));
  if (header) return { header, startLine: header.line };
  // Any other row is data, so that an invalid first item counts as rejected.
  const firstRow = leadingRows.find(
    ({ cells }) => hasItemValues(cells) || !cells.slice(1).every(isBlankCell),
  );
  return { header: null, startLine: firstRow?.line ?? 1 };
}

export function isNamedHeader(cells: string[]): boolean {
  return listNamedFields(cells).size > 1;
}

/** Finds the first row that names the most fields, at least two. */
function findNamedHeader(rows: Row[]): Row | undefined {
  let header: Row | undefined;
  let maxFieldCount = 1;
  for (const row of rows) {
    const fields = listNamedFields(row.cells);
    if (fields.size <= maxFieldCount) continue;
    header = row;
    maxFieldCount = fields.size;
    if (fields.has('code') && fields.has('description')) break;
  }
  return header;
}

function listNamedFields(cells: string[]): Set<string> {
  // `SKU1,Price gun,12.99` is an item, although two cells resemble names.
  if (cells.slice(0, MIN_COLUMN_COUNT).some(isNumberText)) return new Set();
  return new Set(
    cells
      .map(matchColumnName)
      .flatMap(match => (match && !match.isPartial ? match.field : [])),
  );
}

/**
 * Finds a row with words above two of the next row's numbers, whatever its other
 * cells and the titles hold. After an item, such a row is an invalid item.
 */
function findNamesAboveNumbers(rows: Row[]): Row | undefined {
  return rows.find(({ cells }, rowIndex) => {
    const nameIndexes = cells.flatMap((cell, index) =>
      isWord(cell) && isNumeric(rows[rowIndex + 1]?.cells[index]) ? index : [],
    );
    const isItem = (row: Row): boolean =>
      row.cells.length >= listFilledCells(cells).length &&
      nameIndexes.some(index => isNumeric(row.cells[index]));
    return (
      nameIndexes.length > 1 &&
      !isNumeric(cells[0]) &&
      !rows.slice(0, rowIndex).some(isItem)
    );
  });
}

function isWord(cell: string): boolean {
  return /^\D+$/.test(cell.trim()) && !ABSENT_PRICE_PATTERN.test(cell.trim());
}

/** Unlike `isNumberText`, accepts a barcode. */
function isNumeric(cell = ''): boolean {
  return /^\d+$/.test(cell.trim()) || isNumberText(cell);
}

/** The first full row is a header unless it resembles an item. */
function findUnknownHeader(rows: Row[], hasHeader?: boolean): Row | undefined {
  const filledCounts = rows.map(({ cells }) => listFilledCells(cells).length);
  const fullCount = Math.min(MIN_COLUMN_COUNT, Math.max(...filledCounts));
  const [row, nextRow] = rows.slice(
    filledCounts.findIndex(count => count >= fullCount),
  );
  if (!row || hasHeader) return row;
  const hasLetterCodes = [row, nextRow].every(candidate =>
    LETTER_CODE_PATTERN.test(candidate?.cells[0] ?? ''),
  );
  const isItem =
    fullCount === 1 ||
    hasItemValues(row.cells) ||
    (hasLetterCodes && row.cells.length === MIN_COLUMN_COUNT);
  return isItem ? undefined : row;
}

/** Either a code or a price suffices, since the other may be invalid. */
function hasItemValues(cells: string[]): boolean {
  const firstCell = cells[0]?.trim() ?? '';
  return (
    (/\d/.test(firstCell) && !firstCell.includes(' ')) ||
    cells.some(isNumberText) ||
    ABSENT_PRICE_PATTERN.test(cells[2]?.trim() ?? '')
  );
}
