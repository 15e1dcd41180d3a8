import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { calculateVarianceRows } from '../reconciliation/variance';
import { listDepartmentTotals } from '../totals/departmentTotals';
import { listUsedDepartmentNames } from './usedDepartments';

describe('a price line whose unlisted number is a department of the master', () => {
  const catalog = createTestCatalog([
    createItem({ department: '5' }),
    createItem({ code: '4011', department: '5', onHandQuantity: 9 }),
  ]);
  const pages = [[createEntry(), createEntry({ code: 'D5@2.50' })]];

  it('marks that department as used', () => {
    expect([...listUsedDepartmentNames(pages, catalog)]).toEqual(['5']);
  });

  it("adds to that department's total", () => {
    expect(listDepartmentTotals(pages, catalog)).toMatchObject([
      { department: '5', retailAmount: 50_000_000n },
    ]);
  });

  it("keeps that department's uncounted items out of the variance", () => {
    expect(
      runToCompletion(calculateVarianceRows(pages, catalog, ['5'])),
    ).toEqual([]);
  });
});
