import { createInstance } from 'i18next';
import { weakMapMemoize } from 'reselect';

import { DEFAULT_CURRENCY_DECIMALS } from '../valuation/catalog';
import type { Amount, Price } from '../valuation/money';
import { createMessage, type DisplayText } from './message';
import {
  createNumberFormats,
  getSeparators,
  type NumberFormats,
  type Separators,
} from './numberFormats';
import type { TextArguments, TextKey } from './textKeys';
import { createTimeFormats, type TimeFormats } from './timeFormats';

/** One language's texts, in the shape of `translations/en`. */
export interface Translations {
  [name: string]: string | Translations;
}

export interface LocalizerOptions {
  /** The language of `translations`, which selects the plural rules. */
  language: string;
  translations: Translations;
  /** The BCP 47 tag of the region, for numbers and times. */
  locale?: string;
  /** A device's own setting, which overrides the separators of `locale`. */
  separators?: Separators;
  /** A catalog's `displayDecimals`. */
  displayDecimals?: number;
  currencyDecimals?: number;
}

/** Turns keys, messages and figures into the text that users read. */
export interface Localizer extends NumberFormats, TimeFormats {
  options: LocalizerOptions;
  t<Key extends TextKey>(key: Key, ...values: TextArguments<Key>): string;
  formatText(text: DisplayText): string;
  /** Null is shown as "n/a", here and in `formatPrice`. */
  formatAmount(amount: Amount | null): string;
  formatPrice(price: Price | null): string;
}

export function createLocalizer(options: LocalizerOptions): Localizer {
  const {
    language,
    translations,
    locale = language,
    separators = getSeparators(locale),
    currencyDecimals = DEFAULT_CURRENCY_DECIMALS,
    displayDecimals = currencyDecimals,
  } = options;
  const numberFormats = createNumberFormats(language, locale, separators, {
    currencyDecimals,
    displayDecimals,
  });
  const timeFormats = createTimeFormats(language, locale);

  const i18n = createInstance();
  // With `resources`, init completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: translations } },
    // React, and each file format, escapes text in its own way.
    interpolation: { escapeValue: false },
  });
  const placeholderFormats = {
    number: numberFormats.formatNumber,
    percent: numberFormats.formatPercent,
    amount: numberFormats.formatAmount,
    price: numberFormats.formatPrice,
    time: timeFormats.formatTime,
    date: timeFormats.formatDate,
    dateTime: timeFormats.formatDateTime,
  };
  for (const [name, formatValue] of Object.entries(placeholderFormats)) {
    i18n.services.formatter?.add(name, formatValue);
  }

  // A screen repeats its labels on every render, and without a JIT a lookup is slow.
  const getFixedText = weakMapMemoize((key: string) => i18n.t(key));

  function formatText(text: DisplayText): string {
    if (typeof text === 'string') return text;
    if (!text.values) return getFixedText(text.code);
    const replace = Object.fromEntries(
      Object.entries(text.values).map(([name, value]) => [
        name,
        typeof value === 'object' ? formatText(value) : value,
      ]),
    );
    const count = typeof replace.count === 'number' ? replace.count : undefined;
    // Spanish, French and Portuguese select `_many` for whole millions, which a catalog can omit.
    return i18n.t([text.code, `${text.code}_other`], { count, replace });
  }

  return {
    ...numberFormats,
    ...timeFormats,
    options,
    t: (key, ...values) => formatText(createMessage(key, ...values)),
    formatText,
    formatAmount: amount =>
      amount === null
        ? getFixedText('common.notAvailable')
        : numberFormats.formatAmount(amount),
    formatPrice: price =>
      price === null
        ? getFixedText('common.notAvailable')
        : numberFormats.formatPrice(price),
  };
}
