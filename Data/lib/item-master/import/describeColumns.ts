import { createMessage, type DisplayText } from '../../i18n/message';
import { isBlankCell } from '../../tables/row';
import { createExcerpt } from './cleanCell';
import { MIN_COLUMN_COUNT } from './columns/findHeader';
import type { Table } from './table';

export interface FileColumn {
  /** The header's text, or "Column 3". */
  name: DisplayText;
  /** The column's first values; empty when the first rows have none. */
  sample: string;
}

const SAMPLE_VALUE_COUNT = 3;

export function describeColumns(table: Table): FileColumn[] {
  // Samples from different rows would show one item with another's price.
  const completeRows = table.sampleRows.filter(
    row => !row.cells.slice(0, MIN_COLUMN_COUNT).some(isBlankCell),
  );
  const rows = [...new Set([...completeRows, ...table.sampleRows])];
  return Array.from({ length: table.columnCount }, (_, index) => {
    const values: string[] = [];
    for (const { cells } of rows) {
      if (!isBlankCell(cells[index])) values.push(createExcerpt(cells[index]));
      if (values.length === SAMPLE_VALUE_COUNT) break;
    }
    return {
      name:
        createExcerpt(table.header?.cells[index]) ||
        createMessage('masterImport.options.numberedColumn', {
          number: index + 1,
        }),
      sample: createExcerpt(values.join(' · ')),
    };
  });
}
