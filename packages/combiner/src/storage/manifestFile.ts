import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

import { decisionSchema } from '../combining/decisions';
import { type DeviceCount, isEmptyCount } from '../combining/deviceCounts';
import { answerSchema } from '../combining/questions';
import { getTimeRange } from '../combining/segments';
import { crewSchema } from '../pairing/crewSchema';
import { uploadHeaderSchema } from '../uploads/receivedUpload';
import { visitSchema } from '../visit/visitSchema';
import { readJsonFile } from './readJsonFile';
import { writeFileDurably } from './writeFileDurably';

const FORMAT_VERSION = 2;
const FILE_NAME = 'count.json';
const RECOVERY_HINT = createMessage('combinerDevices.directory.manifestHint');

export const exclusionSchema = z.object({
  /** `id` is a device's ID, a count's ID, or the name of a file in `uploads/`. */
  kind: z.enum(['device', 'count', 'file']),
  id: z.string(),
});
export type Exclusion = z.infer<typeof exclusionSchema>;

const manifestSchema = z.object({
  /** Opaque. A device compares it to learn whether it sent its entries elsewhere. */
  visitId: z.string().default(randomUUID),
  /** The accepted devices. */
  devices: z
    .array(z.object({ deviceId: z.string(), name: z.string() }))
    .default([]),
  exclusions: z.array(exclusionSchema).default([]),
  answers: z.array(answerSchema).default([]),
  decisions: z.array(decisionSchema).default([]),
  /** The devices whose newest upload could not be written. */
  failedSaves: z
    .array(z.object({ deviceId: z.string(), exportedAt: z.int() }))
    .default([]),
  /** Uploads that left the index because they could not be read. Each start tries them again. */
  damagedFileNames: z.array(z.string()).default([]),
  labelPatterns: z.array(z.string()).default([]),
  visit: visitSchema.prefault({}),
  crew: crewSchema.prefault({}),
});

/** The visit's identity and the crew leader's choices. */
export type Manifest = z.infer<typeof manifestSchema>;

const countIndexSchema = z.object({
  /** Part of a file name. */
  id: z.hex(),
  deviceId: z.string(),
  headers: z.array(
    uploadHeaderSchema.extend({ fileName: z.string().regex(/^[^/\\]+$/) }),
  ),
  lateUploadId: z.string().optional(),
});

/** The files of one count, so that a start reads only its latest uploads. */
export type CountIndex = z.infer<typeof countIndexSchema>;

const version1Schema = manifestSchema
  .pick({ devices: true, labelPatterns: true })
  .extend({
    formatVersion: z.literal(1),
    /** Upload IDs, and the names of damaged files. */
    excludedIds: z.array(z.string()),
    decisions: z.array(
      z.object({ conflictId: z.string(), keptSideIds: z.array(z.string()) }),
    ),
  });
export type Version1Manifest = z.infer<typeof version1Schema>;

const versionSchema = z.object({ formatVersion: z.int() });

const fileSchema = z.discriminatedUnion('formatVersion', [
  version1Schema,
  manifestSchema.extend({
    formatVersion: z.literal(FORMAT_VERSION),
    counts: z.array(countIndexSchema),
  }),
]);

export function createManifest(): Manifest {
  return manifestSchema.parse({});
}

export function hasExclusion(
  { exclusions }: Manifest,
  kind: Exclusion['kind'],
  id: string,
): boolean {
  return exclusions.some(
    exclusion => exclusion.kind === kind && exclusion.id === id,
  );
}

/** Returns undefined for a new directory. */
export async function readManifestFile(
  directory: string,
): Promise<z.infer<typeof fileSchema> | undefined> {
  const filePath = path.join(directory, FILE_NAME);
  const header = await readJsonFile(filePath, versionSchema, RECOVERY_HINT);
  if (header && header.formatVersion > FORMAT_VERSION) {
    throw new InputError(
      createMessage('combinerDevices.directory.newerVersion', {
        directory,
        version: header.formatVersion,
        maxVersion: FORMAT_VERSION,
      }),
    );
  }
  return readJsonFile(filePath, fileSchema, RECOVERY_HINT);
}

export function writeManifestFile(
  directory: string,
  manifest: Manifest,
  counts: readonly DeviceCount[],
): Promise<void> {
  const content = {
    formatVersion: FORMAT_VERSION,
    ...manifest,
    counts: counts.map(count => ({
      id: count.id,
      deviceId: count.deviceId,
      // Only a later visit reads the period; see `readOtherVisits`.
      ...(!isEmptyCount(count) && getTimeRange(count.latestUploads[0].entries)),
      headers: count.headers,
      lateUploadId: count.lateUpload?.id,
    })),
  };
  const text = `${JSON.stringify(content, null, 2)}\n`;
  return writeFileDurably(path.join(directory, FILE_NAME), text);
}
