import type { Table } from './table';

/** In fewer prices, a common last digit can be chance. */
const MIN_PRICE_COUNT = 10;

const INTEGER_PATTERN = /^-?\d+$/;
const CENT_PRICE_PATTERN = /^\d{2,9}9$/;

/**
 * Some systems write 2.49 as `249`. Returns a message when all prices are bare
 * integers and most end in 9, as cents do. Rupees can too, so the user decides.
 */
export function describeCentPrices(
  { sampleRows }: Table,
  priceIndex: number | null,
): string | null {
  if (priceIndex === null) return null;
  const prices = sampleRows
    .map(({ line, cells }) => ({ line, text: cells[priceIndex]?.trim() ?? '' }))
    .filter(({ text }) => /\d/.test(text));
  if (prices.length < MIN_PRICE_COUNT) return null;
  if (!prices.every(({ text }) => INTEGER_PATTERN.test(text))) return null;

  const centPrices = prices.filter(({ text }) => CENT_PRICE_PATTERN.test(text));
  const [example] = centPrices;
  if (!example || centPrices.length * 2 <= prices.length) return null;
  return `"${example.text}" on line ${example.line} can be a whole price or a price in cents. If it is in cents, save the file again with decimals in the prices. Otherwise choose either decimal separator.`;
}
