import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Currency } from '@shelftally/data/currency/currency';
import { CURRENCY_CODES } from '@shelftally/data/currency/currencyList';
import type { Message } from '@shelftally/data/i18n/message';

import { getReview } from '../review/review';
import type { CountStore } from '../storage/CountStore';
import { previewCurrency } from '../visit/visitCurrency';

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
  server.get('/api/currency-preview', ({ query }): CurrencyPreview => ({
    totalChange: previewCurrency(
      getReview(store.state),
      currencyChoiceSchema.parse(query),
    ),
  }));
}
