import { START_TIME } from '@shelftally/data/test/factories';

import { parseUpload } from '../src/uploads/parseUpload';

function formatMinute(minute) {
  return new Date(START_TIME + minute * 60_000).toISOString();
}

/** `minute` counts from START_TIME. */
export function createRecord(code, minute, overrides = {}) {
  const createdAt = formatMinute(minute);
  return {
    area: 'A1',
    section: 'S1',
    code,
    quantity: 1,
    createdAt,
    ...overrides,
  };
}

export function createRecords(recordCount, overrides = {}) {
  return Array.from({ length: recordCount }, (_, index) =>
    createRecord(`C${index}`, index, overrides),
  );
}

export function createExport(deviceId, minute, entries, mode = 'detailed') {
  return { deviceId, exportedAt: formatMinute(minute), mode, entries };
}

export function encodeJson(value) {
  return Buffer.from(JSON.stringify(value));
}

export function createUpload(...exportArguments) {
  return parseUpload(encodeJson(createExport(...exportArguments)));
}
