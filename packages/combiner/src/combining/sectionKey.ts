import type { Location } from '@shelftally/data/schema';

/**
 * Returns a key that is equal for the ways in which two people write one
 * section: `01` and `1`, `Aisle 1` and `aisle-1`, `Café` and `CAFE`.
 */
export function getSectionKey({ area, section }: Location): string {
  return `${normalizeName(area)}\n${normalizeName(section)}`;
}

function normalizeName(name: string): string {
  return (
    name
      .normalize('NFKD')
      .toUpperCase()
      // The tab ends a number, so that `1-1` and `11` stay distinct.
      .replace(/0*(\d+)/g, '$1\t')
      .replace(/[\u0300-\u036f ._-]/g, '')
  );
}
