import { normalizeCode } from './normalizeCode';

it('removes control characters and surrounding spaces', () => {
  expect(normalizeCode('\u0002 0123\u001d45\r\n', { expandUpcE: false })).toBe(
    '012345',
  );
});

it('keeps a QR payload as it was sent', () => {
  const payload = 'https://example.com/Item?id=7 b';
  expect(normalizeCode(payload, { expandUpcE: true })).toBe(payload);
});

it.each([
  ['0', '07654305', '076000005435'],
  ['1', '04252614', '042100005264'],
  ['2', '17654325', '176200005435'],
  ['3', '07654335', '076500000435'],
  ['4', '07654345', '076540000035'],
  ['5', '07654355', '076543000055'],
  ['9', '07654395', '076543000095'],
])('expands a UPC-E whose sixth digit is %s', (_digit, upcE, upcA) => {
  expect(normalizeCode(upcE, { expandUpcE: true })).toBe(upcA);
});

it.each(['24252614', '0425261', '042526145', '0425261A'])(
  'does not expand %s, which is not a UPC-E',
  code => {
    expect(normalizeCode(code, { expandUpcE: true })).toBe(code);
  },
);

it('does not expand when expandUpcE is off', () => {
  expect(normalizeCode('04252614', { expandUpcE: false })).toBe('04252614');
});
