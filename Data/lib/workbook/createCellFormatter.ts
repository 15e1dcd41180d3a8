import { memoizeFormatter } from '../exports/memoizeFormatter';
import {
  type Amount,
  type Price,
  PRICE_DECIMALS,
  QUANTITY_DECIMALS,
} from '../valuation/money';
import { formatPlainAmount, formatPlainPrice } from '../valuation/plainFormat';
import { STYLE_INDEXES } from './xlsxParts';

/** A string is stored as text, never as a formula or a number. */
export type CellValue = string | number | Amount | null;

/** A number is a `Price` in a `price` cell, and a timestamp in a `time` cell. */
export type CellKind = 'text' | 'figure' | 'price' | 'time';

/**
 * Formats the cells of one workbook. A result is the part of the `c` element after
 * its reference, and is empty for a cell with no value.
 */
export interface CellFormatter {
  formatCell: (value: CellValue, kind: CellKind) => string;
  formatHeaderCell: (text: string, kind: CellKind) => string;
  /** The texts that the cells formatted so far refer to, by index. */
  sharedStrings: readonly string[];
}

const LEADING_LETTER = /^\p{L}/u;

const SECONDS_PER_DAY = 86_400;
const UNIX_EPOCH_SERIAL_DATE = 25_569;
/** Six decimals of a day resolve a tenth of a second. */
const SERIAL_DATE_SCALE = 1_000_000;

export function createCellFormatter(): CellFormatter {
  const sharedStrings: string[] = [];

  function addTextCell(text: string, styleIndex?: number): string {
    if (text === '') return '';
    const style = styleIndex === undefined ? '' : ` s="${styleIndex}"`;
    return `${style} t="s"><v>${sharedStrings.push(text) - 1}</v></c>`;
  }

  // Without the Text style, editing a cell would convert `0123` or `=1+1`.
  const formatTextCell = memoizeFormatter((text: string) =>
    LEADING_LETTER.test(text)
      ? addTextCell(text)
      : addTextCell(text, STYLE_INDEXES.text),
  );
  const formatPriceCell = memoizeFormatter((price: Price) =>
    formatStyledCell(formatPlainPrice(price), STYLE_INDEXES.price),
  );

  function formatCell(value: CellValue, kind: CellKind): string {
    if (value === null) return '';
    if (typeof value === 'string') return formatTextCell(value);
    if (typeof value === 'bigint') return formatAmountCell(value);
    if (kind === 'price') return formatPriceCell(value);
    if (kind === 'time') return formatTimeCell(value);
    return `><v>${value}</v></c>`;
  }

  return {
    sharedStrings,
    formatCell,
    formatHeaderCell(text, kind) {
      const styleIndex =
        kind === 'text' ? STYLE_INDEXES.textHeader : STYLE_INDEXES.figureHeader;
      return addTextCell(text, styleIndex);
    },
  };
}

/** Only the display is rounded, so that a column of costs sums to the total. */
function formatAmountCell(amount: Amount): string {
  return formatStyledCell(
    formatPlainAmount(amount, PRICE_DECIMALS + QUANTITY_DECIMALS),
    STYLE_INDEXES.amount,
  );
}

/** A cell holds local time as days since 1899-12-30, with no time zone. */
function formatTimeCell(timestamp: number): string {
  const localSeconds =
    Math.floor(timestamp / 1000) - new Date(timestamp).getTimezoneOffset() * 60;
  // Rounds up, because LibreOffice truncates the seconds that it shows.
  const scaledDate =
    UNIX_EPOCH_SERIAL_DATE * SERIAL_DATE_SCALE +
    Math.ceil((localSeconds * SERIAL_DATE_SCALE) / SECONDS_PER_DAY);
  return formatStyledCell(
    String(scaledDate / SERIAL_DATE_SCALE),
    STYLE_INDEXES.time,
  );
}

function formatStyledCell(digits: string, styleIndex: number): string {
  return ` s="${styleIndex}"><v>${digits}</v></c>`;
}
