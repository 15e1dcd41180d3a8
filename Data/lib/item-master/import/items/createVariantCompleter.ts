import type { BatchJob } from '../../../batchJob';
import { readRowBatches } from '../../../tables/readTableFile';
import { isBlankCell, type Row } from '../../../tables/row';
import type { ColumnMapping } from '../importOptions';
import { findNamedColumns, type Table } from '../table';

/** Takes the rows in file order. */
type RowCompleter = (row: Row) => Row;

/** Mutates `cells`. */
type CellCompleter = (cells: string[]) => void;

// These match the result of normalizeColumnName.
const HANDLE_NAME_PATTERN = /^(url)?handle(id)?$/;
const OPTION_NAME_PATTERN =
  /^variationname$|^op(tion|cion|cao)\d(value|valor|valeur|wert)$/;

/** What Shopify and Square write for a product without variants. */
const DEFAULT_OPTION_VALUES = ['', 'Default Title', 'Regular'];

/** Returns a function that gives a variant's row its full description and its department. */
export function* createVariantCompleter(
  table: Table,
  columns: ColumnMapping,
): BatchJob<RowCompleter> {
  const completers = [
    createHandleCompleter(table, columns),
    createOptionCompleter(table, columns),
    yield* createParentCompleter(table, columns),
  ].filter(completer => completer !== null);
  if (completers.length === 0) return row => row;
  return row => {
    const cells = row.cells.slice();
    completers.forEach(completeCells => completeCells(cells));
    return { ...row, cells };
  };
}

export function findHandleColumn(table: Table): number | undefined {
  return findNamedColumns(table, HANDLE_NAME_PATTERN)[0];
}

/** Shopify and Loyverse give the variants of a product one handle, and name only the first. */
function createHandleCompleter(
  table: Table,
  { description, department }: ColumnMapping,
): CellCompleter | null {
  const handleIndex = findHandleColumn(table);
  if (handleIndex === undefined) return null;
  const indexes = [description, department].filter(index => index !== null);
  let productCells: string[] = [];
  return cells => {
    const handle = cells[handleIndex];
    if (isBlankCell(handle) || handle !== productCells[handleIndex]) {
      productCells = cells.slice();
      return;
    }
    for (const index of indexes) {
      if (isBlankCell(cells[index])) cells[index] = productCells[index] ?? '';
    }
  };
}

function createOptionCompleter(
  table: Table,
  { description }: ColumnMapping,
): CellCompleter | null {
  const indexes = findNamedColumns(table, OPTION_NAME_PATTERN).filter(
    index => index !== description,
  );
  if (description === null || indexes.length === 0) return null;
  return cells => {
    const values = indexes
      .map(index => cells[index]?.trim() ?? '')
      .filter(value => !DEFAULT_OPTION_VALUES.includes(value));
    if (values.length === 0) return;
    cells[description] =
      `${cells[description]?.trim() ?? ''} (${values.join(', ')})`;
  };
}

/** WooCommerce's `Parent` holds the SKU, or `id:` and the ID, of an earlier or later row. */
function* createParentCompleter(
  table: Table,
  { department }: ColumnMapping,
): BatchJob<CellCompleter | null> {
  const [parentIndex] = findNamedColumns(table, /^parent$/);
  if (parentIndex === undefined || department === null) return null;
  const [skuIndex = -1] = findNamedColumns(table, /^sku$/);
  const [idIndex = -1] = findNamedColumns(table, /^id$/);

  const departmentsByReference = new Map<string | undefined, string>();
  for (const { rows } of readRowBatches(table.source)) {
    rows.forEach(({ cells }) => {
      const name = cells[department];
      if (!name) return;
      if (cells[skuIndex]) departmentsByReference.set(cells[skuIndex], name);
      departmentsByReference.set(`id:${cells[idIndex]}`, name);
    });
    yield 0;
  }
  return cells => {
    cells[department] ||= departmentsByReference.get(cells[parentIndex]) ?? '';
  };
}
