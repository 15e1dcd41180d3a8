import { getThrownText } from '../../../../test/getThrownText';
import { createLines, importCsv } from '../test/importCsv';

describe('quotes', () => {
  it.each([
    ['1,Pipe 6" steel,4.00,0', 'Pipe 6" steel'],
    ['1,"Pipe 6"", steel",4.00,0', 'Pipe 6", steel'],
    ['"1","Pipe 6" steel","4.00","0"', 'Pipe 6" steel'],
    ['"1","Pipe 6"","4.00","0"', 'Pipe 6"'],
    ['"1","Pipe","4.00","6""', 'Pipe'],
    ['1,"Big" pipe,4.00,0', '"Big" pipe'],
    ['1, "Pipe, steel", "4.00", 0', 'Pipe, steel'],
    ['1,"Pipe, steel,\nlong, 6, thin",4.00,0', 'Pipe, steel, long, 6, thin'],
  ])('reads %j and the next row', (row, description) => {
    expect(importCsv([row, '"2","Nail","0.10","0"']).items).toEqual([
      { code: '1', description, unitPrice: 40_000 },
      { code: '2', description: 'Nail', unitPrice: 1000 },
    ]);
  });

  it.each([
    ['the end of the file', ['3,Nail,3.00']],
    ['a later quoted cell', ['3,"Nail, long",3.00', '4,Bolt,4.00']],
    ['a later inch mark', ['3,Nail 6",3.00']],
    [
      'the end of a long file',
      createLines(5000, index => `${index},Nail,3.00`),
    ],
  ])('rejects a quote that stays open until %s', (_name, laterRows) => {
    expect(
      getThrownText(() =>
        importCsv(['1,Milk,1.00', '2,"Pipe,2.00', ...laterRows]),
      ),
    ).toMatch('Line 2 opens a quote');
  });

  it('reads a multiline cell beside a quoted decimal comma', () => {
    expect(importCsv('1,"Bolt 5,5\nM8","4,00"').prices).toEqual({ 1: 400 });
  });

  it('rejects a last row that is truncated inside its price', () => {
    expect(importCsv('"1","Milk","1.00"\n"2","Tea","12').prices).toEqual({
      1: 100,
    });
  });
});

describe('line numbers', () => {
  it('count titles, blank lines and line breaks inside cells', () => {
    const { rejectedRows } = importCsv(
      'Items\r\n\r\nCode,Name,Price\r1,"A\r\nB",1\n\n2,Tea,',
    );
    expect(rejectedRows).toEqual([{ line: 7, reason: 'The price is empty' }]);
  });

  it('stay correct when multiline cells cross batch boundaries', () => {
    const rows = createLines(
      3000,
      index => `${index},"First line\r\nsecond\r\nthird",1.50`,
    );
    expect(importCsv([...rows, 'X,Tea,'])).toMatchObject({
      loadedCount: 3000,
      rejectedRows: [{ line: 9001 }],
    });
  });
});
