import fc from 'fast-check';

import { parseNumber, parsePrice } from './parseNumber';

describe('parsePrice', () => {
  it.each([
    ['2.49', 24_900],
    ['5', 50_000],
    ['.99', 9_900],
    ['$.99', 9_900],
    [' 2.5 ', 25_000],
    ['+2.50', 25_000],
    ['1,234.50', 12_345_000],
    ['$5.00', 50_000],
    ['US$ 5', 50_000],
    ['5.00 USD', 50_000],
    ["CHF 1'234.50", 12_345_000],
    ['Fr. 1’234.–', 12_340_000],
    ['₹1,23,456.00', 1_234_560_000],
    ['Rs.50', 500_000],
    ['1,280円', 12_800_000],
    ['￥１２８', 1_280_000],
    ['($1.50)', -15_000],
    ['-$1.50', -15_000],
    ['$-1.50', -15_000],
    ['1.50-', -15_000],
    ['−1.50', -15_000],
    ['-0.00', 0],
  ])('reads %j with a decimal point', (text, expectedPrice) => {
    expect(parsePrice(text, '.')).toBe(expectedPrice);
  });

  it.each([
    ['2,49', 24_900],
    ['1.234,50', 12_345_000],
    ['R$ 20,00', 200_000],
    ['5 €', 50_000],
    ['1\u00a0234,50\u00a0€', 12_345_000],
    ['1\u202f234,5', 12_345_000],
    ['5,-', 50_000],
    ['12,90 zł', 129_000],
    ['kr. 1.299', 12_990_000],
    ['550 FCFA', 5_500_000],
  ])('reads %j with a decimal comma', (text, expectedPrice) => {
    expect(parsePrice(text, ',')).toBe(expectedPrice);
  });

  it.each([
    ['1.00005', 10_001],
    ['1.000049', 10_000],
    ['0.1454', 1454],
    ['0.99995', 10_000],
    ['-1.00005', -10_001],
  ])('rounds %s half up', (text, expectedPrice) => {
    expect(parsePrice(text, '.')).toBe(expectedPrice);
  });

  it.each([
    '',
    '-',
    '$',
    'n/a',
    'NaN',
    '1e3',
    '0x10',
    '12 PCS',
    '5 kg',
    '15%',
    '99¢',
    '50p',
    '2/$5',
    '2 49',
    '1.2.3',
    '2027-01-07',
    '1-2',
    '--1',
    '(1.50',
    '5+',
    '012345678905',
    '2,49',
    '1.234,50',
    '0,123',
    '12,34.5',
  ])('rejects %j with a decimal point', text => {
    expect(parsePrice(text, '.')).toBeNull();
  });

  it.each(['2.49', '1,234.50', '0.123', '07.01.2027'])(
    'rejects %j with a decimal comma',
    text => {
      expect(parsePrice(text, ',')).toBeNull();
    },
  );

  it.each([
    ['en-US', 'USD', '.'],
    ['en-IN', 'INR', '.'],
    ['de-CH', 'CHF', '.'],
    ['de-DE', 'EUR', ','],
    ['fr-FR', 'EUR', ','],
    ['pt-BR', 'BRL', ','],
    ['sv-SE', 'SEK', ','],
  ])(
    'reads any amount in the currency format of %s',
    (locale, currency, separator) => {
      const { format } = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
      });
      fc.assert(
        fc.property(fc.integer(), cents => {
          expect(parsePrice(format(cents / 100), separator)).toBe(cents * 100);
        }),
      );
    },
  );
});

describe('parseNumber', () => {
  it('keeps every decimal', () => {
    expect(parseNumber('-1.012,375', ',')).toBe(-1012.375);
  });
});

it('parses a plain number as it does with a space before it', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{0,11}[.,]?\d{0,5}$/),
      fc.constantFrom('.', ','),
      (text, separator) => {
        expect(parsePrice(text, separator)).toBe(
          parsePrice(` ${text}`, separator),
        );
      },
    ),
    { numRuns: 1000 },
  );
});
