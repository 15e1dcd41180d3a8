import { createXlsx } from '../../../test/createXlsx';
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
    ).toBe('sheetIndex');
  });

  it('loads a chosen sheet, without the columns chosen for another', () => {
    const options = mergeImportOptions(
      { sheetIndex: 0, columns: { price: 3 } },
      { sheetIndex: 1 },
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

  it('reads number cells beside text with decimal commas', () => {
    const bytes = createXlsx({
      Items: [HEADER, ['Tea', 1, 1.234, 3], ['Jam', 2, '2,49']],
    });
    expect(importBytes(bytes).prices).toEqual({ 1: 123.4, 2: 249 });
  });
});
