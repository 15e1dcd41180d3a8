import { isNumeric } from '../codes/digits';
import { hasValidCheckDigit, MAX_GTIN_LENGTH } from '../codes/gtin';
import { getProductKey } from '../codes/matchKeys';
import { removeAddOn } from '../codes/relatedCodes';
import { hasExactCode } from '../item-master/masterIndex';
import type { Catalog } from '../valuation/catalog';
import { findProduct } from '../valuation/findProduct';
import { hasScannedCode, isKeypadText } from './classifyLine';
import type { Line } from './line';

interface ScanAfterKeys {
  /** The end of the line, which the scanner probably sent. */
  code: string;
  /** False when only the text suggests the keys, and the timing does not. */
  isAfterPause: boolean;
}

/** A hand needs at least this long between its last key and the scanner's first. */
const MIN_PAUSE_MS = 200;
/** A Bluetooth scanner sends keys faster than this, and a hand does not. */
const MAX_SCANNER_INTERVAL_MS = 60;
/** A pause up to this long inside a valid barcode may be a stall of the connection. */
const MAX_STALL_MS = 500;
const MAX_KEYED_LENGTH = 20;
const MIN_SCANNED_LENGTH = 3;
/** A shorter number is the end of many barcodes by chance. */
const MIN_DISTINCTIVE_DIGIT_COUNT = 7;
const UPC_A_LENGTH = 12;
const BARCODE_LENGTHS = [8, 12, 13, 14];

/**
 * Detects a forgotten Enter: keys of the ten-key pad, joined to a scan. No one
 * sign suffices. `24` before any UPC-A is a valid GTIN-14, and coalesced key
 * events can both hide a pause and create one inside a scan.
 */
export function findScanAfterKeys(
  { text, keyIntervals = [] }: Line,
  catalog: Catalog,
): ScanAfterKeys | null {
  const codeAfterPause = listSuffixes(text, index =>
    isPauseBeforeScan(keyIntervals, index),
  )
    .reverse()
    .find(suffix => isLikelierCode(suffix, { text, keyIntervals }, catalog));
  const code = codeAfterPause ?? findCodeByText(text, catalog);
  return code ? { code, isAfterPause: code === codeAfterPause } : null;
}

/** True when `suffix`, which follows a pause, is at least as plausible a code as the whole `text`. */
function isLikelierCode(
  suffix: string,
  { text, keyIntervals }: Required<Omit<Line, 'origin'>>,
  catalog: Catalog,
): boolean {
  if (isKnown(suffix, catalog)) return true;
  if (isKnown(text, catalog)) return false;
  const pauseMs = keyIntervals[text.length - suffix.length] ?? 0;
  return isBarcode(text) && pauseMs <= MAX_STALL_MS
    ? isBarcode(suffix)
    : isNumeric(suffix) || hasScannedCode(suffix);
}

function findCodeByText(text: string, catalog: Catalog): string | undefined {
  if (hasExactCode(catalog, text)) return undefined;
  const suffixes = hasScannedCode(text) ? listSuffixes(text, () => true) : [];
  // A command is never looked up, because the first code that is not a number indexes the whole master.
  if (suffixes.length === 0 || isKnown(text, catalog)) return undefined;
  if (isBarcode(text)) {
    return suffixes.find(
      suffix => isLongBarcode(suffix) && isKnown(suffix, catalog),
    );
  }

  const knownCode = suffixes.find(
    suffix => isDistinctive(suffix) && isKnown(suffix, catalog),
  );
  // A store's own long code, or a magazine's barcode with its add-on, has no check digit at its end.
  const mayBeCode =
    !/[*+]|^[-/]/.test(text) &&
    (text.length > MAX_GTIN_LENGTH || removeAddOn(text) !== null);
  return (
    knownCode ?? (mayBeCode ? undefined : suffixes.filter(isLongBarcode).at(-1))
  );
}

function isKnown(code: string, catalog: Catalog): boolean {
  return findProduct(catalog, code).source !== 'unknown';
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
  return (
    (keyIntervals[index] ?? 0) >= MIN_PAUSE_MS &&
    !isKeyedByHand(keyIntervals.slice(index + 1))
  );
}

/** True when a third of the keys or more came too slowly for a scanner, which can stall once or twice. */
export function isKeyedByHand(keyIntervals: number[]): boolean {
  const slowKeyCount = keyIntervals.filter(
    interval => interval > MAX_SCANNER_INTERVAL_MS,
  ).length;
  return slowKeyCount > 0 && slowKeyCount * 3 >= keyIntervals.length;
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
