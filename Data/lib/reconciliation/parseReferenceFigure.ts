import { DECIMAL_SEPARATORS, parseNumber } from '../tables/parseNumber';

/** A null `value` is a cleared figure. `error` is written for the user. */
export type ParsedFigure = { value: number | null } | { error: string };

export function parseReferenceQuantity(text: string): ParsedFigure {
  if (text.trim() === '') return { value: null };
  const [value, alternativeValue] = listPossibleValues(text);
  return value !== undefined &&
    alternativeValue === undefined &&
    Number.isInteger(value) &&
    value >= 0
    ? { value }
    : { error: 'Enter a whole number in digits only, such as 1234' };
}

/** Parses an amount with either decimal separator, and returns it as a `Price`. */
export function parseReferenceAmount(text: string): ParsedFigure {
  if (text.trim() === '') return { value: null };
  const [value, alternativeValue] = listPossibleValues(text);
  if (value === undefined) return { error: 'Enter an amount, such as 1234.50' };
  if (alternativeValue !== undefined) {
    return {
      error: `${text.trim()} can be read two ways. Type ${Math.max(value, alternativeValue)}, or use two decimals.`,
    };
  }
  const cents = Math.round(value * 100);
  return cents / 100 === value
    ? { value: cents * 100 }
    : { error: 'Enter an amount with up to two decimals' };
}

/** `1,234` has two values, because its comma may be decimal or grouping. */
function listPossibleValues(text: string): number[] {
  const values = DECIMAL_SEPARATORS.map(separator =>
    parseNumber(text, separator),
  );
  return [...new Set(values)].filter(value => value !== null);
}
