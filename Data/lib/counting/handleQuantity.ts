import { createMessage } from '../i18n/message';
import { getLocationKey } from '../locations/locationKey';
import { takeLastRows } from '../pages';
import type { Entry } from '../schema';
import type { CountingState, ScannedItem } from './countingState';
import { getCurrentLocation } from './handleLocation';
import {
  describeQuantityError,
  parseQuantity,
  type QuantityRules,
} from './quantity';
import { describeRejectionReason, type RejectionReason } from './rejectedScan';
import {
  appendMessage,
  type CountingContext,
  rejectInput,
  rejectScan,
  type Transition,
} from './transition';

/** Every scan stores the counting state, so its size is bounded. */
const MAX_CONFIRMED_CODE_COUNT = 100;

export function getQuantityRules({
  settings,
  groupingSeparator,
}: CountingContext): QuantityRules {
  const { minQty, maxQty, allowDecimalQuantities } = settings;
  return { minQty, maxQty, allowDecimalQuantities, groupingSeparator };
}

export function acceptEntry(
  state: CountingState,
  item: ScannedItem,
  quantity: number,
  automaticEntryCount: number = 0,
): Transition {
  return {
    state: {
      ...state,
      prompt: null,
      lastItem: item,
      amendableEntryCount: state.amendableEntryCount + 1,
      automaticEntryCount,
      removedEntries: [],
      suspectedText: null,
      confirmedCodes:
        item.code === state.suspectedText
          ? [...state.confirmedCodes, item.code].slice(
              -MAX_CONFIRMED_CODE_COUNT,
            )
          : state.confirmedCodes,
    },
    outcomes: [{ kind: 'addEntry', item, quantity }],
  };
}

/** Returns the newest entry, if it was added since the last rejected code or change of location. */
export function findAmendableEntry(
  { amendableEntryCount, lastItem }: CountingState,
  { settings, pages }: CountingContext,
): Entry | undefined {
  const [entry] = takeLastRows(pages, 1);
  if (!entry || amendableEntryCount === 0) return undefined;
  // `amendableEntryCount` is stale after a damaged page is skipped.
  const isLastItem = !lastItem || lastItem.code === entry.code;
  const isAtCurrentLocation =
    getLocationKey(entry) === getLocationKey(getCurrentLocation(settings));
  return isLastItem && isAtCurrentLocation ? entry : undefined;
}

/** Passes the entry that was just counted to `amendEntry`, or rejects the input. */
export function amendNewestEntry(
  state: CountingState,
  context: CountingContext,
  amendEntry: (entry: Entry) => Transition,
): Transition {
  if (state.prompt) {
    return rejectInput(state, createMessage('inventory.errors.promptIsOpen'));
  }
  // After `--`, an amendment refers to the removed entry, and must not change the one before it.
  const entry =
    state.removedEntries.length === 0 && findAmendableEntry(state, context);
  return entry
    ? amendEntry(entry)
    : rejectInput(state, createMessage('inventory.errors.noAmendableEntry'));
}

/** Handles `*24`, or the Quantity field while no quantity is expected. */
export function setNewestQuantity(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  return amendNewestEntry(state, context, entry => {
    const result = parseQuantity(text, getQuantityRules(context));
    if ('error' in result) {
      return rejectInput(state, describeQuantityError(result.error));
    }
    const { quantity } = result;
    const transition = setQuantity(state, entry, quantity);
    // The panel shows the new quantity, but not that a keyed one was overwritten.
    return state.automaticEntryCount > 0
      ? transition
      : appendMessage(
          transition,
          createMessage('inventory.notices.quantityChanged', {
            oldQuantity: entry.quantity,
            quantity,
          }),
        );
  });
}

function setQuantity(
  state: CountingState,
  entry: Entry,
  quantity: number,
): Transition {
  return {
    state: { ...state, automaticEntryCount: 0 },
    outcomes: [{ kind: 'setQuantity', entry, quantity }],
  };
}

/** Handles a quantity without a command key. */
export function handleQuantity(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  return applyQuantity(state, text, context, quantity => {
    if (state.prompt) return addEntry(state, quantity);
    if (!state.isPreviousItemOn) return rejectStrayQuantity(state, text);
    const automaticEntry =
      state.automaticEntryCount === 1 && findAmendableEntry(state, context);
    return automaticEntry
      ? appendMessage(
          setQuantity(state, automaticEntry, quantity),
          createMessage('inventory.notices.automaticOneReplaced', { quantity }),
        )
      : addEntry(state, quantity);
  });
}

/** Handles `+5`. */
export function addToLastItem(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  return state.prompt && state.prompt.kind !== 'quantity'
    ? rejectInput(state, createMessage('inventory.errors.promptIsOpen'))
    : applyQuantity(state, text, context, quantity =>
        addEntry(state, quantity),
      );
}

function applyQuantity(
  state: CountingState,
  text: string,
  context: CountingContext,
  getTransition: (quantity: number) => Transition,
): Transition {
  const result = parseQuantity(text, getQuantityRules(context));
  return 'error' in result
    ? rejectQuantity(state, text, {
        kind: 'invalidQuantity',
        error: result.error,
      })
    : getTransition(result.quantity);
}

/** Counts the item that awaits its quantity, or else the last item. */
function addEntry(state: CountingState, quantity: number): Transition {
  const { prompt, lastItem } = state;
  if (prompt?.item) return acceptEntry(state, prompt.item, quantity);
  return lastItem
    ? acceptEntry(state, { ...lastItem, source: 'previous' }, quantity)
    : rejectInput(state, describeRejectionReason({ kind: 'noLastItem' }));
}

function rejectStrayQuantity(state: CountingState, text: string): Transition {
  const transition = rejectQuantity(state, text, { kind: 'strayQuantity' });
  return state.lastItem
    ? appendMessage(
        transition,
        createMessage('inventory.notices.strayQuantityHint', { text }),
      )
    : transition;
}

function rejectQuantity(
  state: CountingState,
  text: string,
  reason: RejectionReason,
): Transition {
  // Nothing is missing while a prompt stays open, without an item, or when `text` has no amount.
  return state.prompt || !state.lastItem || !/[1-9]/.test(text)
    ? rejectInput(state, describeRejectionReason(reason))
    : rejectScan(state, {
        text,
        reason,
        subject: { kind: 'quantity', code: state.lastItem.code },
      });
}
