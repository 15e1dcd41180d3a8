import { getThrownText } from '../../../test/getThrownText';
import { runToCompletion } from '../../batchJob';
import { createItemMaster } from './masterImport';
import { parseItemMaster } from './parseItemMaster';
import { readMasterFile } from './readMasterFile';
import { createLines, importCsv } from './test/importCsv';

const HEADER = 'Code,Name,Price';

describe('file layout', () => {
  it.each([
    ['no header', '1,Milk,2.49\n2,Tea,3.00'],
    ['tabs and CR', 'Code\tName\tPrice\r1\tMilk\t2.49\r2\tTea\t3\r'],
    ['pipes and a BOM', '\ufeff1|Milk|2,49\r\n2|Tea|3\r\n'],
    ['blank rows and Ctrl-Z', '\n1,Milk,2.49\n,,\n \n2,Tea,3\n\x1a'],
    ['a sep line', 'sep=;\nCode;Name;Price\n1;Milk;2,49\n2;Tea;3'],
    [
      'titles above a header',
      'Items, by code, 2027\nStore;12\nCode;Name;Price\n1;Milk;2,49\n2;Tea;3',
    ],
    ['a title and no header', 'Price list,,\n1,Milk,2.49\n2,Tea,3'],
    ['padded cells', ' Code , Name , Price \n 1 , Milk , 2.49 \n 2 , Tea , 3 '],
    [
      'other delimiters inside cells',
      '1,Milk,2.49,4|5|6;7\n2,Tea,3.00,1|2|3;4',
    ],
  ])('gives the same items with %s', (_name, csv) => {
    expect(importCsv(csv)).toMatchObject({
      items: [
        { code: '1', description: 'Milk', unitPrice: 24_900 },
        { code: '2', description: 'Tea', unitPrice: 30_000 },
      ],
      rejectedCount: 0,
      blockingReason: null,
    });
  });

  it('prefers semicolons when commas split the row equally', () => {
    expect(importCsv('1;Cola 0,5l;2,49').items).toEqual([
      { code: '1', description: 'Cola 0,5l', unitPrice: 24_900 },
    ]);
  });

  it.each([';', '\t', '|'])(
    'does not split at decimal commas between %j when the first cell has a comma',
    delimiter => {
      const row = ['Cola 0,5l', '1001', '2,09', '2,49'].join(delimiter);
      const columns = { code: 1, description: 0, price: 3 };
      expect(importCsv(row, { columns }).items).toEqual([
        { code: '1001', description: 'Cola 0,5l', unitPrice: 24_900 },
      ]);
    },
  );

  it('does not split at the grouping commas of a code', () => {
    expect(importCsv('4,006,381,333,931|Cola|2,49').prices).toEqual({
      4006381333931: 249,
    });
  });

  it('lists title, repeated header and total rows as skipped', () => {
    const { skippedRows } = importCsv([
      'Items',
      HEADER,
      '1,Milk,2',
      ',Subtotal,2',
      HEADER,
      '2,Tea,3',
      'TOTAL:,2 items,5',
    ]);
    expect(skippedRows).toEqual([
      { line: 1, reason: 'Title row' },
      { line: 4, reason: 'Total row' },
      { line: 5, reason: 'Repeated header' },
      { line: 7, reason: 'Total row' },
    ]);
  });

  it.each([
    'Dairy Total,,5',
    'Total items: 2,,5',
    'Gesamtsumme,,5',
    'Total,,=SUM(C2:C2)',
  ])('skips the total row %j', row => {
    expect(importCsv([HEADER, '1,Milk,2', row]).prices).toEqual({ 1: 200 });
  });

  it('rejects an appended table with its price in another column', () => {
    const lines = [
      'Code,Name,Price,Cost',
      '1,Milk,2,1',
      'Code,Name,Cost,Price',
      '2,Tea,1,3',
    ];
    expect(getThrownText(() => importCsv(lines))).toMatch(
      'Line 3 starts a second table',
    );
  });

  it('reads a price that is marked as text', () => {
    expect(
      importCsv([HEADER, '1,Milk,="2.49"', "2,Return,'-0.25"]).prices,
    ).toEqual({ 1: 249, 2: -25 });
  });

  it.each(['Acme Total Security 1 year', 'Colgate Total', 'Total Gym'])(
    'loads %j from a file whose codes are names',
    name => {
      expect(
        importCsv([
          ',Quantity,Rate,Value',
          'Mouse,5,3,15',
          `${name},2,20,40`,
          'Grand Total,7,23,55',
        ]).prices,
      ).toEqual({ Mouse: 300, [name]: 2000 });
    },
  );

  it('rejects an invalid first row among codes of letters', () => {
    expect(importCsv('MILK,Milk,ask\nTEA,Tea,3').rejectedRows).toMatchObject([
      { line: 1 },
    ]);
  });

  it('lists a header with no known name as skipped', () => {
    expect(importCsv('Kod,Nazwa,Cena\n1,Mleko,2.49').skippedRows).toEqual([
      { line: 1, reason: 'Read as column names' },
    ]);
  });

  it('skips a total row whose label is in the second code column', () => {
    expect(
      importCsv(['SKU,UPC,Name,Price', 'A1,96385074,Milk,2', 'Dairy total,,,2'])
        .prices,
    ).toEqual({ 96385074: 200 });
  });

  it('loads a product whose code starts with Total and whose name has digits', () => {
    expect(importCsv([HEADER, 'TOTAL 5W30,5W30 oil,9']).prices).toEqual({
      'TOTAL 5W30': 900,
    });
  });

  it('skips a total row whose figures precede its label', () => {
    expect(
      importCsv(['Stock,Price,Code,Name', '5,2,1,Milk', '5,2,Total,']).prices,
    ).toEqual({ 1: 200 });
  });

  it('skips a total row that has a note', () => {
    expect(
      importCsv([`${HEADER},Note`, '1,Milk,2,', 'Total,,2,checked']).prices,
    ).toEqual({ 1: 200 });
  });

  it('loads products named Total', () => {
    expect(
      importCsv([HEADER, '1,Total,4', 'TOTAL,Yoghurt,2']).loadedCount,
    ).toBe(2);
  });

  it.each([
    '012345678905,Milk,call',
    'A-100,Milk,',
    ',Milk,2.49',
    '7,Milk',
    '7,Milk, 1 l,2.49',
    '7,,',
    ',Milk,',
    ',Milk,ask',
    'milk,Milk,',
    'milk,Milk,N/A',
  ])('rejects the invalid first row %j of a headerless file', row => {
    expect(importCsv([row, '2,Tea,3.00'])).toMatchObject({
      loadedCount: 1,
      rejectedRows: [{ line: 1 }],
    });
  });

  it('loads a first item whose cells resemble column names', () => {
    expect(importCsv('UPC1,Price gun,12.99').prices).toEqual({ UPC1: 1299 });
  });

  it('takes a numeric first row as the header with hasHeader on', () => {
    expect(importCsv('0,1,2\n7,Tea,3', { hasHeader: true }).prices).toEqual({
      7: 300,
    });
  });

  it('takes a textual first row as data with hasHeader off', () => {
    expect(
      importCsv('MILK,Milk,call\n7,Tea,3', { hasHeader: false }).rejectedCount,
    ).toBe(1);
  });
});

