import dayjs from 'dayjs';

export const EXPORT_FORMATS = ['csv', 'json', 'asc'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MODES = ['detailed', 'summarized'] as const;
export type ExportMode = (typeof EXPORT_MODES)[number];

export const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  json: 'application/json',
  asc: 'text/plain',
};

/** `contentName` is the export mode, or the name of a report. */
export function formatExportFileName(
  exportedAt: number,
  contentName: string,
  extension: string,
): string {
  const localTime = dayjs(exportedAt).format('YYYYMMDD_HHmm');
  return `inventory_${localTime}_${contentName}.${extension}`;
}
