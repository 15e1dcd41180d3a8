import { getProductKey } from '../codes/matchKeys';
import { findListedItem } from '../item-master/findMasterItem';
import {
  getMasterDepartments,
  type MasterIndex,
} from '../item-master/masterIndex';
import { isSameName } from '../locations/locationKey';
import type { AddedItem, Department } from '../schema';

export const DEFAULT_CURRENCY_DECIMALS = 2;

/** What the currency decides. The three differ only while it is a guess; see `getCurrencyRules`. */
export interface CurrencyRules {
  /** What prices and amounts are rounded to, and how many decimals a keyed price can have. */
  currencyDecimals: number;
  /** With 0, a screen omits a fraction of zero. */
  displayDecimals: number;
  /** How many digits of a scale label's price are decimals. */
  labelDecimals: number;
}

/** What values a count, besides its item master. */
export interface Pricing extends CurrencyRules {
  departments: readonly Department[];
  addedItems: readonly AddedItem[];
}

/** Everything that `valueEntry` reads. Totals are memoized by its reference. */
export interface Catalog extends MasterIndex, CurrencyRules {
  departmentNamesByNumber: ReadonlyMap<number, string>;
  marginsByDepartmentName: ReadonlyMap<string, number | undefined>;
  /** Keyed by `getItemKey`. */
  addedItemsByKey: ReadonlyMap<string, AddedItem>;
}

export function createCatalog(
  masterIndex: MasterIndex,
  {
    currencyDecimals = DEFAULT_CURRENCY_DECIMALS,
    displayDecimals = currencyDecimals,
    labelDecimals = currencyDecimals,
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
    displayDecimals,
    labelDecimals,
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
        getItemKey(masterIndex, item.code),
        item.department
          ? { ...item, department: resolveName(item.department) }
          : item,
      ]),
    ),
  };
}

/** Returns a key that is equal for all codes of one master item, and for all forms of any other code. */
function getItemKey(masterIndex: MasterIndex, code: string): string {
  return getProductKey(findListedItem(masterIndex, code)?.code ?? code);
}

export function findAddedItem(
  catalog: Catalog,
  code: string,
): AddedItem | undefined {
  return catalog.addedItemsByKey.size > 0
    ? catalog.addedItemsByKey.get(getItemKey(catalog, code))
    : undefined;
}

/** Returns `catalog` with `item` as its only added item, to preview that item before it is saved. */
export function createPreviewCatalog(
  catalog: Catalog,
  item: AddedItem,
): Catalog {
  return {
    ...catalog,
    addedItemsByKey: new Map([[getItemKey(catalog, item.code), item]]),
  };
}
