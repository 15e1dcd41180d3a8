import { weakMapMemoize } from 'reselect';

import { createMessage, type Message } from '../i18n/message';
import type { ImportCurrency } from '../item-master/import/importOptions';
import type { Pages } from '../pages';
import type { MasterItem } from '../schema';
import {
  type CurrencyRules,
  DEFAULT_CURRENCY_DECIMALS,
} from '../valuation/catalog';
import type { Price } from '../valuation/money';
import { type Currency, getCurrencyDecimals } from './currency';

// Below these thresholds, a third decimal is an outlier, such as a fuel price.
const MIN_THREE_DECIMAL_COUNT = 2;
const MIN_THREE_DECIMAL_RATIO = 0.05;
// A currency with three decimals has a large unit, so most of its prices are under 100.
const MAX_THREE_DECIMAL_PRICE: Price = 1_000_000;

/**
 * With `isChosen`, every rule has the currency's decimals. Otherwise the currency
 * is a guess: `currencyDecimals` is at least 2, and `labelDecimals` is always 2.
 * A null `currency` is a guess with two decimals.
 */
export function getCurrencyRules(
  currency: Currency | null,
  masterPages: Pages<MasterItem>,
): CurrencyRules {
  const decimals = getCurrencyDecimals(currency);
  if (currency?.isChosen) {
    return {
      currencyDecimals: decimals,
      displayDecimals: decimals,
      labelDecimals: decimals,
    };
  }
  const displayDecimals = Math.max(decimals, inferDecimals(masterPages));
  return {
    currencyDecimals: Math.max(displayDecimals, DEFAULT_CURRENCY_DECIMALS),
    displayDecimals,
    labelDecimals: DEFAULT_CURRENCY_DECIMALS,
  };
}

/** Returns the fewest decimals that the currency of the master's prices can have. */
const inferDecimals = weakMapMemoize((pages: Pages<MasterItem>): number => {
  let fractionCount = 0;
  let thirdDecimalCount = 0;
  let unroundedCount = 0;
  for (const page of pages) {
    page.forEach(({ unitPrice = 0 }) => {
      if (unitPrice % 10_000 === 0) return;
      fractionCount += 1;
      if (unitPrice % 100 === 0) return;
      if (unitPrice % 10 === 0 && unitPrice < MAX_THREE_DECIMAL_PRICE) {
        thirdDecimalCount += 1;
      } else {
        unroundedCount += 1;
      }
    });
  }
  if (fractionCount === 0) return 0;
  // Calculated prices, such as those net of tax, mostly have a fourth decimal too.
  const hasThreeDecimals =
    thirdDecimalCount > unroundedCount &&
    thirdDecimalCount >=
      Math.max(
        MIN_THREE_DECIMAL_COUNT,
        fractionCount * MIN_THREE_DECIMAL_RATIO,
      );
  return hasThreeDecimals ? 3 : DEFAULT_CURRENCY_DECIMALS;
});

export function getImportCurrency(currency: Currency | null): ImportCurrency {
  return {
    decimals: getCurrencyDecimals(currency),
    isChosen: currency?.isChosen ?? false,
  };
}

/** True for a guess that does not have two decimals, whose rules apply in full only once it is chosen. */
export function needsConfirmation(currency: Currency | null): boolean {
  return (
    !currency?.isChosen &&
    getCurrencyDecimals(currency) !== DEFAULT_CURRENCY_DECIMALS
  );
}

/** Rejects a price pattern while `currency` needs confirmation, since its labels would be read as cents. */
export function validateLabelCurrency(
  currency: Currency | null,
  addedPatterns: readonly string[],
): Message | null {
  return needsConfirmation(currency) &&
    addedPatterns.some(pattern => pattern.includes('P'))
    ? createMessage('region.currency.confirmForLabels')
    : null;
}
