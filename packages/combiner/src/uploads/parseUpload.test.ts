import { runToCompletion } from '@shelftally/data/batchJob';
import { formatExport } from '@shelftally/data/exports/formatExport';
import { createTestCatalog, START_TIME } from '@shelftally/data/test/factories';

import {
  createExport,
  createRecord,
  createUpload,
  encodeJson,
} from '../../test/factories';
import { parseUpload } from './parseUpload';

const VALID_EXPORT = createExport('d1', 5, [createRecord('X', 0)]);
const EXPECTED_RECORD = {
  area: 'A1',
  section: 'S1',
  code: 'X',
  quantity: 1,
  createdAt: START_TIME,
};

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
  [
    'indentation and CRLF',
    JSON.stringify(VALID_EXPORT, null, '\t').replaceAll('\n', '\r\n'),
  ],
])('parses a file with %s as the same upload', (_description, text) => {
  expect(parseUpload(Buffer.from(text))).toEqual(
    parseUpload(encodeJson(VALID_EXPORT)),
  );
});

it('converts a timestamp with an offset', () => {
  const record = createRecord('X', 0, {
    createdAt: '2027-01-15T09:30:00-05:00',
  });
  expect(createUpload('d1', 5, [record]).entries).toEqual([EXPECTED_RECORD]);
});

it.each([
  [{ quantity: 1.5 }, 'entries[0].quantity must be a whole number'],
  [{ quantity: '3' }, 'entries[0].quantity must be a whole number'],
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
  expect(() =>
    createUpload('d1', 5, [createRecord('X', 0, overrides)]),
  ).toThrow(expectedMessage);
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
  ['a CSV file, in a message of one line', Buffer.from('a,b\n1,2'), /^.+$/],
  [
    'bytes that are not UTF-8',
    Buffer.from('{"deviceId":"é"}', 'latin1'),
    'utf-8',
  ],
])('rejects %s', (_description, bytes, expectedMessage) => {
  expect(() => parseUpload(bytes)).toThrow(expectedMessage);
});
