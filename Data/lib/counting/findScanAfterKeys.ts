import { isNumeric } from '../codes/digits';
import { removeAddOn } from '../codes/relatedCodes';
import { hasExactCode } from '../item-master/masterIndex';
import { isLocationTag } from '../locations/locationTag';
import type { Pages } from '../pages';
import type { Entry } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { hasScannedCode, isKeypadText } from './classifyLine';
import {
  isBarcode,
  isDistinctive,
  isKnown,
  isLikeStoreSku,
  sampleLastRows,
} from './codePredicates';
import {
  getKeySpeed,
  getPauseTime,
  isLongBarcode,
  isScan,
  isTyped,
  MAX_STALL_MS,
  mayFollowPause,
  MIN_PAUSE_MS,
  MIN_SCAN_LENGTH,
  sliceTimedText,
  type TimedText,
} from './keyTiming';
import type { Line } from './line';
import type { CountingContext } from './transition';

interface ScanAfterKeys {
  /** The suffix of the line that the scanner probably sent. */
  code: string;
  /** False when only the text indicates the keys, and the timing does not. */
  isAfterPause: boolean;
}

/** One way to read a line as `keys` of the ten-key pad, followed by a scanned `code`. */
interface Split {
  keys: string;
  code: string;
}

const MAX_KEYED_LENGTH = 20;
/** Two digits and an EAN-13. A longer number is more likely a store's own code. */
const MAX_JOINED_NUMBER_LENGTH = 15;
const COMMAND_KEYS = /[*+]\d|^(--|\+\+)$/;

/**
 * Detects a missing Enter: keys of the ten-key pad, joined to a scan. No single
 * test suffices. `24` before any UPC-A is a valid GTIN-14, and coalesced key
 * events can both hide a pause and create one inside a scan.
 */
export function findScanAfterKeys(
  { text, keyIntervals = [] }: Line,
  context: CountingContext,
): ScanAfterKeys | null {
  const line = { text, keyIntervals };
  const splitAtPause = findSplitAtPause(line, context.catalog);
  const split = splitAtPause ?? findSplitByText(line, context);
  return split
    ? { code: split.code, isAfterPause: split === splitAtPause }
    : null;
}

/** Returns the split at a measured pause that a scan follows. */
export function findSplitAtPause(
  line: TimedText,
  catalog: Catalog,
): Split | undefined {
  return listSplits(line.text)
    .filter(({ keys }) => (line.keyIntervals[keys.length] ?? 0) >= MIN_PAUSE_MS)
    .reverse()
    .find(split => {
      const pauseMs = getPauseTime(sliceTimedText(line, split.keys.length));
      return (
        pauseMs >= MIN_PAUSE_MS &&
        mayEndInScan(split, line) &&
        (pauseMs <= MAX_STALL_MS && mayBeOneScan(split, line)
          ? isDistinctive(split.code) && isKnown(split.code, catalog)
          : isLikelierCode(split.code, line.text, catalog))
      );
    });
}

/** Decides by the timing of `split.code`, or by its characters when it has no timing. */
function mayEndInScan(split: Split, line: TimedText): boolean {
  const timedCode = sliceTimedText(line, split.keys.length);
  return getKeySpeed(timedCode) === 'unknown'
    ? hasScannedCode(split.code)
    : isScan(timedCode);
}

/** True when the events allow a pause after `keys`, and a scan after the pause. */
function mayHidePause(split: Split, line: TimedText): boolean {
  return (
    mayFollowPause(line.keyIntervals, split.keys.length) &&
    mayEndInScan(split, line)
  );
}

/** True when `keys` can be the start of the scan, by their speed or by the check digit of `line.text`. */
function mayBeOneScan({ keys, code }: Split, line: TimedText): boolean {
  const timedKeys = sliceTimedText(line, 0, keys.length);
  if (isBarcode(code) || isTyped(timedKeys)) return false;
  return (
    isBarcode(line.text) || (keys.length > MIN_SCAN_LENGTH && isScan(timedKeys))
  );
}

