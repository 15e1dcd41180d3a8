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
    /** Several sheets load as one table. */
    sheetIndexes: z.array(z.int().min(0)),
    hasHeader: z.boolean(),
    columns: columnChoicesSchema,
    decimalSeparator: z.enum(DECIMAL_SEPARATORS),
    /** The decimal separator of the on-hand quantities and the pack sizes. */
    quantitySeparator: z.enum(DECIMAL_SEPARATORS),
    hasCentPrices: z.boolean(),
    hasCentCosts: z.boolean(),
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

/** An item with no department then takes its sheet's name. */
export function hasSeveralSheets({
  sheetIndexes = [],
}: ImportOptions): boolean {
  return sheetIndexes.length > 1;
}

/** Applies `changes`, and drops the answers about a sheet or column that they replace. */
export function mergeImportOptions(
  options: ImportOptions,
  changes: ImportOptions,
): ImportOptions {
  if (changes.sheetIndexes !== undefined) return changes;
  const { price, cost, onHand } = changes.columns ?? {};
  const keptOptions = { ...options };
  if (price !== undefined) {
    delete keptOptions.decimalSeparator;
    delete keptOptions.hasCentPrices;
  }
  if (cost !== undefined) delete keptOptions.hasCentCosts;
  if (onHand !== undefined) delete keptOptions.quantitySeparator;
  return {
    ...keptOptions,
    ...changes,
    columns: { ...options.columns, ...changes.columns },
  };
}
