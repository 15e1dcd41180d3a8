import { cleanText } from '../codes/cleanText';
import { isNumeric } from '../codes/digits';
import { extractGtin } from '../codes/gs1';
import { calculateCheckDigit, hasValidCheckDigit } from '../codes/gtin';
import { normalizeCode } from '../codes/normalizeCode';
import { expandUpcE, isUpcE } from '../codes/upcE';
import { isLengthAllowed } from '../counting/handleCode';
import { findMasterItem } from '../item-master/findMasterItem';
import type { Settings } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';

export interface ScannerRead {
  text: string;
  hasEnterSuffix: boolean;
}

export const READ_FAULTS = [
  'missingEnter',
  'numLock',
  'keyboardLayout',
  'symbologyPrefix',
  'checkDigit',
  'length',
] as const;
export type ReadFault = (typeof READ_FAULTS)[number];

interface ReadDiagnosis {
  code: string;
  product: Product;
  /** The most likely fault, or null for a valid read. */
  fault: ReadFault | null;
}

/** What the keys 1 to 0 type when the scanner's layout differs from the device's. */
const MISMATCHED_DIGIT_ROWS = [
  `&é"'(-è_çà`, // French AZERTY
  `&é"'(§è!çà`, // Belgian and Apple's French AZERTY
  '+ěščřžýáíé', // Czech
  '+ľščťžýáíé', // Slovak
  '123456789ö', // Hungarian
  '!@#$%^&*()', // US, from a scanner that holds Shift for digits
  '!"£$%^&*()', // UK, likewise
  '!"§$%&/()=', // German, likewise
];
const MIN_BARCODE_LENGTH = 6;
const GTIN = /^(?:\d{8}|\d{12,14})$/;
const AIM_IDENTIFIER = /^\][A-Za-z][\dA-Za-z]/;
const VENDOR_CODE_ID = /^[A-Za-z]{1,2}/;

export function diagnoseRead(
  { text, hasEnterSuffix }: ScannerRead,
  settings: Settings,
  catalog: Catalog,
): ReadDiagnosis {
  const code = normalizeCode(text, settings);
  const product = findProduct(catalog, code);
  if (!hasEnterSuffix) return { code, product, fault: 'missingEnter' };
  // With Num Lock off, the digit keys of a ten-key pad are cursor keys.
  if (text === '') return { code, product, fault: 'numLock' };

  // A code that finds its item was read correctly, whatever its shape.
  const contentFault = product.item
    ? null
    : findContentFault(cleanText(text), catalog);
  const lengthFault = isLengthAllowed(code, settings) ? null : 'length';
  return { code, product, fault: contentFault ?? lengthFault };
}

function findContentFault(text: string, catalog: Catalog): ReadFault | null {
  if (isNumeric(text)) {
    return hasCheckDigitFault(text, catalog) ? 'checkDigit' : null;
  }
  if (hasMismatchedLayout(text)) return 'keyboardLayout';
  return hasSymbologyPrefix(text) ? 'symbologyPrefix' : null;
}

function hasCheckDigitFault(digits: string, catalog: Catalog): boolean {
  if (GTIN.test(digits)) return !isValidBarcode(digits);
  return (
    digits.length >= MIN_BARCODE_LENGTH &&
    findMasterItem(catalog, digits + calculateCheckDigit(digits)) !== undefined
  );
}

function hasMismatchedLayout(text: string): boolean {
  return (
    text.length >= MIN_BARCODE_LENGTH &&
    MISMATCHED_DIGIT_ROWS.some(row =>
      [...text].every(character => row.includes(character)),
    )
  );
}

function hasSymbologyPrefix(text: string): boolean {
  // Matching ignores the identifier of a GS1 element string.
  return AIM_IDENTIFIER.test(text)
    ? extractGtin(text) === null
    : isValidBarcode(text.replace(VENDOR_CODE_ID, ''));
}

/** A UPC-E carries the check digit of its UPC-A. */
function isValidBarcode(text: string): boolean {
  return (
    GTIN.test(text) &&
    (hasValidCheckDigit(text) ||
      (isUpcE(text) && hasValidCheckDigit(expandUpcE(text))))
  );
}
