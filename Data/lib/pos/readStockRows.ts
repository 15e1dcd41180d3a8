import type { BatchJob } from '../batchJob';
import { getProductKey } from '../codes/matchKeys';
import { splitCodes } from '../item-master/import/items/createCodeReader';
import { isBlankCell, isBlankRow, type Row } from '../tables/row';
import { askColumns, type StockColumns } from './askColumns';
import type { PosRow } from './planStockUpdate';
import type { Questionnaire } from './posQuestions';
import { forEachPosRow, type PosTable } from './readPosTable';

/** A row of the POS's export. */
export interface StockRow extends PosRow {
  line: number;
  cells: string[];
  /** Its quotes or its number of cells make the position of the quantity uncertain. */
  isMalformed: boolean;
  getText: () => string;
  /** The following rows that list a composite item's other components. They hold no stock. */
  componentTexts?: string[];
}

export interface StockRows {
  /** Null for a file with no header. */
  headerText: string | null;
  columns: StockColumns;
  rows: StockRow[];
}

const UNTRACKED_MARKER = /^(n|not stocked)$/i;

/** Returns null while a question about the columns is open. */
export function* readStockRows(
  table: PosTable,
  questionnaire: Questionnaire,
): BatchJob<StockRows | null> {
  const columns = askColumns(table, questionnaire);
  if (!columns) return null;
  const { hasHeader, codeIndexes, quantityIndex } = columns;
  const { trackingIndex = -1, parentNameIndex = -1 } = table.layout ?? {};
  const headerLine = hasHeader ? table.header.line : 0;
  const markerIndex = trackingIndex < 0 ? quantityIndex : trackingIndex;

  let headerText: string | null = null;
  let parentRow: StockRow | undefined;
  const rows: StockRow[] = [];
  yield* forEachPosRow(table, (row, getText) => {
    const { line, cells } = row;
    if (line === headerLine) headerText = getText();
    if (line <= headerLine) return;

    const isContinuation =
      parentNameIndex >= 0 && isBlankCell(cells[parentNameIndex]);
    if (!isContinuation) parentRow = undefined;
    const codes = codeIndexes.flatMap(index =>
      cells[index] ? splitCodes(cells[index]) : [],
    );
    if (codes.length > 0) {
      rows.push({
        line,
        codes,
        cells,
        isMalformed: isMalformedRow(row, table),
        isUntracked:
          parentRow?.isUntracked ??
          UNTRACKED_MARKER.test(cells[markerIndex] ?? ''),
        parentRow,
        getText,
      });
      if (!isContinuation) parentRow = rows.at(-1);
    } else if (parentRow && isComponentRow(row, quantityIndex)) {
      (parentRow.componentTexts ??= []).push(getText());
    }
  });

  return { headerText, columns, rows };
}

export function getRowKey({ codes }: StockRow): string {
  return getProductKey(codes[0] ?? '');
}

export function getCell({ cells }: StockRow, index: number): string {
  return cells[index]?.trim() ?? '';
}

function isComponentRow(row: Row, quantityIndex: number): boolean {
  return isBlankCell(row.cells[quantityIndex]) && !isBlankRow(row);
}

function isMalformedRow(
  { cells, hasStrayQuote = false }: Row,
  { source, header }: PosTable,
): boolean {
  const surplusCells = cells.slice(header.cells.length);
  return (
    hasStrayQuote || (source.kind === 'csv' && !surplusCells.every(isBlankCell))
  );
}
