import { isNumberText } from '../../../tables/parseNumber';
import { isNumberOrFormula } from '../cleanCell';
import type { MasterField } from '../importOptions';
import { getColumnValues, hasColumnValue, type Table } from '../table';
import type { NamedField } from './columnNames';

export interface Candidate {
  index: number;
  rank: number;
}

export const NUMBER_FIELDS = ['price', 'cost', 'onHand', 'packSize'] as const;

const ZERO_PATTERN = /^\D*0+(?:[.,]0+)?\D*$/;
const FLAG_PATTERN = /^(?:yes|no|true|false|y|n)$/i;

/** Returns the indexes of the usable columns that are named for `field`, partial names included. */
export function listFieldColumns(table: Table, field: NamedField): number[] {
  return table.nameMatches.flatMap((match, index) =>
    match?.field === field &&
    !match.isExcluded &&
    isColumnUsable(table, field, index)
      ? index
      : [],
  );
}

/** Returns the usable columns that are named for `field`, best first. */
export function rankColumns(table: Table, field: NamedField): Candidate[] {
  const candidates = listFieldColumns(table, field).map(index => {
    // Some systems export an unused price column as zeros.
    const isUnused =
      field === 'price' &&
      !hasColumnValue(table, index, value => !ZERO_PATTERN.test(value));
    const rank = table.nameMatches[index]?.rank ?? 0;
    return { index, rank: isUnused ? Number.MAX_SAFE_INTEGER : rank };
  });
  // A name that only contains a known one counts when it is the only candidate.
  return candidates
    .filter(
      ({ index }) =>
        candidates.length === 1 || !table.nameMatches[index]?.isPartial,
    )
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        getColumnValues(table, second.index).length -
          getColumnValues(table, first.index).length,
    );
}

/** Whether the column has values of the kind that `field` needs. */
export function isColumnUsable(
  table: Table,
  field: MasterField,
  index: number,
): boolean {
  return hasColumnValue(table, index, value => {
    if (isNumberField(field)) return isNumberOrFormula(value);
    return field === 'unit' ? !isNumberText(value) : !FLAG_PATTERN.test(value);
  });
}

export function isNumberField(field: MasterField): boolean {
  return NUMBER_FIELDS.some(numberField => numberField === field);
}
