import { isNumberText } from '../../tables/parseNumber';
import { isBlankCell, listFilledCells, type Row } from '../../tables/row';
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
