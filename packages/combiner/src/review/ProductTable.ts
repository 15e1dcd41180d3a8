import type { Catalog } from '@shelftally/data/valuation/catalog';
import {
  findProduct,
  type Product,
} from '@shelftally/data/valuation/findProduct';

export interface ProductRow {
  /** The row's position in `ProductTable.rows`. */
  index: number;
  code: string;
  product: Product;
}

/**
 * Numbers the distinct codes of a count. Each is looked up once, and a pass over
 * every entry compares integers instead of hashing text.
 */
export class ProductTable {
  /** Has no added items, so that pricing a code keeps the table valid. */
  readonly catalog: Catalog;
  readonly rows: ProductRow[] = [];
  #rowsByCode = new Map<string, ProductRow>();

  constructor(catalog: Catalog) {
    this.catalog = catalog;
  }

  /** Adds the row on first use. */
  getRow(code: string): ProductRow {
    let row = this.#rowsByCode.get(code);
    if (!row) {
      row = {
        index: this.rows.length,
        code,
        product: findProduct(this.catalog, code),
      };
      this.rows.push(row);
      this.#rowsByCode.set(code, row);
    }
    return row;
  }
}
