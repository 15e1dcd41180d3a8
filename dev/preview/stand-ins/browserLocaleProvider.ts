import { findRegionCurrencyCode } from '@shelftally/data/currency/currencyList';
import { getSeparators } from '@shelftally/data/i18n/numberFormats';

import type { LocaleProvider } from '@app/services/LocaleProvider';

export const browserLocaleProvider: LocaleProvider = {
  getLocale: () => {
    const { language, region = 'US' } = new Intl.Locale(
      navigator.language,
    ).maximize();
    const regionTag = `${language}-${region}`;

    return {
      languageTags: [...navigator.languages],
      regionTag,
      ...getSeparators(regionTag),
      currencyCode: findRegionCurrencyCode(regionTag),
    };
  },
};
