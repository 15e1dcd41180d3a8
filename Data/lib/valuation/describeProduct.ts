import { createMessage, type DisplayText } from '../i18n/message';
import type { DepartmentKey, Product } from './findProduct';

/** Returns the product's description, which is empty when it has none. */
export function describeProduct(product: Product): DisplayText {
  return product.source === 'priceLine'
    ? createMessage('common.priceLine', {
        department: describeDepartment(product.department),
        price: product.unitPrice ?? 0,
      })
    : (product.item?.description ?? '');
}

export function describeDepartment(department: DepartmentKey): DisplayText {
  if (department === null) return createMessage('common.unknownItems');
  if (typeof department === 'number') {
    return createMessage('common.numberedDepartment', { number: department });
  }
  return department || createMessage('common.noDepartment');
}
