import { z } from 'zod';

import { locationSchema, type SectionReference } from '@shelftally/data/schema';
import { convertMinorUnits } from '@shelftally/data/valuation/money';

import { readSlice } from '@app/redux/persistence/readSlice';
import type { KeyValueStore } from '@app/services/KeyValueStore';

const version1ReferenceSchema = locationSchema
  .extend({
    referenceQuantity: z.int().nullable(),
    referenceAmountCents: z.int().nullable(),
  })
  .transform(
    ({ referenceAmountCents: cents, ...reference }): SectionReference => ({
      ...reference,
      referenceAmount: cents === null ? null : convertMinorUnits(cents, 2),
    }),
  );

const version1ReferencesSchema = z.object({
  sections: z.array(version1ReferenceSchema).default([]),
});

/** Storage version 1 held the reference figures in a slice of their own. */
export async function migrateInventoryFields(
  fields: object,
  keyValueStore: KeyValueStore,
): Promise<object> {
  const { state } = await readSlice(keyValueStore, 'references', {
    fieldsSchema: version1ReferencesSchema,
  });
  return { ...fields, references: state.sections ?? [] };
}
