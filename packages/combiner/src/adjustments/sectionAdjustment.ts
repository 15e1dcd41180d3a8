import { weakMapMemoize } from 'reselect';

import type { CountRecord, Location } from '@shelftally/data/schema';

import type { DeviceSection } from '../combining/deviceSections';
import { getTimeRange } from '../combining/segments';
import type { SectionAdjustment } from '../visit/adjustmentSchema';
import type {
  AdjustmentOutcome,
  DeviceEdit,
  Resolution,
} from './adjustmentOutcome';
import { digestRecords, findCountOfEntry, isSameSection } from './findTarget';

export function createSectionTarget(
  deviceSection: DeviceSection,
): SectionAdjustment['target'] {
  const { area, section, rows } = deviceSection;
  const { code, createdAt } = rows.reduce((earliest, record) =>
    record.createdAt < earliest.createdAt ? record : earliest,
  );
  return {
    deviceId: deviceSection.deviceId,
    area,
    section,
    code,
    createdAt,
    lastCountedAt: getTimeRange(rows).endTime,
    digest: digestRecords(rows),
  };
}

/** Compares the adjustment with its device's counts. Returns undefined when its entries are gone. */
export function resolveSectionAdjustment(
  adjustment: SectionAdjustment,
  deviceCounts: DeviceSection[],
): Resolution | undefined {
  const deviceSection = findTargetCount(deviceCounts, adjustment.target);
  return (
    deviceSection && {
      deviceSection,
      outcome: getOutcome(adjustment, deviceSection),
    }
  );
}

/** The device may have moved or deleted the earliest entry alone, or renamed the whole section. */
function findTargetCount(
  deviceCounts: DeviceSection[],
  target: SectionAdjustment['target'],
): DeviceSection | undefined {
  const sameDeviceSections = deviceCounts.filter(count =>
    isSameSection(count, target),
  );

  return (
    findCountOfEntry(sameDeviceSections, target) ??
    sameDeviceSections.find(({ rows }) =>
      rows.some(record => isInPeriod(record, target)),
    ) ??
    findCountOfEntry(deviceCounts, target)
  );
}

function getOutcome(
  adjustment: SectionAdjustment,
  deviceSection: DeviceSection,
): AdjustmentOutcome {
  const { target, newLocation } = adjustment;
  const { area, section, rows } = deviceSection;

  const createQuestion = (deviceEdit: DeviceEdit): AdjustmentOutcome => ({
    status: 'questioned',
    deviceEdit,
    rebasedAdjustment: {
      ...adjustment,
      target: createSectionTarget(deviceSection),
    },
  });

  if (!isSameSection(deviceSection, target)) {
    return newLocation && isSameSection(deviceSection, newLocation)
      ? { status: 'inactive' }
      : createQuestion({ kind: 'moved', location: { area, section } });
  }
  if (!newLocation && digestRecords(rows) !== target.digest) {
    return createQuestion({ kind: 'sectionChanged' });
  }
  // New entries may belong to the renamed shelf, or to the one that really has the old name.
  return rows.every(record => isInPeriod(record, target))
    ? { status: 'applied' }
    : createQuestion({ kind: 'entriesAdded' });
}

/** False for an entry that was counted after the adjustment was made. */
function isInPeriod(
  { createdAt }: CountRecord,
  target: SectionAdjustment['target'],
): boolean {
  return createdAt >= target.createdAt && createdAt <= target.lastCountedAt;
}

/** Memoized, so that a renamed page keeps its identity as other pages do. */
export const moveRecords = weakMapMemoize(
  (records: CountRecord[], location: Location): CountRecord[] =>
    records.map(record => ({ ...record, ...location })),
);
