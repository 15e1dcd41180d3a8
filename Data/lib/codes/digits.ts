const DIGITS_PATTERN = /^\d+$/;

export function isNumeric(text: string): boolean {
  return DIGITS_PATTERN.test(text);
}

export function stripLeadingZeros(digits: string): string {
  let start = 0;
  while (start < digits.length - 1 && digits[start] === '0') start += 1;
  return digits.slice(start);
}
