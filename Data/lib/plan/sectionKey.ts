import { weakMapMemoize } from 'reselect';

import { stripLeadingZeros } from '../codes/digits';
import type { Location } from '../schema';

const NUMBERS = /\d+/g;
const ACCENTS_AND_SEPARATORS = /[\u0300-\u036f\s._-]/g;

/**
 * Returns a key that ignores letter case, accents, leading zeros and separators,
 * so that "Aisle 01" equals "aisle1". Numbers stay distinct: "1-2" is not "12".
 */
export const getNameKey = weakMapMemoize((name: string): string =>
  name
    .normalize('NFKD')
    .toUpperCase()
    .replace(NUMBERS, digits => `#${stripLeadingZeros(digits)}`)
    .replace(ACCENTS_AND_SEPARATORS, ''),
);

/** Returns a key that is equal for all forms of one section's name. */
export function getSectionKey({ area, section }: Location): string {
  return `${getNameKey(area)}\n${getNameKey(section)}`;
}
