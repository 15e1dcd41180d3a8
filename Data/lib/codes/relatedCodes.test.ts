import fc from 'fast-check';

import { calculateCheckDigit } from './gtin';
import {
  listIsbnAndNdcForms,
  mayHaveRelatedCodes,
  removeAddOn,
} from './relatedCodes';

it('excludes only barcodes that have no related code', () => {
  const barcode = fc
    .stringMatching(/^(0?[2-4]\d{10}|97[7-9]\d{9}|\d{3,17})$/)
    .map(digits => digits + calculateCheckDigit(digits))
    .filter(code => !mayHaveRelatedCodes(code, Number(code)));
  fc.assert(
    fc.property(barcode, code => {
      expect([removeAddOn(code), listIsbnAndNdcForms(code)]).toEqual([
        null,
        [],
      ]);
    }),
    { numRuns: 500 },
  );
});
