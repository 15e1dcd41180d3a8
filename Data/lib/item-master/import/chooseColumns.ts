import { isNumberText } from '../../tables/parseNumber';
import { isBlankCell } from '../../tables/row';
import { removeTextMarker } from './cleanCell';
import type { NamedField } from './columnNames';
import {
  type ColumnChoices,
  type ColumnMapping,
  MASTER_FIELDS,
  type MasterField,
} from './importOptions';
import { findNamedColumns, getColumnValues, type Table } from './table';
import { findBarcodeColumn, suggestUnnamedColumns } from './unnamedColumns';

interface Candidate {
  index: number;
  rank: number;
  valueCount: number;
}

const NUMBER_FIELDS = ['price', 'cost', 'onHand', 'packSize'] as const;

/** The fields that can stay undecided, in the order of their questions. */
const QUESTION_FIELDS = ['code', ...NUMBER_FIELDS] as const;

const MIN_PRICE_QUANTITY_COUNT = 20;

const ZERO_PATTERN = /^\D*0+(?:[.,]0+)?\D*$/;
const INTERNAL_ID_PATTERN = /id$/i;

/**
 * Maps each field to a column: by override, then by name, then by position. A
 * field that the user has to decide is absent from the result.
 */
export function chooseColumns(
  table: Table,
  overrides: ColumnChoices = {},
): ColumnChoices {
  const columns = { ...overrides };
  const isFree = (index: number): boolean =>
    !Object.values(columns).includes(index);
  const ambiguousFields: MasterField[] = [];

  for (const field of MASTER_FIELDS) {
    if (columns[field] !== undefined || field === 'fallbackCode') continue;
    const [best, ...others] = rankColumns(table, field).filter(({ index }) =>
      isFree(index),
    );
    if (!best) continue;
    // Several stores' stock, or several price levels.
    const isAmbiguous =
      isNumberField(field) &&
      others.some(
        ({ rank, index }) =>
          rank === best.rank && hasOtherValues(table, index, best.index),
      );
    if (
      isAmbiguous ||
      (field === 'onHand' && isPriceQuantity(table, best.index))
    ) {
      ambiguousFields.push(field);
    } else columns[field] = best.index;
  }
  for (const field of ['code', 'description', 'price'] as const) {
    if (columns[field] !== undefined) continue;
    columns[field] = suggestUnnamedColumns(table, field).find(isFree);
  }
  if (columns.fallbackCode === undefined) {
    columns.fallbackCode = [
      findBarcodeColumn(table),
      ...listOtherCodeColumns(table, columns),
    ].find(index => index !== undefined && isFree(index));
  }
  // Without a base item, a pack size is the supplier's case size.
  if (typeof columns.baseItem !== 'number') {
    columns.packSize = overrides.packSize ?? null;
  }

  for (const field of MASTER_FIELDS) {
    const isAsked =
      field === 'code' || field === 'price' || ambiguousFields.includes(field);
    if (!isAsked) columns[field] ??= null;
  }
  return columns;
}

export function findUndecidedField(
  columns: ColumnChoices,
): (typeof QUESTION_FIELDS)[number] | undefined {
  return QUESTION_FIELDS.find(field => columns[field] === undefined);
}

/** `columns` is a result of `chooseColumns`. */
export function isColumnMapping(
  columns: ColumnChoices,
): columns is ColumnMapping {
  return columns.code !== null && findUndecidedField(columns) === undefined;
}

/** Lists the columns that are named as codes and that no field uses, best first. */
export function listOtherCodeColumns(
  table: Table,
  columns: ColumnChoices,
): number[] {
  // A database ID can equal another item's PLU, so it serves only where codes are missing.
  const hasMissingCodes =
    getColumnValues(table, columns.code ?? -1).length < table.sampleRows.length;
  const allowsInternalId =
    hasMissingCodes && columns.fallbackCode === undefined;
  return rankColumns(table, 'code')
    .map(({ index }) => index)
    .filter(
      index =>
        !Object.values(columns).includes(index) &&
        !table.nameMatches[index]?.isPartial &&
        (allowsInternalId ||
          !INTERNAL_ID_PATTERN.test(table.header?.cells[index]?.trim() ?? '')),
    );
}

/** Whether the column has values of the kind that `field` needs. */
export function isColumnUsable(
  table: Table,
  field: MasterField,
  index: number,
): boolean {
  const values = getColumnValues(table, index);
  if (field === 'unit') return values.some(value => !isNumberText(value));
  return isNumberField(field)
    ? values.some(value => isNumberText(removeTextMarker(value)))
    : values.length > 0;
}

function isNumberField(field: MasterField): boolean {
  return NUMBER_FIELDS.some(numberField => numberField === field);
}

/** Returns the usable columns that are named for `field`, best first. */
function rankColumns(table: Table, field: NamedField): Candidate[] {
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

function hasOtherValues(
  { sampleRows }: Table,
  index: number,
  bestIndex: number,
): boolean {
  return sampleRows.some(
    ({ cells }) =>
      !isBlankCell(cells[index]) && cells[index] !== cells[bestIndex],
  );
}

/** A bare "Qty" that is 1 in nearly every row can be the quantity that the price is for. */
function isPriceQuantity(table: Table, index: number): boolean {
  if (!findNamedColumns(table, /^(qty|quantity)$/).includes(index)) {
    return false;
  }
  const values = getColumnValues(table, index);
  const matchCount = values.filter(value => value === '1').length;
  return matchCount >= Math.max(MIN_PRICE_QUANTITY_COUNT, values.length * 0.95);
}
