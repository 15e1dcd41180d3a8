import { createMessage, type Message } from '../../../i18n/message';
import { isBlankCell, type Row } from '../../../tables/row';
import { createExcerpt } from '../cleanCell';
import type { Table } from '../table';

const DECIMALS_PATTERN = /\d[.,]\d\d?(?!\d)/;
const SPLIT_PRICE_PATTERN = /\d,(?:\d\d?|\d{3}\.\d+)\s?[^\s\w]?$/;

/**
 * When all rows are like `1,Milk,2,49`, none has an unusual cell count. Returns
 * a message when the values show that the delimiter may have split the prices.
 */
export function describeSplitPrices(
  { source, header, sampleRows, columnCount }: Table,
  priceIndex: number | null,
): Message | null {
  if (
    source.kind !== 'csv' ||
    source.delimiter !== ',' ||
    priceIndex === null
  ) {
    return null;
  }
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
  return createMessage('masterImport.questions.splitPrice', {
    text: createExcerpt(joinWithNextCell(example)),
    line: example.line,
  });
}
