import { freeze } from '@reduxjs/toolkit';

import { selectMembership } from '@app/features/pairing/selectors';
import { mergeMembership } from '@app/features/pairing/slice';
import type { AppThunk } from '@app/redux/store';

import { selectIsInventorySent, selectProgress } from '../selectors';
import { createCrewTask, createSession, type CrewTask } from './crewTask';
import { receiveSetup } from './receiveSetup';
import { sendCurrentInventory, sendFinalUploads } from './sendChanges';

interface SyncOptions {
  /** When to send the current inventory. */
  uploadPolicy: 'never' | 'ifChanged' | 'always';
  /** Receives the downloaded fraction of a new master. */
  onProgress?: (progress: number) => void;
}

/** Sends what is unsent, and takes the visit's changes. It shows nothing but `lastFailure`. */
export function syncWithCombiner(options: SyncOptions): CrewTask {
  return async dispatch => {
    const lastFailure = await dispatch(
      createCrewTask(exchangeChanges(options)),
    );
    dispatch(mergeMembership({ lastFailure }));
    return lastFailure;
  };
}

function exchangeChanges({
  uploadPolicy,
  onProgress,
}: SyncOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = dispatch(createSession());
    const progress = selectProgress(getState());
    // This comes first, so that no upload is formatted while out of range.
    const { setupVersion, countedSections } = await session.sendStatus({
      progress,
    });
    // Immer does not walk a frozen value.
    dispatch(mergeMembership({ countedSections: freeze(countedSections) }));

    await dispatch(sendFinalUploads(session));
    if (
      uploadPolicy === 'always' ||
      (uploadPolicy === 'ifChanged' && !selectIsInventorySent(getState()))
    ) {
      await dispatch(sendCurrentInventory(session));
    }
    const nextProgress = selectProgress(getState());
    if (nextProgress !== progress) {
      await session.sendStatus({ progress: nextProgress });
    }

    if (setupVersion !== selectMembership(getState())?.setupVersion) {
      await dispatch(receiveSetup(session, onProgress));
    }
  };
}
