import { normalizeCode } from '../codes/normalizeCode';
import { findMasterItem } from '../item-master/findMasterItem';
import { isMasterLoaded } from '../item-master/masterIndex';
import type { Settings } from '../schema';
import type { CountingState, Prompt, ScannedItem } from './countingState';
import { acceptEntry } from './handleQuantity';
import { isQuantityAllowed } from './quantity';
import {
  chainTransitions,
  type CountingContext,
  NO_QUANTITY,
  rejectCodes,
  rejectPendingInput,
  type Transition,
} from './transition';

const LENGTH_NOT_ALLOWED = 'Item length not allowed';

export function isLengthAllowed(
  code: string,
  { minLen, maxLen }: Settings,
): boolean {
  return code.length >= minLen && code.length <= maxLen;
}

export function handleCode(
  state: CountingState,
  text: string,
  source: ScannedItem['source'],
  context: CountingContext,
): Transition {
  const code = normalizeCode(text, context.settings);
  const closingTransition = chainTransitions(
    endPreviousItem(state, code),
    nextState => rejectPendingInput(nextState, NO_QUANTITY),
  );
  return chainTransitions(closingTransition, nextState =>
    validateCode(nextState, code, source, context),
  );
}

export function handleConfirmationCode(
  state: CountingState,
  item: ScannedItem,
  text: string,
  { settings }: CountingContext,
): Transition {
  const confirmationCode = normalizeCode(text, settings);
  return confirmationCode === item.code
    ? acceptItem(state, item, settings)
    : rejectCodes(state, [item.code, confirmationCode], 'Codes do not match');
}

export function openPrompt(state: CountingState, prompt: Prompt): Transition {
  return {
    state: { ...state, prompt },
    outcomes: [{ kind: 'requestAttention' }],
  };
}

function endPreviousItem(state: CountingState, code: string): Transition {
  if (
    !state.isPreviousItemOn ||
    !state.lastItem ||
    state.lastItem.code === code
  ) {
    return { state, outcomes: [] };
  }
  return {
    state: { ...state, isPreviousItemOn: false },
    outcomes: [{ kind: 'showMessage', message: 'Previous item is off' }],
  };
}

function validateCode(
  state: CountingState,
  code: string,
  source: ScannedItem['source'],
  { settings, catalog }: CountingContext,
): Transition {
  if (!isLengthAllowed(code, settings)) {
    return rejectCodes(state, [code], LENGTH_NOT_ALLOWED);
  }
  if (findMasterItem(catalog, code)) {
    return acceptItem(state, { code, source, unknown: false }, settings);
  }
  return settings.validateMaster
    ? openPrompt(state, {
        kind: 'confirmation',
        item: { code, source, unknown: true },
      })
    : acceptItem(
        state,
        { code, source, unknown: isMasterLoaded(catalog) },
        settings,
      );
}

function acceptItem(
  state: CountingState,
  item: ScannedItem,
  settings: Settings,
): Transition {
  return settings.defaultQtyOne && isQuantityAllowed(1, settings)
    ? acceptEntry(state, item, 1)
    : openPrompt({ ...state, lastItem: item }, { kind: 'quantity', item });
}
