import type { BatchJob } from '../batchJob';
import { findNamedField, type StockColumns } from './askColumns';
import { forEachPosRow, type PosTable } from './readPosTable';

/** A column with more values than this does not list stores. */
export const MAX_STORE_COUNT = 50;
/** Below this share of the rows, repeated codes are taken as mistakes in one store's list. */
const MIN_REPEATED_ROW_SHARE = 0.1;
/** Below 1, because a store can list a code twice by mistake. */
const MIN_DIFFERENCE_SHARE = 0.9;

/**
 * Returns the index of the column with the fewest values among those that
 * distinguish the rows of a repeated code, or -1.
 */
export function* inferLocationColumn(
  table: PosTable,
  { hasHeader, codeIndexes, quantityIndex }: StockColumns,
): BatchJob<number> {
  const headerLine = hasHeader ? table.header.line : 0;
  const candidates = table.header.cells.flatMap((name, index) =>
    index === quantityIndex || findNamedField(name)
      ? []
      : { index, values: new Set<string | undefined>(), differenceCount: 0 },
  );
  if (candidates.length === 0) return -1;

  const firstCellsByCode = new Map<string, string[]>();
  let rowCount = 0;
  yield* forEachPosRow(table, ({ line, cells }) => {
    const code = codeIndexes.map(index => cells[index]?.trim()).join('');
    if (line <= headerLine || code === '') return;
    rowCount += 1;
    const firstCells = firstCellsByCode.get(code) ?? cells;
    firstCellsByCode.set(code, firstCells);
    candidates.forEach(candidate => {
      const { index, values } = candidate;
      if (values.size > MAX_STORE_COUNT) return;
      values.add(cells[index]);
      if (cells[index] !== firstCells[index]) candidate.differenceCount += 1;
    });
  });

  const repeatedRowCount = rowCount - firstCellsByCode.size;
  if (repeatedRowCount <= rowCount * MIN_REPEATED_ROW_SHARE) return -1;
  const [column] = candidates
    .filter(
      ({ values, differenceCount }) =>
        values.size <= MAX_STORE_COUNT &&
        values.size < rowCount &&
        differenceCount >= repeatedRowCount * MIN_DIFFERENCE_SHARE,
    )
    .sort((first, second) => first.values.size - second.values.size);
  return column?.index ?? -1;
}
