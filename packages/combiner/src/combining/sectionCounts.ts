import { weakMapMemoize } from 'reselect';

import {
  groupByLocation,
  type LocationGroup,
} from '@shelftally/data/locations/groupByLocation';
import type { CountRecord } from '@shelftally/data/schema';

import type { ReceivedUpload } from '../uploads/receivedUpload';
import { type Segment, splitIntoSegments } from './segments';

/** The records that one count holds for one section. */
export interface SectionCount extends LocationGroup<CountRecord> {
  deviceId: string;
  upload: ReceivedUpload;
}

/** A section's `rows` keep their identity, also in later uploads, until they change. */
export function listSectionCounts(
  upload: ReceivedUpload,
  segments: Segment[],
): SectionCount[] {
  const segmentSet = new Set(segments);
  const segmentMask = splitIntoSegments(upload)
    .map(segment => (segmentSet.has(segment) ? '1' : '0'))
    .join('');
  return groupMaskedSegments(upload, segmentMask);
}

// The mask is a string, so that an equal choice of segments is a cache hit.
const groupMaskedSegments = weakMapMemoize(
  (upload: ReceivedUpload, segmentMask: string): SectionCount[] => {
    const records = segmentMask.includes('0')
      ? splitIntoSegments(upload).flatMap(({ entries }, index) =>
          segmentMask[index] === '1' ? entries : [],
        )
      : upload.entries;
    return Array.from(groupByLocation(records).values(), group => ({
      ...group,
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
