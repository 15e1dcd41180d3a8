import { matchColumnName, type NamedField } from './columnNames';
import type { ColumnMapping, ImportOptions } from './importOptions';
import { isNumeric } from './parsePrice';
import { isBlankCell } from './readRows';
import type { Table } from './table';

const POSITIONAL_FIELDS = ['code', 'description', 'price'] as const;
const NAMED_FIELDS = [
  ...POSITIONAL_FIELDS,
  'department',
  'cost',
  'onHand',
] as const;

/** Maps each field to a column: by override, then by name, then by position. */
export function chooseColumns(
  table: Table,
  overrides: ImportOptions['columns'] = {},
): ColumnMapping {
  const columns: ColumnMapping = {
    code: overrides.code ?? null,
    description: overrides.description ?? null,
    price: overrides.price ?? null,
    department: overrides.department ?? null,
    cost: overrides.cost ?? null,
    onHand: overrides.onHand ?? null,
    fallbackCode: overrides.fallbackCode ?? null,
  };
  const assignColumn = (
    field: keyof ColumnMapping,
    indexes: number[],
  ): void => {
    if (overrides[field] !== undefined) return;
    const usedIndexes = Object.values(columns);
    columns[field] ??=
      indexes.find(index => !usedIndexes.includes(index)) ?? null;
  };

  for (const field of NAMED_FIELDS) {
    assignColumn(field, rankColumns(table, field));
  }
  // Stores leave the barcode empty for goods that they label with the SKU.
  if (overrides.code === undefined) {
    assignColumn('fallbackCode', rankColumns(table, 'code'));
  }

  const matches = (table.header?.cells ?? []).map(matchColumnName);
  const hasKnownNames = POSITIONAL_FIELDS.some(field =>
    matches.some(match => match?.field === field),
  );
  for (const [index, field] of POSITIONAL_FIELDS.entries()) {
    // The third of `UPC,Name,Weight` is numeric, and yet no price.
    if (field === 'price' && (hasKnownNames || matches[index])) continue;
    const isOtherField =
      matches[index] && matches[index].field !== 'description';
    if (
      !isOtherField &&
      (table.header ? countValues(table, index) > 0 : index < table.columnCount)
    ) {
      assignColumn(field, [index]);
    }
  }
  return columns;
}

/** Returns the indexes of the non-empty columns named for `field`, best first. */
function rankColumns(table: Table, field: NamedField): number[] {
  const candidates = (table.header?.cells ?? []).flatMap((name, index) => {
    const match = matchColumnName(name);
    // "In stock?" holds a flag, not a quantity.
    if (match?.field !== field || name.trim().endsWith('?')) return [];
    const valueCount = countValues(table, index);
    const isUsable =
      field === 'cost' || field === 'onHand'
        ? table.sampleRows.some(row => isNumeric(row.cells[index] ?? ''))
        : valueCount > 0;
    return isUsable ? [{ index, rank: match.rank, valueCount }] : [];
  });
  return candidates
    .sort((a, b) => a.rank - b.rank || b.valueCount - a.valueCount)
    .map(candidate => candidate.index);
}

function countValues(table: Table, columnIndex: number): number {
  return table.sampleRows.filter(row => !isBlankCell(row.cells[columnIndex]))
    .length;
}
