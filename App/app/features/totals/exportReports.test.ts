import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { setCountedDepartments } from '@app/features/inventory/slice';

import { createTestStore } from '../../../test/createTestStore';
import { getSharedText } from '../../../test/fakes/createFakeServices';
import { exportDepartmentReport, exportVarianceReport } from './exportReports';

const ITEMS = createEntries(40).map(({ code }) =>
  createItem({ code, department: 'Grocery', onHandQuantity: 1 }),
);

async function runExport(thunk, { countedDepartments = [], ...dataset }) {
  const { store, services } = await createTestStore({
    items: ITEMS,
    ...dataset,
  });
  store.dispatch(setCountedDepartments(countedDepartments));
  const result = await store.dispatch(thunk);
  return { result, rows: getSharedText(services).split('\r\n').slice(1, -1) };
}

describe('exportDepartmentReport', () => {
  it.each([
    ['the first 25 entries in trial', false, 'Grocery,25,25,62.50,,0,25'],
    ['every entry when unlocked', true, 'Grocery,30,30,75.00,,0,30'],
  ])('totals %s', async (_title, isUnlocked, expectedRow) => {
    const { rows } = await runExport(exportDepartmentReport(), {
      entries: createEntries(30),
      isUnlocked,
    });
    expect(rows).toEqual([expectedRow]);
  });

  it.each([
    [2400, 1454, 'Hardware,1,2400,6000.00,348.96,0,0'],
    [5000, 40, 'Hardware,1,5000,12500.00,20.00,0,0'],
  ])(
    'writes the exact cost of %i units with unitCost %i',
    async (quantity, unitCost, expectedRow) => {
      const { rows } = await runExport(exportDepartmentReport(), {
        items: [createItem({ department: 'Hardware', unitCost })],
        entries: [createEntry({ quantity })],
      });
      expect(rows).toEqual([expectedRow]);
    },
  );
});

describe('exportVarianceReport', () => {
  const thunk = exportVarianceReport();
  const countedDepartments = ['Grocery'];

  it('writes every row when unlocked', async () => {
    const { rows, result } = await runExport(thunk, {
      countedDepartments,
      entries: createEntries(30),
      isUnlocked: true,
    });
    expect(rows).toHaveLength(40);
    expect(result.isTruncatedByTrial).toBe(false);
  });

  it('truncates the uncounted items at the trial limit', async () => {
    const { rows, result } = await runExport(thunk, {
      countedDepartments,
      entries: createEntries(2),
    });
    expect(rows).toHaveLength(25);
    expect(result.isTruncatedByTrial).toBe(true);
  });

  it('reports no truncation for a trial file of exactly 25 items', async () => {
    const { result } = await runExport(thunk, {
      entries: createEntries(25),
    });
    expect(result.isTruncatedByTrial).toBe(false);
  });

  it('omits an item counted only after the trial limit', async () => {
    const { rows } = await runExport(thunk, {
      countedDepartments,
      entries: [
        ...createEntries(25, { code: '100000' }),
        createEntry({ code: '100001' }),
      ],
    });
    const codes = rows.map(row => row.split(',')[0]);
    expect(codes).toContain('100002');
    expect(codes).not.toContain('100001');
  });

  it('writes a note and no difference for an item whose entries the trial truncates', async () => {
    const { rows } = await runExport(thunk, {
      entries: createEntries(30, { code: '100000' }),
    });
    expect(rows).toEqual([
      '100000,Rolled Oats,Grocery,2.50,25,1,,,,Trial: later entries are left out',
    ]);
  });
});
