import { weakMapMemoize } from 'reselect';

import type { CountRecord } from '@shelftally/data/schema';

import type { Upload } from '../uploads/parseUpload';

/**
 * Returns the records after which the device's clock was set back. A device
 * exports in insertion order, so these are followed by a smaller timestamp.
 */
export const listClockRollbacks = weakMapMemoize(
  ({ entries, exportedAt }: Upload): CountRecord[] =>
    entries.filter(
      ({ createdAt }, index) =>
        createdAt > (entries[index + 1]?.createdAt ?? exportedAt),
    ),
);

/**
 * Tests whether `other` continues `upload` with records created after a clock
 * rollback. It is then the later export, whatever their `exportedAt`.
 */
export function isContinuedAfterRollback(
  upload: Upload,
  other: Upload,
): boolean {
  const rollbacks = new Set(listClockRollbacks(other));
  if (rollbacks.size === 0 || listClockRollbacks(upload).length > 0) {
    return false;
  }
  const lastRecord = upload.entries.at(-1);
  const index = other.entries.findLastIndex(
    ({ code, createdAt }) =>
      code === lastRecord?.code && createdAt === lastRecord.createdAt,
  );
  // A rollback after the last record of `other` has no record to confirm it.
  return (
    index >= 0 &&
    other.entries.slice(index, -1).some(record => rollbacks.has(record))
  );
}
