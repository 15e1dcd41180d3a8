import type { BatchJob } from '../../../batchJob';
import { createMessage, type Message } from '../../../i18n/message';
import type { DecimalSeparator } from '../../../tables/parseNumber';
import type { ColumnMapping, ImportCurrency } from '../importOptions';
import type { Table } from '../table';
import { describeSplitPrices } from './describeSplitPrices';
import {
  collectEvidence,
  type Evidence,
  type EvidenceScope,
  type Example,
  findMajoritySeparator,
  hasSeparators,
  hasThreeDigitNumber,
  isConclusive,
  OTHER_SEPARATORS,
} from './separatorEvidence';

export interface SeparatorDecision {
  decimalSeparator: DecimalSeparator;
  /** Whether a row that was not examined can still contradict `decimalSeparator`. */
  isAssumed?: boolean;
  /** Whether no number that was examined has a separator. */
  isDefault?: boolean;
  /** The prices' separator, which is a decimal separator wherever another column has it. */
  trustedSeparator?: DecimalSeparator;
}

const DIGITS_PER_GROUP = 3;

/** Chooses the decimal separator of the prices or, when all are whole, of the costs. */
export function* chooseDecimalSeparator(
  table: Table,
  columns: ColumnMapping,
  override: DecimalSeparator | undefined,
  currency: ImportCurrency,
  scope: EvidenceScope,
): BatchJob<SeparatorDecision | { question: Message }> {
  const question =
    override !== '.' && describeSplitPrices(table, columns.price);
  if (question) return { question };
  if (override) return { decimalSeparator: override };

  const moneyScope = currency.decimals === DIGITS_PER_GROUP ? 'allRows' : scope;
  const prices = yield* collectEvidence(table, [columns.price], moneyScope);
  const evidence = hasSeparators(prices)
    ? prices
    : yield* collectEvidence(table, [columns.cost], moneyScope);
  const delimiter = table.source.kind === 'csv' ? table.source.delimiter : null;
  const result = evaluateEvidence(evidence, delimiter, currency);
  return typeof result === 'string'
    ? {
        decimalSeparator: result,
        isAssumed: prices.isPartial || evidence.isPartial,
        isDefault: !hasSeparators(evidence),
      }
    : {
        question: createMessage(
          'masterImport.questions.decimalSeparator',
          result,
        ),
      };
}

/** Returns the separator, or the number that leaves it undecided. */
function evaluateEvidence(
  evidence: Evidence,
  delimiter: string | null,
  currency: ImportCurrency,
): DecimalSeparator | Example {
  const { ambiguousExamples } = evidence;
  const { '.': pointExample, ',': commaExample } = ambiguousExamples;
  const example = pointExample ?? commaExample;
  // Spreadsheets delimit with semicolons where the decimal separator is a comma.
  const separator =
    findMajoritySeparator(evidence) ?? (delimiter === ';' ? ',' : '.');
  if (!example) return separator;

  // In such a currency, only the user decides that a number has a group of thousands.
  const hasThreeDecimals = currency.decimals === DIGITS_PER_GROUP;
  if (isConclusive(evidence)) {
    return (
      (hasThreeDecimals && ambiguousExamples[OTHER_SEPARATORS[separator]]) ||
      separator
    );
  }
  if (
    hasThreeDecimals ||
    evidence.pointCount + evidence.commaCount > 0 ||
    (pointExample && commaExample)
  ) {
    return example;
  }
  const isGrouped =
    currency.isChosen && currency.decimals === 0
      ? evidence.maxPlainNumber > 0
      : commaExample && delimiter === ',' && hasThreeDigitNumber(evidence);
  if (!isGrouped) return example;
  return commaExample ? '.' : ',';
}
