import { z } from 'zod';

import { type MasterItem, masterItemSchema } from '../schema';
import { convertMinorUnits } from '../valuation/money';

/** An item as version 1 of the device storage and of the combiner directory holds it. */
export const version1ItemSchema = masterItemSchema.extend({
  priceCents: z.int().optional(),
  costCents: z.int().optional(),
});

/** Converts cents to prices. An item of the current version is unchanged. */
export function migrateMasterItem({
  priceCents,
  costCents,
  ...item
}: z.infer<typeof version1ItemSchema>): MasterItem {
  if (priceCents !== undefined) {
    item.unitPrice = convertMinorUnits(priceCents, 2);
  }
  if (costCents !== undefined) item.unitCost = convertMinorUnits(costCents, 2);
  return item;
}
