import { hasValidCheckDigit } from '../codes/gtin';
import type { Page } from '../pages';
import type { MasterItem } from '../schema';
import { listItemCodes, type MasterIndex } from './masterIndex';

const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHE = /['’‘]/;
const BARCODE_ENDING = /^\d{3,}$/;

// An import removes every NUL, so no item contains one.
const ITEM_SEPARATOR = '\0';

interface SearchWord {
  text: string;
  /** The part that every match contains: `text`, less a digit that may be an omitted check digit. */
  stem: string;
}

/** Creates a function that returns the items whose codes, description and department together contain each word of `query`. */
export function createItemFilter(
  { master }: MasterIndex,
  query: string,
): (page: Page<MasterItem>) => MasterItem[] {
  // Straightening a page's apostrophes is a sixth of the work, and few queries need it.
  const foldText = APOSTROPHE.test(query)
    ? foldLettersAndApostrophes
    : foldLetters;
  // The longest word is usually the most selective, so it is tested first.
  const words = [...new Set(foldText(query).match(/\S+/g))]
    .sort((first, second) => second.length - first.length)
    .map(text => ({
      text,
      stem:
        master.metadata?.omitsCheckDigits && BARCODE_ENDING.test(text)
          ? text.slice(0, -1)
          : text,
    }));
  const longestStem = words[0]?.stem ?? '';

  return page => {
    // Without a JIT, folding a page in one call is faster than one call per item.
    const pageText = foldText(page.map(getSearchText).join(ITEM_SEPARATOR));
    if (!words.every(({ stem }) => pageText.includes(stem))) return [];
    const itemTexts = pageText.split(ITEM_SEPARATOR);
    return page.filter((item, index) => {
      const itemText = itemTexts[index] ?? '';
      return (
        itemText.includes(longestStem) && hasAllWords(item, itemText, words)
      );
    });
  };
}

function getSearchText({
  code,
  alternateCodes,
  description,
  department = '',
}: MasterItem): string {
  const text = `${code} ${description} ${department}`;
  return alternateCodes ? `${text} ${alternateCodes.join(' ')}` : text;
}

/**
 * Removes accents, letter case and character width. Upper case also equates
 * "ß" with "SS", and both forms of Greek sigma.
 */
function foldLetters(text: string): string {
  return text.toUpperCase().normalize('NFKD').replace(COMBINING_ACCENTS, '');
}

function foldLettersAndApostrophes(text: string): string {
  return foldLetters(text).replaceAll('’', "'").replaceAll('‘', "'");
}

function hasAllWords(
  item: MasterItem,
  itemText: string,
  words: SearchWord[],
): boolean {
  return words.every(
    word => itemText.includes(word.text) || isBarcodeEnding(item, word),
  );
}

function isBarcodeEnding(
  item: MasterItem,
  { text, stem }: SearchWord,
): boolean {
  return (
    stem !== text &&
    listItemCodes(item).some(
      code => code.endsWith(stem) && hasValidCheckDigit(code + text.slice(-1)),
    )
  );
}
