import { memoizeByReference } from '@shelftally/data/memoizeByReference';

import type { Upload } from '../uploads/parseUpload';

/**
 * A device exports its records in insertion order, so a timestamp less than
 * the one before it shows that the device's clock was set back.
 */
export const countClockRollbacks = memoizeByReference(
  ({ entries, exportedAt }: Upload): number =>
    countDecreases([...entries.map(record => record.createdAt), exportedAt]),
);

/**
 * Tests whether `other` continues `upload` with records created after a clock
 * rollback. It is then the later export, whatever their `exportedAt`.
 */
export function isContinuedAfterRollback(
  upload: Upload,
  other: Upload,
): boolean {
  if (countClockRollbacks(upload) > 0 || countClockRollbacks(other) === 0) {
    return false;
  }
  const lastRecord = upload.entries.at(-1);
  const index = other.entries.findLastIndex(
    ({ code, createdAt }) =>
      code === lastRecord?.code && createdAt === lastRecord.createdAt,
  );
  if (index < 0) return false;
  const timestamps = other.entries.slice(index).map(record => record.createdAt);
  return countDecreases(timestamps) > 0;
}

function countDecreases(values: number[]): number {
  return values.filter((value, index) => value < (values[index - 1] ?? value))
    .length;
}
