import fc from 'fast-check';

import { expandUpcE, isUpcE, listUpcEForms } from './upcE';

it('lists every UPC-E among the forms of its expansion', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[01][0-9]{7}$/), upcE => {
      expect(listUpcEForms(expandUpcE(upcE))).toContain(upcE);
    }),
  );
});

it('lists no form for a UPC-A without suppressible zeros', () => {
  expect(listUpcEForms('012345678905')).toEqual([]);
});

it('lists only forms that expand to the UPC-A', () => {
  const upcA = fc.stringMatching(/^[0-2]\d{3}[01]{6}\d{2}$/);
  fc.assert(
    fc.property(upcA, code => {
      const wrongForms = listUpcEForms(code).filter(
        form => !isUpcE(form) || expandUpcE(form) !== code,
      );
      expect(wrongForms).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
