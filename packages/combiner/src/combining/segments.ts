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
  entries: CountRecord[];
}

export const splitIntoSegments = weakMapMemoize(({ entries }: Upload) => {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  let previousTime = 0;
  for (const record of entries) {
    const time = record.createdAt;
    // A clock that was set back makes a negative gap.
    if (!segment || Math.abs(time - previousTime) > MAX_GAP_MS) {
      segment = { entries: [], startTime: time, endTime: time };
      segments.push(segment);
    }
    segment.entries.push(record);
    segment.startTime = Math.min(segment.startTime, time);
    segment.endTime = Math.max(segment.endTime, time);
    previousTime = time;
  }
  return segments;
});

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
