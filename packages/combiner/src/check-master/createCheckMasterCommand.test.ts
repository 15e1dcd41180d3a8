import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createXlsx } from '@shelftally/data/test/createXlsx';
import { getThrownText } from '@shelftally/data/test/getThrownText';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { createCheckMasterCommand } from './createCheckMasterCommand';

const LOTS = 'UPC,Name,Price,Stock\n1,Gauze,2,10\n1,Gauze,2,30';
const PACKS =
  'SKU,Name,Price,On hand,Base item,Pack size\nCAN,Can,1.10,12,,\nBOX,Box,9.50,1,CAN,10';
const WEIGHTS = 'SKU;Name;Price;Stock\n1;Ham;9,90;12.000';
const WORKBOOK = createXlsx({
  Notes: [],
  Tea: [[1, 'Tea', 2.5]],
  Jam: [[2, 'Jam', 3.5]],
});

const filePath = path.join(createTemporaryDirectory(), 'items.csv');

function checkFile(...options) {
  const printReport = jest.fn();
  createCheckMasterCommand(printReport)
    .exitOverride()
    .configureOutput({ writeErr: jest.fn() })
    .parse([filePath, ...options], { from: 'user' });
  return printReport.mock.lastCall[0];
}

function checkContent(content, ...options) {
  writeFileSync(filePath, content);
  return checkFile(...options);
}

function readItems(content, ...options) {
  return JSON.parse(checkContent(content, '--json', ...options)).items;
}

describe('the report', () => {
  const CSV = 'Items\nName,UPC,Price\nOld,1,1\nMilk,1,2.5\nTea,2,call';

  it('shows the columns, first rows, counts and rejected rows', () => {
    expect(checkContent(CSV).split('\n')).toEqual([
      'Read as',
      '  Code               Column 2, UPC',
      '  Description        Column 1, Name',
      '  Price              Column 3, Price',
      '  Decimal separator  Point (1,234.50)',
      '  Check digits       As listed',
      '',
      'First rows',
      '  1  Milk  2.50',
      '',
      'Rows',
      '  Loaded      1',
      '  Rejected    1',
      '  Duplicates  1',
      '',
      'Rejected rows',
      '  Line 5  The price "call" is not a number',
      '',
      'Skipped rows',
      '  Line 1  Title row',
      '',
      'Ignored values',
      '  Line 4  Code 1 is listed again, so its price is 2.50 and not 1.00',
    ]);
  });

  it('is JSON with --json', () => {
    expect(JSON.parse(checkContent(CSV, '--json'))).toEqual({
      items: [{ code: '1', description: 'Milk', price: '2.50' }],
      rejectedRows: [{ line: 5, reason: 'The price "call" is not a number' }],
      duplicateCount: 1,
      skippedRows: [{ line: 1, reason: 'Title row' }],
      ignoredValues: [
        { line: 4, reason: expect.stringContaining('listed again') },
      ],
    });
  });

  it('has the optional fields in JSON, and rounds only the price', () => {
    const csv =
      'UPC,SKU,Name,Price,Cost,Dept,Stock,Unit,Base item,Pack size\n1,A,Nail,0.10,,,,,,\n2,B,Nails,0.995,0.1454,Tools,3,box,A,10';
    expect(readItems(csv)[1]).toEqual({
      code: '2',
      description: 'Nails',
      price: '1.00',
      cost: '0.1454',
      department: 'Tools',
      onHandQuantity: 3,
      unit: 'box',
      alternateCodes: ['B'],
      pack: { baseCode: '1', size: 10 },
    });
  });

  it('contains no terminal escape from the file', () => {
    expect(checkContent('1,\x1b[2JMilk,2.50')).not.toContain('\x1b');
  });
});

