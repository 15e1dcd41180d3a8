import type { z } from 'zod';

import { createMessage, type Message } from './message';
import type { TextArguments, TextKey } from './textKeys';

/** zod's `error` option takes only text, so a schema carries its message as JSON. */
export function encodeSchemaMessage<Key extends TextKey>(
  code: Key,
  ...values: TextArguments<Key>
): string {
  return JSON.stringify(createMessage(code, ...values));
}

/** Returns the message of the first issue, or a general one when its rule has none. */
export function decodeSchemaMessage(error: z.ZodError): Message {
  const text = error.issues[0]?.message ?? '';
  return text.startsWith('{')
    ? JSON.parse(text)
    : createMessage('common.invalidValue');
}
