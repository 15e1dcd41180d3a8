const DIGITS_PATTERN = /^\d+$/;

/** The smallest number of each count of significant digits. */
const MIN_VALUES = [
  0,
  ...Array.from({ length: 15 }, (_, index) => 10 ** index),
];

export function isNumeric(text: string): boolean {
  return DIGITS_PATTERN.test(text);
}

/**
 * Returns the value of up to 15 digits after any zeros, or null for other text. Without a
 * JIT, this takes half the time of `isNumeric` and `Number`.
 */
export function parseDigits(text: string): number | null {
  let zeroCount = 0;
  while (text[zeroCount] === '0') zeroCount += 1;
  const value = parseInt(text, 10);
  // Any other character would leave `value` with fewer significant digits.
  return value >= (MIN_VALUES[text.length - zeroCount] ?? NaN) ? value : null;
}

export function stripLeadingZeros(digits: string): string {
  let start = 0;
  while (start < digits.length - 1 && digits[start] === '0') start += 1;
  return digits.slice(start);
}
