import { isValidGtin, MAX_GTIN_LENGTH } from '../../../codes/gtin';
import type { ColumnChoices } from '../importOptions';
import {
  findNamedColumns,
  getColumnValues,
  getFirstValues,
  type Table,
} from '../table';
import { MIN_COLUMN_COUNT } from './findHeader';
import { rankColumns } from './rankColumns';

/** Lists the code columns that no field uses: those found by their barcodes, then by name. */
export function listOtherCodeColumns(
  table: Table,
  columns: ColumnChoices,
): number[] {
  // A database ID can equal another item's PLU, so it is suggested only when rows lack a code.
  const idIndexes = findNamedColumns(table, /id$/);
  const allowsId =
    idIndexes.length > 0 &&
    columns.fallbackCode === undefined &&
    getColumnValues(table, columns.code ?? -1).length < table.sampleRows.length;
  const excludedIndexes = [
    ...Object.values(columns),
    ...(allowsId ? [] : idIndexes),
  ];
  const namedIndexes = rankColumns(table, 'code')
    .map(({ index }) => index)
    .filter(index => !table.nameMatches[index]?.isPartial);
  return [...listBarcodeColumns(table), ...namedIndexes].filter(
    index => !excludedIndexes.includes(index),
  );
}

/** For a header that names no code, lists columns of barcodes, then "Item", then the first column. */
export function suggestCodeColumns(table: Table): number[] {
  const identifiesRows = (index: number): boolean =>
    new Set(getColumnValues(table, index)).size * 2 > table.sampleRows.length;
  const hasRowNumbers =
    findNamedColumns(table, /^id$/).includes(0) ||
    getFirstValues(table, 0).slice(0, 3).join() === '1,2,3';
  const hasOtherCandidate =
    table.columnCount > MIN_COLUMN_COUNT &&
    table.nameMatches.some(
      (match, index) =>
        index > 0 && (!match || match.isPartial) && identifiesRows(index),
    );
  return [
    ...listBarcodeColumns(table),
    ...findNamedColumns(table, /^(item|article|artikel)$/),
    ...(hasRowNumbers && hasOtherCandidate ? [] : [0]),
  ].filter(identifiesRows);
}

/**
 * Lists the columns of valid barcodes that their name alone does not identify.
 * Beside named barcodes, an unknown name does not count: it can be a case's barcode.
 */
function listBarcodeColumns(table: Table): number[] {
  const columns = table.nameMatches
    .map((match, index) => ({ match, index }))
    .filter(
      ({ match, index }) =>
        (!match || match.field === 'code') && hasBarcodes(table, index),
    );
  const namedColumns = columns.filter(
    ({ match }) => match && !match.isExcluded,
  );
  const barcodeColumns =
    namedColumns.length > 0
      ? namedColumns.filter(({ match }) => match?.isPartial)
      : columns.filter(({ match }) => !match).slice(0, 1);
  return barcodeColumns.map(({ index }) => index);
}

function hasBarcodes(table: Table, index: number): boolean {
  const values = getFirstValues(table, index);
  const barcodes = values.filter(
    value => value.length <= MAX_GTIN_LENGTH && isValidGtin(value),
  );
  return new Set(barcodes).size * 2 > values.length;
}
