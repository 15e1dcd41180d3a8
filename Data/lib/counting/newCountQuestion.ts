import type { CountingState } from './countingState';
import type { Line } from './line';
import { rejectLine } from './rejectLine';
import type { CountingContext, Transition } from './transition';

/** Longer than a break within a count, and shorter than the interval between two visits. */
export const IDLE_EXPORT_MS = 2 * 60 * 60 * 1000;

/**
 * Returns `exportTime`, the time of the current revision's full export, if it is
 * at least IDLE_EXPORT_MS before `now`. Otherwise returns null.
 */
export function getIdleExportTime(
  exportTime: number | null,
  now: number,
): number | null {
  return exportTime !== null && now - exportTime >= IDLE_EXPORT_MS
    ? exportTime
    : null;
}

export function isNewCountQuestionDue(
  { newCountQuestion, continuedExportTime }: CountingState,
  { idleExportTime }: CountingContext,
): boolean {
  return (
    newCountQuestion !== null ||
    (idleExportTime !== null && idleExportTime !== continuedExportTime)
  );
}

/** Opens the question, and keeps the line until the answer. */
export function holdLine(
  state: CountingState,
  { text, origin }: Line,
): Transition {
  return {
    state: { ...state, newCountQuestion: { heldLine: { text, origin } } },
    outcomes: [{ kind: 'requestAttention' }],
  };
}

/** Lists the held line, which must not be counted into another section. */
export function rejectHeldLine(
  state: CountingState,
  context: CountingContext,
): Transition {
  const heldLine = state.newCountQuestion?.heldLine;
  if (!heldLine) return { state, outcomes: [] };
  return rejectLine(
    { ...state, newCountQuestion: { heldLine: null } },
    heldLine.text,
    { kind: 'newCountUnanswered' },
    context,
  );
}
