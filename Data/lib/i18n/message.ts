import type { Amount } from '../valuation/money';
import type { TextArguments, TextKey } from './textKeys';

/** What happened, as a code with values. A `Localizer` turns it into a sentence. */
export interface Message {
  code: TextKey;
  values?: Record<string, DisplayText | number | Amount>;
}

/** A message, or users' own text, such as a description, which is shown as it is. */
export type DisplayText = Message | string;

export function createMessage<Key extends TextKey>(
  code: Key,
  ...[values]: TextArguments<Key>
): Message {
  return values ? { code, values: values as Message['values'] } : { code };
}
