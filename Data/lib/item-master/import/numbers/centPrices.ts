import { createMessage, type Message } from '../../../i18n/message';
import {
  type DecimalSeparator,
  parseNumber,
} from '../../../tables/parseNumber';
import { DEFAULT_CURRENCY_DECIMALS } from '../../../valuation/catalog';
import type { ImportCurrency } from '../importOptions';
import { findNamedColumns, type Table } from '../table';
import { createNumberReader } from './createNumberReader';

/** In fewer prices, a common last digit can be chance. */
const MIN_PRICE_COUNT = 10;

const CENT_PRICE_PATTERN = /^\d{2,9}9$/;
const CENT_NAME_PATTERN = /cents?$|centavos|centimos|centimes|pence/;

/** Returns how many decimals "These are cents" shifts a price by. */
export function getCentDecimals({
  decimals,
  isChosen,
}: ImportCurrency): number {
  return isChosen ? decimals : DEFAULT_CURRENCY_DECIMALS;
}

/** Whether a column's prices can be cents: none in the sample is written with decimals. */
export function hasWholePrices(
  { sampleRows }: Table,
  priceIndex: number | null,
  decimalSeparator: DecimalSeparator,
): boolean {
  if (priceIndex === null) return false;
  const readPrice = createNumberReader(
    priceIndex,
    parseNumber,
    decimalSeparator,
  );
  return sampleRows.every(
    row =>
      Number.isInteger(readPrice(row) ?? 0) &&
      !row.cells[priceIndex]?.includes(`${decimalSeparator}00`),
  );
}

/**
 * Returns a question when whole prices are probably cents: the column's name
 * says so, or most end in 9. Rupees can end in 9 too, so the user decides.
 */
export function describeCentPrices(
  table: Table,
  priceIndex: number | null,
): Message | null {
  if (priceIndex === null) return null;
  const prices = table.sampleRows
    .map(({ line, cells }) => ({ line, text: cells[priceIndex]?.trim() ?? '' }))
    .filter(({ text }) => /\d/.test(text));
  const centPrices = prices.filter(({ text }) => CENT_PRICE_PATTERN.test(text));
  const isProbable =
    findNamedColumns(table, CENT_NAME_PATTERN).includes(priceIndex) ||
    (prices.length >= MIN_PRICE_COUNT && centPrices.length * 2 > prices.length);
  const example = centPrices[0] ?? prices[0];
  return isProbable && example
    ? createMessage('masterImport.questions.centPrices', example)
    : null;
}
