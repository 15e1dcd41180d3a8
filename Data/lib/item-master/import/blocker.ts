import type { Message } from '../../i18n/message';
import type { OptionName } from './importOptions';

/** Why a step of an import cannot continue, and the option that would let it. */
export interface Blocker {
  blockingReason: Message;
  missingChoice: OptionName | null;
}

export function createBlocker(
  blockingReason: Message,
  missingChoice: OptionName | null = null,
): Blocker {
  return { blockingReason, missingChoice };
}

export function isBlocker(result: object): result is Blocker {
  return 'blockingReason' in result;
}
