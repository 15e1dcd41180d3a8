// The rules of format version 1. They decide the total of a stored directory,
// so they must never change.

import type { CountRecord } from '@shelftally/data/schema';

import { groupRows } from '../../collections';
import {
  compareUploads,
  type ReceivedUpload,
} from '../../uploads/receivedUpload';

/** Partitions one device's uploads into counts, each sorted newest first. */
export function groupUploads(uploads: ReceivedUpload[]): ReceivedUpload[][] {
  let groups: ReceivedUpload[][] = [];
  for (const upload of uploads) {
    const recordsByCode = groupRows(upload.entries, record => record.code);
    const isOverlapping = (other: ReceivedUpload): boolean =>
      other.entries.some(otherRecord =>
        recordsByCode
          .get(otherRecord.code)
          ?.some(
            record =>
              record.createdAt <= getEndTime(otherRecord, other) &&
              otherRecord.createdAt <= getEndTime(record, upload),
          ),
      );
    const relatedGroups = groups.filter(group => group.some(isOverlapping));
    groups = [
      ...groups.filter(group => !relatedGroups.includes(group)),
      [...relatedGroups.flat(), upload],
    ];
  }
  return groups.map(group => group.sort(compareUploads));
}

function getEndTime(
  { createdAt }: CountRecord,
  { mode, exportedAt }: ReceivedUpload,
): number {
  return mode === 'summarized' ? Math.max(createdAt, exportedAt) : createdAt;
}

/** `uploads` belong to one count, and are sorted newest first. */
export function chooseCountedUpload(
  uploads: ReceivedUpload[],
): ReceivedUpload | undefined {
  const detailedUploads = uploads.filter(upload => upload.mode === 'detailed');
  const candidates = detailedUploads.length > 0 ? detailedUploads : uploads;
  return candidates.find(
    upload =>
      listRollbackIndexes(upload).length > 0 ||
      !candidates.some(other => isContinuedAfterRollback(upload, other)),
  );
}

/** Tests whether `other` continues `upload` after the device's clock was set back. */
function isContinuedAfterRollback(
  upload: ReceivedUpload,
  other: ReceivedUpload,
): boolean {
  const lastRecord = upload.entries.at(-1);
  const startIndex = other.entries.findLastIndex(
    ({ code, createdAt }) =>
      code === lastRecord?.code && createdAt === lastRecord.createdAt,
  );
  return (
    startIndex >= 0 &&
    listRollbackIndexes(other).some(
      index => index >= startIndex && index < other.entries.length - 1,
    )
  );
}

function listRollbackIndexes({
  entries,
  exportedAt,
}: ReceivedUpload): number[] {
  return entries.flatMap(({ createdAt }, index) =>
    createdAt > (entries[index + 1]?.createdAt ?? exportedAt) ? index : [],
  );
}
