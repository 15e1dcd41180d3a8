import { isNumeric } from '../codes/digits';
import { hasValidCheckDigit, MIN_GTIN_LENGTH } from '../codes/gtin';
import { getProductKey } from '../codes/matchKeys';
import { type Pages, takeLastRows } from '../pages';
import type { Catalog } from '../valuation/catalog';
import { findProduct } from '../valuation/findProduct';
import { isKeypadText } from './classifyLine';
import { isLongBarcode } from './keyTiming';
import type { CountingContext } from './transition';

/** A line reads at most this many entries or items, so that its cost does not grow with the store. */
const SAMPLE_SIZE = 200;
/** A shorter number is the suffix of many barcodes by chance. */
const MIN_DISTINCTIVE_DIGIT_COUNT = 7;
const LETTER_PREFIX = /^[a-z]{2,}/i;

export function isKnown(code: string, catalog: Catalog): boolean {
  return findProduct(catalog, code).source !== 'unknown';
}

export function isBarcode(code: string): boolean {
  // `getProductKey` expands a UPC-E, whose check digit is that of its UPC-A.
  return code.length === MIN_GTIN_LENGTH
    ? hasValidCheckDigit(getProductKey(code))
    : isLongBarcode(code);
}

export function isDistinctive(code: string): boolean {
  return (
    !isKeypadText(code) ||
    getProductKey(code).length >= MIN_DISTINCTIVE_DIGIT_COUNT
  );
}

export function sampleLastRows<Row>(pages: Pages<Row>): Row[] {
  return takeLastRows(pages, SAMPLE_SIZE);
}

/** True when another code of the entries or the master has the leading letters and the format of `text`. */
export function isLikeStoreSku(
  text: string,
  { pages, catalog }: CountingContext,
): boolean {
  const prefix = LETTER_PREFIX.exec(text)?.[0];
  if (!prefix) return false;
  const format = getTextFormat(text);
  return [
    ...sampleLastRows(pages),
    ...sampleLastRows(catalog.master.pages),
  ].some(
    ({ code }) =>
      code !== text &&
      code.startsWith(prefix) &&
      getTextFormat(code) === format,
  );
}

/** Returns `A99` for both `S1` and `B12`, and `AA-9999A` for `SKU-4471B`. */
export function getTextFormat(text: string): string {
  return text.replace(/[a-z]+|\d+/gi, run =>
    isNumeric(run)
      ? '9'.repeat(Math.max(2, run.length))
      : 'A'.repeat(Math.min(2, run.length)),
  );
}
