import type { CountingState, ScannedItem } from './countingState';
import { describeQuantityRule, parseQuantity } from './quantity';
import {
  type CountingContext,
  rejectInput,
  type Transition,
} from './transition';

export const NO_LAST_ITEM = 'No previous item. Scan the item first.';

export function acceptEntry(
  state: CountingState,
  item: ScannedItem,
  quantity: number,
): Transition {
  return {
    state: {
      ...state,
      prompt: null,
      lastItem: item,
      amendableEntryCount: state.amendableEntryCount + 1,
      removedEntries: [],
    },
    outcomes: [{ kind: 'addEntry', item, quantity }],
  };
}

/** Returns the item that awaits its quantity, or else the last item. */
export function getQuantityTarget({
  prompt,
  lastItem,
}: CountingState): ScannedItem | null {
  return prompt?.item ?? (lastItem && { ...lastItem, source: 'previous' });
}

export function handleQuantity(
  state: CountingState,
  text: string,
  { settings }: CountingContext,
): Transition {
  const quantity = parseQuantity(text, settings);
  const item = getQuantityTarget(state);
  if (quantity === null) {
    return rejectQuantity(state, text, describeQuantityRule(settings));
  }
  if (!state.prompt && !state.isPreviousItemOn) {
    return rejectQuantity(
      state,
      text,
      `No item is waiting for a quantity. Key *${quantity} to change the last entry, or turn on Previous item to add to it.`,
    );
  }
  return item
    ? acceptEntry(state, item, quantity)
    : rejectQuantity(state, text, NO_LAST_ITEM);
}

export function rejectQuantity(
  state: CountingState,
  text: string,
  reason: string,
): Transition {
  // While the prompt stays open, the item can still be counted.
  return state.prompt
    ? rejectInput(state, reason)
    : { state, outcomes: [{ kind: 'rejectScan', reason, text }] };
}
