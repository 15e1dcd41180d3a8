import type { Pages } from '../pages';
import type { Entry, Location, Settings } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { hasScannedCode } from './classifyLine';
import type { CountingState, ScannedItem } from './countingState';

export const NO_QUANTITY = 'No quantity was entered';

export interface CountingContext {
  settings: Settings;
  catalog: Catalog;
  pages: Pages<Entry>;
}

/** What the app must do as the result of a line. */
export type Outcome =
  | { kind: 'addEntry'; item: ScannedItem; quantity: number }
  | { kind: 'setQuantity'; entry: Entry; quantity: number }
  | { kind: 'removeEntry'; entry: Entry }
  | { kind: 'restoreEntry'; entry: Entry }
  | { kind: 'setLocation'; location: Location }
  | { kind: 'requestAttention' }
  | { kind: 'showMessage'; message: string }
  /** Input that is rejected while nothing counted is lost. */
  | { kind: 'rejectInput'; reason: string }
  /** Input that is rejected and listed as not counted. */
  | { kind: 'rejectScan'; reason: string; text: string };

export interface Transition {
  state: CountingState;
  outcomes: Outcome[];
}

/** Continues `first` with another transition, keeping the outcomes of both. */
export function chainTransitions(
  first: Transition,
  getNextTransition: (state: CountingState) => Transition,
): Transition {
  const next = getNextTransition(first.state);
  return { state: next.state, outcomes: [...first.outcomes, ...next.outcomes] };
}

export function appendMessage(
  { state, outcomes }: Transition,
  message: string,
): Transition {
  return { state, outcomes: [...outcomes, { kind: 'showMessage', message }] };
}

export function rejectInput(state: CountingState, reason: string): Transition {
  return { state, outcomes: [{ kind: 'rejectInput', reason }] };
}

export function rejectCodes(
  state: CountingState,
  codes: string[],
  reason: string,
): Transition {
  return {
    state: discardPendingItem(state),
    outcomes: codes.map(text => ({ kind: 'rejectScan', reason, text })),
  };
}

/** Rejects a scan that did not arrive as a code, and any open prompt's input. */
export function rejectMisplacedScan(
  state: CountingState,
  text: string,
  reason: string,
): Transition {
  return chainTransitions(rejectPendingInput(state, NO_QUANTITY), nextState =>
    rejectCodes(nextState, [text], reason),
  );
}

/** Rejects the start of a line whose field lost focus before its Enter. */
export function rejectInterruptedLine(
  state: CountingState,
  text: string,
): Transition {
  const reason = 'The scan was interrupted';
  return state.prompt && !hasScannedCode(text)
    ? rejectInput(state, reason)
    : rejectMisplacedScan(state, text, reason);
}

/** Rejects the input that the open prompt holds, if a prompt is open. */
export function rejectPendingInput(
  state: CountingState,
  reason: string,
): Transition {
  return state.prompt
    ? rejectCodes(state, listPendingInput(state), reason)
    : { state, outcomes: [] };
}

function listPendingInput({ prompt }: CountingState): string[] {
  const digits = prompt?.kind === 'quantityOrCode' ? prompt.digits : undefined;
  return [prompt?.item?.code, digits].filter(text => text !== undefined);
}

/**
 * Closes the prompt without an entry. The auditor may not have noticed, so a
 * later quantity or command must not apply to the previous item.
 */
export function discardPendingItem(state: CountingState): CountingState {
  return { ...state, prompt: null, lastItem: null, amendableEntryCount: 0 };
}
