import { z } from 'zod';

import { chooseColumns } from './columns/chooseColumns';
import { isColumnUsable } from './columns/rankColumns';
import {
  type ColumnChoices,
  columnChoicesSchema,
  MASTER_FIELDS,
  type MasterField,
} from './importOptions';
import type { Table } from './table';

/** The columns that the user chose for files with one exact header. */
export const columnLayoutSchema = z.object({
  headerHash: z.int(),
  columns: columnChoicesSchema,
});
export type ColumnLayout = z.infer<typeof columnLayoutSchema>;

const MAX_LAYOUT_COUNT = 20;

// Stored layouts depend on these values. Their product is a safe integer.
const HASH_BASE = 65_599;
const HASH_MODULUS = 2 ** 35 - 31;

/** Returns `layouts` with `layout` first, as the most recently used. */
export function addColumnLayout(
  layouts: readonly ColumnLayout[],
  layout: ColumnLayout,
): ColumnLayout[] {
  const otherLayouts = layouts.filter(
    ({ headerHash }) => headerHash !== layout.headerHash,
  );
  return Object.keys(layout.columns).length === 0
    ? otherLayouts
    : [layout, ...otherLayouts].slice(0, MAX_LAYOUT_COUNT);
}

/** Completes `overrides` with the remembered columns that still fit the table's values. */
export function applyColumnLayouts(
  table: Table,
  layouts: readonly ColumnLayout[],
  overrides: ColumnChoices = {},
): { layout: ColumnLayout | null; rememberedFields: MasterField[] } {
  if (!table.header) return { layout: null, rememberedFields: [] };
  const headerHash = hashHeader(table.header.cells);
  const storedColumns =
    layouts.find(layout => layout.headerHash === headerHash)?.columns ?? {};

  const rememberedFields = MASTER_FIELDS.filter(field => {
    const index = storedColumns[field];
    if (index === undefined || overrides[field] !== undefined) return false;
    if (index !== null) return isColumnUsable(table, field, index);
    // "No price" can have been the answer for a price column that was empty.
    return field !== 'price' || chooseColumns(table).price === undefined;
  });
  const columns = { ...overrides };
  for (const field of rememberedFields) columns[field] = storedColumns[field];
  return { layout: { headerHash, columns }, rememberedFields };
}

function hashHeader(names: string[]): number {
  const text = names
    .map(name => name.trim())
    .join('\n')
    .trimEnd();
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
