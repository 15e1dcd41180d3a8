import type { BatchJob } from '../../batchJob';
import { checkColumnCount } from '../limits';
import type { Row } from '../row';
import { formatNumberCell, type NumberStyle } from './numberCells';
import { type Attributes, parseXml, unescapeXml } from './parseXml';
import type { ZipEntry } from './zipEntries';

const LETTER_A_CODE = 65;
const LETTER_COUNT = 26;

const PLAIN_STRING_PATTERN =
  /<si><t(?: xml:space="preserve")?>([^<]*)<\/t><\/si>/g;

// A cell with no formula or rich text, as the usual programs write it, and any
// start of a row before it. The groups: row, column, style, type, value, inline text.
const PLAIN_CELL_PATTERN =
  /<(?:\/row><row r="(\d+)"[^>/]*><)?c r="([A-Z]+)\d+"(?: s="(\d+)")?(?: t="(\w+)")?(?:><v>([^<&]*)<\/v><\/c>|><is><t(?: xml:space="preserve")?>([^<&]*)<\/t><\/is><\/c>| ?\/>)/g;

/** Reads sharedStrings.xml. A cell of type `s` holds an index into the result. */
export function* readSharedStrings(entry: ZipEntry): BatchJob<string[]> {
  const strings: string[] = [];
  let runs: string[] = [];
  yield* parseXml(entry, {
    onOpen(name) {
      if (name === 'si') runs = [];
    },
    onClose(name, text) {
      if (name === 'si') strings.push(decodeEscapes(runs.join('')));
      else collectRun(runs, name, text);
    },
    fastPath: {
      pattern: PLAIN_STRING_PATTERN,
      onMatch: match =>
        strings.push(decodeEscapes(unescapeXml(match[1] ?? ''))),
    },
  });
  return strings;
}

/** Returns the rows that have a value. A row ends at its last value. */
export function* readSheetRows(
  entry: ZipEntry,
  sharedStrings: string[],
  styles: NumberStyle[],
): BatchJob<Row[]> {
  const rows: Row[] = [];
  let row = createRow(0);
  let columnIndex = -1;
  let cell: Attributes = {};
  let formula = '';
  let runs: string[] = [];

  function addCell(value: string, type = 'n', styleIndex = '0'): void {
    checkColumnCount(columnIndex + 1);
    let text: string;
    if (type === 's') {
      text = sharedStrings[Number(value)] ?? '';
    } else if (type === 'b') {
      text = value === '1' ? 'TRUE' : 'FALSE';
    } else if (type === 'n' && !Number.isNaN(Number(value))) {
      text = formatNumberCell(value, styles[Number(styleIndex)]);
      row.numberIndexes.push(columnIndex);
    } else {
      text = decodeEscapes(value);
    }
    const { cells } = row;
    if (cells.length === 0) rows.push(row);
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = text;
  }

  function addPlainCell(match: RegExpExecArray): void {
    if (match[1]) row = createRow(Number(match[1]));
    columnIndex = getColumnIndex(match[2] ?? '');
    const value = match[5] ?? match[6];
    if (value) addCell(value, match[4], match[3]);
  }

  // The `r` attribute is optional, on a row and on a cell.
  yield* parseXml(entry, {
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
        const value = runs.join('') || (cell.t === 'str' ? '' : formula);
        if (value !== '') addCell(value, cell.t, cell.s);
      } else if (name === 'f') {
        formula = `=${text}`;
      } else {
        collectRun(runs, name, text);
      }
    },
    fastPath: { pattern: PLAIN_CELL_PATTERN, onMatch: addPlainCell },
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

/** Decodes the `_x000D_` notation of characters that XML cannot hold, and drops NULs. */
function decodeEscapes(text: string): string {
  if (!text.includes('_x')) return text;
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_match, digits: string) =>
    digits === '0000' ? '' : String.fromCharCode(parseInt(digits, 16)),
  );
}

/** Returns 27 for the `reference` AB12. */
function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (
    let index = 0;
    index < reference.length && reference.charCodeAt(index) >= LETTER_A_CODE;
    index++
  ) {
    columnNumber =
      columnNumber * LETTER_COUNT +
      reference.charCodeAt(index) -
      LETTER_A_CODE +
      1;
  }
  return columnNumber - 1;
}
