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
      total: { quantityDifference: -9 },
      locations: [],
    });
  });

  it('returns null for a code that is not in the master', () => {
    expect(findItemLocations([], catalog, '999')).toBeNull();
  });
});
