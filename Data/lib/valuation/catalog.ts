import { getProductKey } from '../codes/matchKeys';
import {
  getMasterDepartments,
  type MasterIndex,
} from '../item-master/masterIndex';
import { isSameName } from '../locations/locationKey';
import type { AddedItem, Department } from '../schema';

export const DEFAULT_CURRENCY_DECIMALS = 2;

/** What values a count, besides its item master. */
export interface Pricing {
  currencyDecimals: number;
  departments: readonly Department[];
  addedItems: readonly AddedItem[];
}

/** Everything that `valueEntry` reads. Totals are memoized by its reference. */
export interface Catalog extends MasterIndex {
  currencyDecimals: number;
  departmentNamesByNumber: ReadonlyMap<number, string>;
  marginsByDepartmentName: ReadonlyMap<string, number | undefined>;
  /** Keyed by `getProductKey`. */
  addedItemsByKey: ReadonlyMap<string, AddedItem>;
}

export function createCatalog(
  masterIndex: MasterIndex,
  {
    currencyDecimals = DEFAULT_CURRENCY_DECIMALS,
    departments = [],
    addedItems = [],
  }: Partial<Pricing> = {},
): Catalog {
  // The master's letter case wins, so that "candy" adds to its "Candy".
  const resolveName = (name: string): string =>
    getMasterDepartments(masterIndex.master).get(name.toUpperCase()) ??
    departments.find(department => isSameName(department.name, name))?.name ??
    name;

  return {
    ...masterIndex,
    currencyDecimals,
    departmentNamesByNumber: new Map(
      departments.map(({ number, name }) => [number, resolveName(name)]),
    ),
    marginsByDepartmentName: new Map(
      departments.map(({ name, marginBasisPoints }) => [
        resolveName(name),
        marginBasisPoints,
      ]),
    ),
    addedItemsByKey: new Map(
      addedItems.map(item => [
        getProductKey(item.code),
        item.department
          ? { ...item, department: resolveName(item.department) }
          : item,
      ]),
    ),
  };
}

export function findAddedItem(
  { addedItemsByKey }: Catalog,
  code: string,
): AddedItem | undefined {
  return addedItemsByKey.size > 0
    ? addedItemsByKey.get(getProductKey(code))
    : undefined;
}
