import { weakMapMemoize } from 'reselect';

import type { LocationGroup } from '@shelftally/data/locations/groupByLocation';
import type { CountRecord } from '@shelftally/data/schema';

import { groupLocationRuns, type LocationRun } from '../uploads/locationRuns';
import type { ReceivedUpload } from '../uploads/receivedUpload';
import { countSegmentEntries, type Segment } from './segments';

/** The records that one count holds for one section. */
export interface DeviceSection extends LocationGroup<CountRecord> {
  deviceId: string;
  upload: ReceivedUpload;
}

/** A section's `rows` keep their identity, also in later uploads, until they change. */
export function splitIntoSections(
  upload: ReceivedUpload,
  segments: Segment[],
): DeviceSection[] {
  return groupSegments(upload, ...segments);
}

const groupSegments = weakMapMemoize(
  (upload: ReceivedUpload, ...segments: Segment[]): DeviceSection[] => {
    // `groupLocationRuns` is memoized, and other lists group `upload.entries` too.
    const records =
      countSegmentEntries(segments) === upload.entries.length
        ? upload.entries
        : segments.flatMap(({ entries }) => entries);
    return Array.from(groupLocationRuns(records).values(), runs => ({
      area: runs[0].area,
      section: runs[0].section,
      rows: internRows(sliceRuns(records, runs)),
      deviceId: upload.deviceId,
      upload,
    }));
  },
);

function sliceRuns(
  records: readonly CountRecord[],
  [firstRun, ...otherRuns]: [LocationRun, ...LocationRun[]],
): CountRecord[] {
  const sliceRun = ({ startIndex, endIndex }: LocationRun): CountRecord[] =>
    records.slice(startIndex, endIndex);
  // Most sections are one run, which `slice` copies as a block and `flatMap` does not.
  return sliceRun(firstRun).concat(otherRuns.flatMap(sliceRun));
}

const rowsByFirstRecord = new WeakMap<CountRecord, CountRecord[]>();

function internRows(rows: CountRecord[]): CountRecord[] {
  const [firstRecord] = rows;
  if (!firstRecord) return rows;
  const knownRows = rowsByFirstRecord.get(firstRecord);
  if (
    knownRows?.length === rows.length &&
    knownRows.every((record, index) => record === rows[index])
  ) {
    return knownRows;
  }
  rowsByFirstRecord.set(firstRecord, rows);
  return rows;
}
