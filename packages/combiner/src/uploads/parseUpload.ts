import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { z } from 'zod';

import { type BatchJob, runToCompletion } from '@shelftally/data/batchJob';
import type { JsonExportHeader } from '@shelftally/data/exports/formatJsonExport';
import { createMessage } from '@shelftally/data/i18n/message';
import { decodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { InputError } from '@shelftally/data/InputError';
import type { CountRecord, Location } from '@shelftally/data/schema';

import { ExportJsonReader } from './ExportJsonReader';
import { exportSchema, RECORD_SCHEMAS } from './exportSchemas';

const ENTRIES_PER_HASH_UPDATE = 500;

export interface JsonExport extends JsonExportHeader {
  /** In the order in which they were counted. */
  entries: readonly CountRecord[];
}

/** A summarized record has no location. */
type ParsedRecord = Omit<CountRecord, keyof Location> & Partial<Location>;

/** A device's JSON export, however it arrived. */
export interface Upload extends JsonExport {
  /** A hash of the content: a repeated or reformatted file has the same ID. */
  id: string;
}

/** @throws InputError naming the first fault. */
export function parseUpload(bytes: Buffer): Upload {
  return runToCompletion(parseUploadInBatches(bytes));
}

/** @throws InputError naming the first fault. */
export function* parseUploadInBatches(bytes: Buffer): BatchJob<Upload> {
  const jsonExport = yield* parseExportInBatches(bytes);
  return { id: yield* hashExport(jsonExport), ...jsonExport };
}

/** @throws InputError naming the first fault. */
export function parseExport(bytes: Buffer): JsonExport {
  return runToCompletion(parseExportInBatches(bytes));
}

function* parseExportInBatches(bytes: Buffer): BatchJob<JsonExport> {
  if (!isUtf8(bytes)) {
    throw new InputError(createMessage('combinerDevices.invalid.notUtf8'));
  }
  try {
    return yield* readExport(new ExportJsonReader(bytes));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new InputError(createMessage('combinerDevices.invalid.notJson'));
  }
}

function* readExport(reader: ExportJsonReader): BatchJob<JsonExport> {
  // The app writes `entries` last, so its mode is known without scanning them.
  const header =
    exportSchema.safeParse(reader.leadingFields).data ??
    parseHeader(reader.readAllFields());

  const recordSchema = RECORD_SCHEMAS[header.mode];
  const entries: CountRecord[] = [];
  function appendRecords(values: unknown[]): void {
    for (const value of values) {
      const record = recordSchema.safeParse(value);
      if (!record.success) {
        throw createFieldError(record.error, ['entries', entries.length]);
      }
      // One literal takes a third less memory than zod's object, which gains a field at a time.
      const {
        area = '',
        section = '',
        code,
        quantity,
        createdAt,
      }: ParsedRecord = record.data;
      entries.push({ area, section, code, quantity, createdAt });
    }
  }
  // The header keeps the entries when their key is written with escapes.
  appendRecords(header.entries);
  for (const batch of reader.readEntryBatches()) {
    appendRecords(batch);
    yield 0;
  }
  return { ...parseHeader(reader.readAllFields()), entries };
}

function parseHeader(fields: unknown): z.infer<typeof exportSchema> {
  const header = exportSchema.safeParse(fields);
  if (!header.success) throw createFieldError(header.error, []);
  return header.data;
}

/** Equals `hashJson([deviceId, exportedAt, mode, entries])`, which stored choices refer to. */
function* hashExport({
  deviceId,
  exportedAt,
  mode,
  entries,
}: JsonExport): BatchJob<string> {
  const formatValues = (values: unknown[]): string =>
    JSON.stringify(values).slice(1, -1);
  const hash = createHash('sha256').update(
    `[${formatValues([deviceId, exportedAt, mode])},[`,
  );
  for (
    let start = 0;
    start < entries.length;
    start += ENTRIES_PER_HASH_UPDATE
  ) {
    if (start > 0) hash.update(',');
    hash.update(
      formatValues(entries.slice(start, start + ENTRIES_PER_HASH_UPDATE)),
    );
    yield 0;
  }
  return hash.update(']]').digest('hex');
}

function createFieldError(
  error: z.ZodError,
  parentPath: PropertyKey[],
): InputError {
  const path = [...parentPath, ...(error.issues[0]?.path ?? [])];
  return new InputError(
    createMessage('combinerDevices.invalid.field', {
      field:
        z.core.toDotPath(path) ||
        createMessage('combinerDevices.invalid.wholeFile'),
      rule: decodeSchemaMessage(error),
    }),
  );
}
