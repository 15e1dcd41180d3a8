import {
  createRecord,
  createRecords,
  createUpload,
} from '../../test/factories';
import { classifyUploads } from './classifyUploads';

const X = createRecord('X', 1);
const Y = createRecord('Y', 2);

function getStatuses(uploads, { excluded = [], isAccepted = true } = {}) {
  const results = classifyUploads(uploads, {
    isAccepted: () => isAccepted,
    isExcluded: id => excluded.some(upload => upload.id === id),
  });
  return uploads.map(
    ({ id }) => results.find(({ upload }) => upload.id === id).status,
  );
}

describe('detailed exports', () => {
  it('replaces an export that shares a record with a later one', () => {
    const uploads = [
      createUpload('d1', 10, [X]),
      createUpload('d1', 20, [X, Y]),
    ];
    expect(getStatuses(uploads)).toEqual(['replaced', 'counted']);
  });

  it('identifies a record whose quantity and section were edited', () => {
    const edited = { ...X, quantity: 9, section: 'S2' };
    const uploads = [
      createUpload('d1', 10, [X]),
      createUpload('d1', 20, [edited]),
    ];
    expect(getStatuses(uploads)).toEqual(['replaced', 'counted']);
  });

  it('counts both exports of a device that was cleared in between', () => {
    const uploads = [
      createUpload('d1', 10, [X]),
      createUpload('d1', 20, [createRecord('X', 15)]),
    ];
    expect(getStatuses(uploads)).toEqual(['counted', 'counted']);
  });

  it('distinguishes records with equal createdAt by their code', () => {
    const uploads = [
      createUpload('d1', 10, [X]),
      createUpload('d1', 20, [{ ...X, code: 'Y' }]),
    ];
    expect(getStatuses(uploads)).toEqual(['counted', 'counted']);
  });

  it('counts equal records from two devices', () => {
    const uploads = [createUpload('d1', 10, [X]), createUpload('d2', 20, [X])];
    expect(getStatuses(uploads)).toEqual(['counted', 'counted']);
  });

  it.each([
    [
      [10, 20, 30],
      ['replaced', 'replaced', 'counted'],
    ],
    [
      [10, 30, 20],
      ['replaced', 'counted', 'replaced'],
    ],
    [
      [20, 10, 30],
      ['replaced', 'replaced', 'counted'],
    ],
  ])(
    'counts only the latest of a chain exported at %j',
    (minutes, expected) => {
      const uploads = [[X], [X, Y], [Y]].map((records, index) =>
        createUpload('d1', minutes[index], records),
      );
      expect(getStatuses(uploads)).toEqual(expected);
    },
  );

  it('counts a later export that deletions reduced to its first 25 entries', () => {
    const uploads = [
      createUpload('d1', 50, createRecords(30)),
      createUpload('d1', 60, createRecords(25)),
    ];
    expect(getStatuses(uploads)).toEqual(['replaced', 'counted']);
  });

  it('prefers the longer export at equal exportedAt', () => {
    const uploads = [
      createUpload('d1', 10, [X]),
      createUpload('d1', 10, [X, Y]),
    ];
    expect(getStatuses(uploads)).toEqual(['replaced', 'counted']);
  });
});

describe('summarized exports', () => {
  it.each([5, 20])(
    'omits a summary exported at %d that overlaps a detailed export',
    minute => {
      const uploads = [
        createUpload('d1', 10, [X]),
        createUpload('d1', minute, [X], 'summarized'),
      ];
      expect(getStatuses(uploads)).toEqual(['counted', 'overlapsDetailed']);
    },
  );

  it('omits a summary whose earliest entry was deleted before the detailed export', () => {
    const uploads = [
      createUpload('d1', 10, [{ ...X, quantity: 2 }], 'summarized'),
      createUpload('d1', 20, [createRecord('X', 2)]),
    ];
    expect(getStatuses(uploads)).toEqual(['overlapsDetailed', 'counted']);
  });

  it('replaces a summary whose earliest entry was deleted before the next summary', () => {
    const uploads = [
      createUpload('d1', 10, [{ ...X, quantity: 2 }], 'summarized'),
      createUpload('d1', 20, [createRecord('X', 2)], 'summarized'),
    ];
    expect(getStatuses(uploads)).toEqual(['replaced', 'counted']);
  });

  it('counts a summary from before the device was cleared', () => {
    const uploads = [
      createUpload('d1', 10, [X], 'summarized'),
      createUpload('d1', 20, [createRecord('X', 15)]),
    ];
    expect(getStatuses(uploads)).toEqual(['counted', 'counted']);
  });
});

describe('a clock rollback', () => {
  const BEFORE_ROLLBACK = createRecord('X', 60);
  const AFTER_ROLLBACK = createRecord('Y', 5);
  const rolledBackUpload = createUpload('d1', 10, [
    BEFORE_ROLLBACK,
    AFTER_ROLLBACK,
  ]);

  it('counts the export that continues after it, despite its smaller exportedAt', () => {
    const earlierUpload = createUpload('d1', 61, [BEFORE_ROLLBACK]);
    expect(getStatuses([earlierUpload, rolledBackUpload])).toEqual([
      'replaced',
      'counted',
    ]);
  });

  it('is not inferred from files that were sorted newest first', () => {
    const uploads = [
      createUpload('d1', 10, [Y, X]),
      createUpload('d1', 20, [createRecord('Z', 15), Y]),
    ];
    expect(getStatuses(uploads)).toEqual(['replaced', 'counted']);
  });

  it.each([
    ['the records before it were deleted', [AFTER_ROLLBACK]],
    [
      'the records after it were recounted',
      [BEFORE_ROLLBACK, createRecord('Y', 70)],
    ],
  ])('counts a later export in which %s', (_description, records) => {
    const laterUpload = createUpload('d1', 80, records);
    expect(getStatuses([rolledBackUpload, laterUpload])).toEqual([
      'replaced',
      'counted',
    ]);
  });
});

describe("the leader's choices", () => {
  const chain = [
    createUpload('d1', 10, [X]),
    createUpload('d1', 20, [X, Y]),
    createUpload('d1', 30, [Y]),
  ];

  it('counts nothing from a device that is not accepted', () => {
    expect(getStatuses(chain, { isAccepted: false })).toEqual([
      'pending',
      'pending',
      'pending',
    ]);
  });

  it('counts the previous export when the latest is excluded', () => {
    expect(getStatuses(chain, { excluded: [chain[2]] })).toEqual([
      'replaced',
      'counted',
      'excluded',
    ]);
  });

  it('keeps a chain connected through an excluded export', () => {
    expect(getStatuses(chain, { excluded: [chain[1]] })).toEqual([
      'replaced',
      'excluded',
      'counted',
    ]);
  });
});
