import { z } from 'zod';

import { compareText } from '@shelftally/data/compareText';
import { EXPORT_MODES } from '@shelftally/data/exports/exportOptions';

import type { Upload } from './parseUpload';

const arrivalSchema = z.object({
  fileName: z.string(),
  /** A file can be added long after its export, so its `receivedAt` proves no order. */
  source: z.enum(['network', 'file']),
  receivedAt: z.number(),
  /** Set when a paired device sent it. The device chooses a new ID after each deletion. */
  inventoryId: z.string().optional(),
  /** Set when the sender's `exportedAt` always increases, whatever its clock does. */
  isOrdered: z.boolean().optional(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

/** The part of an `Arrival` that the request determines. */
export type UploadOrigin = Omit<Arrival, 'fileName' | 'receivedAt'>;

export interface ReceivedUpload extends Upload, Arrival {}

/** What is known of a stored upload without reading its file. */
export const uploadHeaderSchema = arrivalSchema.extend({
  id: z.string(),
  exportedAt: z.int(),
  mode: z.enum(EXPORT_MODES),
  entryCount: z.int(),
});
export type UploadHeader = z.infer<typeof uploadHeaderSchema>;

export function getUploadHeader(upload: ReceivedUpload): UploadHeader {
  const { id, exportedAt, mode, entries } = upload;
  return {
    ...getArrival(upload),
    id,
    exportedAt,
    mode,
    entryCount: entries.length,
  };
}

export function getArrival(upload: Arrival): Arrival {
  const { fileName, source, receivedAt, inventoryId, isOrdered } = upload;
  return { fileName, source, receivedAt, inventoryId, isOrdered };
}

/** Sorts newest first. At equal `exportedAt` the longer is newer, since a count grows. */
export function compareHeaders(
  first: UploadHeader,
  second: UploadHeader,
): number {
  return (
    second.exportedAt - first.exportedAt ||
    second.entryCount - first.entryCount ||
    compareText(first.id, second.id)
  );
}

export function compareUploads(
  first: ReceivedUpload,
  second: ReceivedUpload,
): number {
  return compareHeaders(getUploadHeader(first), getUploadHeader(second));
}
