import { cleanText } from '../../codes/cleanText';
import { hasValidCheckDigit } from '../../codes/gtin';
import { convertFullwidth, isNumberText } from '../../tables/parseNumber';

/** Keeps any one item far below the size limit of a page. */
const MAX_LABEL_LENGTH = 1000;
const MAX_EXCERPT_LENGTH = 60;

const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e]/g;

const GROUPED_DIGITS_PATTERN = /^\d{1,3}([,.'\s])\d{3}(?:\1\d{3})+$/;

/** Removes what forces a spreadsheet cell to text: `="0123"` or `'0123`. */
export function removeTextMarker(text: string): string {
  if (text[0] !== '=' && text[0] !== "'") return text;
  return text.replace(/^="(.*)"$|^'(.*?)'?$/, '$1$2');
}

/** Also removes number formatting: `4011.0` and `96,385,074`. */
export function cleanCode(cell: string): string {
  const text = cleanText(
    convertFullwidth(cell).replace(INVISIBLE_CHARACTERS, ''),
  );
  const code = removeTextMarker(text)
    .trim()
    .replace(/^(\d{8,})[.,]0+$|^([1-9]\d*)\.0$/, '$1$2');
  if (!GROUPED_DIGITS_PATTERN.test(code)) return code;
  // An item number can contain points of its own; a barcode cannot.
  const digits = code.replace(/\D/g, '');
  const hasGtinLength = digits.length === 8 || digits.length >= 11;
  return hasGtinLength && hasValidCheckDigit(digits) ? digits : code;
}

/** Reduces a description or department to one line of bounded length. */
export function cleanLabel(cell = '', maxLength = MAX_LABEL_LENGTH): string {
  const text = (cell.includes('\n') ? cell.replace(/\s+/g, ' ') : cell).trim();
  return text.length > maxLength
    ? `${text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
}

/** Shortens a cell for a column list or a message. */
export function createExcerpt(cell: string | undefined): string {
  return cleanLabel(cell, MAX_EXCERPT_LENGTH);
}

/** Also true for a formula that no spreadsheet has calculated, such as `=B2*2`. */
export function isNumberOrFormula(cell: string): boolean {
  const text = removeTextMarker(cell);
  return isNumberText(text) || text.startsWith('=');
}
