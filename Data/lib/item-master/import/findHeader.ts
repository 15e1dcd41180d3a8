import { isBlankCell } from './cleanCell';
import { matchColumnName } from './columnNames';
import { isNumberText } from './parsePrice';
import type { Row } from './readRows';

/** A header is sought among this many rows. */
export const MAX_LEADING_ROWS = 30;

interface TableStart {
  header: Row | null;
  /** The line of the header or of the first data row; titles precede it. */
  startLine: number;
}

/** Finds the start of the table among the non-blank `rows`. */
export function findHeader(rows: Row[], hasHeader?: boolean): TableStart {
  const leadingRows = rows.slice(0, MAX_LEADING_ROWS);
  const namedHeader =
    hasHeader === false
      ? undefined
      : leadingRows[findNamedHeaderIndex(leadingRows.map(row => row.cells))];
  const firstRow = namedHeader ?? leadingRows.find(row => !isTitle(row.cells));
  if (!firstRow) return { header: null, startLine: 1 };
  const isHeader =
    hasHeader ?? (firstRow === namedHeader || !hasItemValues(firstRow.cells));
  return { header: isHeader ? firstRow : null, startLine: firstRow.line };
}

/** Finds the first row that names the most fields, at least two; or -1. */
export function findNamedHeaderIndex(rows: string[][]): number {
  let headerIndex = -1;
  let maxFieldCount = 1;
  for (const [index, cells] of rows.entries()) {
    // `SKU1,Price gun,12.99` is an item, although two cells resemble names.
    if (cells.slice(0, 3).some(isNumberText)) continue;
    const fields = new Set(
      cells.flatMap(cell => matchColumnName(cell)?.field ?? []),
    );
    if (fields.size > maxFieldCount) {
      headerIndex = index;
      maxFieldCount = fields.size;
      if (fields.has('code') && fields.has('description')) break;
    }
  }
  return headerIndex;
}

function isTitle(cells: string[]): boolean {
  const filledCount = cells.filter(cell => !isBlankCell(cell)).length;
  return filledCount < 2 || (filledCount === 2 && !hasItemValues(cells));
}

/** Either a code or a number suffices, since the other may be invalid. */
function hasItemValues(cells: string[]): boolean {
  const firstCell = cells[0]?.trim() ?? '';
  const hasCode = /\d/.test(firstCell) && !firstCell.includes(' ');
  return hasCode || cells.some(isNumberText);
}
