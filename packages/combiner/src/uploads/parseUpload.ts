import { isUtf8 } from 'node:buffer';
import { z } from 'zod';

import type { JsonExportHeader } from '@shelftally/data/exports/formatJsonExport';
import { createMessage } from '@shelftally/data/i18n/message';
import { decodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { InputError } from '@shelftally/data/InputError';
import type { CountRecord } from '@shelftally/data/schema';

import { hashJson } from '../hashJson';
import { exportSchema, RECORD_SCHEMAS } from './exportSchemas';
import { splitExportJson } from './splitExportJson';

export interface JsonExport extends JsonExportHeader {
  /** In the order in which they were counted. */
  entries: readonly CountRecord[];
}

/** A device's JSON export, however it arrived. */
export interface Upload extends JsonExport {
  /** A hash of the content: a repeated or reformatted file has the same ID. */
  id: string;
}

/** @throws InputError naming the first fault. */
export function parseUpload(bytes: Buffer): Upload {
  const { deviceId, exportedAt, mode, entries } = parseExport(bytes);
  const id = hashJson([deviceId, exportedAt, mode, entries]);
  return { id, deviceId, exportedAt, mode, entries };
}

/** @throws InputError naming the first fault. */
export function parseExport(bytes: Buffer): JsonExport {
  if (!isUtf8(bytes)) {
    throw new InputError(createMessage('combinerDevices.invalid.notUtf8'));
  }
  const fragments = parseFragments(bytes);
  const header = exportSchema.safeParse(fragments.next().value);
  if (!header.success) throw createFieldError(header.error, []);

  const recordSchema = RECORD_SCHEMAS[header.data.mode];
  const entries: CountRecord[] = [];
  function appendRecords(values: unknown[]): void {
    for (const value of values) {
      const record = recordSchema.safeParse(value);
      if (!record.success) {
        throw createFieldError(record.error, ['entries', entries.length]);
      }
      entries.push(record.data);
    }
  }
  // The first fragment keeps the entries when their key is written with escapes.
  appendRecords(header.data.entries);
  for (const batch of fragments) appendRecords(batch as unknown[]);
  return { ...header.data, entries };
}

function* parseFragments(bytes: Buffer): Generator<unknown, undefined> {
  try {
    // trimStart removes a byte order mark.
    for (const text of splitExportJson(bytes)) {
      yield JSON.parse(text.trimStart());
    }
  } catch {
    throw new InputError(createMessage('combinerDevices.invalid.notJson'));
  }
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
