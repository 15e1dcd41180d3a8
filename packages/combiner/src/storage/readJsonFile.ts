import { readFile } from 'node:fs/promises';
import type { z } from 'zod';

import { createMessage, type Message } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

import { getErrorReason, hasErrorCode } from '../errors';
import { parseJson } from '../parseJson';

/**
 * Returns undefined when the file does not exist.
 *
 * @throws InputError that ends with `recoveryHint` when the file is damaged.
 */
export async function readJsonFile<Output>(
  filePath: string,
  schema: z.ZodType<Output>,
  recoveryHint: Message,
): Promise<Output | undefined> {
  try {
    return parseJson(await readFile(filePath), schema);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return undefined;
    throw new InputError(
      createMessage('combinerDevices.directory.unreadable', {
        filePath,
        reason: getErrorReason(error),
        recoveryHint,
      }),
    );
  }
}
