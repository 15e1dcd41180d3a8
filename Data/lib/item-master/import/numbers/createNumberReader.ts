import type { DecimalSeparator } from '../../../tables/parseNumber';
import type { Row } from '../../../tables/row';
import { removeTextMarker } from '../cleanCell';

/** Returns null for an empty or unreadable cell. */
export type NumberReader = (row: Row) => number | null;
export type NumberParser = (
  text: string,
  decimalSeparator: DecimalSeparator,
) => number | null;

const MAX_CACHE_SIZE = 20_000;

/** `decimalSeparator` and `checkText` apply to text. A sheet's number cell always has a point. */
export function createNumberReader(
  columnIndex: number | null,
  parse: NumberParser,
  decimalSeparator: DecimalSeparator,
  checkText?: (text: string) => void,
): NumberReader {
  if (columnIndex === null) return () => null;
  // A store has few distinct prices, and without a JIT parsing one is slow.
  const textCache = new Map<string, number | null>();
  const numberCellCache = new Map<string, number | null>();
  return ({ cells, numberIndexes }) => {
    const cell = cells[columnIndex] ?? '';
    const isNumberCell = numberIndexes?.includes(columnIndex);
    const cache = isNumberCell ? numberCellCache : textCache;
    const cachedValue = cache.get(cell);
    if (cachedValue !== undefined) return cachedValue;
    const text = removeTextMarker(cell);
    if (!isNumberCell) checkText?.(text);
    const value = parse(text, isNumberCell ? '.' : decimalSeparator);
    if (cache.size < MAX_CACHE_SIZE) cache.set(cell, value);
    return value;
  };
}
