import type { BatchJob } from '../../../batchJob';
import {
  type DecimalSeparator,
  parseNumber,
} from '../../../tables/parseNumber';
import { readRowBatches } from '../../../tables/readTableFile';
import type { Row } from '../../../tables/row';
import { removeTextMarker } from '../cleanCell';
import type { ColumnMapping } from '../importOptions';
import { SAMPLE_ROW_COUNT, type Table } from '../table';
import { createNumberReader } from './createNumberReader';

export interface Example {
  line: number;
  text: string;
}

export interface Evidence {
  /** The numbers that are valid only with a decimal point. */
  pointCount: number;
  commaCount: number;
  /** Whether a nonzero number has no separator. */
  hasInteger: boolean;
  /** The numbers, such as `1.234`, whose value depends on the separator. */
  ambiguousCount: number;
  /** The first of those that contains each separator. */
  ambiguousExamples: Partial<Record<DecimalSeparator, Example>>;
}

interface FileEvidence {
  prices: Evidence;
  otherNumbers: Evidence;
  /** Whether the rows that were not read could change the decision. */
  isPartial: boolean;
}

/**
 * Where reading stops: at the last row, at SUFFICIENT_COUNT unambiguous prices,
 * or also after a sample that has no ambiguous number.
 */
export type EvidenceScope = 'allRows' | 'sufficient' | 'sample';

const SUFFICIENT_COUNT = 100;

/** One mistyped `12.5` must not turn a whole file of `1.990` into 1.99. */
export const MAX_AMBIGUOUS_RATIO = 5;

export function* collectEvidence(
  table: Table,
  { price, cost, onHand, packSize }: ColumnMapping,
  scope: EvidenceScope,
): BatchJob<FileEvidence> {
  const prices = createEvidence();
  const otherNumbers = createEvidence();
  // Loyverse writes a pack of ten as `10.000`, in a comma-separated file.
  const isCommaSeparated =
    table.source.kind === 'csv' && table.source.delimiter === ',';
  const counters = [
    createCounter(prices, price),
    ...[cost, onHand, isCommaSeparated ? null : packSize].map(index =>
      createCounter(otherNumbers, index),
    ),
  ];
  let rowCount = 0;
  for (const { rows } of readRowBatches(table.source)) {
    const ambiguousCount = prices.ambiguousCount + otherNumbers.ambiguousCount;
    if (
      scope === 'sample' &&
      rowCount >= SAMPLE_ROW_COUNT &&
      ambiguousCount === 0
    ) {
      return { prices, otherNumbers, isPartial: true };
    }
    const dataRows = rows.filter(row => row.line >= table.firstDataLine);
    counters.forEach(countRow => dataRows.forEach(countRow));
    rowCount += rows.length;
    if (scope !== 'allRows' && isSufficient(prices)) break;
    yield 0;
  }
  return { prices, otherNumbers, isPartial: false };
}

/** Returns the separator of the column's unambiguous numbers in the sample, if they agree. */
export function findColumnSeparator(
  { sampleRows }: Table,
  columnIndex: number | null,
): DecimalSeparator | null {
  const evidence = createEvidence();
  sampleRows.forEach(createCounter(evidence, columnIndex));
  if (evidence.commaCount === 0) return evidence.pointCount > 0 ? '.' : null;
  return evidence.pointCount === 0 ? ',' : null;
}

export function countUnambiguous({ pointCount, commaCount }: Evidence): number {
  return pointCount + commaCount;
}

function isSufficient(evidence: Evidence): boolean {
  return (
    countUnambiguous(evidence) >= SUFFICIENT_COUNT ||
    (evidence.hasInteger &&
      evidence.ambiguousCount > SUFFICIENT_COUNT * MAX_AMBIGUOUS_RATIO)
  );
}

function createEvidence(): Evidence {
  return {
    pointCount: 0,
    commaCount: 0,
    hasInteger: false,
    ambiguousCount: 0,
    ambiguousExamples: {},
  };
}

/** Returns a function that adds one row's number to `evidence`. */
function createCounter(
  evidence: Evidence,
  columnIndex: number | null,
): (row: Row) => void {
  if (columnIndex === null) return () => undefined;
  const readWithPoint = createNumberReader(columnIndex, parseNumber, '.');
  const readWithComma = createNumberReader(columnIndex, parseNumber, ',');
  return row => {
    if (row.numberIndexes?.includes(columnIndex)) return;
    const pointValue = readWithPoint(row);
    const commaValue = readWithComma(row);
    if (pointValue === commaValue) {
      evidence.hasInteger ||= Boolean(pointValue);
    } else if (commaValue === null) {
      evidence.pointCount++;
    } else if (pointValue === null) {
      evidence.commaCount++;
    } else {
      evidence.ambiguousCount++;
      const separator = Math.abs(pointValue) < Math.abs(commaValue) ? '.' : ',';
      evidence.ambiguousExamples[separator] ??= {
        line: row.line,
        text: removeTextMarker(row.cells[columnIndex] ?? ''),
      };
    }
  };
}
