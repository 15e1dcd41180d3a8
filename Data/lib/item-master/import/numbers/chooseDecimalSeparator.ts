import type { BatchJob } from '../../../batchJob';
import { createMessage, type Message } from '../../../i18n/message';
import type { DecimalSeparator } from '../../../tables/parseNumber';
import { createExcerpt } from '../cleanCell';
import type { ColumnMapping, ImportCurrency } from '../importOptions';
import type { Table } from '../table';
import { describeSplitPrices } from './describeSplitPrices';
import {
  collectEvidence,
  countUnambiguous,
  type Evidence,
  type EvidenceScope,
  type Example,
  MAX_AMBIGUOUS_RATIO,
} from './separatorEvidence';

/** `isAssumed`: a row that was not examined can still contradict the separator. */
type DecimalDecision =
  | { decimalSeparator: DecimalSeparator; isAssumed?: boolean }
  | { question: Message };

export const OTHER_SEPARATORS = { '.': ',', ',': '.' } as const;
const DIGITS_PER_GROUP = 3;

export function* chooseDecimalSeparator(
  table: Table,
  columns: ColumnMapping,
  override: DecimalSeparator | undefined,
  currency: ImportCurrency,
  scope: EvidenceScope,
): BatchJob<DecimalDecision> {
  const question =
    override !== '.' && describeSplitPrices(table, columns.price);
  if (question) return { question };
  if (override) return { decimalSeparator: override };

  // In such a currency, only the user decides that a price has a group of thousands.
  const hasThreeDecimals = currency.decimals === DIGITS_PER_GROUP;
  const { prices, otherNumbers, isPartial } = yield* collectEvidence(
    table,
    columns,
    hasThreeDecimals ? 'allRows' : scope,
  );
  // Columns can differ in format, so the others decide only for whole prices.
  const evidence =
    countUnambiguous(prices) + prices.ambiguousCount > 0
      ? prices
      : otherNumbers;
  const delimiter = table.source.kind === 'csv' ? table.source.delimiter : null;
  const decision = evaluateEvidence(evidence, delimiter, currency);
  if ('question' in decision) return decision;
  if (!hasThreeDecimals) return { ...decision, isAssumed: isPartial };

  const groupSeparator = OTHER_SEPARATORS[decision.decimalSeparator];
  const example =
    prices.ambiguousExamples[groupSeparator] ??
    otherNumbers.ambiguousExamples[groupSeparator];
  return example ? createQuestion(example) : decision;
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
