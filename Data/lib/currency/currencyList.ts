import countryToCurrency from 'country-to-currency';
import { weakMapMemoize } from 'reselect';

import { findRegionCode } from '../i18n/regionCode';

const CODES_BY_REGION: Record<string, string> = countryToCurrency;

/** The ISO 4217 codes of the currencies in use. */
export const CURRENCY_CODES = [
  ...new Set(Object.values(CODES_BY_REGION)),
].sort();

export interface NamedCurrency {
  code: string;
  name: string;
}

export function findRegionCurrencyCode(locale: string): string {
  return CODES_BY_REGION[findRegionCode(locale) ?? ''] ?? 'USD';
}

/** Hermes has no `Intl.DisplayNames`, so each name is extracted from a formatted amount. */
export const listCurrencies = weakMapMemoize(
  (language: string): NamedCurrency[] =>
    CURRENCY_CODES.map(code => ({
      code,
      name: new Intl.NumberFormat(language, {
        style: 'currency',
        currency: code,
        currencyDisplay: 'name',
      })
        .format(5)
        .replace(/5([.,]0+)?/, '')
        .trim(),
    })),
);
