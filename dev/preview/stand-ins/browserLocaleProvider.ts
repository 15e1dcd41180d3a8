import type { LocaleProvider } from '@app/services/LocaleProvider';

// A browser does not expose the region's currency.
const CURRENCY_CODES_BY_REGION: Partial<Record<string, string>> = {
  AT: 'EUR',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  ID: 'IDR',
  JP: 'JPY',
  KW: 'KWD',
  MX: 'MXN',
  PT: 'EUR',
};

export const browserLocaleProvider: LocaleProvider = {
  getLocale: () => {
    const { language, region = 'US' } = new Intl.Locale(
      navigator.language,
    ).maximize();
    const regionTag = `${language}-${region}`;
    const parts = new Intl.NumberFormat(regionTag).formatToParts(1234567.5);
    const findPart = (partType: string): string =>
      parts.find(({ type }) => type === partType)?.value ?? '';
    return {
      languageTags: [...navigator.languages],
      regionTag,
      decimalSeparator: findPart('decimal'),
      groupingSeparator: findPart('group'),
      currencyCode: CURRENCY_CODES_BY_REGION[region] ?? 'USD',
    };
  },
};
