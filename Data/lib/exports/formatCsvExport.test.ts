import fc from 'fast-check';
import Papa from 'papaparse';

import { createEntry, createItem } from '../../test/factories';
import { CODE_FORM_ENTRIES, exportText } from './test/exportText';

function exportCsvRows(options) {
  return Papa.parse(exportText('csv', 'detailed', options), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;
}

it('writes one row per entry', () => {
  expect(exportText('csv', 'detailed')).toBe(
    'area,section,code,description,quantity,price,amount,timestamp\r\n' +
      'A1,S1,012345678905,Rolled Oats,4,2.50,10.00,2027-01-15T09:30:05-05:00\r\n' +
      'A1,S2,999,,2,,,2027-01-15T09:31:01-05:00\r\n' +
      'A1,S2,012345678905,Rolled Oats,3,2.50,7.50,2027-01-15T09:30:00-05:00\r\n',
  );
});

it('writes one summarized row per code', () => {
  expect(exportText('csv', 'summarized')).toBe(
    'code,description,quantity,price,amount\r\n012345678905,Rolled Oats,7,2.50,17.50\r\n999,,2,,\r\n',
  );
});

it('follows a change of the UTC offset', () => {
  const changeTime = Date.UTC(2027, 2, 14, 7);
  const entries = [changeTime - 1000, changeTime].map(createdAt =>
    createEntry({ createdAt }),
  );
  expect(exportCsvRows({ entries }).map(row => row.timestamp)).toEqual([
    '2027-03-14T01:59:59-05:00',
    '2027-03-14T03:00:00-04:00',
  ]);
});

it('writes a negative price as a number', () => {
  expect(
    exportCsvRows({ items: [createItem({ unitPrice: -500 })] })[0],
  ).toMatchObject({ price: '-0.05', amount: '-0.20' });
});

it.each(['=1+1', '+A', '-A', '@A', '\tA', '\rA'])(
  'prefixes an apostrophe to %j in every text cell',
  text => {
    const entries = [createEntry({ area: text, section: text, code: text })];
    const [row] = exportCsvRows({
      entries,
      items: [createItem({ code: text, description: text })],
    });
    expect([row.area, row.section, row.code, row.description]).toEqual(
      Array(4).fill(`'${text}`),
    );
  },
);

it.each([
  ['Tea;=3+3', "Tea;'=3+3"],
  ['Tea; "@A";-1', `Tea;' "@A";'-1`],
  ['Tea\t+1\n=1', "Tea\t'+1\n'=1"],
  ['Tea; 3-pack', 'Tea; 3-pack'],
])('writes the description %j as %j', (description, expected) => {
  const [row] = exportCsvRows({ items: [createItem({ description })] });
  expect(row.description).toBe(expected);
});

it('summarizes the forms of one code in one row', () => {
  expect(
    exportText('csv', 'summarized', { entries: CODE_FORM_ENTRIES }),
  ).toMatch(/amount\r\n012345678905,Rolled Oats,2,2.50,5.00\r\n$/);
});

it.each(['detailed', 'summarized'])(
  'values a price line, an added item and a fraction when %s',
  mode => {
    const entries = [
      createEntry({ code: 'D5@2.49', quantity: 24 }),
      createEntry({ code: '999', quantity: 1.5 }),
    ];
    const pricing = {
      departments: [{ number: 5, name: 'Candy' }],
      addedItems: [{ code: '999', description: 'Jam', unitPrice: 24_900 }],
    };
    expect(exportText('csv', mode, { entries, pricing })).toMatch(
      /D5@2.49,Candy at 2.49,24,2.49,59.76.*999,Jam,1.5,2.49,3.74/s,
    );
  },
);

it('starts with a byte order mark when it holds non-ASCII text', () => {
  expect(
    exportText('csv', 'summarized', {
      items: [createItem({ description: '緑茶' })],
    }),
  ).toMatch(/^\uFEFFcode,/);
});

it('parses back to its values', () => {
  const text = fc
    .string({
      unit: fc.constantFrom(
        'a',
        'é',
        '茶',
        ' ',
        ',',
        ';',
        '"',
        "'",
        '\r',
        '\n',
      ),
      minLength: 1,
    })
    .filter(value => !value.startsWith('\r'));
  const record = fc.record({
    area: text,
    section: text,
    code: text,
    quantity: fc.nat(9999),
  });
  fc.assert(
    fc.property(
      record,
      text,
      fc.integer({ min: -9999, max: 999_999 }),
      (fields, description, priceCents) => {
        const items = [
          createItem({
            code: fields.code,
            description,
            unitPrice: priceCents * 100,
          }),
        ];
        expect(
          exportCsvRows({ entries: [createEntry(fields)], items }),
        ).toMatchObject([
          {
            ...fields,
            description,
            quantity: String(fields.quantity),
            price: (priceCents / 100).toFixed(2),
            amount: ((fields.quantity * priceCents) / 100).toFixed(2),
          },
        ]);
      },
    ),
  );
});
