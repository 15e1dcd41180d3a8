import {
  type CountingFeedbackLevel,
  getFeedbackLevel,
} from '@shelftally/data/counting/getFeedbackLevel';
import { describeRejectionReason } from '@shelftally/data/counting/rejectedScan';
import type { Outcome } from '@shelftally/data/counting/transition';
import { createMessage, type Message } from '@shelftally/data/i18n/message';
import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';
import { takeFirstRows } from '@shelftally/data/pages';

import { selectIsUnlocked } from '@app/features/licence/selectors';
import { commitSlices } from '@app/features/notices/commitSlices';
import {
  dismissErrorNotice,
  type Notice,
  showNotice,
} from '@app/features/notices/slice';
import { selectSettings } from '@app/features/settings/selectors';
import type { AppThunk, PersistedSliceName, RootState } from '@app/redux/store';

import { selectCatalog, selectEntryPages } from './selectors';

/**
 * Gives the outcomes of one line one notice and one sound. A sound that says
 * "saved" waits until the change is stored.
 */
export function announceOutcomes(outcomes: Outcome[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { scanFeedback } }) => {
    const state = getState();
    const level = getFeedbackLevel(outcomes, selectCatalog(state));
    const notice = createNotice(outcomes, level, state);
    if (notice.messages.length > 0) {
      dispatch(showNotice(notice));
    } else if (state.notices.latestNotice?.level === 'error') {
      // An earlier error would seem to be about this line.
      dispatch(dismissErrorNotice());
    }

    const isImmediate = level === 'error' || level === 'attention';
    if (isImmediate) scanFeedback.playFeedback(level);
    const isSaved = await dispatch(
      commitSlices(...listChangedSlices(outcomes)),
    );
    if (isSaved && level && !isImmediate) {
      const isMuted =
        level === 'success' && !selectSettings(state).playSavedTone;
      scanFeedback.playFeedback(isMuted ? 'silentSuccess' : level);
    }
  };
}

function listChangedSlices(outcomes: Outcome[]): PersistedSliceName[] {
  const sliceNames: PersistedSliceName[] = ['inventory'];
  for (const { kind } of outcomes) {
    if (kind === 'setLocation') sliceNames.push('settings');
    if (kind === 'upsertAddedItem') sliceNames.push('addedItems');
  }
  return sliceNames;
}

function createNotice(
  outcomes: Outcome[],
  level: CountingFeedbackLevel | null,
  state: RootState,
): Notice {
  // Two codes that do not match share one reason, which is shown once.
  const messagesByCode = new Map(
    outcomes.flatMap(listMessages).map(message => [message.code, message]),
  );
  const messages = [...messagesByCode.values()];
  const hasPassedTrialLimit =
    outcomes.some(({ kind }) => kind === 'addEntry') &&
    isFirstEntryOverTrialLimit(state);
  if (hasPassedTrialLimit) {
    messages.push(
      createMessage('common.trialNotice', { limit: TRIAL_ENTRY_LIMIT }),
    );
  }
  if (level === 'error') return { level, messages };
  const needsAttention =
    hasPassedTrialLimit || level === 'attention' || level === 'unknown';
  return { level: needsAttention ? 'attention' : 'info', messages };
}

function listMessages(outcome: Outcome): Message[] {
  if (outcome.kind === 'rejectScan') {
    return [describeRejectionReason(outcome.input.reason)];
  }
  return 'message' in outcome ? [outcome.message] : [];
}

function isFirstEntryOverTrialLimit(state: RootState): boolean {
  // Reading a bounded prefix keeps the cost independent of the entry count.
  return (
    !selectIsUnlocked(state) &&
    takeFirstRows(selectEntryPages(state), TRIAL_ENTRY_LIMIT + 2).length ===
      TRIAL_ENTRY_LIMIT + 1
  );
}
