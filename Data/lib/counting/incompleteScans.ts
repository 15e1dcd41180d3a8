import { isLocationTag } from '../locations/locationTag';
import type { Catalog } from '../valuation/catalog';
import { isKeypadText } from './classifyLine';
import { isBarcode, isDistinctive, isKnown } from './codePredicates';
import {
  getKeySpeed,
  getPauseTime,
  isScan,
  isTyped,
  MAX_SCANNER_INTERVAL_MS,
  MAX_STALL_MS,
  MIN_PAUSE_MS,
  sliceTimedText,
  type TimedText,
} from './keyTiming';
import type { Line } from './line';

/** True for the end of a scan whose first keys arrived before the scan field had the focus. */
export function isTruncatedScan(
  { text, keyIntervals = [], focusIntervalMs = Infinity }: Line,
  catalog: Catalog,
): boolean {
  return (
    focusIntervalMs <= MAX_SCANNER_INTERVAL_MS &&
    // A scanner that inserts its whole text at once cannot be interrupted.
    keyIntervals[1] !== 0 &&
    !isTyped({ text, keyIntervals }) &&
    !isWholeCode(text, catalog) &&
    !isLocationTag(text)
  );
}

/**
 * Detects a scanner without an Enter suffix: a scan, a pause, and then keys or
 * another scan. Returns every scan of such a line, and none for any other line.
 */
export function listUnterminatedScans(
  { text, keyIntervals = [] }: Line,
  catalog: Catalog,
): string[] {
  const line = { text, keyIntervals };
  const pauseIndexes = listPauseIndexes(line);
  if (pauseIndexes.length === 0) return [];

  const scans = [0, ...pauseIndexes].flatMap((startIndex, partIndex) => {
    const endIndex = pauseIndexes[partIndex] ?? text.length;
    const part = sliceTimedText(line, startIndex, endIndex);
    return isScannedCode(part, catalog)
      ? [{ code: part.text, rest: sliceTimedText(line, endIndex) }]
      : [];
  });
  return scans.some(scan => hasInputAfterScan(scan, text, catalog))
    ? scans.map(({ code }) => code)
    : [];
}

/** False when `lineText` is more likely one code, which stalled or was keyed in groups. */
function hasInputAfterScan(
  { code, rest }: { code: string; rest: TimedText },
  lineText: string,
  catalog: Catalog,
): boolean {
  if (rest.text === '') return false;
  if (isKnown(lineText, catalog) && !isKnown(code, catalog)) return false;
  const exceedsStall = getPauseTime(rest) > MAX_STALL_MS;
  return isWholeCode(lineText, catalog) && !isWholeCode(code, catalog)
    ? isDistinctive(code) && exceedsStall && isTyped(rest)
    : exceedsStall || isTyped(rest);
}

function listPauseIndexes(line: TimedText): number[] {
  const indexes: number[] = [];
  for (let index = 1; index < line.text.length; index++) {
    if (
      (line.keyIntervals[index] ?? 0) >= MIN_PAUSE_MS &&
      getPauseTime(sliceTimedText(line, index)) >= MIN_PAUSE_MS
    ) {
      indexes.push(index);
    }
  }
  return indexes;
}

function isScannedCode(part: TimedText, catalog: Catalog): boolean {
  // A price, or the start of a command, can be keyed in one fast burst.
  if (isKeypadText(part.text) && /[.,*+/]/.test(part.text)) return false;
  return getKeySpeed(part) === 'unknown'
    ? isWholeCode(part.text, catalog)
    : isScan(part);
}

function isWholeCode(code: string, catalog: Catalog): boolean {
  return isBarcode(code) || (isDistinctive(code) && isKnown(code, catalog));
}
