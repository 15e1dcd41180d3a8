import { isNumeric } from './digits';

const ZERO_CHARACTER_CODE = 48;

export const MIN_GTIN_LENGTH = 8;
export const MAX_GTIN_LENGTH = 14;

/** Returns the GS1 check digit of a code's other digits. */
export function calculateCheckDigit(digits: string): string {
  return String((10 - (sumWeightedDigits(digits, 3) % 10)) % 10);
}

export function hasValidCheckDigit(code: string): boolean {
  return isNumeric(code) && sumWeightedDigits(code, 1) % 10 === 0;
}

export function isValidGtin(code: string): boolean {
  return code.length >= MIN_GTIN_LENGTH && hasValidCheckDigit(code);
}

/** The weighted digit sum of each number of up to four digits. */
const GROUP_SUMS = new Uint8Array(10_000);
for (let group = 0; group < GROUP_SUMS.length; group++) {
  GROUP_SUMS[group] =
    group < 100
      ? sumWeightedDigits(String(group), 1)
      : (GROUP_SUMS[group % 100] ?? 0) + (GROUP_SUMS[(group / 100) | 0] ?? 0);
}

/** `hasValidCheckDigit` for a code's value. Without a JIT, it is several times faster. */
export function isValidGtinNumber(value: number): boolean {
  const high = (value / 100_000_000) | 0;
  const low = (value - high * 100_000_000) | 0;
  const sum =
    (GROUP_SUMS[low % 10_000] ?? 0) +
    (GROUP_SUMS[(low / 10_000) | 0] ?? 0) +
    (GROUP_SUMS[high % 10_000] ?? 0) +
    (GROUP_SUMS[(high / 10_000) | 0] ?? 0);
  return sum % 10 === 0;
}

/** The weights alternate between 1 and 3, and the last digit has `lastWeight`. */
function sumWeightedDigits(digits: string, lastWeight: 1 | 3): number {
  let sum = 0;
  let weight = lastWeight;
  for (let index = digits.length - 1; index >= 0; index--) {
    sum += (digits.charCodeAt(index) - ZERO_CHARACTER_CODE) * weight;
    weight = weight === 3 ? 1 : 3;
  }
  return sum;
}
