import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { Location } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import {
  type CombinedCount,
  listUndecidedConflicts,
} from '../combining/combineUploads';
import type { DeviceSection } from '../combining/deviceSections';
import type { SectionAdjustment } from '../visit/adjustmentSchema';
import type { ResolvedAdjustment } from './adjustmentOutcome';
import { isSameSection } from './findTarget';

// Combining finds conflicts under the devices' own names. These functions account for the leader's.

/** Counts all sides of each undecided conflict that renames and removals leave with at most one. */
export function settleConflicts(
  count: CombinedCount,
  resolutions: ResolvedAdjustment[],
): CombinedCount {
  const newLocations = indexNewLocations(resolutions);
  const isRemaining = (side: DeviceSection): boolean => {
    const location = newLocations.get(side);
    return location !== null && isSameSection(location ?? side, side);
  };
  const settledConflicts = listUndecidedConflicts(count).filter(
    ({ sides }) => sides.filter(isRemaining).length <= 1,
  );
  return {
    ...count,
    conflicts: count.conflicts.filter(
      conflict => !settledConflicts.includes(conflict),
    ),
    deviceSections: [
      ...count.deviceSections,
      ...settledConflicts.flatMap(({ sides }) => sides),
    ],
  };
}

/** Questions each rename onto a counted section, which would double it. */
export function questionCollisions(
  count: CombinedCount,
  resolutions: ResolvedAdjustment[],
): ResolvedAdjustment[] {
  const newLocations = indexNewLocations(resolutions);
  if (newLocations.size === 0) return resolutions;

  const locationsByKey = groupRows(
    [
      ...count.deviceSections.filter(
        deviceSection => !newLocations.has(deviceSection),
      ),
      ...[...newLocations.values()].filter(location => location !== null),
    ],
    getSectionKey,
  );
  const isColliding = ({ newLocation, isMerged }: SectionAdjustment): boolean =>
    !isMerged &&
    newLocation !== null &&
    locationsByKey.get(getSectionKey(newLocation))?.length !== 1;

  return resolutions.map(resolution => {
    const { adjustment, outcome } = resolution;
    if (
      adjustment.kind !== 'section' ||
      outcome.status !== 'applied' ||
      !isColliding(adjustment)
    ) {
      return resolution;
    }
    return {
      ...resolution,
      outcome: {
        status: 'questioned',
        deviceEdit: { kind: 'newLocationCounted' },
        rebasedAdjustment: { ...adjustment, isMerged: true },
      },
    };
  });
}

/** Returns the new location of each renamed count, and null for each removed one. */
function indexNewLocations(
  resolutions: ResolvedAdjustment[],
): Map<DeviceSection, Location | null> {
  const locations = new Map<DeviceSection, Location | null>();
  for (const { adjustment, outcome, deviceSection } of resolutions) {
    if (adjustment.kind === 'section' && outcome.status === 'applied') {
      locations.set(deviceSection, adjustment.newLocation);
    }
  }
  return locations;
}
