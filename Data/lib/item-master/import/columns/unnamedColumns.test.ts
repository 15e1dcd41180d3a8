import { importCsv } from '../test/importCsv';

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

  it.each([
    ['a name with a digit', 'EAN13;Nazwa;Stan;Cena;Rok'],
    ['a year as a name', 'Kod;Nazwa;Stan;Cena;2026'],
    ['a title of three cells', 'Raport;Sklep;Centrum\nKod;Nazwa;Stan;Cena;Rok'],
    [
      'a title with a number',
      'Sklep;12;Data;dzisiaj;\nKod;Nazwa;Stan;Cena;Rok',
    ],
  ])('give no price under a wide header with %s', (_name, header) => {
    const csv = `${header}\n17;Mleko;60;3,80;1\n18;Ser;40;9,10;1`;
    expect(importCsv(csv).missingChoice).toBe('price');
    expect(importCsv(csv, { columns: { price: 3 } })).toMatchObject({
      prices: { 17: 380, 18: 910 },
      rejectedCount: 0,
    });
  });

  it('have no header in a row of words that follows an item', () => {
    expect(importCsv('1,Milk,2\nnone,Jam,ask\n3,Tea,4')).toMatchObject({
      prices: { 1: 200, 3: 400 },
      rejectedCount: 1,
    });
  });

  it('keep the default order when only the first of three names is known', () => {
    expect(importCsv('EAN;Nazwa;Cena\n96385074;Mleko;3,80').prices).toEqual({
      96385074: 380,
    });
  });

  it('give no price when the second of three holds numbers too', () => {
    expect(importCsv('Kod;Cena;Stan\n17;3,80;60').missingChoice).toBe('price');
  });

  it('give large prices with the endings of prices', () => {
    expect(importCsv('A1,Phone,12999\nA2,Fridge,18495').prices).toEqual({
      A1: 1_299_900,
      A2: 1_849_500,
    });
  });

  it.each([
    'ID,Name,Price\n17,Milk,3',
    'ID,Name,Price,Category\n17,Milk,3,Dairy',
  ])('give the ID as the code when no other column of %j can be', csv => {
    expect(importCsv(csv).prices).toEqual({ 17: 300 });
  });

  it('keep the default order in a wide file without a header', () => {
    expect(importCsv('17;Milk;3,80;60;A').prices).toEqual({ 17: 380 });
  });

  it.each([
    ['barcodes', '96385074', '4006381333931'],
    ['article numbers', '204517', '204518'],
    ['short article numbers', '1020', '1025'],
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
