import path from 'node:path';
import { z } from 'zod';

import { InputError } from '@shelftally/data/InputError';
import { locationSchema } from '@shelftally/data/schema';

import { visitSchema } from '../visit/visitSchema';
import { readJsonFile } from './readJsonFile';
import { writeFileDurably } from './writeFileDurably';

const FORMAT_VERSION = 2;
const FILE_NAME = 'count.json';
const RECOVERY_HINT =
  'Restore it from a copy, or delete it to name the phones and decide the conflicts again. The uploads are kept.';

const versionSchema = z.object({ formatVersion: z.int() });

const manifestSchema = z.object({
  formatVersion: z.literal([1, FORMAT_VERSION]).transform(() => FORMAT_VERSION),
  devices: z.array(z.object({ deviceId: z.string(), name: z.string() })),
  excludedIds: z.array(z.string()),
  decisions: z.array(
    locationSchema.extend({
      conflictId: z.string(),
      keptSideIds: z.array(z.string()),
    }),
  ),
  labelPatterns: z.array(z.string()),
  visit: visitSchema.prefault({}),
});

/** The directory's format version and the crew leader's choices. */
export type Manifest = z.infer<typeof manifestSchema>;

const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  devices: [],
  excludedIds: [],
  decisions: [],
  labelPatterns: [],
  visit: visitSchema.parse({}),
};

/** Reads the manifest, or creates it in a new directory. */
export async function openManifest(directory: string): Promise<Manifest> {
  const filePath = path.join(directory, FILE_NAME);
  const header = await readJsonFile(filePath, versionSchema, RECOVERY_HINT);
  if (header && header.formatVersion > FORMAT_VERSION) {
    throw new InputError(
      `${directory} has format version ${header.formatVersion}, and this combiner ` +
        `reads up to version ${FORMAT_VERSION}. Open it with a newer combiner.`,
    );
  }
  const manifest = await readJsonFile(filePath, manifestSchema, RECOVERY_HINT);
  if (manifest) return manifest;
  await writeManifest(directory, EMPTY_MANIFEST);
  return EMPTY_MANIFEST;
}

export function writeManifest(
  directory: string,
  manifest: Manifest,
): Promise<void> {
  const text = `${JSON.stringify(manifest, null, 2)}\n`;
  return writeFileDurably(path.join(directory, FILE_NAME), text);
}
