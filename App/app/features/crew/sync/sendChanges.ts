import uuid from 'react-native-uuid';

import { formatJsonExport } from '@shelftally/data/exports/formatJsonExport';
import { countRows } from '@shelftally/data/pages';
import { CrewError } from '@shelftally/data/pairing/CrewError';

import {
  selectAddedItems,
  selectEntryCount,
  selectExportablePages,
  selectInventoryId,
  selectRevision,
} from '@app/features/inventory/selectors';
import { setInventoryId, setVisitId } from '@app/features/inventory/slice';
import {
  recordExportedRevision,
  reserveExportedAt,
} from '@app/features/inventory/thunks';
import { selectDeviceId } from '@app/features/licence/selectors';
import { commitSlices } from '@app/features/notices/commitSlices';
import {
  selectFinalUploads,
  selectMembership,
} from '@app/features/pairing/selectors';
import {
  addFinalUpload,
  type InventoryUpload,
  mergeMembership,
  removeFinalUpload,
} from '@app/features/pairing/slice';
import { runInBatches } from '@app/jobs/runInBatches';
import type { AppThunk, RootState } from '@app/redux/store';
import type { CrewSession } from '@app/services/CrewClient';

import { selectIsInventorySent } from '../selectors';

// The longest that a scan waits for the formatting of an upload, apart from one page.
const TIME_SLICE_MS = 4;

/** Sends the final uploads of the deleted inventories. */
export function sendFinalUploads(
  session: CrewSession,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsDeletionPending(getState())) return;
    for (const upload of selectFinalUploads(getState())) {
      await sendUpload(session, selectDeviceId(getState()), upload);
      dispatch(removeFinalUpload(upload.inventoryId));
    }
  };
}

export function sendCurrentInventory(
  session: CrewSession,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { waitForCommit }) => {
    const state = getState();
    const membership = selectMembership(state);
    // This upload would be newer than the final one, and replace it.
    if (!membership || selectIsDeletionPending(state)) return;
    const revision = selectRevision(state);
    const upload = dispatch(createUpload(membership.visitId));
    // A failure does not stop the upload, which is then the only copy.
    await waitForCommit('inventory');
    await sendUpload(session, selectDeviceId(state), upload);

    const { inventoryId, pages } = upload;
    if (inventoryId !== selectInventoryId(getState())) return;
    const entryCount = countRows(pages);
    dispatch(
      mergeMembership({ receipt: { inventoryId, revision, entryCount } }),
    );
    if (entryCount > 0) dispatch(recordExportedRevision(revision));
  };
}

/**
 * Stores what the paired combiner must hold once the inventory is deleted: all
 * its entries if `isKept`, or else none. Delete only after it resolves to true.
 */
export function queueFinalUpload(isKept: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (!membership || (isKept && selectIsInventorySent(getState()))) {
      return true;
    }
    const upload = dispatch(createUpload(membership.visitId));
    // After an interruption, the stored `inventoryId` shows that nothing was deleted.
    if (!(await dispatch(commitSlices('inventory')))) return false;
    dispatch(
      addFinalUpload(
        isKept ? upload : { ...upload, pages: [], addedItems: [] },
      ),
    );
    dispatch(mergeMembership({ receipt: null }));
    const isSaved = await dispatch(commitSlices('pairing'));
    if (!isSaved) dispatch(cancelPendingDeletion());
    return isSaved;
  };
}

/** Discards the final upload of an inventory that was not deleted after all. */
export function cancelPendingDeletion(): AppThunk {
  return (dispatch, getState) => {
    const inventoryId = selectInventoryId(getState());
    if (inventoryId) dispatch(removeFinalUpload(inventoryId));
  };
}

function selectIsDeletionPending(state: RootState): boolean {
  return selectFinalUploads(state).some(
    upload => upload.inventoryId === selectInventoryId(state),
  );
}

/** Returns the current inventory's ID, and creates one if it has none. */
export function reserveInventoryId(): AppThunk<string> {
  return (dispatch, getState) => {
    const inventoryId = selectInventoryId(getState()) ?? uuid.v4();
    dispatch(setInventoryId(inventoryId));
    return inventoryId;
  };
}

function createUpload(visitId: string): AppThunk<InventoryUpload> {
  return (dispatch, getState) => {
    const state = getState();
    if (selectEntryCount(state) > 0) dispatch(setVisitId(visitId));
    return {
      visitId,
      inventoryId: dispatch(reserveInventoryId()),
      exportedAt: dispatch(reserveExportedAt()),
      addedItems: selectAddedItems(state),
      pages: selectExportablePages(state),
    };
  };
}

async function sendUpload(
  session: CrewSession,
  deviceId: string,
  { inventoryId, exportedAt, addedItems, pages }: InventoryUpload,
): Promise<void> {
  if (addedItems.length > 0) {
    await session.sendAddedItems(inventoryId, {
      exportedAt,
      items: addedItems,
    });
  }
  const chunks = await runInBatches(
    formatJsonExport(pages, { deviceId, exportedAt, mode: 'detailed' }),
    {},
    TIME_SLICE_MS,
  );
  const receipt =
    chunks && (await session.sendInventory(inventoryId, chunks.join('')));
  if (receipt?.entryCount !== countRows(pages)) {
    throw new CrewError('unexpectedResponse');
  }
}
