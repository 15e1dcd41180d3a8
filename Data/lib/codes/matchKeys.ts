import { isNumeric, stripLeadingZeros } from './digits';
import { extractGtin } from './gs1';
import { hasValidCheckDigit, isValidGtin } from './gtin';
import { expandUpcE, isUpcE, listUpcEForms } from './upcE';

const UPC_E_LENGTH = 8;
const UPC_A_LENGTH = 12;

const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d(?=.)/;

/** Returns the GTIN of a GS1 code, or `code` without a scanner's prefix such as `]E0`. */
export function unwrapCode(code: string): string {
  return (
    extractGtin(code) ??
    (code[0] === ']' ? code.replace(SYMBOLOGY_IDENTIFIER, '') : code)
  );
}

/** Applies `unwrapCode`, and removes letter case and leading zeros. */
export function getMatchKey(code: string): string {
  const bareCode = unwrapCode(code);
  return isNumeric(bareCode)
    ? stripLeadingZeros(bareCode)
    : bareCode.toUpperCase();
}

/** Returns a key that is equal for all forms of one code, a UPC-E among them. */
export function getProductKey(code: string): string {
  const upcA = isUpcE(code) ? expandUpcE(code) : null;
  return getMatchKey(upcA !== null && hasValidCheckDigit(upcA) ? upcA : code);
}

/**
 * Returns the `getMatchKey` of every form in which a master may list `code`:
 * itself, its UPC-A and UPC-E and, if `omitsCheckDigits`, each valid GTIN
 * among them without its check digit.
 */
export function listMatchKeys(
  code: string,
  omitsCheckDigits: boolean,
): string[] {
  const bareCode = unwrapCode(code);
  if (!isNumeric(bareCode)) return [getMatchKey(bareCode)];

  const forms = [bareCode];
  if (omitsCheckDigits && isValidGtin(bareCode)) {
    forms.push(bareCode.slice(0, -1));
  }

  const upcA = mayHaveUpcEForm(bareCode) ? convertToUpcA(bareCode) : null;
  const upcEForms = upcA === null ? [] : listUpcEForms(upcA);
  if (upcA !== null && upcEForms.length > 0) {
    const upcForms = [upcA, ...upcEForms];
    forms.push(...upcForms);
    if (omitsCheckDigits && isValidGtin(upcA)) {
      forms.push(...upcForms.map(form => form.slice(0, -1)));
    }
  }
  return forms.map(stripLeadingZeros);
}

/** Excludes most codes cheaply: a UPC-E padded or expanded to 12 digits has a run of 4 zeros. */
function mayHaveUpcEForm(digits: string): boolean {
  return digits.length < UPC_A_LENGTH || digits.includes('0000');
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
