import type { BatchJob } from '../batchJob';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import type { ExportFormat } from './exportOptions';
import { formatAscExport } from './formatAscExport';
import { formatDetailedCsv, formatSummarizedCsv } from './formatCsvExport';
import { formatJsonExport, type JsonExportHeader } from './formatJsonExport';
import { summarizeByCode, summarizeByProduct } from './summarizeRecords';

export interface ExportRequest extends JsonExportHeader {
  format: ExportFormat;
  /** Oldest first. */
  pages: Pages<CountRecord>;
  catalog: Catalog;
}

/** Returns the text of an export file as consecutive chunks. */
export function* formatExport(request: ExportRequest): BatchJob<string[]> {
  const { mode, pages, catalog } = request;
  const isDetailed = mode === 'detailed';
  switch (request.format) {
    case 'csv':
      return isDetailed
        ? yield* formatDetailedCsv(pages, catalog)
        : yield* formatSummarizedCsv(pages, catalog);
    case 'json':
      // The combiner recognizes a count by its stored codes.
      return yield* formatJsonExport(
        isDetailed ? pages : yield* summarizeByCode(pages),
        request,
      );
    case 'asc':
      return yield* formatAscExport(
        isDetailed ? pages : yield* summarizeByProduct(pages, catalog),
      );
  }
}
