const PAUSE_MS = 300;

/** The time between two keys, and whether a busy device coalesces their events. */
export const TYPING_MODES = {
  'a usual speed': { intervalMs: 160 },
  'a high speed': { intervalMs: 70 },
  'a usual speed, coalesced': { intervalMs: 160, isCoalesced: true },
  'a high speed, coalesced': { intervalMs: 70, isCoalesced: true },
};
export const SCANNER = { intervalMs: 10 };
export const COALESCED_SCANNER = { intervalMs: 10, isCoalesced: true };

/** Creates a line of the scan field. Each `|` in `pattern` is a pause. */
export function createTimedLine(
  pattern,
  { intervalMs, isCoalesced = false, pauseMs = PAUSE_MS },
) {
  const segments = pattern.split('|');
  const keyIntervals = segments.flatMap(({ length }) =>
    isCoalesced
      ? [pauseMs + (length - 1) * intervalMs, ...Array(length - 1).fill(0)]
      : [pauseMs, ...Array(length - 1).fill(intervalMs)],
  );
  return {
    text: segments.join(''),
    origin: 'scan',
    keyIntervals: [...keyIntervals, intervalMs],
  };
}
