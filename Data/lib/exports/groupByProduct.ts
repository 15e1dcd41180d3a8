import type { BatchJob } from '../batchJob';
import { extractGtin } from '../codes/gs1';
import { isValidGtin, MIN_GTIN_LENGTH } from '../codes/gtin';
import { getProductKey } from '../codes/matchKeys';
import { findListedIndex } from '../item-master/findMasterItem';
import { getItemIndex } from '../item-master/masterIndex';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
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
  const groups: ProductGroup<Summary>[] = [];
  // Nearly every group is a master item's, and an array is faster than a `Map`.
  const groupsByItemIndex = new Array<ProductGroup<Summary> | undefined>(
    catalog.items.length,
  );
  const otherGroups = new Map<string, ProductGroup<Summary>>();

  function addRecord(record: CountRecord): void {
    const { code, quantity } = record;
    const itemIndex = findListedIndex(catalog, code);
    const product = findProduct(catalog, code, itemIndex);
    const key = itemIndex ?? getGroupKey(catalog, product, code);
    const group =
      typeof key === 'number' ? groupsByItemIndex[key] : otherGroups.get(key);
    if (group) {
      group.summary = reduceSummary(group.summary, record, product);
      group.quantity = roundQuantity(group.quantity + quantity);
      if (group.code !== code) group.code = getCanonicalCode(group);
    } else {
      const summary = reduceSummary(undefined, record, product);
      const newGroup = { code, product, quantity, summary };
      groups.push(newGroup);
      if (typeof key === 'number') groupsByItemIndex[key] = newGroup;
      else otherGroups.set(key, newGroup);
    }
  }

  for (const page of pages) {
    page.forEach(addRecord);
    yield 0;
  }
  return groups;
}

/**
 * Returns the key of a code that the master does not list: an `itemIndex` for a shelf
 * tag, else text. The scale labels of one item differ in price, so each is a product.
 */
function getGroupKey(
  catalog: Catalog,
  { source, item }: Product,
  code: string,
): number | string {
  if (item && source === 'master') return getItemIndex(catalog, item);
  return `${source} ${getProductKey(code)}`;
}

function getCanonicalCode({ code, product }: ProductGroup): string {
  if (product.source === 'master' && product.item) return product.item.code;
  const digits = getProductKey(code);
  if (!isValidGtin(digits)) return extractGtin(code) ?? code;
  return digits.length > MIN_GTIN_LENGTH
    ? digits.padStart(UPC_A_LENGTH, '0')
    : digits;
}
