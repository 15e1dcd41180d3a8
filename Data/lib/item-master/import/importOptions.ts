import { z } from 'zod';

import { TEXT_ENCODINGS } from '../../tables/decodeText';
import { DECIMAL_SEPARATORS } from '../../tables/parseNumber';

/** In display order. */
export const MASTER_FIELDS = [
  'code',
  'description',
  'price',
  'department',
  'cost',
  'onHand',
  'unit',
  'fallbackCode',
  'baseItem',
  'packSize',
] as const;
export type MasterField = (typeof MASTER_FIELDS)[number];

/** The zero-based column index of each field, or null for none. */
export type ColumnMapping = Record<MasterField, number | null> & {
  code: number;
};

/** A `ColumnMapping` in which an absent field is undecided. */
export const columnChoicesSchema = z.partialRecord(
  z.enum(MASTER_FIELDS),
  z.int().min(0).nullable(),
);
export type ColumnChoices = z.infer<typeof columnChoicesSchema>;

/** The user's answers and overrides. An absent property is decided from the file, or asked. */
export const importOptionsSchema = z
  .object({
    encoding: z.enum(TEXT_ENCODINGS),
    sheetIndex: z.int().min(0),
    hasHeader: z.boolean(),
    columns: columnChoicesSchema,
    decimalSeparator: z.enum(DECIMAL_SEPARATORS),
    hasCentPrices: z.boolean(),
    /** Whether the on-hand quantities of a repeated code are summed. */
    addsRepeatedStock: z.boolean(),
    /** Whether a pack keeps an on-hand quantity that may repeat its base item's. */
    addsPackStock: z.boolean(),
    omitsCheckDigits: z.boolean(),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** An option other than a column, whose value the importer can ask for. */
export type FileOptionName = Exclude<
  keyof ImportOptions,
  'columns' | 'hasHeader' | 'omitsCheckDigits'
>;
export type OptionName = FileOptionName | MasterField;

export interface ImportCurrency {
  decimals: number;
  /** False when it was guessed from the region. It can then only add a question. */
  isChosen: boolean;
}

/** Applies `changes`, and drops the answers about a sheet or price column that they replace. */
export function mergeImportOptions(
  options: ImportOptions,
  changes: ImportOptions,
): ImportOptions {
  if (changes.sheetIndex !== undefined) return changes;
  const { decimalSeparator, hasCentPrices, ...otherOptions } = options;
  return {
    ...(changes.columns?.price === undefined ? options : otherOptions),
    ...changes,
    columns: { ...options.columns, ...changes.columns },
  };
}
