import { createMessage } from '../i18n/message';
import { hasExactCode } from '../item-master/masterIndex';
import { parsePriceLineCode } from '../valuation/priceLine';
import {
  closeQuestion,
  type CountingState,
  discardPendingItem,
  getNextAutomaticEntryCount,
} from './countingState';
import { isQuantityAutomatic } from './handleCode';
import { advanceSection, handleLocationTag } from './handleLocation';
import { priceNewestItem, setPriceDepartment } from './handlePrice';
import {
  addToLastItem,
  findAmendableEntry,
  setNewestQuantity,
} from './handleQuantity';
import {
  appendMessage,
  type CountingContext,
  rejectInput,
  type Transition,
} from './transition';

/** The lines that are commands by themselves. */
export const COMMANDS = {
  cancelPrompt: '-',
  removeNewestEntry: '--',
  restoreEntry: '++',
  nextSection: '/',
  /** Starts counting by price when a department's number follows, and otherwise ends it. */
  priceDepartment: '//',
  answerQuantity: '+',
  answerCode: '*',
};

const COMMAND_WITH_ARGUMENT = /^(\*\*|\/\/|[*+])([\d.,*+\- ]+)$/;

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
      return restoreEntry(state, context);
    case COMMANDS.nextSection:
      return advanceSection(state, context);
    case COMMANDS.priceDepartment:
      return setPriceDepartment(state, '', context);
  }
  const [, prefix = '', argument = ''] = COMMAND_WITH_ARGUMENT.exec(text) ?? [];
  switch (prefix) {
    case '*':
      return setNewestQuantity(state, argument, context);
    case '+':
      return addToLastItem(state, argument, context);
    case '**':
      return priceNewestItem(state, argument, context);
    case COMMANDS.priceDepartment:
      return setPriceDepartment(state, argument, context);
  }
  return text.startsWith('/') && !hasExactCode(context.catalog, text)
    ? handleLocationTag(state, text, context)
    : null;
}

function cancelPrompt(state: CountingState): Transition {
  const { prompt } = state;
  if (!prompt) {
    return rejectInput(state, createMessage('inventory.errors.noPrompt'));
  }
  const isQuestion = prompt.kind === 'quantityOrCode';
  return appendMessage(
    {
      state: isQuestion ? closeQuestion(state) : discardPendingItem(state),
      outcomes: [],
    },
    createMessage('inventory.notices.cancelled', {
      text: isQuestion ? prompt.digits : prompt.item.code,
    }),
  );
}

function removeNewestEntry(
  state: CountingState,
  context: CountingContext,
): Transition {
  if (state.prompt) {
    return rejectInput(state, createMessage('inventory.errors.promptIsOpen'));
  }
  const entry = findAmendableEntry(state, context);
  if (!entry) {
    return rejectInput(
      state,
      createMessage('inventory.errors.noAmendableEntry'),
    );
  }
  return {
    state: {
      ...state,
      // A removed scan is no longer the last item; a removed repeat leaves it.
      lastItem: entry.source === 'previous' ? state.lastItem : null,
      amendableEntryCount: state.amendableEntryCount - 1,
      automaticEntryCount: 0,
      removedEntries: [...state.removedEntries, entry],
    },
    outcomes: [{ kind: 'removeEntry', entry }],
  };
}

function restoreEntry(
  state: CountingState,
  { settings }: CountingContext,
): Transition {
  if (state.prompt) {
    return rejectInput(state, createMessage('inventory.errors.promptIsOpen'));
  }
  const entry = state.removedEntries.at(-1);
  if (!entry) {
    return rejectInput(state, createMessage('inventory.errors.noRemovedEntry'));
  }
  const { code, unknown, source, quantity } = entry;
  const isAutomatic =
    quantity === 1 &&
    source !== 'previous' &&
    isQuantityAutomatic(settings) &&
    !parsePriceLineCode(code);
  return {
    state: {
      ...state,
      lastItem: { code, unknown, source },
      amendableEntryCount: state.amendableEntryCount + 1,
      automaticEntryCount: isAutomatic
        ? getNextAutomaticEntryCount(state, code)
        : 0,
      removedEntries: state.removedEntries.slice(0, -1),
    },
    outcomes: [{ kind: 'restoreEntry', entry }],
  };
}
