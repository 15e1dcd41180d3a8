import { cleanText } from '../../codes/cleanText';
import { type MasterItem, MAX_CODE_LENGTH } from '../../schema';
import type { ColumnMapping, DecimalSeparator } from './importOptions';
import { isNumberText, parseNumber, parsePriceCents } from './parsePrice';
import { createExcerpt } from './table';

export interface RowFormat {
  columns: ColumnMapping & { code: number; price: number };
  decimalSeparator: DecimalSeparator;
}

/** Keeps any one item far below the size limit of a page. */
const MAX_TEXT_LENGTH = 1000;

const PLAIN_CODE_PATTERN = /^[\w-]+$/;
const ABSENT_CODE_PATTERN = /^(?:[-0'="]*|#?n\/?a|null|none|sem gtin)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;

/** Returns the row's item, or the reason for rejecting the row. */
export function parseItemRow(
  cells: string[],
  { columns, decimalSeparator }: RowFormat,
): MasterItem | string {
  let code = cells[columns.code] ?? '';
  if (columns.fallbackCode !== null && ABSENT_CODE_PATTERN.test(code.trim())) {
    code = cells[columns.fallbackCode] ?? '';
  }
  if (!PLAIN_CODE_PATTERN.test(code)) {
    code = cleanCode(code);
    if (code === '') return 'The code is empty';
    if (SCIENTIFIC_NOTATION_PATTERN.test(code)) {
      return `A spreadsheet has destroyed the digits of code ${createExcerpt(code)}. Export again with the codes as text`;
    }
  }
  if (code.length > MAX_CODE_LENGTH) {
    return `The code is longer than ${MAX_CODE_LENGTH} characters`;
  }

  const priceText = cells[columns.price] ?? '';
  const priceCents = parsePriceCents(priceText, decimalSeparator);
  if (priceCents === null) return describeBadPrice(priceText, decimalSeparator);

  const description =
    columns.description === null ? '' : cleanLabel(cells[columns.description]);
  const item: MasterItem = { code, description, priceCents };
  if (columns.department !== null) {
    const department = cleanLabel(cells[columns.department]);
    if (department !== '') item.department = department;
  }
  if (columns.cost !== null) {
    const cents = parsePriceCents(cells[columns.cost] ?? '', decimalSeparator);
    if (cents !== null) item.costCents = cents;
  }
  if (columns.onHand !== null) {
    const quantity = parseNumber(cells[columns.onHand] ?? '', decimalSeparator);
    if (quantity !== null) item.onHandQuantity = quantity;
  }
  return item;
}

/** Removes what spreadsheets add to a code: `="0123"`, `'0123`, `12345678.0`. */
function cleanCode(cell: string): string {
  return cleanText(cell.replace(/[\u200b-\u200f\u202a-\u202e]/g, ''))
    .replace(/^="(.*)"$|^'(.*?)'?$|^(\d{8,})[.,]0+$/, '$1$2$3')
    .trim();
}

function cleanLabel(cell = ''): string {
  const text = (cell.includes('\n') ? cell.replace(/\s+/g, ' ') : cell).trim();
  return text.length > MAX_TEXT_LENGTH
    ? `${text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
}

function describeBadPrice(
  cell: string,
  decimalSeparator: DecimalSeparator,
): string {
  const text = createExcerpt(cell);
  if (text === '') return 'The price is empty';
  if (!isNumberText(cell)) return `The price "${text}" is not a number`;
  const separatorName = decimalSeparator === '.' ? 'point' : 'comma';
  return `The price "${text}" does not fit the file's decimal ${separatorName}`;
}
