import {
  createEntries,
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { formatLocation } from '../locations/locationKey';
import { calculateSectionTotals, listSectionTotals } from './sectionTotals';
import { getPricedAmount } from './totals';

const catalog = createTestCatalog([createItem({ unitPrice: 25_000 })]);

function listTotals(entries) {
  return listSectionTotals(createEntryPages(entries), catalog);
}

it('sums priced entries and counts the unpriced ones', () => {
  expect(
    listTotals([
      createEntry({ quantity: 4 }),
      createEntry({ code: '999', quantity: 2 }),
    ]),
  ).toEqual([
    {
      area: 'A1',
      section: 'S1',
      entryCount: 2,
      quantity: 6,
      retailAmount: 100_000_000n,
      unpricedEntryCount: 1,
      costAmount: 0n,
      uncostedEntryCount: 2,
    },
  ]);
});

it('has no amount when no entry is priced', () => {
  expect(
    getPricedAmount(listTotals([createEntry({ code: '999' })])[0]),
  ).toBeNull();
});

it('sums a section that spans pages', () => {
  expect(
    listTotals(createEntries(450, { code: '012345678905' })),
  ).toMatchObject([{ quantity: 450, retailAmount: 11_250_000_000n }]);
});

it('joins locations that differ in letter case', () => {
  expect(
    listTotals([createEntry(), createEntry({ area: 'a1', section: 's1' })]),
  ).toMatchObject([{ area: 'A1', entryCount: 2 }]);
});

it('sorts by area and then section, in natural order', () => {
  const locations = [
    ['A10', 'S1'],
    ['A2', 'S10'],
    ['a2', 'S2'],
    ['A', 'Z'],
  ];
  const entries = locations.map(([area, section]) =>
    createEntry({ area, section }),
  );
  expect(listTotals(entries).map(formatLocation)).toEqual([
    'A/Z',
    'a2/S2',
    'A2/S10',
    'A10/S1',
  ]);
});

it('prices the same pages again with another master', () => {
  const pages = createEntryPages([createEntry({ quantity: 2 })]);
  const location = { area: 'A1', section: 'S1' };
  calculateSectionTotals(pages, catalog, location);
  const newCatalog = createTestCatalog([createItem({ unitPrice: 30_000 })]);
  expect(calculateSectionTotals(pages, newCatalog, location).retailAmount).toBe(
    60_000_000n,
  );
});
