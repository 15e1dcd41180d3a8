import type { BatchJob } from '@shelftally/data/batchJob';
import {
  type ExportFormat,
  formatExportFileName,
  MIME_TYPES,
} from '@shelftally/data/exports/exportOptions';
import { InputError } from '@shelftally/data/InputError';
import { countRows, type Pages } from '@shelftally/data/pages';
import type { Entry } from '@shelftally/data/schema';

import {
  selectEntryCount,
  selectExportablePages,
} from '@app/features/inventory/selectors';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import { getErrorLog } from '@app/logger/errorLog';
import type { AppThunk } from '@app/redux/store';

export const EMPTY_EXPORT_MESSAGE =
  'Nothing to export. Count some items first.';

interface ExportFileRequest extends BatchOptions {
  /** The export mode or report name, for the file name. */
  contentName: string;
  format: ExportFormat;
  /** Receives the entries after the trial limit. */
  formatChunks: (pages: Pages<Entry>, exportedAt: number) => BatchJob<string[]>;
}

interface WrittenExport {
  status: 'shared' | 'dismissed';
  fileName: string;
  entryCount: number;
  isTruncatedByTrial: boolean;
}

export type ExportResult =
  | WrittenExport
  | { status: 'cancelled' }
  | { status: 'failed'; message: string };

/** Formats the count, writes it to a file and opens the share sheet. */
export function shareExportFile({
  contentName,
  format,
  formatChunks,
  ...batchOptions
}: ExportFileRequest): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, getState, { services }) => {
    const pages = selectExportablePages(getState());
    const entryCount = countRows(pages);
    const isTruncatedByTrial = entryCount < selectEntryCount(getState());
    if (entryCount === 0) {
      return { status: 'failed', message: EMPTY_EXPORT_MESSAGE };
    }

    try {
      const exportedAt = Date.now();
      const chunks = await runInBatches(
        formatChunks(pages, exportedAt),
        batchOptions,
      );
      if (!chunks) return { status: 'cancelled' };
      const fileName = formatExportFileName(exportedAt, contentName, format);
      const status = await services.fileExporter.shareFile({
        name: fileName,
        mimeType: MIME_TYPES[format],
        chunks,
      });
      return { status, fileName, entryCount, isTruncatedByTrial };
    } catch (error) {
      getErrorLog(services).logError('export', error);
      return {
        status: 'failed',
        message:
          error instanceof InputError ? error.message : 'Could not write file',
      };
    }
  };
}
