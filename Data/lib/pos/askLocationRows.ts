import type { BatchJob } from '../batchJob';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage } from '../i18n/message';
import { askStoreColumn, MAX_STORE_COUNT } from './askStoreColumn';
import type { StockCount } from './countStock';
import type { PosOption, Questionnaire } from './posQuestions';
import type { PosTable } from './readPosTable';
import {
  getCell,
  getRowKey,
  type StockRow,
  type StockRows,
} from './readStockRows';

interface LocationColumn {
  index: number;
  questionName: 'location' | 'store';
}

/** Returns the rows of the counted location, or null while a question is open. */
export function* askLocationRows(
  table: PosTable,
  stockRows: StockRows,
  stock: StockCount,
  questionnaire: Questionnaire,
): BatchJob<StockRow[] | null> {
  const { columns } = stockRows;
  const rows = yield* filterByLocation(
    table,
    stockRows.rows,
    { index: columns.locationIndex, questionName: 'location' },
    questionnaire,
  );
  if (table.layout || !rows) return rows;

  // The location can be a shelf, whose name several stores have.
  const index =
    columns.storeIndex >= 0
      ? columns.storeIndex
      : yield* askStoreColumn(
          table,
          { ...stockRows, rows },
          stock,
          questionnaire,
        );
  if (index === null) return null;
  return yield* filterByLocation(
    table,
    rows,
    { index, questionName: 'store' },
    questionnaire,
  );
}

/** Returns all `rows` when `index` is -1, and null while the question is open. */
function* filterByLocation(
  { layout }: PosTable,
  rows: StockRow[],
  { index, questionName }: LocationColumn,
  { addQuestion }: Questionnaire,
): BatchJob<StockRow[] | null> {
  if (index < 0) return rows;
  const locations = new Set<string>();
  const rowKeys = new Set<string>();
  let hasRepeatedCode = false;
  yield* forEachInBatches(rows, row => {
    const location = getCell(row, index);
    if (location === '') return;
    locations.add(location);
    const key = getRowKey(row);
    hasRepeatedCode ||= rowKeys.has(key);
    rowKeys.add(key);
  });
  // In an unknown layout, a location can be a store or a shelf.
  const hasShelves =
    !layout &&
    questionName === 'location' &&
    !hasRepeatedCode &&
    locations.size > MAX_STORE_COUNT;
  if (locations.size < 2 || hasShelves) return rows;

  // Locations are trimmed, so none has this value. With `index` in it, a
  // selection of all does not carry over to another column.
  const allLocationsValue = ` all ${index}`;
  const options = Array.from(locations, (value): PosOption => ({
    value,
    label: value,
  }));
  if (!layout) {
    const label = createMessage('posFile.allLocations');
    options.unshift({ value: allLocationsValue, label });
  }
  const location = addQuestion(questionName, options);
  if (location === null) return null;
  return location === allLocationsValue
    ? rows
    : rows.filter(row => getCell(row, index) === location);
}
