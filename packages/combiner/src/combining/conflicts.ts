import { weakMapMemoize } from 'reselect';

import { compareText } from '@shelftally/data/compareText';
import type { LocationGroup } from '@shelftally/data/locations/groupByLocation';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import type { CountRecord, Location } from '@shelftally/data/schema';

import { hashJson } from '../hashJson';
import type { Upload } from '../uploads/parseUpload';

/** The records that one count holds for one section. */
export interface SectionCount extends LocationGroup<CountRecord> {
  upload: Upload;
}

export interface ConflictSide extends SectionCount {
  /** Changes with the section's records, and not with the rest of the upload. */
  id: string;
  lastCountedAt: number;
}

/** A section that two or more counts hold. */
export interface Conflict extends Location {
  /** Changes when a side changes, appears or disappears. */
  id: string;
  /** Sorted by `lastCountedAt`, oldest first. */
  sides: ConflictSide[];
}

/** Returns the sides to count; none while the conflict is undecided. */
export type ConflictResolver = (conflict: Conflict) => ConflictSide[];

export const CONFLICT_RESOLVERS = {
  add: conflict => conflict.sides,
  latest: conflict => conflict.sides.slice(-1),
} satisfies Record<string, ConflictResolver>;

export function createConflict(
  sectionCounts: [SectionCount, ...SectionCount[]],
): Conflict {
  const [{ area, section }] = sectionCounts;
  const sides = sectionCounts.map(createSide).sort(compareSides);
  const sideIds = sides.map(side => side.id).sort();
  const id = hashJson([getLocationKey({ area, section }), sideIds]);
  return { id, area, section, sides };
}

function createSide(sectionCount: SectionCount): ConflictSide {
  const { digest, lastCountedAt } = summarizeRows(sectionCount.rows);
  const id = hashJson([sectionCount.upload.deviceId, digest]);
  return { ...sectionCount, id, lastCountedAt };
}

function compareSides(first: ConflictSide, second: ConflictSide): number {
  return (
    first.lastCountedAt - second.lastCountedAt ||
    first.upload.exportedAt - second.upload.exportedAt ||
    compareText(first.id, second.id)
  );
}

const summarizeRows = weakMapMemoize((rows: CountRecord[]) => ({
  digest: hashJson(rows.map(row => [row.code, row.quantity, row.createdAt])),
  lastCountedAt: rows.reduce((max, row) => Math.max(max, row.createdAt), 0),
}));
