import { z } from 'zod';

import { DEFAULT_CURRENCY_DECIMALS } from '../valuation/catalog';

// ISO 4217's minor units. Intl's differ between versions, and a device and the combiner must agree.
const NO_DECIMALS =
  /BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF/;
const THREE_DECIMALS = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;

export const currencySchema = z.object({
  /** An ISO 4217 code. */
  code: z.string().regex(/^[A-Z]{3}$/),
  /** False when it was guessed from the region. */
  isChosen: z.boolean(),
});
export type Currency = z.infer<typeof currencySchema>;

/** `currency` is null for a count that was stored without one, which is in cents. */
export function getCurrencyDecimals(currency: Currency | null): number {
  const code = currency?.code ?? '';
  if (NO_DECIMALS.test(code)) return 0;
  return THREE_DECIMALS.test(code) ? 3 : DEFAULT_CURRENCY_DECIMALS;
}
