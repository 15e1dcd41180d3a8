import {
  type Amount,
  convertMinorUnits,
  convertToAmount,
  getAmountDigits,
  type Price,
  PRICE_DECIMALS,
} from './money';

// Files and codes use one notation in every region: a point, no grouping, and
// at least two decimals.
const MIN_DECIMALS = 2;

const AMOUNT_PER_CENT = Number(
  convertToAmount(convertMinorUnits(1, MIN_DECIMALS)),
);
const FRACTION_TEXTS = Array.from(
  { length: 100 },
  (_, cents) => `.${String(cents).padStart(MIN_DECIMALS, '0')}`,
);

/** Formats `amount`, rounded to `decimals`, for a file. */
export function formatPlainAmount(amount: Amount, decimals: number): string {
  // Nearly every amount is whole cents, and as a number it is formatted in a third of the time.
  const value = Number(amount);
  const magnitude = value < 0 ? -value : value;
  const cents = (magnitude / AMOUNT_PER_CENT) | 0;
  if (cents * AMOUNT_PER_CENT === magnitude && decimals >= MIN_DECIMALS) {
    return `${value < 0 ? '-' : ''}${(cents / 100) | 0}${FRACTION_TEXTS[cents % 100]}`;
  }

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
