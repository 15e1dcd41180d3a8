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
import type { Department } from '@shelftally/data/schema';
import {
  type DepartmentTotals,
  sortDepartments,
} from '@shelftally/data/totals/departmentTotals';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';
import type { DepartmentKey } from '@shelftally/data/valuation/findProduct';

import { listPriceLines } from './codeTotals';
import { getPageFigures } from './pageFigures';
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

/** Returns no rows while no entry has a department. */
export const listDepartments = weakMapMemoize(
  (review: Review): DepartmentTotals[] => {
    const subtotalsByDepartment = new Map<DepartmentKey, Totals[]>();
    for (const page of review.count.pages) {
      for (const subtotal of getPageFigures(review, page).departments) {
        const subtotals = subtotalsByDepartment.get(subtotal.department);
        if (subtotals) subtotals.push(subtotal);
        else subtotalsByDepartment.set(subtotal.department, [subtotal]);
      }
    }
    const rows = Array.from(
      subtotalsByDepartment,
      ([department, subtotals]) => ({ department, ...sumTotals(subtotals) }),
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
  const priceLineDepartments = listPriceLineDepartments(review);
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

export function listPriceLineDepartments(review: Review): Set<string> {
  return listUsedDepartmentNames([listPriceLines(review)], review.catalog);
}
