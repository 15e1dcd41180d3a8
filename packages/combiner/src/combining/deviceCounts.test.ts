import { combineAll, receiveUploads } from '../../test/combineAll';
import { createRecord, createUpload } from '../../test/factories';

const X = createRecord('X', 1);
const Y = createRecord('Y', 2, { section: 'S2' });
const Z = createRecord('Z', 3, { section: 'S3' });

function listLatestIds(uploads) {
  return receiveUploads(uploads).map(count => count.latestUploads[0].id);
}

it.each([
  ['adds a record', [X, Y]],
  ['edits the quantity and section', [{ ...X, quantity: 9, section: 'S2' }]],
])('replaces an upload with a later one that %s', (_description, records) => {
  const later = createUpload('d1', 20, records);
  expect(listLatestIds([createUpload('d1', 10, [X]), later])).toEqual([
    later.id,
  ]);
});

it.each([
  ['another createdAt', 'd1', createRecord('X', 15)],
  ['another code', 'd1', { ...X, code: 'Y' }],
  ['another device', 'd2', X],
])(
  'starts a new count for a record with %s',
  (_description, deviceId, record) => {
    expect(
      listLatestIds([
        createUpload('d1', 10, [X]),
        createUpload(deviceId, 20, [record]),
      ]),
    ).toHaveLength(2);
  },
);

it.each([[[0, 1, 2]], [[0, 2, 1]], [[1, 2, 0]], [[2, 0, 1]]])(
  'connects a chain whose ends share no record, received as %j',
  order => {
    const chain = [[X], [X, Y], [Y]].map((records, index) =>
      createUpload('d1', 10 + index, records),
    );
    expect(listLatestIds(order.map(index => chain[index]))).toEqual([
      chain[2].id,
    ]);
  },
);

it('prefers the longer upload at equal exportedAt', () => {
  const longer = createUpload('d1', 10, [X, Y]);
  expect(listLatestIds([longer, createUpload('d1', 10, [X])])).toEqual([
    longer.id,
  ]);
});

it('keeps its ID when its first record is deleted', () => {
  const uploads = [
    [X, Y],
    [Y, Z],
  ].map((records, index) => createUpload('d1', 10 + index, records));
  expect(receiveUploads(uploads)).toMatchObject([{ id: uploads[0].id }]);
});

it('keeps a deleted record once, and no edited one', () => {
  const uploads = [
    [X, Y],
    [X, Y, Z],
    [{ ...X, quantity: 2 }, Z],
  ].map((records, index) => createUpload('d1', 10 + index, records));
  const [count] = receiveUploads(uploads.toReversed());
  expect(count.droppedRecords).toMatchObject([
    { code: 'Y', exportedAt: uploads[1].exportedAt },
  ]);
});

it('keeps the identity of a page that a later upload does not change', () => {
  const first = createUpload('d1', 10, [X, Y]);
  const second = createUpload('d1', 20, [X, { ...Y, quantity: 2 }]);
  const { pages } = combineAll([first]);
  expect(
    combineAll([first, second]).pages.map(page => pages.includes(page)),
  ).toEqual([true, false]);
});
