import type { AddedItem } from '@shelftally/data/schema';

import type { CombinedCount } from '../combining/combineUploads';
import { hasInventoryId } from '../combining/deviceCounts';
import { isCounted } from '../combining/uploadStatus';
import type { AddedItemList, Crew } from './crewSchema';

/** Returns the lists of the inventories that are in the total. */
export function listCountedItemLists(
  { addedItemLists }: Crew,
  { uploads }: Pick<CombinedCount, 'uploads'>,
): AddedItemList[] {
  return addedItemLists.filter(({ deviceId, inventoryId }) =>
    uploads.some(
      ({ count, status }) =>
        count.deviceId === deviceId &&
        hasInventoryId(count, inventoryId) &&
        isCounted(status),
    ),
  );
}

/** A catalog keeps the last item of a code, so those with a price come last. */
export function mergeItemLists(lists: AddedItemList[]): AddedItem[] {
  const items = lists.flatMap(list => list.items);
  return [
    ...items.filter(item => item.unitPrice === undefined),
    ...items.filter(item => item.unitPrice !== undefined),
  ];
}
