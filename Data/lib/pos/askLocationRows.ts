import type { BatchJob } from '../batchJob';
import { getProductKey } from '../codes/matchKeys';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage } from '../i18n/message';
import { findNamedField } from '../item-master/import/columns/columnNames';
import { createColumnOption, type StockColumns } from './askColumns';
import type { PosOption, Questionnaire } from './posQuestions';
import type { PosTable } from './readPosTable';
import type { StockRow } from './readStockRows';

/** A column with more values than this does not list stores. */
const MAX_STORE_COUNT = 50;
/** Locations are trimmed, so none has this value. */
const ALL_LOCATIONS = ' all';

/** Returns the rows of the counted location, or null while a question is open. */
export function* askLocationRows(
  rows: StockRow[],
  table: PosTable,
  columns: StockColumns,
  questionnaire: Questionnaire,
): BatchJob<StockRow[] | null> {
  const { layout } = table;
  const locationIndex =
    layout || columns.locationIndex >= 0
      ? columns.locationIndex
      : yield* askLocationColumn(rows, table, columns, questionnaire);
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

/**
 * Offers the columns of unknown meaning in which two rows of one code differ.
 * Returns -1 for no column, and null while the question is open.
 */
function* askLocationColumn(
  rows: StockRow[],
  table: PosTable,
  { codeIndexes, quantityIndex }: StockColumns,
  { addQuestion }: Questionnaire,
): BatchJob<number | null> {
  const candidateIndexes = table.header.cells.flatMap((name, index) =>
    index === quantityIndex ||
    codeIndexes.includes(index) ||
    findNamedField(name)
      ? []
      : index,
  );
  if (candidateIndexes.length === 0) return -1;

  const firstRowsByKey = new Map<string, StockRow>();
  const samplesByIndex = new Map<number, string>();
  yield* forEachInBatches(rows, row => {
    const key = getRowKey(row);
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, row);
      return;
    }
    candidateIndexes.forEach(index => {
      if (samplesByIndex.has(index)) return;
      const values = [getCell(firstRow, index), getCell(row, index)];
      if (values[0] !== values[1]) {
        samplesByIndex.set(index, values.join(' · '));
      }
    });
  });
  if (samplesByIndex.size === 0) return -1;

  const column = addQuestion('locationColumn', [
    { value: '-1', label: createMessage('posFile.noLocationColumn') },
    ...Array.from(samplesByIndex, ([index, sample]) =>
      createColumnOption(table, index, sample),
    ),
  ]);
  return column === null ? null : Number(column);
}

function getRowKey({ codes }: StockRow): string {
  return getProductKey(codes[0] ?? '');
}

function getCell({ cells }: StockRow, index: number): string {
  return cells[index]?.trim() ?? '';
}
