import { createExcerpt, isBlankCell } from './cleanCell';
import type { Row } from './readRows';
import type { Table } from './table';

const DECIMALS_PATTERN = /\d[.,]\d\d?(?!\d)/;
const SPLIT_PRICE_PATTERN = /\d,(?:\d\d?|\d{3}\.\d+)\s?[^\s\w]?$/;

/**
 * When all rows are like `1,Milk,2,49`, none has an unusual cell count. Returns
 * a message when the values show that the delimiter may have split the prices.
 */
export function describeSplitPrices(
  { delimiter, header, sampleRows, columnCount }: Table,
  priceIndex: number | null,
): string | null {
  if (delimiter !== ',' || priceIndex === null) return null;
  const getPrice = ({ cells }: Row): string => cells[priceIndex] ?? '';
  const joinWithNextCell = ({ cells }: Row): string =>
    cells.slice(priceIndex, priceIndex + 2).join(',');

  const pricedRows = sampleRows.filter(row => /\d/.test(getPrice(row)));
  if (pricedRows.some(row => DECIMALS_PATTERN.test(getPrice(row)))) return null;

  // A named column after the price accounts for the cell unless rows overflow.
  const minCellCount = isBlankCell(header?.cells[priceIndex + 1])
    ? columnCount
    : columnCount + 1;
  const splitRows = pricedRows.filter(
    row =>
      row.cells.length >= minCellCount &&
      SPLIT_PRICE_PATTERN.test(joinWithNextCell(row)),
  );
  const [example] = splitRows;
  if (!example || splitRows.length * 2 <= pricedRows.length) return null;
  return `"${createExcerpt(joinWithNextCell(example))}" on line ${example.line} can be one price or two columns. If it is one price, save the file with semicolons between the columns. Otherwise choose the point as the decimal separator.`;
}
