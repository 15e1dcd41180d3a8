import {
  type DecimalSeparator,
  parseNumber,
  parsePrice,
} from '../../../tables/parseNumber';
import { convertMinorUnits } from '../../../valuation/money';
import type { ColumnMapping } from '../importOptions';
import type { Table } from '../table';
import { hasCentCosts } from './centPrices';
import { OTHER_SEPARATORS } from './chooseDecimalSeparator';
import {
  createNumberReader,
  type NumberParser,
  type NumberReader,
} from './createNumberReader';
import { findColumnSeparator } from './separatorEvidence';

export interface NumberFormat {
  decimalSeparator: DecimalSeparator;
  /** Whether only the sample supports `decimalSeparator`. */
  isAssumed?: boolean;
  /** The decimals of prices that are written in minor units, or else 0. */
  centDecimals: number;
}

/** A number has another value with the decimal separator that was not assumed. */
export class AssumedSeparatorError extends Error {
  override name = 'AssumedSeparatorError';
}

/** With `format.isAssumed`, a reader can throw an `AssumedSeparatorError`. */
export function createFieldReaders(
  table: Table,
  columns: ColumnMapping,
  { decimalSeparator, isAssumed, centDecimals }: NumberFormat,
): Record<
  'readPrice' | 'readCost' | 'readOnHand' | 'readPackSize',
  NumberReader
> {
  const createReader = (
    index: number | null,
    parse: NumberParser,
  ): NumberReader =>
    createNumberReader(
      index,
      parse,
      decimalSeparator,
      isAssumed ? checkAssumption : undefined,
    );

  // A system can localize its prices and still write the quantities `0.250` and `12.000`.
  function createQuantityReader(index: number | null): NumberReader {
    const ownSeparator = findColumnSeparator(table, index);
    return ownSeparator
      ? createNumberReader(index, parseNumber, ownSeparator)
      : createReader(index, parseNumber);
  }

  function checkAssumption(text: string): void {
    const otherValue = parseNumber(text, OTHER_SEPARATORS[decimalSeparator]);
    if (
      otherValue !== null &&
      otherValue !== parseNumber(text, decimalSeparator)
    ) {
      throw new AssumedSeparatorError(`"${text}" can be ${otherValue}`);
    }
  }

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

  const isPriceInCents = centDecimals > 0;
  const isCostInCents =
    isPriceInCents && hasCentCosts(table, columns, decimalSeparator);
  return {
    readPrice: createReader(
      columns.price,
      isPriceInCents ? parseWholeCents : parsePrice,
    ),
    readCost: createReader(
      columns.cost,
      isCostInCents ? parseCents : parsePrice,
    ),
    readOnHand: createQuantityReader(columns.onHand),
    readPackSize: createQuantityReader(columns.packSize),
  };
}
