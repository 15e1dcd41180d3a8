import { createLocalizer } from './localizer';
import { en } from './translations/en';

/** For the commands, which are not translated. */
export const englishLocalizer = createLocalizer({
  language: 'en',
  translations: en,
  locale: 'en-US',
});
