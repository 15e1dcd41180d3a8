import { createTestCatalog } from '../../../test/factories';
import { runToCompletion } from '../../batchJob';
import { calculateVarianceRows } from '../variance';

export function calculateRows(
  items,
  entries,
  { departments = [], ...catalogOptions } = {},
) {
  const catalog = createTestCatalog(items, catalogOptions);
  return runToCompletion(
    calculateVarianceRows([entries], catalog, departments),
  );
}
