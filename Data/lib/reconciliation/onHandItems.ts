import { weakMapMemoize } from 'reselect';

import { sortNaturally } from '../locations/sortNaturally';
import type { ItemMaster, MasterItem } from '../schema';

/** A master item that has an on-hand quantity. */
export interface OnHandItem extends MasterItem {
  onHandQuantity: number;
}

interface OnHandDepartment {
  /** Empty for the items with no department. */
  department: string;
  items: OnHandItem[];
}

export function isOnHandItem(item: MasterItem): item is OnHandItem {
  return item.onHandQuantity !== undefined;
}

/** Groups the items that have an on-hand quantity, in natural order. */
export const listOnHandDepartments = weakMapMemoize(
  (master: ItemMaster): OnHandDepartment[] => {
    const groups = new Map<string, OnHandDepartment>();
    for (const page of master.pages) {
      page.filter(isOnHandItem).forEach(item => {
        const department = item.department ?? '';
        const group = groups.get(department);
        if (group) group.items.push(item);
        else groups.set(department, { department, items: [item] });
      });
    }
    return sortNaturally(groups.values(), group => group.department);
  },
);
