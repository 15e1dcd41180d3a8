import { labelPatternListSchema } from '../codes/labelPattern';
import type { Message } from '../i18n/message';
import { decodeSchemaMessage } from '../i18n/schemaMessages';
import type { Settings } from '../schema';

/** Returns the change that adds `text` as a normalized pattern, or the first error. */
export function appendLabelPattern(
  patterns: readonly string[],
  text: string,
): { changes: Pick<Settings, 'labelPatterns'> } | { error: Message } {
  const result = labelPatternListSchema.safeParse([...patterns, text]);
  return result.success
    ? { changes: { labelPatterns: result.data } }
    : { error: decodeSchemaMessage(result.error) };
}
