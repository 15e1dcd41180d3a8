import Papa from 'papaparse';

import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import type { Row, RowBatch } from './row';

interface ParsedChunk {
  rows: Row[];
  lineCount: number;
  /** The lines of a row whose quoted cell continues in the next chunk. */
  remainder: string;
}

export interface CsvText {
  text: string;
  delimiter: string;
  /** The cache of `readCsvRows`, initially empty. Finding a layout reads these rows too. */
  firstChunks: ParsedChunk[];
}

const CACHED_LINE_COUNT = 1000;
const CHUNK_LENGTH = 16_384;
const MAX_ROW_LENGTH = 1_000_000;

/** Reads CSV text in batches of whole rows, blank ones included. The rows must not be mutated. */
export function* readCsvRows({
  text,
  delimiter,
  firstChunks,
}: CsvText): Generator<RowBatch, void, void> {
  const lineEndPattern = /\r\n?|\n/g;
  let offset = 0;
  let line = 1;
  let remainder = '';
  for (let chunkIndex = 0; offset < text.length; chunkIndex++) {
    lineEndPattern.lastIndex = offset + CHUNK_LENGTH;
    const end = lineEndPattern.test(text)
      ? lineEndPattern.lastIndex
      : text.length;
    if (remainder.length > MAX_ROW_LENGTH) throw createUnclosedQuoteError(line);
    if (end - offset > CHUNK_LENGTH + MAX_ROW_LENGTH) {
      throw new InputError(
        createMessage('masterImport.file.lineTooLong', {
          limit: MAX_ROW_LENGTH,
        }),
      );
    }
    const parsedChunk =
      firstChunks[chunkIndex] ??
      parseChunk(
        remainder + normalizeChunk(text.slice(offset, end), delimiter),
        delimiter,
        line,
        end === text.length,
      );
    if (line <= CACHED_LINE_COUNT) firstChunks[chunkIndex] = parsedChunk;
    offset = end;
    line += parsedChunk.lineCount;
    remainder = parsedChunk.remainder;
    yield { rows: parsedChunk.rows, progress: end / text.length };
  }
}

export function createUnclosedQuoteError(line: number): InputError {
  return new InputError(
    createMessage('masterImport.file.unclosedQuote', { line }),
  );
}

/** Returns lines joined by LF, without a final line ending. */
function normalizeChunk(chunk: string, delimiter: string): string {
  let text = chunk.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  // papaparse recognizes an opening quote only directly after the delimiter.
  if (text.includes(' "')) {
    text = text.replace(
      new RegExp(`[${delimiter}] +"(?!")`, 'g'),
      `${delimiter}"`,
    );
  }
  return text.endsWith('\n') ? text.slice(0, -1) : text;
}

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // papaparse accepts spaces after a closing quote only before a line ending.
  const result = Papa.parse<string[]>(`${text}\n`, {
    delimiter,
    newline: '\n',
  });
  if (result.errors.length === 0) result.data.pop();
  return result;
}

function parseChunk(
  chunk: string,
  delimiter: string,
  firstLine: number,
  isLastChunk: boolean,
): ParsedChunk {
  return (
    parseWellFormedChunk(chunk, delimiter, firstLine) ??
    parseLineByLine(chunk, delimiter, firstLine, isLastChunk)
  );
}

/** The fast path. Returns null when a quote is malformed or still open. */
function parseWellFormedChunk(
  chunk: string,
  delimiter: string,
  firstLine: number,
): ParsedChunk | null {
  const { data, errors } = parseCsv(chunk, delimiter);
  if (errors.length > 0) return null;
  const hasMultilineRow =
    chunk.includes('"') && countLines(chunk) > data.length;
  let nextLine = firstLine;
  const rows = data.map(cells => {
    const line = nextLine;
    nextLine += hasMultilineRow ? countLines(cells.join('')) : 1;
    return { line, cells, isMultiline: nextLine > line + 1 };
  });
  return { rows, lineCount: nextLine - firstLine, remainder: '' };
}

function countLines(text: string): number {
  return text.split('\n').length;
}

/** Parses each row separately, so that a stray quote affects only its line. */
function parseLineByLine(
  chunk: string,
  delimiter: string,
  firstLine: number,
  isLastChunk: boolean,
): ParsedChunk {
  const lines = chunk.split('\n');
  const rows: Row[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = firstLine + index;
    const text = lines[index] ?? '';
    const { data, errors } = parseCsv(text, delimiter);
    if (errors.length === 0) {
      rows.push({ line, cells: data[0] ?? [] });
      continue;
    }
    if (errors.every(error => error.code === 'MissingQuotes')) {
      const endIndex = findClosingLineIndex(lines, index);
      if (endIndex === lines.length && !isLastChunk) {
        const remainder = `${lines.slice(index).join('\n')}\n`;
        return { rows, lineCount: index, remainder };
      }
      const laterText = lines.slice(index + 1, endIndex + 1).join('\n');
      const multilineRow = parseCsv(`${text}\n${laterText}`, delimiter);
      if (multilineRow.errors.length === 0 && multilineRow.data.length === 1) {
        rows.push({
          line,
          cells: multilineRow.data[0] ?? [],
          isMultiline: true,
        });
        index = endIndex;
        continue;
      }
      // In `"Tray 9""`, an inch mark makes the closing quote look escaped.
      if (!text.endsWith('""') && laterText.trim() !== '') {
        throw createUnclosedQuoteError(line);
      }
    }
    const cells = text.split(delimiter).map(removeEnclosingQuotes);
    rows.push({ line, cells, hasStrayQuote: true });
  }
  return { rows, lineCount: lines.length, remainder: '' };
}

/** Finds the next line with an odd number of quotes, or `lines.length`. */
function findClosingLineIndex(lines: string[], openingIndex: number): number {
  for (let index = openingIndex + 1; index < lines.length; index++) {
    const quoteCount = (lines[index] ?? '').split('"').length - 1;
    if (quoteCount % 2 === 1) return index;
  }
  return lines.length;
}

function removeEnclosingQuotes(cell: string): string {
  return cell.startsWith('"') && cell.endsWith('"') ? cell.slice(1, -1) : cell;
}
