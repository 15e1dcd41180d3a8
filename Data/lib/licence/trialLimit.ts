import { type Pages, takeFirstRows } from '../pages';

export const TRIAL_ENTRY_LIMIT = 25;
export const TRIAL_NOTICE = `Trial: exports include the first ${TRIAL_ENTRY_LIMIT} entries`;

export function applyTrialLimit<Row>(pages: Pages<Row>): Pages<Row> {
  return [takeFirstRows(pages, TRIAL_ENTRY_LIMIT)];
}
