import { getPaperSize, reportSettingsSchema } from './reportSettings';

it.each(['31.12.2026', '12/31/2026', '2026-02-30', '2026-1-5'])(
  'rejects the valuation date %s',
  valuationDate => {
    expect(reportSettingsSchema.safeParse({ valuationDate }).success).toBe(
      false,
    );
  },
);

it.each([
  [null, 'en-US', 'letter'],
  [null, 'es-MX', 'letter'],
  [null, 'en-DE', 'a4'],
  ['a4', 'en-US', 'a4'],
])('prints the paperSize %s in %s on %s', (paperSize, regionTag, expected) => {
  expect(getPaperSize({ paperSize }, regionTag)).toBe(expected);
});
