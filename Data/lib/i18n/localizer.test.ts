import { englishLocalizer } from './englishLocalizer';
import { createLocalizer } from './localizer';
import { en } from './translations/en';

const { t } = englishLocalizer;

it.each([
  [1, '1 entry'],
  [1200, '1,200 entries'],
])('selects the plural form for %i', (count, expectedText) => {
  expect(t('common.entryCount', { count })).toBe(expectedText);
});

it.each(['$t(common.save)', '{{price}}', '<b>&', '$&'])(
  "keeps the user's text %s as it is",
  department => {
    expect(t('common.priceLine', { department, price: 10_000 })).toBe(
      `${department} at 1.00`,
    );
  },
);

it.each([
  ['en-US', 2, 1_234_567_890_123_456_750_000n, '123,456,789,012,345.68'],
  ['de-DE', 2, -12_345_000_000n, '-1.234,50'],
  ['ja-JP', 0, 12_340_000_000n, '1,234'],
  ['en-US', 3, 868_400_000n, '86.840'],
  ['en-US', 2, -1n, '0.00'],
])(
  'formats in %s with %i decimals the amount %s as %s',
  (locale, currencyDecimals, amount, expectedText) => {
    const { formatAmount } = createLocalizer({
      language: 'en',
      translations: en,
      locale,
      currencyDecimals,
    });
    expect(formatAmount(amount)).toBe(expectedText);
  },
);

it.each([
  [25_000, '2.50'],
  [1454, '0.1454'],
  [null, 'n/a'],
])('formats the price %s as %s', (price, expectedText) => {
  expect(englishLocalizer.formatPrice(price)).toBe(expectedText);
});

function createTestLocalizer(options) {
  return createLocalizer({ language: 'en', translations: en, ...options });
}

it.each([
  ['en', 1.5, 'other'],
  ['de', 0.5, 'other'],
  ['fr', 0, 'one'],
  ['fr', 1.5, 'one'],
  ['fr', 2, 'other'],
  ['fr', 1_000_000, 'other'],
  ['es', 1_000_000, 'other'],
  ['pt', 2_000_000, 'other'],
  ['ja', 1, 'other'],
])('selects in %s for %d the form %s', (language, count, expectedForm) => {
  const translations = { unit_one: 'one', unit_other: 'other' };
  expect(
    createTestLocalizer({ language, translations }).t('unit', { count }),
  ).toBe(expectedForm);
});

it('selects the form `many` where a catalog has it', () => {
  const translations = { unit_many: 'many', unit_other: 'other' };
  expect(
    createTestLocalizer({ language: 'fr', translations }).t('unit', {
      count: 1_000_000,
    }),
  ).toBe('many');
});

it.each([
  ['de-DE', '1.234.567,5'],
  ['es-MX', '1,234,567.5'],
  ['hi-IN', '12,34,567.5'],
  ['ar-KW', '1,234,567.5'],
])('formats a number in %s as %s', (locale, expectedText) => {
  expect(createTestLocalizer({ locale }).formatNumber(1_234_567.5)).toBe(
    expectedText,
  );
});

it("prefers the device's own separators to the region's", () => {
  const { formatNumber, formatPrice, formatPercent } = createTestLocalizer({
    locale: 'en-US',
    separators: { decimalSeparator: ',', groupingSeparator: ' ' },
  });
  expect([
    formatNumber(1234.5),
    formatPrice(12_345_000),
    formatPercent(0.125),
  ]).toEqual(['1 234,5', '1 234,50', '12,5%']);
});

it('shows a fraction that is not zero when displayDecimals is 0', () => {
  const { formatPrice } = createTestLocalizer({
    currencyDecimals: 2,
    displayDecimals: 0,
  });
  expect([1_990_000, 995_000].map(formatPrice)).toEqual(['199', '99.50']);
});

it.each([
  ['en', 'en-US', 'Jan 8, 2027', '3:05 PM'],
  ['de', 'de-DE', '8. Jan. 2027', '15:05'],
  ['en', 'nl-NL', '8 Jan 2027', '15:05'],
  ['en', 'ja-JP', 'Jan 8, 2027', '15:05'],
  ['en', 'ar-KW', 'Jan 8, 2027', '3:05 PM'],
])(
  'formats in %s for %s the date %s and the time %s',
  (language, locale, ...expectedTexts) => {
    const { formatDate, formatTime } = createTestLocalizer({
      language,
      locale,
    });
    const timestamp = new Date(2027, 0, 8, 15, 5).getTime();
    expect([
      formatDate(timestamp),
      formatTime(timestamp).replace(/\s/, ' '),
    ]).toEqual(expectedTexts);
  },
);
