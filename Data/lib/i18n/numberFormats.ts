import {
  type Amount,
  convertToAmount,
  getAmountDigits,
  type Price,
  PRICE_DECIMALS,
  QUANTITY_DECIMALS,
} from '../valuation/money';

export interface NumberFormats {
  decimalSeparator: string;
  groupingSeparator: string;
  /** Formats a count or a quantity. */
  formatNumber(value: number): string;
  /** Formats a ratio: 0.125 is 12.5%. */
  formatPercent(ratio: number): string;
  /** Rounds to the currency's decimals. */
  formatAmount(amount: Amount): string;
  /** Shows the currency's decimals, and any further ones that `price` has. */
  formatPrice(price: Price): string;
}

/** Creating an Intl formatter is slow on Hermes, so each is created once, here. */
export function createNumberFormats(
  locale: string | undefined,
  currencyDecimals: number,
): NumberFormats {
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: QUANTITY_DECIMALS,
  });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  const decimalSeparator = numberFormat.format(1.5).charAt(1);

  // A number cannot hold every amount, so Intl formats only the integer part.
  function formatDigits(amount: Amount, maxDecimals: number): string {
    const { sign, integerDigits, fractionDigits } = getAmountDigits(
      amount,
      currencyDecimals,
      maxDecimals,
    );
    const fraction = fractionDigits && decimalSeparator + fractionDigits;
    return sign + numberFormat.format(Number(integerDigits)) + fraction;
  }

  return {
    decimalSeparator,
    groupingSeparator: numberFormat
      .format(1_000_000)
      .replace(/\d/g, '')
      .charAt(0),
    formatNumber: value => numberFormat.format(value),
    formatPercent: ratio => percentFormat.format(ratio),
    formatAmount: amount => formatDigits(amount, currencyDecimals),
    formatPrice: price => formatDigits(convertToAmount(price), PRICE_DECIMALS),
  };
}
