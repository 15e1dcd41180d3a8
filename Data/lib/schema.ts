import { z } from 'zod';

import { labelPatternListSchema } from './codes/labelPattern';
import { currencySchema } from './currency/currency';
import { encodeSchemaMessage } from './i18n/schemaMessages';
import type { Pages } from './pages';

export const MAX_QUANTITY = 9_999_999;
export const MAX_CODE_LENGTH = 64;

/** Milliseconds since the Unix epoch. */
const timestampSchema = z.int();

function createRangeSchema(min: number, max: number): z.ZodInt {
  const error = encodeSchemaMessage('common.wholeNumberRange', { min, max });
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
  quantity: z.number(),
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

export const masterItemSchema = z.object({
  code: z.string(),
  description: z.string(),
  /** A `Price`, as is `unitCost`. Absent when the item has none. */
  unitPrice: z.int().optional(),
  department: z.string().optional(),
  unitCost: z.int().optional(),
  /** Fractional for goods sold by weight; negative when the store oversold. */
  onHandQuantity: z.number().optional(),
  /** What the item is counted in, such as kg. */
  unit: z.string().optional(),
  /** The item's other barcodes and SKUs. */
  alternateCodes: z.array(z.string()).optional(),
  /** Set for a carton. `baseCode` is the `code` of an item that is not a pack. */
  pack: z.object({ baseCode: z.string(), size: z.number() }).optional(),
});
export type MasterItem = z.infer<typeof masterItemSchema>;

/** An item that the user described because the master lacks it. It belongs to the count. */
export const addedItemSchema = masterItemSchema.pick({
  code: true,
  description: true,
  unitPrice: true,
  department: true,
});
export type AddedItem = z.infer<typeof addedItemSchema>;

export const MAX_DEPARTMENT_NUMBER = 9999;

export const departmentSchema = z.object({
  number: z.int().min(0).max(MAX_DEPARTMENT_NUMBER),
  name: z.string().min(1),
  /** Hundredths of a percent of the retail amount. It gives the cost of what has none. */
  marginBasisPoints: z.int().min(0).max(10_000).optional(),
});
export type Department = z.infer<typeof departmentSchema>;

/** The properties that all items of one import share. */
export const masterMetadataSchema = z.object({
  fileName: z.string(),
  importedAt: timestampSchema,
  omitsCheckDigits: z.boolean(),
  hasDepartments: z.boolean(),
  hasCosts: z.boolean(),
  hasOnHandQuantities: z.boolean(),
  /** Set on a device for a master that it received from a combiner. */
  receivedVersion: z.string().optional(),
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
    allowDecimalQuantities: z.boolean().default(false),
    playSavedTone: z.boolean().default(true),
    labelPatterns: labelPatternListSchema.default([]),
    departments: z.array(departmentSchema).default([]),
    /** Null until it is guessed or chosen. It is guessed only while the count is empty. */
    currency: currencySchema.nullable().default(null),
    wifiHost: z.string().nullable().default(null),
    wifiPort: createRangeSchema(1, 65_535).nullable().default(null),
    currentArea: z.string().default(''),
    currentSection: z.string().default(''),
  })
  .refine(({ minQty, maxQty }) => minQty <= maxQty, {
    error: encodeSchemaMessage('common.minQtyAboveMax'),
  })
  .refine(({ minLen, maxLen }) => minLen <= maxLen, {
    error: encodeSchemaMessage('common.minLenAboveMax'),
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
  referenceQuantity: z.number().nullable(),
  /** In the ten-thousandths of a `Price`. */
  referenceAmount: z.int().nullable(),
});
export type SectionReference = z.infer<typeof sectionReferenceSchema>;
