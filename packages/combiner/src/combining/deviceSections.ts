import { weakMapMemoize } from 'reselect';

import {
  groupByLocation,
  type LocationGroup,
} from '@shelftally/data/locations/groupByLocation';
import type { CountRecord } from '@shelftally/data/schema';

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
    // `groupByLocation` is memoized, and other lists group `upload.entries` too.
    const records =
      countSegmentEntries(segments) === upload.entries.length
        ? upload.entries
        : segments.flatMap(({ entries }) => entries);
    return Array.from(groupByLocation(records).values(), group => ({
      area: group.area,
      section: group.section,
      rows: internRows(group.rows),
      deviceId: upload.deviceId,
      upload,
    }));
  },
);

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
