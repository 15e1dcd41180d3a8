import { createEntry, createItem } from '../../test/factories';
import { runToCompletion } from '../batchJob';
import {
  createTestSource,
  getRejectionText,
} from '../exports/test/readOutputs';
import { englishLocalizer } from '../i18n/englishLocalizer';
import { draftCodeList } from './draftCodeList';

const ITEMS = [
  { code: '049000000443', alternateCodes: ['COLA'], department: 'Drinks' },
  { code: 'WATER', description: 'Water', department: 'Drinks' },
  {
    code: 'CRATE',
    department: 'Drinks',
    pack: { baseCode: '049000000443', size: 24 },
  },
  { code: '2123450000', department: 'Deli' },
  { code: 'GUM', department: 'Candy' },
].map(createItem);

function draftList(quantities, dataset = {}, selections = {}) {
  const entries = quantities.map(([code, quantity]) =>
    createEntry({ code, quantity }),
  );
  const source = createTestSource({ entries, items: ITEMS, ...dataset });
  return runToCompletion(
    draftCodeList(source, { separator: ';', ...selections }),
  );
}

function listLines(...draftArguments) {
  return draftList(...draftArguments)
    .file.chunks.join('')
    .split('\r\n')
    .slice(0, -1);
}

it.each([',', ';', '\t', '|'])(
  "writes the master's code and the quantity, separated by %j",
  separator => {
    expect(
      listLines(
        [
          ['04904403', 2],
          ['COLA', 3],
        ],
        {},
        { separator },
      ),
    ).toEqual([`049000000443${separator}5`]);
  },
);

it('counts a pack as its base units', () => {
  expect(
    listLines([
      ['CRATE', 2],
      ['COLA', 3],
    ]),
  ).toEqual(['049000000443;51']);
});

it("zeroes a pack's own stock when its base item is written", () => {
  const items = ITEMS.map(item => ({ ...item, onHandQuantity: 5 }));
  expect(listLines([['CRATE', 2]], { items })).toEqual([
    '049000000443;48',
    'CRATE;0',
  ]);
});

it("keeps a pack's own stock when its base item is omitted", () => {
  const items = ITEMS.map(item => ({
    ...item,
    onHandQuantity: 5,
    alternateCodes: item.pack ? [] : ['96385074'],
  }));
  expect(
    listLines(
      [
        ['CRATE', 2],
        ['96385074', 1],
      ],
      { items },
    ),
  ).toEqual([]);
});

it('counts scale labels as their weight', () => {
  const pricing = { labelPatterns: ['2IIIIIWWWW'] };
  expect(
    listLines(
      [
        ['2123450250', 2],
        ['2123451125', 1],
      ],
      { pricing },
      { decimalSeparator: ',' },
    ),
  ).toEqual(['2123450000;1,625']);
});

it('asks how to write a fraction', () => {
  expect(draftList([['GUM', 1.5]])).toMatchObject({
    questions: [
      { name: 'separator' },
      { name: 'decimalSeparator', selectedValue: null },
    ],
    file: null,
  });
});

it('lists the counted codes that the master lacks', () => {
  const pricing = { addedItems: [{ code: '998', description: 'Jam' }] };
  expect(
    draftList(
      [
        ['998', 1],
        ['999', 2],
      ],
      { pricing },
    ).file,
  ).toMatchObject({
    rowCount: 0,
    unmatchedLines: [
      { code: '998', description: 'Jam', quantity: 1 },
      { code: '999', description: '', quantity: 2 },
    ],
  });
});

it('lists an item counted as 0 among the zeros', () => {
  expect(draftList([['GUM', 0]]).file.zeroedLines).toMatchObject([
    { code: 'GUM' },
  ]);
});

describe('a department counted in full', () => {
  const countedDepartments = ['Drinks', 'Candy'];

  it('gets zeros for its uncounted items, but not for a pack', () => {
    expect(listLines([['COLA', 3]], { countedDepartments })).toEqual([
      '049000000443;3',
      'WATER;0',
      'GUM;0',
    ]);
  });

  it('lists the items that become zero', () => {
    expect(
      draftList(
        [
          ['COLA', 3],
          ['GUM', 1],
        ],
        { countedDepartments },
      ).file.zeroedLines,
    ).toEqual([{ code: 'WATER', description: 'Water', quantity: 0 }]);
  });

  it('gets no zeros when it has price lines', () => {
    const pricing = { departments: [{ number: 5, name: 'drinks' }] };
    const { file } = draftList([['D5@2.49', 3]], {
      countedDepartments,
      pricing,
    });
    expect([
      file.chunks.join(''),
      englishLocalizer.formatText(file.priceLineNotice),
    ]).toEqual([
      'GUM;0\r\n',
      'A price line names no item, so nothing is set to zero in: Drinks.',
    ]);
  });

  it.each([
    ['has no name', []],
    ['has a name that the master lacks', [{ number: 5, name: 'Sweets' }]],
  ])(
    "gets no zeros when a price line's department %s",
    (_title, departments) => {
      expect(
        listLines(
          [
            ['D5@2.49', 3],
            ['COLA', 1],
          ],
          { countedDepartments, pricing: { departments } },
        ),
      ).toEqual(['049000000443;1']);
    },
  );

  it('gets no zeros when its name is the number of a price line', () => {
    const items = ['5', '6'].map(department =>
      createItem({ code: `ITEM${department}`, department }),
    );
    expect(
      listLines([['D5@2.49', 3]], { items, countedDepartments: ['5', '6'] }),
    ).toEqual(['ITEM6;0']);
  });

  it('gets no zeros for the items that share a counted barcode', () => {
    const items = ['RED', 'BLUE'].map(code =>
      createItem({ code, alternateCodes: ['96385074'] }),
    );
    expect(
      draftList([['96385074', 3]], { items, countedDepartments: [''] }).file
        .rowCount,
    ).toBe(0);
  });

  it('gets no zero for the base item of a pack that shares a counted barcode', () => {
    const items = ITEMS.slice(0, 3).map((item, index) =>
      index === 0 ? item : { ...item, alternateCodes: ['96385074'] },
    );
    expect(listLines([['96385074', 3]], { items, countedDepartments })).toEqual(
      [],
    );
  });

  it("gets no zeros for the items that share a counted scale label's code", () => {
    const items = ['HAM', 'BRIE'].map(code =>
      createItem({ code, alternateCodes: ['2123450000'] }),
    );
    const pricing = { labelPatterns: ['2IIIIIWWWW'] };
    expect(
      listLines([['2123450250', 1]], {
        items,
        pricing,
        countedDepartments: [''],
      }),
    ).toEqual([]);
  });
});

it('writes no byte order mark before the first code', () => {
  expect(
    listLines([['KÄSE', 1]], { items: [createItem({ code: 'KÄSE' })] }),
  ).toEqual(['KÄSE;1']);
});

it('escapes a code that a spreadsheet would evaluate', () => {
  expect(
    listLines([['=1+1', 1]], { items: [createItem({ code: '=1+1' })] }),
  ).toEqual(["'=1+1;1"]);
});

it.each([
  ['with no master', { items: [] }, /^This file uses the item master's codes/],
  [
    'that the trial truncated',
    { omittedEntryCount: 1 },
    /^The trial exports only the first 25 entries/,
  ],
])('rejects a count %s', (_title, dataset, expectedText) => {
  expect(getRejectionText(() => draftList([['GUM', 1]], dataset))).toMatch(
    expectedText,
  );
});
