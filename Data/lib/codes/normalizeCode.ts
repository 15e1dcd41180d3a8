import type { Settings } from '../schema';
import { cleanText } from './cleanText';
import { expandUpcE, isUpcE } from './upcE';

/** Returns the code that an entry stores for a scanned line. */
export function normalizeCode(
  line: string,
  settings: Pick<Settings, 'expandUpcE'>,
): string {
  const code = cleanText(line);
  return settings.expandUpcE && isUpcE(code) ? expandUpcE(code) : code;
}
