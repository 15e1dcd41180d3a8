import { weakMapMemoize } from 'reselect';

import type { Page } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';
import type { DepartmentTotals } from '@shelftally/data/totals/departmentTotals';
import {
  addToTotals,
  createEmptyTotals,
  sumTotals,
  type Totals,
} from '@shelftally/data/totals/totals';
import type { Catalog } from '@shelftally/data/valuation/catalog';
import type { DepartmentKey } from '@shelftally/data/valuation/findProduct';
import type { Amount } from '@shelftally/data/valuation/money';
import {
  type EntryValue,
  valueEntry,
  valueProduct,
} from '@shelftally/data/valuation/valueEntry';

import type { ProductTable } from './ProductTable';
import type { Review } from './review';

interface PageValues {
  totals: Totals;
  /** A department can have two rows. */
  departments: DepartmentTotals[];
  /** The largest absolute retail amount of an entry, as a sort key. */
  maxAmount: number;
}

interface PageIndex {
  /** The `ProductRow.index` of each record. */
  productIndexes: Int32Array;
  quantities: Float64Array;
  maxQuantity: number;
  firstCountedAt: number;
  lastCountedAt: number;
}

/** All that the lists need from a page, so that only a changed page is read again. */
export interface PageFigures extends PageValues, PageIndex {}

export function getPageFigures(
  { productTable, catalog }: Review,
  page: Page<CountRecord>,
): PageFigures {
  return calculatePageFigures(productTable, catalog, page);
}

/** An added item can change only the records whose item the master does not price. */
const calculatePageFigures = weakMapMemoize(
  (
    productTable: ProductTable,
    catalog: Catalog,
    page: Page<CountRecord>,
  ): PageFigures => {
    const { pageIndex, pricedValues, unpricedRecords } = scanPage(
      productTable,
      page,
    );
    const otherValues = sumValues(
      unpricedRecords.map(record => ({
        quantity: record.quantity,
        value: valueEntry(catalog, record),
      })),
    );
    return {
      ...pageIndex,
      totals: sumTotals([pricedValues.totals, otherValues.totals]),
      departments: pricedValues.departments.concat(otherValues.departments),
      maxAmount: Math.max(pricedValues.maxAmount, otherValues.maxAmount),
    };
  },
);

interface ValuedEntry {
  quantity: number;
  value: EntryValue;
}

const scanPage = weakMapMemoize(
  (productTable: ProductTable, page: Page<CountRecord>) => {
    const pageIndex: PageIndex = {
      productIndexes: new Int32Array(page.length),
      quantities: new Float64Array(page.length),
      maxQuantity: 0,
      firstCountedAt: Infinity,
      lastCountedAt: -Infinity,
    };
    const pricedEntries: ValuedEntry[] = [];
    const unpricedRecords: CountRecord[] = [];
    page.forEach((record, recordIndex) => {
      const { code, quantity, createdAt } = record;
      const { index, product } = productTable.getRow(code);
      pageIndex.productIndexes[recordIndex] = index;
      pageIndex.quantities[recordIndex] = quantity;
      pageIndex.maxQuantity = Math.max(pageIndex.maxQuantity, quantity);
      pageIndex.firstCountedAt = Math.min(pageIndex.firstCountedAt, createdAt);
      pageIndex.lastCountedAt = Math.max(pageIndex.lastCountedAt, createdAt);
      if (
        product.source !== 'priceLine' &&
        product.item?.unitPrice === undefined
      ) {
        unpricedRecords.push(record);
      } else {
        pricedEntries.push({
          quantity,
          value: valueProduct(productTable.catalog, product, quantity),
        });
      }
    });
    return {
      pageIndex,
      pricedValues: sumValues(pricedEntries),
      unpricedRecords,
    };
  },
);

function sumValues(entries: ValuedEntry[]): PageValues {
  const totalsByDepartment = new Map<DepartmentKey, DepartmentTotals>();
  let maxAmount = 0;
  for (const { quantity, value } of entries) {
    const { department } = value.product;
    let totals = totalsByDepartment.get(department);
    if (!totals) {
      totals = Object.assign(createEmptyTotals(), { department });
      totalsByDepartment.set(department, totals);
    }
    addToTotals(totals, quantity, value);
    maxAmount = Math.max(maxAmount, getAmountMagnitude(value.retailAmount));
  }
  const departments = [...totalsByDepartment.values()];
  return { totals: sumTotals(departments), departments, maxAmount };
}

/** A sort key: a number compares faster than a bigint, and is precise enough. */
export function getAmountMagnitude(amount: Amount | null): number {
  return Math.abs(Number(amount));
}
