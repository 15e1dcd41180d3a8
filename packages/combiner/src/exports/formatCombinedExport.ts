import type { BatchJob } from '@shelftally/data/batchJob';
import type { ExportMode } from '@shelftally/data/exports/exportOptions';
import { formatExport } from '@shelftally/data/exports/formatExport';
import { ENTRIES_PER_PAGE, splitIntoPages } from '@shelftally/data/pages';
import type { Catalog } from '@shelftally/data/valuation/catalog';

import {
  type CombinedCount,
  listRecordsOldestFirst,
} from '../combining/combineUploads';

export const COMBINED_FORMATS = ['csv', 'asc'] as const;

export interface CombinedExportOptions {
  format: (typeof COMBINED_FORMATS)[number];
  mode: ExportMode;
}

export function formatCombinedExport(
  count: CombinedCount,
  catalog: Catalog,
  { format, mode }: CombinedExportOptions,
): BatchJob<string[]> {
  const pages = splitIntoPages(listRecordsOldestFirst(count), ENTRIES_PER_PAGE);
  // Only the JSON format writes deviceId and exportedAt.
  return formatExport({
    format,
    mode,
    pages,
    catalog,
    deviceId: '',
    exportedAt: 0,
  });
}
