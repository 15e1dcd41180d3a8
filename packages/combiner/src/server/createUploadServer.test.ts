import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createExport, createRecord, encodeJson } from '../../test/factories';
import {
  JSON_HEADERS,
  sendHeaders,
  startTestCombiner,
} from '../../test/testCombiner';

const RECORDS = [createRecord('X', 1)];
const BODY = encodeJson(createExport('d1', 5, RECORDS));

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
});
afterEach(() => jest.restoreAllMocks());

function postBody(body, headers = JSON_HEADERS) {
  return fetch(combiner.uploadUrl, { method: 'POST', headers, body });
}

it('has stored the exact bytes when it answers 200', async () => {
  const response = await postBody(BODY);
  const [fileName] = combiner.listUploadFiles();
  expect(response.status).toBe(200);
  expect(
    readFileSync(path.join(combiner.directory, 'uploads', fileName)),
  ).toEqual(BODY);
});

it('keeps each of several concurrent uploads once', async () => {
  await Promise.all(
    ['d1', 'd1', 'd2', 'd3'].map(deviceId =>
      combiner.sendUpload(deviceId, 5, RECORDS),
    ),
  );
  expect(combiner.listUploadFiles()).toHaveLength(3);
  expect(await combiner.listRows('devices')).toHaveLength(3);
});

it('answers with the number of entries and the ID of GET /visit', async () => {
  const visit = await (await fetch(`${combiner.uploadUrl}/visit`)).json();
  expect(visit).toEqual({ visitId: expect.any(String) });
  expect(await (await postBody(BODY)).json()).toEqual({
    ...visit,
    entryCount: 1,
  });
});

it('answers 409 to an upload that is meant for another visit', async () => {
  const response = await postBody(BODY, {
    ...JSON_HEADERS,
    'Shelftally-Visit-Id': 'other',
  });
  expect(response.status).toBe(409);
  expect(combiner.listUploadFiles()).toEqual([]);
});

it('names the fault of a body in English', async () => {
  expect(await (await postBody('{"deviceId":7}')).json()).toEqual({
    message: 'Not a Shelftally JSON export: deviceId must be text in quotes.',
  });
});

it('puts no uploaded text in a file name', async () => {
  await combiner.sendUpload('../../count', 5, RECORDS);
  expect(combiner.listUploadFiles()).toEqual([
    expect.stringMatching(/^\d{8}_\d{6}_[\da-f-]{36}\.json$/),
  ]);
});

it('treats an empty upload as a connection test', async () => {
  const response = await combiner.sendUpload('d1', 5, []);
  expect(response.status).toBe(200);
  expect(await combiner.getJson('overview')).toMatchObject({
    lastConnectionTest: { deviceId: 'd1' },
    blockers: { pendingDeviceCount: 0 },
  });
});

it.each(['', '{', '{"deviceId":"d1"}'])(
  'answers 400 to the body %j',
  async body => {
    expect((await postBody(body)).status).toBe(400);
    expect(combiner.listUploadFiles()).toEqual([]);
  },
);

it('answers 413 before reading a body over 64 MB', async () => {
  const headers = { ...JSON_HEADERS, 'Content-Length': 64 * 1024 * 1024 + 1 };
  expect(await sendHeaders(combiner.uploadUrl, 'POST', headers)).toBe(413);
});

it.each([
  [{ ...JSON_HEADERS, Origin: 'https://other.example' }, 403],
  [{ ...JSON_HEADERS, Origin: 'null' }, 403],
  [{ 'Content-Type': 'text/plain' }, 415],
])("rejects a browser's request with %j", async (headers, expectedStatus) => {
  expect((await postBody(BODY, headers)).status).toBe(expectedStatus);
  expect(combiner.listUploadFiles()).toEqual([]);
});

it.each([
  ['GET', '/'],
  ['OPTIONS', '/'],
  ['GET', '/api/overview'],
  ['POST', '/api/uploads'],
])('answers %s %s with an empty 404', async (method, urlPath) => {
  const response = await fetch(combiner.uploadUrl + urlPath, { method });
  expect([response.status, await response.text()]).toEqual([404, '']);
});

it('answers an empty 500 and counts nothing when the write fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  rmSync(path.join(combiner.directory, 'uploads'), { recursive: true });
  const response = await postBody(BODY);
  expect([response.status, await response.text()]).toEqual([500, '']);
  expect(await combiner.listRows('devices')).toEqual([]);
});
