import type { BatchJob } from '../batchJob';
import { cleanText } from '../codes/cleanText';
import type { MasterItem } from '../schema';
import { createItemFilter } from './createItemFilter';
import { findMasterItem } from './findMasterItem';
import { listMatchingItems } from './listMatchingItems';
import type { MasterIndex } from './masterIndex';

/** Returns the item that a scan of `code` counts, or every item that shares `code`. */
export function listItemsForCode(
  masterIndex: MasterIndex,
  code: string,
): MasterItem[] {
  const item = findMasterItem(masterIndex, code);
  return item ? [item] : listMatchingItems(masterIndex, code);
}

/**
 * Returns the items that `query` matches as a code, then those that pass
 * `createItemFilter`. They are appended to `matches` as they are found, so that
 * a caller can show the first ones early.
 */
export function* searchMasterItems(
  masterIndex: MasterIndex,
  query: string,
  matches: MasterItem[] = [],
): BatchJob<MasterItem[]> {
  const codeMatches = listItemsForCode(masterIndex, cleanText(query));
  codeMatches.forEach(item => matches.push(item));

  const { pages } = masterIndex.master;
  const filterItems = createItemFilter(masterIndex, query);
  const codeMatchSet = new Set(codeMatches);
  for (const [pageIndex, page] of pages.entries()) {
    matches.push(...filterItems(page).filter(item => !codeMatchSet.has(item)));
    yield (pageIndex + 1) / pages.length;
  }
  return matches;
}
