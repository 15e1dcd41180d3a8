import { isNumeric } from '../codes/digits';
import { hasValidCheckDigit, MAX_GTIN_LENGTH } from '../codes/gtin';
import { getProductKey } from '../codes/matchKeys';
import type { Catalog } from '../valuation/catalog';
import { findProduct } from '../valuation/findProduct';
import { hasScannedCode, isKeypadText } from './classifyLine';
import type { Line } from './line';

export interface ScanAfterKeys {
  /** The end of the line, which the scanner probably sent. */
  code: string;
  /** False when only the text suggests the keys, and the timing does not. */
  isAfterPause: boolean;
}

/** A hand needs at least this long between its last key and the scanner's first. */
const MIN_PAUSE_MS = 200;
/** A Bluetooth scanner sends keys faster than this, and a hand does not. */
const MAX_SCANNER_INTERVAL_MS = 60;
const MAX_KEYED_LENGTH = 20;
const MIN_SCANNED_LENGTH = 3;
/** A shorter number is the end of many barcodes by chance. */
const MIN_DISTINCTIVE_DIGIT_COUNT = 7;
const UPC_A_LENGTH = 12;
const BARCODE_LENGTHS = [8, 12, 13, 14];

/**
 * Detects a forgotten Enter: keys of the ten-key pad, joined to a scan. No one
 * sign suffices. `24` before any UPC-A is a valid GTIN-14, and a busy thread
 * both hides a pause, by coalescing key events, and creates one inside a scan.
 */
export function findScanAfterKeys(
  { text, keyIntervals = [] }: Line,
  catalog: Catalog,
): ScanAfterKeys | null {
  const isKnown = (code: string): boolean =>
    findProduct(catalog, code).source !== 'unknown';
  const isLineKnown = isKnown(text);

  const codeAfterPause = listSuffixes(text, index =>
    isPauseBeforeScan(keyIntervals, index),
  )
    .reverse()
    .find(code => {
      if (isKnown(code)) return true;
      if (isLineKnown) return false;
      return isBarcode(text)
        ? isBarcode(code)
        : isNumeric(text) || hasScannedCode(code);
    });
  if (codeAfterPause) return { code: codeAfterPause, isAfterPause: true };
  if (isLineKnown) return null;

  const suffixes = listSuffixes(text, () => true);
  const code = isBarcode(text)
    ? suffixes.find(suffix => isLongBarcode(suffix) && isKnown(suffix))
    : (suffixes.find(suffix => isDistinctive(suffix) && isKnown(suffix)) ??
      findBarcodeInInvalidLine(text, suffixes));
  return code ? { code, isAfterPause: false } : null;
}

/** Lists what follows each run of keypad characters that starts `text`, longest first. */
function listSuffixes(
  text: string,
  isStartIndex: (index: number) => boolean,
): string[] {
  const suffixes: string[] = [];
  const lastIndex = Math.min(
    MAX_KEYED_LENGTH,
    text.length - MIN_SCANNED_LENGTH,
  );
  for (let index = 1; index <= lastIndex; index++) {
    if (!isStartIndex(index)) continue;
    const keys = text.slice(0, index);
    if (!isKeypadText(keys)) break;
    // Leading zeros do not change a code, and one slash starts a location tag.
    if (!/^(0+|\/)$/.test(keys)) suffixes.push(text.slice(index));
  }
  return suffixes;
}

function isPauseBeforeScan(keyIntervals: number[], index: number): boolean {
  if ((keyIntervals[index] ?? 0) < MIN_PAUSE_MS) return false;
  const laterIntervals = keyIntervals.slice(index + 1);
  const slowKeyCount = laterIntervals.filter(
    interval => interval > MAX_SCANNER_INTERVAL_MS,
  ).length;
  return slowKeyCount * 3 < laterIntervals.length;
}

/** A line longer than any GTIN may be a store's own code, unless it holds arithmetic. */
function findBarcodeInInvalidLine(
  text: string,
  suffixes: string[],
): string | undefined {
  return text.length <= MAX_GTIN_LENGTH || /[*+]/.test(text)
    ? suffixes.filter(isLongBarcode).at(-1)
    : undefined;
}

function isBarcode(code: string): boolean {
  // `getProductKey` expands a UPC-E, whose check digit is that of its UPC-A.
  return (
    BARCODE_LENGTHS.includes(code.length) &&
    hasValidCheckDigit(getProductKey(code))
  );
}

function isLongBarcode(code: string): boolean {
  return code.length >= UPC_A_LENGTH && isBarcode(code);
}

function isDistinctive(code: string): boolean {
  return (
    !isKeypadText(code) ||
    getProductKey(code).length >= MIN_DISTINCTIVE_DIGIT_COUNT
  );
}
