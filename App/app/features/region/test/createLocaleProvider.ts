import { findRegionCurrencyCode } from '@shelftally/data/currency/currencyList';
import { getSeparators } from '@shelftally/data/i18n/numberFormats';

/** Returns a fake `LocaleProvider` with the language and region of `tag`. */
export function createLocaleProvider(tag) {
  const locale = {
    languageTags: [tag],
    regionTag: tag,
    ...getSeparators(tag),
    currencyCode: findRegionCurrencyCode(tag),
  };
  return { getLocale: () => locale };
}
