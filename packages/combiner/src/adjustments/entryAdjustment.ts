import { weakMapMemoize } from 'reselect';

import type { CountRecord } from '@shelftally/data/schema';

import type { DeviceSection } from '../combining/deviceSections';
import type { EntryAdjustment } from '../visit/adjustmentSchema';
import type {
  AdjustmentOutcome,
  DeviceEdit,
  Resolution,
} from './adjustmentOutcome';
import { findCountOfEntry, isSameEntry, isSameSection } from './findTarget';

/** Compares the adjustment with its device's counts. Returns undefined when its section is gone. */
export function resolveEntryAdjustment(
  adjustment: EntryAdjustment,
  deviceCounts: DeviceSection[],
): Resolution | undefined {
  const { target } = adjustment;
  const deviceSection =
    findCountOfEntry(deviceCounts, target) ??
    deviceCounts.find(count => isSameSection(count, target));
  return (
    deviceSection && {
      deviceSection,
      outcome: getOutcome(adjustment, deviceSection),
    }
  );
}

function getOutcome(
  adjustment: EntryAdjustment,
  deviceSection: DeviceSection,
): AdjustmentOutcome {
  const { target, newQuantity } = adjustment;
  const { area, section, rows } = deviceSection;
  // Entries of one code can share their `createdAt`.
  const records = rows.filter(record => isSameEntry(record, target));
  const record =
    records.find(({ quantity }) => quantity === target.quantity) ?? records[0];
  const quantity = record?.quantity ?? null;

  const createQuestion = (deviceEdit: DeviceEdit): AdjustmentOutcome => ({
    status: 'questioned',
    deviceEdit,
    rebasedAdjustment: {
      ...adjustment,
      target: { ...target, area, section, quantity },
    },
  });

  if (quantity === target.quantity) {
    return isSameSection(deviceSection, target)
      ? { status: 'applied' }
      : createQuestion({ kind: 'moved', location: { area, section } });
  }
  if (quantity === newQuantity) return { status: 'inactive' };
  return createQuestion(
    quantity === null
      ? { kind: 'entryDeleted' }
      : { kind: 'quantityChanged', quantity },
  );
}

/** Memoized, so that an adjusted page keeps its identity as other pages do. */
export const applyEntryAdjustments = weakMapMemoize(
  (
    records: CountRecord[],
    ...adjustments: EntryAdjustment[]
  ): CountRecord[] => {
    const newQuantities = new Map<number, number | null>();
    const restoredRecords: CountRecord[] = [];
    for (const { target, newQuantity } of adjustments) {
      const recordIndex = records.findIndex(
        (record, index) =>
          isSameEntry(record, target) &&
          record.quantity === target.quantity &&
          !newQuantities.has(index),
      );
      newQuantities.set(recordIndex, newQuantity);
      if (target.quantity === null && newQuantity !== null) {
        const { deviceId, ...record } = target;
        restoredRecords.push({ ...record, quantity: newQuantity });
      }
    }
    return records
      .flatMap((record, index) => {
        const quantity = newQuantities.get(index);
        if (quantity === undefined) return record;
        return quantity === null ? [] : { ...record, quantity };
      })
      .concat(restoredRecords);
  },
);
