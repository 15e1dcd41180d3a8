import { extractGtin } from './gs1';

it('pads the GTIN-8 of a Digital Link to 14 digits', () => {
  expect(extractGtin('https://example.com/01/96385074')).toBe('00000096385074');
});

it('returns null when a digit follows the GTIN of a Digital Link', () => {
  expect(extractGtin('https://example.com/01/000123456789051')).toBeNull();
});

it('reads a Digital Link after the symbology identifier of a QR code', () => {
  expect(extractGtin(']Q1https://example.com/01/96385074')).toBe(
    '00000096385074',
  );
});
