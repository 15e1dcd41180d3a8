import { isBlankCell } from './cleanCell';
import { matchColumnName, type NamedField } from './columnNames';
import type {
  ColumnMapping,
  ImportOptions,
  MasterField,
} from './importOptions';
import { isNumberText } from './parsePrice';
import type { Table } from './table';

const MAIN_FIELDS = ['code', 'description', 'price'] as const;
const NAMED_FIELDS = [...MAIN_FIELDS, 'department', 'cost', 'onHand'] as const;

const ZERO_PATTERN = /^\D*0+(?:[.,]0+)?\D*$/;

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
  const assignColumn = (field: MasterField, candidates: number[]): void => {
    if (overrides[field] !== undefined) return;
    const usedIndexes = Object.values(columns);
    columns[field] ??=
      candidates.find(
        index => index < table.columnCount && !usedIndexes.includes(index),
      ) ?? null;
  };

  for (const field of NAMED_FIELDS) {
    assignColumn(field, rankColumns(table, field));
  }
  // Stores leave the barcode empty for goods that they label with the SKU.
  if (overrides.code === undefined) {
    assignColumn('fallbackCode', rankColumns(table, 'code'));
  }

  const names = table.header?.cells ?? [];
  const fields = names.map(name => matchColumnName(name)?.field);
  if (MAIN_FIELDS.some(field => fields.includes(field))) {
    // No price is guessed here: the third of `UPC,Name,Weight` is numeric too.
    assignColumn('code', findIdentifierColumns(table));
    if (!fields[1] && getValues(table, 1).some(text => !isNumberText(text))) {
      assignColumn('description', [1]);
    }
  } else {
    for (const [index, field] of MAIN_FIELDS.entries()) {
      if (!fields[index]) assignColumn(field, [index]);
    }
  }
  return columns;
}

/** Returns the indexes of the non-empty columns named for `field`, best first. */
function rankColumns(table: Table, field: NamedField): number[] {
  const candidates = (table.header?.cells ?? []).flatMap((name, index) => {
    const match = matchColumnName(name);
    if (match?.field !== field || match.isExcluded) return [];
    const values = getValues(table, index);
    const isUsable =
      field === 'cost' || field === 'onHand'
        ? values.some(isNumberText)
        : values.length > 0;
    // Some systems export an unused price column as zeros.
    const isUnused =
      field === 'price' && values.every(value => ZERO_PATTERN.test(value));
    const rank = isUnused ? Number.MAX_SAFE_INTEGER : match.rank;
    return isUsable ? { index, rank, valueCount: values.length } : [];
  });
  return candidates
    .sort(
      (first, second) =>
        first.rank - second.rank || second.valueCount - first.valueCount,
    )
    .map(candidate => candidate.index);
}

/** Without a code column, "Item" or the first column serves if it is unique. */
function findIdentifierColumns(table: Table): number[] {
  const itemIndex =
    table.header?.cells.findIndex(name =>
      /^(item|article|artikel)$/i.test(name.trim()),
    ) ?? -1;
  return [itemIndex, 0].filter(
    index =>
      new Set(getValues(table, index)).size * 2 > table.sampleRows.length,
  );
}

function getValues(table: Table, columnIndex: number): string[] {
  return table.sampleRows
    .map(row => row.cells[columnIndex] ?? '')
    .filter(cell => !isBlankCell(cell));
}
