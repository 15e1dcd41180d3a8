import fc from 'fast-check';

import { parseDigits, stripLeadingZeros } from './digits';

it.each([
  ['001020', '1020'],
  ['000', '0'],
])('strips the leading zeros of %s to %s', (digits, expectedDigits) => {
  expect(stripLeadingZeros(digits)).toBe(expectedDigits);
});

it('parses exactly the numeric texts of up to 15 significant digits', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^0{0,3}\d{0,12}[-+. xeA]?\d{0,6}$/),
      text => {
        expect(parseDigits(text)).toBe(
          /^0*\d{1,15}$/.test(text) ? Number(text) : null,
        );
      },
    ),
    {
      numRuns: 2000,
      examples: [
        [''],
        ['-0'],
        ['0x1'],
        ['0b1'],
        ['1e2'],
        ['\u00A01'],
        ['9'.repeat(15)],
        ['1'.padEnd(16, '0')],
      ],
    },
  );
});
