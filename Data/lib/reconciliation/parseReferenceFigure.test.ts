import fc from 'fast-check';

import {
  parseReferenceAmount,
  parseReferenceQuantity,
} from './parseReferenceFigure';

describe('parseReferenceAmount', () => {
  it.each([
    ['1234.50', 123_450],
    ['1234,5', 123_450],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234,50', 123_450],
    ['1.234.567', 123_456_700],
    ['$12', 1200],
    ['-0,07', -7],
    ['0', 0],
  ])('parses %s as %i cents', (text, cents) => {
    expect(parseReferenceAmount(text)).toEqual({ value: cents * 100 });
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE'])(
    'parses any amount formatted for %s',
    locale => {
      const format = new Intl.NumberFormat(locale, {
        minimumFractionDigits: 2,
      });
      fc.assert(
        fc.property(fc.integer({ min: -1e11, max: 1e11 }), cents => {
          expect(parseReferenceAmount(format.format(cents / 100))).toEqual({
            value: cents * 100,
          });
        }),
      );
    },
  );

  it.each(['1,234', '1.234', '12,500'])('rejects the ambiguous %s', text => {
    expect(parseReferenceAmount(text).error).toContain('can be read two ways');
  });

  it.each(['abc', '1,23,4', '1234.567', '1e3', '012345678905'])(
    'rejects %s',
    text => {
      expect(parseReferenceAmount(text)).toEqual({ error: expect.any(String) });
    },
  );

  it('returns null for blank text', () => {
    expect(parseReferenceAmount(' ')).toEqual({ value: null });
  });
});

describe('parseReferenceQuantity', () => {
  it.each([
    [' 120 ', 120],
    ['0', 0],
    ['1,234,567', 1_234_567],
    ['', null],
  ])('parses "%s" as %s', (text, value) => {
    expect(parseReferenceQuantity(text)).toEqual({ value });
  });

  it.each(['1.5', '-3', '1.000', 'ten', '012345678905'])('rejects %s', text => {
    expect(parseReferenceQuantity(text)).toEqual({ error: expect.any(String) });
  });
});
