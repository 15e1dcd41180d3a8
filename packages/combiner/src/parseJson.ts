import type { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

/**
 * Decodes UTF-8 JSON, with or without a byte order mark, and validates it.
 *
 * @throws InputError when `bytes` is not JSON, or does not match `schema`.
 */
export function parseJson<Output>(
  bytes: Uint8Array,
  schema: z.ZodType<Output>,
): Output {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return schema.parse(JSON.parse(text));
  } catch {
    throw new InputError(createMessage('combinerDevices.directory.damaged'));
  }
}
