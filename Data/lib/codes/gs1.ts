import { hasValidCheckDigit, MAX_GTIN_LENGTH } from './gtin';

/** The application identifier 01 and a 14-digit GTIN. */
export const MIN_GS1_LENGTH = 16;

// A scanner can prefix a symbology identifier, such as ]C1 or ]d2.
const ELEMENT_STRING = /^(?:\][A-Za-z]\d)?(?:\(01\)|01)(\d{14})/;
const DIGITAL_LINK =
  /^(?:\][a-z]\d)?https?:\/\/[^?#]*?\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;

/**
 * Returns the 14-digit GTIN in a GS1 element string or GS1 Digital Link, or
 * null when `code` is neither or the GTIN's check digit is wrong.
 */
export function extractGtin(code: string): string | null {
  if (code.length < MIN_GS1_LENGTH) return null;
  const gtin = (ELEMENT_STRING.exec(code) ?? DIGITAL_LINK.exec(code))?.[1];
  return gtin && hasValidCheckDigit(gtin)
    ? gtin.padStart(MAX_GTIN_LENGTH, '0')
    : null;
}
