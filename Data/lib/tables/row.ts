export interface RowPosition {
  /** The line of the file on which the row starts, or the sheet's row number. From 1. */
  line: number;
  /** Set only in a table that joins several sheets. */
  sheetName?: string;
}

export interface Row extends RowPosition {
  cells: string[];
  /** The quotes were malformed, so the line was split at every delimiter. */
  hasStrayQuote?: boolean;
  isMultiline?: boolean;
  /** The indexes of a sheet's number cells, whose text has a decimal point in every locale. */
  numberIndexes?: number[];
}

export interface RowBatch {
  rows: Row[];
  /** The fraction of the table that has been read. */
  progress: number;
}

const VISIBLE_CHARACTER = /[^\s\p{Cc}]/u;

export function isBlankCell(cell: string | undefined): boolean {
  return !cell?.trim();
}

export function listFilledCells(cells: string[]): string[] {
  return cells.filter(cell => !isBlankCell(cell));
}

/** Control characters count as blank: DOS programs end a file with Ctrl-Z. */
export function isBlankRow({ cells }: Row): boolean {
  return !cells.some(cell => VISIBLE_CHARACTER.test(cell));
}
