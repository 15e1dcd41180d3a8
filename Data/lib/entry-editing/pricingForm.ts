import { cleanText } from '../codes/cleanText';
import { validateDepartmentNumber } from '../departments/departmentForm';
import { createMessage, type Message } from '../i18n/message';
import type { NumberFormats } from '../i18n/numberFormats';
import { getMasterDepartments } from '../item-master/masterIndex';
import { isSameName } from '../locations/locationKey';
import type { AddedItem } from '../schema';
import { type Catalog, findAddedItem } from '../valuation/catalog';
import {
  createItemProduct,
  findProduct,
  type Product,
} from '../valuation/findProduct';
import {
  createPriceError,
  type FigureFormat,
  parseTypedPrice,
} from '../valuation/parseTypedFigure';
import { formatPriceLineCode } from '../valuation/priceLine';

type PricingField = 'description' | 'price' | 'department';

export type PricingForm = Record<PricingField, string>;

/** What a user can price: a price line, an item that the master lacks, or one that it lists with no price. */
type PricingKind = 'priceLine' | 'addedItem' | 'missingPrice';

export interface ParsedPricingForm {
  /** The entry's new code, which differs only for a price line. */
  code: string;
  addedItem: AddedItem | null;
  errors: Partial<Record<PricingField, Message | null>>;
}

const MAX_TEXT_LENGTH = 200;

/** Returns null when the master prices `code`. */
export function getPricingKind(
  catalog: Catalog,
  code: string,
): PricingKind | null {
  const { source, item } = findProduct(catalog, code);
  if (source === 'priceLine') return 'priceLine';
  if (!item || source === 'addedItem') return 'addedItem';
  return item.unitPrice === undefined ? 'missingPrice' : null;
}

export function createPricingForm(
  { item, department, unitPrice }: Product,
  catalog: Catalog,
  { formatPrice }: Pick<NumberFormats, 'formatPrice'>,
): PricingForm {
  // A scale label's `unitPrice` is that of its package, and the form has the item's.
  const price = item ? createItemProduct(catalog, item).unitPrice : unitPrice;
  return {
    description: item?.description ?? '',
    price: price === null ? '' : formatPrice(price),
    department: String(department ?? ''),
  };
}

/** While any field has an error, the result changes nothing. */
export function parsePricingForm(
  form: PricingForm,
  code: string,
  catalog: Catalog,
  format: FigureFormat,
): ParsedPricingForm {
  const price = parseTypedPrice(form.price, format);
  const unitPrice = 'value' in price ? price.value : null;
  const priceError = 'error' in price ? price.error : null;
  const department = cleanText(form.department);

  if (getPricingKind(catalog, code) === 'priceLine') {
    const departmentNumber = findDepartmentNumber(catalog, department);
    return {
      code:
        unitPrice === null || departmentNumber === null
          ? code
          : formatPriceLineCode({ departmentNumber, unitPrice }),
      addedItem: null,
      errors: {
        price:
          unitPrice === null ? (priceError ?? createPriceError(format)) : null,
        department:
          departmentNumber === null
            ? createMessage('entryEditing.pricing.unknownDepartment')
            : null,
      },
    };
  }

  const description = cleanText(form.description);
  const errors = {
    description: validateLength(description),
    price: priceError,
    department: validateLength(department),
  };
  if (Object.values(errors).some(Boolean)) {
    return { code, addedItem: null, errors };
  }

  const itemCode = findProduct(catalog, code).item?.code ?? code;
  const addedItem = {
    // An earlier added item keeps its code, so that this one replaces it.
    code: findAddedItem(catalog, itemCode)?.code ?? itemCode,
    description,
    unitPrice: unitPrice ?? undefined,
    department: resolveDepartmentName(catalog, department) || undefined,
  };
  return { code, addedItem, errors };
}

/** Returns the department names that contain `text`, unless it is one of them. */
export function suggestDepartments(
  catalog: Catalog,
  kind: PricingKind,
  text: string,
): string[] {
  const searchText = text.trim().toUpperCase();
  if (searchText === '') return [];
  // A price line needs a number, which only a listed department has.
  const names = [
    ...new Set([
      ...catalog.departmentNamesByNumber.values(),
      ...(kind === 'priceLine'
        ? []
        : getMasterDepartments(catalog.master).values()),
    ]),
  ];
  if (names.some(name => isSameName(name, searchText))) return [];
  const resolvedName = resolveDepartmentName(catalog, searchText);
  return names.filter(
    name => name === resolvedName || name.toUpperCase().includes(searchText),
  );
}

/** Reads `text` as a listed department's name, else as a number. */
function findDepartmentNumber(
  { departmentNamesByNumber }: Catalog,
  text: string,
): number | null {
  for (const [number, name] of departmentNamesByNumber) {
    if (isSameName(name, text)) return number;
  }
  return validateDepartmentNumber(text) ? null : Number(text);
}

function resolveDepartmentName(catalog: Catalog, text: string): string {
  const masterName = getMasterDepartments(catalog.master).get(
    text.toUpperCase(),
  );
  const number = findDepartmentNumber(catalog, text);
  const listedName =
    number === null ? undefined : catalog.departmentNamesByNumber.get(number);
  return masterName ?? listedName ?? text;
}

function validateLength(text: string): Message | null {
  return text.length > MAX_TEXT_LENGTH
    ? createMessage('entryEditing.pricing.textTooLong', {
        max: MAX_TEXT_LENGTH,
      })
    : null;
}
