import { countLines, OATS } from '../../test/countLines';
import { createEntry, createItem } from '../../test/factories';

function scanInto(field, scannedText, typedText = '') {
  return { field, text: typedText + scannedText, scannedText };
}

describe('an unlisted code scanned into a location field', () => {
  it.each([
    ['area', { items: [createItem({ code: 'SKU-1002A' })] }],
    ['section', { entries: [createEntry({ code: 'SKU-1002A' })] }],
  ])(
    "is rejected as the %s when it resembles the store's SKUs",
    (field, options) => {
      expect(countLines([scanInto(field, 'SKU-4471B')], options)).toMatchObject(
        {
          settings: { currentArea: 'A1', currentSection: 'S1' },
          rejectedTexts: ['SKU-4471B'],
        },
      );
    },
  );

  it.each([
    ['4011', 'S1'],
    ['4011', '205'],
    ['240', '12'],
    ['SKU42', 'S1'],
    ['4011', ''],
  ])(
    'warns that %s may be a product after the section "%s"',
    (code, currentSection) => {
      expect(
        countLines([scanInto('section', code)], { currentSection }),
      ).toMatchObject({
        feedbackLevels: ['attention'],
        messages: [
          `The section is now ${code}. If that was a product, correct the section and scan it again.`,
        ],
      });
    },
  );
});

describe('a shelf tag scanned into Section', () => {
  const items = [createItem({ code: 'SKU-1002' })];
  const plan = [
    { area: 'A1', firstSection: '0101', lastSection: '0140', description: '' },
  ];

  it.each([
    ['0230', { currentSection: '0104' }],
    ['100', { currentSection: '99' }],
    ['B-2-1', { currentSection: 'A-1-12' }],
    ['SEC-0002', { currentSection: 'SEC-0001', items }],
    ['0230', { entries: [createEntry({ section: '0104' })] }],
    ['0104', { plan }],
  ])(
    'has only the location sound when %s is of a usual format, or planned',
    (name, options) => {
      expect(countLines([scanInto('section', name)], options)).toMatchObject({
        settings: { currentSection: name },
        feedbackLevels: ['location'],
      });
    },
  );

  it.each([
    ['has the format of a SKU', { items }],
    [
      'was counted as an item',
      { entries: [createEntry({ code: 'SEC-0001' })] },
    ],
  ])(
    'is accepted as the first of its format, although it %s',
    (_title, options) => {
      expect(
        countLines([scanInto('section', 'SEC-0001')], options).settings
          .currentSection,
      ).toBe('SEC-0001');
    },
  );
});

describe('a scan after a typed name without Enter', () => {
  it.each([OATS, '4011', 'AB1'])('keeps the name and lists %s there', code => {
    expect(countLines([scanInto('section', code, 'S2')])).toMatchObject({
      settings: { currentSection: 'S2' },
      rejectedScans: [{ text: code, section: 'S2' }],
    });
  });

  it('goes to the section of a location tag', () => {
    expect(
      countLines([scanInto('section', '/A2/S7', 'S1')]).settings,
    ).toMatchObject({
      currentArea: 'A2',
      currentSection: 'S7',
    });
  });
});

describe('a scan into Section that stalls', () => {
  it.each([
    ['SEC-', '0002', 'SEC-0002'],
    ['/A1', '/205', '205'],
  ])('is one shelf tag when %s precedes %s', (start, end, expectedSection) => {
    expect(
      countLines([scanInto('section', end, start)], {
        currentSection: 'SEC-0001',
      }),
    ).toMatchObject({
      settings: { currentSection: expectedSection },
      feedbackLevels: ['location'],
    });
  });

  it('does not make the start of a listed code the name', () => {
    expect(
      countLines([scanInto('section', '4471B', 'SKU-')], {
        items: [createItem({ code: 'SKU-4471B' })],
      }),
    ).toMatchObject({
      settings: { currentSection: 'S1' },
      rejectedTexts: ['SKU-4471B'],
    });
  });
});

it.each(['/', '//5', '*24', '+5', '--', '2.49*24'])(
  'does not take the keys %s as a name',
  text => {
    expect(countLines([{ field: 'section', text }])).toMatchObject({
      settings: { currentSection: 'S1' },
      reasons: [`${text} is not a name. Key it again.`],
    });
  },
);

it.each(['-1', '1/2', '2.1', 'B+C', 'SKU42'])(
  'takes the typed name %s',
  text => {
    expect(countLines([{ field: 'section', text }])).toMatchObject({
      settings: { currentSection: text },
      feedbackLevels: ['location'],
    });
  },
);
