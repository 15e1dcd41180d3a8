import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';
import { formatDepartmentCsv } from '@shelftally/data/reconciliation/formatDepartmentCsv';
import { formatVarianceCsv } from '@shelftally/data/reconciliation/formatVarianceCsv';
import { listTrialVarianceRows } from '@shelftally/data/reconciliation/trialVariance';

import {
  type ExportResult,
  shareExportFile,
} from '@app/features/import-export/shareExportFile';
import { selectCatalog } from '@app/features/inventory/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import type { AppThunk } from '@app/redux/store';

import { selectVarianceReport } from './selectors';

export function exportDepartmentReport(
  signal?: AbortSignal,
): AppThunk<Promise<ExportResult>> {
  return (dispatch, getState) => {
    const catalog = selectCatalog(getState());
    return dispatch(
      shareExportFile({
        contentName: 'departments',
        format: 'csv',
        signal,
        formatChunks: pages => formatDepartmentCsv(pages, catalog),
      }),
    );
  };
}

/** Exports the counted items, and the uncounted items of the departments counted in full. */
export function exportVarianceReport(
  signal?: AbortSignal,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState) => {
    const state = getState();
    const isUnlocked = selectIsUnlocked(state);
    const { rows } = selectVarianceReport(state);
    const result = await dispatch(
      shareExportFile({
        contentName: 'variance',
        format: 'csv',
        signal,
        formatChunks: pages =>
          formatVarianceCsv(
            isUnlocked
              ? rows
              : listTrialVarianceRows(rows, pages, selectCatalog(state)),
            selectCatalog(state),
          ),
      }),
    );
    // Uncounted items can exceed the trial limit even when the entries do not.
    const hasOmittedRows = !isUnlocked && rows.length > TRIAL_ENTRY_LIMIT;
    return hasOmittedRows && 'isTruncatedByTrial' in result
      ? { ...result, isTruncatedByTrial: true }
      : result;
  };
}
