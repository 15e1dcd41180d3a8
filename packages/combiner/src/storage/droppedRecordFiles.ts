import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import { entrySchema } from '@shelftally/data/schema';

import type { DeviceCount, DroppedRecord } from '../combining/deviceCounts';
import { readJsonFile } from './readJsonFile';
import { writeFileDurably } from './writeFileDurably';

const RECOVERY_HINT = createMessage('combinerDevices.directory.droppedHint');

const fileSchema = z.array(
  entrySchema
    .pick({
      area: true,
      section: true,
      code: true,
      quantity: true,
      createdAt: true,
    })
    .extend({ exportedAt: z.int() }),
);

function getFilePath(directory: string, countId: string): string {
  return path.join(directory, 'dropped', `${countId}.json`);
}

export async function readDroppedRecords(
  directory: string,
  countId: string,
): Promise<DroppedRecord[]> {
  const filePath = getFilePath(directory, countId);
  return (await readJsonFile(filePath, fileSchema, RECOVERY_HINT)) ?? [];
}

/** Writes the dropped records of `counts` that `storedCounts` do not have. */
export async function writeDroppedRecords(
  directory: string,
  counts: readonly DeviceCount[],
  storedCounts: readonly DeviceCount[],
): Promise<void> {
  const storedLists = new Set(storedCounts.map(count => count.droppedRecords));
  for (const { id, droppedRecords } of counts) {
    if (droppedRecords.length === 0 || storedLists.has(droppedRecords)) {
      continue;
    }
    const filePath = getFilePath(directory, id);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFileDurably(filePath, JSON.stringify(droppedRecords));
  }
}
