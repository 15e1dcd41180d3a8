import { createExcerpt, isBlankCell } from './cleanCell';
import { MIN_COLUMN_COUNT, type Table } from './table';

export interface FileColumn {
  /** The header's text, or "Column 3". */
  name: string;
  /** One of the column's values; empty when the first rows have none. */
  sample: string;
}

export function describeColumns(table: Table): FileColumn[] {
  // Samples from different rows would show one item with another's price.
  const completeRows = table.sampleRows.filter(
    row => !row.cells.slice(0, MIN_COLUMN_COUNT).some(isBlankCell),
  );
  const rows = [...completeRows, ...table.sampleRows];
  return Array.from({ length: table.columnCount }, (_, index) => {
    const sampleRow = rows.find(row => !isBlankCell(row.cells[index]));
    return {
      name: createExcerpt(table.header?.cells[index]) || `Column ${index + 1}`,
      sample: createExcerpt(sampleRow?.cells[index]),
    };
  });
}
