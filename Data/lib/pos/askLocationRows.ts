import type { BatchJob } from '../batchJob';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage } from '../i18n/message';
import { askLocationColumn, MAX_STORE_COUNT } from './askLocationColumn';
import type { StockCount } from './countStock';
import type { PosOption, Questionnaire } from './posQuestions';
import type { PosTable } from './readPosTable';
import {
  getCell,
  getRowKey,
  type StockRow,
  type StockRows,
} from './readStockRows';

/** Locations are trimmed, so none has this value. */
const ALL_LOCATIONS = ' all';

/** Returns the rows of the counted location, or null while a question is open. */
export function* askLocationRows(
  table: PosTable,
  stockRows: StockRows,
  stock: StockCount,
  questionnaire: Questionnaire,
): BatchJob<StockRow[] | null> {
  const { layout } = table;
  const { rows, columns } = stockRows;
  const locationIndex =
    layout || columns.locationIndex >= 0
      ? columns.locationIndex
      : yield* askLocationColumn(table, stockRows, stock, questionnaire);
  if (locationIndex === null) return null;
  if (locationIndex < 0) return rows;

  const getLocation = (row: StockRow): string => getCell(row, locationIndex);
  const locations = new Set<string>();
  const rowKeys = new Set<string>();
  let hasRepeatedCode = false;
  yield* forEachInBatches(rows, row => {
    const location = getLocation(row);
    if (location === '') return;
    locations.add(location);
    const key = getRowKey(row);
    hasRepeatedCode ||= rowKeys.has(key);
    rowKeys.add(key);
  });
  // In an unknown layout, a location can be a store or a shelf.
  const hasShelves =
    !layout && !hasRepeatedCode && locations.size > MAX_STORE_COUNT;
  if (locations.size < 2 || hasShelves) return rows;

  const options = Array.from(locations, (value): PosOption => ({
    value,
    label: value,
  }));
  if (!layout) {
    const label = createMessage('posFile.allLocations');
    options.unshift({ value: ALL_LOCATIONS, label });
  }
  const location = questionnaire.addQuestion('location', options);
  if (location === null) return null;
  return location === ALL_LOCATIONS
    ? rows
    : rows.filter(row => getLocation(row) === location);
}
