/**
 * A long list held as immutable pages. An update copies one page and keeps the
 * others by reference, so persistence and totals redo only the changed page.
 */
export type Pages<Row> = readonly Page<Row>[];
export type Page<Row> = readonly Row[];

export const ENTRIES_PER_PAGE = 200;

/** Immer walks every row of a new array unless the array is frozen. */
export function freezePages<Row>(pages: Page<Row>[]): Pages<Row> {
  return Object.freeze(pages.map(page => Object.freeze(page)));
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

export function replacePage<Row>(
  pages: Pages<Row>,
  pageIndex: number,
  page: Page<Row>,
): Pages<Row> {
  const nextPages = [...pages];
  nextPages[pageIndex] = Object.freeze(page);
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
  const changedIndexes: number[] = [];
  for (let pageIndex = 0; pageIndex < pages.length; pageIndex++) {
    if (pages[pageIndex] !== previousPages[pageIndex]) {
      changedIndexes.push(pageIndex);
    }
  }
  return changedIndexes;
}

export function arePagesIdentical(
  first: Pages<unknown>,
  second: Pages<unknown>,
): boolean {
  return (
    first.length === second.length &&
    listChangedIndexes(first, second).length === 0
  );
}
