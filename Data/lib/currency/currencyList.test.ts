import { findRegionCurrencyCode, listCurrencies } from './currencyList';

it.each([
  ['ja-JP', 'JPY'],
  ['zh-Hant-TW', 'TWD'],
  ['es-419', 'USD'],
  ['en', 'USD'],
])('finds for %s the currency %s', (locale, expectedCode) => {
  expect(findRegionCurrencyCode(locale)).toBe(expectedCode);
});

it.each([
  ['en', 'KWD', 'Kuwaiti dinars'],
  ['de', 'CHF', 'Schweizer Franken'],
  ['ja', 'JPY', '円'],
])('names in %s the currency %s %s', (language, code, name) => {
  expect(listCurrencies(language)).toContainEqual({ code, name });
});
