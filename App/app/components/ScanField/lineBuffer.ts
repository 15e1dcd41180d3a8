const MAX_NATIVE_TEXT_LENGTH = 256;

// Change events can coalesce, so a shorter prefix could also be new text.
const COMPARED_PREFIX_LENGTH = 128;

// Up to Android 10, the ten-key pad's Enter inserts a line break and submits nothing.
const LINE_BREAK = /[\r\n]/;

/**
 * The line being typed, kept in JavaScript.
 *
 * React Native drops `clear()` when another key has arrived since, so clearing
 * after each line merges fast scans. The native text accumulates instead, and
 * each event's text is diffed into the line.
 */
export interface LineBuffer {
  subscribe: (listener: () => void) => () => void;
  getLine: () => string;
  setLine: (line: string) => void;
  /** Returns the line and empties it. */
  takeLine: () => string;
  /** Returns the milliseconds before each character of the line. */
  getKeyIntervals: () => number[];
  /** Calls `onLineBreak`, which takes the line, at each line break in the new text. */
  applyNativeText: (text: string, onLineBreak: () => void) => void;
  /** Called when a new, empty native field replaces the old one. */
  resetNativeText: () => void;
  getNativeLength: () => number;
  /** True when the native text is long and no line is in progress. */
  shouldClearNativeText: () => boolean;
}

export function createLineBuffer(): LineBuffer {
  const listeners = new Set<() => void>();
  let line = '';
  let nativeText = '';
  /** When each character of `line` arrived. */
  const keyTimes: number[] = [];

  function setLine(nextLine: string): void {
    keyTimes.length = nextLine.length;
    keyTimes.fill(Date.now(), line.length);
    line = nextLine;
    listeners.forEach(listener => listener());
  }

  function applyNativeText(text: string, onLineBreak: () => void): void {
    const wasCleared =
      nativeText.length > MAX_NATIVE_TEXT_LENGTH &&
      !text.startsWith(nativeText.slice(0, COMPARED_PREFIX_LENGTH));
    const previousText = wasCleared ? '' : nativeText;
    const prefixLength = getCommonPrefixLength(previousText, text);
    const deletedCount = previousText.length - prefixLength;
    nativeText = text;
    const [firstPart, ...laterLines] = text
      .slice(prefixLength)
      .split(LINE_BREAK);
    setLine(line.slice(0, Math.max(0, line.length - deletedCount)) + firstPart);
    for (const laterLine of laterLines) {
      onLineBreak();
      setLine(laterLine);
    }
  }

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getLine: () => line,
    setLine,
    takeLine: () => {
      const completedLine = line;
      setLine('');
      return completedLine;
    },
    getKeyIntervals: () =>
      keyTimes.map((time, index) => time - (keyTimes[index - 1] ?? time)),
    applyNativeText,
    resetNativeText: () => {
      nativeText = '';
    },
    getNativeLength: () => nativeText.length,
    shouldClearNativeText: () =>
      line === '' && nativeText.length > MAX_NATIVE_TEXT_LENGTH,
  };
}

function getCommonPrefixLength(first: string, second: string): number {
  if (second.startsWith(first)) return first.length;
  let length = 0;
  while (first[length] === second[length]) length += 1;
  return length;
}
