import { normalizeCode } from '../codes/normalizeCode';
import { createMessage } from '../i18n/message';
import { isMasterLoaded } from '../item-master/masterIndex';
import { getNextSection } from '../locations/locationName';
import type { Settings } from '../schema';
import { findProduct } from '../valuation/findProduct';
import {
  type CountingState,
  getNextAutomaticEntryCount,
  type ScannedItem,
} from './countingState';
import { acceptEntry } from './handleQuantity';
import type { Line } from './line';
import { isQuantityAllowed } from './quantity';
import { rejectCode, rejectLine, rejectPendingInput } from './rejectLine';
import {
  appendMessage,
  appendWarning,
  chainTransitions,
  type CountingContext,
  openPrompt,
  type Transition,
} from './transition';

export function isLengthAllowed(
  code: string,
  { minLen, maxLen }: Settings,
): boolean {
  return code.length >= minLen && code.length <= maxLen;
}

export function handleCode(
  state: CountingState,
  { text, origin }: Line,
  context: CountingContext,
): Transition {
  const code = normalizeCode(text, context.settings);
  const { prompt } = state;
  // A repeated scan of `prompt.item` keeps the prompt open, and is not listed.
  if (prompt?.kind === 'quantity' && prompt.item.code === code) {
    return openPrompt(state, prompt);
  }
  const closingTransition = chainTransitions(
    endPreviousItem(state, code),
    rejectPendingInput,
  );
  return chainTransitions(closingTransition, nextState =>
    validateCode(nextState, code, origin, context),
  );
}

export function handleConfirmationCode(
  state: CountingState,
  item: ScannedItem,
  text: string,
  context: CountingContext,
): Transition {
  const confirmationCode = normalizeCode(text, context.settings);
  if (confirmationCode !== item.code) {
    const reason = { kind: 'codesDoNotMatch' } as const;
    return chainTransitions(rejectCode(state, item.code, reason), nextState =>
      rejectLine(nextState, confirmationCode, reason, context),
    );
  }
  const transition = acceptItem(state, item, context.settings);
  const count = transition.state.automaticEntryCount;
  // Each entry takes two scans, so one scan per unit counts half of the units.
  return count < 2
    ? transition
    : appendMessage(
        transition,
        createMessage('inventory.notices.confirmedAgain', {
          count,
          code: item.code,
        }),
      );
}

function endPreviousItem(state: CountingState, code: string): Transition {
  if (
    !state.isPreviousItemOn ||
    !state.lastItem ||
    state.lastItem.code === code
  ) {
    return { state, outcomes: [] };
  }
  return appendMessage(
    { state: { ...state, isPreviousItemOn: false }, outcomes: [] },
    createMessage('inventory.notices.previousItemOff'),
  );
}

function validateCode(
  state: CountingState,
  code: string,
  origin: Line['origin'],
  { settings, catalog }: CountingContext,
): Transition {
  const productSource = findProduct(catalog, code).source;
  const isUnlisted =
    productSource === 'unknown' || productSource === 'addedItem';
  const item: ScannedItem = {
    code,
    source: origin === 'scan' ? 'scan' : 'manual',
    unknown: isUnlisted && (settings.validateMaster || isMasterLoaded(catalog)),
  };
  // The code rules catch misreads, which a code chosen from a list cannot have.
  if (origin === 'itemMaster') return requestQuantity(state, item);
  if (productSource !== 'priceLine' && !isLengthAllowed(code, settings)) {
    return rejectCode(state, code, { kind: 'lengthNotAllowed' });
  }
  if (productSource !== 'unknown') return acceptItem(state, item, settings);

  const transition = settings.validateMaster
    ? openPrompt(state, { kind: 'confirmation', item })
    : acceptItem(state, item, settings);
  // A store's own shelf tag arrives here when the Section field was not tapped first.
  return code === getNextSection(settings.currentSection)
    ? appendWarning(
        transition,
        createMessage('locations.isNextSection', { code }),
      )
    : transition;
}

/** True when a scan saves an entry of 1 without asking for its quantity. */
export function isQuantityAutomatic(settings: Settings): boolean {
  return settings.defaultQtyOne && isQuantityAllowed(1, settings);
}

function acceptItem(
  state: CountingState,
  item: ScannedItem,
  settings: Settings,
): Transition {
  return isQuantityAutomatic(settings)
    ? acceptEntry(state, item, 1, getNextAutomaticEntryCount(state, item.code))
    : requestQuantity(state, item);
}

export function requestQuantity(
  state: CountingState,
  item: ScannedItem,
): Transition {
  return openPrompt(
    { ...state, lastItem: item, automaticEntryCount: 0 },
    { kind: 'quantity', item },
  );
}
