import { hasValidCheckDigit } from '../codes/gtin';
import type { Page } from '../pages';
import type { MasterItem } from '../schema';
import { listItemCodes, type MasterIndex } from './masterIndex';

const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHE = /['’‘]/;
const BARCODE_ENDING = /^\d{3,}$/;

// An import removes every NUL, so no item contains one.
const ITEM_SEPARATOR = '\0';

const FIELD_GETTERS: ((item: MasterItem) => string | undefined)[] = [
  item => (item.alternateCodes ? listItemCodes(item).join(' ') : item.code),
  item => item.description,
  item => item.department,
];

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
  const longestStem = words[0]?.stem;
  if (longestStem === undefined) return page => [...page];

  return page => {
    // Without a JIT, folding one field of a whole page is faster than one call per item.
    const fieldTexts = FIELD_GETTERS.map(getField =>
      foldText(page.map(getField).join(ITEM_SEPARATOR)),
    ).filter(text => words.some(({ stem }) => text.includes(stem)));
    const hasEveryStem = words.every(({ stem }) =>
      fieldTexts.some(text => text.includes(stem)),
    );
    if (!hasEveryStem) return [];

    const itemTexts = listItemTexts(fieldTexts);
    return page.filter((item, index) => {
      const itemText = itemTexts[index] ?? '';
      return (
        itemText.includes(longestStem) && hasAllWords(item, itemText, words)
      );
    });
  };
}

/** Converts one text for each field to one text for each item. */
function listItemTexts(fieldTexts: string[]): string[] {
  return fieldTexts
    .map(text => text.split(ITEM_SEPARATOR))
    .reduce((itemTexts, values) =>
      itemTexts.map((itemText, index) => `${itemText} ${values[index]}`),
    );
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
