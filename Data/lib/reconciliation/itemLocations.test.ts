import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { findItemLocations } from './itemLocations';

const CODE = '212345000007';
const catalog = createTestCatalog(
  [createItem({ code: CODE, onHandQuantity: 9 }), createItem()],
  { labelPatterns: ['2IIIIIXWWWWC'] },
);

describe('findItemLocations', () => {
  it('sums every form of the item per section, in natural order', () => {
    const entries = [
      createEntry({ code: CODE, section: 'S10' }),
      createEntry({ code: '212345006498', section: 'S2' }),
      createEntry({ code: `0${CODE}`, section: 'S10', quantity: 2 }),
      createEntry({ section: 'S3' }),
    ];
    expect(findItemLocations([entries], catalog, CODE).locations).toEqual([
      { area: 'A1', section: 'S2', entryCount: 1, countedQuantity: 0.649 },
      { area: 'A1', section: 'S10', entryCount: 2, countedQuantity: 3 },
    ]);
  });

  it('returns the full shortage of an uncounted item', () => {
    expect(findItemLocations([], catalog, CODE)).toMatchObject({
      variance: { quantityDifference: -9 },
      locations: [],
    });
  });

  it('has no variance for an item with no on-hand quantity', () => {
    expect(
      findItemLocations([[createEntry()]], catalog, '012345678905'),
    ).toMatchObject({ countedQuantity: 1, variance: null });
  });

  it.each([
    ['PACK', 31],
    ['CARTON', 3],
  ])(
    'counts a pack and 3 cartons of 10 under %s as %i',
    (itemCode, expectedQuantity) => {
      const packCatalog = createTestCatalog([
        createItem({ code: 'PACK' }),
        createItem({ code: 'CARTON', pack: { baseCode: 'PACK', size: 10 } }),
      ]);
      const entries = [
        createEntry({ code: 'PACK' }),
        createEntry({ code: 'CARTON', quantity: 3 }),
      ];
      expect(
        findItemLocations([entries], packCatalog, itemCode).countedQuantity,
      ).toBe(expectedQuantity);
    },
  );

  it('returns null for a code that is not in the master', () => {
    expect(findItemLocations([], catalog, '999')).toBeNull();
  });
});
