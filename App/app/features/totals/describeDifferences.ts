import type { Localizer } from '@shelftally/data/i18n/localizer';
import {
  calculateDifference,
  type Comparison,
  type Comparisons,
} from '@shelftally/data/reconciliation/compareSections';
import {
  type Amount,
  convertFromThousandths,
} from '@shelftally/data/valuation/money';

import type { ColorName } from '@app/theme/colors';

/** The smallest ratio that `formatPercent` can show. */
const MIN_DISPLAYED_RATIO = 0.0001;

export function formatSignedValue<Value extends number | Amount | null>(
  value: Value,
  formatValue: (value: Value) => string,
): string {
  return `${Number(value) > 0 ? '+' : ''}${formatValue(value)}`;
}

export function getDifferenceColor(difference: number): ColorName {
  if (difference === 0) return 'green';
  return difference < 0 ? 'red' : 'amber';
}

type ComparedFigure = 'quantity' | 'amount';

export interface ComparisonDescription {
  figure: ComparedFigure;
  label: string;
  value: string;
  color: ColorName;
  /** The two compared figures, and how many sections they cover. */
  basis: string;
  warning: string | null;
}

/** Describes the quantity comparison, then the amount comparison, where each exists. */
export function describeComparisons(
  { quantityComparison, amountComparison }: Partial<Comparisons>,
  localizer: Localizer,
): ComparisonDescription[] {
  return [
    quantityComparison
      ? describeComparison('quantity', quantityComparison, localizer)
      : [],
    amountComparison
      ? describeComparison('amount', amountComparison, localizer)
      : [],
  ].flat();
}

function describeComparison(
  figure: ComparedFigure,
  comparison: Comparison,
  localizer: Localizer,
): ComparisonDescription {
  const { t, formatAmount, formatNumber } = localizer;
  const { countedValue, referenceValue, sectionCount, unpricedEntryCount } =
    comparison;
  const { difference, ratio } = calculateDifference(comparison);
  const formatValue = (value: bigint): string =>
    figure === 'amount'
      ? formatAmount(value)
      : formatNumber(convertFromThousandths(value));
  return {
    figure,
    label: t(`totals.comparison.${figure}`),
    value: appendRatio(
      formatSignedValue(difference, formatValue),
      ratio,
      localizer,
    ),
    color: getDifferenceColor(Number(difference)),
    basis: t('totals.comparison.basis', {
      counted: formatValue(countedValue),
      reference: formatValue(referenceValue),
      count: sectionCount,
    }),
    warning:
      unpricedEntryCount > 0
        ? t('totals.comparison.incomplete', { count: unpricedEntryCount })
        : null,
  };
}

/** Formats a difference and its percentage, such as `-5 (-4%)`. */
function appendRatio(
  difference: string,
  ratio: number | null,
  { t, formatPercent }: Localizer,
): string {
  if (ratio === null) return difference;
  return ratio !== 0 && Math.abs(ratio) < MIN_DISPLAYED_RATIO
    ? t('totals.comparison.withTinyRatio', {
        difference,
        ratio: MIN_DISPLAYED_RATIO,
      })
    : t('totals.comparison.withRatio', {
        difference,
        ratio: formatSignedValue(ratio, formatPercent),
      });
}
