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
    amountCents: 2500,
    unpricedEntryCount: 0,
    ...overrides,
  };
}

describe('calculateDifference', () => {
  it.each([
    [96, 100, { difference: -4, ratio: -0.04 }],
    [5, 0, { difference: 5, ratio: null }],
    [-50, -100, { difference: 50, ratio: 0.5 }],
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
        quantityComparison: { countedValue: 10, referenceValue: 0 },
        amountComparison: null,
      },
    ]);
  });

  it('reports unpriced entries for the amount only', () => {
    const [row] = listComparedSections(
      [createSection({ unpricedEntryCount: 2 })],
      [createReference({ referenceQuantity: 1, referenceAmountCents: 1 })],
    );
    expect(row).toMatchObject({
      quantityComparison: { unpricedEntryCount: 0 },
      amountComparison: { unpricedEntryCount: 2 },
    });
  });

  it('does not compare the amount of a section with no priced entry', () => {
    const [row] = listComparedSections(
      [createSection({ amountCents: 0, unpricedEntryCount: 3 })],
      [createReference({ referenceAmountCents: 800 })],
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
        createReference({ section: 'S3', referenceAmountCents: 2000 }),
      ],
    );
    expect(calculateOverallComparisons(rows)).toMatchObject({
      quantityComparison: {
        countedValue: 20,
        referenceValue: 21,
        sectionCount: 2,
      },
      amountComparison: {
        countedValue: 2500,
        referenceValue: 2000,
        sectionCount: 1,
      },
    });
  });
});
