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
  subtractMargin,
  valueEntry,
  valueProduct,
} from '@shelftally/data/valuation/valueEntry';

import type { ProductTable } from './ProductTable';
import type { Review } from './review';

interface PageValues {
  totals: Totals;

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
export interface PageFigures
  extends Omit<PageValues, 'departments'>, PageIndex {
  /** A department can be in several of the tables. */
  departmentTables: DepartmentTotals[][];
}

export function getPageFigures(
  { productTable, catalog }: Review,
  page: Page<CountRecord>,
): PageFigures {
  return calculatePageFigures(productTable, catalog, page);
}

/** Applies the departments and the added items, without reading the other records again. */
const calculatePageFigures = weakMapMemoize(
  (
    productTable: ProductTable,
    catalog: Catalog,
    page: Page<CountRecord>,
  ): PageFigures => {
    const { pageIndex, costedValues, uncostedValues, unpricedRecords } =
      scanPage(productTable, page);
    const parts = [
      costedValues,
      applyDepartments(catalog, uncostedValues),
      sumValues(
        unpricedRecords.map(record => ({
          quantity: record.quantity,
          value: valueEntry(catalog, record),
        })),
      ),
    ];
    return {
      totals: sumTotals(parts.map(({ totals }) => totals)),
      departmentTables: parts.map(({ departments }) => departments),
      maxAmount: Math.max(...parts.map(({ maxAmount }) => maxAmount)),
      ...pageIndex,
    };
  },
);

/** Names the departments of price lines, and derives each cost from its margin. */
function applyDepartments(catalog: Catalog, values: PageValues): PageValues {
  const departments = values.departments.map(row => {
    const department =
      typeof row.department === 'number'
        ? (catalog.departmentNamesByNumber.get(row.department) ??
          row.department)
        : row.department;
    const costAmount = subtractMargin(
      catalog,
      { department },
      row.retailAmount,
    );
    if (costAmount !== null) {
      return { ...row, department, costAmount, uncostedEntryCount: 0 };
    }
    return department === row.department ? row : { ...row, department };
  });
  return departments.every((row, index) => row === values.departments[index])
    ? values
    : { ...values, departments, totals: sumTotals(departments) };
}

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
    const costedEntries: ValuedEntry[] = [];
    const uncostedEntries: ValuedEntry[] = [];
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
        const value = valueProduct(productTable.catalog, product, quantity);
        const entries =
          value.costAmount === null ? uncostedEntries : costedEntries;
        entries.push({ quantity, value });
      }
    });
    return {
      pageIndex,
      costedValues: sumValues(costedEntries),
      uncostedValues: sumValues(uncostedEntries),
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
