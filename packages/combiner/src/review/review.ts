import {
  type Catalog,
  createCatalog,
} from '@shelftally/data/item-master/catalog';
import { memoizeByReference } from '@shelftally/data/memoizeByReference';
import type { ItemMaster } from '@shelftally/data/schema';

import {
  type CombinedCount,
  combineUploads,
} from '../combining/combineUploads';
import type { CountState } from '../storage/CountStore';

/** A directory's combined count, from which everything on the page derives. */
export interface Review {
  state: CountState;
  count: CombinedCount;
  catalog: Catalog;
  deviceNames: ReadonlyMap<string, string>;
}

// Totals are memoized per catalog, so it must outlive unrelated changes.
const getCatalogFactory = memoizeByReference((master: ItemMaster) =>
  memoizeByReference((labelPatterns: string[]) =>
    createCatalog(master, labelPatterns),
  ),
);

export const getReview = memoizeByReference((state: CountState): Review => {
  const { devices, excludedIds, decisions, labelPatterns } = state.manifest;
  const deviceNames = new Map(
    devices.map(device => [device.deviceId, device.name]),
  );
  const keptSideIds = new Map(
    decisions.map(decision => [decision.conflictId, decision.keptSideIds]),
  );
  const count = combineUploads(state.uploads, {
    isAccepted: deviceId => deviceNames.has(deviceId),
    isExcluded: uploadId => excludedIds.includes(uploadId),
    resolveConflict: ({ id, sides }) =>
      sides.filter(side => keptSideIds.get(id)?.includes(side.id)),
  });
  const catalog = getCatalogFactory(state.master)(labelPatterns);
  return { state, count, catalog, deviceNames };
});

export function getDeviceName(review: Review, deviceId: string): string {
  return review.deviceNames.get(deviceId) ?? deviceId;
}
