import { createHash } from 'node:crypto';

/**
 * Stored exclusions, answers and decisions refer to these hashes, so a change to a
 * caller's `value` is a change to the directory format.
 */
export function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}
