import type { Location } from '../schema';

/** Of the area and the section together. A longer tag would need bars under 0.25 mm. */
export const MAX_TAG_NAME_LENGTH = 24;

// Code 128 holds ASCII, and the slash separates the two names.
const TAG_NAME = /^[ -.0-~]*$/;

export function isValidTagName(name: string): boolean {
  return TAG_NAME.test(name);
}

/** Returns the text that, when scanned, moves a device to `location`. */
export function formatSectionTag({ area, section }: Location): string {
  return `/${area}/${section}`;
}
