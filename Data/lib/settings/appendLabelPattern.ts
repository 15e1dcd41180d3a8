import { labelPatternListSchema } from '../codes/labelPattern';
import type { SettingsChangeResult } from './parseSettingText';

/** Returns the change that adds `text` as a normalized pattern, or the first error. */
export function appendLabelPattern(
  patterns: readonly string[],
  text: string,
): SettingsChangeResult {
  const { data, error } = labelPatternListSchema.safeParse([...patterns, text]);
  const issue = error?.issues[0];
  return issue
    ? { error: issue.message }
    : { changes: { labelPatterns: data } };
}
