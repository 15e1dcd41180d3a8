import type { BatchJob } from '../../../batchJob';
import { createMessage, type Message } from '../../../i18n/message';
import type { DecimalSeparator } from '../../../tables/parseNumber';
import type { ColumnMapping } from '../importOptions';
import type { Table } from '../table';
import type { SeparatorDecision } from './chooseDecimalSeparator';
import {
  collectEvidence,
  type Evidence,
  type EvidenceScope,
  type Example,
  findMajoritySeparator,
  isConclusive,
  OTHER_SEPARATORS,
} from './separatorEvidence';

/**
 * Chooses the decimal separator of the on-hand quantities and the pack sizes. A
 * system can localize its prices, `2,49`, and still write twelve as `12.000`.
 */
export function* chooseQuantitySeparator(
  table: Table,
  { onHand, packSize }: ColumnMapping,
  priceDecision: SeparatorDecision,
  scope: EvidenceScope,
): BatchJob<SeparatorDecision | { question: Message }> {
  const trustedSeparator = priceDecision.isDefault
    ? undefined
    : priceDecision.decimalSeparator;
  // Loyverse writes a pack of ten as `10.000`, also beside whole prices and stock.
  const hasPointPackSizes =
    table.source.kind === 'csv' &&
    table.source.delimiter === ',' &&
    priceDecision.decimalSeparator === '.';
  const evidence = yield* collectEvidence(
    table,
    hasPointPackSizes ? [onHand] : [onHand, packSize],
    scope,
    trustedSeparator,
  );
  const likelySeparator = findMajoritySeparator(evidence) ?? trustedSeparator;
  const decimalSeparator = likelySeparator ?? priceDecision.decimalSeparator;
  const example = findUndecidedExample(evidence, likelySeparator);
  return example
    ? {
        question: createMessage(
          'masterImport.questions.quantitySeparator',
          example,
        ),
      }
    : { decimalSeparator, isAssumed: evidence.isPartial, trustedSeparator };
}

function findUndecidedExample(
  evidence: Evidence,
  likelySeparator: DecimalSeparator | undefined,
): Example | undefined {
  const { ambiguousExamples, maxPlainNumber } = evidence;
  if (!likelySeparator) return ambiguousExamples['.'] ?? ambiguousExamples[','];
  // `1,200` beside `5` and the price `2.49`.
  const hasCommaGroups = likelySeparator === '.' && maxPlainNumber > 0;
  return hasCommaGroups || isConclusive(evidence)
    ? undefined
    : ambiguousExamples[OTHER_SEPARATORS[likelySeparator]];
}
