import { createContext, use } from 'react';

import type { Localizer } from '@shelftally/data/i18n/localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer requires a LocalizerContext');
  return localizer;
}
