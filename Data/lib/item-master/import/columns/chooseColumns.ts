import { isBlankCell } from '../../../tables/row';
import {
  type ColumnChoices,
  type ColumnMapping,
  MASTER_FIELDS,
  type MasterField,
} from '../importOptions';
import {
  findNamedColumns,
  getColumnValues,
  hasColumnValue,
  type Table,
} from '../table';
import { listOtherCodeColumns } from './codeColumns';
import { NAMED_FIELDS, type NamedField } from './columnNames';
import {
  type Candidate,
  isNumberField,
  NUMBER_FIELDS,
  rankColumns,
} from './rankColumns';
import { DEFAULT_FIELDS, suggestUnnamedColumns } from './unnamedColumns';

/** The fields that can stay undecided, in the order of their questions. */
const QUESTION_FIELDS = ['code', ...NUMBER_FIELDS] as const;

const MIN_PRICE_QUANTITY_COUNT = 20;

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
  const requiredFields: MasterField[] = ['code', 'price'];

  for (const field of NAMED_FIELDS) {
    if (columns[field] !== undefined) continue;
    const [best, ...others] = rankColumns(table, field).filter(({ index }) =>
      isFree(index),
    );
    if (!best) continue;
    if (isAmbiguous(table, field, best, others)) requiredFields.push(field);
    else columns[field] = best.index;
  }
  for (const field of DEFAULT_FIELDS) {
    if (columns[field] !== undefined) continue;
    columns[field] = suggestUnnamedColumns(table, field).find(isFree);
  }
  if (columns.fallbackCode === undefined) {
    columns.fallbackCode = listOtherCodeColumns(table, columns)[0];
  }
  // Without a base item, a pack size is the supplier's case size.
  if (typeof columns.baseItem !== 'number') {
    columns.packSize = overrides.packSize ?? null;
  }
  for (const field of MASTER_FIELDS) {
    if (!requiredFields.includes(field)) columns[field] ??= null;
  }
  return columns;
}

/** Returns the column that is named for `field`, unless the user would have to decide. */
export function findFieldColumn(
  table: Table,
  field: NamedField,
): number | undefined {
  const [best, ...others] = rankColumns(table, field);
  return best && !isAmbiguous(table, field, best, others)
    ? best.index
    : undefined;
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

function isAmbiguous(
  table: Table,
  field: NamedField,
  best: Candidate,
  others: Candidate[],
): boolean {
  if (!isNumberField(field)) return false;
  if (hasSheetWithOtherColumn(table, field, best.index)) return true;
  const differingColumns = others.filter(({ index }) =>
    hasOtherValues(table, index, best.index),
  );
  // Several stores' stock, or several price levels.
  if (differingColumns.some(({ rank }) => rank === best.rank)) return true;
  if (field !== 'onHand') return false;
  // "In stock" can be a flag, with the quantity in another column.
  const canBeFlag = !hasColumnValue(
    table,
    best.index,
    value => !/^[01]$/.test(value),
  );
  return (
    (canBeFlag && differingColumns.length > 0) ||
    isPriceQuantity(table, best.index)
  );
}

/** True when one of the joined sheets, loaded alone, could take `field` from another column. */
function hasSheetWithOtherColumn(
  { columnsBySheet }: Table,
  field: NamedField,
  bestIndex: number,
): boolean {
  return [...(columnsBySheet?.values() ?? [])].some(columns =>
    columns.indexesByField.get(field)?.some(index => index !== bestIndex),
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
