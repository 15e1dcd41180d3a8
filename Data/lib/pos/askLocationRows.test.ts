import { createEntry } from '../../test/factories';
import {
  COUNTED_IN_FULL,
  draftFile,
  fillLines,
  FIRST_TWO_COLUMNS,
  getOpenQuestion,
} from './test/fillExport';

it('fills in every location when they are in one store', () => {
  const lines = ['Code,Stock,Location', 'OATS,1,A1', 'RICE,2,B4'];
  const { options } = draftFile(
    lines.join('\n'),
    FIRST_TWO_COLUMNS,
  ).questions.at(-1);
  const selections = { ...FIRST_TWO_COLUMNS, location: options[0].value };
  expect(fillLines(lines, selections, COUNTED_IN_FULL)).toEqual([
    lines[0],
    'OATS,7,A1',
    'RICE,0,B4',
  ]);
});

it('takes more than 50 locations as shelves when no code repeats', () => {
  const rows = Array.from(
    { length: 51 },
    (_, index) => `ITEM${index},1,A${index}`,
  );
  expect(
    getOpenQuestion(
      ['Code,Stock,Location', ...rows].join('\n'),
      FIRST_TWO_COLUMNS,
    ),
  ).toBeNull();
});

describe('with a store column of an unknown name', () => {
  const header = 'Code,Stock,Marka,Sklep';
  const distinctCodeLines = [header, 'OATS,1,A,North', 'RICE,3,A,South'];
  const repeatedCodeLines = [
    header,
    ...Array.from({ length: 30 }, (_, index) => `ITEM${index},1,A,North`),
    'OATS,1,B,North',
    'oats,2,B,South',
    'RICE,3,B,South',
  ];

  it.each([
    ['the rows of one code differ', repeatedCodeLines, {}],
    [
      'a counted row and one to be zeroed differ',
      distinctCodeLines,
      COUNTED_IN_FULL,
    ],
  ])('offers the column in which %s', (_title, lines, dataset) => {
    expect(
      getOpenQuestion(lines.join('\n'), FIRST_TWO_COLUMNS, dataset),
    ).toEqual(['storeColumn', { code: 'posFile.noStoreColumn' }, 'Sklep']);
  });

  it.each([
    ['a code repeats', repeatedCodeLines, 'OATS,7,B,North'],
    ['no code repeats', distinctCodeLines, 'OATS,7,A,North'],
  ])(
    "does not zero another store's row when %s",
    (_title, lines, expectedRow) => {
      const selections = {
        ...FIRST_TWO_COLUMNS,
        storeColumn: '3',
        store: 'North',
      };
      expect(fillLines(lines, selections, COUNTED_IN_FULL)).toEqual([
        header,
        expectedRow,
      ]);
    },
  );

  it('zeroes that row when the file is of one store', () => {
    const selections = { ...FIRST_TWO_COLUMNS, storeColumn: '-1' };
    expect(fillLines(distinctCodeLines, selections, COUNTED_IN_FULL)).toContain(
      'RICE,0,A,South',
    );
  });

  it('asks nothing when no code repeats and no row is zeroed', () => {
    expect(
      getOpenQuestion(distinctCodeLines.join('\n'), FIRST_TWO_COLUMNS),
    ).toBeNull();
  });
});

it('asks for the location column when the counted rows are under two stores', () => {
  const entries = ['OATS', 'TEA'].map(code => createEntry({ code }));
  expect(
    getOpenQuestion(
      'Code,Stock,Sklep\nOATS,1,North\nTEA,1,South\nRICE,1,South',
      FIRST_TWO_COLUMNS,
      { ...COUNTED_IN_FULL, entries },
    ),
  ).toEqual(['storeColumn', { code: 'posFile.noStoreColumn' }, 'Sklep']);
});

it('asks for no location when the written rows are all of one store', () => {
  expect(
    getOpenQuestion(
      'Code,Stock,Sklep\nOATS,1,North\nRICE,1,North\nOTHER,1,South',
      FIRST_TWO_COLUMNS,
      COUNTED_IN_FULL,
    ),
  ).toBeNull();
});

