import type { Catalog } from '../valuation/catalog';
import type { Amount, Price } from '../valuation/money';
import { formatPlainAmount, formatPlainPrice } from '../valuation/plainFormat';

export const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
// A spreadsheet that splits at semicolons or tabs does not see the cell's quotes.
const SEPARATOR_BEFORE_FORMULA = /[;\t\r\n](?=[ "]*[=+\-@])/g;
const QUOTED_CHARACTERS = /[",\r\n]/;
// One test that clears most cells, since each costs much without a JIT.
const SPECIAL_CHARACTERS = /[",=+\-@\t\r\n]/;
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;

/** Formats a text cell as RFC 4180 defines it, after `escapeFormulas`. */
export function formatCsvText(text: string): string {
  if (!SPECIAL_CHARACTERS.test(text)) return text;
  const literalText = escapeFormulas(text);
  return QUOTED_CHARACTERS.test(text)
    ? `"${literalText.replaceAll('"', '""')}"`
    : literalText;
}

/** Inserts an apostrophe wherever a spreadsheet could start a cell with a formula. */
export function escapeFormulas(text: string): string {
  const escapedText = text.replace(SEPARATOR_BEFORE_FORMULA, "$&'");
  return FORMULA_PREFIX.test(text) ? `'${escapedText}` : escapedText;
}

/**
 * Prefixes a byte order mark when any chunk has non-ASCII text. Excel reads
 * UTF-8 only with the mark; other programs take it for part of the header.
 */
export function addByteOrderMark(chunks: string[]): string[] {
  return chunks.some(chunk => NON_ASCII_CHARACTER.test(chunk))
    ? [BYTE_ORDER_MARK, ...chunks]
    : chunks;
}

/** An amount that is not known is an empty cell. */
export function formatCsvAmount(
  amount: Amount | null,
  { currencyDecimals }: Catalog,
): string {
  return amount === null ? '' : formatPlainAmount(amount, currencyDecimals);
}

export function formatCsvPrice(price: Price | null): string {
  return price === null ? '' : formatPlainPrice(price);
}
