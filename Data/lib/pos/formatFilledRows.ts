import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf16fromString } from '@exodus/bytes/utf16.js';
import { strToU8 } from 'fflate';

import type { BatchJob } from '../batchJob';
import { addByteOrderMark, BYTE_ORDER_MARK } from '../exports/csv';
import type { FileChunks } from '../exports/exportOptions';
import { formatPages } from '../exports/formatPages';
import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import { ENTRIES_PER_PAGE, splitIntoPages } from '../pages';
import type { TextEncoding } from '../tables/decodeText';
import type { RowUpdate } from './planStockUpdate';
import type { PosTable } from './readPosTable';
import type { StockRow, StockRows } from './readStockRows';

/**
 * Writes the header and the updated rows, with the encoding and line endings of
 * the picked file. Only the characters of the quantity cell change. A sheet is
 * written as comma-separated UTF-8.
 * @throws InputError when a row's cells do not line up with the header.
 */
export function* formatFilledRows(
  { source }: PosTable,
  { headerText, columns: { quantityIndex } }: StockRows,
  rowUpdates: RowUpdate<StockRow>[],
  decimalSeparator: string,
): BatchJob<FileChunks> {
  const delimiter = source.kind === 'csv' ? source.delimiter : ',';
  const lineEnding =
    (source.kind === 'csv' && /\r\n?|\n/.exec(source.text)?.[0]) || '\r\n';
  const replaceQuantity = createCellReplacer(delimiter, quantityIndex);

  const rowChunks = yield* formatPages(
    splitIntoPages(rowUpdates, ENTRIES_PER_PAGE),
    ({ row, quantity }) => {
      if (row.isMalformed) {
        throw new InputError(
          createMessage('posFile.errors.malformedRow', { line: row.line }),
        );
      }
      const digits = String(quantity).replace('.', decimalSeparator);
      const cell = digits.includes(delimiter) ? `"${digits}"` : digits;
      const texts = [replaceQuantity(row.getText(), cell)];
      return (
        texts.concat(row.componentTexts ?? []).join(lineEnding) + lineEnding
      );
    },
  );
  const chunks =
    headerText === null ? rowChunks : [headerText + lineEnding, ...rowChunks];
  if (source.kind !== 'csv') return addByteOrderMark(chunks);

  const encodeText = createEncoder(source.encoding);
  const encodedChunks = source.hasBom ? [encodeText(BYTE_ORDER_MARK)] : [];
  for (const chunk of chunks) {
    encodedChunks.push(encodeText(chunk));
    yield 1;
  }
  return encodedChunks;
}

/** The replacer extends a row that has too few cells. */
function createCellReplacer(
  delimiter: string,
  cellIndex: number,
): (rowText: string, cell: string) => string {
  const cellPattern = new RegExp(
    `(?: *"[^"]*(?:""[^"]*)*")?[^${delimiter}]*`,
    'y',
  );
  return (rowText, cell) => {
    let start = 0;
    for (let index = 0; ; index++) {
      cellPattern.lastIndex = start;
      cellPattern.test(rowText);
      const end = cellPattern.lastIndex;
      if (index === cellIndex) {
        return rowText.slice(0, start) + cell + rowText.slice(end);
      }
      if (end === rowText.length) {
        return rowText + delimiter.repeat(cellIndex - index) + cell;
      }
      start = end + delimiter.length;
    }
  };
}

function createEncoder(encoding: TextEncoding): (text: string) => Uint8Array {
  switch (encoding) {
    case 'utf-8':
      return strToU8;
    case 'utf-16le':
      return text => utf16fromString(text, 'uint8-le');
    case 'utf-16be':
      return text => utf16fromString(text, 'uint8-be');
    case 'big5':
    case 'euc-kr':
    case 'gb18030':
    case 'shift_jis':
      return createMultibyteEncoder(encoding);
    default:
      return createSinglebyteEncoder(encoding);
  }
}
