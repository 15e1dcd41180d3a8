import { isValidGtinNumber, MAX_GTIN_LENGTH } from '../../../codes/gtin';
import type { MasterItem } from '../../../schema';

const SAMPLE_SIZE = 200;

// Leading zeros do not count: a zero-padded PLU never has a check digit.
const LONG_CODE_PATTERN = /^0*[1-9]\d{8,}$/;

/** Whether most long numeric codes, sampled evenly, fail the GTIN check. */
export function detectOmittedCheckDigits(items: MasterItem[]): boolean {
  const step = Math.ceil(items.length / SAMPLE_SIZE);
  const codes: string[] = [];
  for (let index = 0; index < items.length; index += step) {
    const code = items[index]?.code ?? '';
    if (code.length <= MAX_GTIN_LENGTH && LONG_CODE_PATTERN.test(code)) {
      codes.push(code);
    }
  }
  const invalidCount = codes.filter(
    code => !isValidGtinNumber(Number(code)),
  ).length;
  return invalidCount * 2 > codes.length;
}
