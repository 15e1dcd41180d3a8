import { parseNumber, parsePrice } from '../../../tables/parseNumber';
import { convertMinorUnits } from '../../../valuation/money';
import type { ColumnMapping } from '../importOptions';
import type { SeparatorDecision } from './chooseDecimalSeparator';
import {
  createNumberReader,
  type NumberParser,
  type NumberReader,
} from './createNumberReader';
import { OTHER_SEPARATORS } from './separatorEvidence';

export interface NumberFormat {
  prices: SeparatorDecision;
  costs: SeparatorDecision;
  quantities: SeparatorDecision;
  /** The decimals of prices that are written in minor units, or else 0. */
  centDecimals: number;
  hasCentCosts: boolean;
}

/** A number has another value with the decimal separator that was not assumed. */
export class AssumedSeparatorError extends Error {
  override name = 'AssumedSeparatorError';
}

/** A reader whose separator `isAssumed` can throw an `AssumedSeparatorError`. */
export function createFieldReaders(
  columns: ColumnMapping,
  { prices, costs, quantities, centDecimals, hasCentCosts }: NumberFormat,
): Record<
  'readPrice' | 'readCost' | 'readOnHand' | 'readPackSize',
  NumberReader
> {
  const parseCents: NumberParser = (text, separator) => {
    const cents = parseNumber(text, separator);
    return cents === null
      ? null
      : Math.round(convertMinorUnits(cents, centDecimals));
  };
  const parseWholeCents: NumberParser = (text, separator) =>
    Number.isInteger(parseNumber(text, separator))
      ? parseCents(text, separator)
      : null;

  return {
    readPrice: createReader(
      columns.price,
      centDecimals > 0 ? parseWholeCents : parsePrice,
      prices,
    ),
    readCost: createReader(
      columns.cost,
      hasCentCosts ? parseCents : parsePrice,
      costs,
    ),
    readOnHand: createReader(columns.onHand, parseNumber, quantities),
    readPackSize: createReader(columns.packSize, parseNumber, quantities),
  };
}

function createReader(
  columnIndex: number | null,
  parse: NumberParser,
  { decimalSeparator, isAssumed, trustedSeparator }: SeparatorDecision,
): NumberReader {
  const otherSeparator = OTHER_SEPARATORS[decimalSeparator];

  function checkAssumption(text: string): void {
    if (
      decimalSeparator === trustedSeparator &&
      !text.includes(otherSeparator)
    ) {
      return;
    }
    const otherValue = parseNumber(text, otherSeparator);
    if (
      otherValue !== null &&
      otherValue !== parseNumber(text, decimalSeparator)
    ) {
      throw new AssumedSeparatorError(`"${text}" can be ${otherValue}`);
    }
  }

  return createNumberReader(
    columnIndex,
    parse,
    decimalSeparator,
    isAssumed ? checkAssumption : undefined,
  );
}
