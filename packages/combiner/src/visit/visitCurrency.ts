import type { Currency } from '@shelftally/data/currency/currency';
import { findRegionCurrencyCode } from '@shelftally/data/currency/currencyList';

import type { Review } from '../review/review';

/** Guesses from the computer's region. */
export function guessCurrency(): Currency {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { code: findRegionCurrencyCode(locale), isChosen: false };
}

/** True when no total can change, and no choice is overridden. */
export function acceptsDefaultCurrency({ count, visit }: Review): boolean {
  return count.uploads.length === 0 && !visit.currency?.isChosen;
}
