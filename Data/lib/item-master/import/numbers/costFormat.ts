import type { BatchJob } from '../../../batchJob';
import { createMessage, type Message } from '../../../i18n/message';
import {
  type DecimalSeparator,
  parseNumber,
} from '../../../tables/parseNumber';
import { createExcerpt } from '../cleanCell';
import type { ColumnMapping } from '../importOptions';
import type { Table } from '../table';
import { hasWholePrices } from './centPrices';
import { createNumberReader } from './createNumberReader';
import {
  collectEvidence,
  findMajoritySeparator,
  isConclusive,
  OTHER_SEPARATORS,
} from './separatorEvidence';

/** Above this multiple of the price, a cost's decimals were read as a group of thousands. */
const MAX_COST_RATIO = 100;

/** Above this fraction of a price in cents, a cost in major units would be three times the price. */
const MAX_MAJOR_UNIT_RATIO = 0.03;

/** A system can localize its prices, `2,49`, and still write the costs `0.85` and `1.250`. */
export function* chooseCostSeparator(
  table: Table,
  columns: ColumnMapping,
  priceSeparator: DecimalSeparator,
): BatchJob<DecimalSeparator> {
  const otherSeparator = OTHER_SEPARATORS[priceSeparator];
  const evidence = yield* collectEvidence(
    table,
    [columns.cost],
    'sample',
    priceSeparator,
  );
  const hasOtherSeparator = isConclusive(evidence)
    ? findMajoritySeparator(evidence) === otherSeparator
    : evidence.ambiguousExamples[otherSeparator] &&
      calculateCostRatio(table, columns, priceSeparator) > MAX_COST_RATIO;
  return hasOtherSeparator ? otherSeparator : priceSeparator;
}

/**
 * Returns whether the costs are in cents, as the prices are, or a question.
 * Beside a price of 249, the cost `180.5` is, `1.80` is not, and `2` can be either.
 */
export function detectCentCosts(
  table: Table,
  columns: ColumnMapping,
  decimalSeparator: DecimalSeparator,
): boolean | Message {
  if (
    calculateCostRatio(table, columns, decimalSeparator) > MAX_MAJOR_UNIT_RATIO
  ) {
    return true;
  }
  if (!hasWholePrices(table, columns.cost, decimalSeparator)) return false;
  const row = table.sampleRows.find(
    createNumberReader(columns.cost, parseNumber, decimalSeparator),
  );
  return (
    !row ||
    createMessage('masterImport.questions.centCosts', {
      text: createExcerpt(row.cells[columns.cost ?? -1]),
      line: row.line,
    })
  );
}

/** Returns the sample's median ratio of cost to price, or NaN when no row has both. */
function calculateCostRatio(
  { sampleRows }: Table,
  { price, cost }: ColumnMapping,
  decimalSeparator: DecimalSeparator,
): number {
  const readPrice = createNumberReader(price, parseNumber, decimalSeparator);
  const readCost = createNumberReader(cost, parseNumber, decimalSeparator);
  const ratios = sampleRows
    .map(row => (readCost(row) ?? 0) / (readPrice(row) ?? 0))
    .filter(ratio => ratio > 0 && Number.isFinite(ratio))
    .sort((first, second) => first - second);
  return ratios[Math.floor(ratios.length / 2)] ?? NaN;
}
