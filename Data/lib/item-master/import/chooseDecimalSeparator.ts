import type { BatchJob } from '../../batchJob';
import { createExcerpt } from './cleanCell';
import { describeCentPrices } from './describeCentPrices';
import { describeSplitPrices } from './describeSplitPrices';
import type { ColumnMapping, DecimalSeparator } from './importOptions';
import { parseNumber } from './parsePrice';
import { readRowBatches, type Row } from './readRows';
import type { Table } from './table';

type DecimalDecision =
  | { decimalSeparator: DecimalSeparator }
  | { decimalSeparator: null; reason: string };

interface Evidence {
  /** The numbers that are valid only with a decimal point. */
  pointCount: number;
  commaCount: number;
  /** Whether a nonzero number has no separator. */
  hasInteger: boolean;
  /** The numbers, such as `1.234`, whose value depends on the separator. */
  ambiguousCount: number;
  firstAmbiguous?: { line: number; text: string };
}

/** Spreadsheets delimit with semicolons where the decimal separator is a comma. */
const SEPARATORS_BY_DELIMITER: Record<string, DecimalSeparator> = {
  ',': '.',
  ';': ',',
};

/** Reading stops at this many unambiguous prices. */
const SUFFICIENT_COUNT = 100;

/** One mistyped `12.5` must not turn a whole file of `1.990` into 1.99. */
const MAX_AMBIGUOUS_RATIO = 5;

export function* chooseDecimalSeparator(
  table: Table,
  columns: ColumnMapping,
  override: DecimalSeparator | undefined,
): BatchJob<DecimalDecision> {
  const splitReason =
    override === '.' ? null : describeSplitPrices(table, columns.price);
  if (splitReason) return { decimalSeparator: null, reason: splitReason };
  if (override) return { decimalSeparator: override };
  const centsReason = describeCentPrices(table, columns.price);
  if (centsReason) return { decimalSeparator: null, reason: centsReason };

  const prices = createEvidence();
  const otherNumbers = createEvidence();
  const hasOtherNumbers = columns.cost !== null || columns.onHand !== null;
  for (const { rows } of readRowBatches(table.text, table.delimiter)) {
    for (const row of rows) {
      if (row.line < table.firstDataLine) continue;
      addEvidence(prices, row, columns.price);
      if (hasOtherNumbers && !isSufficient(otherNumbers)) {
        addEvidence(otherNumbers, row, columns.cost);
        addEvidence(otherNumbers, row, columns.onHand);
      }
      if (isSufficient(prices)) return evaluateEvidence(prices, table);
    }
    yield 0;
  }
  // Columns can differ in format, so the others decide only for whole prices.
  const hasWholePrices =
    prices.pointCount + prices.commaCount + prices.ambiguousCount === 0;
  return evaluateEvidence(hasWholePrices ? otherNumbers : prices, table);
}

function createEvidence(): Evidence {
  return { pointCount: 0, commaCount: 0, hasInteger: false, ambiguousCount: 0 };
}

function isSufficient(evidence: Evidence): boolean {
  return evidence.pointCount + evidence.commaCount >= SUFFICIENT_COUNT;
}

function addEvidence(
  evidence: Evidence,
  row: Row,
  columnIndex: number | null,
): void {
  const text = columnIndex === null ? undefined : row.cells[columnIndex];
  if (!text) return;
  if (!text.includes('.') && !text.includes(',')) {
    evidence.hasInteger ||= Boolean(parseNumber(text, '.'));
    return;
  }
  const pointValue = parseNumber(text, '.');
  const commaValue = parseNumber(text, ',');
  if (pointValue === commaValue) return;
  if (commaValue === null) {
    evidence.pointCount++;
  } else if (pointValue === null) {
    evidence.commaCount++;
  } else {
    evidence.ambiguousCount++;
    evidence.firstAmbiguous ??= { line: row.line, text };
  }
}

function evaluateEvidence(
  evidence: Evidence,
  { delimiter }: Table,
): DecimalDecision {
  const { pointCount, commaCount, ambiguousCount, firstAmbiguous } = evidence;
  const impliedSeparator = SEPARATORS_BY_DELIMITER[delimiter];
  const margin = Math.abs(pointCount - commaCount);
  const isConclusive =
    margin > Math.min(pointCount, commaCount) &&
    margin * MAX_AMBIGUOUS_RATIO >= ambiguousCount;
  if (firstAmbiguous && !isConclusive) {
    const { line, text } = firstAmbiguous;
    // `980` beside `"1,280"` in a comma file: both facts indicate grouping.
    const hasOnlyIntegers =
      evidence.hasInteger && pointCount + commaCount === 0;
    if (
      hasOnlyIntegers &&
      impliedSeparator &&
      !text.includes(impliedSeparator)
    ) {
      return { decimalSeparator: impliedSeparator };
    }
    return {
      decimalSeparator: null,
      reason: `"${createExcerpt(text)}" on line ${line} can be read as thousands or as decimals. Choose the decimal separator.`,
    };
  }
  if (margin === 0) return { decimalSeparator: impliedSeparator ?? '.' };
  return { decimalSeparator: commaCount > pointCount ? ',' : '.' };
}
