import { createItem, createTestCatalog } from '../../test/factories';
import { extractScannedQuery, searchMasterItems } from './searchMasterItems';

const OATS = createItem({ department: 'Cereal' });
const MILK = createItem({ code: '940110', description: 'Oat Milk (1 l)' });
const BANANAS = createItem({ code: '4011', description: 'Bananas' });
const catalog = createTestCatalog([OATS, MILK, BANANAS]);

describe('searchMasterItems', () => {
  it.each([
    ['ignores letter case', 'oAT', [OATS, MILK]],
    ['takes words in any order', ' oats  rolled ', [OATS]],
    ['requires every word in one item', 'rolled milk', []],
    ['finds words in different fields', 'cereal oat 5678', [OATS]],
    ['takes punctuation literally', '(1', [MILK]],
    ['matches no word across two fields', 'oatscereal', []],
    ['finds another form of a code', '0012345678905', [OATS]],
    ['lists the code match first and once', '4011', [BANANAS, MILK]],
    ['finds no text in a missing department', 'undefined', []],
    ['returns every item for a blank query', ' ', [OATS, MILK, BANANAS]],
  ])('%s', (_title, query, expectedItems) => {
    expect(searchMasterItems(catalog, query)).toEqual(expectedItems);
  });

  it.each([
    ['CRÈME', 'Crème fraîche'],
    ['cafe noir', 'Café noir'],
    ['café', 'CAFE'],
    ['パン', 'ﾊﾟﾝ'],
    ['weiss', 'Weißbrot'],
    ['ΜΟΥΣ', 'μουσταρδα'],
    ['緑茶', 'おーい緑茶'],
  ])('finds %s in %s', (query, description) => {
    const item = createItem({ code: '1', description });
    expect(searchMasterItems(createTestCatalog([OATS, item]), query)).toEqual([
      item,
    ]);
  });

  it('returns the matches of every page in order', () => {
    const items = Array.from({ length: 2500 }, (_, index) =>
      createItem({
        code: String(index),
        description: index % 1200 === 0 ? 'Tea' : 'Coffee',
      }),
    );
    const matches = searchMasterItems(createTestCatalog(items), 'tea');
    expect(matches.map(item => item.code)).toEqual(['0', '1200', '2400']);
  });
});

describe('extractScannedQuery', () => {
  it.each([
    [
      'drops the query before a barcode',
      'milk',
      'milk012345678905',
      '012345678905',
    ],
    [
      'drops the query before an unlisted barcode',
      'milk',
      'milk012345678912',
      '012345678912',
    ],
    ['keeps words added to the query', 'oat ', 'oat biscuits', 'oat biscuits'],
    ['keeps a short code added to the query', 'oat ', 'oat 4011', 'oat 4011'],
    ['keeps a code typed in two parts', '0', '012345678905', '012345678905'],
    [
      'keeps text that replaced the query',
      'milk',
      'soap012345678905',
      'soap012345678905',
    ],
  ])('%s', (_title, previousQuery, text, expectedQuery) => {
    expect(extractScannedQuery(catalog, previousQuery, text)).toBe(
      expectedQuery,
    );
  });

  it('drops the query before a master code that is not a GTIN', () => {
    const skuCatalog = createTestCatalog([createItem({ code: 'SKU-1234' })]);
    expect(extractScannedQuery(skuCatalog, 'milk', 'milkSKU-1234')).toBe(
      'SKU-1234',
    );
  });
});
