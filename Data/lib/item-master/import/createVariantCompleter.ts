import { isBlankCell } from './cleanCell';
import type { ColumnMapping } from './importOptions';
import type { Table } from './table';

type RowCompleter = (cells: string[]) => string[];

const HANDLE_NAME_PATTERN = /^(?:url )?handle(?: ?id)?$/i;

/**
 * Shopify and others give the variants of a product one handle, and name only
 * the first. Returns a function that takes the rows in file order, and copies
 * that row's description and department to the empty cells of the later ones.
 */
export function createVariantCompleter(
  { header }: Table,
  { description, department }: ColumnMapping,
): RowCompleter {
  const handleIndex =
    header?.cells.findIndex(name => HANDLE_NAME_PATTERN.test(name.trim())) ??
    -1;
  if (handleIndex < 0) return cells => cells;

  let productCells: string[] = [];
  return cells => {
    const handle = cells[handleIndex];
    if (isBlankCell(handle) || handle !== productCells[handleIndex]) {
      productCells = cells;
      return cells;
    }
    return cells.map((cell, index) =>
      (index === description || index === department) && isBlankCell(cell)
        ? (productCells[index] ?? '')
        : cell,
    );
  };
}
