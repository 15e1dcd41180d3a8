import { createContext, useContext } from 'react';

import type { Localizer } from '@shelftally/data/i18n/localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = useContext(LocalizerContext);
  if (!localizer) {
    throw new Error(
      'useLocalizer was called without a LocalizerContext provider',
    );
  }
  return localizer;
}
