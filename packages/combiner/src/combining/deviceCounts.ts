import type { CountRecord } from '@shelftally/data/schema';

import {
  compareHeaders,
  compareUploads,
  getUploadHeader,
  type ReceivedUpload,
  type UploadHeader,
} from '../uploads/receivedUpload';
import { diffRecords, hasSharedRecord } from './compareRecords';
import { findLateUpload } from './lateUploads';

export interface DroppedRecord extends CountRecord {
  /** That of the last upload that held the record at this location. */
  exportedAt: number;
}

/**
 * The uploads that one device made between two deletions of its inventory:
 * those connected by shared records or by an `inventoryId`. A device's other
 * empty uploads are one count.
 * Its size in memory is independent of the number of uploads.
 */
export interface DeviceCount {
  /** The ID of the upload that started it. */
  id: string;
  deviceId: string;
  /** Newest first. */
  headers: UploadHeader[];
  /** The newest upload of each mode, newest first. */
  latestUploads: [ReceivedUpload, ...ReceivedUpload[]];
  /** The records of earlier detailed uploads that were deleted or moved. */
  droppedRecords: readonly DroppedRecord[];
  /** An upload that may be newer than `getPrimaryUpload`, although its `exportedAt` is earlier. */
  lateUpload?: ReceivedUpload;
}

export function hasUpload(
  counts: readonly DeviceCount[],
  uploadId: string,
): boolean {
  return counts.some(({ headers }) =>
    headers.some(({ id }) => id === uploadId),
  );
}

export function listDeviceHeaders(
  counts: readonly DeviceCount[],
  deviceId: string,
): UploadHeader[] {
  return counts
    .filter(count => count.deviceId === deviceId)
    .flatMap(count => count.headers);
}

export function getLastReceivedAt(
  counts: readonly DeviceCount[],
  deviceId: string,
): number {
  return listDeviceHeaders(counts, deviceId).reduce(
    (time, header) => Math.max(time, header.receivedAt),
    0,
  );
}

/** Returns the latest detailed upload or, without one, the latest summary. */
export function getPrimaryUpload({
  latestUploads,
}: DeviceCount): ReceivedUpload {
  return (
    latestUploads.find(({ mode }) => mode === 'detailed') ?? latestUploads[0]
  );
}

export function isEmptyCount({ latestUploads }: DeviceCount): boolean {
  return latestUploads[0].entries.length === 0;
}

/** True when its device has sent it with a credential. */
export function isPairedCount({ headers }: DeviceCount): boolean {
  return headers.some(header => header.inventoryId !== undefined);
}

export function hasInventoryId(
  { headers }: DeviceCount,
  inventoryId: string,
): boolean {
  return headers.some(header => header.inventoryId === inventoryId);
}

/** Adds `upload` to the count that it continues, or starts a new count. */
export function addUpload(
  counts: readonly DeviceCount[],
  upload: ReceivedUpload,
): DeviceCount[] {
  const relatedCounts = counts.filter(count => isPartOfCount(upload, count));
  return [
    ...counts.filter(count => !relatedCounts.includes(count)),
    mergeCounts(relatedCounts, upload),
  ];
}

function isPartOfCount(upload: ReceivedUpload, count: DeviceCount): boolean {
  if (upload.deviceId !== count.deviceId) return false;
  if (upload.inventoryId && hasInventoryId(count, upload.inventoryId)) {
    return true;
  }
  if (upload.entries.length === 0) {
    return isEmptyCount(count) && !upload.inventoryId && !isPairedCount(count);
  }
  return (
    count.latestUploads.some(other => hasSharedRecord(upload, other)) ||
    hasSharedRecord(upload, { mode: 'detailed', entries: count.droppedRecords })
  );
}

/** There are several `counts` when a late upload shows that they are one. */
export function mergeCounts(
  counts: readonly DeviceCount[],
  upload: ReceivedUpload,
): DeviceCount {
  const [newestCount, ...otherCounts] = counts.toSorted((first, second) =>
    compareUploads(first.latestUploads[0], second.latestUploads[0]),
  );
  const uploadCount: DeviceCount = {
    id: upload.id,
    deviceId: upload.deviceId,
    headers: [getUploadHeader(upload)],
    latestUploads: [upload],
    droppedRecords: [],
  };
  return newestCount
    ? [...otherCounts, uploadCount].reduce(absorbCount, newestCount)
    : uploadCount;
}

function absorbCount(count: DeviceCount, other: DeviceCount): DeviceCount {
  return other.latestUploads.reduce(applyUpload, {
    ...count,
    headers: [...count.headers, ...other.headers].sort(compareHeaders),
    droppedRecords: addDroppedRecords(
      count.droppedRecords,
      other.droppedRecords,
    ),
  });
}

function applyUpload(count: DeviceCount, upload: ReceivedUpload): DeviceCount {
  const current = count.latestUploads.find(({ mode }) => mode === upload.mode);
  if (!current) {
    const lateUpload =
      upload.mode === 'detailed' ? undefined : count.lateUpload;
    return setLatestUpload({ ...count, lateUpload }, upload);
  }

  const isNewer = compareUploads(upload, current) < 0;
  const [earlier, later] = isNewer ? [current, upload] : [upload, current];
  const { laterRecords, missingRecords } = diffRecords(
    earlier.entries,
    later.entries,
  );
  const { mode, exportedAt } = earlier;
  const droppedRecords = addDroppedRecords(
    count.droppedRecords,
    mode === 'detailed'
      ? missingRecords.map(record => ({ ...record, exportedAt }))
      : [],
  );
  const lateUpload =
    current === getPrimaryUpload(count)
      ? findLateUpload(upload, current, count.lateUpload)
      : count.lateUpload;
  const nextCount = { ...count, droppedRecords, lateUpload };
  return isNewer
    ? setLatestUpload(nextCount, { ...upload, entries: laterRecords })
    : nextCount;
}

function setLatestUpload(
  count: DeviceCount,
  upload: ReceivedUpload,
): DeviceCount {
  const latestUploads: DeviceCount['latestUploads'] = [
    upload,
    ...count.latestUploads.filter(({ mode }) => mode !== upload.mode),
  ];
  return { ...count, latestUploads: latestUploads.sort(compareUploads) };
}

/** Keeps the last exported version of each record. */
function addDroppedRecords(
  records: readonly DroppedRecord[],
  addedRecords: readonly DroppedRecord[],
): readonly DroppedRecord[] {
  if (addedRecords.length === 0) return records;
  const recordsByKey = new Map(
    [...records, ...addedRecords]
      .sort((first, second) => first.exportedAt - second.exportedAt)
      .map(record => [
        [record.area, record.section, record.createdAt, record.code].join('\n'),
        record,
      ]),
  );
  return [...recordsByKey.values()];
}
