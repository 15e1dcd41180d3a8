import { isNumeric } from '../codes/digits';
import {
  findLabelMatch,
  findListedIndex,
  type LabelMatch,
} from '../item-master/findMasterItem';
import { getMasterDepartments } from '../item-master/masterIndex';
import type { AddedItem, MasterItem } from '../schema';
import { type Catalog, findAddedItem } from './catalog';
import { convertMinorUnits, type Price, roundPrice } from './money';
import { parsePriceLineCode, type PriceLine } from './priceLine';

/**
 * A department's name, which is empty for an item that has none; the number of
 * a price line's department that has no name; or null for an unknown item.
 */
export type DepartmentKey = string | number | null;

/** What one unit of a code is. */
export interface Product {
  source: 'master' | 'scaleLabel' | 'addedItem' | 'priceLine' | 'unknown';
  /** Undefined for a price line and for an unknown code. */
  item: MasterItem | undefined;
  department: DepartmentKey;
  /** The selling price, rounded to the currency's decimals. Null when there is none. */
  unitPrice: Price | null;
  /** How many of the item's units this is: 1, or a scale label's weight, which is not rounded. */
  unitCount: number;
}

const UNKNOWN_PRODUCT: Product = {
  source: 'unknown',
  item: undefined,
  department: null,
  unitPrice: null,
  unitCount: 1,
};

/**
 * An added item yields to the master, and supplies a price that the master lacks.
 * A caller that needs `itemIndex` too passes it, so that the code is matched once.
 */
export function findProduct(
  catalog: Catalog,
  code: string,
  itemIndex = findListedIndex(catalog, code),
): Product {
  const item = itemIndex !== null && catalog.items[itemIndex];
  if (item) return createItemProduct(catalog, item);

  const priceLine = parsePriceLineCode(code);
  if (priceLine) return createPriceLineProduct(catalog, priceLine);

  const labelMatch = findLabelMatch(catalog, code);
  if (labelMatch) return createLabelProduct(catalog, labelMatch);

  const addedItem = findAddedItem(catalog, code);
  return addedItem ? createAddedProduct(catalog, addedItem) : UNKNOWN_PRODUCT;
}

export function createItemProduct(catalog: Catalog, item: MasterItem): Product {
  const unitPrice =
    item.unitPrice ?? findAddedItem(catalog, item.code)?.unitPrice;
  return {
    source: 'master',
    item,
    department: item.department ?? '',
    unitPrice:
      unitPrice === undefined
        ? null
        : roundPrice(unitPrice, catalog.currencyDecimals),
    unitCount: 1,
  };
}

function createAddedProduct(catalog: Catalog, item: AddedItem): Product {
  const { department = '' } = item;
  // A number that is not a department's name stands for the department of that number.
  const isNumbered =
    isNumeric(department) &&
    !catalog.marginsByDepartmentName.has(department) &&
    !getMasterDepartments(catalog.master).has(department);
  return {
    ...createItemProduct(catalog, item),
    source: 'addedItem',
    department: isNumbered
      ? getDepartmentKey(catalog, Number(department))
      : department,
  };
}

/** A number that is not in the list stands for the master's department with that number as its name. */
export function getDepartmentKey(
  catalog: Catalog,
  number: number,
): string | number {
  return (
    catalog.departmentNamesByNumber.get(number) ??
    getMasterDepartments(catalog.master).get(String(number)) ??
    number
  );
}

function createPriceLineProduct(
  catalog: Catalog,
  { departmentNumber, unitPrice }: PriceLine,
): Product {
  return {
    source: 'priceLine',
    item: undefined,
    department: getDepartmentKey(catalog, departmentNumber),
    unitPrice: roundPrice(unitPrice, catalog.currencyDecimals),
    unitCount: 1,
  };
}

function createLabelProduct(
  catalog: Catalog,
  { item, label }: LabelMatch,
): Product {
  const product = createItemProduct(catalog, item);
  // The item's shelf tag has the same layout, with a value of 0.
  if (label.value === 0) return product;
  const { currencyDecimals } = catalog;
  const { unitPrice } = product;

  if (label.kind === 'weight') {
    return {
      ...product,
      source: 'scaleLabel',
      unitPrice:
        unitPrice &&
        roundPrice((unitPrice * label.value) / 1000, currencyDecimals),
      unitCount: label.value / 1000,
    };
  }
  const labelPrice = convertMinorUnits(label.value, catalog.labelDecimals);
  return {
    ...product,
    source: 'scaleLabel',
    unitPrice: labelPrice,
    unitCount: unitPrice !== null && unitPrice > 0 ? labelPrice / unitPrice : 1,
  };
}
