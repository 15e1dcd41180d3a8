import fc from 'fast-check';

import { parseIsoTime } from './parseIsoTime';

it('inverts toISOString, whichever day it parsed last', () => {
  const dateArbitrary = fc.date({
    min: new Date('0000-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(parseIsoTime(date.toISOString())).toBe(date.getTime());
    }),
    { seed: 1 },
  );
});

it.each([
  '2027-01-15T14:30:00Z',
  '2027-01-15T14:30:00.5Z',
  '2027-01-15T14:30:00.123456Z',
  '2027-01-15T09:30:00-05:00',
])('parses %s, which the app does not write', text => {
  expect(parseIsoTime(text)).toBe(Date.parse(text));
});
