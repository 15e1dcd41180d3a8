import fc from 'fast-check';

import { createItem, createTestCatalog } from '../../test/factories';
import { MAX_QUANTITY } from '../schema';
import { valueEntry } from '../valuation/valueEntry';
import { addToTotals, calculateTotals, createEmptyTotals } from './totals';

const priceArbitrary = fc.option(
  fc.oneof(fc.nat(100_000), fc.integer({ min: -1e14, max: 1e14 })),
  { nil: undefined },
);
const itemArbitrary = fc.record({
  unitPrice: priceArbitrary,
  unitCost: priceArbitrary,
  department: fc.constantFrom('Candy', 'Dairy'),
});
const recordArbitrary = fc.record({
  code: fc.constantFrom('A0', 'A1', 'A2', 'D5@2.49', 'unknown'),
  quantity: fc.oneof(
    fc.nat(50),
    fc.nat(MAX_QUANTITY),
    fc.nat(5000).map(thousandths => thousandths / 1000),
  ),
});

it('equals the sum of valueEntry, also past the safe integers', () => {
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { minLength: 3, maxLength: 3 }),
      fc.array(recordArbitrary),
      fc.subarray([{ number: 5, name: 'Candy', marginBasisPoints: 3333 }]),
      (items, records, departments) => {
        const catalog = createTestCatalog(
          items.map((item, index) =>
            createItem({ ...item, code: `A${index}` }),
          ),
          { departments },
        );
        const expectedTotals = createEmptyTotals();
        for (const record of records) {
          addToTotals(
            expectedTotals,
            record.quantity,
            valueEntry(catalog, record),
          );
        }
        expect(calculateTotals(records, catalog)).toEqual(expectedTotals);
      },
    ),
    { numRuns: 500 },
  );
});
