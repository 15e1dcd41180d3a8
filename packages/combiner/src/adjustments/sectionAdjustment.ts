import { weakMapMemoize } from 'reselect';

import type { CountRecord, Location } from '@shelftally/data/schema';

import type { SectionCount } from '../combining/sectionCounts';
import { getTimeRange } from '../combining/segments';
import type { SectionAdjustment } from '../visit/adjustmentSchema';
import type {
  AdjustmentOutcome,
  DeviceEdit,
  Resolution,
} from './adjustmentOutcome';
import { digestRecords, findCountOfEntry, isSameSection } from './findTarget';

export function createSectionTarget(
  sectionCount: SectionCount,
): SectionAdjustment['target'] {
  const { area, section, rows } = sectionCount;
  const { code, createdAt } = rows.reduce((earliest, record) =>
    record.createdAt < earliest.createdAt ? record : earliest,
  );
  return {
    deviceId: sectionCount.deviceId,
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
  deviceCounts: SectionCount[],
): Resolution | undefined {
  const sectionCount = findTargetCount(deviceCounts, adjustment.target);
  return (
    sectionCount && {
      sectionCount,
      outcome: getOutcome(adjustment, sectionCount),
    }
  );
}

/** The device may have moved or deleted the earliest entry alone, or renamed the whole section. */
function findTargetCount(
  deviceCounts: SectionCount[],
  target: SectionAdjustment['target'],
): SectionCount | undefined {
  const sameSectionCounts = deviceCounts.filter(count =>
    isSameSection(count, target),
  );

  return (
    findCountOfEntry(sameSectionCounts, target) ??
    sameSectionCounts.find(({ rows }) =>
      rows.some(record => isInPeriod(record, target)),
    ) ??
    findCountOfEntry(deviceCounts, target)
  );
}

function getOutcome(
  adjustment: SectionAdjustment,
  sectionCount: SectionCount,
): AdjustmentOutcome {
  const { target, newLocation } = adjustment;
  const { area, section, rows } = sectionCount;

  const createQuestion = (deviceEdit: DeviceEdit): AdjustmentOutcome => ({
    status: 'questioned',
    deviceEdit,
    rebasedAdjustment: {
      ...adjustment,
      target: createSectionTarget(sectionCount),
    },
  });

  if (!isSameSection(sectionCount, target)) {
    return newLocation && isSameSection(sectionCount, newLocation)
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
