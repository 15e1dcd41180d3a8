import { type Catalog, findAddedItem } from '../valuation/catalog';
import type { Outcome } from './transition';

/** Most urgent first. */
const LEVELS = [
  'error',
  'attention',
  'unknown',
  'location',
  'success',
] as const;
export type CountingFeedbackLevel = (typeof LEVELS)[number];

/** Returns the one sound of a line, or null when the line counted and rejected nothing. */
export function getFeedbackLevel(
  outcomes: Outcome[],
  catalog: Catalog,
): CountingFeedbackLevel | null {
  const levels = outcomes.map(outcome => getOutcomeLevel(outcome, catalog));
  return LEVELS.find(level => levels.includes(level)) ?? null;
}

function getOutcomeLevel(
  outcome: Outcome,
  catalog: Catalog,
): CountingFeedbackLevel | null {
  switch (outcome.kind) {
    case 'rejectInput':
    case 'rejectScan':
      return 'error';
    case 'requestAttention':
      return 'attention';
    case 'addEntry':
      return outcome.item.unknown && !findAddedItem(catalog, outcome.item.code)
        ? 'unknown'
        : 'success';
    case 'setLocation':
      return 'location';
    case 'showMessage':
      return null;
    default:
      return 'success';
  }
}
