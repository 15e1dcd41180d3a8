import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import {
  findPreferredLanguage,
  languageChoiceSchema,
  type LoadedLanguage,
  loadLanguage,
} from '@shelftally/data/i18n/languages';
import { createLocalizer } from '@shelftally/data/i18n/localizer';

import { getErrorLog } from '@app/logger/errorLog';
import type { Services } from '@app/services/Services';
import { useServices } from '@app/services/ServicesContext';

import { LocalizerContext } from './LocalizerContext';
import { useDeviceLocale } from './useDeviceLocale';

// Outside the store, because the screens that report a storage fault need it.
const LANGUAGE_KEY = 'language';

interface LanguageChoice {
  /** Null selects the device's language. */
  chosenLanguage: string | null;
  /** Resolves to false, and changes nothing, when the choice cannot be stored. */
  chooseLanguage(language: string | null): Promise<boolean>;
}

const LanguageChoiceContext = createContext<LanguageChoice | null>(null);

export function useLanguageChoice(): LanguageChoice {
  const choice = useContext(LanguageChoiceContext);
  if (!choice) {
    throw new Error('useLanguageChoice was called without a LanguageProvider');
  }
  return choice;
}

/** Provides the `Localizer`. Renders nothing until the one language in use has loaded. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const { languageTags, regionTag, decimalSeparator, groupingSeparator } =
    useDeviceLocale();
  const [chosenLanguage, setChosenLanguage] = useState<string | null>();
  const [loadedLanguage, setLoadedLanguage] = useState<LoadedLanguage>();
  const language =
    chosenLanguage === null
      ? findPreferredLanguage(languageTags)
      : chosenLanguage;

  useEffect(() => {
    void readChosenLanguage(services).then(setChosenLanguage);
  }, [services]);

  useEffect(() => {
    if (language) void loadLanguage(language).then(setLoadedLanguage);
  }, [language]);

  const localizer = useMemo(
    () =>
      loadedLanguage &&
      createLocalizer({
        ...loadedLanguage,
        locale: regionTag,
        separators: { decimalSeparator, groupingSeparator },
      }),
    [loadedLanguage, regionTag, decimalSeparator, groupingSeparator],
  );

  async function chooseLanguage(nextLanguage: string | null): Promise<boolean> {
    try {
      await services.keyValueStore.setMany({
        [LANGUAGE_KEY]: nextLanguage ?? '',
      });
    } catch (error) {
      getErrorLog(services).logError('write language', error);
      return false;
    }
    setChosenLanguage(nextLanguage);
    return true;
  }

  if (!localizer || chosenLanguage === undefined) return null;
  return (
    <LanguageChoiceContext value={{ chosenLanguage, chooseLanguage }}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </LanguageChoiceContext>
  );
}

async function readChosenLanguage(services: Services): Promise<string | null> {
  try {
    const values = await services.keyValueStore.getMany([LANGUAGE_KEY]);
    return languageChoiceSchema.parse(values[LANGUAGE_KEY]);
  } catch (error) {
    getErrorLog(services).logError('read language', error);
    return null;
  }
}
