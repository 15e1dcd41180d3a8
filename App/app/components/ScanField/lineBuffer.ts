const MAX_NATIVE_TEXT_LENGTH = 256;

// Change events can coalesce, so a shorter prefix could also be new text.
const COMPARED_PREFIX_LENGTH = 128;

// Up to Android 10, the ten-key pad's Enter inserts a line break and submits nothing.
const LINE_BREAK = /\r\n?|\n/;

// A key of the in-app keypad has no native time, and is never part of a scan.
const TOUCH_KEY_INTERVAL_MS = 1000;

type LineListener = (isHardwareKey: boolean) => void;

/**
 * The line being typed, kept in JavaScript.
 *
 * React Native drops `clear()` when another key has arrived since, so clearing
 * after each line merges fast scans. The native text accumulates instead, and
 * each event's text is diffed into the line.
 */
export interface LineBuffer {
  subscribe: (listener: LineListener) => () => void;
  getLine: () => string;
  /** Applies a key of the in-app keypad, or empties the line. */
  setLine: (line: string) => void;
  /** Returns the line and empties it. */
  takeLine: () => string;
  /** Returns the milliseconds before each character of the line, and before its Enter. */
  getKeyIntervals: () => number[];
  recordFocus: (timestamp: number) => void;
  /** Returns the milliseconds from a focus event to the first key of the line after it, and Infinity for any later line. */
  getFocusInterval: () => number;
  /** Calls `onLineBreak`, which takes the line, at each line break in the new text. */
  applyNativeText: (
    text: string,
    timestamp: number,
    onLineBreak: () => void,
  ) => void;
  /** Called when a new, empty native field replaces the old one. */
  resetNativeText: () => void;
  getNativeLength: () => number;
  /** True when the native text is long and no line is in progress. */
  shouldClearNativeText: () => boolean;
}

export function createLineBuffer(): LineBuffer {
  const listeners = new Set<LineListener>();
  let line = '';
  let nativeText = '';
  const keyIntervals: number[] = [];
  let enterIntervalMs = 0;
  let lastTimestamp = 0;
  let focusTimestamp = -Infinity;
  let focusIntervalMs = Infinity;

  function updateLine(
    keptLength: number,
    keys: string,
    intervalMs: number,
  ): void {
    line = line.slice(0, keptLength) + keys;
    keyIntervals.length = keptLength;
    for (let index = 0; index < keys.length; index++) {
      keyIntervals.push(index === 0 ? intervalMs : 0);
    }
  }

  function setLine(nextLine: string): void {
    const keptLength = getCommonPrefixLength(line, nextLine);
    updateLine(keptLength, nextLine.slice(keptLength), TOUCH_KEY_INTERVAL_MS);
    listeners.forEach(listener => listener(false));
  }

  function applyNativeText(
    text: string,
    timestamp: number,
    onLineBreak: () => void,
  ): void {
    if (line === '') focusIntervalMs = timestamp - focusTimestamp;
    const wasCleared =
      nativeText.length > MAX_NATIVE_TEXT_LENGTH &&
      !text.startsWith(nativeText.slice(0, COMPARED_PREFIX_LENGTH));
    const previousText = wasCleared ? '' : nativeText;
    const prefixLength = getCommonPrefixLength(previousText, text);
    const deletedCount = previousText.length - prefixLength;
    nativeText = text;
    const [keys = '', ...laterLines] = text
      .slice(prefixLength)
      .split(LINE_BREAK);
    updateLine(
      Math.max(0, line.length - deletedCount),
      keys,
      timestamp - lastTimestamp,
    );
    // An interval of 0 means that the Enter shared its event with the keys.
    enterIntervalMs = keys === '' ? Math.max(1, timestamp - lastTimestamp) : 0;
    lastTimestamp = timestamp;
    for (const laterLine of laterLines) {
      onLineBreak();
      enterIntervalMs = 0;
      updateLine(0, laterLine, 0);
    }
    listeners.forEach(listener => listener(true));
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
      focusTimestamp = -Infinity;
      focusIntervalMs = Infinity;
      setLine('');
      return completedLine;
    },
    getKeyIntervals: () => [...keyIntervals, enterIntervalMs],
    recordFocus: timestamp => {
      focusTimestamp = timestamp;
    },
    getFocusInterval: () => focusIntervalMs,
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
