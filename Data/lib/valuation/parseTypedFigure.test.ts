import fc from 'fast-check';

import { createLocalizer } from '../i18n/localizer';
import { en } from '../i18n/translations/en';
import { convertMinorUnits } from './money';
import {
  parseTypedAmount,
  parseTypedPrice,
  parseTypedQuantity,
} from './parseTypedFigure';

const FORMAT = {
  decimalSeparator: '.',
  currencyDecimals: 2,
  allowDecimalQuantities: false,
};
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE'];

function getErrorText({ error }, currencyDecimals = 2) {
  return createLocalizer({
    language: 'en',
    translations: en,
    locale: 'en-US',
    currencyDecimals,
  }).formatText(error);
}

describe('parseTypedAmount', () => {
  it.each([
    ['1234.50', 123_450],
    ['1234,5', 123_450],
    ['1,010', 101_000],
    ['1.234,50', 123_450],
    ['$12', 1200],
    ['-0,07', -7],
    ['0', 0],
  ])('parses %s as %i cents', (text, cents) => {
    expect(parseTypedAmount(text, FORMAT)).toEqual({ value: cents * 100 });
  });

  it.each(
    LOCALES.flatMap(locale => [0, 2, 3].map(decimals => [locale, decimals])),
  )(
    'parses what %s prints with %i currency decimals',
    (locale, currencyDecimals) => {
      const { formatPrice, decimalSeparator } = createLocalizer({
        language: 'en',
        translations: en,
        locale,
        currencyDecimals,
      });
      fc.assert(
        fc.property(fc.integer(), minorUnits => {
          const value = convertMinorUnits(minorUnits, currencyDecimals);
          expect(
            parseTypedAmount(formatPrice(value), {
              decimalSeparator,
              currencyDecimals,
            }),
          ).toEqual({ value });
        }),
      );
    },
  );

  it.each(['abc', '1,23,4', '1.234', '1e3', '012345678905'])(
    'rejects %s',
    text => {
      expect(getErrorText(parseTypedAmount(text, FORMAT))).toBe(
        'Enter an amount, such as 1,234.50',
      );
    },
  );

  it('rejects a fraction in a currency with no decimals', () => {
    expect(
      getErrorText(
        parseTypedAmount('12.5', { ...FORMAT, currencyDecimals: 0 }),
        0,
      ),
    ).toBe('Enter an amount, such as 1,235');
  });

  it('rejects one group of digits in a currency with three decimals', () => {
    expect(
      getErrorText(
        parseTypedAmount('1,350', { ...FORMAT, currencyDecimals: 3 }),
        3,
      ),
    ).toBe('1,350 can be read two ways. Type 1.350 or 1,350.000.');
  });

  it('returns null for blank text', () => {
    expect(parseTypedAmount(' ', FORMAT)).toEqual({ value: null });
  });
});

describe('parseTypedPrice', () => {
  it('rejects a negative price', () => {
    expect(getErrorText(parseTypedPrice('-2.49', FORMAT))).toBe(
      'Enter a price, such as 2.49',
    );
  });
});

describe('parseTypedQuantity', () => {
  it.each([
    [' 120 ', 120],
    ['0', 0],
    ['1,010', 1010],
    ['', null],
  ])('parses "%s" as %s', (text, value) => {
    expect(parseTypedQuantity(text, FORMAT)).toEqual({ value });
  });

  it.each(LOCALES)('parses a decimal quantity as %s prints it', locale => {
    const { formatNumber, decimalSeparator } = createLocalizer({
      language: 'en',
      translations: en,
      locale,
    });
    const format = { decimalSeparator, allowDecimalQuantities: true };
    fc.assert(
      fc.property(fc.nat(), thousandths => {
        const value = thousandths / 1000;
        expect(parseTypedQuantity(formatNumber(value), format)).toEqual({
          value,
        });
      }),
    );
  });

  it.each(['1.5', '-3', '1.010', '1.000', 'ten', '012345678905'])(
    'rejects %s while quantities are whole',
    text => {
      expect(getErrorText(parseTypedQuantity(text, FORMAT))).toBe(
        'Enter a whole number, such as 1,234',
      );
    },
  );

  it('rejects a fourth decimal', () => {
    const format = { ...FORMAT, allowDecimalQuantities: true };
    expect(getErrorText(parseTypedQuantity('1.2345', format))).toMatch(
      'up to three decimals',
    );
  });
});
