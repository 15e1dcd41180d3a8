import type { BatchJob } from '../batchJob';
import { ENTRIES_PER_PAGE, type Pages, splitIntoPages } from '../pages';
import type { CountRecord } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';
import { type Amount, roundQuantity } from '../valuation/money';
import { calculateRetailAmount } from '../valuation/valueEntry';

export interface SummaryRecord extends CountRecord {
  product: Product;
  /** The sum of the entries' amounts, each of which was rounded by itself. */
  retailAmount: Amount | null;
}

/**
 * Returns one record per code, in order of first appearance, with the summed
 * quantity, the earliest `createdAt`, and an empty area and section.
 */
export function* summarizeRecords(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<Pages<SummaryRecord>> {
  const summaries = new Map<string, SummaryRecord>();
  for (const page of pages) {
    for (const { code, quantity, createdAt } of page) {
      const summary = summaries.get(code);
      const product = summary?.product ?? findProduct(catalog, code);
      const retailAmount = calculateRetailAmount(catalog, product, quantity);
      if (summary) {
        summary.quantity = roundQuantity(summary.quantity + quantity);
        summary.createdAt = Math.min(summary.createdAt, createdAt);
        if (summary.retailAmount !== null) {
          summary.retailAmount += retailAmount ?? 0n;
        }
      } else {
        summaries.set(code, {
          area: '',
          section: '',
          code,
          quantity,
          createdAt,
          product,
          retailAmount,
        });
      }
    }
    yield 0;
  }
  return splitIntoPages([...summaries.values()], ENTRIES_PER_PAGE);
}
