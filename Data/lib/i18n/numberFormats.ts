import {
  type Amount,
  convertToAmount,
  getAmountDigits,
  type Price,
  PRICE_DECIMALS,
  QUANTITY_DECIMALS,
} from '../valuation/money';
import { findRegionCode } from './regionCode';

export interface Separators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface NumberFormats extends Separators {
  /** Formats a count or a quantity. */
  formatNumber(value: number): string;
  /** Formats a ratio: 0.125 is 12.5%. */
  formatPercent(ratio: number): string;
  /** Rounds to the currency's decimals. */
  formatAmount(amount: Amount): string;
  /** Shows the currency's decimals, and any further ones that `price` has. */
  formatPrice(price: Price): string;
}

interface MoneyDecimals {
  currencyDecimals: number;
  displayDecimals: number;
}

/** Returns the separators that `locale` uses with Latin digits. */
export function getSeparators(locale: string): Separators {
  const separators = new Intl.NumberFormat(locale, { numberingSystem: 'latn' })
    .format(12_345.6)
    .replace(/\d/g, '');
  return {
    decimalSeparator: separators.slice(-1),
    groupingSeparator: separators.slice(0, -1),
  };
}

/** Creating an Intl formatter is slow on Hermes, so each is created once, here. */
export function createNumberFormats(
  language: string,
  locale: string,
  { decimalSeparator, groupingSeparator }: Separators,
  { currencyDecimals, displayDecimals }: MoneyDecimals,
): NumberFormats {
  // An English format gives Latin digits, as on the keypad. Its separators are then replaced.
  const digitFormat = new Intl.NumberFormat(
    findRegionCode(locale) === 'IN' ? 'en-IN' : 'en-US',
    { maximumFractionDigits: QUANTITY_DECIMALS },
  );
  const percentTemplate = new Intl.NumberFormat(language, {
    style: 'percent',
  }).format(0);

  function formatNumber(value: number): string {
    return digitFormat
      .format(value)
      .replace(/[.,]/g, separator =>
        separator === '.' ? decimalSeparator : groupingSeparator,
      );
  }

  // A number cannot hold every amount, so Intl formats only the integer part.
  function formatDigits(amount: Amount, maxDecimals: number): string {
    const { sign, integerDigits, fractionDigits } = getAmountDigits(
      amount,
      currencyDecimals,
      maxDecimals,
    );
    const hasFraction = displayDecimals > 0 || Number(fractionDigits) > 0;
    const fraction = hasFraction ? decimalSeparator + fractionDigits : '';
    return sign + formatNumber(Number(integerDigits)) + fraction;
  }

  return {
    decimalSeparator,
    groupingSeparator,
    formatNumber,
    formatPercent: ratio =>
      percentTemplate.replace(
        '0',
        formatNumber(Number((ratio * 100).toFixed(2))),
      ),
    formatAmount: amount => formatDigits(amount, currencyDecimals),
    formatPrice: price => formatDigits(convertToAmount(price), PRICE_DECIMALS),
  };
}
