// The fields that both the workbook and the report derive from a `ReportModel`.

import type { Localizer } from '../i18n/localizer';
import { createMessage, type DisplayText, type Message } from '../i18n/message';
import type { Location } from '../schema';
import type { Catalog } from '../valuation/catalog';
import type { Product } from '../valuation/findProduct';
import { convertToPrice, type Price } from '../valuation/money';
import { valueProduct } from '../valuation/valueEntry';
import type { ReportModel } from './reportModel';

export interface ReportDetail {
  label: string;
  value: string;
}

export function listReportDetails(
  { settings, valuedAt, firstCountedAt, lastCountedAt }: ReportModel,
  { t, formatDate }: Localizer,
): ReportDetail[] {
  return [
    { label: t('report.details.storeName'), value: settings.storeName },
    { label: t('report.details.companyName'), value: settings.companyName },
    { label: t('report.details.valuationDate'), value: formatDate(valuedAt) },
    {
      label: t('report.details.countingPeriod'),
      value: t('report.timeRange', {
        start: firstCountedAt,
        end: lastCountedAt,
      }),
    },
  ];
}

/** Returns null when the model has the whole count. */
export function describeTrialLimit({
  totals,
  omittedEntryCount,
}: ReportModel): Message | null {
  if (omittedEntryCount === 0) return null;
  return createMessage('report.trialNotice', {
    includedCount: totals.entryCount,
    entryCount: totals.entryCount + omittedEntryCount,
  });
}

/** The records of a summarized upload have no area. */
export function describeArea({ area }: Location): DisplayText {
  return area || createMessage('common.noSection');
}

/** A scale label's quantity is a number of packages, not of the item's unit. */
export function getQuantityUnit({ source, item }: Product): string {
  return source === 'scaleLabel' ? '' : (item?.unit ?? '');
}

export function calculateUnitCost(
  catalog: Catalog,
  product: Product,
): Price | null {
  const { costAmount } = valueProduct(catalog, product, 1);
  return costAmount === null ? null : convertToPrice(costAmount);
}
