import { createMessage } from '../../../i18n/message';
import { InputError } from '../../../InputError';
import { isNumberText } from '../../../tables/parseNumber';
import { isBlankCell, listFilledCells, type Row } from '../../../tables/row';
import { isNumberOrFormula } from '../cleanCell';
import { matchColumnName } from '../columns/columnNames';
import { isNamedHeader, MIN_COLUMN_COUNT } from '../columns/findHeader';
import type { ColumnMapping } from '../importOptions';

const TOTAL_WORDS =
  '(?:sub|sous-)?totals?|totaux|totales|sum|suma|soma|(?:gesamt|zwischen)?summe|gesamt';
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(?:grand )?(?:${TOTAL_WORDS})(?: general| geral)? ?:?$`,
  'i',
);

/** Also matches "Dairy total" and "Total items: 2". */
const TOTAL_CODE_PATTERN = new RegExp(
  `^(?:\\s*(?:${TOTAL_WORDS})(?:$|[ :])|\\D* (?:${TOTAL_WORDS})[\\s:]*$)`,
  'i',
);

/** Matches "12 items" and "Qty: 12", but not the description "5W30 oil". */
const FIGURE_PATTERN = /^(?:\D{1,20}: ?|\W{0,4})\d[^a-z]*(?:[a-z]\D*)?$/i;

/** Whether the code cell can be the label of a total row. Cheaper than `isTotalRow`. */
export function isTotalCode(cell: string): boolean {
  // Most codes start with a digit, and a comparison is cheaper than a pattern.
  return (cell < '0' || cell >= ':') && TOTAL_CODE_PATTERN.test(cell);
}

/** A total row has "Total" as its code and no description, or a label and otherwise only figures. */
export function isTotalRow({ cells }: Row, columns: ColumnMapping): boolean {
  const filledCells = listFilledCells(cells);
  const codeCell = getCodeCell(cells, columns);
  const hasDescription = !isBlankCell(cells[columns.description ?? -1]);
  if (!hasDescription && TOTAL_LABEL_PATTERN.test(codeCell.trim())) return true;
  const label = isTotalCode(codeCell) ? codeCell : (filledCells[0] ?? '');
  // Without a description column the codes are names, such as "Colgate Total".
  const hasTotalLabel =
    label === codeCell && columns.description !== null
      ? isTotalCode(label)
      : TOTAL_LABEL_PATTERN.test(label.trim());
  return (
    hasTotalLabel && filledCells.every(cell => cell === label || isFigure(cell))
  );
}

export function getCodeCell(
  cells: string[],
  { code, fallbackCode }: ColumnMapping,
): string {
  return cells[code] || (cells[fallbackCode ?? code] ?? '');
}

function isFigure(cell: string): boolean {
  return isNumberOrFormula(cell) || FIGURE_PATTERN.test(cell.trim());
}

export function isRepeatedHeader(row: Row, header: Row | null): boolean {
  const normalizeName = (name = ''): string => name.trim().toLowerCase();
  return (
    header !== null &&
    header.cells.every(
      (name, index) => normalizeName(name) === normalizeName(row.cells[index]),
    )
  );
}

/** Throws at the header of an appended table whose price is in another column. */
export function checkForSecondTable(
  { cells, line }: Row,
  priceIndex: number,
): void {
  const hasOnlyNames = cells
    .slice(0, MIN_COLUMN_COUNT)
    .every(cell => /^\D+$/.test(cell));
  if (!hasOnlyNames || cells.some(isNumberText) || !isNamedHeader(cells)) {
    return;
  }
  const isPriceName = (name = ''): boolean =>
    matchColumnName(name)?.field === 'price';
  if (cells.some(isPriceName) && !isPriceName(cells[priceIndex])) {
    throw new InputError(
      createMessage('masterImport.file.secondTable', { line }),
    );
  }
}
