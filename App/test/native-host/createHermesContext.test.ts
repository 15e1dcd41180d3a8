import vm from 'node:vm';

import { createHermesContext } from './createHermesContext';

function evaluateSource(source) {
  return vm.runInContext(source, createHermesContext());
}

it.each([
  'Buffer',
  'crypto',
  'Intl.PluralRules',
  'process',
  'structuredClone',
  'WebAssembly',
  'Worker',
])('has no %s', name => {
  expect(evaluateSource(`typeof ${name}`)).toBe('undefined');
});

it("encodes text into the realm's own Uint8Array", () => {
  expect(
    evaluateSource('new TextEncoder().encode("a") instanceof Uint8Array'),
  ).toBe(true);
});

it('rejects a multi-byte legacy encoding', () => {
  expect(() => evaluateSource('new TextDecoder("shift_jis")')).toThrow(
    'cannot decode',
  );
});

it('rejects a bigint in Intl.NumberFormat', () => {
  expect(() => evaluateSource('new Intl.NumberFormat().format(1n)')).toThrow(
    'BigInt',
  );
});
