import {
  answerAll,
  combineAll,
  getOutcome,
  markAsFile,
} from '../../test/combineAll';
import { createRecord, createUpload } from '../../test/factories';
import { listOpenQuestions } from './combineUploads';
import { createAnswer } from './questions';

const HOUR = 60;
const X = createRecord('X', 1, { quantity: 10 });
const Y = createRecord('Y', 15, { section: 'S2', quantity: 7 });
const EDITED_X = { ...X, quantity: 4 };
const SENT_X = createUpload('d1', 10, [X]);

describe.each([
  ['an edit', [SENT_X, createUpload('d1', 5, [EDITED_X])], 10, 4],
  [
    'a new entry',
    [SENT_X, createUpload('d1', 5, [X, createRecord('Z', 3)])],
    10,
    11,
  ],
  [
    'a deletion',
    [createUpload('d1', 30, [X, Y]), createUpload('d1', 20, [X])],
    17,
    10,
  ],
  [
    'two edits',
    [
      SENT_X,
      createUpload('d1', 5, [{ ...X, quantity: 9 }]),
      createUpload('d1', 3, [EDITED_X]),
    ],
    10,
    4,
  ],
  [
    'an edit, in files',
    [createUpload('d1', -HOUR, [EDITED_X]), SENT_X].map(markAsFile),
    10,
    4,
  ],
  [
    'a new entry, in files',
    [SENT_X, createUpload('d1', 5, [X, createRecord('Z', -HOUR)])].map(
      markAsFile,
    ),
    10,
    11,
  ],
  [
    'an edit, in summaries',
    [
      createUpload('d1', 10, [X], 'summarized'),
      createUpload('d1', -HOUR, [EDITED_X], 'summarized'),
    ].map(markAsFile),
    10,
    4,
  ],
])(
  'an exportedAt that went back before %s',
  (_description, uploads, quantityBefore, quantityAfter) => {
    it('asks one question, and holds the count back', () => {
      expect(getOutcome(uploads)).toEqual([['lateUpload'], 0]);
    });

    it.each([
      [true, quantityBefore],
      [false, quantityAfter],
    ])('totals the answer isKept = %s', (isKept, expectedQuantity) => {
      expect(getOutcome(uploads, answerAll(uploads, isKept))).toEqual([
        [],
        expectedQuantity,
      ]);
    });
  },
);

describe('a late upload that was chosen', () => {
  const uploads = [SENT_X, createUpload('d1', 5, [EDITED_X])];
  const answers = answerAll(uploads, false);

  it('is questioned again by a newer file', () => {
    const file = markAsFile(createUpload('d1', 20, [EDITED_X, Y]));
    expect(getOutcome([...uploads, file], answers)).toEqual([
      ['lateUpload'],
      0,
    ]);
  });

  it('is the count that is kept after the device was cleared', () => {
    const allUploads = [...uploads, createUpload('d1', 20, [])];
    const [question] = listOpenQuestions(combineAll(allUploads, { answers }));
    expect(
      getOutcome(allUploads, [...answers, createAnswer(question, true)]),
    ).toEqual([[], 4]);
  });
});
