import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { formatDepartmentCsv } from './formatDepartmentCsv';

const catalog = createTestCatalog([
  createItem({ code: 'OATS', department: 'Grocery', unitCost: 16_000 }),
  createItem({ code: 'RICE', department: 'Grocery' }),
  createItem({ code: 'TEA', department: '=Thé, café' }),
  createItem({ code: 'BAG' }),
]);

function formatLines(...codes) {
  const entries = codes.map(code => createEntry({ code, quantity: 2 }));
  const chunks = runToCompletion(formatDepartmentCsv([entries], catalog));
  return chunks.join('').split('\r\n');
}

describe('formatDepartmentCsv', () => {
  it('writes each department at retail and at cost, blank where unknown', () => {
    expect(formatLines('999', 'BAG', 'OATS', 'RICE')).toEqual([
      'department,entries,quantity,retail,cost,entries_without_price,entries_without_cost',
      'Grocery,2,4,10.00,3.20,0,1',
      'No department,1,2,5.00,,0,1',
      'Unknown items,1,2,,,1,1',
      '',
    ]);
  });

  it('escapes a name that a spreadsheet would evaluate', () => {
    expect(formatLines('TEA')[1]).toBe(`"'=Thé, café",1,2,5.00,,0,1`);
  });

  it('adds a byte order mark for non-ASCII text', () => {
    expect(formatLines('TEA')[0]).toMatch(/^\uFEFFdepartment,/);
  });
});
