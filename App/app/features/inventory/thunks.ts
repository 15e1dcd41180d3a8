import { cleanText } from '@shelftally/data/codes/cleanText';
import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import {
  handleLine,
  startNewCount,
} from '@shelftally/data/counting/handleLine';
import { handleLocationName } from '@shelftally/data/counting/handleLocationName';
import type { Line } from '@shelftally/data/counting/line';
import {
  rejectScanAsQuantity,
  rejectUndeliveredLine,
} from '@shelftally/data/counting/rejectLine';
import { isSameName } from '@shelftally/data/locations/locationKey';
import {
  type LocationField,
  resolveLocation,
} from '@shelftally/data/locations/locationName';
import type { AddedItem, Entry } from '@shelftally/data/schema';

import { commitSlices } from '@app/features/notices/commitSlices';
import type { AppThunk } from '@app/redux/store';

import { clearAddedItems, upsertAddedItem } from './addedItemsSlice';
import { applyTransition, removeResolvedScans } from './applyTransition';
import {
  removeRejectedScans,
  replaceRejectedScans,
  setRejectedScansDismissed,
} from './rejectedScansSlice';
import {
  selectCountingState,
  selectCurrentExportTime,
  selectCurrentLocation,
  selectEntryPages,
  selectLastExportedAt,
  selectRejectedScans,
} from './selectors';
import {
  deleteAllEntries,
  deleteEntry,
  editEntry,
  endKeypadAmendments,
  recordFullExport,
  setCountingState,
  setLastExportedAt,
  setVisitId,
} from './slice';

export function submitLine(line: Line): AppThunk<Promise<void>> {
  return applyTransition((state, context) => handleLine(state, line, context));
}

/** Runs a command for a button, as if it were keyed. */
export function submitCommand(text: string): AppThunk<Promise<void>> {
  return submitLine({ text, origin: 'manual' });
}

/** Asks for the quantity of an item that the user chose from a list. */
export function countItem(code: string): AppThunk<Promise<void>> {
  return submitLine({ text: code, origin: 'itemMaster' });
}

/** Starts counting by price in a department. Null stops it. */
export function countByPrice(
  departmentNumber: number | null,
): AppThunk<Promise<void>> {
  return submitCommand(`${COMMANDS.priceDepartment}${departmentNumber ?? ''}`);
}

/** Rejects the start of a line whose field lost focus before its Enter. */
export function rejectInterruptedLine(text: string): AppThunk<Promise<void>> {
  return applyTransition((state, context) =>
    rejectUndeliveredLine(state, text, 'interrupted', context),
  );
}

/** Rejects a line that arrived on a screen with no use for it. */
export function rejectStrayScan(text: string): AppThunk<Promise<void>> {
  return applyTransition((state, context) =>
    rejectUndeliveredLine(state, text, 'otherScreen', context),
  );
}

/** Rejects a line that arrived on Inventory while "Tap to resume scanning" showed. */
export function rejectPausedScan(text: string): AppThunk<Promise<void>> {
  return applyTransition((state, context) =>
    rejectUndeliveredLine(state, text, 'scanningPaused', context),
  );
}

export function rejectQuantityFieldScan(text: string): AppThunk<Promise<void>> {
  return applyTransition((state, context) =>
    rejectScanAsQuantity(state, text, context),
  );
}

export function submitLocationName(
  field: LocationField,
  text: string,
  scannedText?: string,
): AppThunk<Promise<void>> {
  return applyTransition((state, context) =>
    handleLocationName(state, { field, text, scannedText }, context),
  );
}

/** Submits the Area field. `notArea` means that `text` was rejected, or was a location tag. */
export function submitArea(
  text: string,
  scannedText?: string,
): AppThunk<'changed' | 'unchanged' | 'notArea'> {
  return (dispatch, getState) => {
    const previousArea = selectCurrentLocation(getState()).area;
    void dispatch(submitLocationName('area', text, scannedText));
    const { area } = selectCurrentLocation(getState());
    // The name omits `scannedText` when that is a product after typed text.
    const names = [text, text.replace(scannedText ?? '', '') || text];
    if (!names.some(name => isSameName(area, cleanText(name)))) {
      return 'notArea';
    }
    return isSameName(area, previousArea) ? 'unchanged' : 'changed';
  };
}

