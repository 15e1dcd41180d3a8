import {
  createEntry,
  createEntryPages,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { formatCsvDepartment } from '../exports/csvNames';
import { listDepartmentTotals } from './departmentTotals';

const catalog = createTestCatalog([
  createItem({
    code: 'MILK',
    department: 'Dairy',
    unitPrice: 40_000,
    unitCost: 30_000,
  }),
  createItem({ code: 'CREAM', department: 'Dairy', unitPrice: 10_000 }),
  createItem({ code: 'ROLL', department: 'Bakery', unitCost: 0 }),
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
    {
      quantity: 4,
      retailAmount: 100_000_000n,
      costAmount: 60_000_000n,
      uncostedEntryCount: 1,
    },
  ]);
});

it('takes a cost of 0 as known', () => {
  expect(listTotals(['ROLL'])).toMatchObject([{ uncostedEntryCount: 0 }]);
});

it('lists the named departments before the unnamed groups', () => {
  expect(
    listTotals(['999', 'BAG', 'MILK', 'ROLL']).map(row =>
      formatCsvDepartment(row.department),
    ),
  ).toEqual(['Bakery', 'Dairy', 'No department', 'Unknown items']);
});
