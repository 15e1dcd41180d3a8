import { createContext, useContext } from 'react';

import {
  createLocalizer,
  type Localizer,
} from '@shelftally/data/i18n/localizer';
import { en } from '@shelftally/data/i18n/translations/en';

const LocalizerContext = createContext(
  createLocalizer({ language: 'en', translations: en }),
);

export function useLocalizer(): Localizer {
  return useContext(LocalizerContext);
}
