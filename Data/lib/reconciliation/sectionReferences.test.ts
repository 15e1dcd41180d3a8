import { moveReferences, updateReference } from './sectionReferences';
import { createReference } from './test/createReference';

const S1 = { area: 'A1', section: 'S1' };
const S2 = { area: 'A1', section: 'S2' };

describe('updateReference', () => {
  const references = [createReference({ referenceQuantity: 5 })];

  it('keeps the figure that is not changed', () => {
    expect(updateReference(references, S1, { referenceAmount: 0 })).toEqual([
      createReference({ referenceQuantity: 5, referenceAmount: 0 }),
    ]);
  });

  it('removes a reference whose last figure is cleared', () => {
    expect(
      updateReference(references, S1, { referenceQuantity: null }),
    ).toEqual([]);
  });

  it('keeps the references of other sections', () => {
    expect(updateReference(references, S2, { referenceQuantity: 7 })).toEqual([
      ...references,
      createReference({ ...S2, referenceQuantity: 7 }),
    ]);
  });
});

describe('moveReferences', () => {
  it('moves only the sections of the renamed area', () => {
    const references = [S1, S2, { area: 'B1' }].map(createReference);
    expect(
      moveReferences(references, { area: 'a1' }, { area: 'C1' }),
    ).toMatchObject([
      { area: 'C1', section: 'S1' },
      { area: 'C1', section: 'S2' },
      { area: 'B1', section: 'S1' },
    ]);
  });

  it('keeps a figure that only one of two merged sections has', () => {
    const references = [
      createReference({ referenceQuantity: 5 }),
      createReference({ ...S2, referenceAmount: 70_000 }),
    ];
    expect(moveReferences(references, S1, S2)).toEqual([
      { ...S2, referenceQuantity: 5, referenceAmount: 70_000 },
    ]);
  });

  it('sums the figures of merged sections', () => {
    const references = [
      createReference({ referenceQuantity: 5 }),
      createReference({ ...S2, referenceQuantity: 7 }),
    ];
    expect(moveReferences(references, S1, S2)).toEqual([
      createReference({ ...S2, referenceQuantity: 12 }),
    ]);
  });
});
