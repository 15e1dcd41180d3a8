import { weakMapMemoize } from 'reselect';

import { getLocationKey } from '@shelftally/data/locations/locationKey';
import type { CountRecord, Location } from '@shelftally/data/schema';

import { hashJson } from '../hashJson';
import type { DeviceSection } from './deviceSections';
import { getTimeRange, type TimeRange } from './segments';

export interface ConflictSide extends DeviceSection, TimeRange {
  /** Identifies the count and the section, whatever their entries. */
  id: string;
}

/** A section that two or more counts hold, in any form of its name. */
export interface Conflict extends Location {
  /** Changes when a side changes, appears or disappears. */
  id: string;
  /** Sorted by `startTime`, which no new or edited entry changes. */
  sides: ConflictSide[];
}

/** Returns the sides to count; none while the conflict is undecided. */
export type ConflictResolver = (conflict: Conflict) => ConflictSide[];

export const CONFLICT_RESOLVERS = {
  add: ({ sides }) => sides,
  latest({ sides }) {
    // Unlike `createdAt`, a device's `exportedAt` increases when its clock is set back.
    const [latestSide] = sides
      .filter(
        ({ deviceId, upload }) =>
          !sides.some(
            other =>
              other.deviceId === deviceId &&
              other.upload.exportedAt > upload.exportedAt,
          ),
      )
      .sort(
        (first, second) =>
          second.endTime - first.endTime ||
          second.upload.exportedAt - first.upload.exportedAt,
      );
    return sides.filter(({ upload }) => upload === latestSide?.upload);
  },
} satisfies Record<string, ConflictResolver>;

export interface ConflictCandidate {
  countId: string;
  deviceSection: DeviceSection;
}

export function createConflict(
  candidates: [ConflictCandidate, ...ConflictCandidate[]],
): Conflict {
  const { area, section } = candidates[0].deviceSection;
  const sides = candidates
    .map(({ countId, deviceSection }) => ({
      ...deviceSection,
      ...getTimeRange(deviceSection.rows),
      id: hashJson([countId, getLocationKey(deviceSection)]),
    }))
    .sort((first, second) => first.startTime - second.startTime);
  const id = hashJson(sides.map(side => [side.id, hashRows(side.rows)]));
  return { id, area, section, sides };
}

const hashRows = weakMapMemoize((rows: CountRecord[]) => hashJson(rows));
