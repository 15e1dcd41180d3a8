import { formatJsonExport } from '@shelftally/data/exports/formatJsonExport';
import { isCompleteExport } from '@shelftally/data/exports/isCompleteExport';
import { countRows } from '@shelftally/data/pages';
import type { CrewFailure } from '@shelftally/data/pairing/CrewError';

import {
  selectCatalog,
  selectExportablePages,
  selectRevision,
  selectVisitId,
} from '@app/features/inventory/selectors';
import {
  recordExportedRevision,
  recordVisitId,
  reserveExportedAt,
} from '@app/features/inventory/thunks';
import { selectDeviceId } from '@app/features/licence/selectors';
import { selectIsPaired } from '@app/features/pairing/selectors';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import { getErrorLog } from '@app/logger/errorLog';
import type { AppThunk } from '@app/redux/store';
import type { UploadResult } from '@app/services/InventoryUploader';

import { completeOfflineLeave } from './membershipThunks';
import { selectUploadTarget } from './selectors';
import { syncWithCombiner } from './sync/syncWithCombiner';

export type SendResult =
  /** `isConfirmed` means that a combiner's receipt has the same `entryCount`. */
  | { status: 'delivered'; entryCount: number; isConfirmed: boolean }
  | (Exclude<UploadResult, { status: 'delivered' }> & { address: string })
  | { status: 'crewFailure'; failure: CrewFailure }
  | { status: 'unavailable' | 'permissionDenied' | 'cancelled' | 'failed' };

/**
 * Posts the detailed JSON export. With no entries, that tests the connection.
 * A paired device syncs instead.
 *
 * @param approvedVisitId A visit that may receive entries that another has received.
 */
export function sendInventory(
  { signal, onProgress }: Required<BatchOptions>,
  approvedVisitId?: string,
): AppThunk<Promise<SendResult>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const target = selectUploadTarget(state);
    if (!target) return { status: 'unavailable' };
    const { host, port, address } = target;
    const pages = selectExportablePages(state);
    const entryCount = countRows(pages);
    if (selectIsPaired(state)) {
      const failure = await dispatch(
        syncWithCombiner({
          uploadPolicy: entryCount > 0 ? 'always' : 'ifChanged',
        }),
      );
      if (failure === 'unreachable') return { status: failure, address };
      return failure
        ? { status: 'crewFailure', failure }
        : { status: 'delivered', entryCount, isConfirmed: true };
    }
    const exportedAt = dispatch(reserveExportedAt());

    async function recordVisit(visitId: string): Promise<void> {
      if (entryCount > 0 && visitId !== selectVisitId(getState())) {
        await dispatch(recordVisitId(visitId));
      }
    }

    try {
      if (!(await services.networkAccess.requestLocalNetworkPermission())) {
        return { status: 'permissionDenied' };
      }
      const chunks = await runInBatches(
        formatJsonExport(pages, {
          deviceId: selectDeviceId(state),
          exportedAt,
          mode: 'detailed',
        }),
        { signal },
      );
      if (!chunks) return { status: 'cancelled' };
      const request = {
        host,
        port,
        json: chunks.join(''),
        expectedVisitId:
          entryCount > 0 ? (approvedVisitId ?? selectVisitId(state)) : null,
        onVisit: recordVisit,
        signal,
        onProgress,
      };
      let result = await services.inventoryUploader.uploadInventory(request);
      if (
        result.status === 'pairingRequired' &&
        (await dispatch(completeOfflineLeave())) === null
      ) {
        result = await services.inventoryUploader.uploadInventory(request);
      }
      if (result.status !== 'delivered') return { ...result, address };

      if (result.receipt) await recordVisit(result.receipt.visitId);
      const isConfirmed = result.receipt?.entryCount === entryCount;
      if (
        isConfirmed &&
        entryCount > 0 &&
        isCompleteExport('json', 'detailed', selectCatalog(state))
      ) {
        dispatch(recordExportedRevision(selectRevision(state)));
      }
      return { status: 'delivered', entryCount, isConfirmed };
    } catch (error) {
      getErrorLog(services).logError('send', error);
      return { status: 'failed' };
    }
  };
}
