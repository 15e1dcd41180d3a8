import { countLines, OATS } from '../../test/countLines';
import { createEntry } from '../../test/factories';
import { DEFAULT_SETTINGS } from '../schema';
import { INITIAL_COUNTING_STATE } from './countingState';
import { advanceSection } from './handleLocation';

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

it('spells a name as the existing entries do', () => {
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
  const { outcomes } = advanceSection(INITIAL_COUNTING_STATE, {
    settings: { ...DEFAULT_SETTINGS, currentArea: 'A1', currentSection: 'S1' },
    pages: [[createEntry({ section: 'S2' })]],
  });
  expect(outcomes).toContainEqual({ kind: 'requestAttention' });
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
    rejectedTexts: [OATS, '5'],
  });
});

it('keeps a pending item when the same section is typed again', () => {
  const inputs = [OATS, { field: 'section', text: 'S1' }, '5'];
  expect(countLines(inputs, { defaultQtyOne: false }).counts).toEqual([
    [OATS, 5],
  ]);
});
