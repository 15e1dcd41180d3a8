import path from 'node:path';
import { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import {
  migrateMasterItem,
  version1ItemSchema,
} from '@shelftally/data/item-master/migrateMasterItem';
import {
  EMPTY_ITEM_MASTER,
  type ItemMaster,
  masterMetadataSchema,
} from '@shelftally/data/schema';

import { readJsonFile } from './readJsonFile';
import { writeFileDurably } from './writeFileDurably';

const FILE_NAME = 'master.json';
const RECOVERY_HINT = createMessage('combinerDevices.directory.masterHint');

const masterSchema = z.compile(
  z.object({
    metadata: masterMetadataSchema,
    pages: z.array(z.array(version1ItemSchema.transform(migrateMasterItem))),
  }),
);

export async function readMaster(directory: string): Promise<ItemMaster> {
  const filePath = path.join(directory, FILE_NAME);
  const master = await readJsonFile(filePath, masterSchema, RECOVERY_HINT);
  return master ?? EMPTY_ITEM_MASTER;
}

export function writeMaster(
  directory: string,
  master: ItemMaster,
): Promise<void> {
  const filePath = path.join(directory, FILE_NAME);
  return writeFileDurably(filePath, serializeMaster(master));
}

/** As one string, a large master would double in memory and block the servers. */
function* serializeMaster({ metadata, pages }: ItemMaster): Generator<string> {
  yield `{"metadata":${JSON.stringify(metadata)},"pages":[`;
  for (const [index, page] of pages.entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify(page)}`;
  }
  yield ']}';
}
