import Papa from 'papaparse';

import { isNumberText } from './parseNumber';

/** Whether `cells` are column names that the caller knows. */
export type HeaderPredicate = (cells: string[]) => boolean;

// The first wins a tie, and a comma is the most likely to be part of a value.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_LINE_COUNT = 30;
const NAMED_HEADER_SCORE = 1000;

// A code has no delimiter, except for grouping commas: `4,006,381,333,931`.
const ISOLATED_CODE_PATTERN = /^[^\t;|,]*$|^\d{1,3}(?:,\d{3})+$/;

// What remains of `Cola;19;2,49` before a cell that holds only the decimals.
const INTEGER_PART_PATTERN = /[\t;|][^\t;|]*\d$/;

/** papaparse's own guess reads `1;Cola 0,5l;2,49` as comma-separated. */
export function detectDelimiter(
  text: string,
  isHeaderRow: HeaderPredicate,
): string {
  const sample = text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .split(/[\r\n]+/, SAMPLE_LINE_COUNT);
  const candidates = DELIMITERS.filter(delimiter =>
    sample.some(line => line.includes(delimiter)),
  );
  if (candidates.length < 2) return candidates[0] ?? '\t';
  const scores = candidates.map(delimiter =>
    scoreDelimiter(sample, delimiter, isHeaderRow),
  );
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** The right delimiter isolates column names, codes and numbers. */
function scoreDelimiter(
  lines: string[],
  delimiter: string,
  isHeaderRow: HeaderPredicate,
): number {
  const rows = lines
    .filter(line => line.includes(delimiter))
    .flatMap(
      line => Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data,
    )
    .filter(cells => cells.length > 1);
  const isolatedCodeCount = rows.filter(([firstCell = '']) =>
    ISOLATED_CODE_PATTERN.test(firstCell),
  ).length;
  const numericRowCount = rows.filter(hasIsolatedNumber).length;
  const headerScore = rows.some(isHeaderRow) ? NAMED_HEADER_SCORE : 0;
  return headerScore + isolatedCodeCount + numericRowCount;
}

function hasIsolatedNumber(cells: string[]): boolean {
  return cells.some(
    (cell, index) =>
      isNumberText(cell) && !INTEGER_PART_PATTERN.test(cells[index - 1] ?? ''),
  );
}
