import { isNumeric } from './digits';

const ZERO_CHARACTER_CODE = 48;

export const MIN_GTIN_LENGTH = 8;
export const MAX_GTIN_LENGTH = 14;

/** Returns the GS1 check digit of a code's other digits. */
export function calculateCheckDigit(digits: string): string {
  let sum = 0;
  let weight = 3;
  for (let index = digits.length - 1; index >= 0; index--) {
    sum += (digits.charCodeAt(index) - ZERO_CHARACTER_CODE) * weight;
    weight = weight === 3 ? 1 : 3;
  }
  return String((10 - (sum % 10)) % 10);
}

export function hasValidCheckDigit(code: string): boolean {
  return (
    isNumeric(code) && code.endsWith(calculateCheckDigit(code.slice(0, -1)))
  );
}

export function isValidGtin(code: string): boolean {
  return code.length >= MIN_GTIN_LENGTH && hasValidCheckDigit(code);
}

/** `hasValidCheckDigit` for a code's value. Without a JIT, it is several times faster. */
export function isValidGtinNumber(value: number): boolean {
  let sum = 0;
  let remainder = value;
  while (remainder > 0) {
    const digitPair = remainder % 100;
    const rightDigit = digitPair % 10;
    sum += ((digitPair - rightDigit) / 10) * 3 + rightDigit;
    remainder = (remainder - digitPair) / 100;
  }
  return sum % 10 === 0;
}
