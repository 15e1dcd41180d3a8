import { parseScaleLabel } from './parseScaleLabel';

it('returns null for a code with another prefix', () => {
  expect(parseScaleLabel('312345006495', '2IIIIIXPPPPC')).toBeNull();
});

it('returns null for a code longer than the pattern', () => {
  expect(parseScaleLabel('21234506491', '2IIIIIPPPP')).toBeNull();
});

it('parses a label whose pattern has no check digit', () => {
  expect(parseScaleLabel('2123450649', '2IIIIIPPPP')).toEqual({
    itemCodes: ['2123450000'],
    kind: 'price',
    value: 649,
  });
});
