import {
  calculateDifference,
  calculateOverallComparisons,
  listComparedSections,
} from './compareSections';
import { createReference } from './test/createReference';

function createSection(overrides = {}) {
  return {
    area: 'A1',
    section: 'S1',
    entryCount: 3,
    quantity: 10,
    retailAmount: 250_000_000n,
    unpricedEntryCount: 0,
    ...overrides,
  };
}

describe('calculateDifference', () => {
  it.each([
    [96n, 100n, { difference: -4n, ratio: -0.04 }],
    [5n, 0n, { difference: 5n, ratio: null }],
    [-50n, -100n, { difference: 50n, ratio: 0.5 }],
  ])('compares %i with %i', (countedValue, referenceValue, expected) => {
    expect(calculateDifference({ countedValue, referenceValue })).toEqual(
      expected,
    );
  });
});

describe('listComparedSections', () => {
  it('compares only the figures that have a reference', () => {
    const references = [createReference({ area: 'a1', referenceQuantity: 0 })];
    expect(listComparedSections([createSection()], references)).toMatchObject([
      {
        quantityComparison: { countedValue: 10_000n, referenceValue: 0n },
        amountComparison: null,
      },
    ]);
  });

  it('reports unpriced entries for the amount only', () => {
    const [row] = listComparedSections(
      [createSection({ unpricedEntryCount: 2 })],
      [createReference({ referenceQuantity: 1, referenceAmount: 100 })],
    );
    expect(row).toMatchObject({
      quantityComparison: { unpricedEntryCount: 0 },
      amountComparison: { unpricedEntryCount: 2 },
    });
  });

  it('does not compare the amount of a section with no priced entry', () => {
    const [row] = listComparedSections(
      [createSection({ retailAmount: 0n, unpricedEntryCount: 3 })],
      [createReference({ referenceAmount: 80_000 })],
    );
    expect(row.amountComparison).toBeNull();
  });

  it('lists a reference with no entries as an uncompared row, in order', () => {
    const rows = listComparedSections(
      [createSection({ section: 'S10' })],
      [createReference({ section: 'S2', referenceQuantity: 4 })],
    );
    expect(rows).toMatchObject([
      { section: 'S2', entryCount: 0, quantityComparison: null },
      { section: 'S10' },
    ]);
  });
});

describe('calculateOverallComparisons', () => {
  it('sums each figure over the sections that compare it', () => {
    const rows = listComparedSections(
      ['S1', 'S2', 'S3', 'S4'].map(section => createSection({ section })),
      [
        createReference({ referenceQuantity: 9 }),
        createReference({ section: 'S2', referenceQuantity: 12 }),
        createReference({ section: 'S3', referenceAmount: 200_000 }),
      ],
    );
    expect(calculateOverallComparisons(rows)).toMatchObject({
      quantityComparison: {
        countedValue: 20_000n,
        referenceValue: 21_000n,
        sectionCount: 2,
      },
      amountComparison: {
        countedValue: 250_000_000n,
        referenceValue: 200_000_000n,
        sectionCount: 1,
      },
    });
  });
});
