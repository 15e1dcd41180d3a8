import type { UnknownAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import type { Outcome, Transition } from '@shelftally/data/counting/transition';
import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';
import { takeFirstRows } from '@shelftally/data/pages';
import type { Location } from '@shelftally/data/schema';

import { selectIsUnlocked } from '@app/features/licence/selectors';
import { commitSlices } from '@app/features/notices/commitSlices';
import { announceNotice } from '@app/features/notices/thunks';
import { mergeSettings } from '@app/features/settings/slice';
import type { AppThunk, RootState } from '@app/redux/store';

import { createCountingNotice } from './createCountingNotice';
import { addRejectedScan } from './rejectedScansSlice';
import { selectCurrentLocation, selectEntryPages } from './selectors';
import { addEntry, deleteEntry, editEntry, setCountingState } from './slice';

/** Keeps a page of rejected QR payloads far below the storage row limit. */
const MAX_REJECTED_TEXT_LENGTH = 100;

const SUCCESS_OUTCOME_KINDS: Outcome['kind'][] = [
  'addEntry',
  'setQuantity',
  'removeEntry',
  'restoreEntry',
  'setLocation',
];

/**
 * Applies a transition to the store synchronously, so that the next line sees
 * it. The success feedback waits until the change is stored.
 */
export function applyTransition({
  state,
  outcomes,
}: Transition): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const location = selectCurrentLocation(getState());
    dispatch(setCountingState(state));
    for (const outcome of outcomes) {
      const action = createOutcomeAction(outcome, location);
      if (action) dispatch(action);
    }

    const kinds = outcomes.map(outcome => outcome.kind);
    const hasPassedTrialLimit =
      kinds.includes('addEntry') && isFirstEntryOverTrialLimit(getState());
    dispatch(
      announceNotice(createCountingNotice(outcomes, hasPassedTrialLimit)),
    );

    const isSaved = await dispatch(
      kinds.includes('setLocation')
        ? commitSlices('inventory', 'settings')
        : commitSlices('inventory'),
    );
    if (isSaved && kinds.some(kind => SUCCESS_OUTCOME_KINDS.includes(kind))) {
      services.scanFeedback.playFeedback('success');
    }
  };
}

function createOutcomeAction(
  outcome: Outcome,
  location: Location,
): UnknownAction | null {
  const now = Date.now();
  switch (outcome.kind) {
    case 'addEntry':
      return addEntry({
        id: uuid.v4(),
        ...outcome.item,
        quantity: outcome.quantity,
        ...location,
        createdAt: now,
        updatedAt: now,
      });
    case 'setQuantity':
      return editEntry({
        id: outcome.entry.id,
        changes: { quantity: outcome.quantity, updatedAt: now },
      });
    case 'removeEntry':
      return deleteEntry(outcome.entry.id);
    case 'restoreEntry':
      return addEntry(outcome.entry);
    case 'setLocation':
      return mergeSettings({
        currentArea: outcome.location.area,
        currentSection: outcome.location.section,
      });
    case 'rejectScan':
      return addRejectedScan({
        id: uuid.v4(),
        text: outcome.text.slice(0, MAX_REJECTED_TEXT_LENGTH),
        reason: outcome.reason,
        ...location,
        createdAt: now,
      });
    case 'rejectInput':
    case 'requestAttention':
    case 'showMessage':
      return null;
  }
}

function isFirstEntryOverTrialLimit(state: RootState): boolean {
  // Reading a bounded prefix keeps the cost independent of the entry count.
  const firstEntries = takeFirstRows(
    selectEntryPages(state),
    TRIAL_ENTRY_LIMIT + 2,
  );
  return (
    firstEntries.length === TRIAL_ENTRY_LIMIT + 1 && !selectIsUnlocked(state)
  );
}
