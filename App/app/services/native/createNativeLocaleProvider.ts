import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

import type { Separators } from '@shelftally/data/i18n/numberFormats';

import type { LocaleProvider } from '../LocaleProvider';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';

export function createNativeLocaleProvider(): LocaleProvider {
  return {
    getLocale() {
      const locales = getLocales();
      const [currencyCode = 'USD'] = getCurrencies();
      return {
        languageTags: locales.map(({ languageTag }) =>
          restoreRegionCode(languageTag),
        ),
        // On iOS the region setting is independent of the language list.
        regionTag: restoreRegionCode(
          `${locales[0]?.languageCode ?? 'en'}-${getCountry()}`,
        ),
        ...getLatinSeparators(),
        currencyCode,
      };
    },
  };
}

/** The app shows Latin digits, with which Arabic and Persian use the point and the comma. */
function getLatinSeparators(): Separators {
  const separators = getNumberFormatSettings();
  return separators.decimalSeparator === ARABIC_DECIMAL_SEPARATOR
    ? { decimalSeparator: '.', groupingSeparator: ',' }
    : separators;
}

/** The library reports Latin America (419) as `UN`, for which `Intl` uses Spain's formats. */
function restoreRegionCode(languageTag: string): string {
  return languageTag.replace(/-UN$/, '-419');
}
