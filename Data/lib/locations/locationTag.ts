import { unwrapCode } from '../codes/matchKeys';
import type { Location } from '../schema';

// A name has no operator, which would start the next line after a missing Enter.
const LOCATION_TAG = /^\/([^/*+=]+)\/([^/*+=]+)$/;

/** Parses `/A1/S1`. Returns null for any other text. */
export function parseLocationTag(text: string): Location | null {
  const [, area, section] = LOCATION_TAG.exec(text) ?? [];
  return area && section ? { area, section } : null;
}

export function isLocationTag(text: string): boolean {
  return LOCATION_TAG.test(text);
}

/** Removes a scanner's prefix, such as `]C0`, from a location tag. Other text is unchanged. */
export function unwrapLocationTag(text: string): string {
  const bareText = unwrapCode(text);
  return isLocationTag(bareText) ? bareText : text;
}
