import dayjs from 'dayjs';

export const EXPORT_FORMATS = ['csv', 'json', 'asc'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MODES = ['detailed', 'summarized'] as const;
export type ExportMode = (typeof EXPORT_MODES)[number];

export const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  asc: 'text/plain',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type FileExtension = keyof typeof MIME_TYPES;

/** Consecutive parts of a file. A string is written as UTF-8. */
export type FileChunks = readonly (string | Uint8Array)[];

/** `contentName` is the export mode, or the name of a report. */
export function formatExportFileName(
  exportedAt: number,
  contentName: string,
  extension: string,
): string {
  const localTime = dayjs(exportedAt).format('YYYYMMDD_HHmm');
  return `inventory_${localTime}_${contentName}.${extension}`;
}
