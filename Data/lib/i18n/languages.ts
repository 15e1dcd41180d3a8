import { z } from 'zod';

import {
  createLocalizer,
  type Localizer,
  type LocalizerOptions,
  type Translations,
} from './localizer';

interface LanguageDefinition {
  /** The endonym, which is never translated. */
  name: string;
  load(): Promise<{ default: Translations }>;
}

/** Keyed by ISO 639-1 code. A catalog is evaluated only when its `load` is called. */
export const LANGUAGES: Record<string, LanguageDefinition> = {
  en: { name: 'English', load: () => import('./translations/en') },
  es: { name: 'Español', load: () => import('./translations/es') },
  pt: { name: 'Português', load: () => import('./translations/pt') },
  fr: { name: 'Français', load: () => import('./translations/fr') },
  de: { name: 'Deutsch', load: () => import('./translations/de') },
  ja: { name: '日本語', load: () => import('./translations/ja') },
};

export const DEFAULT_LANGUAGE = 'en';

/** A key of `LANGUAGES`, or null for no choice. Any other value reads as null. */
export const languageChoiceSchema = z
  .string()
  .refine(isSupportedLanguage)
  .nullable()
  .default(null)
  .catch(null);

function isSupportedLanguage(language: string): boolean {
  return Object.keys(LANGUAGES).includes(language);
}

/** Returns the first supported language of the BCP 47 `languageTags`. */
export function findPreferredLanguage(languageTags: readonly string[]): string {
  return (
    languageTags
      .map(tag => tag.replace(/-.*/, '').toLowerCase())
      .find(isSupportedLanguage) ?? DEFAULT_LANGUAGE
  );
}

/** Lists the choice of null, labelled `defaultLabel`, and then every language. */
export function listLanguageChoices(
  defaultLabel: string,
): { value: string | null; label: string }[] {
  return [
    { value: null, label: defaultLabel },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({
      value,
      label: name,
    })),
  ];
}

export type LoadedLanguage = Pick<
  LocalizerOptions,
  'language' | 'translations'
>;

export async function loadLanguage(language: string): Promise<LoadedLanguage> {
  const definition = LANGUAGES[language];
  if (!definition) throw new Error(`Language ${language} is not in LANGUAGES`);
  return { language, translations: (await definition.load()).default };
}

/** Returns `localizer` in `language`, with the same region and currency. Null keeps its language. */
export async function translateLocalizer(
  localizer: Localizer,
  language: string | null,
): Promise<Localizer> {
  return language === null
    ? localizer
    : createLocalizer({
        ...localizer.options,
        ...(await loadLanguage(language)),
      });
}
