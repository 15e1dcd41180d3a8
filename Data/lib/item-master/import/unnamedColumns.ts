import { isValidGtin, MAX_GTIN_LENGTH } from '../../codes/gtin';
import { isNumberText } from '../../tables/parseNumber';
import { isBlankCell } from '../../tables/row';
import { removeTextMarker } from './cleanCell';
import { getColumnValues, type Table } from './table';

/** The default order of the columns. */
const DEFAULT_FIELDS = ['code', 'description', 'price'] as const;
type DefaultField = (typeof DEFAULT_FIELDS)[number];

const MAX_SAMPLE_SIZE = 100;

// A price has no leading zero, and a large one is rounded.
const ITEM_NUMBER_PATTERN = /^(?:0\d+|\d{4,}[1-9]|\d{11,})$/;
const ITEM_NAME_PATTERN = /^(?:item|article|artikel)$/i;

/** Lists the columns that can hold `field` when none is named for it, best first. */
export function suggestUnnamedColumns(
  table: Table,
  field: DefaultField,
): number[] {
  const defaultIndex = DEFAULT_FIELDS.indexOf(field);
  const isDefaultFree =
    defaultIndex < table.columnCount && !table.nameMatches[defaultIndex];
  const values = getSample(table, defaultIndex);
  if (hasDefaultOrder(table)) {
    return isDefaultFree && (field !== 'price' || canBePrices(values))
      ? [defaultIndex]
      : [];
  }
  if (field === 'code') return listCodeColumns(table);
  // No price is guessed: the third of `UPC,Name,Weight` is numeric too.
  const isDescription =
    field === 'description' && values.some(value => !isNumberText(value));
  return isDefaultFree && isDescription ? [defaultIndex] : [];
}

/** Finds a column of valid barcodes under an unknown name, unless a named one has them. */
export function findBarcodeColumn(table: Table): number | undefined {
  const indexes = table.nameMatches.flatMap((_, index) => {
    const values = getSample(table, index);
    return new Set(values.filter(isBarcode)).size * 2 > values.length
      ? index
      : [];
  });
  return indexes.some(index => table.nameMatches[index])
    ? undefined
    : indexes[0];
}

function isBarcode(text: string): boolean {
  return text.length <= MAX_GTIN_LENGTH && isValidGtin(text);
}

/** True without a header, and for a header of at most three unknown names. */
function hasDefaultOrder({ header, nameMatches }: Table): boolean {
  if (!header) return true;
  return (
    header.cells.slice(DEFAULT_FIELDS.length).every(isBlankCell) &&
    !DEFAULT_FIELDS.some(field =>
      nameMatches.some(match => match?.field === field && !match.isPartial),
    )
  );
}

/** Allows for invalid rows: a quarter of the values suffices. */
function canBePrices(values: string[]): boolean {
  const itemNumberCount = values.filter(value =>
    ITEM_NUMBER_PATTERN.test(value),
  ).length;
  const priceCount = values.filter(
    value => !ITEM_NUMBER_PATTERN.test(value) && isNumberText(value),
  ).length;
  return priceCount > itemNumberCount && priceCount * 4 >= values.length;
}

/** Lists a column of valid barcodes, then "Item" and the first column if they identify the rows. */
function listCodeColumns(table: Table): number[] {
  const names = table.header?.cells ?? [];
  const barcodeIndex = findBarcodeColumn(table) ?? -1;
  const itemIndex = names.findIndex(name =>
    ITEM_NAME_PATTERN.test(name.trim()),
  );
  const firstValues = getSample(table, 0);
  const hasRowNumbers =
    /^id$/i.test(names[0]?.trim() ?? '') ||
    firstValues.slice(0, 3).join() === '1,2,3';
  return [barcodeIndex, itemIndex, hasRowNumbers ? -1 : 0].filter(
    index =>
      new Set(getColumnValues(table, index)).size * 2 > table.sampleRows.length,
  );
}

function getSample(table: Table, index: number): string[] {
  return getColumnValues(table, index)
    .slice(0, MAX_SAMPLE_SIZE)
    .map(value => removeTextMarker(value.trim()));
}
