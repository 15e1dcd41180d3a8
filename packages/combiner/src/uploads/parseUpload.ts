import { z } from 'zod';

import type { JsonExportHeader } from '@shelftally/data/exports/formatJsonExport';
import { type CountRecord, MAX_QUANTITY } from '@shelftally/data/schema';

import { hashJson } from '../hashJson';
import { parseJson } from '../parseJson';

const MAX_TEXT_LENGTH = 1000;

/** A device's JSON export, however it arrived. */
export interface Upload extends JsonExportHeader {
  /** A hash of the content: a repeated or reformatted file has the same ID. */
  id: string;
  entries: readonly CountRecord[];
}

const textSchema = z
  .string({ error: 'must be text in quotes' })
  .trim()
  .min(1, { error: 'must not be empty' })
  .max(MAX_TEXT_LENGTH, {
    error: `must have at most ${MAX_TEXT_LENGTH} characters`,
  });

// `getLocationKey` separates the area from the section with a line break.
const nameSchema = textSchema.regex(/^\P{Cc}*$/u, {
  error: 'must not contain control characters',
});

const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: 'must be a time with its zone, such as 2027-01-15T14:30:00.000Z',
  })
  .transform(text => Date.parse(text));

const quantitySchema = z
  .int({ error: 'must be a whole number' })
  .min(0, { error: 'must not be negative' });

const detailedRecordSchema = z.object({
  area: nameSchema,
  section: nameSchema,
  code: textSchema,
  quantity: quantitySchema.max(MAX_QUANTITY, {
    error: `must be at most ${MAX_QUANTITY}`,
  }),
  createdAt: timestampSchema,
});

const summarizedRecordSchema = z
  .object({
    code: textSchema,
    quantity: quantitySchema,
    createdAt: timestampSchema,
  })
  .transform(record => ({ area: '', section: '', ...record }));

const headerSchema = z.object({
  deviceId: nameSchema,
  exportedAt: timestampSchema,
});

// Without compilation, validation takes three times as long as JSON.parse.
const exportSchema = z.compile(
  z.discriminatedUnion(
    'mode',
    [
      headerSchema.extend({
        mode: z.literal('detailed'),
        entries: z.array(detailedRecordSchema, { error: 'must be a list' }),
      }),
      headerSchema.extend({
        mode: z.literal('summarized'),
        entries: z.array(summarizedRecordSchema, { error: 'must be a list' }),
      }),
    ],
    {
      error: issue =>
        issue.code === 'invalid_union'
          ? 'must be "detailed" or "summarized"'
          : 'must have deviceId, exportedAt, mode and entries',
    },
  ),
);

/** @throws InputError naming the first invalid field. */
export function parseUpload(bytes: Uint8Array): Upload {
  const { deviceId, exportedAt, mode, entries } = parseJson(
    bytes,
    exportSchema,
    'a Shelftally JSON export',
  );
  const id = hashJson([deviceId, exportedAt, mode, entries]);
  return { id, deviceId, exportedAt, mode, entries };
}
