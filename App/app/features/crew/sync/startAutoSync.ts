import { AppState } from 'react-native';

import { getLocationKey } from '@shelftally/data/locations/locationKey';

import {
  selectCurrentLocation,
  selectRevision,
} from '@app/features/inventory/selectors';
import type { AppThunk, RootState } from '@app/redux/store';

import { cancelPendingDeletion } from './sendChanges';
import { syncWithCombiner } from './syncWithCombiner';

const TICK_INTERVAL_MS = 1000;
const SYNC_INTERVAL_TICKS = 5;
const PAUSE_TICKS = 8;

/**
 * Syncs every few seconds. The inventory is sent after a change of section,
 * after a pause, and when the app leaves the foreground. It reads the store on
 * a timer instead of subscribing, so that a scan does no work for it.
 *
 * Returns the function that stops it.
 */
export function startAutoSync(): AppThunk<() => void> {
  return (dispatch, getState) => {
    let lastState = getState();
    let idleTicks = 0;
    let ticksUntilSync = 0;
    let isUploadDue = true;
    let isSyncing = false;

    function requestUpload(): void {
      isUploadDue = true;
      ticksUntilSync = 0;
    }

    async function syncIfDue(): Promise<void> {
      if (isSyncing || ticksUntilSync > 0) return;
      const uploadPolicy = isUploadDue ? 'ifChanged' : 'never';
      isSyncing = true;
      isUploadDue = false;
      ticksUntilSync = SYNC_INTERVAL_TICKS;
      const failure = await dispatch(syncWithCombiner({ uploadPolicy }));
      if (failure && uploadPolicy === 'ifChanged') isUploadDue = true;
      isSyncing = false;
    }

    function handleTick(): void {
      const state = getState();
      idleTicks =
        selectRevision(state) === selectRevision(lastState) ? idleTicks + 1 : 0;
      ticksUntilSync -= 1;
      if (idleTicks >= PAUSE_TICKS) isUploadDue = true;
      if (
        idleTicks === PAUSE_TICKS ||
        selectLocationKey(state) !== selectLocationKey(lastState)
      ) {
        requestUpload();
      }
      lastState = state;
      void syncIfDue();
    }

    dispatch(cancelPendingDeletion());
    const timer = setInterval(handleTick, TICK_INTERVAL_MS);
    // Timers stop in the background.
    const subscription = AppState.addEventListener('change', () => {
      requestUpload();
      void syncIfDue();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  };
}

function selectLocationKey(state: RootState): string {
  return getLocationKey(selectCurrentLocation(state));
}
