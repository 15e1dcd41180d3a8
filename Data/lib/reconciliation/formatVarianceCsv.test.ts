import {
  createEntry,
  createItem,
  createTestCatalog,
} from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { formatVarianceCsv } from './formatVarianceCsv';
import { calculateRows } from './test/calculateRows';

function formatFile(items, entries = []) {
  const rows = calculateRows(items, entries, {
    departments: [''],
    labelPatterns: ['2IIIIIXPPPPC'],
  });
  return runToCompletion(formatVarianceCsv(rows, createTestCatalog())).join('');
}

describe('formatVarianceCsv', () => {
  it('writes the largest difference first', () => {
    const items = [
      createItem({
        department: 'Grocery',
        unitCost: 16_000,
        onHandQuantity: 3,
      }),
      createItem({ code: '4011', description: 'Bananas', onHandQuantity: 7.5 }),
    ];
    expect(formatFile(items, [createEntry()]).split('\r\n')).toEqual([
      'code,description,department,price,counted,book,difference,retail_difference,cost_difference,note',
      '4011,Bananas,,2.50,0,7.5,-7.5,-18.75,,Not counted',
      '012345678905,Rolled Oats,Grocery,2.50,1,3,-2,-5.00,-3.20,',
      '',
    ]);
  });

  it('rounds the counted quantity of a scale label to thousandths', () => {
    const items = [
      createItem({
        code: '212345000007',
        unitPrice: 149_900,
        onHandQuantity: 0,
      }),
    ];
    expect(
      formatFile(items, [createEntry({ code: '212345006498' })]),
    ).toContain(',14.99,0.433,0,0.433,6.49,');
  });

  it('escapes a description that a spreadsheet would evaluate', () => {
    const items = [createItem({ description: '=A1,B1', onHandQuantity: 1 })];
    expect(formatFile(items)).toContain(`,"'=A1,B1",`);
  });

  it('adds a byte order mark for non-ASCII text', () => {
    const items = [createItem({ description: '緑茶', onHandQuantity: 1 })];
    expect(formatFile(items)).toMatch(/^\uFEFFcode,/);
  });
});
