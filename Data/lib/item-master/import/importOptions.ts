import { z } from 'zod';

/** In display order. */
export const MASTER_FIELDS = [
  'code',
  'description',
  'price',
  'department',
  'cost',
  'onHand',
  'fallbackCode',
] as const;
export type MasterField = (typeof MASTER_FIELDS)[number];

export const FIELD_LABELS: Record<MasterField, string> = {
  code: 'Code',
  description: 'Description',
  price: 'Price',
  department: 'Department',
  cost: 'Cost',
  onHand: 'On hand',
  fallbackCode: 'Code if empty',
};

/** Whether the field's column can be set to null. */
export function isOptionalField(field: MasterField): boolean {
  return field !== 'code' && field !== 'price';
}

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const DECIMAL_SEPARATOR_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Point (1,234.50)',
  ',': 'Comma (1.234,50)',
};

/** The zero-based column index of each field, or null for none. */
export type ColumnMapping = Record<MasterField, number | null>;

/** The user's overrides. An absent property is decided from the file. */
export const importOptionsSchema = z
  .object({
    columns: z.partialRecord(z.enum(MASTER_FIELDS), z.int().min(0).nullable()),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS),
    omitsCheckDigits: z.boolean(),
    hasHeader: z.boolean(),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** The options in effect: the user's overrides, and the rest as detected. */
export interface ImportChoices {
  columns: ColumnMapping;
  /** Null when the file is ambiguous and the user has to choose. */
  decimalSeparator: DecimalSeparator | null;
  omitsCheckDigits: boolean;
  hasHeader: boolean;
}
