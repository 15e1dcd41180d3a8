import { weakMapMemoize } from 'reselect';

import { findItemByCode, type MasterIndex } from '../item-master/masterIndex';
import type { MasterItem } from '../schema';
import { roundQuantity } from '../valuation/money';

/** A master item whose `onHandQuantity` includes the units in its packs. */
export interface OnHandItem extends MasterItem {
  onHandQuantity: number;
}

/** Returns undefined when the books have no quantity for `item`, or hold it under its base item. */
export function findOnHandItem(
  masterIndex: MasterIndex,
  item: MasterItem,
): OnHandItem | undefined {
  if (masterIndex.packItems.length > 0) {
    const mergedItems = mergePackStock(masterIndex);
    if (mergedItems.has(item)) return mergedItems.get(item);
  }
  return isOnHandItem(item) ? item : undefined;
}

function isOnHandItem(item: MasterItem): item is OnHandItem {
  return item.onHandQuantity !== undefined;
}

const mergePackStock = weakMapMemoize((masterIndex: MasterIndex) => {
  const mergedItems = new Map<MasterItem, OnHandItem | undefined>();
  for (const item of masterIndex.packItems) {
    const { pack, onHandQuantity } = item;
    const baseItem = pack && findItemByCode(masterIndex, pack.baseCode);
    if (!baseItem) continue;
    mergedItems.set(item, undefined);
    if (!onHandQuantity) continue;
    const baseQuantity =
      (mergedItems.get(baseItem) ?? baseItem).onHandQuantity ?? 0;
    mergedItems.set(baseItem, {
      ...baseItem,
      onHandQuantity: roundQuantity(baseQuantity + onHandQuantity * pack.size),
    });
  }
  return mergedItems;
});
