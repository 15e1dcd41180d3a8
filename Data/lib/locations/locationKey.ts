import type { Location } from '../schema';

export function isSameName(first: string, second: string): boolean {
  return first.toUpperCase() === second.toUpperCase();
}

/** Returns a key that is equal for locations that differ only in letter case. */
export function getLocationKey({ area, section }: Location): string {
  // A name holds no control character, so the separator is unambiguous.
  return `${area}\n${section}`.toUpperCase();
}

export function formatLocation({ area, section }: Location): string {
  return `${area}/${section}`;
}
