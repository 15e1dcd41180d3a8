import { weakMapMemoize } from 'reselect';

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
import { splitIntoPages } from '@shelftally/data/pages';
import type { Department } from '@shelftally/data/schema';
import {
  type DepartmentTotals,
  sortDepartments,
} from '@shelftally/data/totals/departmentTotals';
import { sumTotals } from '@shelftally/data/totals/totals';

import { groupRows } from '../collections';
import { listPriceLines } from './codeTotals';
import { getPageFigures, type PageFigures } from './pageFigures';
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

function mergeDepartments(tables: DepartmentTotals[][]): DepartmentTotals[] {
  return Array.from(
    groupRows(tables.flat(), row => row.department),
    ([department, rows]) => ({ department, ...sumTotals(rows) }),
  );
}

function mergeBatch(...batch: PageFigures[]): DepartmentTotals[] {
  return mergeDepartments(batch.flatMap(figures => figures.departmentTables));
}

const mergeFullBatch = weakMapMemoize(mergeBatch);

/** Returns no rows while no entry has a department. */
export const listDepartments = weakMapMemoize(
  (review: Review): DepartmentTotals[] => {
    const countsByDevice = groupRows(
      review.count.sectionCounts,
      ({ deviceId }) => deviceId,
    );
    const batches = [...countsByDevice.values()].flatMap(sectionCounts =>
      splitIntoPages(
        sectionCounts.map(({ rows }) => getPageFigures(review, rows)),
        SECTIONS_PER_BATCH,
      ),
    );
    const rows = mergeDepartments(
      batches.map(batch =>
        batch.length === SECTIONS_PER_BATCH
          ? mergeFullBatch(...batch)
          : mergeBatch(...batch),
      ),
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
