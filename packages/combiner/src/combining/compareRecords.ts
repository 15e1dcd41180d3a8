import type { CountRecord } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { JsonExport } from '../uploads/parseUpload';

type RecordList = Pick<JsonExport, 'mode' | 'entries'>;

/**
 * A record is identified by its code and `createdAt`, which no edit changes. A
 * summary can hold another form of the code, so between modes the time decides.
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
  // Only what follows the first deleted or moved record needs an index.
  let prefixLength = 0;
  while (isEqualExceptQuantity(earlier[prefixLength], later[prefixLength])) {
    prefixLength++;
  }
  const stacksByTime = groupRows(
    earlier.slice(prefixLength).reverse(),
    record => record.createdAt,
  );
  function takeMatch(record: CountRecord): CountRecord | undefined {
    const stack = stacksByTime.get(record.createdAt);
    return isEqualExceptQuantity(stack?.at(-1), record)
      ? stack?.pop()
      : undefined;
  }

  const laterRecords = later.map((record, index) => {
    const match = index < prefixLength ? earlier[index] : takeMatch(record);
    return match?.quantity === record.quantity ? match : record;
  });
  return { laterRecords, missingRecords: [...stacksByTime.values()].flat() };
}

function isEqualExceptQuantity(
  first?: CountRecord,
  second?: CountRecord,
): boolean {
  return (
    first !== undefined &&
    first.createdAt === second?.createdAt &&
    first.code === second.code &&
    first.area === second.area &&
    first.section === second.section
  );
}
