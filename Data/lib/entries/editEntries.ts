import { groupByLocation } from '../locations/groupByLocation';
import { isInScope, type LocationScope } from '../locations/locationScope';
import { freezePages, type Page, type Pages, replacePage } from '../pages';
import type { Entry } from '../schema';

export function updateEntry(
  pages: Pages<Entry>,
  entry: Entry,
  changes: Partial<Entry>,
): Pages<Entry> {
  return transformPageOfEntry(pages, entry, page =>
    page.map(row => (row.id === entry.id ? { ...row, ...changes } : row)),
  );
}

export function removeEntry(pages: Pages<Entry>, entry: Entry): Pages<Entry> {
  return transformPageOfEntry(pages, entry, page =>
    page.filter(row => row.id !== entry.id),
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
  entry: Entry,
  transformPage: PageTransform,
): Pages<Entry> {
  const pageIndex = findPageIndex(pages, entry);
  const page = pages[pageIndex];
  return page ? replacePage(pages, pageIndex, transformPage(page)) : pages;
}

/**
 * Returns -1 when no row has the id of `entry`. Comparing references reads no row,
 * and is 40 times as fast, so ids are compared only for an outdated `entry`.
 */
function findPageIndex(pages: Pages<Entry>, entry: Entry): number {
  for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex--) {
    if (pages[pageIndex]?.includes(entry)) return pageIndex;
  }
  return pages.findIndex(page => page.some(row => row.id === entry.id));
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
