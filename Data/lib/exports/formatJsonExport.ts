import type { BatchJob } from '../batchJob';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { ExportMode } from './exportOptions';
import { formatPages } from './formatPages';

export interface JsonExportHeader {
  deviceId: string;
  exportedAt: number;
  mode: ExportMode;
}

export function* formatJsonExport(
  pages: Pages<CountRecord>,
  { deviceId, exportedAt, mode }: JsonExportHeader,
): BatchJob<string[]> {
  const chunks = yield* formatPages(pages, formatJsonRecord, ',');
  return [
    `{"deviceId":${JSON.stringify(deviceId)},"exportedAt":"${new Date(exportedAt).toISOString()}","mode":"${mode}","entries":[`,
    ...chunks,
    ']}',
  ];
}

function formatJsonRecord(record: CountRecord): string {
  const { area, section, code, quantity } = record;
  const createdAt = new Date(record.createdAt).toISOString();
  return JSON.stringify({ area, section, code, quantity, createdAt });
}
