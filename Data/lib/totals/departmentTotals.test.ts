import {
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { getDepartmentName, listDepartmentTotals } from './departmentTotals';

const catalog = createTestCatalog([
  createItem({
    code: 'MILK',
    department: 'Dairy',
    priceCents: 400,
    costCents: 300,
  }),
  createItem({ code: 'CREAM', department: 'Dairy', priceCents: 100 }),
  createItem({ code: 'ROLL', department: 'Bakery', costCents: 0 }),
  createItem({ code: 'BAG' }),
]);

function listTotals(codes) {
  return listDepartmentTotals(
    createEntryPages(codes.map(code => createEntry({ code, quantity: 2 }))),
    catalog,
  );
}

it('sums a department at retail and at cost', () => {
  expect(listTotals(['MILK', 'CREAM'])).toMatchObject([
    { quantity: 4, amountCents: 1000, costCents: 600, uncostedEntryCount: 1 },
  ]);
});

it('takes a cost of 0 as known', () => {
  expect(listTotals(['ROLL'])).toMatchObject([{ uncostedEntryCount: 0 }]);
});

it('lists the named departments before the unnamed groups', () => {
  expect(
    listTotals(['999', 'BAG', 'MILK', 'ROLL']).map(getDepartmentName),
  ).toEqual(['Bakery', 'Dairy', 'No department', 'Unknown items']);
});
