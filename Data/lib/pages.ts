/**
 * A long list held as immutable pages. An update copies one page and keeps the
 * others by reference, so persistence and totals redo only the changed page.
 */
export type Pages<Row> = readonly Page<Row>[];
export type Page<Row> = readonly Row[];

/** The most entries that a page holds. */
export const ENTRIES_PER_PAGE = 200;

/** A scan writes the whole last page, so a count starts a new one at this size. */
export const ENTRIES_PER_NEW_PAGE = 100;

const earlierPagesCache = new WeakMap<Pages<unknown>, Pages<unknown>>();

/**
 * Immer walks every row of a new list unless the list is frozen. The pages stay
 * unfrozen, because a frozen array is slower to iterate.
 */
export function freezePages<Row>(pages: Page<Row>[]): Pages<Row> {
  return Object.freeze([...pages]);
}

export function splitIntoPages<Row>(
  rows: readonly Row[],
  pageSize: number,
): Pages<Row> {
  const pages: Page<Row>[] = [];
  for (let start = 0; start < rows.length; start += pageSize) {
    pages.push(rows.slice(start, start + pageSize));
  }
  return freezePages(pages);
}

/**
 * Returns every page but the last. The result keeps its reference while only the
 * last page is replaced, so a scan need not compare the others.
 */
export function getEarlierPages<Row>(pages: Pages<Row>): Pages<Row> {
  if (!earlierPagesCache.has(pages)) {
    earlierPagesCache.set(pages, pages.slice(0, -1));
  }
  return earlierPagesCache.get(pages) as Pages<Row>;
}

export function replacePage<Row>(
  pages: Pages<Row>,
  pageIndex: number,
  page: Page<Row>,
): Pages<Row> {
  const nextPages = [...pages];
  nextPages[pageIndex] = page;
  if (pageIndex === pages.length - 1) {
    earlierPagesCache.set(nextPages, getEarlierPages(pages));
  }
  return Object.freeze(nextPages);
}

export function appendRow<Row>(
  pages: Pages<Row>,
  row: Row,
  pageSize: number,
): Pages<Row> {
  const lastPage = pages.at(-1);
  return lastPage && lastPage.length < pageSize
    ? replacePage(pages, pages.length - 1, [...lastPage, row])
    : replacePage(pages, pages.length, [row]);
}

export function countRows(pages: Pages<unknown>): number {
  return pages.reduce((rowCount, page) => rowCount + page.length, 0);
}

/** Returns the first `limit` rows, in order. */
export function takeFirstRows<Row>(pages: Pages<Row>, limit: number): Row[] {
  const rows: Row[] = [];
  for (const page of pages) {
    if (rows.length >= limit) break;
    rows.push(...page.slice(0, limit - rows.length));
  }
  return rows;
}

/** Returns the last `limit` rows, in reverse order. */
export function takeLastRows<Row>(pages: Pages<Row>, limit: number): Row[] {
  const rows: Row[] = [];
  for (let index = pages.length - 1; index >= 0; index--) {
    if (rows.length >= limit) break;
    const page = pages[index] ?? [];
    rows.push(...page.slice(rows.length - limit).reverse());
  }
  return rows;
}

/** Returns the indexes of the pages that were replaced or appended. */
export function listChangedIndexes(
  previousPages: Pages<unknown>,
  pages: Pages<unknown>,
): number[] {
  const earlierPages = getEarlierPages(pages);
  const startIndex =
    earlierPages === getEarlierPages(previousPages) ? earlierPages.length : 0;
  const changedIndexes: number[] = [];
  for (let pageIndex = startIndex; pageIndex < pages.length; pageIndex++) {
    if (pages[pageIndex] !== previousPages[pageIndex]) {
      changedIndexes.push(pageIndex);
    }
  }
  return changedIndexes;
}
