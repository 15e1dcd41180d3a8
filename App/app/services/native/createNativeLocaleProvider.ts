import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

import type { LocaleProvider } from '../LocaleProvider';

export function createNativeLocaleProvider(): LocaleProvider {
  return {
    getLocale() {
      const locales = getLocales();
      const [currencyCode = 'USD'] = getCurrencies();
      return {
        languageTags: locales.map(({ languageTag }) =>
          restoreRegionCode(languageTag),
        ),
        // On iOS the region is a setting of its own, apart from the languages.
        regionTag: restoreRegionCode(
          `${locales[0]?.languageCode ?? 'en'}-${getCountry()}`,
        ),
        ...getNumberFormatSettings(),
        currencyCode,
      };
    },
  };
}

/** The library reports Latin America (419) as `UN`, for which `Intl` uses Spain's formats. */
function restoreRegionCode(languageTag: string): string {
  return languageTag.replace(/-UN$/, '-419');
}
