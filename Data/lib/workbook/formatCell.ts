import { escapeMarkup } from '../reports/escapeMarkup';
import {
  type Amount,
  PRICE_DECIMALS,
  QUANTITY_DECIMALS,
} from '../valuation/money';
import { formatPlainAmount, formatPlainPrice } from '../valuation/plainFormat';
import { STYLE_INDEXES } from './xlsxParts';

/** A string is stored as text, never as a formula or a number. */
export type CellValue = string | number | Amount | null;

/** A number is a `Price` in a `price` cell, and a timestamp in a `time` cell. */
export type CellKind = 'text' | 'figure' | 'price' | 'time';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const UNIX_EPOCH_SERIAL_DATE = 25_569;

// The format writes a character that XML cannot hold as _xHHHH_, so the
// underscore of a literal _xHHHH_ needs the same escape.
const ENCODED_CHARACTERS = /[\p{Cc}\uFFFE\uFFFF]|_(?=x[\da-fA-F]{4}_)/gu;
// Excludes most text cheaply: these need neither that escape nor XML's.
const PLAIN_TEXT = /^[ !#-%'-;=?-^a-~\u00A0-\uFFFD]*$/;

export function formatCell(
  reference: string,
  value: CellValue,
  kind: CellKind,
): string {
  if (value === null || value === '') return '';
  if (typeof value === 'string') {
    return formatTextCell(reference, value, STYLE_INDEXES.text);
  }
  if (typeof value === 'bigint') {
    // Only the display is rounded, so that a column of costs sums to the total.
    const digits = formatPlainAmount(value, PRICE_DECIMALS + QUANTITY_DECIMALS);
    return formatNumberCell(reference, digits, STYLE_INDEXES.amount);
  }
  switch (kind) {
    case 'price':
      return formatNumberCell(
        reference,
        formatPlainPrice(value),
        STYLE_INDEXES.price,
      );
    case 'time':
      return formatNumberCell(
        reference,
        getSerialDate(value),
        STYLE_INDEXES.time,
      );
    default:
      return formatNumberCell(reference, value, STYLE_INDEXES.number);
  }
}

export function formatTextCell(
  reference: string,
  text: string,
  styleIndex: number,
): string {
  const xml = PLAIN_TEXT.test(text) ? text : escapeText(text);
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t>${xml}</t></is></c>`;
}

function formatNumberCell(
  reference: string,
  value: string | number,
  styleIndex: number,
): string {
  return `<c r="${reference}" s="${styleIndex}"><v>${value}</v></c>`;
}

function escapeText(text: string): string {
  return escapeMarkup(text).replace(ENCODED_CHARACTERS, character => {
    const hex = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${hex.padStart(4, '0')}_`;
  });
}

/** A cell holds local time as days since 1899-12-30, with no time zone. */
function getSerialDate(timestamp: number): number {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  return UNIX_EPOCH_SERIAL_DATE + (timestamp - offsetMs) / DAY_MS;
}
