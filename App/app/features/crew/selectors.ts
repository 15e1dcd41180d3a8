import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';
import type { DeviceStatus } from '@shelftally/data/pairing/pairingApi';

import {
  selectEntryCount,
  selectInventoryId,
  selectRevision,
} from '@app/features/inventory/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import {
  selectFinalUploads,
  selectMembership,
} from '@app/features/pairing/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import type { RootState } from '@app/redux/store';

/** Null in trial, and while no host is set. */
export const selectUploadTarget = createSelector(
  [selectSettings, selectIsUnlocked],
  ({ wifiHost: host, wifiPort }, isUnlocked) => {
    if (!isUnlocked || !host) return null;
    const port = wifiPort ?? DEFAULT_UPLOAD_PORT;
    return { host, port, address: `${host}:${port}` };
  },
);

/** True when the paired combiner holds the inventory as it is now. */
export function selectIsInventorySent(state: RootState): boolean {
  const inventoryId = selectInventoryId(state);
  if (inventoryId === null) return selectEntryCount(state) === 0;
  const receipt = selectMembership(state)?.receipt;
  return (
    receipt?.inventoryId === inventoryId &&
    receipt.revision === selectRevision(state)
  );
}

/** How many more entries the inventory has than the paired combiner holds. */
export function selectUnsentEntryCount(state: RootState): number {
  const receipt = selectMembership(state)?.receipt;
  const sentEntryCount =
    receipt?.inventoryId === selectInventoryId(state) ? receipt.entryCount : 0;
  return Math.max(0, selectEntryCount(state) - sentEntryCount);
}

export function selectProgress(state: RootState): DeviceStatus['progress'] {
  if (!selectIsInventorySent(state) || selectFinalUploads(state).length > 0) {
    return 'unsent';
  }
  const finishedRevision = selectMembership(state)?.finishedRevision ?? null;
  // Deleting a finished inventory adds 1 to its revision, and leaves it finished.
  const deletionCount = selectInventoryId(state) === null ? 1 : 0;
  return finishedRevision !== null &&
    selectRevision(state) <= finishedRevision + deletionCount
    ? 'finished'
    : 'sent';
}
