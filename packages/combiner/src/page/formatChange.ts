import type { Localizer } from '@shelftally/data/i18n/localizer';
import type { Amount } from '@shelftally/data/valuation/money';

/** Formats a difference, with a plus sign for an increase. */
export function formatAmountChange(
  amount: Amount | null,
  { formatAmount }: Localizer,
): string {
  return `${amount !== null && amount > 0n ? '+' : ''}${formatAmount(amount)}`;
}

export function formatQuantityChange(
  quantity: number,
  { formatNumber }: Localizer,
): string {
  return `${quantity > 0 ? '+' : ''}${formatNumber(quantity)}`;
}
