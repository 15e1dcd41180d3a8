import { z } from 'zod';

import { createMessage, type Message } from '../i18n/message';
import type { Settings } from '../schema';
import { QUANTITY_DECIMALS, roundQuantity } from '../valuation/money';
import { hasScannedCode } from './classifyLine';

type QuantityLimits = Pick<Settings, 'minQty' | 'maxQty'>;

export interface QuantityRules extends QuantityLimits {
  allowDecimalQuantities: boolean;
  /** The region's thousands separator. */
  groupingSeparator: string;
}

export const quantityErrorSchema = z.object({
  cause: z.enum([
    'outOfRange',
    'barcode',
    'fraction',
    'tooManyDecimals',
    'grouping',
    'malformed',
  ]),
  minQty: z.int(),
  maxQty: z.int(),
});
type QuantityError = z.infer<typeof quantityErrorSchema>;

const EXPRESSION = /^(\d+|\d*[.,]\d+)( *[*+-] *(\d+|\d*[.,]\d+))*$/;
const OPERAND = /[\d.,]+/g;
const SIGNED_TERM = /[+-]?[^+-]+/g;
const GROUPED_OPERAND = /^[1-9]\d{0,2}([.,])\d{3}$/;
const MIN_CODE_LENGTH = 6;
/** Above the binary error of a product up to MAX_QUANTITY, and below a real fourth decimal. */
const ROUNDING_TOLERANCE = 1e-7;

/** Evaluates a number, with either decimal separator, or an expression such as `12*8+3`. */
export function parseQuantity(
  text: string,
  rules: QuantityRules,
): { quantity: number } | { error: QuantityError } {
  const { minQty, maxQty } = rules;
  const expression = text.trim();
  const value = evaluateExpression(expression);
  const cause =
    findNotationError(expression, rules) ?? findValueError(value, rules);
  return cause
    ? { error: { cause, minQty, maxQty } }
    : { quantity: roundQuantity(value) };
}

function findNotationError(
  expression: string,
  { allowDecimalQuantities, groupingSeparator }: QuantityRules,
): QuantityError['cause'] | null {
  // 8 digits are a barcode, even if zeros pad a small value.
  if (expression.length >= MIN_CODE_LENGTH && hasScannedCode(expression)) {
    return 'barcode';
  }
  if (!EXPRESSION.test(expression)) return 'malformed';
  const isGrouped = expression
    .match(OPERAND)
    ?.some(operand => GROUPED_OPERAND.exec(operand)?.[1] === groupingSeparator);
  if (isGrouped) return 'grouping';
  return !allowDecimalQuantities && /[.,]/.test(expression) ? 'fraction' : null;
}

function findValueError(
  value: number,
  limits: QuantityLimits,
): QuantityError['cause'] | null {
  const quantity = roundQuantity(value);
  if (Math.abs(quantity - value) > ROUNDING_TOLERANCE) return 'tooManyDecimals';
  return isQuantityAllowed(quantity, limits) ? null : 'outOfRange';
}

function evaluateExpression(expression: string): number {
  const terms =
    expression.replaceAll(' ', '').replaceAll(',', '.').match(SIGNED_TERM) ??
    [];
  return terms.map(multiplyFactors).reduce((sum, product) => sum + product, 0);
}

function multiplyFactors(term: string): number {
  return term
    .split('*')
    .reduce((product, factor) => product * Number(factor), 1);
}

/** A `minQty` of 1 means "more than none", so it allows 0.4. */
export function isQuantityAllowed(
  quantity: number,
  { minQty, maxQty }: QuantityLimits,
): boolean {
  return (
    quantity <= maxQty && (minQty === 1 ? quantity > 0 : quantity >= minQty)
  );
}

/** Returns the quantity rule, followed by the cause when the range is not the cause. */
export function describeQuantityError({
  cause,
  minQty,
  maxQty,
}: QuantityError): Message {
  const rule = createMessage('common.quantityOutOfRange', { minQty, maxQty });
  switch (cause) {
    case 'outOfRange':
      return rule;
    case 'tooManyDecimals':
      return createMessage('inventory.quantityErrors.tooManyDecimals', {
        rule,
        decimals: QUANTITY_DECIMALS,
      });
    default:
      return createMessage(`inventory.quantityErrors.${cause}`, { rule });
  }
}
