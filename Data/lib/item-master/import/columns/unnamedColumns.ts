import { isNumberText } from '../../../tables/parseNumber';
import { isBlankCell } from '../../../tables/row';
import { getFirstValues, type Table } from '../table';
import { suggestCodeColumns } from './codeColumns';

/** The default order of the columns. */
export const DEFAULT_FIELDS = ['code', 'description', 'price'] as const;
type DefaultField = (typeof DEFAULT_FIELDS)[number];

// A price has no leading zero, and a large one has a price's ending: 12990 or 12999.
const ITEM_NUMBER_PATTERN = /^(?:0\d+|\d{11,}|(?!\d*(?:[05]|[49]9)$)\d{5,})$/;

/** Lists the columns that can hold `field` when none is named for it, best first. */
export function suggestUnnamedColumns(
  table: Table,
  field: DefaultField,
): number[] {
  const index = findFirstColumn(table) + DEFAULT_FIELDS.indexOf(field);
  const defaultIndexes =
    index < table.columnCount && !table.nameMatches[index] ? [index] : [];
  const isInOrder = hasDefaultOrder(table);
  switch (field) {
    case 'code':
      return isInOrder ? defaultIndexes : suggestCodeColumns(table);
    case 'description':
      return isInOrder || !getFirstValues(table, index).every(isNumberText)
        ? defaultIndexes
        : [];
    case 'price':
      // Otherwise no price is guessed: the third of `UPC,Name,Weight` is numeric too.
      return isInOrder && canBePrices(table, index) ? defaultIndexes : [];
  }
}

/** A sheet's table can start in any column. */
function findFirstColumn({ source, sampleRows }: Table): number {
  if (source.kind === 'csv') return 0;
  return Math.min(
    ...sampleRows.map(({ cells }) =>
      cells.findIndex(cell => !isBlankCell(cell)),
    ),
  );
}

/** True without a header, and for three columns of which at most the code has a known name. */
function hasDefaultOrder(table: Table): boolean {
  const { header, nameMatches } = table;
  if (!header) return true;
  const codeIndex = findFirstColumn(table);

  return (
    header.cells.slice(codeIndex + DEFAULT_FIELDS.length).every(isBlankCell) &&
    nameMatches.every(
      (match, index) =>
        !match ||
        match.isPartial ||
        (match.field === 'code' && index === codeIndex),
    ) &&
    canBeDescriptions(table, codeIndex + 1)
  );
}

function canBeDescriptions(table: Table, index: number): boolean {
  const values = getFirstValues(table, index);
  return values.length === 0 || !values.every(isNumberText);
}

/** Allows for invalid rows: a quarter of the values suffices. */
function canBePrices(table: Table, index: number): boolean {
  const values = getFirstValues(table, index);
  // In `1025,4.50`, an article number precedes the price.
  const precedesPrices =
    values.every(value => /^\d{4,}$/.test(value)) &&
    table.sampleRows.every(({ cells }) =>
      cells.slice(index + 1).some(cell => /^\d+[.,]\d\d?$/.test(cell)),
    );
  if (precedesPrices) return false;
  const otherValues = values.filter(value => !ITEM_NUMBER_PATTERN.test(value));
  const itemNumberCount = values.length - otherValues.length;
  const priceCount = otherValues.filter(isNumberText).length;
  return priceCount > itemNumberCount && priceCount * 4 >= values.length;
}
