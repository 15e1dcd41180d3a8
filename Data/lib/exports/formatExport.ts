import type { BatchJob } from '../batchJob';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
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
  const { mode, pages, catalog } = request;
  const summaryPages =
    mode === 'summarized' ? yield* summarizeRecords(pages, catalog) : null;
  switch (request.format) {
    case 'csv':
      return summaryPages
        ? yield* formatSummarizedCsv(summaryPages, catalog)
        : yield* formatDetailedCsv(pages, catalog);
    case 'json':
      return yield* formatJsonExport(summaryPages ?? pages, request);
    case 'asc':
      return yield* formatAscExport(summaryPages ?? pages);
  }
}
