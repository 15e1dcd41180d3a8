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
 * Formats the cells of one workbook. The export's time is proportional to the
 * length of the XML, so a cell has no optional attribute: its position in the row
 * implies its reference (ECMA-376 Part 1, section 18.3.1.4).
 */
export interface CellFormatter {
  formatCell: (value: CellValue, kind: CellKind) => string;
  formatHeaderCell: (text: string, kind: CellKind) => string;
  /** The texts that the cells formatted so far refer to, by index. */
  sharedStrings: readonly string[];
}

const EMPTY_CELL = '<c/>';
const LEADING_LETTER = /^\p{L}/u;

const SECONDS_PER_DAY = 86_400;
const UNIX_EPOCH_SERIAL_DATE = 25_569;
/** Six decimals of a day resolve a tenth of a second. */
const SERIAL_DATE_SCALE = 1_000_000;

export function createCellFormatter(): CellFormatter {
  const sharedStrings: string[] = [];

  function addTextCell(text: string, styleIndex?: number): string {
    if (text === '') return EMPTY_CELL;
    const style = styleIndex === undefined ? '' : ` s="${styleIndex}"`;
    return `<c${style} t="s"><v>${sharedStrings.push(text) - 1}</v></c>`;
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

  return {
    sharedStrings,
    formatCell(value, kind) {
      if (value === null) return EMPTY_CELL;
      if (typeof value === 'string') return formatTextCell(value);
      if (typeof value === 'bigint') return formatAmountCell(value);
      if (kind === 'price') return formatPriceCell(value);
      if (kind === 'time') return formatTimeCell(value);
      return `<c><v>${value}</v></c>`;
    },
    formatHeaderCell: (text, kind) =>
      addTextCell(
        text,
        kind === 'text' ? STYLE_INDEXES.textHeader : STYLE_INDEXES.figureHeader,
      ),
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
  return `<c s="${styleIndex}"><v>${digits}</v></c>`;
}
