import type { BatchJob } from '../../../batchJob';
import { createMessage, type Message } from '../../../i18n/message';
import type { MasterItem } from '../../../schema';
import { readRowBatches } from '../../../tables/readTableFile';
import {
  isBlankCell,
  isBlankRow,
  type Row,
  type RowPosition,
} from '../../../tables/row';
import type { ColumnMapping, ImportOptions } from '../importOptions';
import type { NumberFormat } from '../numbers/createFieldReaders';
import { addRowIssue, createRowReport, type RowReport } from '../rowReport';
import type { Table } from '../table';
import {
  type CollectedItems,
  createItemCollector,
} from './createItemCollector';
import { createRowParser } from './createRowParser';
import {
  createVariantCompleter,
  findHandleColumn,
} from './createVariantCompleter';
import {
  checkForSecondTable,
  getCodeCell,
  isRepeatedHeader,
  isTotalCode,
  isTotalRow,
} from './nonItemRows';
import { type PackQuestions, resolvePacks } from './resolvePacks';
import { createShapeChecker } from './rowShape';

export interface ReadItemsResult extends CollectedItems, PackQuestions {
  report: RowReport;
}

type SkippedRowKind =
  | 'title'
  | 'unknownHeader'
  | 'repeatedHeader'
  | 'total'
  | 'component'
  | 'continuation';

/** Reads every row as an item, or into the report. */
export function* readItems(
  table: Table,
  columns: ColumnMapping,
  format: NumberFormat,
  { addsRepeatedStock = false, addsPackStock = false }: ImportOptions,
): BatchJob<ReadItemsResult> {
  const { header } = table;

  const report = createRowReport();
  const findShapeFault = createShapeChecker(table, columns);
  yield 0;
  const completeVariant = yield* createVariantCompleter(table, columns);
  const parseRow = createRowParser(table, columns, format, report);
  const collector = createItemCollector(report, addsRepeatedStock);
  const positionsByPackItem = new Map<MasterItem, RowPosition>();
  const codeColumnName = header?.cells[columns.code];
  const hasHandles = findHandleColumn(table) !== undefined;
  let previousItem: MasterItem | undefined;

  function skipRow(row: Row, kind: SkippedRowKind): void {
    addRowIssue(
      report,
      'skipped',
      row,
      createMessage(`masterImport.skippedRows.${kind}`),
    );
  }

  function findNonItemKind(row: Row): SkippedRowKind | null {
    if (isRepeatedHeader(row, header)) return 'repeatedHeader';
    return isTotalRow(row, columns) ? 'total' : null;
  }

  /** A total or a header can parse as an item. `findNonItemKind` is too slow for every row. */
  function hasLabelAsCode({ cells }: Row): boolean {
    const cell = getCodeCell(cells, columns);
    return cell === codeColumnName || isTotalCode(cell);
  }

  function readRow(row: Row): void {
    if (row.line < table.firstDataLine) return;
    const nonItemKind = hasLabelAsCode(row) && findNonItemKind(row);
    if (nonItemKind) return skipRow(row, nonItemKind);
    const shapeFault = findShapeFault(row);
    if (shapeFault) return readInvalidRow(row, shapeFault);
    const result = parseRow(completeVariant(row));
    if ('fault' in result) return readInvalidRow(row, result.fault);
    if (result.pack) positionsByPackItem.set(result, row);
    collector.addItem(result, row);
    previousItem = result;
  }

  function readInvalidRow(row: Row, fault: Message): void {
    if (isBlankRow(row)) return;
    const nonItemKind = findNonItemKind(row);
    if (nonItemKind) return skipRow(row, nonItemKind);
    if (isContinuationRow(row, columns, fault)) {
      const isComponent = !isBlankCell(row.cells[columns.baseItem ?? -1]);
      if (isComponent) {
        // An item of several components is a recipe or a kit, and not a pack.
        delete previousItem?.pack;
        return skipRow(row, 'component');
      }
      if (hasHandles) return skipRow(row, 'continuation');
    }
    if (columns.price !== null) checkForSecondTable(row, columns.price);
    addRowIssue(report, 'rejected', row, fault);
    previousItem = undefined;
  }

  table.titleRows.forEach(row => skipRow(row, 'title'));
  if (header && table.nameMatches.every(match => match === null)) {
    skipRow(header, 'unknownHeader');
  }
  for (const { rows, progress } of readRowBatches(table.source)) {
    yield progress;
    // Without a JIT, forEach is faster than for-of.
    rows.forEach(readRow);
  }
  yield 1;
  const collectedItems = collector.getResult();
  const packQuestions = yield* resolvePacks(
    collectedItems.items,
    positionsByPackItem,
    report,
    addsPackStock,
  );
  return { ...collectedItems, ...packQuestions, report };
}

/** Loyverse gives an item's further components rows of their own, as Shopify does for images. */
function isContinuationRow(
  { cells }: Row,
  { description, price }: ColumnMapping,
  fault: Message,
): boolean {
  return (
    fault.code === 'masterImport.rows.emptyCode' &&
    isBlankCell(cells[description ?? -1]) &&
    isBlankCell(cells[price ?? -1])
  );
}
