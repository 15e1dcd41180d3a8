import type {
  ExportFormat,
  ExportMode,
} from '@shelftally/data/exports/exportOptions';
import { formatExport } from '@shelftally/data/exports/formatExport';

import {
  selectCatalog,
  selectRevision,
} from '@app/features/inventory/selectors';
import { recordExportedRevision } from '@app/features/inventory/thunks';
import { selectDeviceId } from '@app/features/licence/selectors';
import type { BatchOptions } from '@app/jobs/runInBatches';
import type { AppThunk } from '@app/redux/store';

import { type ExportResult, shareExportFile } from './shareExportFile';

export interface ExportChoices {
  format: ExportFormat;
  mode: ExportMode;
}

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
