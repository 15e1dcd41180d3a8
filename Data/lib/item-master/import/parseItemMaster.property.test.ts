import fc from 'fast-check';
import Papa from 'papaparse';

import { InputError } from '../../InputError';
import { masterItemSchema } from '../../schema';
import { formatPlainPrice } from '../../valuation/plainFormat';
import { createLines, importCsv } from './test/importCsv';

const HEADER = ['Code', 'Description', 'Price'];

const createTextArbitrary = (units, maxLength) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength, size: 'max' });

const itemArbitrary = fc.record({
  code: fc.nat().map(String),
  description: createTextArbitrary([...'ab茶 5,;|"\''], 12).map(text =>
    text.trim(),
  ),
  unitPrice: fc
    .integer({ min: -999, max: 9_999_999 })
    .map(cents => cents * 100),
});
const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
});

it('reads back the items of any CSV dialect', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(itemArbitrary, {
        minLength: 1,
        selector: item => item.code,
      }),
      dialectArbitrary,
      fc.constantFrom('.', ','),
      fc.constantFrom([], [HEADER]),
      (items, dialect, separator, headerRows) => {
        const rows = items.map(item => [
          item.code,
          item.description,
          formatPlainPrice(item.unitPrice).replace('.', separator),
        ]);
        expect(
          importCsv(Papa.unparse([...headerRows, ...rows], dialect)).items,
        ).toEqual(items);
      },
    ),
    { numRuns: 500 },
  );
});

it('counts every data row as loaded, rejected or duplicate', () => {
  const rowArbitrary = fc
    .tuple(
      fc.constantFrom('', '1', '2', '3', "'4", '1.2E+11'),
      fc.constantFrom(
        'Milk',
        'Pipe 6" long',
        '"Big" box',
        'Salt; fine',
        '"Two\nlines"',
      ),
      fc.constantFrom(';2,49', ';5 €', ';2.49', ';call', ';', ';1;2', ''),
    )
    .map(([code, description, rest]) => `${code};${description}${rest}`);
  fc.assert(
    fc.property(fc.array(rowArbitrary), rows => {
      const { loadedCount, rejectedCount, duplicateCount } = importCsv([
        HEADER.join(';'),
        '9;Tea;1,00',
        ...rows,
      ]);
      expect(loadedCount + rejectedCount + duplicateCount).toBe(
        rows.length + 1,
      );
    }),
    { numRuns: 500 },
  );
});

it('never loads a wrong price after a stray delimiter or quote', () => {
  const rows = createLines(
    6,
    index => `${index}0,Nails 2 5,4.75,${index % 3 ? 12 : ''}`,
  );
  fc.assert(
    fc.property(
      fc.nat(rows.length - 1),
      fc.nat(20),
      fc.constantFrom(',', '"'),
      fc.constantFrom([], ['Code,Name,Price,Qty']),
      (rowIndex, offset, character, headerRows) => {
        const row = rows[rowIndex];
        const damagedRow = row.slice(0, offset) + character + row.slice(offset);
        const items = importItemsOrNone([
          ...headerRows,
          ...rows.with(rowIndex, damagedRow),
        ]);
        expect(items.filter(item => item.unitPrice !== 47_500)).toEqual([]);
      },
    ),
    { numRuns: 500 },
  );
});

it('gives valid items or an InputError for arbitrary text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    createTextArbitrary(
      [...',,;|\t"\n\n\r .-$1a\ufeff', '2.49', '1,234', ...HEADER],
      80,
    ),
  );
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(
        masterItemSchema.array().safeParse(importItemsOrNone(text)).success,
      ).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

function importItemsOrNone(csv) {
  try {
    return importCsv(csv).items;
  } catch (error) {
    if (error instanceof InputError) return [];
    throw error;
  }
}
