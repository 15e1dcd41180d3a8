import { cleanText } from '../codes/cleanText';
import { unwrapLocationTag } from '../locations/locationTag';
import { type CountingState, INITIAL_COUNTING_STATE } from './countingState';
import { COMMANDS } from './handleCommand';
import type { Line } from './line';
import { holdLine, isNewCountQuestionDue } from './newCountQuestion';
import { rejectLine } from './rejectLine';
import { routeLine } from './routeLine';
import type { CountingContext, Outcome, Transition } from './transition';

// iOS's smart punctuation can turn two hyphens into a dash.
const SMART_DASH = /^[\u2013\u2014]$/;

const COUNT_CHANGING_KINDS: Outcome['kind'][] = [
  'addEntry',
  'setQuantity',
  'removeEntry',
  'restoreEntry',
  'upsertAddedItem',
];

/** The counting state machine: returns the next state, and what the app must do. */
export function handleLine(
  state: CountingState,
  rawLine: Line,
  context: CountingContext,
): Transition {
  const line = cleanLine(rawLine);
  if (line.text === '') return { state, outcomes: [] };

  const { newCountQuestion } = state;
  if (newCountQuestion && line.text === COMMANDS.cancelPrompt) {
    const nextState = {
      ...state,
      newCountQuestion: null,
      continuedExportTime: context.idleExportTime,
    };
    return runHeldLine(nextState, newCountQuestion.heldLine, context);
  }
  if (newCountQuestion?.heldLine) {
    return rejectLine(
      state,
      line.text,
      { kind: 'newCountUnanswered' },
      context,
    );
  }

  const transition = routeLine(state, line, context);
  return isNewCountQuestionDue(state, context) &&
    isCountingStep(state, transition)
    ? holdLine(state, line)
    : transition;
}

/** Starts the count that follows Delete, with the line that the new-count question holds. */
export function startNewCount(
  { newCountQuestion, priceDepartmentNumber, suspectedText }: CountingState,
  context: CountingContext,
): Transition {
  const heldLine = newCountQuestion?.heldLine ?? null;
  // These two fields decide what the held line means.
  const state = heldLine
    ? { ...INITIAL_COUNTING_STATE, priceDepartmentNumber, suspectedText }
    : INITIAL_COUNTING_STATE;
  return runHeldLine(state, heldLine, context);
}

function runHeldLine(
  state: CountingState,
  heldLine: Line | null,
  context: CountingContext,
): Transition {
  return heldLine
    ? routeLine(state, heldLine, context)
    : { state, outcomes: [] };
}

function cleanLine(line: Line): Line {
  const text = unwrapLocationTag(cleanText(line.text)).replace(
    SMART_DASH,
    COMMANDS.removeNewestEntry,
  );
  // `keyIntervals` is valid only while each character keeps its index.
  return line.text.startsWith(text)
    ? { ...line, text }
    : { text, origin: line.origin };
}

/** True when `transition` changes the count, or opens a prompt that will. */
function isCountingStep(
  { prompt }: CountingState,
  { state, outcomes }: Transition,
): boolean {
  return (
    (state.prompt !== null && state.prompt !== prompt) ||
    outcomes.some(outcome => COUNT_CHANGING_KINDS.includes(outcome.kind))
  );
}
