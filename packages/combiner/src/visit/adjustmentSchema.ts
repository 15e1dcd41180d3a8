import { z } from 'zod';

import { addedItemSchema, locationSchema } from '@shelftally/data/schema';

const logFieldsSchema = z.object({
  id: z.string(),
  /** Shared by the successive adjustments of one entry, section or code. The latest applies. */
  subjectId: z.string(),
  createdAt: z.int(),
  reason: z.string(),
  isUndone: z.boolean(),
});

/** An entry as its device sent it. An upload has no entry IDs, so `code` and `createdAt` serve. */
const entryTargetSchema = locationSchema.extend({
  deviceId: z.string(),
  code: z.string(),
  createdAt: z.int(),
});

const entryAdjustmentSchema = logFieldsSchema.extend({
  kind: z.literal('entry'),
  target: entryTargetSchema.extend({
    /** Null when the device deleted the entry and the leader kept it. */
    quantity: z.number().nullable(),
  }),
  /** Null removes the entry. */
  newQuantity: z.number().nullable(),
});
export type EntryAdjustment = z.infer<typeof entryAdjustmentSchema>;

const sectionAdjustmentSchema = logFieldsSchema.extend({
  kind: z.literal('section'),
  /** One device's count of a section, identified by its earliest entry. */
  target: entryTargetSchema.extend({
    lastCountedAt: z.int(),
    digest: z.string(),
  }),
  /** Null removes the entries. */
  newLocation: locationSchema.nullable(),
  /** True once the leader has agreed to add it to another count of `newLocation`. */
  isMerged: z.boolean(),
});
export type SectionAdjustment = z.infer<typeof sectionAdjustmentSchema>;

const priceAdjustmentSchema = logFieldsSchema.extend({
  kind: z.literal('price'),
  item: addedItemSchema.required({ unitPrice: true }),
});
export type PriceAdjustment = z.infer<typeof priceAdjustmentSchema>;

/** A leader's correction. It changes the combined count, never an upload. */
export const adjustmentSchema = z.discriminatedUnion('kind', [
  entryAdjustmentSchema,
  sectionAdjustmentSchema,
  priceAdjustmentSchema,
]);
export type Adjustment = z.infer<typeof adjustmentSchema>;
export type AdjustmentLogFields = z.infer<typeof logFieldsSchema>;
