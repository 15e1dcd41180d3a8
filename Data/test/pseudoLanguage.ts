import { LANGUAGES } from '../lib/i18n/languages';
import englishTranslations from '../lib/i18n/translations/en';

/** The code of Greek, so that the months and currency names from Intl have no Latin letter either. */
export const PSEUDO_LANGUAGE = 'el';
export const PSEUDO_LANGUAGE_NAME = 'Ψευδο';

const GREEK_LETTERS = 'αβψδεφγηιξκλμνοπϙρστθωϝχυζ';

/** Replaces each Latin letter outside a placeholder with a Greek one. */
export function translateToPseudo(text) {
  return text.replace(/\{\{.*?\}\}|[a-z]/gi, match =>
    match.length > 1 ? match : GREEK_LETTERS[parseInt(match, 36) - 10],
  );
}

function translateNode(node) {
  if (typeof node === 'string') return translateToPseudo(node);
  return Object.fromEntries(
    Object.entries(node).map(([name, child]) => [name, translateNode(child)]),
  );
}

/** Adds the pseudo-language to the table, for the calling test file. */
export function addPseudoLanguage() {
  const translations = translateNode(englishTranslations);
  LANGUAGES[PSEUDO_LANGUAGE] = {
    name: PSEUDO_LANGUAGE_NAME,
    load: async () => ({ default: translations }),
  };
}

/** Returns those of `texts` that have a Latin word besides a language's name and the matches of `allowedPattern`. */
export function findUntranslatedTexts(texts, allowedPattern) {
  const languageNames = Object.values(LANGUAGES).map(({ name }) => name);
  return [...new Set(texts)].filter(
    text =>
      !languageNames.includes(text) &&
      /[a-z]{2}/i.test(text.replace(allowedPattern, '')),
  );
}
