import { cleanText } from '../codes/cleanText';
import { isValidAscValue } from '../exports/formatAscExport';
import { createMessage, type Message } from '../i18n/message';
import type { Pages } from '../pages';
import type { Location } from '../schema';
import { groupByLocation } from './groupByLocation';
import { isSameName } from './locationKey';

export type LocationField = keyof Location;

export const LOCATION_FIELDS: LocationField[] = ['area', 'section'];

const MAX_NAME_LENGTH = 30;
const SCANNED_PRODUCT_SUFFIX = /\d{8}$/;
const TRAILING_NUMBER = /\d+$/;

/** Returns why `text` cannot name an area or section, or null when it can. */
export function validateLocationName(
  field: LocationField,
  text: string,
): Message | null {
  const name = cleanText(text);
  if (name === '') return createMessage(`locations.${field}.required`);
  if (isScannedProduct(name)) {
    return createMessage(`locations.${field}.productScanned`);
  }
  if (name.length > MAX_NAME_LENGTH) {
    return createMessage(`locations.${field}.tooLong`, {
      maxLength: MAX_NAME_LENGTH,
    });
  }
  return null;
}

export function isScannedProduct(name: string): boolean {
  return SCANNED_PRODUCT_SUFFIX.test(name);
}

/** Returns a warning when `name` cannot be written to an ASC file. */
export function getAscWarning(
  field: LocationField,
  name: string,
): Message | null {
  return isValidAscValue(field, name)
    ? null
    : createMessage(`locations.${field}.exceedsAsc`, { name });
}

/** Increments a name's trailing number; returns null when it has none. */
export function getNextSection(section: string): string | null {
  if (!TRAILING_NUMBER.test(section)) return null;
  return section.replace(TRAILING_NUMBER, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Cleans `location`, and gives each name the letter case that it has in `pages`: a1 becomes A1. */
export function resolveLocation(
  pages: Pages<Location>,
  location: Location,
): Location {
  let area = cleanText(location.area);
  const section = cleanText(location.section);
  for (const page of pages) {
    for (const group of groupByLocation(page).values()) {
      if (!isSameName(group.area, area)) continue;
      area = group.area;
      if (isSameName(group.section, section)) {
        return { area, section: group.section };
      }
    }
  }
  return { area, section };
}
