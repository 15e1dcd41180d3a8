import { weakMapMemoize } from 'reselect';

import type { CountRecord } from '@shelftally/data/schema';

import type { Upload } from '../uploads/parseUpload';

const MAX_GAP_MS = 8 * 60 * 60_000;

export interface TimeRange {
  startTime: number;
  endTime: number;
}

/** Consecutive entries of an upload, with no gap over MAX_GAP_MS between two. */
export interface Segment extends TimeRange {
  entries: readonly CountRecord[];
}

export const splitIntoSegments = weakMapMemoize(
  ({ entries }: Upload): Segment[] => {
    const startIndexes: number[] = [];
    entries.forEach(({ createdAt }, index) => {
      const previousTime = entries[index - 1]?.createdAt;
      // A clock that was set back makes a negative gap.
      if (
        previousTime === undefined ||
        Math.abs(createdAt - previousTime) > MAX_GAP_MS
      ) {
        startIndexes.push(index);
      }
    });
    const entryLists =
      startIndexes.length === 1
        ? [entries]
        : startIndexes.map((start, index) =>
            entries.slice(start, startIndexes[index + 1]),
          );
    return entryLists.map(createSegment);
  },
);

export const getTimeRange = weakMapMemoize(
  (records: readonly CountRecord[]): TimeRange => {
    let startTime = Infinity;
    let endTime = -Infinity;
    for (const { createdAt } of records) {
      startTime = Math.min(startTime, createdAt);
      endTime = Math.max(endTime, createdAt);
    }
    return { startTime, endTime };
  },
);

/** Returns the start of the last period in which `ranges` have no gap over MAX_GAP_MS. */
export function findVisitStart(ranges: TimeRange[]): number {
  const sortedRanges = ranges.toSorted(
    (first, second) => second.endTime - first.endTime,
  );
  let visitStart = sortedRanges[0]?.startTime ?? 0;
  for (const { startTime, endTime } of sortedRanges) {
    if (visitStart - endTime > MAX_GAP_MS) break;
    visitStart = Math.min(visitStart, startTime);
  }
  return visitStart;
}

export function mergeTimeRanges(ranges: TimeRange[]): TimeRange {
  return {
    startTime: ranges.reduce(
      (time, range) => Math.min(time, range.startTime),
      Infinity,
    ),
    endTime: ranges.reduce(
      (time, range) => Math.max(time, range.endTime),
      -Infinity,
    ),
  };
}

/** Splits `segment` before its first entry that was created after `time`. */
export const splitSegment = weakMapMemoize(
  (segment: Segment, time: number): Segment[] => {
    const { entries } = segment;
    const index = entries.findIndex(({ createdAt }) => createdAt > time);
    return index > 0
      ? [entries.slice(0, index), entries.slice(index)].map(createSegment)
      : [segment];
  },
);

function createSegment(entries: readonly CountRecord[]): Segment {
  return { entries, ...getTimeRange(entries) };
}

export function countSegmentEntries(segments: Segment[]): number {
  return segments.reduce((sum, { entries }) => sum + entries.length, 0);
}
