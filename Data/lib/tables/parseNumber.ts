import { PRICE_DECIMALS } from '../valuation/money';
import { CURRENCY_PATTERN } from './currencies';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

interface Decimal {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
}

const PRICE_SCALE = 10 ** PRICE_DECIMALS;

/** A longer number is a barcode in the wrong column. */
const MAX_INTEGER_DIGITS = 10;

// Nearly every cell has this form, which needs none of the slower patterns.
const PLAIN_NUMBER_PATTERNS = {
  '.': /^\d{1,9}(?:\.\d{1,4})?$/,
  ',': /^\d{1,9}(?:,\d{1,4})?$/,
};

// The last group has three digits. Earlier groups have three, or two in India.
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}([,'’\s])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([.'’\s])(?:\d{3}\2)*\d{3})(?:,(\d*))?$/,
};

// Prefix, number and suffix. A point after a letter ends an abbreviation
// (`Rs.50`), and a dash after the separator stands for no cents (`5,-`).
const AFFIX_PATTERN =
  /^((?:[a-z]\.|[^\d.,])*)([.,]?\d(?:.*\d)?)(?:([.,])[-–—]{0,2})?(\D*)$/i;
const MAX_TEXT_LENGTH = 40;
const FULLWIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;

/**
 * Parses an amount of money, with optional grouping, sign and currency, and
 * rounds half up to a `Price`. Returns null for any other text, and for a number
 * that is invalid with `decimalSeparator`.
 */
export function parsePrice(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  const plainNumber = parsePlainNumber(text, decimalSeparator);
  if (plainNumber !== null) return Math.round(plainNumber * PRICE_SCALE);
  const decimal = parseDecimal(text, decimalSeparator);
  if (!decimal) return null;
  // Rounding digits avoids binary error: 1.005 * 100 is 100.49999999999999.
  const digits = decimal.fractionDigits.padEnd(PRICE_DECIMALS + 1, '0');
  const carry = digits.charAt(PRICE_DECIMALS) >= '5' ? 1 : 0;
  const price = Number(decimal.integerDigits + digits.slice(0, PRICE_DECIMALS));
  return applySign(price + carry, decimal);
}

/** Parses the same notations as `parsePrice`, without rounding. */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  const plainNumber = parsePlainNumber(text, decimalSeparator);
  if (plainNumber !== null) return plainNumber;
  const decimal = parseDecimal(text, decimalSeparator);
  if (!decimal) return null;
  const { integerDigits, fractionDigits } = decimal;
  return applySign(Number(`${integerDigits}.${fractionDigits}`), decimal);
}

/** Whether `text` is a number with either decimal separator. */
export function isNumberText(text: string): boolean {
  return (
    /\d/.test(text) &&
    DECIMAL_SEPARATORS.some(separator => parseNumber(text, separator) !== null)
  );
}

/** Converts the full-width ASCII that East Asian keyboards type. */
export function convertFullwidth(text: string): string {
  return text.replace(FULLWIDTH_CHARACTERS, match => match.normalize('NFKC'));
}

function parsePlainNumber(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  if (!PLAIN_NUMBER_PATTERNS[decimalSeparator].test(text)) return null;
  return +(decimalSeparator === '.' ? text : text.replace(',', '.'));
}

function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): Decimal | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const parts = AFFIX_PATTERN.exec(convertFullwidth(trimmedText));
  if (!parts) return null;
  const sign = parseSign(parts[1] ?? '', parts[4] ?? '');
  const digits = NUMBER_PATTERNS[decimalSeparator].exec(
    `${parts[2]}${parts[3] ?? ''}`,
  );
  if (sign === null || !digits) return null;

  const integerText = digits[1] ?? '';
  const groupSeparator = digits[2];
  const integerDigits = groupSeparator
    ? integerText.replaceAll(groupSeparator, '')
    : integerText;
  if (integerDigits.length > MAX_INTEGER_DIGITS) return null;
  return {
    isNegative: sign === '-',
    integerDigits,
    fractionDigits: digits[3] ?? '',
  };
}

/** Returns null when an affix holds more than a sign and a currency. */
function parseSign(prefix: string, suffix: string): '+' | '-' | null {
  if (isCurrencyOrBlank(prefix) && isCurrencyOrBlank(suffix)) return '+';
  const signPattern = /[-−–+()]/g;
  const hasOtherText = [prefix, suffix].some(
    affix => !isCurrencyOrBlank(affix.replace(signPattern, '')),
  );
  if (hasOtherText) return null;
  const signs = (prefix + suffix).match(signPattern)?.join('') ?? '';
  if (signs === '+' && prefix.includes('+')) return '+';
  return ['-', '−', '–', '()'].includes(signs) ? '-' : null;
}

function isCurrencyOrBlank(affix: string): boolean {
  const text = affix.trim();
  return text === '' || CURRENCY_PATTERN.test(text);
}

function applySign(magnitude: number, { isNegative }: Decimal): number {
  return isNegative && magnitude !== 0 ? -magnitude : magnitude;
}
