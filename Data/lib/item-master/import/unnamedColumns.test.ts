import { importCsv } from './test/importCsv';

describe('columns without known names', () => {
  it('are the first three', () => {
    expect(importCsv('Kod,Nazwa,Cena\n1,Mleko,2.49')).toMatchObject({
      items: [{ code: '1', description: 'Mleko', unitPrice: 24_900 }],
      rejectedCount: 0,
    });
  });

  it('are listed with their first values, complete rows first', () => {
    expect(
      importCsv('1,,2.49\n2,Tea,3').fileColumns.map(column => column.sample),
    ).toEqual(['2 · 1', 'Tea', '3 · 2.49']);
  });

  it('give no price under a header of more than three names', () => {
    expect(
      importCsv('Kod;Nazwa;Stan;Cena\n17;Mleko;60;3,80').missingChoice,
    ).toBe('price');
  });

  it('keep the default order in a wide file without a header', () => {
    expect(importCsv('17;Milk;3,80;60;A').prices).toEqual({ 17: 380 });
  });

  it.each([
    ['barcodes', '96385074', '4006381333931'],
    ['article numbers', '204517', '204518'],
    ['padded numbers', '0017', '0018'],
    ['text', 'Dairy', 'Drinks'],
  ])('give no price when the third holds %s', (_name, first, second) => {
    expect(
      importCsv(`1;Milk;${first};3,80\n2;Tea;${second};2,10`).missingChoice,
    ).toBe('price');
  });

  it('give the code from a column of valid barcodes', () => {
    expect(
      importCsv('Lp;Nazwa;Kod;Price\n7;Mleko;96385074;3,80').prices,
    ).toEqual({ 96385074: 380 });
  });

  it('give no code from a database ID', () => {
    expect(importCsv('ID;Nazwa;Kod;Price\n17;Mleko;A;3').missingChoice).toBe(
      'code',
    );
  });

  it('give no code from row numbers', () => {
    expect(
      importCsv('Lp;Nazwa;Kod;Price\n1;Mleko;A;3\n2;Ser;B;4\n3;Sok;C;5')
        .missingChoice,
    ).toBe('code');
  });
});
