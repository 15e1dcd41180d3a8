import { findItemByCode } from '../item-master/masterIndex';
import type { CountRecord, MasterItem } from '../schema';
import type { Catalog } from './catalog';
import { findProduct, type Product } from './findProduct';
import {
  type Amount,
  convertToThousandths,
  multiplyPrice,
  type Price,
  roundAmount,
  roundQuantity,
} from './money';

export interface EntryValue {
  product: Product;
  /** The entry's quantity in the item's units. Pass a sum of these to `roundQuantity`. */
  unitCount: number;
  /** Rounded once, to the currency's decimals. Null when there is no price. */
  retailAmount: Amount | null;
  /** Exact, so that any split of a quantity has the same sum. Null when there is no cost. */
  costAmount: Amount | null;
}

const BASIS_POINTS = 10_000n;

/** The binary error of a sum of quantities. */
const MAX_SUM_ERROR = 1e-7;

/** Values an entry. Every total, view, export and report gets its figures here. */
export function valueEntry(
  catalog: Catalog,
  { code, quantity }: Pick<CountRecord, 'code' | 'quantity'>,
): EntryValue {
  return valueProduct(catalog, findProduct(catalog, code), quantity);
}

export function valueProduct(
  catalog: Catalog,
  product: Product,
  quantity: number,
): EntryValue {
  const unitCount = quantity * product.unitCount;
  const unitCost = product.item?.unitCost;
  const retailAmount = calculateRetailAmount(catalog, product, quantity);
  const costAmount =
    unitCost === undefined
      ? subtractMargin(catalog, product, retailAmount)
      : calculateCost(unitCost, product, quantity);
  return { product, unitCount, retailAmount, costAmount };
}

export function calculateRetailAmount(
  { currencyDecimals }: Catalog,
  { unitPrice }: Product,
  quantity: number,
): Amount | null {
  if (unitPrice === null) return null;
  const amount = multiplyPrice(unitPrice, quantity);
  return quantity % 1 === 0 ? amount : roundAmount(amount, currencyDecimals);
}

/** Values a sum of `unitCount`s. Those of price labels can have any number of decimals. */
export function valueUnits(
  catalog: Catalog,
  product: Product,
  unitCount: number,
): Amount | null {
  if (unitCount % 1 === 0) {
    return calculateRetailAmount(catalog, product, unitCount);
  }
  const quantity = roundQuantity(unitCount);
  return product.unitPrice === null ||
    Math.abs(unitCount - quantity) < MAX_SUM_ERROR
    ? calculateRetailAmount(catalog, product, quantity)
    : roundAmount(
        convertToThousandths(product.unitPrice * unitCount),
        catalog.currencyDecimals,
      );
}

function calculateCost(
  unitCost: Price,
  { unitCount }: Product,
  quantity: number,
): Amount {
  if (unitCount === 1) return multiplyPrice(unitCost, quantity);
  // A labelled package has its own cost, at the full precision of an `Amount`.
  const packageCost = convertToThousandths(unitCost * unitCount);
  return (packageCost * convertToThousandths(quantity)) / 1000n;
}

/** Exact, so the cost of a sum is the sum of the costs. */
export function subtractMargin(
  catalog: Catalog,
  { department }: Pick<Product, 'department'>,
  retailAmount: Amount | null,
): Amount | null {
  if (retailAmount === null || typeof department !== 'string') return null;
  const margin = catalog.marginsByDepartmentName.get(department);
  return margin === undefined
    ? null
    : (retailAmount * (BASIS_POINTS - BigInt(margin))) / BASIS_POINTS;
}

/** Returns the item and units that the books hold for `value`: a pack counts as its contents. */
export function getStockUnits(
  catalog: Catalog,
  { product: { item }, unitCount }: Pick<EntryValue, 'product' | 'unitCount'>,
): { item: MasterItem; unitCount: number } | null {
  if (!item) return null;
  const baseItem = item.pack && findItemByCode(catalog, item.pack.baseCode);
  return item.pack && baseItem
    ? { item: baseItem, unitCount: unitCount * item.pack.size }
    : { item, unitCount };
}
