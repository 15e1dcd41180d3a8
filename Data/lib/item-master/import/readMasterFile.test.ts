import { createXlsx } from '../../../test/createXlsx';
import { englishLocalizer } from '../../i18n/englishLocalizer';
import { describeImportOption } from './describeImportOption';
import { mergeImportOptions } from './importOptions';
import { importBytes } from './test/importCsv';

const HEADER = ['Name', 'EAN', 'Price', 'Stock'];
const TEA_SHEET = [HEADER, ['Tea', 4006381333931, 2.49, 3]];
const JAM_SHEET = [HEADER, ['Jam', 96385074, 1.5, 8]];

describe('a workbook', () => {
  it('loads its only sheet with data', () => {
    const bytes = createXlsx({
      Notes: [['Prices include tax']],
      Items: TEA_SHEET,
      Empty: [],
    });
    expect(importBytes(bytes).prices).toEqual({ 4006381333931: 249 });
  });

  it('asks between sheets with data', () => {
    expect(
      importBytes(createXlsx({ Tea: TEA_SHEET, Jam: JAM_SHEET })).missingChoice,
    ).toBe('sheetIndexes');
  });

  it('loads a chosen sheet, without the columns chosen for another', () => {
    const options = mergeImportOptions(
      { sheetIndexes: [0], columns: { price: 3 } },
      { sheetIndexes: [1] },
    );
    expect(
      importBytes(createXlsx({ Tea: TEA_SHEET, Jam: JAM_SHEET }), options)
        .prices,
    ).toEqual({ 96385074: 150 });
  });

  it('has no items without a sheet of data', () => {
    expect(importBytes(createXlsx({ Empty: [] })).blockingReason).toBe(
      'This file has no items.',
    );
  });

  it('keeps the default order in a table that starts in column B', () => {
    expect(
      importBytes(createXlsx({ Items: [['', 17, 'Tea', 2.5]] })).prices,
    ).toEqual({ 17: 250 });
  });

  it('takes no other column for prices that are uncalculated formulas', () => {
    const names = ['SKU', 'Retail price', 'Unit price'].map(
      name => `<c t="str"><v>${name}</v></c>`,
    );
    const bytes = createXlsx({
      Items: `<row>${names.join('')}</row><row><c><v>17</v></c><c><f>C2*2</f><v/></c><c><v>1.5</v></c></row>`,
    });
    expect(importBytes(bytes).rejectedRows).toEqual([
      { line: 2, reason: 'The price "=C2*2" is not a number' },
    ]);
  });

  it('reads the text 1,200 as thousands among number cells of stock', () => {
    const bytes = createXlsx({
      Items: [HEADER, ['Tea', 1, '2.49', '1,200'], ['Jam', 2, '1.50', 8]],
    });
    expect(importBytes(bytes).items[0].onHandQuantity).toBe(1200);
  });

  it('reads number cells beside text with decimal commas', () => {
    const bytes = createXlsx({
      Items: [HEADER, ['Tea', 1, 1.234, 3], ['Jam', 2, '2,49']],
    });
    expect(importBytes(bytes).prices).toEqual({ 1: 123.4, 2: 249 });
  });
});

it('offers all sheets, those that share a header, and each sheet', () => {
  const setup = importBytes(
    createXlsx({ Tea: TEA_SHEET, Sales: [['EAN', 'Sold']], Jam: JAM_SHEET }),
  );
  const { choices } = describeImportOption(
    'sheetIndexes',
    setup,
    englishLocalizer,
  );
  expect(
    choices.map(({ label, changes }) => [label, changes.sheetIndexes]),
  ).toEqual([
    ['All sheets', [0, 1, 2]],
    ['Tea · Jam', [0, 2]],
    ['Tea', [0]],
    ['Sales', [1]],
    ['Jam', [2]],
  ]);
});
