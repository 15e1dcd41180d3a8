import { createTestCatalog } from '../../../test/factories';
import { calculateCountedVariance, listVarianceRows } from '../variance';

export function calculateRows(
  items,
  entries,
  { departments = [], ...catalogOptions } = {},
) {
  const catalog = createTestCatalog(items, catalogOptions);
  const variance = calculateCountedVariance([entries], catalog);
  return listVarianceRows(variance, catalog, departments);
}
