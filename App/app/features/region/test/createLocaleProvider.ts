import { findRegionCurrencyCode } from '@shelftally/data/currency/currencyList';
import { getSeparators } from '@shelftally/data/i18n/numberFormats';

/** Stands for a device that is set to the language and region of `tag`. */
export function createLocaleProvider(tag) {
  const locale = {
    languageTags: [tag],
    regionTag: tag,
    ...getSeparators(tag),
    currencyCode: findRegionCurrencyCode(tag),
  };
  return { getLocale: () => locale };
}
