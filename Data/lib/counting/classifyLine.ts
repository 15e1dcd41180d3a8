import { isNumeric } from '../codes/digits';

export type LineShape =
  /** Arithmetic, well formed or not. Never a code. */
  | 'expression'
  /** 1 or 2 digits. Rarely a code. */
  | 'shortNumber'
  /** From 3 digits to the length of a quantity. A quantity or a produce code. */
  | 'longNumber'
  /** Digits with one separator. A quantity or a price, and rarely a code. */
  | 'decimal'
  /** A short subtraction such as 24-3. A quantity, or rarely a code. */
  | 'subtraction'
  | 'code';

const PRODUCE_CODE_MAX_LENGTH = 5;
const DECIMAL_NUMBER = /^(\d+[.,]\d*|[.,]\d+)$/;
const SHORT_SUBTRACTION = /^[1-9]\d{0,2}([.,]\d+)?-([1-9]\d?|\d{0,2}[.,]\d+)$/;
const KEYPAD_CHARACTERS = /^[\d.,*+\-/= ]+$/;
// A hyphen or slash between digits occurs in codes, such as 123-456.
const ARITHMETIC = /[*+=]|^[-/.,]|[-/]$|[.,]{2}/;
// MAX_QUANTITY has 7 digits, and the shortest retail barcode has 8.
const BARCODE_DIGITS = /\d{8}$/;

export function classifyLine(text: string, maxQty: number): LineShape {
  if (isNumeric(text)) {
    if (text.length <= 2) return 'shortNumber';
    const maxDigitCount = Math.max(
      PRODUCE_CODE_MAX_LENGTH,
      String(maxQty).length,
    );
    return text.length <= maxDigitCount ? 'longNumber' : 'code';
  }
  if (DECIMAL_NUMBER.test(text)) return 'decimal';
  if (SHORT_SUBTRACTION.test(text)) return 'subtraction';
  return isKeypadText(text) && ARITHMETIC.test(text) ? 'expression' : 'code';
}

/** True when a ten-key pad has every character of `text`. */
export function isKeypadText(text: string): boolean {
  return KEYPAD_CHARACTERS.test(text);
}

/** True when `text` ends in 8 digits, or has a character that a ten-key pad lacks. */
export function hasScannedCode(text: string): boolean {
  return BARCODE_DIGITS.test(text) || !isKeypadText(text);
}
