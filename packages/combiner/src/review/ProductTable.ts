import { weakMapMemoize } from 'reselect';

import type { Catalog } from '@shelftally/data/valuation/catalog';
import {
  type DepartmentKey,
  findProduct,
  type Product,
} from '@shelftally/data/valuation/findProduct';
import { parsePriceLineCode } from '@shelftally/data/valuation/priceLine';

export interface ProductRow {
  /** The row's position in `ProductTable.rows`. */
  index: number;
  code: string;
  product: Product;
  /** False when an added item can change `product`. */
  isPriced: boolean;
  group: ProductGroup;
}

/** The products of one department that all have a cost, or all lack one. */
export interface ProductGroup {
  /** For price lines it is the number, since the department list can name it. */
  department: DepartmentKey;
}

/**
 * Numbers the distinct codes of a count. Each is looked up once, and a pass over
 * every entry compares integers instead of hashing text.
 */
export class ProductTable {
  /** Has no departments and no added items, so that a change to either keeps the table valid. */
  readonly catalog: Catalog;
  readonly rows: ProductRow[] = [];

  #rowsByCode = new Map<string, ProductRow>();

  #getGroup = weakMapMemoize(
    (department: DepartmentKey, _hasCost: boolean): ProductGroup => ({
      department,
    }),
  );

  constructor(catalog: Catalog) {
    this.catalog = catalog;
  }

  /** Adds the row on first use. */
  getRow(code: string): ProductRow {
    return this.#rowsByCode.get(code) ?? this.#addRow(code);
  }

  #addRow(code: string): ProductRow {
    // If the result itself were retained, V8 would allocate every later result of
    // `findProduct` in the old generation, where each export would leave its garbage.
    const product = { ...findProduct(this.catalog, code) };
    const priceLine = parsePriceLineCode(code);
    const row = {
      index: this.rows.length,
      code,
      product,
      isPriced:
        product.source === 'priceLine' || product.item?.unitPrice !== undefined,
      group: this.#getGroup(
        priceLine?.departmentNumber ?? product.department,
        product.item?.unitCost !== undefined,
      ),
    };
    this.rows.push(row);
    this.#rowsByCode.set(code, row);
    return row;
  }
}
