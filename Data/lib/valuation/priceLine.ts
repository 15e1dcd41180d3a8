import { convertDigitsToPrice, type Price } from './money';
import { formatPlainPrice } from './plainFormat';

/** A count by price. The entry's code carries both values, as in `D5@2.49`. */
export interface PriceLine {
  departmentNumber: number;
  unitPrice: Price;
}

const PRICE_LINE_CODE = /^D\d{1,4}@\d{1,10}\.\d{2,4}$/;

export function formatPriceLineCode({
  departmentNumber,
  unitPrice,
}: PriceLine): string {
  return `D${departmentNumber}@${formatPlainPrice(unitPrice)}`;
}

export function isPriceLineCode(code: string): boolean {
  // Without a JIT, a pattern is too slow to run on every code.
  return code[0] === 'D' && PRICE_LINE_CODE.test(code);
}

/** Returns null when `code` is not the code of a price line. */
export function parsePriceLineCode(code: string): PriceLine | null {
  if (!isPriceLineCode(code)) return null;
  const atIndex = code.indexOf('@');
  const pointIndex = code.indexOf('.');
  return {
    departmentNumber: Number(code.slice(1, atIndex)),
    unitPrice: convertDigitsToPrice(
      code.slice(atIndex + 1, pointIndex),
      code.slice(pointIndex + 1),
    ),
  };
}
