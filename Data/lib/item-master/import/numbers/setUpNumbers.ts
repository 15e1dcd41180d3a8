import type { BatchJob } from '../../../batchJob';
import { createMessage } from '../../../i18n/message';
import type { DecimalSeparator } from '../../../tables/parseNumber';
import { type Blocker, createBlocker, isBlocker } from '../blocker';
import type { ColumnMapping, ImportCurrency } from '../importOptions';
import type { ImportSetup } from '../masterImport';
import type { Table } from '../table';
import {
  describeCentPrices,
  getCentDecimals,
  hasWholePrices,
} from './centPrices';
import {
  chooseDecimalSeparator,
  type SeparatorDecision,
} from './chooseDecimalSeparator';
import { chooseQuantitySeparator } from './chooseQuantitySeparator';
import { chooseCostSeparator, detectCentCosts } from './costFormat';
import type { NumberFormat } from './createFieldReaders';
import type { EvidenceScope } from './separatorEvidence';

/** Decides how the numbers are written, and records that in `setup`. */
export function* setUpNumbers(
  setup: ImportSetup,
  table: Table,
  columns: ColumnMapping,
  currency: ImportCurrency,
  scope: EvidenceScope,
): BatchJob<NumberFormat | Blocker> {
  const { choices } = setup;
  setup.fileOptionNames.push('decimalSeparator');
  const prices = yield* chooseDecimalSeparator(
    table,
    columns,
    choices.decimalSeparator,
    currency,
    scope,
  );
  if ('question' in prices) {
    return createBlocker(prices.question, 'decimalSeparator');
  }
  choices.decimalSeparator = prices.decimalSeparator;
  const costSeparator = yield* chooseCostSeparator(
    table,
    columns,
    prices.decimalSeparator,
  );

  const centDecimals = getCentDecimals(currency);
  const canBeCents =
    centDecimals > 0 &&
    hasWholePrices(table, columns.price, prices.decimalSeparator);
  yield 0;
  const blocker =
    setUpCentPrices(setup, table, columns, canBeCents) ??
    setUpCentCosts(setup, table, columns, costSeparator);
  if (blocker) return blocker;

  const quantities = yield* setUpQuantities(
    setup,
    table,
    columns,
    prices,
    scope,
  );
  if (isBlocker(quantities)) return quantities;
  return {
    prices,
    costs: { ...prices, decimalSeparator: costSeparator },
    quantities,
    centDecimals: choices.hasCentPrices ? centDecimals : 0,
    hasCentCosts: Boolean(choices.hasCentPrices && choices.hasCentCosts),
  };
}

function setUpCentPrices(
  { choices, fileOptionNames }: ImportSetup,
  table: Table,
  columns: ColumnMapping,
  canBeCents: boolean,
): Blocker | null {
  if (!canBeCents) {
    return choices.hasCentPrices
      ? createBlocker(
          createMessage('masterImport.questions.notCents'),
          'hasCentPrices',
        )
      : null;
  }
  fileOptionNames.push('hasCentPrices');
  const question =
    choices.hasCentPrices === undefined &&
    describeCentPrices(table, columns.price);
  if (question) return createBlocker(question, 'hasCentPrices');
  choices.hasCentPrices ??= false;
  return null;
}

function setUpCentCosts(
  { choices, fileOptionNames }: ImportSetup,
  table: Table,
  columns: ColumnMapping,
  decimalSeparator: DecimalSeparator,
): Blocker | null {
  if (!choices.hasCentPrices || columns.cost === null) return null;
  fileOptionNames.push('hasCentCosts');
  const result =
    choices.hasCentCosts ?? detectCentCosts(table, columns, decimalSeparator);
  if (typeof result !== 'boolean') return createBlocker(result, 'hasCentCosts');
  choices.hasCentCosts = result;
  return null;
}

function* setUpQuantities(
  { choices, fileOptionNames }: ImportSetup,
  table: Table,
  columns: ColumnMapping,
  priceDecision: SeparatorDecision,
  scope: EvidenceScope,
): BatchJob<SeparatorDecision | Blocker> {
  if (choices.quantitySeparator) {
    fileOptionNames.push('quantitySeparator');
    return { decimalSeparator: choices.quantitySeparator };
  }
  const decision = yield* chooseQuantitySeparator(
    table,
    columns,
    priceDecision,
    scope,
  );
  if (!('question' in decision)) return decision;
  fileOptionNames.push('quantitySeparator');
  return createBlocker(decision.question, 'quantitySeparator');
}
