import { cleanText } from '../codes/cleanText';
import { hasValidCheckDigit, MIN_GTIN_LENGTH } from '../codes/gtin';
import type { Page } from '../pages';
import type { MasterItem } from '../schema';
import { findMasterItem } from './findMasterItem';
import type { MasterIndex } from './masterIndex';

const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

// `decodeMasterFile` removes every NUL, so no item contains one.
const ITEM_SEPARATOR = '\0';

/**
 * Returns the item that `query` matches as a code, then every item whose code,
 * description and department together contain each word of `query`.
 */
export function searchMasterItems(
  masterIndex: MasterIndex,
  query: string,
): MasterItem[] {
  const codeMatch = findMasterItem(masterIndex, cleanText(query));
  // The longest word is usually the most selective, so it is tested first.
  const words = [...new Set(foldText(query).match(/\S+/g))].sort(
    (first, second) => second.length - first.length,
  );
  const textMatches: MasterItem[] = [];
  for (const page of masterIndex.master.pages) {
    textMatches.push(...searchPage(page, words));
  }
  return codeMatch
    ? [codeMatch, ...textMatches.filter(item => item.code !== codeMatch.code)]
    : textMatches;
}

/**
 * Returns the barcode that a scanner appended to `previousQuery`, or all of
 * `text` when it does not end in one.
 */
export function extractScannedQuery(
  masterIndex: MasterIndex,
  previousQuery: string,
  text: string,
): string {
  if (!text.startsWith(previousQuery) || findMasterItem(masterIndex, text)) {
    return text;
  }
  const suffix = text.slice(previousQuery.length);
  const isBarcode =
    suffix.length >= MIN_GTIN_LENGTH &&
    (hasValidCheckDigit(suffix) ||
      findMasterItem(masterIndex, suffix) !== undefined);
  return isBarcode ? suffix : text;
}

/**
 * Removes accents, letter case and character width. Upper case also equates
 * "ß" with "SS", and both forms of Greek sigma.
 */
function foldText(text: string): string {
  return text.toUpperCase().normalize('NFKD').replace(COMBINING_ACCENTS, '');
}

/** Folds a page in one call, which without a JIT is faster than one per item. */
function searchPage(page: Page<MasterItem>, words: string[]): MasterItem[] {
  const pageText = foldText(
    page
      .map(item => `${item.code} ${item.description} ${item.department ?? ''}`)
      .join(ITEM_SEPARATOR),
  );
  if (!hasAllWords(pageText, words)) return [];
  const [longestWord = ''] = words;
  const items: MasterItem[] = [];
  pageText.split(ITEM_SEPARATOR).forEach((itemText, index) => {
    if (!itemText.includes(longestWord)) return;
    const item = page[index];
    if (item && hasAllWords(itemText, words)) items.push(item);
  });
  return items;
}

function hasAllWords(text: string, words: string[]): boolean {
  return words.every(word => text.includes(word));
}
