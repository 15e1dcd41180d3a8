import type { Location } from '../schema';

/** Of the area and the section together. A longer tag would need bars under 0.25 mm. */
export const MAX_TAG_NAME_LENGTH = 24;

// Code 128 holds ASCII, a slash separates the names, and * and + make a line arithmetic.
const INVALID_CHARACTER = /[^ -~]|[/*+]/;

export function isValidTagName(name: string): boolean {
  return !INVALID_CHARACTER.test(name);
}

/** Returns the text that, when scanned, moves a device to `location`. */
export function formatSectionTag({ area, section }: Location): string {
  return `/${area}/${section}`;
}
