import type { BatchJob } from '../batchJob';
import type { Catalog } from '../item-master/catalog';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { ExportFormat } from './exportOptions';
import { formatAscExport } from './formatAscExport';
import { formatDetailedCsv, formatSummarizedCsv } from './formatCsvExport';
import { formatJsonExport, type JsonExportHeader } from './formatJsonExport';
import { summarizeRecords } from './summarizeRecords';

export interface ExportRequest extends JsonExportHeader {
  format: ExportFormat;
  /** Oldest first. */
  pages: Pages<CountRecord>;
  catalog: Catalog;
}

/** Returns the text of an export file as consecutive chunks. */
export function* formatExport(request: ExportRequest): BatchJob<string[]> {
  const isDetailed = request.mode === 'detailed';
  const pages = isDetailed
    ? request.pages
    : yield* summarizeRecords(request.pages);
  switch (request.format) {
    case 'csv':
      return isDetailed
        ? yield* formatDetailedCsv(pages, request.catalog)
        : yield* formatSummarizedCsv(pages, request.catalog);
    case 'json':
      return yield* formatJsonExport(pages, request);
    case 'asc':
      return yield* formatAscExport(pages);
  }
}
