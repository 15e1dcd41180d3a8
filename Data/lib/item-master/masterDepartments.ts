import { weakMapMemoize } from 'reselect';

import type { ItemMaster } from '../schema';

/** Returns each department's item count. Items with no department are under the empty name. */
export const countItemsByDepartment = weakMapMemoize(
  (master: ItemMaster): ReadonlyMap<string, number> => {
    const itemCounts = new Map<string, number>();
    for (const page of master.pages) {
      page.forEach(({ department = '' }) => {
        itemCounts.set(department, (itemCounts.get(department) ?? 0) + 1);
      });
    }
    return itemCounts;
  },
);
