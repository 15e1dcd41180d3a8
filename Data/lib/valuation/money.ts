/** A price or cost of one unit, as an integer of ten-thousandths: 2.49 is 24_900. */
export type Price = number;

/**
 * A value in ten-millionths, the precision of a price times a quantity. It is a
 * bigint because a large store's total exceeds Number.MAX_SAFE_INTEGER.
 */
export type Amount = bigint;

export const PRICE_DECIMALS = 4;
export const QUANTITY_DECIMALS = 3;
const AMOUNT_DECIMALS = PRICE_DECIMALS + QUANTITY_DECIMALS;
const QUANTITY_SCALE = 10 ** QUANTITY_DECIMALS;

// The step that a value is rounded to, indexed by the number of decimals.
const PRICE_STEPS = listSteps(PRICE_DECIMALS);
const AMOUNT_STEPS = listSteps(AMOUNT_DECIMALS).map(BigInt);

function listSteps(maxDecimals: number): number[] {
  return Array.from(
    { length: maxDecimals },
    (_, decimals) => 10 ** (maxDecimals - decimals),
  );
}

/** The exact product. `quantity` has at most QUANTITY_DECIMALS decimals. */
export function multiplyPrice(price: Price, quantity: number): Amount {
  const amount = price * quantity * QUANTITY_SCALE;
  // A product of integers is exact while it is safe, and converts in half the time.
  return quantity % 1 === 0 && Number.isSafeInteger(amount)
    ? BigInt(amount)
    : BigInt(price) * convertToThousandths(quantity);
}

export function convertToAmount(price: Price): Amount {
  return multiplyPrice(price, 1);
}

/** Rounds to PRICE_DECIMALS. */
export function convertToPrice(amount: Amount): Price {
  return Number(roundAmount(amount, PRICE_DECIMALS) / BigInt(QUANTITY_SCALE));
}

/** `fractionDigits` has at most PRICE_DECIMALS digits. */
export function convertDigitsToPrice(
  integerDigits: string,
  fractionDigits: string,
): Price {
  return Number(integerDigits + fractionDigits.padEnd(PRICE_DECIMALS, '0'));
}

/** Converts a whole number of minor units, such as cents for 2 `decimals`. */
export function convertMinorUnits(minorUnits: number, decimals: number): Price {
  return minorUnits * 10 ** (PRICE_DECIMALS - decimals);
}

/** Returns the price that help texts and error messages show as an example. */
export function getExamplePrice(currencyDecimals: number): Price {
  return convertMinorUnits(249, currencyDecimals);
}

export function convertToThousandths(quantity: number): bigint {
  return BigInt(Math.round(quantity * QUANTITY_SCALE));
}

export function convertFromThousandths(thousandths: bigint): number {
  return Number(thousandths) / QUANTITY_SCALE;
}

/** Rounds half away from zero, so that a shortage mirrors an overage. */
export function roundAmount(amount: Amount, decimals: number): Amount {
  const step = AMOUNT_STEPS[decimals] ?? 1n;
  if (amount % step === 0n) return amount;
  const halfStep = amount < 0n ? -step / 2n : step / 2n;
  return ((amount + halfStep) / step) * step;
}

/** Rounds half away from zero. */
export function roundPrice(price: Price, decimals: number): Price {
  const step = PRICE_STEPS[decimals] ?? 1;
  return price % step === 0 ? price : roundToInteger(price / step) * step;
}

/** Rounds to QUANTITY_DECIMALS, which also removes the binary error of a sum. */
export function roundQuantity(quantity: number): number {
  return quantity % 1 === 0
    ? quantity
    : roundToInteger(quantity * QUANTITY_SCALE) / QUANTITY_SCALE;
}

/** Rounds half away from zero. Never returns -0. */
function roundToInteger(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}

export interface AmountDigits {
  sign: '' | '-';
  integerDigits: string;
  fractionDigits: string;
}

/** Rounds to `maxDecimals`, and drops trailing zeros down to `minDecimals`. */
export function getAmountDigits(
  amount: Amount,
  minDecimals: number,
  maxDecimals: number,
): AmountDigits {
  const rounded = roundAmount(amount, maxDecimals);
  const digits = String(rounded < 0n ? -rounded : rounded).padStart(
    AMOUNT_DECIMALS + 1,
    '0',
  );
  const pointIndex = digits.length - AMOUNT_DECIMALS;
  let endIndex = pointIndex + Math.max(minDecimals, maxDecimals);
  while (endIndex > pointIndex + minDecimals && digits[endIndex - 1] === '0') {
    endIndex -= 1;
  }
  return {
    sign: rounded < 0n ? '-' : '',
    integerDigits: digits.slice(0, pointIndex),
    fractionDigits: digits.slice(pointIndex, endIndex),
  };
}
