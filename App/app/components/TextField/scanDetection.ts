import { MIN_GTIN_LENGTH } from '@shelftally/data/codes/gtin';
import {
  isLongBarcode,
  isScan,
  MAX_SCANNER_INTERVAL_MS,
  MAX_STALL_MS,
  MIN_PAUSE_MS,
} from '@shelftally/data/counting/keyTiming';

/** One change of a field's text: a key, several coalesced keys, or a paste. */
export interface TextEdit {
  previousText: string;
  wasTextSelected: boolean;
  insertedText: string;
  /** The native event's time, which a busy JavaScript thread does not delay. */
  timestamp: number;
}

export interface LineTerminator {
  kind: 'enter' | 'lineBreak' | 'blur';
  timestamp: number;
}

/** Returns the edits that can belong to one scan, ending in `edit`. */
export function appendEdit(
  edits: readonly TextEdit[],
  edit: TextEdit,
): TextEdit[] {
  return getMinPauseTime(edits, edit) <= MAX_STALL_MS
    ? [...edits, edit]
    : [edit];
}

/** Returns the last `edits` merged into one if a scanner made them, or else null. */
export function findScan(
  edits: readonly TextEdit[],
  { kind, timestamp }: LineTerminator,
): TextEdit | null {
  const idleTime = getIdleTime(edits, timestamp);
  if (idleTime >= MIN_PAUSE_MS) return null;
  // Autofill moves the focus at once, so the time of a blur is not a key interval.
  const enterInterval = {
    enter: Math.max(1, idleTime),
    lineBreak: idleTime,
    blur: 0,
  }[kind];

  for (const [index, firstEdit] of edits.entries()) {
    const scanEdits = edits.slice(index);
    const text = scanEdits.map(edit => edit.insertedText).join('');
    // The last few keys of typed text can be as fast as a scan.
    const mayStartScan =
      text.length >= MIN_GTIN_LENGTH ||
      getIdleTime(edits.slice(0, index), firstEdit.timestamp) >= MIN_PAUSE_MS;
    if (!mayStartScan || (hasPause(scanEdits) && !isLongBarcode(text))) {
      continue;
    }

    const keyIntervals = [...listKeyIntervals(scanEdits), enterInterval];
    if (isScan({ text, keyIntervals })) {
      return { ...firstEdit, insertedText: text };
    }
  }
  return null;
}

/** Returns all of `text` when `scan` replaced a selection, since a diff omits the keys that the two share. */
export function getScannedText(
  { previousText, insertedText }: TextEdit,
  text: string,
): string {
  return text.length < previousText.length + insertedText.length
    ? text
    : insertedText;
}

function listKeyIntervals(edits: readonly TextEdit[]): number[] {
  return edits.flatMap(({ insertedText, timestamp }, editIndex) => {
    const interval = timestamp - (edits[editIndex - 1]?.timestamp ?? timestamp);
    return Array.from({ length: insertedText.length }, (_, keyIndex) =>
      keyIndex === 0 ? interval : 0,
    );
  });
}

function hasPause(edits: readonly TextEdit[]): boolean {
  return edits.some(
    (edit, index) =>
      index > 0 && getMinPauseTime(edits.slice(0, index), edit) >= MIN_PAUSE_MS,
  );
}

/** Returns the time from `edits` to `edit`, less the time that a scanner may need for its keys. */
function getMinPauseTime(edits: readonly TextEdit[], edit: TextEdit): number {
  return (
    getIdleTime(edits, edit.timestamp) -
    edit.insertedText.length * MAX_SCANNER_INTERVAL_MS
  );
}

function getIdleTime(edits: readonly TextEdit[], timestamp: number): number {
  return timestamp - (edits.at(-1)?.timestamp ?? -Infinity);
}
