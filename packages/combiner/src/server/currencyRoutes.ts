import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Currency } from '@shelftally/data/currency/currency';
import { CURRENCY_CODES } from '@shelftally/data/currency/currencyList';
import { describeTotalChange } from '@shelftally/data/currency/describeTotalChange';
import type { Message } from '@shelftally/data/i18n/message';

import { getReview } from '../review/review';
import type { CountStore } from '../storage/CountStore';
import { runInBatches } from './runInBatches';

export const currencyChoiceSchema = z
  .object({ code: z.enum(CURRENCY_CODES) })
  .transform(({ code }): Currency => ({ code, isChosen: true }));

export interface CurrencyPreview {
  totalChange: Message | null;
}

export function addCurrencyRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  server.get(
    '/api/currency-preview',
    async ({ query }): Promise<CurrencyPreview> => ({
      totalChange: await previewCurrency(
        store,
        currencyChoiceSchema.parse(query),
      ),
    }),
  );
}

/** Resolves to how `currency` would change the visit's total, or to null when it stays. */
export function previewCurrency(
  store: CountStore,
  currency: Currency,
): Promise<Message | null> {
  const { count, catalog } = getReview(store.state);
  return runInBatches(describeTotalChange(count.pages, catalog, currency));
}
