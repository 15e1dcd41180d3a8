import { createItem, createTestCatalog } from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { searchMasterItems } from './searchMasterItems';

const OATS = createItem({ department: 'Cereal' });
const MILK = createItem({ code: '940110', description: 'Oat Milk (1 l)' });
const BANANAS = createItem({ code: '4011', description: 'Bananas' });
const catalog = createTestCatalog([OATS, MILK, BANANAS]);

function searchItems(masterIndex, query) {
  return runToCompletion(searchMasterItems(masterIndex, query));
}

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
    expect(searchItems(catalog, query)).toEqual(expectedItems);
  });

  it.each([
    ['CRÈME', 'Crème fraîche'],
    ['cafe noir', 'Café noir'],
    ['café', 'CAFE'],
    ['パン', 'ﾊﾟﾝ'],
    ['weiss', 'Weißbrot'],
    ['ΜΟΥΣ', 'μουσταρδα'],
    ['緑茶', 'おーい緑茶'],
    ['kellogg’s', "Kellogg's"],
    ["l'oreal", 'L’Oréal'],
  ])('finds %s in %s', (query, description) => {
    const item = createItem({ code: '1', description });
    expect(searchItems(createTestCatalog([OATS, item]), query)).toEqual([item]);
  });

  it('finds part of an alternate code', () => {
    const item = createItem({ code: '1', alternateCodes: ['A', 'SKU-4471B'] });
    expect(searchItems(createTestCatalog([OATS, item]), '4471')).toEqual([
      item,
    ]);
  });

  it('lists every item that shares a code', () => {
    const items = ['A', 'B'].map(code =>
      createItem({ code, alternateCodes: ['12345678905'] }),
    );
    expect(searchItems(createTestCatalog(items), '012345678905')).toEqual(
      items,
    );
  });

  it.each([
    ['78905', 1],
    ['oats 8905', 1],
    ['7890', 1],
    ['78906', 0],
    ['67895', 0],
  ])(
    'matches "%s" to the printed barcode 012345678905 %i times when check digits are omitted',
    (query, expectedCount) => {
      const items = [createItem({ code: '0001234567890' })];
      expect(
        searchItems(
          createTestCatalog(items, { omitsCheckDigits: true }),
          query,
        ),
      ).toHaveLength(expectedCount);
    },
  );

  it('returns the matches of every page in order', () => {
    const items = Array.from({ length: 2500 }, (_, index) =>
      createItem({
        code: String(index),
        description: index % 1200 === 0 ? 'Tea' : 'Coffee',
      }),
    );
    const matches = searchItems(createTestCatalog(items), 'tea');
    expect(matches.map(item => item.code)).toEqual(['0', '1200', '2400']);
  });
});
