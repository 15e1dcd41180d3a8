import type { Localizer } from '@shelftally/data/i18n/localizer';
import type { OmittedEntryCounts } from '@shelftally/data/reconciliation/variance';
import {
  getKnownCost,
  getPricedAmount,
  type Totals,
} from '@shelftally/data/totals/totals';

export interface TotalsDescription {
  detail: string;
  figures: readonly [string, string];
}

/** Adds the number of unpriced entries when they are mixed with priced ones. */
export function describeEntryCount(
  { entryCount, unpricedEntryCount }: Totals,
  { t }: Localizer,
): string {
  return joinPhrases(
    t('common.entryCount', { count: entryCount }),
    unpricedEntryCount > 0 &&
      unpricedEntryCount < entryCount &&
      t('totals.unpricedCount', { entryCount: unpricedEntryCount }),
  );
}

/** The figures are the quantity and the amount at retail. */
export function describeTotals(
  totals: Totals,
  localizer: Localizer,
): TotalsDescription {
  return {
    detail: describeEntryCount(totals, localizer),
    figures: [
      localizer.formatNumber(totals.quantity),
      localizer.formatAmount(getPricedAmount(totals)),
    ],
  };
}

/** The figures are the amounts at retail and at cost. */
export function describeCostedTotals(
  totals: Totals,
  localizer: Localizer,
): TotalsDescription {
  const { t, formatAmount } = localizer;
  const costAmount = getKnownCost(totals);
  return {
    detail: joinPhrases(
      t('common.unitCount', { count: totals.quantity }),
      describeEntryCount(totals, localizer),
      costAmount !== null &&
        totals.uncostedEntryCount > 0 &&
        t('totals.uncostedCount', { entryCount: totals.uncostedEntryCount }),
    ),
    figures: [formatAmount(getPricedAmount(totals)), formatAmount(costAmount)],
  };
}

/** Returns one line for each reason why the variance omits entries. */
export function describeOmittedEntries(
  omitted: OmittedEntryCounts,
  { t }: Localizer,
): string {
  return (
    [
      ['totals.variance.omittedUnknown', omitted.unknownEntryCount],
      ['totals.variance.omittedNoBook', omitted.noOnHandEntryCount],
      ['totals.variance.omittedPriceLines', omitted.priceLineEntryCount],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join('\n');
}

function joinPhrases(...phrases: (string | false)[]): string {
  return phrases.filter(Boolean).join(', ');
}
