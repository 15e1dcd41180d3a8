import { formatJsonExport } from '@shelftally/data/exports/formatJsonExport';
import { countRows } from '@shelftally/data/pages';

import {
  selectExportablePages,
  selectRevision,
} from '@app/features/inventory/selectors';
import { recordExportedRevision } from '@app/features/inventory/thunks';
import { selectDeviceId } from '@app/features/licence/selectors';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import { getErrorLog } from '@app/logger/errorLog';
import type { AppThunk } from '@app/redux/store';
import type { UploadResult } from '@app/services/InventoryUploader';

import { selectUploadTarget } from './selectors';

export type SendResult =
  | (UploadResult & { address: string; entryCount: number })
  | { status: 'unavailable' | 'permissionDenied' | 'cancelled' | 'failed' };

/** Posts the detailed JSON export. With no entries, that tests the connection. */
export function sendInventory({
  signal,
  onProgress,
}: Required<BatchOptions>): AppThunk<Promise<SendResult>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const target = selectUploadTarget(state);
    if (!target) return { status: 'unavailable' };
    const { host, port, address } = target;
    const pages = selectExportablePages(state);

    try {
      if (!(await services.networkAccess.requestLocalNetworkPermission())) {
        return { status: 'permissionDenied' };
      }
      const chunks = await runInBatches(
        formatJsonExport(pages, {
          deviceId: selectDeviceId(state),
          exportedAt: Date.now(),
          mode: 'detailed',
        }),
        { signal },
      );
      if (!chunks) return { status: 'cancelled' };
      const result = await services.inventoryUploader.uploadInventory({
        host,
        port,
        json: chunks.join(''),
        signal,
        onProgress,
      });
      const entryCount = countRows(pages);
      if (result.status === 'delivered' && entryCount > 0) {
        dispatch(recordExportedRevision(selectRevision(state)));
      }
      return { ...result, address, entryCount };
    } catch (error) {
      getErrorLog(services).logError('send', error);
      return { status: 'failed' };
    }
  };
}
