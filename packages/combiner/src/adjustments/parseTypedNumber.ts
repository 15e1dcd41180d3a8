const DECIMAL_NUMBER = /^(\d+|\d*[.,]\d{1,3})$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads digits with up to three decimals after a point or a comma. Returns null
 * for other text, and for a number such as 1,010 whose separator may be grouping.
 */
export function parseTypedNumber(
  text: string,
  decimalSeparator: string,
): number | null {
  const separator = GROUPED_NUMBER.exec(text)?.[1] ?? decimalSeparator;
  return DECIMAL_NUMBER.test(text) && separator === decimalSeparator
    ? Number(text.replace(',', '.'))
    : null;
}
