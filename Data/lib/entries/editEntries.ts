import { groupByLocation } from '../locations/groupByLocation';
import { isInScope, type LocationScope } from '../locations/locationScope';
import { freezePages, type Page, type Pages, replacePage } from '../pages';
import type { Entry } from '../schema';

export function findEntry(pages: Pages<Entry>, id: string): Entry | undefined {
  return pages[findPageIndex(pages, id)]?.find(entry => entry.id === id);
}

export function updateEntry(
  pages: Pages<Entry>,
  id: string,
  changes: Partial<Entry>,
): Pages<Entry> {
  return transformPageOfEntry(pages, id, page =>
    page.map(entry => (entry.id === id ? { ...entry, ...changes } : entry)),
  );
}

export function removeEntry(pages: Pages<Entry>, id: string): Pages<Entry> {
  return transformPageOfEntry(pages, id, page =>
    page.filter(entry => entry.id !== id),
  );
}

export function updateEntriesInScope(
  pages: Pages<Entry>,
  scope: LocationScope,
  changes: Partial<Entry>,
): Pages<Entry> {
  return transformPagesInScope(pages, scope, page =>
    page.map(entry =>
      isInScope(entry, scope) ? { ...entry, ...changes } : entry,
    ),
  );
}

export function removeEntriesInScope(
  pages: Pages<Entry>,
  scope: LocationScope,
): Pages<Entry> {
  return transformPagesInScope(pages, scope, page =>
    page.filter(entry => !isInScope(entry, scope)),
  );
}

type PageTransform = (page: Page<Entry>) => Page<Entry>;

function transformPageOfEntry(
  pages: Pages<Entry>,
  id: string,
  transformPage: PageTransform,
): Pages<Entry> {
  const pageIndex = findPageIndex(pages, id);
  const page = pages[pageIndex];
  return page ? replacePage(pages, pageIndex, transformPage(page)) : pages;
}

/** Returns -1 when no entry has `id`. Most edits are to recent entries, so the search runs backwards. */
function findPageIndex(pages: Pages<Entry>, id: string): number {
  let pageIndex = pages.length - 1;
  while (pageIndex >= 0 && !pages[pageIndex]?.some(entry => entry.id === id)) {
    pageIndex -= 1;
  }
  return pageIndex;
}

function transformPagesInScope(
  pages: Pages<Entry>,
  scope: LocationScope,
  transformPage: PageTransform,
): Pages<Entry> {
  return freezePages(
    pages.map(page => {
      const groups = [...groupByLocation(page).values()];
      return groups.some(group => isInScope(group, scope))
        ? transformPage(page)
        : page;
    }),
  );
}
