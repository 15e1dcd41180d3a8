import { createMasterIndex } from '../lib/item-master/masterIndex';
import { ENTRIES_PER_PAGE, splitIntoPages } from '../lib/pages';
import { createCatalog } from '../lib/valuation/catalog';

export const START_TIME = Date.UTC(2027, 0, 15, 14, 30, 0);

let nextEntryId = 1;

export function createEntry(overrides = {}) {
  return {
    id: `entry-${nextEntryId++}`,
    code: '012345678905',
    quantity: 1,
    area: 'A1',
    section: 'S1',
    unknown: false,
    source: 'scan',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

/** Creates entries one second apart, with the codes 100000, 100001 and so on. */
export function createEntries(entryCount, overrides = {}) {
  return Array.from({ length: entryCount }, (_, index) =>
    createEntry({
      code: String(100_000 + index),
      createdAt: START_TIME + index * 1000,
      ...overrides,
    }),
  );
}

export function createEntryPages(entries) {
  return splitIntoPages(entries, ENTRIES_PER_PAGE);
}

export function createItem(overrides = {}) {
  return {
    code: '012345678905',
    description: 'Rolled Oats',
    unitPrice: 25_000,
    ...overrides,
  };
}

export function createMaster(items, metadataOverrides = {}) {
  if (items.length === 0) return { pages: [], metadata: null };
  return {
    pages: splitIntoPages(items, 1000),
    metadata: {
      fileName: 'items.csv',
      importedAt: START_TIME,
      omitsCheckDigits: false,
      hasDepartments: items.some(item => item.department !== undefined),
      hasCosts: items.some(item => item.unitCost !== undefined),
      hasOnHandQuantities: items.some(
        item => item.onHandQuantity !== undefined,
      ),
      ...metadataOverrides,
    },
  };
}

export function createTestCatalog(
  items = [],
  {
    labelPatterns = [],
    currencyDecimals,
    departments,
    addedItems,
    ...metadataOverrides
  } = {},
) {
  return createCatalog(
    createMasterIndex(createMaster(items, metadataOverrides), labelPatterns),
    { currencyDecimals, departments, addedItems },
  );
}