export function setPreviousItemOn(
  isPreviousItemOn: boolean,
): AppThunk<Promise<void>> {
  return applyTransition(state => ({
    state: { ...state, isPreviousItemOn },
    outcomes: [],
  }));
}

/** Opens "Is this a new count?" when the count is exported in full. */
export function questionExportedCount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = selectCountingState(getState());
    if (
      state.newCountQuestion ||
      selectCurrentExportTime(getState()) === null
    ) {
      return;
    }
    dispatch(
      setCountingState({ ...state, newCountQuestion: { heldLine: null } }),
    );
    await dispatch(commitSlices('inventory'));
  };
}

type EntryEdit = Pick<Entry, 'quantity' | 'area' | 'section'> & {
  code?: string;
};

export function commitEntryEdit(
  entry: Entry,
  { quantity, code = entry.code, ...typedLocation }: EntryEdit,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const changes = {
      code,
      quantity,
      ...resolveLocation(selectEntryPages(getState()), typedLocation),
      updatedAt: Date.now(),
    };
    dispatch(editEntry({ entry, changes }));
    dispatch(endKeypadAmendments());
    dispatch(removeResolvedScans(changes));
    return dispatch(commitSlices('inventory'));
  };
}

export function commitEntryDeletion(entry: Entry): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(deleteEntry(entry));
    dispatch(endKeypadAmendments());
    return dispatch(commitSlices('inventory'));
  };
}

/** Describes and prices an item that the master lacks, for all its entries. */
export function commitAddedItem(item: AddedItem): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(upsertAddedItem(item));
    return dispatch(commitSlices('addedItems', 'inventory'));
  };
}

export function dismissRejectedScan(id: string): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(removeRejectedScans([id]));
    return dispatch(commitSlices('rejectedScans'));
  };
}

/** Dismisses every row under Not counted, or undoes that. */
export function commitRejectedScansDismissed(
  isDismissed: boolean,
): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(setRejectedScansDismissed(isDismissed));
    return dispatch(commitSlices('rejectedScans'));
  };
}

/**
 * Deletes the entries and what belongs to them; the master and settings stay.
 * What was scanned at an open "Is this a new count?" belongs to the new count.
 */
export function deleteInventory(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const previousState = selectCountingState(getState());
    const keptScans = selectRejectedScans(getState()).filter(
      scan =>
        previousState.newCountQuestion &&
        scan.reason.kind === 'newCountUnanswered',
    );
    dispatch(deleteAllEntries());
    dispatch(replaceRejectedScans(keptScans.reverse()));
    dispatch(clearAddedItems());
    if (previousState.newCountQuestion?.heldLine) {
      await dispatch(
        applyTransition((_state, context) =>
          startNewCount(previousState, context),
        ),
      );
    }
    return dispatch(commitSlices('inventory', 'rejectedScans', 'addedItems'));
  };
}

// The next two commits are not awaited: an export is how a count is recovered when storage fails.

export function recordExportedRevision(revision: number): AppThunk {
  return (dispatch, _getState, { waitForCommit }) => {
    dispatch(recordFullExport({ revision, time: Date.now() }));
    void waitForCommit('inventory');
  };
}

/** Returns the `exportedAt` of the next file or upload. It increases even if the clock is set back. */
export function reserveExportedAt(): AppThunk<number> {
  return (dispatch, getState, { waitForCommit }) => {
    const exportedAt = Math.max(
      Date.now(),
      (selectLastExportedAt(getState()) ?? 0) + 1,
    );
    dispatch(setLastExportedAt(exportedAt));
    void waitForCommit('inventory');
    return exportedAt;
  };
}

export function recordVisitId(visitId: string): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(setVisitId(visitId));
    return dispatch(commitSlices('inventory'));
  };
}
