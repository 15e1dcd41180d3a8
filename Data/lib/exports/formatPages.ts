import type { BatchJob } from '../batchJob';
import type { Pages } from '../pages';

/** Formats one chunk of text per page, with `separator` between rows. */
export function* formatPages<Row>(
  pages: Pages<Row>,
  formatRow: (row: Row) => string,
  separator = '',
): BatchJob<string[]> {
  const chunks: string[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    if (page.length === 0) continue;
    const prefix = chunks.length === 0 ? '' : separator;
    chunks.push(prefix + page.map(formatRow).join(separator));
    yield (pageIndex + 1) / pages.length;
  }
  return chunks;
}
