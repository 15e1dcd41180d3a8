import { useLocalizer } from '../../LocalizerContext';

/** Returns the query string that `pageLocaleSchema` parses. */
export function useLocaleQuery(): string {
  const { language } = useLocalizer().options;
  return String(new URLSearchParams({ language, locale: navigator.language }));
}
