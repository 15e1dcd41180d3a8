import type { Settings } from '../schema';

export type QuantityLimits = Pick<Settings, 'minQty' | 'maxQty'>;

// An operand of 8 digits or more is a barcode, even if zeros pad a small value.
const EXPRESSION = /^\d{1,7}( *[*+-] *\d{1,7})*$/;
const SIGNED_TERM = /[+-]?[^+-]+/g;

/**
 * Returns the value of a whole number or an expression such as `12*8+3`, or
 * null when `text` is neither or the value is outside the limits.
 */
export function parseQuantity(
  text: string,
  limits: QuantityLimits,
): number | null {
  if (!EXPRESSION.test(text.trim())) return null;
  const terms = text.replaceAll(' ', '').match(SIGNED_TERM) ?? [];
  const quantity = terms
    .map(multiplyFactors)
    .reduce((sum, product) => sum + product, 0);
  return isQuantityAllowed(quantity, limits) ? quantity : null;
}

function multiplyFactors(term: string): number {
  return term
    .split('*')
    .reduce((product, factor) => product * Number(factor), 1);
}

export function isQuantityAllowed(
  quantity: number,
  { minQty, maxQty }: QuantityLimits,
): boolean {
  return quantity >= minQty && quantity <= maxQty;
}

export function describeQuantityRule({
  minQty,
  maxQty,
}: QuantityLimits): string {
  return `Quantity must be between ${minQty} and ${maxQty}`;
}
