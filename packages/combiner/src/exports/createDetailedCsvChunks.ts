import { type BatchJob, runToCompletion } from '@shelftally/data/batchJob';
import { formatDetailedCsv } from '@shelftally/data/exports/formatCsvExport';
import {
  ENTRIES_PER_PAGE,
  type Pages,
  splitIntoPages,
} from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import type { Catalog } from '@shelftally/data/valuation/catalog';

const PAGES_PER_CHUNK = 5;

/**
 * Returns the text of `formatDetailedCsv`, but formats each chunk only when it is
 * read. A crew's whole file would take half as much memory as its count.
 */
export function* createDetailedCsvChunks(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<Iterable<string>> {
  // `formatDetailedCsv` returns the header, then one string for each page. Whether
  // a byte order mark comes first depends on the text of every row.
  const samplePages = yield* sampleDistinctText(pages);
  const sampleChunks = yield* formatDetailedCsv(samplePages, catalog);
  const headerChunks = sampleChunks.slice(
    0,
    sampleChunks.length - samplePages.length,
  );

  function* generateChunks(): Generator<string> {
    yield* headerChunks;
    for (const batch of splitIntoPages(pages, PAGES_PER_CHUNK)) {
      const chunks = runToCompletion(formatDetailedCsv(batch, catalog));
      yield chunks.slice(-batch.length).join('');
    }
  }
  return generateChunks();
}

/** Returns records that have every area, section and code of `pages`. */
function* sampleDistinctText(
  pages: Pages<CountRecord>,
): BatchJob<Pages<CountRecord>> {
  const names = new Set<string>();
  const codes = new Set<string>();
  const samples: CountRecord[] = [];
  for (const page of pages) {
    for (const record of page) {
      const previousSize = names.size + codes.size;
      names.add(record.area).add(record.section);
      codes.add(record.code);
      if (names.size + codes.size > previousSize) samples.push(record);
    }
    yield 0;
  }
  return splitIntoPages(samples, ENTRIES_PER_PAGE);
}
