import { escapeMarkup } from '../escapeMarkup';
import { estimateLineCount, estimateWidth } from '../measureText';
import { BODY_TEXT, CELL_PADDING, ROW_SPACING } from './reportStyles';

export interface ColumnDefinition {
  header: string;
  /**
   * The one `text` column takes the remaining width. A `label` column fits its
   * cells up to MAX_LABEL_WIDTH, and a `figure` column never wraps.
   */
  kind: 'text' | 'label' | 'figure';
}

export interface TableColumn extends ColumnDefinition {
  /** In points, without CELL_PADDING. */
  width: number;
}

export interface TableRow {
  cells: string[];
  isTotal?: boolean;
}

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
}

const MAX_LABEL_WIDTH = 80;
/** As a fraction of the table's width. */
const MIN_FIGURE_WIDTH_RATIO = 0.11;
const BOLD_FONT_SIZE = BODY_TEXT.fontSize * 1.15;

/** Returns the widths of the headers' longest words, which `widenColumns` extends. */
export function createColumns(definitions: ColumnDefinition[]): TableColumn[] {
  return definitions.map(definition => ({
    ...definition,
    width: Math.max(
      ...definition.header
        .split(' ')
        .map(word => estimateWidth(word, BOLD_FONT_SIZE)),
    ),
  }));
}

/** Makes each column, in place, as wide as its cell of `row`. */
export function widenColumns(columns: TableColumn[], row: TableRow): void {
  const fontSize = getFontSize(row);
  columns.forEach((column, index) => {
    if (column.kind === 'text') return;
    const width = estimateWidth(row.cells[index] ?? '', fontSize);
    column.width = Math.max(
      column.width,
      column.kind === 'label' ? Math.min(width, MAX_LABEL_WIDTH) : width,
    );
  });
}

/** Sizes the `text` column to the remainder of `tableWidth`. */
export function fitColumns(
  columns: TableColumn[],
  tableWidth: number,
): TableColumn[] {
  function getFixedWidth({ kind, width }: TableColumn): number {
    if (kind === 'text') return 0;
    const minWidth =
      kind === 'figure' ? tableWidth * MIN_FIGURE_WIDTH_RATIO : 0;
    return Math.ceil(Math.max(width, minWidth));
  }

  const textWidth = columns.reduce(
    (freeWidth, column) => freeWidth - CELL_PADDING - getFixedWidth(column),
    tableWidth,
  );
  return columns.map(column => ({
    ...column,
    width: column.kind === 'text' ? textWidth : getFixedWidth(column),
  }));
}

export function estimateRowHeight(
  columns: TableColumn[],
  row: TableRow,
): number {
  const fontSize = getFontSize(row);
  return getRowHeight(
    columns.map(({ kind, width }, index) =>
      kind === 'figure'
        ? 1
        : estimateLineCount(row.cells[index] ?? '', fontSize, width),
    ),
  );
}

export function estimateTableHeight({ columns, rows }: Table): number {
  const headerHeight = getRowHeight(
    columns.map(({ header, width }) =>
      estimateLineCount(header, BOLD_FONT_SIZE, width),
    ),
  );
  return rows.reduce(
    (height, row) => height + estimateRowHeight(columns, row),
    headerHeight,
  );
}

function getFontSize({ isTotal }: TableRow): number {
  return isTotal ? BOLD_FONT_SIZE : BODY_TEXT.fontSize;
}

function getRowHeight(lineCounts: number[]): number {
  return Math.max(...lineCounts) * BODY_TEXT.lineHeight + ROW_SPACING;
}

export function formatTable({ columns, rows }: Table): string {
  const classNames = columns.map(({ kind }) =>
    kind === 'figure' ? ' class="figure"' : '',
  );
  const headerCells = columns.map(
    ({ header, width }, index) =>
      `<th${classNames[index]} style="width: ${width + CELL_PADDING}pt">${escapeMarkup(header)}</th>`,
  );
  const bodyRows = rows.map(({ cells, isTotal }) => {
    const bodyCells = cells.map(
      (cell, index) => `<td${classNames[index]}>${escapeMarkup(cell)}</td>`,
    );
    return `<tr${isTotal ? ' class="total"' : ''}>${bodyCells.join('')}</tr>`;
  });
  return `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table>`;
}
