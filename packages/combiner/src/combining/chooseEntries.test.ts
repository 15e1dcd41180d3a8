import { answerAll, getOutcome, markAsFile } from '../../test/combineAll';
import { createRecord, createUpload } from '../../test/factories';

const HOUR = 60;
const DAY = 24 * HOUR;
const OLD = createRecord('OLD', -DAY, { section: 'S9', quantity: 500 });
const X = createRecord('X', 1, { quantity: 10 });
const Y = createRecord('Y', 15, { section: 'S2', quantity: 7 });
const EDITED_X = { ...X, quantity: 4 };
const SENT_X = createUpload('d1', 10, [X]);

describe.each([
  [
    "the last store's entries on a device",
    [createUpload('d1', 10, [OLD, X])],
    'beforeGap',
    10,
    510,
  ],
  [
    "last week's file of another device",
    [SENT_X, markAsFile(createUpload('d2', -DAY, [OLD]))],
    'beforeGap',
    10,
    510,
  ],
  [
    'a section that was deleted and recounted under another name',
    [SENT_X, createUpload('d1', 20, [Y])],
    'cleared',
    7,
    17,
  ],
  [
    'an empty upload after a full one',
    [SENT_X, createUpload('d1', 20, [])],
    'cleared',
    0,
    10,
  ],
  [
    'a file that is older than an empty upload',
    [createUpload('d1', 20, []), markAsFile(SENT_X)],
    'cleared',
    0,
    10,
  ],
  [
    'an empty upload after the clock was set back',
    [SENT_X, createUpload('d1', -HOUR, [])],
    'unordered',
    0,
    10,
  ],
  [
    'a newer summary that differs',
    [SENT_X, createUpload('d1', 20, [X, Y], 'summarized')],
    'newerSummary',
    10,
    17,
  ],
  [
    'a summary that shares a product with another device',
    [SENT_X, createUpload('d2', 20, [createRecord('x', 5)], 'summarized')],
    'overlappingSummary',
    10,
    11,
  ],
  [
    'a summary from after the clock was set back',
    [SENT_X, markAsFile(createUpload('d1', -HOUR, [X, Y], 'summarized'))],
    'newerSummary',
    10,
    17,
  ],
  [
    'a summary that spans a gap',
    [createUpload('d1', 10, [OLD, X], 'summarized')],
    'beforeGap',
    0,
    510,
  ],
])('%s', (_description, uploads, kind, quantityWithout, quantityWith) => {
  it('asks one question, and holds the entries back', () => {
    expect(getOutcome(uploads)).toEqual([[kind], quantityWithout]);
  });

  it.each([
    [true, quantityWith],
    [false, quantityWithout],
  ])('totals the answer isKept = %s', (isKept, expectedQuantity) => {
    expect(getOutcome(uploads, answerAll(uploads, isKept))).toEqual([
      [],
      expectedQuantity,
    ]);
  });
});

it.each([
  [
    'a connection test before the count',
    [createUpload('d1', 0, []), SENT_X],
    10,
  ],
  [
    'a pause of exactly 8 hours',
    [createUpload('d1', DAY, [X, createRecord('Y', 1 + 8 * HOUR)])],
    11,
  ],
  [
    'shifts that together last over 8 hours',
    [6, 12, 18].map(hour =>
      createUpload(`d${hour}`, DAY, [
        createRecord('X', hour * HOUR, { section: `S${hour}` }),
      ]),
    ),
    3,
  ],
  [
    "a summary with none of another device's products",
    [SENT_X, createUpload('d2', 20, [Y], 'summarized')],
    17,
  ],
  [
    'two uploads that were reordered',
    [createUpload('d1', 20, [X, Y]), SENT_X],
    17,
  ],
  [
    'reordered edits of a sender whose exportedAt always increases',
    [SENT_X, { ...createUpload('d1', 5, [EDITED_X]), isOrdered: true }],
    10,
  ],
  [
    'an older file that is added late',
    [SENT_X, markAsFile(createUpload('d1', 5, [EDITED_X]))],
    10,
  ],
  [
    'the same entries after the clock was set back',
    [SENT_X, createUpload('d1', -HOUR, [X])],
    10,
  ],
  [
    'files whose exportedAt increased while the clock was set back',
    [SENT_X, createUpload('d1', 11, [X, createRecord('Z', -HOUR)])].map(
      markAsFile,
    ),
    11,
  ],
  [
    'a clock that was set back, once it has caught up',
    [SENT_X, createUpload('d1', -HOUR, [X, Y]), createUpload('d1', 20, [X, Y])],
    17,
  ],
  [
    'an older summary',
    [createUpload('d1', 10, [X], 'summarized'), createUpload('d1', 20, [X, Y])],
    17,
  ],
  [
    'a newer summary that is equal',
    [SENT_X, createUpload('d1', 20, [{ ...X, code: 'x' }], 'summarized')],
    10,
  ],
])('asks nothing about %s', (_description, uploads, expectedQuantity) => {
  expect(getOutcome(uploads)).toEqual([[], expectedQuantity]);
});

it("asks once about last week's file of a device that counts tonight", () => {
  const uploads = [SENT_X, markAsFile(createUpload('d1', -DAY, [OLD]))];
  expect(getOutcome(uploads)).toEqual([['beforeGap'], 10]);
  expect(getOutcome(uploads, answerAll(uploads, false))).toEqual([[], 10]);
});

it("keeps an answer about a gap through the device's later uploads", () => {
  const first = createUpload('d1', 10, [OLD, X]);
  const second = createUpload('d1', 20, [OLD, X, Y]);
  expect(getOutcome([first, second], answerAll([first], false))).toEqual([
    [],
    17,
  ]);
});

it('asks again when entries that were left out are continued', () => {
  const uploads = [SENT_X, createUpload('d2', -DAY, [OLD])];
  const continued = createUpload('d2', 9 - DAY, [
    OLD,
    createRecord('Z', 5 - DAY),
  ]);
  expect(
    getOutcome([...uploads, continued], answerAll(uploads, false)),
  ).toEqual([['beforeGap'], 10]);
});

describe('a clock that was set back between two counts', () => {
  const laterCount = createUpload('d1', -50, [
    createRecord('Y', -55, { section: 'S2' }),
  ]);

  it('asks about both when both were sent', () => {
    expect(getOutcome([SENT_X, laterCount])).toEqual([
      ['unordered', 'unordered'],
      0,
    ]);
  });

  it('asks about both files when one count spans the export of the other', () => {
    const files = [
      createUpload('d1', 20, [X, Y]),
      createUpload('d1', 10, [createRecord('Z', 5)]),
    ].map(markAsFile);
    expect(getOutcome(files)).toEqual([['cleared', 'unordered'], 0]);
  });

  it('asks about the first once the file of the second is kept', () => {
    const uploads = [SENT_X, markAsFile(laterCount)];
    expect(getOutcome(uploads, answerAll(uploads, true))).toEqual([
      ['unordered'],
      1,
    ]);
  });
});
