import { readFile } from 'node:fs/promises';
import type { z } from 'zod';

import { InputError } from '@shelftally/data/InputError';

import { getErrorMessage, hasErrorCode } from '../errors';
import { parseJson } from '../parseJson';

/**
 * Returns undefined when the file does not exist.
 *
 * @throws InputError that ends with `recoveryHint` when the file is damaged.
 */
export async function readJsonFile<Output>(
  filePath: string,
  schema: z.ZodType<Output>,
  recoveryHint: string,
): Promise<Output | undefined> {
  try {
    return parseJson(await readFile(filePath), schema, 'a combiner file');
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return undefined;
    throw new InputError(
      `Cannot read ${filePath}. ${getErrorMessage(error)}\n${recoveryHint}`,
    );
  }
}
