import { createMessage, type DisplayText } from '../../i18n/message';
import { isBlankCell } from '../../tables/row';
import { createExcerpt } from './cleanCell';
import { MIN_COLUMN_COUNT } from './columns/findHeader';
import { type Table, takeFilledCells } from './table';

export interface FileColumn {
  /** The header's text, or "Column 3". */
  name: DisplayText;
  /** The column's first values; empty when the first rows have none. */
  sample: string;
}

const SAMPLE_VALUE_COUNT = 3;
const PREFERRED_ROW_COUNT = 50;

export function describeColumns(table: Table): FileColumn[] {
  const firstRows = table.sampleRows.slice(0, PREFERRED_ROW_COUNT);
  // Samples from different rows would show one item with another's price.
  const completeRows = firstRows.filter(
    row => !row.cells.slice(0, MIN_COLUMN_COUNT).some(isBlankCell),
  );
  const rows = [...new Set([...completeRows, ...firstRows])].concat(
    table.sampleRows.slice(PREFERRED_ROW_COUNT),
  );
  return Array.from({ length: table.columnCount }, (_, index) => {
    const values = takeFilledCells(rows, index, SAMPLE_VALUE_COUNT).map(
      createExcerpt,
    );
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