/** True when `suffix` is at least as plausible a code as the whole `text`. */
function isLikelierCode(
  suffix: string,
  text: string,
  catalog: Catalog,
): boolean {
  if (isKnown(suffix, catalog)) return true;
  return (
    !isKnown(text, catalog) &&
    (isNumeric(suffix) || hasScannedCode(suffix) || isLocationTag(suffix))
  );
}

function findSplitByText(
  line: TimedText,
  context: CountingContext,
): Split | undefined {
  const { text } = line;
  const { catalog, pages } = context;
  const mayEndInCode = /^[*+]?\d+$/.test(text) || hasScannedCode(text);
  const splits = listSplits(text).filter(
    ({ code }) => mayEndInCode || isLocationTag(code),
  );
  if (splits.length === 0) return undefined;
  if (hasExactCode(catalog, text) || isKnown(text, catalog)) return undefined;

  const isWholeBarcode = isBarcode(text);
  const isPlausible = (split: Split): boolean => {
    if (isWholeBarcode) return isLongBarcode(split.code);
    return hasScannedCode(text)
      ? isDistinctive(split.code)
      : split.code.length > MIN_SCAN_LENGTH && mayHidePause(split, line);
  };
  const split =
    splits.filter(isPlausible).find(({ code }) => isKnown(code, catalog)) ??
    findSplitByFormat(splits, line, context);
  // A recent entry of `text` shows that it is a code.
  return split && !sampleLastRows(pages).some(({ code }) => code === text)
    ? split
    : undefined;
}

/**
 * One number in ten ends in a valid barcode, so the format alone is weak evidence.
 * It needs an event that can hide a pause, or a `text` that is unusual in this count.
 */
function findSplitByFormat(
  splits: Split[],
  line: TimedText,
  context: CountingContext,
): Split | undefined {
  const candidates = splits
    .filter(
      split => hasScanFormat(split) || isLikeStoreSku(split.code, context),
    )
    .reverse();
  return (
    candidates.find(split => mayHidePause(split, line)) ??
    candidates.find(
      ({ code }) =>
        isLongBarcode(code) && !hasUsualFormat(line.text, context.pages),
    )
  );
}

/** True for a barcode, and for a number as long as a store's own code in `pages`. */
function hasUsualFormat(text: string, pages: Pages<Entry>): boolean {
  const isSimilarCode = ({ code }: Entry): boolean =>
    code.length === text.length && isNumeric(code) && !isBarcode(code);
  return (
    isBarcode(text) ||
    (isNumeric(text) && sampleLastRows(pages).some(isSimilarCode))
  );
}

/** True when `code` is a location tag, a barcode, or text that follows a command. */
function hasScanFormat({ keys, code }: Split): boolean {
  if (isLocationTag(code)) return true;
  if (!isLongBarcode(code)) {
    return COMMAND_KEYS.test(keys) && !isKeypadText(code.charAt(0));
  }
  const text = keys + code;
  // A magazine's barcode with its add-on has no check digit at its end.
  return (
    !isNumeric(keys) ||
    (text.length <= MAX_JOINED_NUMBER_LENGTH && removeAddOn(text) === null)
  );
}

/** Lists a split after each keypad character that starts `text`, longest `code` first. */
function listSplits(text: string): Split[] {
  const splits: Split[] = [];
  const lastIndex = Math.min(MAX_KEYED_LENGTH, text.length - MIN_SCAN_LENGTH);
  for (let index = 1; index <= lastIndex; index++) {
    const keys = text.slice(0, index);
    if (!isKeypadText(keys)) break;
    // Leading zeros do not change a code, and one slash starts a location tag.
    if (!/^(0+|\/)$/.test(keys)) splits.push({ keys, code: text.slice(index) });
  }
  return splits;
}
