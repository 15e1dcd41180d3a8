import type { BatchJob } from '../batchJob';
import { extractGtin } from '../codes/gs1';
import { isValidGtin, MIN_GTIN_LENGTH } from '../codes/gtin';
import { getProductKey } from '../codes/matchKeys';
import type { Pages } from '../pages';
import type { CountRecord, MasterItem } from '../schema';
import type { Catalog } from '../valuation/catalog';
import { findProduct, type Product } from '../valuation/findProduct';
import { roundQuantity } from '../valuation/money';

const UPC_A_LENGTH = 12;

/** The entries of one product, under whichever of its codes they were stored. */
export interface ProductGroup<Summary = unknown> {
  /** The stored code when there is only one; else the master's code, or the plain GTIN. */
  code: string;
  product: Product;
  quantity: number;
  summary: Summary;
}

/** `summary` is undefined for a product's first record. */
type SummaryReducer<Summary> = (
  summary: Summary | undefined,
  record: CountRecord,
  product: Product,
) => Summary;

/** Returns the groups in order of first appearance. */
export function* groupByProduct<Summary>(
  pages: Pages<CountRecord>,
  catalog: Catalog,
  reduceSummary: SummaryReducer<Summary>,
): BatchJob<ProductGroup<Summary>[]> {
  const groups = new Map<MasterItem | string, ProductGroup<Summary>>();

  function addRecord(record: CountRecord): void {
    const { code, quantity } = record;
    const product = findProduct(catalog, code);
    const key = getGroupKey(product, code);
    const group = groups.get(key);
    if (group) {
      group.summary = reduceSummary(group.summary, record, product);
      group.quantity = roundQuantity(group.quantity + quantity);
      if (group.code !== code) group.code = getCanonicalCode(group);
    } else {
      const summary = reduceSummary(undefined, record, product);
      groups.set(key, { code, product, quantity, summary });
    }
  }

  for (const page of pages) {
    page.forEach(addRecord);
    yield 0;
  }
  return [...groups.values()];
}

/** The scale labels of one item differ in price, so each label is a product. */
function getGroupKey(
  { source, item }: Product,
  code: string,
): MasterItem | string {
  return item && source !== 'scaleLabel'
    ? item
    : `${source} ${getProductKey(code)}`;
}

function getCanonicalCode({ code, product }: ProductGroup): string {
  if (product.source === 'master' && product.item) return product.item.code;
  const digits = getProductKey(code);
  if (!isValidGtin(digits)) return extractGtin(code) ?? code;
  return digits.length > MIN_GTIN_LENGTH
    ? digits.padStart(UPC_A_LENGTH, '0')
    : digits;
}
