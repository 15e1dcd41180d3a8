import type { Message } from '../i18n/message';
import type { Pages } from '../pages';
import type { CountedSections } from '../pairing/pairingApi';
import type { Plan } from '../plan/plan';
import type { AddedItem, Entry, Location, Settings } from '../schema';
import type { Catalog } from '../valuation/catalog';
import type { CountingState, Prompt, ScannedItem } from './countingState';
import type { RejectedInput } from './rejectedScan';

export interface CountingContext {
  settings: Settings;
  catalog: Catalog;
  pages: Pages<Entry>;
  /** The region's thousands separator. */
  groupingSeparator: string;
  /** The result of `getIdleExportTime`. */
  idleExportTime: number | null;
  /** Both are empty unless the device is paired. */
  plan: Plan;
  countedSections: CountedSections;
}

/** What the app must do as the result of a line. */
export type Outcome =
  | { kind: 'addEntry'; item: ScannedItem; quantity: number }
  | { kind: 'setQuantity'; entry: Entry; quantity: number }
  | { kind: 'removeEntry'; entry: Entry }
  | { kind: 'restoreEntry'; entry: Entry }
  | { kind: 'upsertAddedItem'; item: AddedItem }
  | { kind: 'setLocation'; location: Location }
  | { kind: 'setPriceDepartment' }
  | { kind: 'requestAttention' }
  | { kind: 'showMessage'; message: Message }
  /** Input that is rejected while nothing is missing from the count. */
  | { kind: 'rejectInput'; message: Message }
  /** Input that is rejected and listed as not counted. */
  | { kind: 'rejectScan'; input: RejectedInput };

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
  message: Message,
): Transition {
  return { state, outcomes: [...outcomes, { kind: 'showMessage', message }] };
}

export function openPrompt(state: CountingState, prompt: Prompt): Transition {
  return {
    state: { ...state, prompt },
    outcomes: [{ kind: 'requestAttention' }],
  };
}

export function rejectInput(
  state: CountingState,
  message: Message,
): Transition {
  return { state, outcomes: [{ kind: 'rejectInput', message }] };
}

export function rejectScan(
  state: CountingState,
  input: RejectedInput,
): Transition {
  return { state, outcomes: [{ kind: 'rejectScan', input }] };
}

/** For input that is accepted, but is probably not what the auditor meant. */
export function createWarningOutcomes(message: Message): Outcome[] {
  return [{ kind: 'showMessage', message }, { kind: 'requestAttention' }];
}

export function appendWarning(
  { state, outcomes }: Transition,
  message: Message,
): Transition {
  return { state, outcomes: [...outcomes, ...createWarningOutcomes(message)] };
}
