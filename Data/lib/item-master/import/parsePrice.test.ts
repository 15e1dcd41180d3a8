import fc from 'fast-check';

import { parseNumber, parsePriceCents } from './parsePrice';

describe('parsePriceCents', () => {
  it.each([
    ['2.49', 249],
    ['5', 500],
    ['.99', 99],
    ['$.99', 99],
    [' 2.5 ', 250],
    ['+2.50', 250],
    ['1,234.50', 123450],
    ['$5.00', 500],
    ['US$ 5', 500],
    ['5.00 USD', 500],
    ["CHF 1'234.50", 123450],
    ['Fr. 1’234.–', 123400],
    ['₹1,23,456.00', 12345600],
    ['Rs.50', 5000],
    ['1,280円', 128000],
    ['￥１２８', 12800],
    ['($1.50)', -150],
    ['-$1.50', -150],
    ['$-1.50', -150],
    ['1.50-', -150],
    ['−1.50', -150],
    ['-0.00', 0],
  ])('reads %j with a decimal point', (text, expectedCents) => {
    expect(parsePriceCents(text, '.')).toBe(expectedCents);
  });

  it.each([
    ['2,49', 249],
    ['1.234,50', 123450],
    ['R$ 20,00', 2000],
    ['5 €', 500],
    ['1\u00a0234,50\u00a0€', 123450],
    ['1\u202f234,5', 123450],
    ['5,-', 500],
    ['12,90 zł', 1290],
    ['kr. 1.299', 129900],
    ['550 FCFA', 55000],
  ])('reads %j with a decimal comma', (text, expectedCents) => {
    expect(parsePriceCents(text, ',')).toBe(expectedCents);
  });

  it.each([
    ['1.005', 101],
    ['1.0049', 100],
    ['2.675', 268],
    ['0.995', 100],
    ['-1.005', -101],
  ])('rounds %s half up', (text, expectedCents) => {
    expect(parsePriceCents(text, '.')).toBe(expectedCents);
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
    expect(parsePriceCents(text, '.')).toBeNull();
  });

  it.each(['2.49', '1,234.50', '0.123', '07.01.2027'])(
    'rejects %j with a decimal comma',
    text => {
      expect(parsePriceCents(text, ',')).toBeNull();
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
          expect(parsePriceCents(format(cents / 100), separator)).toBe(cents);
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
