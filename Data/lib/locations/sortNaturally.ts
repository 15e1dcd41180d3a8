import { compareText } from '../compareText';

const PADDED_NUMBER_LENGTH = 20;

/**
 * Sorts by text without letter case, and by value within it: S2 before S10.
 * Hermes calls into the platform for each `localeCompare`, so this compares
 * precomputed keys instead.
 */
export function sortNaturally<Row>(
  rows: Iterable<Row>,
  getText: (row: Row) => string,
): Row[] {
  return Array.from(rows, row => ({ row, key: createSortKey(getText(row)) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ row }) => row);
}

function createSortKey(text: string): string {
  const paddedText = text
    .toUpperCase()
    .replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
  // The original text breaks a tie such as S01 and S1.
  return `${paddedText}\0${text}`;
}
