import { isValidGtin, MAX_GTIN_LENGTH } from '../codes/gtin';

export interface TimedText {
  text: string;
  /**
   * The milliseconds before each character, and then before the Enter. 0 means
   * that the key shared an event with the previous one. A submit event never
   * coalesces, so the last interval is often the only one that a busy device has.
   */
  keyIntervals: number[];
}

/** The shortest time between a typed key and the first key of a scan. */
export const MIN_PAUSE_MS = 200;
/** A pause up to this long inside a valid barcode may be a stall of the connection. */
export const MAX_STALL_MS = 500;
/** The longest mean interval of a scan. 15 keys a second is faster than typing. */
export const MAX_SCANNER_INTERVAL_MS = 65;
export const MIN_SCAN_LENGTH = 3;
/** The limit at MIN_SCAN_LENGTH, because so few typed keys can overlap. */
const MAX_SHORT_SCAN_INTERVAL_MS = 30;
/** A Bluetooth connection can stall once in this many keys. */
const KEYS_PER_STALL = 5;
/** A typed number can have 8 digits, and a valid check digit by chance. */
const MIN_LONG_BARCODE_LENGTH = 12;

/** Classifies the input by its mean interval. It is `unknown` when the keys and the Enter shared one event. */
export function getKeySpeed(
  timedText: TimedText,
): 'scanner' | 'typing' | 'unknown' {
  const meanInterval = getMeanInterval(timedText);
  if (meanInterval === null) return 'unknown';
  const maxInterval =
    timedText.text.length > MIN_SCAN_LENGTH
      ? MAX_SCANNER_INTERVAL_MS
      : MAX_SHORT_SCAN_INTERVAL_MS;
  return meanInterval <= maxInterval ? 'scanner' : 'typing';
}

/** True at a scanner's speed, and for a barcode without a pause, since a scanner can be set to delay its keys. */
export function isScan(timedText: TimedText): boolean {
  const { text } = timedText;
  const speed = getKeySpeed(timedText);
  if (text.length < MIN_SCAN_LENGTH || speed === 'unknown') return false;
  return (
    speed === 'scanner' ||
    (isLongBarcode(text) &&
      listMeasuredIntervals(timedText).every(
        interval => interval < MIN_PAUSE_MS,
      ))
  );
}

/** True when the measured keys are slower than a scan of any length. */
export function isTyped(timedText: TimedText): boolean {
  return (getMeanInterval(timedText) ?? 0) > MAX_SCANNER_INTERVAL_MS;
}

/** Without `endIndex`, the result includes the interval before the Enter. */
export function sliceTimedText(
  { text, keyIntervals }: TimedText,
  startIndex: number,
  endIndex?: number,
): TimedText {
  return {
    text: text.slice(startIndex, endIndex),
    keyIntervals: keyIntervals.slice(startIndex, endIndex),
  };
}

/** True for a valid UPC-A, EAN-13 or GTIN-14. */
export function isLongBarcode(code: string): boolean {
  return (
    code.length >= MIN_LONG_BARCODE_LENGTH &&
    code.length <= MAX_GTIN_LENGTH &&
    isValidGtin(code)
  );
}

/** True when the event of the key at `index` is late enough for a pause before that key. */
export function mayFollowPause(keyIntervals: number[], index: number): boolean {
  const eventIntervals = keyIntervals
    .slice(0, index + 1)
    .filter(interval => interval > 0);
  return (eventIntervals.at(-1) ?? 0) >= MIN_PAUSE_MS;
}

/** Returns the idle time before `text`. The first event's interval also spans the keys that it holds. */
export function getPauseTime(timedText: TimedText): number {
  const [firstInterval = 0, ...laterIntervals] = timedText.keyIntervals;
  const coalescedKeyCount = laterIntervals.findIndex(interval => interval > 0);
  return firstInterval - coalescedKeyCount * (getMeanInterval(timedText) ?? 0);
}

/** Includes the Enter, and excludes the longest intervals, which may be stalls. */
function getMeanInterval(timedText: TimedText): number | null {
  const sortedIntervals = listMeasuredIntervals(timedText).sort(
    (first, second) => second - first,
  );
  const stallCount = Math.floor(sortedIntervals.length / KEYS_PER_STALL);
  const intervals = sortedIntervals.slice(stallCount);
  const enterInterval = timedText.keyIntervals[timedText.text.length];
  if (enterInterval) intervals.push(enterInterval);
  return intervals.length > 0
    ? intervals.reduce((sum, interval) => sum + interval) / intervals.length
    : null;
}

/** Divides each event's interval among its characters. The first event's is idle time, and is omitted. */
function listMeasuredIntervals({ text, keyIntervals }: TimedText): number[] {
  const intervals: number[] = [];
  let keyCount = 0;
  for (let index = text.length - 1; index > 0; index--) {
    const interval = keyIntervals[index];
    keyCount += 1;
    if (!interval) continue;
    intervals.push(...Array<number>(keyCount).fill(interval / keyCount));
    keyCount = 0;
  }
  return intervals;
}
