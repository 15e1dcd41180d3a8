import fc from 'fast-check';

import { runToCompletion } from '@shelftally/data/batchJob';

import { combineAll } from '../../test/combineAll';
import { createRecord, createUpload } from '../../test/factories';
import { sortOldestFirst } from '../exports/sortOldestFirst';
import { CONFLICT_RESOLVERS } from './conflicts';
import { createAnswer } from './questions';

function listCodes(count) {
  return runToCompletion(sortOldestFirst(count.pages))
    .flat()
    .map(record => record.code);
}

describe('conflicts', () => {
  const first = createUpload('d1', 30, [
    createRecord('X', 1),
    createRecord('W', 4, { section: 'S2' }),
  ]);
  const second = createUpload('d2', 20, [createRecord('Y', 3)]);
  const third = createUpload('d3', 25, [createRecord('Z', 2)]);

  it('omits an undecided section and counts the others', () => {
    expect(listCodes(combineAll([first, second]))).toEqual(['W']);
  });

  it('adds all sides, oldest record first', () => {
    const count = combineAll([first, second, third], {
      resolveConflict: CONFLICT_RESOLVERS.add,
    });
    expect(listCodes(count)).toEqual(['X', 'Z', 'Y', 'W']);
  });

  it('takes the side counted last as the latest, whichever was exported last', () => {
    const count = combineAll([first, second, third], {
      resolveConflict: CONFLICT_RESOLVERS.latest,
    });
    expect(listCodes(count)).toEqual(['Y', 'W']);
  });

  it("takes a device's later count as the latest, although its clock was set back", () => {
    const uploads = [
      createUpload('d1', 10, [createRecord('X', 1)]),
      createUpload('d1', 11, [createRecord('Y', -50)]),
    ];
    const count = combineAll(uploads, {
      answers: combineAll(uploads).questions.map(question =>
        createAnswer(question, true),
      ),
      resolveConflict: CONFLICT_RESOLVERS.latest,
    });
    expect(listCodes(count)).toEqual(['Y']);
  });

  it('takes every form of the section name in the latest count', () => {
    const recount = createUpload('d2', 60, [
      createRecord('Y', 50),
      createRecord('W', 51, { section: 'S01' }),
    ]);
    const count = combineAll(
      [createUpload('d1', 10, [createRecord('X', 1)]), recount],
      {
        resolveConflict: CONFLICT_RESOLVERS.latest,
      },
    );
    expect(listCodes(count)).toEqual(['Y', 'W']);
  });

  it.each([
    ['a1', 's1'],
    ['A1', 'S01'],
    ['A 1', 'S-1'],
  ])('finds a conflict between A1/S1 and %s/%s', (area, section) => {
    const other = createUpload('d2', 20, [
      createRecord('Y', 3, { area, section }),
    ]);
    expect(combineAll([first, other]).conflicts).toMatchObject([
      { area: 'A1', section: 'S1' },
    ]);
  });

  it('finds no conflict between two paddings of a section name within one count', () => {
    const upload = createUpload('d1', 20, [
      createRecord('X', 1),
      createRecord('Y', 2, { section: 'S01' }),
    ]);
    expect(listCodes(combineAll([upload]))).toEqual(['X', 'Y']);
  });

  it('finds a conflict between two kept counts of one device', () => {
    const uploads = [second, createUpload('d2', 40, [createRecord('Y', 35)])];
    const answers = [createAnswer(combineAll(uploads).questions[0], true)];
    expect(combineAll(uploads, { answers }).conflicts).toHaveLength(1);
  });

  it('adds kept summaries of two devices without a conflict', () => {
    const uploads = ['d1', 'd2'].map(deviceId =>
      createUpload(deviceId, 10, [createRecord('X', 1)], 'summarized'),
    );
    const answers = combineAll(uploads).questions.map(question =>
      createAnswer(question, true),
    );
    expect(listCodes(combineAll(uploads, { answers }))).toEqual(['X', 'X']);
  });
});

it('keeps identical records of one export, in their order', () => {
  const records = [
    createRecord('X', 1),
    createRecord('Y', 1),
    createRecord('X', 1),
  ];
  expect(listCodes(combineAll([createUpload('d1', 5, records)]))).toEqual([
    'X',
    'Y',
    'X',
  ]);
});

describe('properties', () => {
  const codeArbitrary = fc.constantFrom('X', 'Y', 'Z');
  const modeArbitrary = fc.constantFrom('detailed', 'summarized');
  const fieldsArbitrary = fc.record({
    section: fc.constantFrom('S1', 's1', 'S2'),
    quantity: fc.integer({ min: 1, max: 9 }),
  });
  const recordArbitrary = fc
    .tuple(codeArbitrary, fc.nat(5), fieldsArbitrary)
    .map(values => createRecord(...values));
  const uploadArbitrary = fc
    .tuple(
      fc.constantFrom('d1', 'd2'),
      fc.nat(2),
      fc.array(recordArbitrary, { maxLength: 3 }),
      modeArbitrary,
    )
    .map(values => createUpload(...values));

  function listFileRecords(uploads) {
    const files = uploads.map(upload => ({ ...upload, receivedAt: 0 }));
    return combineAll(files, {
      source: 'file',
      resolveConflict: CONFLICT_RESOLVERS.latest,
    }).pages;
  }

  it('is independent of the order and repetition of files', () => {
    const arrivalsArbitrary = fc.array(uploadArbitrary).chain(uploads => {
      const repeated = [...uploads, ...uploads.map(upload => ({ ...upload }))];
      return fc.tuple(
        fc.constant(uploads),
        fc.shuffledSubarray(repeated, { minLength: repeated.length }),
      );
    });
    fc.assert(
      fc.property(arrivalsArbitrary, ([uploads, shuffledUploads]) => {
        expect(listFileRecords(shuffledUploads)).toEqual(
          listFileRecords(uploads),
        );
      }),
    );
  });
});
