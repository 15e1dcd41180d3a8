import type { BatchJob } from '../../../batchJob';
import {
  type DecimalSeparator,
  parseNumber,
} from '../../../tables/parseNumber';
import { readRowBatches } from '../../../tables/readTableFile';
import type { Row } from '../../../tables/row';
import { createExcerpt, removeTextMarker } from '../cleanCell';
import type { Table } from '../table';
import { createNumberReader } from './createNumberReader';

export interface Example {
  line: number;
  text: string;
}

/** What the text cells of some columns show about their decimal separator. */
export interface Evidence {
  /** The numbers that are valid only with a decimal point. */
  pointCount: number;
  commaCount: number;
  /** The largest number that has no separator or is in a number cell, or 0. */
  maxPlainNumber: number;
  /** The numbers, such as `1.234`, whose value depends on the separator. */
  ambiguousCount: number;
  /** The first of those that contains each separator. */
  ambiguousExamples: Partial<Record<DecimalSeparator, Example>>;
  /** Whether the rows that were not read could change the decision. */
  isPartial: boolean;
}

/**
 * Where reading stops: at the last row, at SUFFICIENT_COUNT unambiguous numbers,
 * or also after a sample that has no ambiguous number.
 */
export type EvidenceScope = 'allRows' | 'sufficient' | 'sample';

export const OTHER_SEPARATORS = { '.': ',', ',': '.' } as const;

const SUFFICIENT_COUNT = 100;

/** One mistyped `12.5` must not turn a whole file of `1.990` into 1.99. */
const MAX_AMBIGUOUS_RATIO = 5;

/** An ambiguous number that has `trustedSeparator` is no reason to read past the sample. */
export function* collectEvidence(
  table: Table,
  columnIndexes: (number | null)[],
  scope: EvidenceScope,
  trustedSeparator?: DecimalSeparator,
): BatchJob<Evidence> {
  const indexes = columnIndexes.filter(index => index !== null);
  const evidence: Evidence = {
    pointCount: 0,
    commaCount: 0,
    maxPlainNumber: 0,
    ambiguousCount: 0,
    ambiguousExamples: {},
    isPartial: false,
  };
  if (indexes.length === 0) return evidence;

  const counters = indexes.map(index => createCounter(evidence, index));
  /** Returns whether reading can stop. */
  const countRows = (rows: Row[]): boolean =>
    counters.some(countRow =>
      rows.some(
        row => countRow(row) && scope !== 'allRows' && isSufficient(evidence),
      ),
    );

  if (scope === 'sample') {
    evidence.isPartial = !countRows(table.sampleRows);
    yield 0;
    const needsMoreRows =
      evidence.isPartial &&
      Object.keys(evidence.ambiguousExamples).some(
        separator => separator !== trustedSeparator,
      );
    return needsMoreRows
      ? yield* collectEvidence(table, indexes, 'sufficient')
      : evidence;
  }
  for (const { rows } of readRowBatches(table.source)) {
    if (countRows(rows.filter(row => row.line >= table.firstDataLine))) break;
    yield 0;
  }
  return evidence;
}

export function hasSeparators({
  pointCount,
  commaCount,
  ambiguousCount,
}: Evidence): boolean {
  return pointCount + commaCount + ambiguousCount > 0;
}

/** Returns the separator of most unambiguous numbers, or null for a tie. */
export function findMajoritySeparator({
  pointCount,
  commaCount,
}: Evidence): DecimalSeparator | null {
  if (pointCount === commaCount) return null;
  return pointCount > commaCount ? '.' : ',';
}

/** Whether the majority is large enough to decide the ambiguous numbers. */
export function isConclusive({
  pointCount,
  commaCount,
  ambiguousCount,
}: Evidence): boolean {
  const margin = Math.abs(pointCount - commaCount);
  return (
    margin > Math.min(pointCount, commaCount) &&
    margin * MAX_AMBIGUOUS_RATIO >= ambiguousCount
  );
}

function isSufficient(evidence: Evidence): boolean {
  return (
    evidence.pointCount + evidence.commaCount >= SUFFICIENT_COUNT ||
    (hasThreeDigitNumber(evidence) &&
      evidence.ambiguousCount > SUFFICIENT_COUNT * MAX_AMBIGUOUS_RATIO)
  );
}

/** Beside `980`, `1,280` has the magnitude of 1280. Beside `18`, it can be 1.28. */
export function hasThreeDigitNumber({ maxPlainNumber }: Evidence): boolean {
  return maxPlainNumber >= 100;
}

/** The counter adds a row's cell to `evidence`, and returns whether it is a number with a separator. */
function createCounter(
  evidence: Evidence,
  columnIndex: number,
): (row: Row) => boolean {
  const readWithPoint = createNumberReader(columnIndex, parseNumber, '.');
  const readWithComma = createNumberReader(columnIndex, parseNumber, ',');
  const neutralCells = new Set<string | undefined>();
  return row => {
    const cell = row.cells[columnIndex];
    if (neutralCells.has(cell)) return false;
    const pointValue = readWithPoint(row);
    const commaValue = readWithComma(row);
    if (pointValue === commaValue) {
      if (!row.numberIndexes?.includes(columnIndex)) neutralCells.add(cell);
      evidence.maxPlainNumber = Math.max(
        evidence.maxPlainNumber,
        pointValue ?? 0,
      );
      return false;
    }
    if (commaValue === null) {
      evidence.pointCount++;
    } else if (pointValue === null) {
      evidence.commaCount++;
    } else {
      evidence.ambiguousCount++;
      const separator = Math.abs(pointValue) < Math.abs(commaValue) ? '.' : ',';
      evidence.ambiguousExamples[separator] ??= {
        line: row.line,
        text: createExcerpt(removeTextMarker(cell ?? '')),
      };
    }
    return true;
  };
}
