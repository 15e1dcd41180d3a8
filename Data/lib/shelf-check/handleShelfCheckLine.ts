import { normalizeCode } from '../codes/normalizeCode';
import { classifyLine } from '../counting/classifyLine';
import { findSplitAtPause } from '../counting/findScanAfterKeys';
import { COMMANDS } from '../counting/handleCommand';
import { isSameProduct } from '../item-master/isSameProduct';
import { hasExactCode } from '../item-master/masterIndex';
import type { Settings } from '../schema';
import type { Catalog } from '../valuation/catalog';

export const MAX_RESULT_COUNT = 20;

export interface ShelfCheckResult {
  /** A sequence number, since two results can share a timestamp. */
  id: number;
  productCode: string;
  shelfCode: string;
  match: boolean;
  at: number;
}

export interface ShelfCheckState {
  /** The product that awaits its shelf label. */
  pendingProductCode: string | null;
  /** Newest first. */
  results: ShelfCheckResult[];
}

export const INITIAL_SHELF_CHECK_STATE: ShelfCheckState = {
  pendingProductCode: null,
  results: [],
};

export type ShelfCheckOutcome =
  | 'ignored'
  | 'productScanned'
  | 'match'
  | 'mismatch'
  | 'cancelled'
  | 'nothingToCancel'
  | 'missingEnter'
  | 'notCode';

interface ShelfCheckContext {
  settings: Settings;
  catalog: Catalog;
  timestamp: number;
  /** See `TimedText`. */
  keyIntervals?: number[];
}

/** Takes lines alternately as a product's code and its shelf label's code. */
export function handleShelfCheckLine(
  state: ShelfCheckState,
  text: string,
  { settings, catalog, timestamp, keyIntervals = [] }: ShelfCheckContext,
): { state: ShelfCheckState; outcome: ShelfCheckOutcome } {
  const { pendingProductCode, results } = state;
  const code = normalizeCode(text, settings);
  if (code === '') return { state, outcome: 'ignored' };
  if (code === COMMANDS.cancelPrompt) {
    return pendingProductCode === null
      ? { state, outcome: 'nothingToCancel' }
      : { state: { pendingProductCode: null, results }, outcome: 'cancelled' };
  }
  if (findSplitAtPause({ text, keyIntervals }, catalog)) {
    return { state, outcome: 'missingEnter' };
  }
  // Taken as a code, a stray key would shift every later pair.
  const shape = classifyLine(code, settings.maxQty);
  if (
    shape === 'expression' ||
    shape === 'shortNumber' ||
    (shape === 'decimal' && !hasExactCode(catalog, code))
  ) {
    return { state, outcome: 'notCode' };
  }
  if (pendingProductCode === null) {
    return {
      state: { pendingProductCode: code, results },
      outcome: 'productScanned',
    };
  }

  const result: ShelfCheckResult = {
    id: (results[0]?.id ?? 0) + 1,
    productCode: pendingProductCode,
    shelfCode: code,
    match: isSameProduct(catalog, pendingProductCode, code),
    at: timestamp,
  };
  return {
    state: {
      pendingProductCode: null,
      results: [result, ...results].slice(0, MAX_RESULT_COUNT),
    },
    outcome: result.match ? 'match' : 'mismatch',
  };
}
