import { isNumeric, stripLeadingZeros } from './digits';
import { calculateCheckDigit, hasValidCheckDigit } from './gtin';

export interface ScaleLabel {
  /** The codes under which a master may list the item, most likely first. */
  itemCodes: string[];
  kind: 'price' | 'weight';
  /** The currency's minor units for a price, thousandths for a weight. */
  value: number;
}

/** Returns null when `code` is not a label of `pattern`. */
export function parseScaleLabel(
  code: string,
  pattern: string,
): ScaleLabel | null {
  if (!isNumeric(code)) return null;
  // A scanner set to EAN-13 sends a UPC-A with one more leading zero.
  const digits = stripLeadingZeros(code).padStart(pattern.length, '0');
  if (digits.length !== pattern.length) return null;

  let itemCode = '';
  let valueDigits = '';
  for (let index = 0; index < pattern.length; index++) {
    const symbol = pattern.charAt(index);
    const digit = digits.charAt(index);
    if (symbol === 'I' || symbol === digit) itemCode += digit;
    else if ('PWX'.includes(symbol)) itemCode += '0';
    else if (symbol !== 'C') return null;
    if (symbol === 'P' || symbol === 'W') valueDigits += digit;
  }

  const hasCheckDigit = pattern.endsWith('C');
  if (hasCheckDigit && !hasValidCheckDigit(digits)) return null;
  return {
    itemCodes: hasCheckDigit
      ? [itemCode + calculateCheckDigit(itemCode), `${itemCode}0`, itemCode]
      : [itemCode],
    kind: pattern.includes('P') ? 'price' : 'weight',
    value: Number(valueDigits),
  };
}
