import { isNumberText } from '../../../tables/parseNumber';
import { isNumberOrFormula } from '../cleanCell';
import type { MasterField } from '../importOptions';
import { getColumnValues, type Table } from '../table';
import type { NamedField } from './columnNames';

export interface Candidate {
  index: number;
  rank: number;
  valueCount: number;
}

export const NUMBER_FIELDS = ['price', 'cost', 'onHand', 'packSize'] as const;

const ZERO_PATTERN = /^\D*0+(?:[.,]0+)?\D*$/;
const FLAG_PATTERN = /^(?:yes|no|true|false|y|n)$/i;

/** Returns the usable columns that are named for `field`, best first. */
export function rankColumns(table: Table, field: NamedField): Candidate[] {
  const candidates = table.nameMatches.flatMap((match, index) => {
    if (match?.field !== field || match.isExcluded) return [];
    if (!isColumnUsable(table, field, index)) return [];
    const values = getColumnValues(table, index);
    // Some systems export an unused price column as zeros.
    const isUnused =
      field === 'price' && values.every(value => ZERO_PATTERN.test(value));
    const rank = isUnused ? Number.MAX_SAFE_INTEGER : match.rank;
    return { index, rank, valueCount: values.length };
  });
  // A name that only contains a known one counts when it is the only candidate.
  return candidates
    .filter(
      ({ index }) =>
        candidates.length === 1 || !table.nameMatches[index]?.isPartial,
    )
    .sort(
      (first, second) =>
        first.rank - second.rank || second.valueCount - first.valueCount,
    );
}

/** Whether the column has values of the kind that `field` needs. */
export function isColumnUsable(
  table: Table,
  field: MasterField,
  index: number,
): boolean {
  const values = getColumnValues(table, index);
  if (isNumberField(field)) return values.some(isNumberOrFormula);
  if (field === 'unit') return values.some(value => !isNumberText(value));
  return values.some(value => !FLAG_PATTERN.test(value));
}

export function isNumberField(field: MasterField): boolean {
  return NUMBER_FIELDS.some(numberField => numberField === field);
}
