import { importCsv } from '../test/importCsv';

describe('a row with shifted cells', () => {
  it.each([
    [
      'an unquoted decimal comma',
      'Code,Name,Price\n1,Milk,1.99\n2,Tea,3.10\n3,Cola,2,49',
    ],
    [
      'an unquoted comma in the description',
      '1,Milk,1.99\n2,Tea,3.10\n3,Nails 2,5,4.00',
    ],
    ['unquoted grouping', '1,Milk,1.99\n2,Tea,3.10\n3,Television,1,234.50'],
    [
      'an empty last cell',
      'Code,Name,Price,Note\n1,Milk,1.99,\n2,Tea,3.10,new\n3,Nails 2,5,4.00,',
    ],
    [
      'other rows padded to its length',
      'Code,Name,Price,\n1,Milk,1.99,\n2,Tea,3.10,\n3,Cola,2,49',
    ],
    ['padded rows and no header', '1,Milk,1.99,\n2,Tea,3.10,\n3,Cola,2,49'],
    [
      'other rows shorter than the header',
      'Code,Name,Price,Note\n1,Milk,1.99\n1,Milk,1.99\n2,Tea,3.10\n3,Cola,2,49',
    ],
    [
      'a missing delimiter',
      'Code,Name,Price,Qty\n1,Milk,1.99,4\n2,Tea,3.10,5\n3,Cola 2.49,12',
    ],
    [
      'a stray quote beside a comma',
      '"1","Milk","1.99"\n"2","Tea","3.10"\n"3","Pipe 6" x 2,5,8","4.00"',
    ],
  ])('is rejected with %s', (_name, csv) => {
    const { prices, rejectedRows } = importCsv(csv);
    expect(prices).toEqual({ 1: 199, 2: 310 });
    expect(rejectedRows).toEqual([
      {
        line: csv.split('\n').length,
        reason: expect.stringContaining('columns'),
      },
    ]);
  });
});

describe('an irregular row with its cells in position', () => {
  it.each([
    [
      'a trailing delimiter on every line',
      'Code,Name,Price,\n1,Milk,1.99,\n2,Tea,3,',
    ],
    [
      'a trailing delimiter on the header',
      'Code,Name,Price,\n1,Milk,1.99\n2,Tea,3',
    ],
    [
      'a trailing delimiter on the data',
      'Code,Name,Price,Note\n1,Milk,1.99,,\n2,Tea,3,new,',
    ],
    [
      'trailing delimiters on one row',
      'Code,Name,Price\n1,Milk,1.99,,\n2,Tea,3',
    ],
    [
      'columns that only later rows have',
      'Code,Name,Price,Qty,A,B\n1,Milk,1.99,0\n1,Milk,1.99,0\n1,Milk,1.99,0\n2,Tea,3,5,x,',
    ],
    ['an omitted text cell', 'Code,Name,Price,Note\n1,Milk,1.99\n2,Tea,3,new'],
    [
      'empty last cells omitted throughout',
      'Code,Name,Price,Qty\n1,Milk,1.99,4\n2,Tea,3\n2,Tea,3\n2,Tea,3',
    ],
  ])('loads with %s', (_name, csv) => {
    expect(importCsv(csv).prices).toEqual({ 1: 199, 2: 300 });
  });
});
