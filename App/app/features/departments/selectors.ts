import { createSelector } from '@reduxjs/toolkit';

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
import { sortDepartments } from '@shelftally/data/totals/departmentTotals';

import {
  selectCatalog,
  selectCountedDepartments,
  selectEntryPages,
} from '@app/features/inventory/selectors';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import type { RootState } from '@app/redux/store';

export const selectDepartmentList = createSelector(
  [(state: RootState) => selectSettings(state).departments, selectEntryPages],
  (departments, pages): DepartmentList => ({
    departments,
    usedNumbers: listUsedDepartmentNumbers(pages),
  }),
);

/** The listed departments and, with an empty name, those that only a price line has. */
export const selectDepartmentRows = createSelector(
  [selectDepartmentList],
  ({ departments, usedNumbers }) => {
    const unnamedNumbers = new Set(usedNumbers);
    departments.forEach(({ number }) => unnamedNumbers.delete(number));
    return sortByNumber([
      ...departments,
      ...Array.from(unnamedNumbers, number => ({ number, name: '' })),
    ]);
  },
);

export const selectDepartmentsWithMaster = createSelector(
  [selectDepartmentList, selectItemMaster],
  addMasterDepartments,
);

export const selectMasterDepartmentRows = createSelector(
  [selectEntryPages, selectCatalog],
  (pages, catalog) => {
    const usedNames = listUsedDepartmentNames(pages, catalog);
    return sortDepartments(
      Array.from(
        countItemsByDepartment(catalog.master),
        ([department, itemCount]) => ({
          department,
          itemCount,
          hasPriceLines: usedNames.has(department),
        }),
      ),
    );
  },
);

/** Excludes a name that only an earlier master had. */
export const selectCountedDepartmentCount = createSelector(
  [selectCountedDepartments, selectItemMaster],
  (names, master) =>
    names.filter(name => countItemsByDepartment(master).has(name)).length,
);
