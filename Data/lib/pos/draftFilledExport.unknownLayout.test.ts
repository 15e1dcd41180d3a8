import { createEntry } from '../../test/factories';
import {
  BARCODE,
  fillLines,
  FIRST_TWO_COLUMNS,
  getOpenQuestion,
} from './test/fillExport';

describe('an unknown layout', () => {
  const text = 'Stock list\n\nArtikel;Bestand;Name\nOATS;3;Hafer';

  it('asks for the code column', () => {
    expect(getOpenQuestion(text)).toEqual([
      'codeColumn',
      'Artikel',
      'Bestand',
      'Name',
    ]);
  });

  it('offers no code, name, price or cost as the quantity column', () => {
    expect(
      getOpenQuestion(
        'Key,Barcode,Name,Price,Cost,Stock,Counted\nOATS,,,,,,1',
        {
          codeColumn: '0',
          quantityColumn: '3',
        },
      ),
    ).toEqual(['quantityColumn', 'Stock', 'Counted']);
  });

  it('keeps a header whose quantity column is named by a date', () => {
    expect(fillLines(['SKU,31.12.2027', 'OATS,3'], FIRST_TWO_COLUMNS)).toEqual([
      'SKU,31.12.2027',
      'OATS,7',
    ]);
  });

  it('finds a row by one of the barcodes in its cell', () => {
    const cell = `96385074|${BARCODE}`;
    expect(
      fillLines(['Barcode,Stock', `${cell},3`], FIRST_TWO_COLUMNS)[1],
    ).toBe(`${cell},7`);
  });

  it('does not copy a first row of data as the header', () => {
    expect(fillLines(['RICE;9 kg', 'OATS;3'], FIRST_TWO_COLUMNS)).toEqual([
      'OATS;7',
    ]);
  });

  it('keeps a header that has an unnamed column', () => {
    const header = 'Code,Stock,,Name';
    expect(fillLines([header, 'OATS,3,kg,Oats'], FIRST_TWO_COLUMNS)).toEqual([
      header,
      'OATS,7,kg,Oats',
    ]);
  });

  it('quotes a decimal comma between commas', () => {
    const entries = [createEntry({ quantity: 1.5 })];
    expect(
      fillLines(
        ['Code,Stock', 'OATS,3'],
        { ...FIRST_TWO_COLUMNS, decimalSeparator: ',' },
        { entries },
      )[1],
    ).toBe('OATS,"1,5"');
  });
});
