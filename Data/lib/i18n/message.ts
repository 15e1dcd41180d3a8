import type { Amount } from '../valuation/money';
import type { TextArguments, TextKey } from './textKeys';

/** A catalog key with its placeholder values, which a `Localizer` formats. */
export interface Message {
  code: TextKey;
  values?: Record<string, DisplayText | number | Amount>;
}

/** A `Message`, or user-supplied text, such as a description, which is shown verbatim. */
export type DisplayText = Message | string;

export function createMessage<Key extends TextKey>(
  code: Key,
  ...[values]: TextArguments<Key>
): Message {
  return values ? { code, values: values as Message['values'] } : { code };
}
