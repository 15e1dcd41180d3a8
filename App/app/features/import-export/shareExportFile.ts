import type { BatchJob } from '@shelftally/data/batchJob';
import {
  type FileChunks,
  type FileExtension,
  formatExportFileName,
  MIME_TYPES,
} from '@shelftally/data/exports/exportOptions';
import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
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

interface FileRequest extends BatchOptions {
  /** The export mode or report name, for the file name. */
  contentName: string;
  format: FileExtension;
}

interface ExportFileRequest extends FileRequest {
  /** Receives the entries after the trial limit. */
  formatChunks: (pages: Pages<Entry>) => BatchJob<FileChunks>;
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
  | { status: 'failed'; message: DisplayText };

/** Formats the count, writes it to a file and opens the share sheet. */
export function shareExportFile({
  formatChunks,
  ...request
}: ExportFileRequest): AppThunk<Promise<ExportResult>> {
  return shareContent(request, pages =>
    runInBatches(formatChunks(pages), request),
  );
}

/** `createContent` resolves to null when the request's signal aborts it. */
export function shareContent(
  { contentName, format, signal }: FileRequest,
  createContent: (pages: Pages<Entry>) => Promise<FileChunks | null>,
): AppThunk<Promise<ExportResult>> {
  return async (_dispatch, getState, { services }) => {
    const pages = selectExportablePages(getState());
    const entryCount = countRows(pages);
    const isTruncatedByTrial = entryCount < selectEntryCount(getState());
    if (entryCount === 0) {
      return { status: 'failed', message: createMessage('exporting.empty') };
    }

    try {
      const chunks = await createContent(pages);
      if (!chunks) return { status: 'cancelled' };
      const fileName = formatExportFileName(Date.now(), contentName, format);
      const status = await services.fileExporter.shareFile(
        { name: fileName, mimeType: MIME_TYPES[format], chunks },
        signal,
      );
      return status === 'cancelled'
        ? { status }
        : { status, fileName, entryCount, isTruncatedByTrial };
    } catch (error) {
      if (error instanceof InputError) {
        return { status: 'failed', message: error.reason };
      }
      getErrorLog(services).logError('export', error);
      return {
        status: 'failed',
        message: createMessage('exporting.result.writeFailed'),
      };
    }
  };
}
