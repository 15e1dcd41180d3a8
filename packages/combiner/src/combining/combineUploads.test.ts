import fc from 'fast-check';

import { createRecord, createUpload } from '../../test/factories';
import { groupRows, sumQuantities } from '../collections';
import { combineUploads, listRecordsOldestFirst } from './combineUploads';
import { CONFLICT_RESOLVERS } from './conflicts';

function combineAll(uploads, resolveConflict = () => []) {
  return combineUploads(uploads, {
    isAccepted: () => true,
    isExcluded: () => false,
    resolveConflict,
  });
}

function listCodes(count) {
  return listRecordsOldestFirst(count).map(record => record.code);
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
    const count = combineAll([first, second, third], CONFLICT_RESOLVERS.add);
    expect(listCodes(count)).toEqual(['X', 'Z', 'Y', 'W']);
  });

  it('takes the side counted last as the latest, whichever was exported last', () => {
    const count = combineAll([first, second, third], CONFLICT_RESOLVERS.latest);
    expect(listCodes(count)).toEqual(['Y', 'W']);
  });

  it('finds a conflict between sections that differ only in letter case', () => {
    const lowerCase = createUpload('d2', 20, [
      createRecord('Y', 3, { area: 'a1', section: 's1' }),
    ]);
    expect(combineAll([first, lowerCase]).conflicts).toMatchObject([
      { area: 'A1', section: 'S1' },
    ]);
  });

  it('finds a conflict between two counts of one device', () => {
    const recount = createUpload('d2', 40, [createRecord('Y', 35)]);
    expect(combineAll([second, recount]).conflicts).toHaveLength(1);
  });

  it('adds summarized exports from two devices without a conflict', () => {
    const uploads = ['d1', 'd2'].map(deviceId =>
      createUpload(deviceId, 10, [createRecord('X', 1)], 'summarized'),
    );
    expect(listCodes(combineAll(uploads))).toEqual(['X', 'X']);
  });
});

it('keeps identical records of one export, in their order', () => {
  const records = [
    createRecord('X', 1),
    createRecord('Y', 1, { section: 'S2' }),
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

  it('is independent of the order and repetition of arrival', () => {
    const arrivalsArbitrary = fc.array(uploadArbitrary).chain(uploads => {
      const repeated = [...uploads, ...uploads.map(upload => ({ ...upload }))];
      return fc.tuple(
        fc.constant(uploads),
        fc.shuffledSubarray(repeated, { minLength: repeated.length }),
      );
    });
    fc.assert(
      fc.property(arrivalsArbitrary, ([uploads, shuffledUploads]) => {
        const { latest } = CONFLICT_RESOLVERS;
        expect(combineAll(shuffledUploads, latest)).toEqual(
          combineAll(uploads, latest),
        );
      }),
    );
  });

  it('exports exactly the records that it totals', () => {
    fc.assert(
      fc.property(fc.array(uploadArbitrary), uploads => {
        const count = combineAll(uploads, CONFLICT_RESOLVERS.latest);
        expect(new Set(listRecordsOldestFirst(count))).toEqual(
          new Set(count.pages.flat()),
        );
      }),
    );
  });

  /** Each step adds an entry, may delete the oldest, and exports. */
  function simulateCount(steps, startMinute) {
    const records = [];
    const uploads = steps.map(
      ({ code, fields, deletesOldest, mode }, index) => {
        const minute = startMinute + index;
        if (deletesOldest && records.length > 1) records.shift();
        records.push(createRecord(code, minute, fields));
        const isDetailed = mode === 'detailed' || index === steps.length - 1;
        if (isDetailed) return createUpload('d1', minute, records);
        const summaries = Array.from(
          groupRows(records, record => record.code).values(),
          group => ({
            ...group[0],
            quantity: sumQuantities(group),
          }),
        );
        return createUpload('d1', minute, summaries, mode);
      },
    );
    return { uploads, records };
  }

  it('totals what a device held at the end of each count, however often it exported', () => {
    const stepsArbitrary = fc.array(
      fc.record({
        code: codeArbitrary,
        fields: fieldsArbitrary,
        deletesOldest: fc.boolean(),
        mode: modeArbitrary,
      }),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(fc.array(stepsArbitrary, { maxLength: 3 }), stepLists => {
        const counts = stepLists.map((steps, index) =>
          simulateCount(steps, index * 100),
        );
        const { pages } = combineAll(
          counts.flatMap(count => count.uploads),
          CONFLICT_RESOLVERS.add,
        );
        expect(sumQuantities(pages.flat())).toBe(
          sumQuantities(counts.flatMap(count => count.records)),
        );
      }),
    );
  });
});
