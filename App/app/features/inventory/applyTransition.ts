import type { UnknownAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import type { CountingState } from '@shelftally/data/counting/countingState';
import { findResolvedScans } from '@shelftally/data/counting/findResolvedScans';
import { getIdleExportTime } from '@shelftally/data/counting/newCountQuestion';
import type { RejectedInput } from '@shelftally/data/counting/rejectedScan';
import type {
  CountingContext,
  Outcome,
  Transition,
} from '@shelftally/data/counting/transition';
import type { Entry, Location } from '@shelftally/data/schema';

import { selectMembership } from '@app/features/pairing/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import { mergeSettings } from '@app/features/settings/slice';
import type { AppThunk } from '@app/redux/store';

import { upsertAddedItem } from './addedItemsSlice';
import { announceOutcomes } from './announceOutcomes';
import { addRejectedScan, removeRejectedScans } from './rejectedScansSlice';
import {
  selectCatalog,
  selectCountingState,
  selectCurrentExportTime,
  selectCurrentLocation,
  selectEntryPages,
  selectRevision,
} from './selectors';
import { addEntry, deleteEntry, editEntry, setCountingState } from './slice';

/** Keeps a page of rejected QR payloads far below the storage row limit. */
const MAX_REJECTED_TEXT_LENGTH = 100;

/**
 * Runs one step of the counting state machine. The store changes synchronously,
 * so that the next line sees the result. Resolves once the change is stored.
 */
export function applyTransition(
  getTransition: (state: CountingState, context: CountingContext) => Transition,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const rootState = getState();
    const membership = selectMembership(rootState);
    // An automatic upload is a full export, but does not end the count while the combiner has the visit open.
    const isVisitOngoing =
      membership?.lastFailure === null &&
      membership.finishedRevision !== selectRevision(rootState);
    const { state, outcomes } = getTransition(selectCountingState(rootState), {
      settings: selectSettings(rootState),
      catalog: selectCatalog(rootState),
      pages: selectEntryPages(rootState),
      // A getter, so that only a quantity, and not every scan, makes these native calls.
      get groupingSeparator() {
        return services.localeProvider.getLocale().groupingSeparator;
      },
      idleExportTime: getIdleExportTime(
        isVisitOngoing ? null : selectCurrentExportTime(rootState),
        Date.now(),
      ),
      plan: membership?.plan ?? [],
      countedSections: membership?.countedSections ?? [],
    });

    if (!outcomes.some(({ kind }) => kind === 'addEntry')) {
      dispatch(setCountingState(state));
    }
    for (const outcome of outcomes) {
      const location = selectCurrentLocation(getState());
      const action = createOutcomeAction(outcome, location, state);
      if (action) dispatch(action);
      if (outcome.kind === 'addEntry') {
        dispatch(removeResolvedScans({ code: outcome.item.code, ...location }));
      } else if (outcome.kind === 'setQuantity') {
        dispatch(removeResolvedScans(outcome.entry));
      }
    }
    return dispatch(announceOutcomes(outcomes));
  };
}

/** Removes the rejected scans that `entry` resolves. */
export function removeResolvedScans(
  entry: Pick<Entry, 'code' | 'area' | 'section'>,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const scans = findResolvedScans(
      state.rejectedScans.pages,
      entry,
      selectCatalog(state),
    );
    if (scans.length > 0) {
      dispatch(removeRejectedScans(scans.map(scan => scan.id)));
    }
  };
}

function createOutcomeAction(
  outcome: Outcome,
  location: Location,
  countingState: CountingState,
): UnknownAction | null {
  const now = Date.now();
  switch (outcome.kind) {
    case 'addEntry':
      return addEntry(
        {
          id: uuid.v4(),
          ...outcome.item,
          quantity: outcome.quantity,
          ...location,
          createdAt: now,
          updatedAt: now,
        },
        countingState,
      );
    case 'setQuantity':
      return editEntry({
        entry: outcome.entry,
        changes: { quantity: outcome.quantity, updatedAt: now },
      });
    case 'removeEntry':
      return deleteEntry(outcome.entry);
    case 'restoreEntry':
      return addEntry(outcome.entry);
    case 'upsertAddedItem':
      return upsertAddedItem(outcome.item);
    case 'setLocation':
      return mergeSettings({
        currentArea: outcome.location.area,
        currentSection: outcome.location.section,
      });
    case 'rejectScan':
      return addRejectedScan({
        id: uuid.v4(),
        ...truncateInput(outcome.input),
        ...location,
        createdAt: now,
      });
    case 'setPriceDepartment':
    case 'rejectInput':
    case 'requestAttention':
    case 'showMessage':
      return null;
  }
}

function truncateInput({
  text,
  subject,
  reason,
}: RejectedInput): RejectedInput {
  return {
    text: text.slice(0, MAX_REJECTED_TEXT_LENGTH),
    subject:
      subject.kind === 'item'
        ? {
            kind: 'item',
            code: subject.code.slice(0, MAX_REJECTED_TEXT_LENGTH),
          }
        : subject,
    reason,
  };
}
