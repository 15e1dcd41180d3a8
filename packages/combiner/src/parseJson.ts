import { z } from 'zod';

import { cleanText } from '@shelftally/data/codes/cleanText';
import { InputError } from '@shelftally/data/InputError';

import { getErrorMessage } from './errors';

/**
 * Decodes UTF-8 JSON, with or without a byte order mark, and validates it.
 *
 * @throws InputError that starts with "Not `contentName`" and names the cause.
 */
export function parseJson<Output>(
  bytes: Uint8Array,
  schema: z.ZodType<Output>,
  contentName: string,
): Output {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new InputError(`Not ${contentName}: ${describeParseError(error)}.`);
  }
}

function describeParseError(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  if (!issue) {
    // JSON.parse quotes the input, line breaks and binary data included.
    const cause = cleanText(getErrorMessage(error));
    return `it is damaged or another kind of file (${cause})`;
  }
  return `${z.core.toDotPath(issue.path) || 'the file'} ${issue.message}`;
}
