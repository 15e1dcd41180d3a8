import { isValidGtin } from '@shelftally/data/codes/gtin';

// The mean over a line and its Enter. 14 keys a second is faster than typing.
const MAX_SCAN_KEY_INTERVAL_MS = 70;
// Only this delay separates a paste from a scan whose events coalesced.
const MAX_TERMINATOR_DELAY_MS = 140;
const MIN_PAUSE_MS = 250;
const MIN_SCAN_LENGTH = 3;
// A typed amount can have 8 digits, and a valid check digit by chance.
const MIN_BARCODE_LENGTH = 12;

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

/** Returns the edits since the last pause, ending in `edit`. */
export function appendEdit(
  edits: readonly TextEdit[],
  edit: TextEdit,
): TextEdit[] {
  const startTime =
    edit.timestamp - edit.insertedText.length * MAX_SCAN_KEY_INTERVAL_MS;
  return getIdleTime(edits, startTime) < MIN_PAUSE_MS
    ? [...edits, edit]
    : [edit];
}

/** Returns the last `edits` merged into one if a scanner made them, or else null. */
export function findScan(
  edits: readonly TextEdit[],
  { kind, timestamp }: LineTerminator,
): TextEdit | null {
  const idleTime = getIdleTime(edits, timestamp);
  // A paste can end in a line break, and autofill moves the focus at once.
  const minEditCount = kind === 'enter' ? 1 : 2;

  for (const [index, firstEdit] of edits.entries()) {
    const scanEdits = edits.slice(index);
    const insertedText = scanEdits.map(edit => edit.insertedText).join('');
    const hasScannerSpeed =
      scanEdits.length >= minEditCount &&
      insertedText.length >= MIN_SCAN_LENGTH &&
      idleTime <= MAX_TERMINATOR_DELAY_MS &&
      timestamp - firstEdit.timestamp <=
        insertedText.length * MAX_SCAN_KEY_INTERVAL_MS;
    // A scanner can be set to delay its keys.
    const isBarcode =
      idleTime < MIN_PAUSE_MS &&
      insertedText.length >= MIN_BARCODE_LENGTH &&
      isValidGtin(insertedText);
    if (hasScannerSpeed || isBarcode) return { ...firstEdit, insertedText };
  }
  return null;
}

function getIdleTime(edits: readonly TextEdit[], timestamp: number): number {
  return timestamp - (edits.at(-1)?.timestamp ?? -Infinity);
}
