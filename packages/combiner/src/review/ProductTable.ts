import {
  findOnHandItem,
  type OnHandItem,
} from '@shelftally/data/reconciliation/onHandItems';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import {
  findProduct,
  type Product,
} from '@shelftally/data/valuation/findProduct';
import { getStockUnits } from '@shelftally/data/valuation/valueEntry';

export interface ProductRow {
  /** The row's position in `ProductTable.rows`. */
  index: number;
  code: string;
  product: Product;
  /** Null when the books have no quantity for the code. */
  stock: StockUnits | null;
}

/** What a quantity of 1 adds to an item on the books. */
interface StockUnits {
  /** The item's position in `ProductTable.onHandItems`. */
  itemIndex: number;
  unitCount: number;
}

/**
 * Numbers the distinct codes of a count. Each is looked up once, and a pass over
 * every entry compares integers instead of hashing text.
 */
export class ProductTable {
  /** Has no departments and no added items, so that a change to either keeps the table valid. */
  readonly catalog: Catalog;
  readonly rows: ProductRow[] = [];
  readonly onHandItems: OnHandItem[] = [];
  #rowsByCode = new Map<string, ProductRow>();
  #indexesByItem = new Map<OnHandItem, number>();

  constructor(catalog: Catalog) {
    this.catalog = catalog;
  }

  /** Adds the row on first use. */
  getRow(code: string): ProductRow {
    let row = this.#rowsByCode.get(code);
    if (!row) {
      const product = findProduct(this.catalog, code);
      row = {
        index: this.rows.length,
        code,
        product,
        stock: this.#getStockUnits(product),
      };
      this.rows.push(row);
      this.#rowsByCode.set(code, row);
    }
    return row;
  }

  #getStockUnits(product: Product): StockUnits | null {
    const units = getStockUnits(this.catalog, {
      product,
      unitCount: product.unitCount,
    });
    const item = units && findOnHandItem(this.catalog, units.item);
    if (!item) return null;
    const itemIndex = this.#indexesByItem.get(item) ?? this.onHandItems.length;
    this.onHandItems[itemIndex] = item;
    this.#indexesByItem.set(item, itemIndex);
    return { itemIndex, unitCount: units.unitCount };
  }
}
