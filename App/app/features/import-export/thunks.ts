import type {
  ExportFormat,
  ExportMode,
  FileChunks,
} from '@shelftally/data/exports/exportOptions';
import { formatExport } from '@shelftally/data/exports/formatExport';
import { isCompleteExport } from '@shelftally/data/exports/isCompleteExport';
import type { Localizer } from '@shelftally/data/i18n/localizer';
import { POS_CONTENT_NAME, type PosFile } from '@shelftally/data/pos/posDraft';
import { formatReportHtml } from '@shelftally/data/reports/formatReportHtml';
import {
  getPaperSize,
  type ReportSettings,
} from '@shelftally/data/reports/reportSettings';
import { formatWorkbook } from '@shelftally/data/workbook/formatWorkbook';

import {
  selectCatalog,
  selectRevision,
} from '@app/features/inventory/selectors';
import {
  recordExportedRevision,
  reserveExportedAt,
} from '@app/features/inventory/thunks';
import { selectDeviceId } from '@app/features/licence/selectors';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import type { AppThunk } from '@app/redux/store';

import { selectOldestEntryId, selectReportSource } from './selectors';
import {
  type ExportResult,
  shareContent,
  shareExportFile,
} from './shareExportFile';
import { setReport } from './slice';

/** About 100 pages. Android's renderer fails after 30 seconds. */
export const MAX_DEVICE_LIST_LINES = 5000;

/** Fits a mail limit of 20 MB after base64 encoding. */
const WORKBOOK_BYTE_BUDGET = 15_000_000;

export type ExportThunk = AppThunk<Promise<ExportResult>>;

interface ExportRequest extends BatchOptions {
  format: ExportFormat;
  mode: ExportMode;
}

export function exportInventory({
  format,
  mode,
  ...batchOptions
}: ExportRequest): ExportThunk {
  return (dispatch, getState) => {
    const deviceId = selectDeviceId(getState());
    const catalog = selectCatalog(getState());
    const exportedAt = dispatch(reserveExportedAt());
    const shareFile = shareExportFile({
      ...batchOptions,
      contentName: mode,
      format,
      formatChunks: pages =>
        formatExport({ format, mode, pages, catalog, deviceId, exportedAt }),
    });
    return dispatch(
      isCompleteExport(format, mode, catalog)
        ? recordCompleteExport(shareFile)
        : shareFile,
    );
  };
}

export function exportWorkbook(
  localizer: Localizer,
  batchOptions: BatchOptions = {},
): ExportThunk {
  return (dispatch, getState) => {
    const source = selectReportSource(getState());
    const shareFile = shareExportFile({
      ...batchOptions,
      contentName: 'workbook',
      format: 'xlsx',
      formatChunks: () =>
        formatWorkbook(source, localizer, WORKBOOK_BYTE_BUDGET),
    });
    return dispatch(recordCompleteExport(shareFile));
  };
}

export function exportReport(
  localizer: Localizer,
  { signal }: BatchOptions = {},
): ExportThunk {
  return (dispatch, getState, { services }) => {
    const source = selectReportSource(getState());
    const { regionTag } = services.localeProvider.getLocale();
    const paperSize = getPaperSize(source.settings, regionTag);

    // The renderer takes most of the time and has no progress, so none is reported.
    async function renderReport(): Promise<FileChunks | null> {
      const html = await runInBatches(
        formatReportHtml(source, localizer, {
          paperSize,
          maxLineCount: MAX_DEVICE_LIST_LINES,
        }),
        { signal },
      );
      if (html === null) return null;
      return [await services.pdfRenderer.renderPdf({ html, paperSize })];
    }

    return dispatch(
      shareContent(
        { contentName: 'report', format: 'pdf', signal },
        renderReport,
      ),
    );
  };
}

/** Shares exactly the file that the user reviewed. */
export function exportPosFile(
  { chunks }: PosFile,
  { signal }: BatchOptions = {},
): ExportThunk {
  return shareContent(
    { contentName: POS_CONTENT_NAME, format: 'csv', signal },
    async () => chunks,
  );
}

export function saveReportSettings(settings: ReportSettings): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      setReport({ settings, oldestEntryId: selectOldestEntryId(getState()) }),
    );
  };
}

/** Marks the count as exported once `shareFile`, which holds all of it, has been shared. */
function recordCompleteExport(shareFile: ExportThunk): ExportThunk {
  return async (dispatch, getState) => {
    const revision = selectRevision(getState());
    const result = await dispatch(shareFile);
    if (result.status === 'shared' && !result.isTruncatedByTrial) {
      dispatch(recordExportedRevision(revision));
    }
    return result;
  };
}
