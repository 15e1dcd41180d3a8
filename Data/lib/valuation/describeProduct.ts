import { isNumeric } from '../codes/digits';
import { createMessage, type DisplayText } from '../i18n/message';
import type { DepartmentKey, Product } from './findProduct';

/** Returns the product's description, which is empty when it has none. */
export function describeProduct(product: Product): DisplayText {
  if (product.source !== 'priceLine') return product.item?.description ?? '';
  const { department } = product;
  return createMessage('common.priceLine', {
    // "86 at 2.49" would read as a quantity.
    department: describeDepartment(
      isNumeric(String(department)) ? Number(department) : department,
    ),
    price: product.unitPrice ?? 0,
  });
}

export function describeDepartment(department: DepartmentKey): DisplayText {
  if (department === null) return createMessage('common.unknownItems');
  if (typeof department === 'number') {
    return createMessage('common.numberedDepartment', { number: department });
  }
  return department || createMessage('common.noDepartment');
}
