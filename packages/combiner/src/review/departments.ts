import { weakMapMemoize } from 'reselect';

import { type BatchJob, runToCompletion } from '@shelftally/data/batchJob';
import {
  addMasterDepartments,
  type DepartmentList,
  sortByNumber,
} from '@shelftally/data/departments/departmentList';
import {
  listUsedDepartmentNames,
  listUsedDepartmentNumbers,
} from '@shelftally/data/departments/usedDepartments';
import { countItemsByDepartment } from '@shelftally/data/item-master/masterIndex';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import { type Page, splitIntoPages } from '@shelftally/data/pages';
import type { CountRecord, Department } from '@shelftally/data/schema';
import {
  type DepartmentTotals,
  sortDepartments,
} from '@shelftally/data/totals/departmentTotals';
import { sumTotals } from '@shelftally/data/totals/totals';
import type { Catalog } from '@shelftally/data/valuation/catalog';

import { groupRows } from '../collections';
import { listPriceLines } from './codeTotals';
import { listDepartmentSubtotals } from './departmentSubtotals';
import type { ProductTable } from './ProductTable';
import type { Review } from './review';

/** A department of the list or, with an empty name, one that only a price line has. */
export interface DepartmentRow extends Department {
  hasPriceLines: boolean;
}

export interface DepartmentSetup {
  rows: DepartmentRow[];
  /** How many of the master's departments the list lacks. */
  unlistedMasterCount: number;
  /** The names of the list and of the master, in natural order. */
  names: string[];
}

// A send changes only a device's last sections, so its earlier batches stay memoized.
const SECTIONS_PER_BATCH = 10;

const sumBatch = weakMapMemoize(
  (
    productTable: ProductTable,
    catalog: Catalog,
    ...pages: Page<CountRecord>[]
  ) => listDepartmentSubtotals(productTable, catalog, pages),
);

/** Returns the subtotals of each batch of sections. */
export function* sumDepartmentBatches({
  count,
  productTable,
  catalog,
}: Review): BatchJob<DepartmentTotals[][]> {
  const countsByDevice = groupRows(
    count.deviceSections,
    ({ deviceId }) => deviceId,
  );
  const tables: DepartmentTotals[][] = [];
  for (const deviceSections of countsByDevice.values()) {
    for (const batch of splitIntoPages(deviceSections, SECTIONS_PER_BATCH)) {
      tables.push(
        sumBatch(productTable, catalog, ...batch.map(({ rows }) => rows)),
      );
      yield 0;
    }
  }
  return tables;
}

/** Returns no rows while no entry has a department. */
export const listDepartments = weakMapMemoize(
  (review: Review): DepartmentTotals[] => {
    const subtotals = runToCompletion(sumDepartmentBatches(review)).flat();
    const rows = Array.from(
      groupRows(subtotals, row => row.department),
      ([department, group]) => ({ department, ...sumTotals(group) }),
    );
    return rows.some(
      ({ department }) => department !== null && department !== '',
    )
      ? sortDepartments(rows)
      : [];
  },
);

export function getDepartmentList(review: Review): DepartmentList {
  return {
    departments: review.visit.departments,
    usedNumbers: listUsedDepartmentNumbers([listPriceLines(review)]),
  };
}

export function getDepartmentSetup(review: Review): DepartmentSetup {
  const list = getDepartmentList(review);
  const { departments, usedNumbers } = list;
  const unnamedDepartments = [...usedNumbers]
    .filter(number => !review.catalog.departmentNamesByNumber.has(number))
    .map(number => ({ number, name: '' }));
  const allDepartments = addMasterDepartments(list, review.catalog.master);
  return {
    rows: sortByNumber([...departments, ...unnamedDepartments]).map(
      department => ({
        ...department,
        hasPriceLines: usedNumbers.has(department.number),
      }),
    ),
    unlistedMasterCount: allDepartments.length - departments.length,
    names: sortNaturally(
      allDepartments.map(({ name }) => name),
      String,
    ),
  };
}

export interface MasterDepartmentRow {
  /** Empty for the items that have none. */
  department: string;
  hasPriceLines: boolean;
}

export function listMasterDepartmentRows(
  review: Review,
): MasterDepartmentRow[] {
  const priceLineDepartments = listUsedDepartmentNames(
    [listPriceLines(review)],
    review.catalog,
  );
  return sortDepartments(
    Array.from(
      countItemsByDepartment(review.catalog.master).keys(),
      department => ({
        department,
        hasPriceLines: priceLineDepartments.has(department),
      }),
    ),
  );
}
