import { isNumeric, stripLeadingZeros } from './digits';
import { calculateCheckDigit, hasValidCheckDigit } from './gtin';

/** The length of the UPC-A or EAN-13 in a code that ends in a 2- or 5-digit add-on. */
const BARCODE_LENGTHS: Record<number, number> = {
  14: 12,
  15: 13,
  17: 12,
  18: 13,
};

// The start of a zero-padded item number can have a valid check digit by chance.
const MIN_SIGNIFICANT_DIGITS = 10;

const ISBN_10 = /^\d{9}[\dX]$/i;
const ISBN_13 = /^0*97[89]\d{10}$/;
const DRUG_UPC = /^0*3\d{11}$/;

/** Excludes most numeric codes cheaply, from both functions below. `value` is that of `digits`. */
export function mayHaveRelatedCodes(digits: string, value: number): boolean {
  const gs1Prefix = Math.floor(value / 1e10);
  return (
    digits.length in BARCODE_LENGTHS ||
    digits.length === 10 ||
    gs1Prefix === 978 ||
    gs1Prefix === 979 ||
    (gs1Prefix >= 30 && gs1Prefix <= 39)
  );
}

/** Returns the barcode before an add-on, or null when `code` cannot end in one. */
export function removeAddOn(code: string): string | null {
  const length = BARCODE_LENGTHS[code.length];
  if (length === undefined || !isNumeric(code)) return null;
  const barcode = code.slice(0, length);
  return hasValidCheckDigit(barcode) &&
    stripLeadingZeros(barcode).length >= MIN_SIGNIFICANT_DIGITS
    ? barcode
    : null;
}

/**
 * Returns both ISBNs of a book, or the 11-digit National Drug Codes that a
 * drug's UPC can stand for, with no hyphens. Any other code has none.
 */
export function listIsbnAndNdcForms(code: string): string[] {
  if (ISBN_10.test(code)) {
    const digits = code.slice(0, -1);
    const isbn10 = formatIsbn10(digits);
    return isbn10 === code.toUpperCase()
      ? [isbn10, `978${digits}${calculateCheckDigit(`978${digits}`)}`]
      : [];
  }
  if (ISBN_13.test(code) && hasValidCheckDigit(code)) {
    const isbn13 = code.slice(-13);
    return isbn13.startsWith('978')
      ? [isbn13, formatIsbn10(isbn13.slice(3, -1))]
      : [isbn13];
  }
  if (DRUG_UPC.test(code) && hasValidCheckDigit(code)) {
    // The UPC holds 10 digits, laid out 4-4-2, 5-3-2 or 5-4-1, and does not say
    // which. The 11-digit form pads the short segment to 5-4-2.
    const ndc = code.slice(-11, -1);
    return [0, 5, 9].map(index => `${ndc.slice(0, index)}0${ndc.slice(index)}`);
  }
  return [];
}

/** Appends the modulo-11 check character to nine digits. */
function formatIsbn10(digits: string): string {
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index + 1),
    0,
  );
  return digits + '0123456789X'.charAt(sum % 11);
}
