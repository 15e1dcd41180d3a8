import { weakMapMemoize } from 'reselect';

import {
  findOnHandItem,
  type OnHandItem,
} from '@shelftally/data/reconciliation/onHandItems';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import {
  type DepartmentKey,
  findProduct,
  type Product,
} from '@shelftally/data/valuation/findProduct';
import { parsePriceLineCode } from '@shelftally/data/valuation/priceLine';
import { getStockUnits } from '@shelftally/data/valuation/valueEntry';

export interface ProductRow {
  /** The row's position in `ProductTable.rows`. */
  index: number;
  code: string;
  product: Product;
  /** False when an added item can change `product`. */
  isPriced: boolean;
  group: ProductGroup;
  /** Null when the books have no quantity for the code. */
  stock: StockUnits | null;
}

/** The products of one department that all have a cost, or all lack one. */
export interface ProductGroup {
  /** For price lines it is the number, since the department list can name it. */
  department: DepartmentKey;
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
    const product = findProduct(this.catalog, code);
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
      stock: this.#getStockUnits(product),
    };
    this.rows.push(row);
    this.#rowsByCode.set(code, row);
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
