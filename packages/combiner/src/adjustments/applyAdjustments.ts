import { groupRows } from '../collections';
import type { CombinedCount } from '../combining/combineUploads';
import type { DeviceSection } from '../combining/deviceSections';
import type { Adjustment, EntryAdjustment } from '../visit/adjustmentSchema';
import type {
  AdjustmentOutcome,
  CountAdjustment,
  ResolvedAdjustment,
} from './adjustmentOutcome';
import {
  applyEntryAdjustments,
  resolveEntryAdjustment,
} from './entryAdjustment';
import { type EntryIdentity, groupByDevice, isSameEntry } from './findTarget';
import { questionCollisions, settleConflicts } from './renameConflicts';
import { moveRecords, resolveSectionAdjustment } from './sectionAdjustment';

export interface AdjustedDeviceSection extends DeviceSection {
  /** The same count as its device sent it. */
  original: DeviceSection;
  /** The adjustments whose subject it holds, whatever their outcome. */
  adjustments: CountAdjustment[];
}

export interface AdjustedCount extends CombinedCount {
  deviceSections: AdjustedDeviceSection[];
  /** An adjustment whose subject is not counted has none. */
  adjustmentOutcomes: ReadonlyMap<Adjustment, AdjustmentOutcome>;
}

/** Returns the latest adjustment of each subject, of those that are not undone. */
export function listCurrentAdjustments(
  adjustments: Adjustment[],
): Adjustment[] {
  const adjustmentsBySubject = new Map(
    adjustments
      .filter(({ isUndone }) => !isUndone)
      .map(adjustment => [adjustment.subjectId, adjustment]),
  );
  return [...adjustmentsBySubject.values()];
}

/** Applies the leader's corrections. Every total, list and export reads the result. */
export function applyAdjustments(
  combinedCount: CombinedCount,
  adjustments: CountAdjustment[],
): AdjustedCount {
  const allResolutions = resolveAdjustments(combinedCount, adjustments);
  const count = settleConflicts(combinedCount, allResolutions);
  const includedCounts = new Set(count.deviceSections);
  const resolutions = questionCollisions(
    count,
    allResolutions.filter(({ deviceSection }) =>
      includedCounts.has(deviceSection),
    ),
  );
  const resolutionsByCount = groupRows(
    resolutions,
    ({ deviceSection }) => deviceSection,
  );
  const deviceSections = count.deviceSections
    .map(original =>
      adjustDeviceSection(original, resolutionsByCount.get(original) ?? []),
    )
    .filter(({ rows }) => rows.length > 0);
  return {
    ...count,
    deviceSections,
    pages: deviceSections.map(({ rows }) => rows),
    adjustmentOutcomes: new Map(
      resolutions.map(({ adjustment, outcome }) => [adjustment, outcome]),
    ),
  };
}

function resolveAdjustments(
  count: CombinedCount,
  adjustments: CountAdjustment[],
): ResolvedAdjustment[] {
  const countsByDevice = groupByDevice(count);
  return adjustments.flatMap(adjustment => {
    const deviceCounts = countsByDevice.get(adjustment.target.deviceId) ?? [];
    const resolution =
      adjustment.kind === 'entry'
        ? resolveEntryAdjustment(adjustment, deviceCounts)
        : resolveSectionAdjustment(adjustment, deviceCounts);
    return resolution ? { ...resolution, adjustment } : [];
  });
}

function adjustDeviceSection(
  original: DeviceSection,
  resolutions: ResolvedAdjustment[],
): AdjustedDeviceSection {
  const appliedAdjustments = resolutions
    .filter(({ outcome }) => outcome.status === 'applied')
    .map(({ adjustment }) => adjustment);
  const entryAdjustments = appliedAdjustments.filter(
    adjustment => adjustment.kind === 'entry',
  );
  const newLocation = appliedAdjustments.find(
    adjustment => adjustment.kind === 'section',
  )?.newLocation;

  let { rows } = original;
  if (entryAdjustments.length > 0) {
    rows = applyEntryAdjustments(rows, ...entryAdjustments);
  }
  if (newLocation) rows = moveRecords(rows, newLocation);
  if (newLocation === null) rows = [];
  const adjustments = resolutions.map(({ adjustment }) => adjustment);
  return { ...original, ...newLocation, rows, original, adjustments };
}

export function isApplied(
  count: AdjustedCount,
  adjustment: Adjustment,
): boolean {
  return count.adjustmentOutcomes.get(adjustment)?.status === 'applied';
}

/** Returns the adjustment that gave `entry` its quantity. */
export function findAppliedAdjustment(
  count: AdjustedCount,
  { adjustments }: AdjustedDeviceSection,
  entry: EntryIdentity & { quantity: number },
): EntryAdjustment | undefined {
  return adjustments
    .filter(adjustment => adjustment.kind === 'entry')
    .find(
      adjustment =>
        isSameEntry(adjustment.target, entry) &&
        adjustment.newQuantity === entry.quantity &&
        isApplied(count, adjustment),
    );
}
