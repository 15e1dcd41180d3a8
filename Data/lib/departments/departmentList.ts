import { createMessage, type Message } from '../i18n/message';
import { getMasterDepartments } from '../item-master/masterIndex';
import { isSameName } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import {
  type AddedItem,
  type Department,
  type ItemMaster,
  MAX_DEPARTMENT_NUMBER,
} from '../schema';
import type { Catalog } from '../valuation/catalog';
import { getDepartmentKey } from '../valuation/findProduct';

export interface DepartmentList {
  departments: readonly Department[];
  /** The result of `listUsedDepartmentNumbers`. */
  usedNumbers: ReadonlySet<number>;
}

const LEADING_NUMBER = /^\d{1,4}\b/;

export function sortByNumber(departments: Department[]): Department[] {
  return departments.sort((first, second) => first.number - second.number);
}

/** Fails for a number in `usedNumbers`, since reusing it would reassign those price lines. */
export function removeDepartment(
  { departments, usedNumbers }: DepartmentList,
  removedNumber: number,
): { departments: Department[] } | { error: Message } {
  return usedNumbers.has(removedNumber)
    ? { error: createMessage('departments.errors.numberInUse') }
    : {
        departments: departments.filter(
          ({ number }) => number !== removedNumber,
        ),
      };
}

/**
 * Returns the list with the master's departments that it lacks. A name such as
 * "12 Dairy" keeps its number when that is unassigned. Any other gets the lowest
 * number that no department and no price line has.
 */
export function addMasterDepartments(
  { departments, usedNumbers }: DepartmentList,
  master: ItemMaster,
): Department[] {
  const missingNames = new Map(getMasterDepartments(master));
  departments.forEach(({ name }) => missingNames.delete(name.toUpperCase()));
  const departmentsByNumber = new Map(
    departments.map(department => [department.number, department]),
  );

  const unnumberedNames: string[] = [];
  for (const name of sortNaturally(missingNames.values(), String)) {
    const number = Number(LEADING_NUMBER.exec(name)?.[0]);
    if (Number.isNaN(number) || departmentsByNumber.has(number)) {
      unnumberedNames.push(name);
    } else {
      departmentsByNumber.set(number, { number, name });
    }
  }

  let number = 1;
  for (const name of unnumberedNames) {
    while (departmentsByNumber.has(number) || usedNumbers.has(number)) {
      number += 1;
    }
    if (number > MAX_DEPARTMENT_NUMBER) break;
    departmentsByNumber.set(number, { number, name });
  }
  return sortByNumber([...departmentsByNumber.values()]);
}

/** Returns the master's department that the price lines of `number` add to. */
export function findMasterDepartment(
  catalog: Catalog,
  number: number,
): string | undefined {
  return getMasterDepartments(catalog.master).get(
    String(getDepartmentKey(catalog, number)).toUpperCase(),
  );
}

/** Returns the added items whose department is renamed in `nextDepartments`, with the new name. */
export function listMovedItems(
  addedItems: readonly AddedItem[],
  departments: readonly Department[],
  nextDepartments: readonly Department[],
): AddedItem[] {
  return addedItems.flatMap(item => {
    const department = departments.find(({ name }) =>
      isSameName(name, item.department ?? ''),
    );
    const nextName = nextDepartments.find(
      ({ number }) => number === department?.number,
    )?.name;
    return nextName && nextName !== department?.name
      ? { ...item, department: nextName }
      : [];
  });
}
