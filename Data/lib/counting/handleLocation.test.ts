import { countLines, OATS } from '../../test/countLines';
import { createEntry, createItem } from '../../test/factories';
import { getSectionKey } from '../plan/sectionKey';

it.each([
  ['S9', 'S10'],
  ['0104', '0105'],
  ['0999', '1000'],
  ['2-09', '2-10'],
])('advances section %s to %s', (currentSection, expectedSection) => {
  expect(countLines(['/'], { currentSection }).settings.currentSection).toBe(
    expectedSection,
  );
});

it('rejects advancing a section that ends in no number', () => {
  expect(countLines(['/'], { currentSection: 'DELI' })).toMatchObject({
    settings: { currentSection: 'DELI' },
    reasons: [expect.stringContaining('DELI')],
  });
});

it('gives a name the letter case of the existing entries', () => {
  const entries = [createEntry({ area: 'Back', section: 'Top' })];
  const inputs = [
    { field: 'area', text: ' BACK ' },
    { field: 'section', text: 'top' },
  ];
  expect(countLines(inputs, { entries }).settings).toMatchObject({
    currentArea: 'Back',
    currentSection: 'Top',
  });
});

it('says that a section already has entries', () => {
  const entries = [createEntry({ section: 'S2' })];
  expect(
    countLines([{ field: 'section', text: 'S2' }], { entries }).messages,
  ).toEqual(['A1/S2 already has entries']);
});

it('requests attention when the next section already has entries', () => {
  const entries = [createEntry({ section: 'S2' })];
  expect(countLines(['/'], { entries }).feedbackLevels).toEqual(['attention']);
});

it.each(['FREEZER', 'Café'])(
  'says that %s will not fit an ASC export',
  text => {
    expect(countLines([{ field: 'area', text }]).messages).toEqual([
      `Area ${text} will not fit an ASC export`,
    ]);
  },
);

it('rejects a name that ends in 8 digits as a scanned product', () => {
  expect(countLines([{ field: 'section', text: 'S04252614' }])).toMatchObject({
    settings: { currentSection: 'S1' },
    rejectedTexts: ['S04252614'],
  });
});

it('rejects a name longer than 30 characters', () => {
  expect(countLines([{ field: 'area', text: 'A'.repeat(31) }]).reasons).toEqual(
    ['Area can have up to 30 characters'],
  );
});

it('rejects a pending item when the section changes', () => {
  expect(countLines([OATS, '/', '5'], { defaultQtyOne: false })).toMatchObject({
    counts: [],
    rejectedTexts: [OATS],
  });
});

it('keeps a pending item when the same section is typed again', () => {
  const inputs = [OATS, { field: 'section', text: 'S1' }, '5'];
  expect(countLines(inputs, { defaultQtyOne: false }).counts).toEqual([
    [OATS, 5],
  ]);
});

describe('an item code in the Section field', () => {
  const items = ['SKU-4471B', '4011', '205', '0004046', '0000104'].map(code =>
    createItem({ code }),
  );

  it.each([
    ['SKU-4471B', 'S1', 'error'],
    ['4011', '4011', 'attention'],
    ['4046', '4046', 'attention'],
    ['205', '205', 'location'],
    ['0104', '0104', 'location'],
  ])(
    '%s leaves section %s, with the %s sound',
    (text, currentSection, level) => {
      expect(countLines([{ field: 'section', text }], { items })).toMatchObject(
        {
          settings: { currentSection },
          feedbackLevels: [level],
        },
      );
    },
  );
});

it("warns when the next section's own shelf tag is scanned as an item", () => {
  expect(countLines(['0105'], { currentSection: '0104' })).toMatchObject({
    feedbackLevels: ['attention'],
    messages: [
      '0105 was taken as an item, but is also the name of the next section',
    ],
  });
});

it('does not warn about a listed code that is also the next section', () => {
  const options = {
    currentSection: '4010',
    items: [createItem({ code: '4011' })],
  };
  expect(countLines(['4011'], options).feedbackLevels).toEqual(['success']);
});

describe('a location tag', () => {
  it.each([
    ['keyed', '/2/205'],
    ["scanned with the scanner's prefix", ']C0/2/205'],
    [
      'scanned into Area with that prefix',
      { field: 'area', text: ']C0/2/205' },
    ],
    ['scanned into Area', { field: 'area', text: '/2/205' }],
    ['scanned into Section', { field: 'section', text: '/2/205' }],
  ])('sets the first area and section when it is %s', (_title, input) => {
    expect(
      countLines([input, OATS], { currentArea: '', currentSection: '' }),
    ).toMatchObject({
      entries: [{ area: '2', section: '205' }],
      feedbackLevels: ['location', 'success'],
    });
  });

  it.each([
    '/5',
    '/2/',
    '/2/205/',
    '//2/205',
    '/ /205',
    '/2/2052.49*24',
    `/A1/${'S'.repeat(31)}`,
  ])('rejects the malformed %s, and lists nothing', text => {
    expect(countLines([text])).toMatchObject({
      settings: { currentArea: 'A1', currentSection: 'S1' },
      feedbackLevels: ['error'],
      rejectedTexts: [],
    });
  });

  it('lists the barcode that followed it without Enter', () => {
    expect(countLines([`/2/205${OATS}`])).toMatchObject({
      settings: { currentSection: 'S1' },
      rejectedTexts: [`/2/205${OATS}`],
    });
  });
});

describe('on a paired device', () => {
  const options = {
    plan: [
      { area: 'A1', firstSection: 'S1', lastSection: 'S3', description: '' },
    ],
    countedSections: [
      {
        deviceName: 'Ben',
        sectionKeys: [getSectionKey({ area: 'a1', section: 's03' })],
      },
    ],
  };

  it.each([
    ['/A1/S02', [], 'location'],
    ['/A1/S3', ['Ben has already counted A1/S3'], 'attention'],
    ['/A1/S4', ['A1/S4 is not in the plan'], 'attention'],
  ])('enters %s with the warnings %j', (tag, messages, level) => {
    expect(countLines([tag, OATS], options)).toMatchObject({
      messages,
      feedbackLevels: [level, 'success'],
      entries: [{ section: tag.split('/')[2] }],
    });
  });

  it('warns once about a section that this device has entries in', () => {
    const entries = [createEntry({ section: 'S3' })];
    expect(countLines(['/A1/S3'], { ...options, entries }).messages).toEqual([
      'A1/S3 already has entries',
    ]);
  });

  it('does not warn about an area that has no section yet', () => {
    const inputs = [{ field: 'area', text: 'B' }];
    expect(
      countLines(inputs, { ...options, currentSection: '' }).messages,
    ).toEqual([]);
  });
});
