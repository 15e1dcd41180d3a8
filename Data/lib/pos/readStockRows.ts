import type { BatchJob } from '../batchJob';
import { forEachInBatches } from '../exports/rowBatches';
import { createMessage } from '../i18n/message';
import { cleanCode } from '../item-master/import/cleanCell';
import { isBlankCell, type Row } from '../tables/row';
import type { PosOption, Questionnaire } from './posQuestions';
import { forEachPosRow, type PosTable } from './readPosTable';
import type { RecognizedLayout } from './recognizeLayout';

/** A row of the POS's export. */
export interface StockRow {
  line: number;
  codes: string[];
  /** Empty unless the file has a location column. */
  location: string;
  /** Its quotes or its number of cells make the position of the quantity uncertain. */
  isMalformed: boolean;
  getText: () => string;
}

export interface StockRows {
  /** Null for a file with no header. */
  headerText: string | null;
  quantityIndex: number;
  /** Those of the chosen location. */
  rows: StockRow[];
}

interface StockColumns {
  codeIndexes: number[];
  quantityIndex: number;
}

const LOCATION_HEADER = /^\s*(location|store|warehouse|outlet)\s*$/i;
const MAX_SAMPLE_LENGTH = 60;

/** Returns null while a question about the columns or the location is open. */
export function* readStockRows(
  table: PosTable,
  questionnaire: Questionnaire,
): BatchJob<StockRows | null> {
  const { layout, header } = table;
  const columns = layout
    ? askLocationColumn(layout, questionnaire)
    : askColumns(table, questionnaire);
  if (!columns) return null;
  const { codeIndexes, quantityIndex } = columns;
  // Copying a first row of data as the header would import its old quantity.
  const hasHeader = /^\P{N}*\p{L}/u.test(header.cells[quantityIndex] ?? '');
  const locationIndex = header.cells.findIndex(cell =>
    LOCATION_HEADER.test(cell),
  );

  let headerText: string | null = null;
  const allRows: StockRow[] = [];
  yield* forEachPosRow(table, (row, getText) => {
    const { line, cells } = row;
    if (hasHeader && line === header.line) headerText = getText();
    if (hasHeader && line <= header.line) return;
    const codes = codeIndexes
      .map(index => cleanCode(cells[index] ?? ''))
      .filter(code => code !== '');
    if (codes.length === 0) return;
    const location = cells[locationIndex]?.trim() ?? '';
    const isMalformed = isMalformedRow(row, table);
    allRows.push({ line, codes, location, isMalformed, getText });
  });

  const rows = yield* askLocationRows(allRows, table, questionnaire);
  return rows && { headerText, quantityIndex, rows };
}

function askLocationColumn(
  { codeIndexes, quantityColumns }: RecognizedLayout,
  { addQuestion }: Questionnaire,
): StockColumns | null {
  const locations = quantityColumns.map(column => column.location);
  const location =
    locations.length > 1
      ? addQuestion('location', locations.map(createLocationOption))
      : locations[0];
  const column = quantityColumns.find(other => other.location === location);
  return column ? { codeIndexes, quantityIndex: column.index } : null;
}

function askColumns(
  { header, sampleRow }: PosTable,
  { addQuestion }: Questionnaire,
): StockColumns | null {
  const options = header.cells.map((name, index) => ({
    value: String(index),
    label:
      name.trim() ||
      createMessage('posFile.unnamedColumn', { number: index + 1 }),
    sample: sampleRow?.cells[index]?.slice(0, MAX_SAMPLE_LENGTH),
  }));
  const codeColumn = addQuestion('codeColumn', options);
  if (codeColumn === null) return null;
  const quantityColumn = addQuestion(
    'quantityColumn',
    options.filter(option => option.value !== codeColumn),
  );
  if (quantityColumn === null) return null;
  return {
    codeIndexes: [Number(codeColumn)],
    quantityIndex: Number(quantityColumn),
  };
}

/** In an unknown layout where no code repeats, the location is the item's shelf. */
function* askLocationRows(
  rows: StockRow[],
  { layout }: PosTable,
  { addQuestion }: Questionnaire,
): BatchJob<StockRow[] | null> {
  const locations = new Set<string>();
  const firstCodes = new Set<string | undefined>();
  yield* forEachInBatches(rows, ({ location, codes }) => {
    if (location !== '') locations.add(location);
    firstCodes.add(codes[0]);
  });
  const hasRowPerLocation = layout !== null || firstCodes.size < rows.length;
  if (locations.size < 2 || !hasRowPerLocation) return rows;

  const location = addQuestion(
    'location',
    Array.from(locations, createLocationOption),
  );
  return location === null
    ? null
    : rows.filter(row => row.location === location);
}

function createLocationOption(location: string): PosOption {
  return { value: location, label: location };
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
