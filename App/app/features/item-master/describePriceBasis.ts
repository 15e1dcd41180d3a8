import type { Localizer } from '@shelftally/data/i18n/localizer';

/** Returns the caption under a price, such as "each" or "per kg". */
export function describePriceBasis(
  unit: string | null,
  { t }: Localizer,
): string {
  return unit
    ? t('itemMaster.row.perUnit', { unit })
    : t('itemMaster.row.each');
}
