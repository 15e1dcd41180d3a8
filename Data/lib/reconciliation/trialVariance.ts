import { runToCompletion } from '../batchJob';
import { TRIAL_ENTRY_LIMIT } from '../licence/trialLimit';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import type { VarianceCsvRow } from './formatVarianceCsv';
import { calculateVarianceRows, type VarianceRow } from './variance';
import { takeLargestDifferences } from './varianceOrder';

/**
 * Returns at most TRIAL_ENTRY_LIMIT rows: the items of `trialPages`, then
 * uncounted items. `allRows` covers the full count, so that an item whose
 * entries the trial cuts is never reported as short or uncounted.
 */
export function listTrialVarianceRows(
  allRows: readonly VarianceRow[],
  trialPages: Pages<CountRecord>,
  catalog: Catalog,
): VarianceCsvRow[] {
  const trialRows = runToCompletion(
    calculateVarianceRows(trialPages, catalog, []),
  );
  const rowsByItem = new Map(trialRows.map(row => [row.item, row]));
  const countedRows: VarianceCsvRow[] = [];
  const uncountedRows: VarianceRow[] = [];
  for (const row of allRows) {
    const trialRow = rowsByItem.get(row.item);
    if (trialRow) {
      const isPartial = trialRow.entryCount < row.entryCount;
      countedRows.push({ ...trialRow, isPartial });
    } else if (row.entryCount === 0) {
      uncountedRows.push(row);
    }
  }
  return [
    ...countedRows,
    ...takeLargestDifferences(uncountedRows, TRIAL_ENTRY_LIMIT),
  ].slice(0, TRIAL_ENTRY_LIMIT);
}
