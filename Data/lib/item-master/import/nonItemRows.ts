import { InputError } from '../../InputError';
import { isBlankCell } from './cleanCell';
import { matchColumnName } from './columnNames';
import { findNamedHeaderIndex } from './findHeader';
import type { Row } from './readRows';

const TOTAL_WORDS =
  '(?:sub|sous-)?totals?|totaux|totales|sum|suma|soma|(?:gesamt|zwischen)?summe|gesamt';
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(?:grand )?(?:${TOTAL_WORDS}) ?:?$`,
  'i',
);

// "Dairy total" is a total in the code column; "Colgate Total" elsewhere is not.
const TOTAL_CODE_PATTERN = new RegExp(
  `^(?:\\D* )?(?:${TOTAL_WORDS})(?:$|[ :])`,
  'i',
);

/** Whether `code` can be the label of a total row. Cheaper than `isTotalRow`. */
export function isTotalCode(code: string): boolean {
  return TOTAL_CODE_PATTERN.test(code);
}

/** A total row has its label and then only figures, such as "12 items". */
export function isTotalRow({ cells }: Row, codeIndex: number): boolean {
  const [label = '', ...values] = cells.filter(cell => !isBlankCell(cell));
  const hasTotalLabel =
    label === cells[codeIndex]
      ? isTotalCode(label.trim())
      : TOTAL_LABEL_PATTERN.test(label.trim());
  return (
    hasTotalLabel && values.every(value => /^\D{0,4}\d/.test(value.trim()))
  );
}

export function isRepeatedHeader(row: Row, header: Row): boolean {
  const normalizeName = (name = ''): string => name.trim().toLowerCase();
  return header.cells.every(
    (name, index) => normalizeName(name) === normalizeName(row.cells[index]),
  );
}

/** Throws at the header of an appended table whose price is in another column. */
export function checkForSecondTable(
  { cells, line }: Row,
  priceIndex: number,
): void {
  const hasOnlyNames = cells.slice(0, 3).every(cell => /^\D+$/.test(cell));
  if (!hasOnlyNames || findNamedHeaderIndex([cells]) < 0) return;
  const isPriceName = (name = ''): boolean =>
    matchColumnName(name)?.field === 'price';
  if (cells.some(isPriceName) && !isPriceName(cells[priceIndex])) {
    throw new InputError(
      `Line ${line} starts a second table with other columns. Give all rows the same columns.`,
    );
  }
}
