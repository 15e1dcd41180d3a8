import { z } from 'zod';

import {
  DEFAULT_LANGUAGE,
  languageChoiceSchema,
  loadLanguage,
} from '@shelftally/data/i18n/languages';
import {
  createLocalizer,
  type Localizer,
} from '@shelftally/data/i18n/localizer';

import type { Review } from '../review/review';

/** The query parameters that give the page's language and the browser's region. */
export const pageLocaleSchema = z.object({
  language: languageChoiceSchema,
  locale: z.string().refine(isLanguageTag).default('en-US'),
});

function isLanguageTag(text: string): boolean {
  try {
    return Intl.getCanonicalLocales(text).length === 1;
  } catch {
    return false;
  }
}

/** The visit's own choice of language overrides the page's. */
export async function loadReportLocalizer(
  { visit, catalog: { currencyDecimals, displayDecimals } }: Review,
  { language, locale }: z.infer<typeof pageLocaleSchema>,
): Promise<Localizer> {
  return createLocalizer({
    ...(await loadLanguage(
      visit.report.language ?? language ?? DEFAULT_LANGUAGE,
    )),
    locale,
    currencyDecimals,
    displayDecimals,
  });
}
