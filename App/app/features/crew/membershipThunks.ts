import { CrewError } from '@shelftally/data/pairing/CrewError';
import type { PairingInput } from '@shelftally/data/pairing/pairingForm';
import { EMPTY_ITEM_MASTER } from '@shelftally/data/schema';

import { selectRevision } from '@app/features/inventory/selectors';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { selectDeviceId } from '@app/features/licence/selectors';
import { selectGrant, selectMembership } from '@app/features/pairing/selectors';
import {
  endMembership,
  mergeMembership,
  setUnrevokedGrant,
  startMembership,
} from '@app/features/pairing/slice';
import { selectSettings } from '@app/features/settings/selectors';
import { mergeSettings } from '@app/features/settings/slice';
import type { AppThunk } from '@app/redux/store';

import { selectIsInventorySent } from './selectors';
import {
  createCrewTask,
  createSession,
  type CrewTask,
  requireCommit,
} from './sync/crewTask';
import { applyVisitSettings } from './sync/receiveSetup';
import {
  reserveInventoryId,
  sendCurrentInventory,
  sendFinalUploads,
} from './sync/sendChanges';
import { syncWithCombiner } from './sync/syncWithCombiner';

/** Stores the host and a credential. The next sync receives the visit's setup. */
export function pairDevice(
  { host, port, pin, name }: PairingInput,
  signal: AbortSignal,
): CrewTask {
  return createCrewTask(async (dispatch, getState, { services }) => {
    if (!(await services.networkAccess.requestLocalNetworkPermission())) {
      throw new CrewError('permissionDenied');
    }
    const deviceId = selectDeviceId(getState());
    const grant = await services.crewClient.pairDevice(
      { host, port },
      { pin, deviceId, name },
      signal,
    );

    dispatch(mergeSettings({ wifiHost: host, wifiPort: port }));
    await dispatch(requireCommit('settings'));
    const ownSettings =
      selectMembership(getState())?.ownSettings ?? selectSettings(getState());
    // With an ID, an empty inventory is sent too, which shows that an earlier count was deleted.
    dispatch(reserveInventoryId());
    dispatch(startMembership({ ...grant, deviceName: name, ownSettings }));
    await dispatch(requireCommit('pairing'));
  });
}

/** While out of range, a later sync tells the combiner. */
export function finishCounting(): CrewTask {
  return (dispatch, getState) => {
    dispatch(mergeMembership({ finishedRevision: selectRevision(getState()) }));
    return dispatch(syncWithCombiner({ uploadPolicy: 'ifChanged' }));
  };
}

/** Sends what is unsent, revokes the credential, and leaves. After a failure the device stays paired. */
export function leaveCrew(): CrewTask {
  return createCrewTask(async (dispatch, getState) => {
    const session = dispatch(createSession());
    await dispatch(sendFinalUploads(session));
    if (!selectIsInventorySent(getState())) {
      await dispatch(sendCurrentInventory(session));
    }
    await session.unpairDevice();
    await dispatch(removeReceivedSetup());
  });
}

export function leaveCrewOffline(): CrewTask {
  return createCrewTask(async (dispatch, getState) => {
    dispatch(setUnrevokedGrant(selectGrant(getState())));
    await dispatch(removeReceivedSetup());
  });
}

/** Delivers what `leaveCrewOffline` could not: the final uploads, and the leave itself. */
export function completeOfflineLeave(): CrewTask {
  return createCrewTask(async dispatch => {
    const session = dispatch(createSession(selectGrant));
    await dispatch(sendFinalUploads(session));
    await session.unpairDevice();
    dispatch(setUnrevokedGrant(null));
  });
}

/** The membership ends last, so an interrupted leave is undone by the next sync, or can be repeated. */
function removeReceivedSetup(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (!membership) return;
    dispatch(mergeMembership({ setupVersion: null }));
    await dispatch(requireCommit('pairing'));
    if (selectItemMaster(getState()).metadata?.receivedVersion) {
      dispatch(replaceItemMaster(EMPTY_ITEM_MASTER));
    }
    await dispatch(requireCommit('itemMaster'));
    await dispatch(applyVisitSettings(membership.ownSettings));
    dispatch(endMembership());
    await dispatch(requireCommit('pairing'));
  };
}
