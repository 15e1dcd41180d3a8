import type { BatchJob } from '../batchJob';
import { createMessage, type Message } from '../i18n/message';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import { calculateTotals } from '../totals/totals';
import type { Catalog } from '../valuation/catalog';
import { convertToPrice } from '../valuation/money';
import type { Currency } from './currency';
import { getCurrencyRules } from './currencyRules';

/** Returns how `currency` would change the retail total of `pages`, or null when it is unchanged. */
export function* describeTotalChange(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  currency: Currency,
): BatchJob<Message | null> {
  const newCatalog = {
    ...catalog,
    ...getCurrencyRules(currency, catalog.master.pages),
  };
  if (
    newCatalog.currencyDecimals === catalog.currencyDecimals &&
    newCatalog.labelDecimals === catalog.labelDecimals
  ) {
    return null;
  }

  let oldTotal = 0n;
  let newTotal = 0n;
  for (const [pageIndex, page] of pages.entries()) {
    oldTotal += calculateTotals(page, catalog).retailAmount;
    newTotal += calculateTotals(page, newCatalog).retailAmount;
    yield (pageIndex + 1) / pages.length;
  }
  return oldTotal === newTotal
    ? null
    : createMessage('region.currency.totalChanges', {
        code: currency.code,
        oldTotal: convertToPrice(oldTotal),
        newTotal: convertToPrice(newTotal),
      });
}
