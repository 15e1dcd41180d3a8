import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import {
  findPreferredLanguage,
  languageChoiceSchema,
  listLanguageChoices,
  loadLanguage,
} from '@shelftally/data/i18n/languages';
import {
  createLocalizer,
  type Localizer,
} from '@shelftally/data/i18n/localizer';

import { SelectRow } from '../components/SelectRow';
import { LocalizerContext, useLocalizer } from '../LocalizerContext';

// In the browser and not in the count directory, because the choice outlives a visit.
const STORAGE_KEY = 'language';

interface PageLanguage {
  /** Null follows the browser. */
  chosenLanguage: string | null;
  localizer: Localizer;
}

interface LanguageChoice {
  chosenLanguage: string | null;
  chooseLanguage: (language: string | null) => void;
}

const LanguageChoiceContext = createContext<LanguageChoice | null>(null);

async function loadPageLanguage(
  chosenLanguage: string | null,
): Promise<PageLanguage> {
  const localizer = createLocalizer({
    ...(await loadLanguage(
      chosenLanguage ?? findPreferredLanguage(navigator.languages),
    )),
    locale: navigator.language,
  });
  return { chosenLanguage, localizer };
}

/** Provides the `Localizer`. Renders nothing until the one language in use has loaded. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [pageLanguage, setPageLanguage] = useState<PageLanguage>();
  // Only the latest call's onSuccess runs, so a slow catalog cannot replace a later choice.
  const { mutate } = useMutation({ mutationFn: loadPageLanguage });

  useEffect(() => {
    mutate(languageChoiceSchema.parse(localStorage.getItem(STORAGE_KEY)), {
      onSuccess: setPageLanguage,
    });
  }, [mutate]);

  useEffect(() => {
    if (!pageLanguage) return;
    const { chosenLanguage, localizer } = pageLanguage;
    localStorage.setItem(STORAGE_KEY, chosenLanguage ?? '');
    document.documentElement.lang = localizer.options.language;
    document.title = localizer.t('combinerPage.title');
  }, [pageLanguage]);

  if (!pageLanguage) return null;
  const choice: LanguageChoice = {
    chosenLanguage: pageLanguage.chosenLanguage,
    chooseLanguage: language =>
      mutate(language, { onSuccess: setPageLanguage }),
  };
  return (
    <LanguageChoiceContext value={choice}>
      <LocalizerContext value={pageLanguage.localizer}>
        {children}
      </LocalizerContext>
    </LanguageChoiceContext>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useLocalizer();
  const choice = use(LanguageChoiceContext);
  if (!choice) throw new Error('LanguageRow requires a LanguageProvider');
  return (
    <SelectRow
      label={t('region.language.title')}
      value={choice.chosenLanguage}
      options={listLanguageChoices(t('region.language.sameAsBrowser'))}
      onChange={choice.chooseLanguage}
    />
  );
}
