import { createMessage, type Message } from '../../../i18n/message';
import { MAX_CODE_LENGTH } from '../../../schema';
import type { Row } from '../../../tables/row';
import { cleanCode, createExcerpt } from '../cleanCell';
import { listOtherCodeColumns } from '../columns/codeColumns';
import type { ColumnMapping } from '../importOptions';
import { addRowIssue, type RowReport } from '../rowReport';
import type { Table } from '../table';

/** Keeps any one item far below the size limit of a page. */
export const MAX_CODE_COUNT = 1000;

// The fast path. A code with a nonzero digit is never a placeholder.
const PLAIN_CODE_PATTERN = /^[A-Za-z0_-]*[1-9][\w-]*$/;
const ABSENT_CODE_PATTERN = /^(?:[-0]*|#?n\/?a|null|none|nan|sem gtin)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const BARCODE_PATTERN = /^\d{8,}$/;
const SPACED_BARCODES_PATTERN = /^\d{8,}(?:[\s/]+\d{8,})+$/;

/** The reader returns a row's distinct codes, the main one first, or why it has none. */
export function createCodeReader(
  table: Table,
  columns: ColumnMapping,
  report: RowReport,
): (row: Row) => string[] | Message {
  const { code: codeIndex, fallbackCode } = columns;
  const indexes =
    fallbackCode === null
      ? [codeIndex]
      : [codeIndex, fallbackCode, ...listOtherCodeColumns(table, columns)];

  return row => {
    const { cells } = row;
    const firstCell = cells[codeIndex] ?? '';
    // A literal is cheaper than a push, which allocates spare capacity.
    const codes = isPlainCode(firstCell) ? [firstCell] : [];
    for (let position = codes.length; position < indexes.length; position++) {
      const cell = cells[indexes[position] ?? codeIndex];
      if (!cell) continue;
      if (isPlainCode(cell)) {
        if (!codes.includes(cell)) codes.push(cell);
        continue;
      }
      for (const code of splitCodes(cell)) {
        if (fallbackCode !== null && ABSENT_CODE_PATTERN.test(code)) continue;
        if (codes.length === MAX_CODE_COUNT) {
          return createMessage('masterImport.rows.tooManyCodes', {
            limit: MAX_CODE_COUNT,
          });
        }
        const fault = findCodeFault(code);
        if (fault && codes.length === 0) return fault;
        if (fault) addRowIssue(report, 'ignored', row, fault);
        else if (!codes.includes(code)) codes.push(code);
      }
    }
    return codes.length > 0
      ? codes
      : createMessage('masterImport.rows.emptyCode');
  };
}

function isPlainCode(cell: string): boolean {
  return cell.length <= MAX_CODE_LENGTH && PLAIN_CODE_PATTERN.test(cell);
}

function findCodeFault(code: string): Message | null {
  if (SCIENTIFIC_NOTATION_PATTERN.test(code)) {
    return createMessage('masterImport.rows.destroyedCode', {
      code: createExcerpt(code),
    });
  }
  return code.length > MAX_CODE_LENGTH
    ? createMessage('masterImport.rows.longCode', { limit: MAX_CODE_LENGTH })
    : null;
}

/**
 * Returns the cleaned codes of one cell. An item number can contain any
 * separator, so only a list that holds a barcode is split.
 */
export function splitCodes(cell: string): string[] {
  if (isPlainCode(cell)) return [cell];
  const text = cleanCode(cell.trim().replace(/[\r\n]+/g, ';'));
  if (text === '') return [];
  if (SPACED_BARCODES_PATTERN.test(text)) return text.split(/[\s/]+/);
  const parts = text.split(/[,;|]/);
  if (parts.length === 1) return parts;
  const codes = parts.map(cleanCode).filter(code => code !== '');
  return codes.some(code => BARCODE_PATTERN.test(code)) ? codes : [text];
}
