import type { BatchJob } from '@shelftally/data/batchJob';
import type { ExportMode } from '@shelftally/data/exports/exportOptions';
import { formatExport } from '@shelftally/data/exports/formatExport';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { reportSettingsSchema } from '@shelftally/data/reports/reportSettings';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import { formatWorkbook } from '@shelftally/data/workbook/formatWorkbook';

import type { CombinedCount } from '../combining/combineUploads';
import { createDetailedCsvChunks } from './createDetailedCsvChunks';
import { sortOldestFirst } from './sortOldestFirst';

export const COMBINED_FORMATS = ['csv', 'asc'] as const;

export interface CombinedExportOptions {
  format: (typeof COMBINED_FORMATS)[number];
  mode: ExportMode;
}

export function* formatCombinedExport(
  count: CombinedCount,
  catalog: Catalog,
  { format, mode }: CombinedExportOptions,
): BatchJob<Iterable<string>> {
  const pages = yield* sortOldestFirst(count.pages);
  if (format === 'csv' && mode === 'detailed') {
    return yield* createDetailedCsvChunks(pages, catalog);
  }
  // Only the JSON format writes deviceId and exportedAt.
  return yield* formatExport({
    format,
    mode,
    pages,
    catalog,
    deviceId: '',
    exportedAt: 0,
  });
}

/** For a count outside a visit, which has no store, names or adjustments. */
export function* formatCombinedWorkbook(
  count: CombinedCount,
  catalog: Catalog,
): BatchJob<Uint8Array[]> {
  return yield* formatWorkbook(
    {
      pages: yield* sortOldestFirst(count.pages),
      catalog,
      countedDepartments: [],
      omittedEntryCount: 0,
      settings: reportSettingsSchema.parse({}),
    },
    englishLocalizer,
  );
}