it('does not offer a column of decimal numbers as the location', () => {
  expect(
    getOpenQuestion(
      'Code,Stock,Waga\nOATS,1,0.75\nRICE,1,2',
      FIRST_TWO_COLUMNS,
      COUNTED_IN_FULL,
    ),
  ).toBeNull();
});

describe('with shelves under Location, and stores in another column', () => {
  const rows = ['OATS,1,A1,North', 'RICE,3,A1,South', 'TEA,3,B4,South'];
  const header = 'Code,Stock,Location,Sklep';

  it.each([' all 2', 'A1'])(
    'offers the column of stores after the location "%s"',
    location => {
      expect(
        getOpenQuestion(
          [header, ...rows].join('\n'),
          { ...FIRST_TWO_COLUMNS, location },
          COUNTED_IN_FULL,
        ),
      ).toEqual(['storeColumn', { code: 'posFile.noStoreColumn' }, 'Sklep']);
    },
  );

  it("does not zero another store's row", () => {
    const selections = {
      ...FIRST_TWO_COLUMNS,
      location: ' all 2',
      storeColumn: '3',
      store: 'North',
    };
    expect(fillLines([header, ...rows], selections, COUNTED_IN_FULL)).toEqual([
      header,
      'OATS,7,A1,North',
    ]);
  });

  it('asks for the store at once when its column is named Store', () => {
    expect(
      getOpenQuestion(['Code,Stock,Location,Store', ...rows].join('\n'), {
        ...FIRST_TWO_COLUMNS,
        location: ' all 2',
      })[0],
    ).toBe('store');
  });
});

it('asks for the store again when its column changes after the answer All', () => {
  const content = 'Code,Stock,Regal,Sklep\nOATS,1,A1,North\nRICE,3,B4,South';
  const selections = {
    ...FIRST_TWO_COLUMNS,
    storeColumn: '2',
    store: ' all 2',
  };
  expect(getOpenQuestion(content, selections, COUNTED_IN_FULL)).toBeNull();
  expect(
    getOpenQuestion(
      content,
      { ...selections, storeColumn: '3' },
      COUNTED_IN_FULL,
    )[0],
  ).toBe('store');
});

it('asks for the store among more than 50 when no code repeats', () => {
  const rows = Array.from(
    { length: 51 },
    (_, index) => `ITEM${index},1,S${index}`,
  );
  expect(
    getOpenQuestion(
      ['Code,Stock,Store', ...rows].join('\n'),
      FIRST_TWO_COLUMNS,
    )?.[0],
  ).toBe('store');
});

it('offers no other column when one is named Store', () => {
  expect(
    getOpenQuestion(
      'Code,Stock,Store,Marka\nOATS,1,North,A\nRICE,1,North,B\nRICE,1,South,B',
      { ...FIRST_TWO_COLUMNS, store: 'North' },
      COUNTED_IN_FULL,
    ),
  ).toBeNull();
});

it('asks for no location when the unknown column has more than 50 values', () => {
  const rows = Array.from(
    { length: 49 },
    (_, index) => `ITEM${index},1,${index}`,
  );
  expect(
    getOpenQuestion(
      ['Code,Stock,Marka', 'OATS,1,A', 'RICE,1,B', ...rows].join('\n'),
      FIRST_TWO_COLUMNS,
      COUNTED_IN_FULL,
    ),
  ).toBeNull();
});

it('asks for no location when the rows of a code differ only in their stock', () => {
  expect(
    getOpenQuestion(
      'Code,Stock,Marka\nOATS,1,A\nOATS,2,A\nRICE,1,B',
      FIRST_TWO_COLUMNS,
    ),
  ).toBeNull();
});

it('lists, and does not zero, an uncounted item that has several rows', () => {
  expect(
    draftFile(
      'Code,Stock,Sklep\nRICE,1,North\nRICE,2,South',
      { ...FIRST_TWO_COLUMNS, storeColumn: '-1' },
      COUNTED_IN_FULL,
    ).file,
  ).toMatchObject({
    rowCount: 0,
    ambiguousLines: [{ code: 'RICE', quantity: 0 }],
  });
});
