import { weakMapMemoize } from 'reselect';

import type { Currency } from '@shelftally/data/currency/currency';
import { getCurrencyRules } from '@shelftally/data/currency/currencyRules';
import { createMasterIndex } from '@shelftally/data/item-master/masterIndex';
import type {
  AddedItem,
  Department,
  ItemMaster,
} from '@shelftally/data/schema';
import {
  type Catalog,
  createCatalog,
} from '@shelftally/data/valuation/catalog';

import {
  type AdjustedCount,
  applyAdjustments,
  listCurrentAdjustments,
} from '../adjustments/applyAdjustments';
import { combineStoredUploads } from '../combining/combineStoredUploads';
import { listCountedItemLists, mergeItemLists } from '../pairing/addedItems';
import type { CountState } from '../storage/CountStore';
import type { Visit } from '../visit/visitSchema';
import { ProductTable } from './ProductTable';

/** A directory's combined and corrected count, from which everything on the page derives. */
export interface Review {
  state: CountState;
  visit: Visit;
  count: AdjustedCount;
  catalog: Catalog;
  productTable: ProductTable;
  /** The accepted devices. */
  deviceNames: ReadonlyMap<string, string>;
}

// Totals are memoized per table and catalog, so both must outlive unrelated changes.
const getProductTable = weakMapMemoize(
  (master: ItemMaster, labelPatterns: string[], currency: Currency | null) =>
    new ProductTable(
      createCatalog(
        createMasterIndex(master, labelPatterns),
        getCurrencyRules(currency, master.pages),
      ),
    ),
);

const getCatalog = weakMapMemoize(
  (
    baseCatalog: Catalog,
    departments: Department[],
    ...addedItems: AddedItem[]
  ) => createCatalog(baseCatalog, { ...baseCatalog, departments, addedItems }),
);

export const getReview = weakMapMemoize((state: CountState): Review => {
  const { crew, devices, labelPatterns, visit } = state.manifest;
  const deviceNames = new Map(
    devices.map(device => [device.deviceId, device.name]),
  );

  const adjustments = listCurrentAdjustments(visit.adjustments);
  const count = applyAdjustments(
    combineStoredUploads(state),
    adjustments.filter(adjustment => adjustment.kind !== 'price'),
  );
  // The later item of a code applies, so the leader's price overrides a device's.
  const addedItems = [
    ...mergeItemLists(listCountedItemLists(crew, count)),
    ...adjustments.flatMap(adjustment =>
      adjustment.kind === 'price' ? adjustment.item : [],
    ),
  ];
  const productTable = getProductTable(
    state.master,
    labelPatterns,
    visit.currency,
  );
  const catalog = getCatalog(
    productTable.catalog,
    visit.departments,
    ...addedItems,
  );
  return { state, visit, count, catalog, productTable, deviceNames };
});

/** A device that is not accepted has its name from an earlier visit, or its ID. */
export function getDeviceName(
  { deviceNames, visit }: Review,
  deviceId: string,
): string {
  return (
    deviceNames.get(deviceId) ??
    visit.rememberedDevices.find(device => device.deviceId === deviceId)
      ?.name ??
    deviceId
  );
}
