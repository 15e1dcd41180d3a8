import { createItem, createTestCatalog } from '../../test/factories';
import { matchPage } from './matchPage';

const OATS = createItem({ code: 'OATS' });
const RICE = createItem({ code: 'RICE' });
const PAGE = [{ code: 'RICE' }, { code: 'SALT' }, { code: 'OATS' }];

it("returns each row's item index, or null for an unlisted code", () => {
  expect(matchPage(createTestCatalog([OATS, RICE]), PAGE)).toEqual([
    1,
    null,
    0,
  ]);
});

it('matches a page once for a catalog', () => {
  const catalog = createTestCatalog([OATS, RICE]);
  expect(matchPage(catalog, PAGE)).toBe(matchPage(catalog, PAGE));
});

it('matches the page again for another master', () => {
  matchPage(createTestCatalog([OATS, RICE]), PAGE);
  expect(matchPage(createTestCatalog([RICE]), PAGE)).toEqual([0, null, null]);
});
