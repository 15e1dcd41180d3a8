import { ENTRIES_PER_PAGE } from '@shelftally/data/pages';
import { createEntries } from '@shelftally/data/test/factories';

import { createTestStore } from '../../../test/createTestStore';
import { dispatchLine, listEntries } from '../../../test/storeHelpers';
import { selectCurrentSectionTotals, selectEntryCount } from './selectors';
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

describe('selectEntryCount', () => {
  it('follows a change to an earlier page and to the last page', async () => {
    const store = await createMemoizedStore();
    const entryCount = selectEntryCount(store.getState());
    await store.dispatch(commitEntryDeletion(listEntries(store)[0]));
    expect(selectEntryCount(store.getState())).toBe(entryCount - 1);
    await dispatchLine(store, '012345678905');
    expect(selectEntryCount(store.getState())).toBe(2 * ENTRIES_PER_PAGE);
  });
});

it('gives only the inventory slice a new reference for a scan', async () => {
  const { store } = await createTestStore();
  const previousState = store.getState();
  await dispatchLine(store, '012345678905');
  const state = store.getState();
  expect(
    Object.keys(state).filter(name => state[name] !== previousState[name]),
  ).toEqual(['inventory']);
});
