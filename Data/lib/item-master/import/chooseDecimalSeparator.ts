import type { BatchJob } from '../../batchJob';
import { createMessage, type Message } from '../../i18n/message';
import { type DecimalSeparator, parseNumber } from '../../tables/parseNumber';
import { readRowBatches } from '../../tables/readTableFile';
import type { Row } from '../../tables/row';
import { createExcerpt, removeTextMarker } from './cleanCell';
import { describeSplitPrices } from './describeSplitPrices';
import type { ColumnMapping, ImportCurrency } from './importOptions';
import type { Table } from './table';

type DecimalDecision =
  { decimalSeparator: DecimalSeparator } | { question: Message };

interface Example {
  line: number;
  text: string;
}

interface Evidence {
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

const OTHER_SEPARATORS = { '.': ',', ',': '.' } as const;
const DIGITS_PER_GROUP = 3;

/** Reading stops at this many unambiguous prices. */
const SUFFICIENT_COUNT = 100;

/** One mistyped `12.5` must not turn a whole file of `1.990` into 1.99. */
const MAX_AMBIGUOUS_RATIO = 5;

export function* chooseDecimalSeparator(
  table: Table,
  columns: ColumnMapping,
  override: DecimalSeparator | undefined,
  currency: ImportCurrency,
): BatchJob<DecimalDecision> {
  const question =
    override !== '.' && describeSplitPrices(table, columns.price);
  if (question) return { question };
  if (override) return { decimalSeparator: override };

  // In such a currency, only the user decides that a price has a group of thousands.
  const hasThreeDecimals = currency.decimals === DIGITS_PER_GROUP;
  const { prices, otherNumbers } = yield* collectEvidence(
    table,
    columns,
    hasThreeDecimals,
  );
  // Columns can differ in format, so the others decide only for whole prices.
  const evidence =
    countUnambiguous(prices) + prices.ambiguousCount > 0
      ? prices
      : otherNumbers;
  const delimiter = table.source.kind === 'csv' ? table.source.delimiter : null;
  const decision = evaluateEvidence(evidence, delimiter, currency);
  if ('question' in decision || !hasThreeDecimals) return decision;

  const groupSeparator = OTHER_SEPARATORS[decision.decimalSeparator];
  const example =
    prices.ambiguousExamples[groupSeparator] ??
    otherNumbers.ambiguousExamples[groupSeparator];
  return example ? createQuestion(example) : decision;
}

function* collectEvidence(
  table: Table,
  columns: ColumnMapping,
  readsAllRows: boolean,
): BatchJob<{ prices: Evidence; otherNumbers: Evidence }> {
  const prices = createEvidence();
  const otherNumbers = createEvidence();
  const isSufficient = (evidence: Evidence): boolean =>
    !readsAllRows && countUnambiguous(evidence) >= SUFFICIENT_COUNT;
  for (const { rows } of readRowBatches(table.source)) {
    for (const row of rows) {
      if (row.line < table.firstDataLine) continue;
      addEvidence(prices, row, columns.price);
      if (!isSufficient(otherNumbers)) {
        addEvidence(otherNumbers, row, columns.cost);
        addEvidence(otherNumbers, row, columns.onHand);
      }
      if (isSufficient(prices)) return { prices, otherNumbers };
    }
    yield 0;
  }
  return { prices, otherNumbers };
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

function countUnambiguous({ pointCount, commaCount }: Evidence): number {
  return pointCount + commaCount;
}

function addEvidence(
  evidence: Evidence,
  row: Row,
  columnIndex: number | null,
): void {
  if (columnIndex === null || row.numberIndexes?.includes(columnIndex)) return;
  const cell = row.cells[columnIndex];
  if (!cell) return;
  if (!cell.includes('.') && !cell.includes(',')) {
    evidence.hasInteger ||= cell !== '0' && Boolean(parseNumber(cell, '.'));
    return;
  }
  const text = removeTextMarker(cell);
  const pointValue = parseNumber(text, '.');
  const commaValue = parseNumber(text, ',');
  if (pointValue === commaValue) return;
  if (commaValue === null) {
    evidence.pointCount++;
  } else if (pointValue === null) {
    evidence.commaCount++;
  } else {
    evidence.ambiguousCount++;
    const separator = Math.abs(pointValue) < Math.abs(commaValue) ? '.' : ',';
    evidence.ambiguousExamples[separator] ??= { line: row.line, text };
  }
}

function evaluateEvidence(
  evidence: Evidence,
  delimiter: string | null,
  currency: ImportCurrency,
): DecimalDecision {
  const { pointCount, commaCount, ambiguousCount } = evidence;
  const { '.': pointExample, ',': commaExample } = evidence.ambiguousExamples;
  const example = pointExample ?? commaExample;
  const margin = Math.abs(pointCount - commaCount);
  const isConclusive =
    margin > Math.min(pointCount, commaCount) &&
    margin * MAX_AMBIGUOUS_RATIO >= ambiguousCount;
  if (!example || isConclusive) {
    // Spreadsheets delimit with semicolons where the decimal separator is a comma.
    const hasComma = margin === 0 ? delimiter === ';' : commaCount > pointCount;
    return { decimalSeparator: hasComma ? ',' : '.' };
  }
  // `"1,280"` beside `980` is grouped in a comma-separated file, and in yen.
  const isGrouped =
    evidence.hasInteger &&
    countUnambiguous(evidence) === 0 &&
    !(pointExample && commaExample) &&
    ((commaExample && delimiter === ',') ||
      (currency.isChosen && currency.decimals === 0));
  return isGrouped
    ? { decimalSeparator: commaExample ? '.' : ',' }
    : createQuestion(example);
}

function createQuestion({ line, text }: Example): DecimalDecision {
  return {
    question: createMessage('masterImport.questions.decimalSeparator', {
      text: createExcerpt(text),
      line,
    }),
  };
}
