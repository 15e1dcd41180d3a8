import { type Pages, takeFirstRows } from '../pages';

export const TRIAL_ENTRY_LIMIT = 25;

export function applyTrialLimit<Row>(pages: Pages<Row>): Pages<Row> {
  return [takeFirstRows(pages, TRIAL_ENTRY_LIMIT)];
}
