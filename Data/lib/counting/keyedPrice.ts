import type { CurrencyRules } from '../valuation/catalog';
import { convertDigitsToPrice, type Price } from '../valuation/money';

export const PRICE_ERROR_CAUSES = [
  'noSeparator',
  'tooManyDecimals',
  'malformed',
  'unconfirmedCurrency',
] as const;
export type PriceErrorCause = (typeof PRICE_ERROR_CAUSES)[number];

const KEYED_PRICE = /^(?=.*\d)(\d{0,10})(?:[.,](\d*))?$/;
const PRICE_LINE = /^([\d.,]+)\*(.*)$/;
const JOINED_PRICE_LINE = /[*+-]\d*[.,](\d+)\*/;

/** Parses a price with either separator. It needs one unless `currencyDecimals` is 0. */
export function parseKeyedPrice(
  text: string,
  currencyDecimals: number,
): { unitPrice: Price } | { cause: PriceErrorCause } {
  const match = KEYED_PRICE.exec(text);
  if (!match) return { cause: 'malformed' };
  const [, integerDigits = '', fractionDigits] = match;
  if (fractionDigits === undefined && currencyDecimals > 0) {
    return { cause: 'noSeparator' };
  }
  const fraction = fractionDigits ?? '';
  return fraction.length > currencyDecimals
    ? { cause: 'tooManyDecimals' }
    : { unitPrice: convertDigitsToPrice(integerDigits, fraction) };
}

/** Splits `2.49*12*3` at its first `*`. Returns null when no number precedes one. */
export function splitPriceLine(
  text: string,
): { priceText: string; quantityText: string } | null {
  const [, priceText, quantityText = ''] = PRICE_LINE.exec(text) ?? [];
  return priceText === undefined ? null : { priceText, quantityText };
}

/** True when `text` is a valid price followed by `*`. */
export function isShapedLikePriceLine(
  text: string,
  currencyDecimals: number,
): boolean {
  const priceText = splitPriceLine(text)?.priceText ?? '';
  return 'unitPrice' in parseKeyedPrice(priceText, currencyDecimals);
}

/** True when a price line follows an operator. Without Enter, `*24` and `1.99*6` are `*241.99*6`. */
export function hasJoinedPriceLine(
  text: string,
  { currencyDecimals, labelDecimals }: CurrencyRules,
): boolean {
  const decimalCount = JOINED_PRICE_LINE.exec(text)?.[1]?.length;
  // Under a guess of three decimals, `labelDecimals` is 2, and the store's prices can have either.
  return decimalCount === currencyDecimals || decimalCount === labelDecimals;
}
