import { isNumeric, parseDigits, stripLeadingZeros } from './digits';
import { extractGtin, MIN_GS1_LENGTH } from './gs1';
import {
  hasValidCheckDigit,
  isValidGtinNumber,
  MAX_GTIN_LENGTH,
  MIN_GTIN_LENGTH,
} from './gtin';
import { expandUpcE, isUpcE, listUpcEForms } from './upcE';

const UPC_E_LENGTH = 8;
const UPC_A_LENGTH = 12;

// A UPC-E and its UPC-A start with 0 or 1.
const MAX_UPC_E_VALUE = 19_999_999;
const MAX_EXPANDED_VALUE = 199_999_999_999;

const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d(?=.)/;

/** Returns the GTIN of a GS1 code, or `code` without a scanner's prefix such as `]E0`. */
export function unwrapCode(code: string): string {
  if (code.length < MIN_GS1_LENGTH && code[0] !== ']') return code;
  return extractGtin(code) ?? code.replace(SYMBOLOGY_IDENTIFIER, '');
}

/** The value of a numeric code, where a number can hold it; otherwise text. */
export type MatchKey = number | string;

/** Applies `unwrapCode`, and removes letter case and leading zeros. */
export function getMatchKey(code: string): MatchKey {
  const plainValue = parseDigits(code);
  if (plainValue !== null && code.length < MIN_GS1_LENGTH) return plainValue;

  const bareCode = unwrapCode(code);
  const value = Number(bareCode);
  // The first test spares most SKUs the slower pattern.
  if (Number.isNaN(value) || !isNumeric(bareCode)) {
    return bareCode.toUpperCase();
  }
  return value <= Number.MAX_SAFE_INTEGER ? value : stripLeadingZeros(bareCode);
}

/** Returns a key that is equal for all forms of one code, a UPC-E among them. */
export function getProductKey(code: string): string {
  const bareCode = unwrapCode(code);
  const upcA = isUpcE(bareCode) ? expandUpcE(bareCode) : null;
  return String(
    getMatchKey(upcA !== null && hasValidCheckDigit(upcA) ? upcA : bareCode),
  );
}

/**
 * Returns the `getMatchKey` of every form in which a master may list `code`:
 * itself, its UPC-A and UPC-E and, if `omitsCheckDigits`, each valid GTIN
 * among them without its check digit.
 */
export function listMatchKeys(
  code: string,
  omitsCheckDigits: boolean,
): MatchKey[] {
  const digits = unwrapCode(code);
  const key = getMatchKey(digits);
  if (typeof key === 'string') return [key];

  const keys =
    omitsCheckDigits &&
    digits.length >= MIN_GTIN_LENGTH &&
    isValidGtinNumber(key)
      ? [key, removeLastDigit(key)]
      : [key];

  const upcA = mayHaveUpcEForm(digits, key) ? convertToUpcA(digits) : null;
  if (upcA === null) return keys;
  const upcEForms = listUpcEForms(upcA);
  if (upcEForms.length === 0) return keys;
  const upcKeys = [upcA, ...upcEForms].map(Number);
  return omitsCheckDigits && isValidGtinNumber(Number(upcA))
    ? keys.concat(upcKeys, upcKeys.map(removeLastDigit))
    : keys.concat(upcKeys);
}

export function removeLastDigit(value: number): number {
  return Math.floor(value / 10);
}

/**
 * Returns the value of a numeric code whose `listMatchKeys` are at most that value
 * and its `removeLastDigit`, or null for any other code.
 */
export function parsePlainCode(code: string): number | null {
  const value = code.length > MAX_GTIN_LENGTH ? null : parseDigits(code);
  return value === null || mayHaveUpcEForm(code, value) ? null : value;
}

/** Excludes most codes cheaply. `value` is that of `digits`. */
function mayHaveUpcEForm(digits: string, value: number): boolean {
  if (value <= MAX_UPC_E_VALUE) return digits.length >= UPC_E_LENGTH - 1;
  // An expanded UPC-E has a run of 4 zeros, which includes its fifth digit from the end.
  return (
    value <= MAX_EXPANDED_VALUE &&
    digits[digits.length - 5] === '0' &&
    digits.includes('0000')
  );
}

function convertToUpcA(digits: string): string | null {
  if (isUpcE(digits)) return expandUpcE(digits);

  const significantDigits = stripLeadingZeros(digits);
  const upcE = significantDigits.padStart(UPC_E_LENGTH, '0');
  // With zeros added or removed, only the check digit identifies a UPC-E.
  if (
    significantDigits.length >= UPC_E_LENGTH - 1 &&
    isUpcE(upcE) &&
    hasValidCheckDigit(expandUpcE(upcE))
  ) {
    return expandUpcE(upcE);
  }
  return digits.length > UPC_E_LENGTH &&
    significantDigits.length <= UPC_A_LENGTH
    ? significantDigits.padStart(UPC_A_LENGTH, '0')
    : null;
}
