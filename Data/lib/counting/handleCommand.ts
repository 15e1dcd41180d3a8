import { getLocationKey } from '../locations/locationKey';
import { takeLastRows } from '../pages';
import type { Entry } from '../schema';
import { closeQuestion, type CountingState } from './countingState';
import { advanceSection, getCurrentLocation } from './handleLocation';
import {
  acceptEntry,
  getQuantityTarget,
  NO_LAST_ITEM,
  rejectQuantity,
} from './handleQuantity';
import { describeQuantityRule, parseQuantity } from './quantity';
import {
  appendMessage,
  type CountingContext,
  discardPendingItem,
  rejectInput,
  type Transition,
} from './transition';

/** The lines that are commands by themselves. */
export const COMMANDS = {
  cancelPrompt: '-',
  removeNewestEntry: '--',
  restoreEntry: '++',
  nextSection: '/',
  answerQuantity: '+',
  answerCode: '*',
};

const QUANTITY_COMMAND = /^[*+][\d.,*+\- ]+$/;
const PROMPT_IS_OPEN =
  'Answer the prompt first, or cancel it with the minus key';
const NO_AMENDABLE_ENTRY =
  'Scan an item first. To change an earlier entry, tap it.';

/** Returns null when `text` is not a command. */
export function handleCommand(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition | null {
  switch (text) {
    case COMMANDS.cancelPrompt:
      return cancelPrompt(state);
    case COMMANDS.removeNewestEntry:
      return removeNewestEntry(state, context);
    case COMMANDS.restoreEntry:
      return restoreEntry(state);
    case COMMANDS.nextSection:
      return advanceSection(state, context);
  }
  if (!QUANTITY_COMMAND.test(text)) return null;
  return text.startsWith('*')
    ? setNewestQuantity(state, text, context)
    : addToLastItem(state, text, context);
}

function cancelPrompt(state: CountingState): Transition {
  const { prompt } = state;
  if (!prompt) return rejectInput(state, 'There is no prompt to cancel');
  if (prompt.kind === 'quantityOrCode') {
    return appendMessage(
      { state: closeQuestion(state), outcomes: [] },
      `Cancelled. ${prompt.digits} was not counted.`,
    );
  }
  return appendMessage(
    { state: discardPendingItem(state), outcomes: [] },
    `Cancelled. ${prompt.item.code} was not counted.`,
  );
}

function findAmendableEntry(
  { amendableEntryCount, lastItem }: CountingState,
  { settings, pages }: CountingContext,
): Entry | undefined {
  const [entry] = takeLastRows(pages, 1);
  if (!entry || amendableEntryCount === 0) return undefined;
  // `amendableEntryCount` is stale after a damaged page is skipped, or when the
  // app stopped between storing a new location and storing the counting state.
  const isLastItem = !lastItem || lastItem.code === entry.code;
  const isAtCurrentLocation =
    getLocationKey(entry) === getLocationKey(getCurrentLocation(settings));
  return isLastItem && isAtCurrentLocation ? entry : undefined;
}

/** `text` is a quantity, with or without the command's `*`. */
export function setNewestQuantity(
  state: CountingState,
  text: string,
  context: CountingContext,
): Transition {
  const { settings } = context;
  if (state.prompt) return rejectInput(state, PROMPT_IS_OPEN);
  const newestEntry = findAmendableEntry(state, context);
  if (!newestEntry) return rejectQuantity(state, text, NO_AMENDABLE_ENTRY);
  const quantity = parseQuantity(text.replace(/^\*/, ''), settings);
  if (quantity === null) {
    return rejectQuantity(state, text, describeQuantityRule(settings));
  }
  return appendMessage(
    {
      state,
      outcomes: [{ kind: 'setQuantity', entry: newestEntry, quantity }],
    },
    `Quantity of ${newestEntry.code} changed from ${newestEntry.quantity} to ${quantity}`,
  );
}

function addToLastItem(
  state: CountingState,
  text: string,
  { settings }: CountingContext,
): Transition {
  if (state.prompt && state.prompt.kind !== 'quantity') {
    return rejectInput(state, PROMPT_IS_OPEN);
  }
  const item = getQuantityTarget(state);
  if (!item) return rejectQuantity(state, text, NO_LAST_ITEM);
  const quantity = parseQuantity(text.slice(1), settings);
  if (quantity === null) {
    return rejectQuantity(state, text, describeQuantityRule(settings));
  }
  return appendMessage(
    acceptEntry(state, item, quantity),
    `Added ${quantity} of ${item.code}`,
  );
}

function removeNewestEntry(
  state: CountingState,
  context: CountingContext,
): Transition {
  if (state.prompt) return rejectInput(state, PROMPT_IS_OPEN);
  const newestEntry = findAmendableEntry(state, context);
  if (!newestEntry) return rejectInput(state, NO_AMENDABLE_ENTRY);
  const nextState: CountingState = {
    ...state,
    // A removed scan is no longer the last item; a removed repeat leaves it.
    lastItem: newestEntry.source === 'previous' ? state.lastItem : null,
    amendableEntryCount: state.amendableEntryCount - 1,
    removedEntries: [...state.removedEntries, newestEntry],
  };
  return appendMessage(
    {
      state: nextState,
      outcomes: [{ kind: 'removeEntry', entry: newestEntry }],
    },
    `Removed ${newestEntry.quantity} of ${newestEntry.code}`,
  );
}

function restoreEntry(state: CountingState): Transition {
  if (state.prompt) return rejectInput(state, PROMPT_IS_OPEN);
  const entry = state.removedEntries.at(-1);
  if (!entry) return rejectInput(state, 'There is no removed entry to restore');
  const { code, unknown, source } = entry;
  const nextState: CountingState = {
    ...state,
    lastItem: { code, unknown, source },
    amendableEntryCount: state.amendableEntryCount + 1,
    removedEntries: state.removedEntries.slice(0, -1),
  };
  return appendMessage(
    { state: nextState, outcomes: [{ kind: 'restoreEntry', entry }] },
    `Restored ${entry.quantity} of ${code}`,
  );
}
