import type { DepartmentKey, Product } from '../valuation/findProduct';
import { formatPlainPrice } from '../valuation/plainFormat';

// CSV is never translated, so these words are part of the format, like its header.

export function formatCsvDepartment(department: DepartmentKey): string {
  if (department === null) return 'Unknown items';
  if (typeof department === 'number') return `Department ${department}`;
  return department || 'No department';
}

export function formatCsvDescription(product: Product): string {
  return product.source === 'priceLine'
    ? `${formatCsvDepartment(product.department)} at ${formatPlainPrice(product.unitPrice ?? 0)}`
    : (product.item?.description ?? '');
}
