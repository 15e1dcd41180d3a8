import { z } from 'zod';

import { labelPatternListSchema } from './codes/labelPattern';
import type { Pages } from './pages';

export const MAX_QUANTITY = 9_999_999;
export const MAX_CODE_LENGTH = 64;

/** Milliseconds since the Unix epoch. */
const timestampSchema = z.int();

function createRangeSchema(min: number, max: number): z.ZodInt {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

export const locationSchema = z.object({
  area: z.string(),
  section: z.string(),
});
export type Location = z.infer<typeof locationSchema>;

export const entrySchema = locationSchema.extend({
  id: z.string(),
  code: z.string(),
  quantity: z.int(),
  unknown: z.boolean(),
  source: z.enum(['scan', 'manual', 'previous']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Entry = z.infer<typeof entrySchema>;

/** The fields of an entry that totals and exports read. */
export type CountRecord = Pick<
  Entry,
  'area' | 'section' | 'code' | 'quantity' | 'createdAt'
>;

export const rejectedScanSchema = locationSchema.extend({
  id: z.string(),
  text: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});
export type RejectedScan = z.infer<typeof rejectedScanSchema>;

export const masterItemSchema = z.object({
  code: z.string(),
  description: z.string(),
  priceCents: z.int(),
  department: z.string().optional(),
  costCents: z.int().optional(),
  /** Fractional for goods sold by weight; negative when the store oversold. */
  onHandQuantity: z.number().optional(),
});
export type MasterItem = z.infer<typeof masterItemSchema>;

/** The properties that all items of one import share. */
export const masterMetadataSchema = z.object({
  fileName: z.string(),
  importedAt: timestampSchema,
  omitsCheckDigits: z.boolean(),
  hasDepartments: z.boolean(),
  hasCosts: z.boolean(),
  hasOnHandQuantities: z.boolean(),
});
export type MasterMetadata = z.infer<typeof masterMetadataSchema>;

export interface ItemMaster {
  /** Codes are unique across all pages. */
  pages: Pages<MasterItem>;
  /** Null until the first import. */
  metadata: MasterMetadata | null;
}

export const EMPTY_ITEM_MASTER: ItemMaster = { pages: [], metadata: null };

export const settingsSchema = z
  .object({
    minQty: createRangeSchema(0, MAX_QUANTITY).default(1),
    maxQty: createRangeSchema(0, MAX_QUANTITY).default(9999),
    defaultQtyOne: z.boolean().default(true),
    expandUpcE: z.boolean().default(false),
    minLen: createRangeSchema(1, MAX_CODE_LENGTH).default(1),
    maxLen: createRangeSchema(1, MAX_CODE_LENGTH).default(20),
    validateMaster: z.boolean().default(false),
    labelPatterns: labelPatternListSchema.default([]),
    wifiHost: z.string().nullable().default(null),
    wifiPort: createRangeSchema(1, 65_535).nullable().default(null),
    currentArea: z.string().default(''),
    currentSection: z.string().default(''),
  })
  .refine(({ minQty, maxQty }) => minQty <= maxQty, {
    error: 'Minimum quantity cannot be more than maximum quantity',
  })
  .refine(({ minLen, maxLen }) => minLen <= maxLen, {
    error: 'Minimum length cannot be more than maximum length',
  });
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const licenceSchema = z.object({
  deviceId: z.string(),
  state: z.enum(['trial', 'unlocked']),
  token: z.string().optional(),
  unlockedAt: timestampSchema.optional(),
});
export type Licence = z.infer<typeof licenceSchema>;

/** Another count's figures for one section, to compare this count with. */
export const sectionReferenceSchema = locationSchema.extend({
  referenceQuantity: z.int().nullable(),
  referenceAmountCents: z.int().nullable(),
});
export type SectionReference = z.infer<typeof sectionReferenceSchema>;
