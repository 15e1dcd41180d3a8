import {
  formatEntryCount,
  formatUnitCount,
} from '@shelftally/data/format/counts';
import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';
import {
  getKnownCost,
  getPricedAmount,
  type Totals,
} from '@shelftally/data/totals/totals';

/** Adds the number of unpriced entries when they are mixed with priced ones. */
export function describeEntryCount({
  entryCount,
  unpricedEntryCount,
}: Totals): string {
  const text = formatEntryCount(entryCount);
  return unpricedEntryCount > 0 && unpricedEntryCount < entryCount
    ? `${text}, ${formatNumber(unpricedEntryCount)} n/a`
    : text;
}

export interface TotalsDescription {
  detail: string;
  figures: readonly [string, string];
}

/** The figures are the quantity and the amount at retail. */
export function describeTotals(totals: Totals): TotalsDescription {
  return {
    detail: describeEntryCount(totals),
    figures: [
      formatNumber(totals.quantity),
      formatAmount(getPricedAmount(totals)),
    ],
  };
}

/** The figures are the amounts at retail and at cost. */
export function describeCostedTotals(totals: Totals): TotalsDescription {
  const costAmount = getKnownCost(totals);
  const costNote =
    costAmount !== null && totals.uncostedEntryCount > 0
      ? `, ${formatNumber(totals.uncostedEntryCount)} with no cost`
      : '';
  return {
    detail: `${formatUnitCount(totals.quantity)} in ${describeEntryCount(totals)}${costNote}`,
    figures: [formatAmount(getPricedAmount(totals)), formatAmount(costAmount)],
  };
}

/** Describes the entries that the variance omits; undefined when it omits none. */
export function describeOmittedEntries(
  unknownEntryCount: number,
  noOnHandEntryCount: number,
): string | undefined {
  const reasons = [
    unknownEntryCount > 0 &&
      `${formatEntryCount(unknownEntryCount)} not in the item master`,
    noOnHandEntryCount > 0 &&
      `${formatEntryCount(noOnHandEntryCount)} with no book quantity`,
  ].filter(Boolean);
  return reasons.length > 0 ? `Left out: ${reasons.join(' and ')}.` : undefined;
}
