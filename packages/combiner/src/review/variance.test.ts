import { runToCompletion } from '@shelftally/data/batchJob';
import { calculateVarianceRows } from '@shelftally/data/reconciliation/variance';
import { takeLargestDifferences } from '@shelftally/data/reconciliation/varianceOrder';
import { createItem, createTestCatalog } from '@shelftally/data/test/factories';

import { createRecord } from '../../test/factories';
import { ProductTable } from './ProductTable';
import { getVarianceSummary, searchVariance } from './variance';

const ITEMS = [
  createItem({ onHandQuantity: 50, department: 'Grocery' }),
  createItem({
    code: 'CASE',
    pack: { baseCode: '012345678905', size: 12 },
    onHandQuantity: 1,
  }),
  createItem({ code: '21234500000', unitPrice: 30_000, onHandQuantity: 2.5 }),
  createItem({ code: 'UNCOUNTED', onHandQuantity: 3, department: 'Grocery' }),
  createItem({ code: 'GUM', onHandQuantity: 9, department: 'Candy' }),
  createItem({ code: 'UNTRACKED' }),
];
const CODES = [
  '012345678905',
  '0012345678905',
  'CASE',
  '212345010006',
  'UNTRACKED',
  '999',
  'D5@2.49',
];
const countedDepartments = ['Grocery', 'Candy'];

const catalog = createTestCatalog(ITEMS, {
  labelPatterns: ['2IIIIIXPPPPC'],
  departments: [{ number: 5, name: 'Candy' }],
});
const pages = [1, 3].map(quantity =>
  CODES.map(code => createRecord(code, 1, { quantity })),
);
const review = {
  catalog,
  productTable: new ProductTable(catalog),
  count: { pages },
  visit: { countedDepartments },
};

it('gives the rows that the device gives', () => {
  const expectedRows = runToCompletion(
    calculateVarianceRows(pages, catalog, countedDepartments),
  );
  expect(expectedRows).toHaveLength(3);
  expect(searchVariance(review, '').slice()).toMatchObject(
    takeLargestDifferences(expectedRows, 3),
  );
});

it('finds an item whose book quantity includes its packs', () => {
  expect(searchVariance(review, '012345678905').slice()).toMatchObject([
    { quantityDifference: -6 },
  ]);
});

it('counts the entries that no row includes', () => {
  expect(getVarianceSummary(review).omittedEntryCount).toBe(6);
});
