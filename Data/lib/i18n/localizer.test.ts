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
