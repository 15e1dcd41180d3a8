import { weakMapMemoize } from 'reselect';

import { createMasterIndex } from '@shelftally/data/item-master/masterIndex';
import type { Department, ItemMaster } from '@shelftally/data/schema';
import {
  type Catalog,
  createCatalog,
} from '@shelftally/data/valuation/catalog';

import { combineStoredUploads } from '../combining/combineStoredUploads';
import type { CombinedCount } from '../combining/combineUploads';
import type { CountState } from '../storage/CountStore';

/** A directory's combined count, from which everything on the page derives. */
export interface Review {
  state: CountState;
  count: CombinedCount;
  catalog: Catalog;
  deviceNames: ReadonlyMap<string, string>;
}

// Totals are memoized per catalog, so it must outlive unrelated changes.
const getCatalog = weakMapMemoize(
  (master: ItemMaster, labelPatterns: string[], departments: Department[]) =>
    createCatalog(createMasterIndex(master, labelPatterns), { departments }),
);

export const getReview = weakMapMemoize((state: CountState): Review => {
  const { devices, labelPatterns, visit } = state.manifest;
  const deviceNames = new Map(
    devices.map(device => [device.deviceId, device.name]),
  );
  const count = combineStoredUploads(state);
  const catalog = getCatalog(state.master, labelPatterns, visit.departments);
  return { state, count, catalog, deviceNames };
});

export function getDeviceName(review: Review, deviceId: string): string {
  return review.deviceNames.get(deviceId) ?? deviceId;
}
