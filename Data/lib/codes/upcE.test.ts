import fc from 'fast-check';

import { expandUpcE, listUpcEForms } from './upcE';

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
