import {
  type Amount,
  convertToAmount,
  getAmountDigits,
  type Price,
  PRICE_DECIMALS,
} from './money';

// Files and codes use one notation in every region: a point, no grouping, and
// at least two decimals.
const MIN_DECIMALS = 2;

/** Formats `amount`, rounded to `decimals`, for a file. */
export function formatPlainAmount(amount: Amount, decimals: number): string {
  const { sign, integerDigits, fractionDigits } = getAmountDigits(
    amount,
    MIN_DECIMALS,
    decimals,
  );
  return `${sign}${integerDigits}.${fractionDigits}`;
}

/** Formats `price` for a file, with every decimal that it has. */
export function formatPlainPrice(price: Price): string {
  return formatPlainAmount(convertToAmount(price), PRICE_DECIMALS);
}
