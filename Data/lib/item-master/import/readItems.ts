import type { BatchJob } from '../../batchJob';
import { formatCsvPrice } from '../../exports/csv';
import type { MasterItem } from '../../schema';
import { createExcerpt } from './cleanCell';
import { createRowParser, type RowFormat } from './createRowParser';
import { createVariantCompleter } from './createVariantCompleter';
import {
  checkForSecondTable,
  isRepeatedHeader,
  isTotalCode,
  isTotalRow,
} from './nonItemRows';
import { isBlankRow, readRowBatches, type Row } from './readRows';
import { checkMultilineRow, findShapeFault, inferRowShape } from './rowShape';
import type { Table } from './table';

export interface RowIssue {
  /** The physical line in the file, from 1. */
  line: number;
  reason: string;
}

export interface RowReport {
  /** Rows that a later row with the same code replaced. */
  duplicateCount: number;
  rejectedCount: number;
  /** The first 1,000 rejected rows. */
  rejectedRows: RowIssue[];
  /** Titles, totals and repeated headers. Blank rows are not counted. */
  skippedCount: number;
  /** The first 1,000 skipped rows. */
  skippedRows: RowIssue[];
  /** Unreadable costs and on-hand quantities, and prices that a duplicate changed. */
  ignoredValueCount: number;
  /** The first 1,000 ignored values. */
  ignoredValues: RowIssue[];
}

const MAX_LISTED_ROWS = 1000;

export function createRowReport(): RowReport {
  return {
    duplicateCount: 0,
    rejectedCount: 0,
    rejectedRows: [],
    skippedCount: 0,
    skippedRows: [],
    ignoredValueCount: 0,
    ignoredValues: [],
  };
}

/** Reads every row. Items have unique codes; the last row of a code wins. */
export function* readItems(
  table: Table,
  format: RowFormat,
): BatchJob<{ items: MasterItem[]; report: RowReport }> {
  const { code, price, cost, onHand } = format.columns;
  const shape = inferRowShape(table, code, price);
  const parseRow = createRowParser(format);
  const completeVariant = createVariantCompleter(table, format.columns);
  const itemsByCode = new Map<string, MasterItem>();
  const report = createRowReport();
  let validCount = 0;
  yield 0;
  for (const batch of readRowBatches(table.text, table.delimiter)) {
    yield batch.progress;
    // Without a JIT, forEach is faster than for-of.
    batch.rows.forEach(row => {
      if (row.line < table.firstDataLine) {
        if (row.line !== table.header?.line && !isBlankRow(row)) {
          skipRow(report, row, 'Title row');
        }
        return;
      }
      if (row.isMultiline) checkMultilineRow(row, shape, table.delimiter);
      const result =
        findShapeFault(row, shape) ?? parseRow(completeVariant(row.cells));
      if (typeof result === 'string') {
        reportInvalidRow(report, row, result, table.header, format);
      } else if (isTotalCode(result.code) && isTotalRow(row, code)) {
        skipRow(report, row, 'Total row');
      } else {
        const replacedItem = itemsByCode.get(result.code);
        if (replacedItem) {
          reportReplacedPrice(report, row, replacedItem, result);
        }
        itemsByCode.set(result.code, result);
        validCount++;
        if (cost !== null && result.unitCost === undefined) {
          reportUnreadableValue(report, row, cost, 'cost');
        }
        if (onHand !== null && result.onHandQuantity === undefined) {
          reportUnreadableValue(report, row, onHand, 'on-hand quantity');
        }
      }
    });
  }
  report.duplicateCount = validCount - itemsByCode.size;
  return { items: Array.from(itemsByCode.values()), report };
}

function reportInvalidRow(
  report: RowReport,
  row: Row,
  reason: string,
  header: Row | null,
  { columns }: RowFormat,
): void {
  if (isBlankRow(row)) return;
  if (header && isRepeatedHeader(row, header)) {
    skipRow(report, row, 'Repeated header');
  } else if (isTotalRow(row, columns.code)) {
    skipRow(report, row, 'Total row');
  } else {
    checkForSecondTable(row, columns.price);
    rejectRow(report, row, reason);
  }
}

/** Stores list a unit and its case under one barcode, at different prices. */
function reportReplacedPrice(
  report: RowReport,
  row: Row,
  replacedItem: MasterItem,
  { code, unitPrice }: MasterItem,
): void {
  if (unitPrice === replacedItem.unitPrice) return;
  const reason = `Code ${code} is listed again, so its price is ${formatCsvPrice(unitPrice ?? null)} and not ${formatCsvPrice(replacedItem.unitPrice ?? null)}`;
  ignoreValue(report, row, reason);
}

function reportUnreadableValue(
  report: RowReport,
  row: Row,
  columnIndex: number,
  fieldName: string,
): void {
  const text = createExcerpt(row.cells[columnIndex]);
  if (text === '') return;
  const reason = `The ${fieldName} "${text}" cannot be read, so the item has none`;
  ignoreValue(report, row, reason);
}

function rejectRow(report: RowReport, { line }: Row, reason: string): void {
  if (++report.rejectedCount <= MAX_LISTED_ROWS) {
    report.rejectedRows.push({ line, reason });
  }
}

function skipRow(report: RowReport, { line }: Row, reason: string): void {
  if (++report.skippedCount <= MAX_LISTED_ROWS) {
    report.skippedRows.push({ line, reason });
  }
}

function ignoreValue(report: RowReport, { line }: Row, reason: string): void {
  if (++report.ignoredValueCount <= MAX_LISTED_ROWS) {
    report.ignoredValues.push({ line, reason });
  }
}
