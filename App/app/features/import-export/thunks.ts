import type {
  ExportFormat,
  ExportMode,
} from '@shelftally/data/exports/exportOptions';
import { formatExport } from '@shelftally/data/exports/formatExport';
import { formatJsonExport } from '@shelftally/data/exports/formatJsonExport';
import { countRows } from '@shelftally/data/pages';

import { selectRevision } from '@app/features/inventory/selectors';
import { setExportedRevision } from '@app/features/inventory/slice';
import { selectCatalog } from '@app/features/item-master/selectors';
import { selectDeviceId } from '@app/features/licence/selectors';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import type { AppThunk } from '@app/redux/store';
import type { UploadResult } from '@app/services/InventoryUploader';

import { selectExportablePages, selectUploadTarget } from './selectors';
import { type ExportResult, shareExportFile } from './shareExportFile';

export interface ExportChoices {
  format: ExportFormat;
  mode: ExportMode;
}

export type SendResult =
  | (UploadResult & { address: string; entryCount: number })
  | { status: 'unavailable' | 'permissionDenied' | 'cancelled' | 'failed' };

export function exportInventory({
  format,
  mode,
  ...batchOptions
}: ExportChoices & BatchOptions): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState) => {
    const state = getState();
    const result = await dispatch(
      shareExportFile({
        ...batchOptions,
        contentName: mode,
        format,
        formatChunks: (pages, exportedAt) =>
          formatExport({
            format,
            mode,
            pages,
            exportedAt,
            deviceId: selectDeviceId(state),
            catalog: selectCatalog(state),
          }),
      }),
    );
    if (result.status === 'shared' && !result.isTruncatedByTrial) {
      dispatch(recordExportedRevision(selectRevision(state)));
    }
    return result;
  };
}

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
    } catch {
      return { status: 'failed' };
    }
  };
}

function recordExportedRevision(revision: number): AppThunk {
  return (dispatch, _getState, { waitForCommit }) => {
    dispatch(setExportedRevision(revision));
    // Not awaited: an export is how a count is recovered when storage fails.
    void waitForCommit('inventory');
  };
}
