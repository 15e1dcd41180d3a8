import { runToCompletion } from '@shelftally/data/batchJob';
import { formatExport } from '@shelftally/data/exports/formatExport';
import { createTestCatalog, START_TIME } from '@shelftally/data/test/factories';

import {
  createExport,
  createRecord,
  createRecords,
  createUpload,
  encodeJson,
} from '../../test/factories';
import { getErrorMessage } from '../errors';
import { hashJson } from '../hashJson';
import { parseUpload } from './parseUpload';

const VALID_EXPORT = createExport('d1', 5, [createRecord('X', 0)]);
const RECORD_TEXT = JSON.stringify(createRecord('X', 0));
const EXPECTED_RECORD = {
  area: 'A1',
  section: 'S1',
  code: 'X',
  quantity: 1,
  createdAt: START_TIME,
};

function getRejection(bytes) {
  try {
    parseUpload(bytes);
  } catch (error) {
    return getErrorMessage(error);
  }
}

function createBody(entriesText) {
  return Buffer.from(
    JSON.stringify(createExport('d1', 5, [])).replace('[]', `[${entriesText}]`),
  );
}

it.each([
  ['detailed', EXPECTED_RECORD],
  ['summarized', { ...EXPECTED_RECORD, area: '', section: '' }],
])('parses the %s export that the app writes', (mode, expectedRecord) => {
  const header = { deviceId: 'd1', exportedAt: START_TIME, mode };
  const chunks = runToCompletion(
    formatExport({
      ...header,
      format: 'json',
      pages: [[EXPECTED_RECORD]],
      catalog: createTestCatalog(),
    }),
  );
  expect(parseUpload(Buffer.from(chunks.join('')))).toMatchObject({
    ...header,
    entries: [expectedRecord],
  });
});

it.each([
  ['a byte order mark', `\uFEFF${JSON.stringify(VALID_EXPORT)}`],
  ['its entries first', JSON.stringify({ entries: [], ...VALID_EXPORT })],
  [
    'other fields',
    JSON.stringify({
      note: 'entries',
      tags: [{ entries: [1] }],
      ...VALID_EXPORT,
    }),
  ],
  [
    'fields after its entries',
    JSON.stringify({ ...VALID_EXPORT, tags: [{}, {}] }),
  ],
  [
    'an escaped key',
    JSON.stringify(VALID_EXPORT).replace('entries', '\\u0065ntries'),
  ],
  [
    'indentation and CRLF',
    JSON.stringify(VALID_EXPORT, null, '\t').replaceAll('\n', '\r\n'),
  ],
])('parses a file with %s as the same upload', (_description, text) => {
  expect(parseUpload(Buffer.from(text))).toEqual(
    parseUpload(encodeJson(VALID_EXPORT)),
  );
});

it.each(['X', '},'.repeat(20), '{', '],"[{\\é倉'])(
  'parses many batches of entries with the code %s',
  code => {
    const records = createRecords(3000, { code });
    expect(createUpload('d1', 5, records).entries).toEqual(
      records.map(record => ({
        ...record,
        createdAt: Date.parse(record.createdAt),
      })),
    );
  },
);

it.each([0, 1, 1200])(
  'derives the ID of %d entries as stored choices expect',
  entryCount => {
    const { id, deviceId, exportedAt, mode, entries } = createUpload(
      'd1',
      5,
      createRecords(entryCount),
    );
    expect(id).toBe(hashJson([deviceId, exportedAt, mode, entries]));
  },
);

it.each([0.001, 1.005, 12.5, 9_999_998.999])(
  'accepts the quantity %d',
  quantity => {
    expect(
      createUpload('d1', 5, [createRecord('X', 0, { quantity })]).entries,
    ).toMatchObject([{ quantity }]);
  },
);

it('converts a timestamp with an offset', () => {
  const record = createRecord('X', 0, {
    createdAt: '2027-01-15T09:30:00-05:00',
  });
  expect(createUpload('d1', 5, [record]).entries).toEqual([EXPECTED_RECORD]);
});

it.each([
  [{ quantity: 1.2345 }, 'entries[0].quantity must have at most 3 decimals'],
  [{ quantity: '3' }, 'entries[0].quantity must be a number'],
  [{ quantity: -1 }, 'entries[0].quantity must not be negative'],
  [{ quantity: 10_000_000 }, 'entries[0].quantity must be at most 9999999'],
  [{ code: 12345 }, 'entries[0].code must be text in quotes'],
  [{ section: ' ' }, 'entries[0].section must not be empty'],
  [{ area: 'A\n1' }, 'entries[0].area must not contain control characters'],
  [
    { createdAt: '2027-01-15T14:30:00' },
    'entries[0].createdAt must be a time with its zone',
  ],
  [
    { createdAt: '2027-02-30T14:30:00Z' },
    'entries[0].createdAt must be a time',
  ],
])('rejects a record with %j', (overrides, expectedMessage) => {
  const bytes = encodeJson(
    createExport('d1', 5, [createRecord('X', 0, overrides)]),
  );
  expect(getRejection(bytes)).toMatch(expectedMessage);
});

it.each([
  [
    'an unknown mode',
    encodeJson({ ...VALID_EXPORT, mode: 'full' }),
    'mode must be "detailed" or "summarized"',
  ],
  ['an array', encodeJson([]), 'the file must have deviceId'],
  [
    'truncated JSON',
    encodeJson(VALID_EXPORT).subarray(0, 60),
    'Not a Shelftally JSON export: it is damaged or another kind of file',
  ],
  ['a CSV file', Buffer.from('a,b\n1,2'), 'export JSON on the phone'],
  [
    'two exports in one file',
    Buffer.from(JSON.stringify(VALID_EXPORT).repeat(2)),
    'damaged',
  ],
  [
    'a fault in a later batch',
    encodeJson(createExport('d1', 5, [...createRecords(2000), null])),
    'entries[2000] must have area',
  ],
  [
    'two million empty entries',
    createBody(`${'{},'.repeat(2_000_000)}{}`),
    'entries[0].area must be text',
  ],
  [
    'deep nesting',
    createBody('['.repeat(100_000) + ']'.repeat(100_000)),
    'damaged',
  ],
  [
    'deep nesting in a field that is ignored',
    createBody(
      `{"extra":${'{"a":'.repeat(40)}0${'}'.repeat(40)},${RECORD_TEXT.slice(1)},${RECORD_TEXT}`,
    ),
    'damaged',
  ],
  ['a comma after the last entry', createBody(`${RECORD_TEXT},`), 'damaged'],
  [
    'two commas between entries',
    createBody(`${RECORD_TEXT},,${RECORD_TEXT}`),
    'damaged',
  ],
  [
    'a file that ends after an entry',
    createBody(RECORD_TEXT).subarray(0, -2),
    'damaged',
  ],
  [
    'a second list of entries',
    createBody(`${RECORD_TEXT}],"entries":[`),
    'damaged',
  ],
  [
    'a second mode after the entries',
    createBody(`${RECORD_TEXT}],"mode":"summarized","tags":[`),
    'damaged',
  ],
  [
    'an entry of over 1 MB',
    createBody(`{"extra":[${'{},'.repeat(400_000)}{}]}`),
    'damaged',
  ],
  [
    'bytes that are not UTF-8',
    Buffer.from('{"deviceId":"é"}', 'latin1'),
    'not UTF-8',
  ],
])('rejects %s', (_description, bytes, expectedMessage) => {
  expect(getRejection(bytes)).toMatch(expectedMessage);
});
