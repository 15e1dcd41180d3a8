import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import { encodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { InputError } from '@shelftally/data/InputError';

import { otherVisitCountSchema } from '../combining/segmentQuestions';
import { hasErrorCode } from '../errors';
import { FormError } from './FormError';
import { type Visit, visitSchema } from './visitSchema';

const MANIFEST_FILE_NAME = 'count.json';
const MAX_NAME_LENGTH = 80;

// A directory must be valid on Windows too, since a count can be copied there.
const INVALID_NAME =
  /[\\/:*?"<>|\p{Cc}]|^\.|\.$|^(CON|PRN|AUX|NUL|COM\d|LPT\d)(\.|$)/iu;

export const visitNameSchema = z
  .string()
  .trim()
  .min(1, encodeSchemaMessage('combinerPage.visits.errors.missingName'))
  .max(
    MAX_NAME_LENGTH,
    encodeSchemaMessage('combinerPage.errors.tooLong', {
      max: MAX_NAME_LENGTH,
    }),
  )
  .refine(
    name => !INVALID_NAME.test(name),
    encodeSchemaMessage('combinerPage.visits.errors.invalidName'),
  );

/** A count directory. Its name is the visit's name. */
export interface VisitRow {
  name: string;
  changedAt: number;
}

/** Returns the count directories in `parentDirectory`, last changed first. */
export async function listVisits(parentDirectory: string): Promise<VisitRow[]> {
  // A visit can be opened by its path although its parent cannot be listed.
  const names = await readdir(parentDirectory).catch(() => []);
  const visits = await Promise.all(
    names.map(name =>
      stat(path.join(parentDirectory, name, MANIFEST_FILE_NAME)).then(
        ({ mtimeMs }) => ({ name, changedAt: mtimeMs }),
        // It is a file, or a directory of another kind.
        () => [],
      ),
    ),
  );
  return visits
    .flat()
    .sort((first, second) => second.changedAt - first.changedAt);
}

/** @throws InputError unless `listVisits` has `name`, so a request can name no other path. */
export async function findVisitDirectory(
  parentDirectory: string,
  name: string,
): Promise<string> {
  const visits = await listVisits(parentDirectory);
  if (!visits.some(visit => visit.name === name)) {
    throw new InputError(
      createMessage('combinerPage.visits.errors.notFound', { name }),
    );
  }
  return path.join(parentDirectory, name);
}

export async function createVisitDirectory(
  parentDirectory: string,
  name: string,
): Promise<string> {
  const directory = path.join(parentDirectory, name);
  try {
    await mkdir(directory);
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
    throw new FormError({
      name: createMessage('combinerPage.visits.errors.duplicateName'),
    });
  }
  return directory;
}

const otherManifestSchema = z.object({
  devices: visitSchema.shape.rememberedDevices,
  // An empty count has no period, and version 1 has no `counts`.
  counts: z.array(otherVisitCountSchema.nullable().catch(null)).default([]),
});
const MAX_REMEMBERED_VISITS = 20;

/** Returns the latest name and the counts of each device that the most recent visits accepted. */
export async function readOtherVisits(
  parentDirectory: string,
): Promise<Pick<Visit, 'rememberedDevices' | 'otherVisitCounts'>> {
  const visits = (await listVisits(parentDirectory)).slice(
    0,
    MAX_REMEMBERED_VISITS,
  );
  const results = await Promise.allSettled(
    visits.toReversed().map(async ({ name }) => {
      const text = await readFile(
        path.join(parentDirectory, name, MANIFEST_FILE_NAME),
        'utf8',
      );
      return otherManifestSchema.parse(JSON.parse(text));
    }),
  );
  // A damaged manifest is reported when its own visit is opened.
  const manifests = results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
  const devicesById = new Map(
    manifests
      .flatMap(({ devices }) => devices)
      .map(device => [device.deviceId, device]),
  );
  return {
    rememberedDevices: [...devicesById.values()],
    otherVisitCounts: manifests.flatMap(({ devices, counts }) =>
      counts
        .filter(count => count !== null)
        .filter(count =>
          devices.some(({ deviceId }) => deviceId === count.deviceId),
        ),
    ),
  };
}
