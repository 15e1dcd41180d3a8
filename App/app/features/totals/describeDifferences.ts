import { formatCount, formatEntryCount } from '@shelftally/data/format/counts';
import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';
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

type ValueFormatter = (value: bigint) => string;

const PERCENT_FORMAT = new Intl.NumberFormat(undefined, {
  style: 'percent',
  maximumFractionDigits: 2,
});
/** The smallest ratio that `PERCENT_FORMAT` can show. */
const MIN_DISPLAYED_RATIO = 0.0001;

export function formatSignedValue<Value extends number | Amount | null>(
  value: Value,
  formatValue: (value: Value) => string,
): string {
  return `${Number(value) > 0 ? '+' : ''}${formatValue(value)}`;
}

/** Formats a difference and its percentage, such as `-5 (-4%)`. */
function formatDifference(
  comparison: Comparison,
  formatValue: ValueFormatter,
): string {
  const { difference, ratio } = calculateDifference(comparison);
  const text = formatSignedValue(difference, formatValue);
  return ratio === null ? text : `${text} (${formatRatio(ratio)})`;
}

function formatRatio(ratio: number): string {
  return ratio !== 0 && Math.abs(ratio) < MIN_DISPLAYED_RATIO
    ? `under ${PERCENT_FORMAT.format(MIN_DISPLAYED_RATIO)}`
    : formatSignedValue(ratio, value => PERCENT_FORMAT.format(value));
}

export function getDifferenceColor(difference: number): ColorName {
  if (difference === 0) return 'green';
  return difference < 0 ? 'red' : 'amber';
}

export interface ComparisonDescription {
  label: string;
  value: string;
  color: ColorName;
  /** The two compared figures, and how many sections they cover. */
  basis: string;
  warning: string | null;
}

/** Describes the quantity comparison, then the amount comparison, where each exists. */
export function describeComparisons({
  quantityComparison,
  amountComparison,
}: Partial<Comparisons>): ComparisonDescription[] {
  return [
    describeComparison('Quantity difference', quantityComparison, thousandths =>
      formatNumber(convertFromThousandths(thousandths)),
    ),
    describeComparison('Amount difference', amountComparison, formatAmount),
  ].filter(description => description !== null);
}

function describeComparison(
  label: string,
  comparison: Comparison | null | undefined,
  formatValue: ValueFormatter,
): ComparisonDescription | null {
  if (!comparison) return null;
  const { countedValue, referenceValue, sectionCount, unpricedEntryCount } =
    comparison;
  return {
    label,
    value: formatDifference(comparison, formatValue),
    color: getDifferenceColor(Number(countedValue - referenceValue)),
    basis: `${formatValue(countedValue)} against ${formatValue(referenceValue)} in ${formatCount(sectionCount, 'section', 'sections')}`,
    warning:
      unpricedEntryCount > 0
        ? `Incomplete: ${formatEntryCount(unpricedEntryCount)} with no price`
        : null,
  };
}
