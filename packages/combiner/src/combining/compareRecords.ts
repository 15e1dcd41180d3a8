import type { CountRecord } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { JsonExport } from '../uploads/parseUpload';

type RecordList = Pick<JsonExport, 'mode' | 'entries'>;

/**
 * A record is identified by its code and `createdAt`, which no edit changes. A
 * summary can spell the code differently, so between modes the time decides.
 */
export function hasSharedRecord(
  first: RecordList,
  second: RecordList,
): boolean {
  const getKey = ({ createdAt, code }: CountRecord): string =>
    first.mode === second.mode ? `${createdAt} ${code}` : String(createdAt);
  function hasSharedKey(limit: number): boolean {
    const keys = new Set(first.entries.slice(0, limit).map(getKey));
    return second.entries
      .slice(0, limit)
      .some(record => keys.has(getKey(record)));
  }
  // Two uploads of one count nearly always start with the same record.
  return hasSharedKey(1) || hasSharedKey(Infinity);
}

interface RecordDiff {
  /** Equal to `later`, with the object from `earlier` for each unchanged record. */
  laterRecords: CountRecord[];
  /** The records of `earlier` that `later` lacks, or has at another location. */
  missingRecords: CountRecord[];
}

export function diffRecords(
  earlier: readonly CountRecord[],
  later: readonly CountRecord[],
): RecordDiff {
  const stacksByTime = groupRows(
    earlier.toReversed(),
    record => record.createdAt,
  );
  const laterRecords = later.map(record => {
    const stack = stacksByTime.get(record.createdAt);
    const match = stack?.at(-1);
    if (
      match?.code !== record.code ||
      match.area !== record.area ||
      match.section !== record.section
    ) {
      return record;
    }
    stack?.pop();
    return match.quantity === record.quantity ? match : record;
  });
  const stacks = [...stacksByTime.values()].filter(stack => stack.length > 0);
  return { laterRecords, missingRecords: stacks.flat() };
}
