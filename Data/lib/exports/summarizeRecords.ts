import type { BatchJob } from '../batchJob';
import { ENTRIES_PER_PAGE, type Pages, splitIntoPages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { roundQuantity } from '../valuation/money';
import { groupByProduct } from './groupByProduct';
import { mapInBatches } from './rowBatches';

/**
 * Returns one record per stored code, in order of first appearance, with the
 * summed quantity, the earliest `createdAt`, and an empty area and section.
 */
export function* summarizeByCode(
  pages: Pages<CountRecord>,
): BatchJob<Pages<CountRecord>> {
  const summaries = new Map<string, CountRecord>();

  function addRecord({ code, quantity, createdAt }: CountRecord): void {
    const summary = summaries.get(code);
    if (summary) {
      summary.quantity = roundQuantity(summary.quantity + quantity);
      summary.createdAt = Math.min(summary.createdAt, createdAt);
    } else {
      summaries.set(code, { area: '', section: '', code, quantity, createdAt });
    }
  }

  for (const page of pages) {
    page.forEach(addRecord);
    yield 0;
  }
  return splitIntoPages([...summaries.values()], ENTRIES_PER_PAGE);
}

/** Returns one record per `ProductGroup`, with an empty area and section. */
export function* summarizeByProduct(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<Pages<Omit<CountRecord, 'createdAt'>>> {
  const records = yield* mapInBatches(
    yield* groupByProduct(pages, catalog, () => null),
    ({ code, quantity }) => ({ area: '', section: '', code, quantity }),
  );
  return splitIntoPages(records, ENTRIES_PER_PAGE);
}
