import { runToCompletion } from '@shelftally/data/batchJob';
import type { Currency } from '@shelftally/data/currency/currency';
import { findRegionCurrencyCode } from '@shelftally/data/currency/currencyList';
import { describeTotalChange } from '@shelftally/data/currency/describeTotalChange';
import type { Message } from '@shelftally/data/i18n/message';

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

/** Returns how `currency` would change the visit's total, or null when it stays. */
export function previewCurrency(
  { count, catalog }: Review,
  currency: Currency,
): Message | null {
  return runToCompletion(describeTotalChange(count.pages, catalog, currency));
}
