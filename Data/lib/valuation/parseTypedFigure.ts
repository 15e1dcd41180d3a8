import { createMessage, type Message } from '../i18n/message';
import { parseNumber } from '../tables/parseNumber';
import {
  getExamplePrice,
  type Price,
  PRICE_DECIMALS,
  QUANTITY_DECIMALS,
  roundPrice,
} from './money';

export interface FigureFormat {
  decimalSeparator: string;
  currencyDecimals: number;
  allowDecimalQuantities: boolean;
}

/** `value` is null for blank text. */
export type ParsedFigure = { value: number | null } | { error: Message };

const EXAMPLE_QUANTITY = 1234.5;
const EXAMPLE_AMOUNT: Price = 12_345_000;
const GROUP_LENGTH = 3;

/** Parses a total quantity, which can be grouped as the screen prints it. */
export function parseTypedQuantity(
  text: string,
  { decimalSeparator, allowDecimalQuantities }: FigureFormat,
): ParsedFigure {
  if (text.trim() === '') return { value: null };
  const maxDecimals = allowDecimalQuantities ? QUANTITY_DECIMALS : 0;
  const [value] = listReadings(text, decimalSeparator, maxDecimals);
  if (value !== undefined && value >= 0) return { value };
  return {
    error: allowDecimalQuantities
      ? createMessage('totals.figureErrors.decimalQuantity', {
          example: EXAMPLE_QUANTITY,
        })
      : createMessage('totals.figureErrors.wholeQuantity', {
          example: Math.floor(EXAMPLE_QUANTITY),
        }),
  };
}

/** Parses an amount of money, and returns it as a `Price`. */
export function parseTypedAmount(
  text: string,
  format: FigureFormat,
): ParsedFigure {
  return (
    parseMoney(text, format) ?? {
      error: createMessage('totals.figureErrors.amount', {
        example: roundPrice(EXAMPLE_AMOUNT, format.currencyDecimals),
      }),
    }
  );
}

/** Like `parseTypedAmount`, but rejects a negative value. */
export function parseTypedPrice(
  text: string,
  format: FigureFormat,
): ParsedFigure {
  const figure = parseMoney(text, format);
  return figure && !('value' in figure && Number(figure.value) < 0)
    ? figure
    : { error: createPriceError(format) };
}

export function createPriceError({ currencyDecimals }: FigureFormat): Message {
  return createMessage('totals.figureErrors.price', {
    example: getExamplePrice(currencyDecimals),
  });
}

/** Returns null when `text` is not a number with the currency's decimals. */
function parseMoney(
  text: string,
  { decimalSeparator, currencyDecimals }: FigureFormat,
): ParsedFigure | null {
  if (text.trim() === '') return { value: null };
  const [value, otherValue] = listReadings(
    text,
    decimalSeparator,
    currencyDecimals,
  );
  if (value === undefined) return null;

  // The screen prints all three decimals of such a currency, so it never prints 1,350.
  if (
    currencyDecimals === GROUP_LENGTH &&
    otherValue !== undefined &&
    Math.abs(otherValue) < Math.abs(value)
  ) {
    return {
      error: createMessage('totals.figureErrors.ambiguous', {
        text: text.trim(),
        first: scaleToPrice(otherValue),
        second: scaleToPrice(value),
      }),
    };
  }
  return { value: scaleToPrice(value) };
}

/**
 * Returns the value of `text` with the region's decimal separator, then with the
 * other one, where each is valid. Returns none when the first has too many decimals.
 */
function listReadings(
  text: string,
  decimalSeparator: string,
  maxDecimals: number,
): number[] {
  const separators =
    decimalSeparator === ',' ? ([',', '.'] as const) : (['.', ','] as const);
  const readings = separators.flatMap(separator => {
    const value = parseNumber(text, separator);
    // Trailing zeros count, so that 1.000 is never taken for a whole 1.
    const fractionDigits = text.split(separator)[1]?.match(/^\d*/)?.[0] ?? '';
    return value === null ? [] : { value, decimalCount: fractionDigits.length };
  });
  return (readings[0]?.decimalCount ?? 0) > maxDecimals
    ? []
    : readings.map(({ value }) => value);
}

function scaleToPrice(value: number): Price {
  return Math.round(value * 10 ** PRICE_DECIMALS);
}
