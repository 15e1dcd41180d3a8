import { handleLine, type Line } from '@shelftally/data/counting/handleLine';
import { handleLocationName } from '@shelftally/data/counting/handleLocation';
import { rejectInterruptedLine } from '@shelftally/data/counting/transition';
import {
  type LocationField,
  resolveLocation,
} from '@shelftally/data/locations/locationName';
import type { Entry } from '@shelftally/data/schema';

import { commitSlices } from '@app/features/notices/commitSlices';
import type { AppThunk } from '@app/redux/store';

import { clearAddedItems } from './addedItemsSlice';
import { applyTransition } from './applyTransition';
import { clearRejectedScans } from './rejectedScansSlice';
import {
  selectCountingContext,
  selectCountingState,
  selectEntryPages,
} from './selectors';
import {
  deleteAllEntries,
  deleteEntry,
  editEntry,
  endKeypadAmendments,
  setExportedRevision,
} from './slice';

export function submitLine(line: Line): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const transition = handleLine(
      selectCountingState(state),
      line,
      selectCountingContext(state),
    );
    return dispatch(applyTransition(transition));
  };
}

export function submitInterruptedLine(text: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      applyTransition(
        rejectInterruptedLine(selectCountingState(getState()), text),
      ),
    );
}

export function submitLocationName(
  field: LocationField,
  text: string,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const transition = handleLocationName(
      selectCountingState(state),
      field,
      text,
      selectCountingContext(state),
    );
    return dispatch(applyTransition(transition));
  };
}

export function setPreviousItemOn(
  isPreviousItemOn: boolean,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = { ...selectCountingState(getState()), isPreviousItemOn };
    return dispatch(applyTransition({ state, outcomes: [] }));
  };
}

export function commitEntryEdit(
  id: string,
  { quantity, ...typedLocation }: Pick<Entry, 'quantity' | 'area' | 'section'>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const location = resolveLocation(
      selectEntryPages(getState()),
      typedLocation,
    );
    dispatch(
      editEntry({
        id,
        changes: { quantity, ...location, updatedAt: Date.now() },
      }),
    );
    dispatch(endKeypadAmendments());
    return dispatch(commitSlices('inventory'));
  };
}

export function commitEntryDeletion(id: string): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(deleteEntry(id));
    dispatch(endKeypadAmendments());
    return dispatch(commitSlices('inventory'));
  };
}

export function dismissRejectedScans(): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(clearRejectedScans());
    return dispatch(commitSlices('rejectedScans'));
  };
}

/** Deletes the entries and what belongs to them; the master and settings stay. */
export function deleteInventory(): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(deleteAllEntries());
    dispatch(clearRejectedScans());
    dispatch(clearAddedItems());
    return dispatch(commitSlices('inventory', 'rejectedScans', 'addedItems'));
  };
}

export function recordExportedRevision(revision: number): AppThunk {
  return (dispatch, _getState, { waitForCommit }) => {
    dispatch(setExportedRevision(revision));
    // Not awaited: an export is how a count is recovered when storage fails.
    void waitForCommit('inventory');
  };
}
