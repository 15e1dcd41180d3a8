import type { BatchJob } from '../../batchJob';
import { checkColumnCount } from '../limits';
import type { Row } from '../row';
import { formatNumberCell, type NumberStyle } from './numberCells';
import { type Attributes, parseXml } from './parseXml';

const LETTER_A_CODE = 65;
const LETTER_COUNT = 26;

/** Reads sharedStrings.xml. A cell of type `s` holds an index into the result. */
export function* readSharedStrings(chunks: Uint8Array[]): BatchJob<string[]> {
  const strings: string[] = [];
  let runs: string[] = [];
  yield* parseXml(chunks, {
    onOpen(name) {
      if (name === 'si') runs = [];
    },
    onClose(name, text) {
      if (name === 'si') strings.push(joinRuns(runs));
      else collectRun(runs, name, text);
    },
  });
  return strings;
}

/** Returns the rows that have a value. A row ends at its last value. */
export function* readSheetRows(
  chunks: Uint8Array[],
  sharedStrings: string[],
  styles: NumberStyle[],
): BatchJob<Row[]> {
  const rows: Row[] = [];
  let row = createRow(0);
  let columnIndex = -1;
  let cell: Attributes = {};
  let formula = '';
  let runs: string[] = [];

  function addCell(value: string): void {
    checkColumnCount(columnIndex + 1);
    const { t: type = 'n', s: styleIndex = 0 } = cell;
    let text = value;
    if (type === 's') {
      text = sharedStrings[Number(value)] ?? '';
    } else if (type === 'b') {
      text = value === '1' ? 'TRUE' : 'FALSE';
    } else if (type === 'n' && !Number.isNaN(Number(value))) {
      text = formatNumberCell(value, styles[Number(styleIndex)]);
      row.numberIndexes.push(columnIndex);
    }
    while (row.cells.length < columnIndex) row.cells.push('');
    row.cells[columnIndex] = text;
  }

  // The `r` attribute is optional, on a row and on a cell.
  yield* parseXml(chunks, {
    onOpen(name, getAttributes) {
      if (name === 'c') {
        cell = getAttributes();
        columnIndex = cell.r ? getColumnIndex(cell.r) : columnIndex + 1;
        runs = [];
        formula = '';
      } else if (name === 'row') {
        row = createRow(Number(getAttributes().r ?? row.line + 1));
        columnIndex = -1;
      }
    },
    onClose(name, text) {
      if (name === 'c') {
        // Programs other than spreadsheets save no result. Only text (`str`) can be empty.
        const value = joinRuns(runs) || (cell.t === 'str' ? '' : formula);
        if (value !== '') addCell(value);
      } else if (name === 'row') {
        if (row.cells.length > 0) rows.push(row);
      } else if (name === 'f') {
        formula = `=${text}`;
      } else {
        collectRun(runs, name, text);
      }
    },
  });
  return rows;
}

function createRow(line: number): Row & { numberIndexes: number[] } {
  return { line, cells: [], numberIndexes: [] };
}

function collectRun(runs: string[], elementName: string, text: string): void {
  if (elementName === 'v' || elementName === 't') runs.push(text);
  // The `t` inside an `rPh` is the reading of Japanese text, not part of it.
  else if (elementName === 'rPh') runs.pop();
}

/** Also decodes the `_x000D_` notation of characters that XML cannot hold, and drops NULs. */
function joinRuns(runs: string[]): string {
  const text = runs.join('');
  if (!text.includes('_x')) return text;
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_match, digits: string) =>
    digits === '0000' ? '' : String.fromCharCode(parseInt(digits, 16)),
  );
}

/** Returns 27 for the `reference` AB12. */
function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= LETTER_A_CODE; index++) {
    columnNumber =
      columnNumber * LETTER_COUNT +
      reference.charCodeAt(index) -
      LETTER_A_CODE +
      1;
  }
  return columnNumber - 1;
}
