import { ENTRIES_PER_PAGE } from '@shelftally/data/pages';
import { createEntries } from '@shelftally/data/test/factories';

import { createTestStore } from '../../../test/createTestStore';
import { dispatchLine, listEntries } from '../../../test/storeHelpers';
import { selectCurrentSectionTotals } from './selectors';
import { commitEntryDeletion, deleteInventory } from './thunks';

function getSectionQuantity(store) {
  return selectCurrentSectionTotals(store.getState()).quantity;
}

/** Returns a store with two full pages, whose section total is memoized. */
async function createMemoizedStore() {
  const { store } = await createTestStore({
    entries: createEntries(2 * ENTRIES_PER_PAGE),
  });
  getSectionQuantity(store);
  return store;
}

describe('selectCurrentSectionTotals', () => {
  it('includes a scan that starts a new page', async () => {
    const store = await createMemoizedStore();
    await dispatchLine(store, '012345678905');
    expect(getSectionQuantity(store)).toBe(2 * ENTRIES_PER_PAGE + 1);
  });

  it('excludes an entry deleted from an earlier page', async () => {
    const store = await createMemoizedStore();
    await store.dispatch(commitEntryDeletion(listEntries(store)[0]));
    expect(getSectionQuantity(store)).toBe(2 * ENTRIES_PER_PAGE - 1);
  });

  it('is 0 after the inventory is deleted', async () => {
    const store = await createMemoizedStore();
    await store.dispatch(deleteInventory());
    expect(getSectionQuantity(store)).toBe(0);
  });
});