describe('options', () => {
  it('select columns by name or by number', () => {
    expect(
      readItems(
        'A,B,C\n2.50,Milk,7',
        '--code',
        '3',
        '--description',
        'b',
        '--price',
        'A',
      ),
    ).toEqual([{ code: '7', description: 'Milk', price: '2.50' }]);
  });

  it('deselect a column with "none"', () => {
    expect(
      readItems(
        'UPC,SKU,Name,Price\n1,A,Milk,2\n,B,Tea,3',
        '--fallback-code',
        'none',
      ),
    ).toHaveLength(1);
  });

  it('select the encoding', () => {
    const bytes = Buffer.from('1,Café,2', 'latin1');
    expect(readItems(bytes, '--encoding', 'Windows-1252')[0].description).toBe(
      'Café',
    );
  });

  it('select the decimal separator', () => {
    expect(readItems('1;Milk;1.990', '--decimal', 'comma')[0].price).toBe(
      '1990.00',
    );
  });

  it.each(['jam', '3'])('select the sheet %j', sheet => {
    expect(readItems(WORKBOOK, '--sheet', sheet)).toMatchObject([
      { description: 'Jam' },
    ]);
  });

  it.each(['--sheet all', '--sheet jam --sheet 2 --price 3'])(
    'select several sheets with %s',
    flags => {
      expect(readItems(WORKBOOK, ...flags.split(' '))).toMatchObject([
        { department: 'Tea' },
        { department: 'Jam' },
      ]);
    },
  );

  it('declare the decimal separator of quantities', () => {
    expect(
      readItems(WEIGHTS, '--quantity-decimal', 'point')[0].onHandQuantity,
    ).toBe(12);
  });

  it('declare the costs to be cents', () => {
    expect(
      readItems(
        'UPC,Name,Price,Cost\n1,Ice,249,5',
        '--cents',
        '--cent-costs',
      )[0].cost,
    ).toBe('0.05');
  });

  it('select no price', () => {
    expect(
      readItems('UPC,Name,Stock\n1,Milk,7', '--price', 'none')[0].price,
    ).toBeNull();
  });

  it('declare the prices to be cents', () => {
    expect(readItems('1,Milk,249', '--cents')[0].price).toBe('2.49');
  });

  it.each([
    ['--add-stock', 40],
    ['--no-add-stock', 30],
  ])('give repeated stock with %s as %d', (flag, expectedQuantity) => {
    expect(readItems(LOTS, flag)[0].onHandQuantity).toBe(expectedQuantity);
  });

  it.each([
    ['--add-pack-stock', 1],
    ['--no-add-pack-stock', 0],
  ])("give a pack's stock with %s as %d", (flag, expectedQuantity) => {
    expect(readItems(PACKS, flag)[1].onHandQuantity ?? 0).toBe(
      expectedQuantity,
    );
  });

  it('declare the first row a header', () => {
    expect(readItems('0,1,2\n7,Tea,3', '--header')).toHaveLength(1);
  });

  it('override the check digit detection', () => {
    expect(
      checkContent('012345678905,Oats,2.50', '--no-check-digits'),
    ).toContain('Codes have no check digit');
  });
});

describe('the error', () => {
  it.each([
    ['another encoding', Buffer.from('1,Café,2', 'latin1'), 'Use --encoding'],
    ['ambiguous prices', '1;Milk;1.990', 'Use --decimal'],
    ['no price column', 'UPC,Name,Cost\n1,Milk,2', 'Use --price'],
    ['no loadable row', ',Milk,2.49', 'The code is empty'],
    ['ambiguous quantities', WEIGHTS, 'Use --quantity-decimal'],
    ['repeated stock', LOTS, 'Use --add-stock'],
    ['ambiguous pack stock', PACKS, 'Use --add-pack-stock'],
    ['several sheets', WORKBOOK, /Use --sheet.*3 {2}Jam/s],
    ['an unclosed quote', '1,"Milk,2\n2,Tea,3', 'Line 1 opens a quote'],
  ])('names the cause for %s', (_name, content, message) => {
    expect(getThrownText(() => checkContent(content))).toMatch(message);
  });

  it('lists the columns for an unknown column', () => {
    expect(
      getThrownText(() => checkContent('1,Milk,2', '--price', '4')),
    ).toMatch(/no column "4".*Column 3/s);
  });

  it('lists the encodings for an unknown encoding', () => {
    expect(() => checkContent('1,Milk,2', '--encoding', 'ebcdic')).toThrow(
      'shift_jis',
    );
  });

  it('names the size limit', () => {
    writeFileSync(filePath, '');
    truncateSync(filePath, 101 * 2 ** 20);
    expect(getThrownText(() => checkFile())).toMatch('100 MB');
  });
});

describe('--currency', () => {
  it.each([
    ['kwd', '0.125', '0.125'],
    ['EUR', '0.125', '0.13'],
    ['JPY', '198', '198.00'],
  ])('%s loads %s as %s', (code, priceText, price) => {
    expect(readItems(`1,Bread,${priceText}`, '--currency', code)).toMatchObject(
      [{ price }],
    );
  });

  it('asks whether 1.350 is 1350 in dinars', () => {
    expect(
      getThrownText(() =>
        readItems('1;Milk;1.350\n2;Oil;18,5\n3;Tea;2,25', '--currency', 'KWD'),
      ),
    ).toContain('--decimal');
  });

  it('rejects a code that is no currency', () => {
    expect(() => readItems('1,Bread,2', '--currency', 'yen')).toThrow(
      'Use an ISO 4217 code',
    );
  });
});
