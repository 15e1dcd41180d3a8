import {
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { groupByProduct } from './groupByProduct';

const COLA_FORMS = ['04904403', '0049000000443', '049000000443'];
const SERIAL_CODES = ['010400638133393121A1', '010400638133393121A2'];

function listGroups(codes, items = [], pricing = {}) {
  const pages = createEntryPages(codes.map(code => createEntry({ code })));
  const catalog = createTestCatalog(items.map(createItem), pricing);
  return runToCompletion(groupByProduct(pages, catalog, () => null)).map(
    ({ code, quantity }) => [code, quantity],
  );
}

it.each([
  ['a UPC', COLA_FORMS, '049000000443'],
  ['GS1 serial numbers', SERIAL_CODES, '4006381333931'],
  ['an EAN-8', ['0000096385074', '96385074'], '96385074'],
  ['a code that is no GTIN', ['ab-100', 'AB-100'], 'ab-100'],
])('merges the forms of %s with no master', (_title, codes, expectedCode) => {
  expect(listGroups(codes)).toEqual([[expectedCode, codes.length]]);
});

it("lists several forms under the master's code", () => {
  expect(listGroups(COLA_FORMS, [{ code: '49000000443' }])).toEqual([
    ['49000000443', 3],
  ]);
});

it('keeps the stored code when there is one form', () => {
  expect(
    listGroups(['04904403', '04904403'], [{ code: '49000000443' }]),
  ).toEqual([['04904403', 2]]);
});

it("merges an item's SKU with its barcode", () => {
  const items = [{ code: '049000000443', alternateCodes: ['COLA'] }];
  expect(listGroups(['COLA', '049000000443'], items)).toEqual([
    ['049000000443', 2],
  ]);
});

it('keeps apart two items whose codes differ in leading zeros', () => {
  expect(
    listGroups(['0123', '123'], [{ code: '0123' }, { code: '123' }]),
  ).toHaveLength(2);
});

it('keeps apart the scale labels of one item', () => {
  expect(
    listGroups(['2123450250', '2123450399'], [{ code: '2123450000' }], {
      labelPatterns: ['2IIIIIPPPP'],
    }),
  ).toHaveLength(2);
});

it('keeps a price line apart from the same text in lower case', () => {
  expect(listGroups(['D5@2.49', 'd5@2.49'])).toHaveLength(2);
});