describe('omitsCheckDigits', () => {
  it.each([
    [['0001234567891', '0003600029145', '012345678905'], true],
    [['12345678905', '4006381333931', '4006381333932'], false],
    [['0000000004012', '4013', 'A-1'], false],
  ])('is detected from the codes %j as %s', (codes, expected) => {
    expect(
      importCsv(codes.map(code => `${code},Milk,1`)).choices.omitsCheckDigits,
    ).toBe(expected);
  });

  it('can be overridden', () => {
    expect(
      importCsv('0003600029145,Milk,1', { omitsCheckDigits: false }).choices
        .omitsCheckDigits,
    ).toBe(false);
  });
});

describe('large files', () => {
  const ROWS = createLines(
    4500,
    index => `${index},A product with a long name,1.50`,
  );

  it('are split into pages of 1,000 items', () => {
    const { pages } = importCsv(ROWS);
    expect(pages.map(page => page.length)).toEqual([
      1000, 1000, 1000, 1000, 500,
    ]);
  });

  it('have frozen pages', () => {
    const { pages } = importCsv(ROWS);
    expect(Object.isFrozen(pages)).toBe(true);
  });

  it.each(['茶', '\x01'])(
    'have pages under 1 MB with long descriptions of %j',
    character => {
      const { pages, items } = importCsv(
        createLines(500, index => `${index},${character.repeat(1500)},1.50`),
      );
      const byteCounts = pages.map(page =>
        Buffer.byteLength(JSON.stringify(page)),
      );
      expect(items).toHaveLength(500);
      expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    },
  );

  it('yield increasing progress', () => {
    const file = runToCompletion(readMasterFile(Buffer.from(ROWS.join('\n'))));
    const fractions = [...parseItemMaster(file)];
    expect(new Set(fractions).size).toBeGreaterThan(4);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  it('count every rejected row and list the first 1,000', () => {
    const { rejectedCount, rejectedRows } = importCsv([
      HEADER,
      '0,Tea,1',
      ...createLines(1200, index => `${index},Milk,call`),
    ]);
    expect([rejectedCount, rejectedRows.length]).toEqual([1200, 1000]);
  });

  it.each([
    ['1,000,000 rows', '1,A,1\n'.repeat(1_000_001)],
    ['1,000 columns', '1,'.repeat(1000)],
    ['1,000,000 characters', 'A'.repeat(1_100_000)],
  ])('are rejected past %s', (limit, csv) => {
    expect(getThrownText(() => importCsv(csv))).toMatch(limit);
  });
});

describe('createItemMaster', () => {
  it('records the file and its optional columns', () => {
    const masterImport = importCsv('Code,Name,Price,Cost\n1,Milk,2,1');
    expect(createItemMaster(masterImport, 'items.csv', 1000)).toEqual({
      pages: masterImport.pages,
      metadata: {
        fileName: 'items.csv',
        importedAt: 1000,
        omitsCheckDigits: false,
        hasDepartments: false,
        hasCosts: true,
        hasOnHandQuantities: false,
      },
    });
  });

  it.each([
    ['', 'no items'],
    [HEADER, 'no items'],
    ['1 Milk 2.49', 'only one column'],
    [',Milk,2.49', 'No row can be loaded'],
  ])('rejects the import of %j', (csv, message) => {
    expect(
      getThrownText(() => createItemMaster(importCsv(csv), 'items.csv', 1000)),
    ).toMatch(message);
  });
});
