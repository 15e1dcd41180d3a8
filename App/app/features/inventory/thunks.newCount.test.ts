import { IDLE_EXPORT_MS } from '@shelftally/data/counting/newCountQuestion';
import { createEntries } from '@shelftally/data/test/factories';

import { createTestStore } from '../../../test/createTestStore';
import {
  dispatchLine,
  listEntries,
  reopenStore,
} from '../../../test/storeHelpers';
import {
  selectIsNewCountQuestionOpen,
  selectRejectedScans,
  selectRevision,
} from './selectors';
import {
  deleteInventory,
  questionExportedCount,
  recordExportedRevision,
} from './thunks';

function exportCount(store) {
  store.dispatch(recordExportedRevision(selectRevision(store.getState())));
}

async function createExportedStore(idleMs) {
  const { store, services } = await createTestStore({
    entries: createEntries(2),
  });
  exportCount(store);
  await jest.advanceTimersByTimeAsync(idleMs);
  return { store, services };
}

it.each([
  [IDLE_EXPORT_MS - 1, false],
  [IDLE_EXPORT_MS, true],
])(
  'questions a scan %d ms after a full export: %s',
  async (idleMs, isExpected) => {
    const { store } = await createExportedStore(idleMs);
    await dispatchLine(store, 'FIRST');
    expect(selectIsNewCountQuestionOpen(store.getState())).toBe(isExpected);
  },
);

it('questions a scan although the old count was just exported again', async () => {
  const { store } = await createExportedStore(IDLE_EXPORT_MS);
  exportCount(store);
  await dispatchLine(store, 'FIRST');
  expect(listEntries(store)).toHaveLength(2);
});

it('does not question a count that changed after its export', async () => {
  const { store } = await createExportedStore(0);
  await dispatchLine(store, 'FIRST');
  await jest.advanceTimersByTimeAsync(IDLE_EXPORT_MS);
  await store.dispatch(questionExportedCount());
  await dispatchLine(store, 'SECOND');
  expect(listEntries(store)).toHaveLength(4);
});

it('holds the first scan after an import over an exported count', async () => {
  const { store } = await createExportedStore(0);
  await store.dispatch(questionExportedCount());
  await dispatchLine(store, 'FIRST');
  expect(listEntries(store)).toHaveLength(2);
  await dispatchLine(store, '-');
  expect(listEntries(store).at(-1).code).toBe('FIRST');
});

it('starts the new count with the held scan, after a restart too, and keeps later scans listed', async () => {
  const { store, services } = await createExportedStore(IDLE_EXPORT_MS);
  for (const text of ['FIRST', 'SECOND']) await dispatchLine(store, text);
  await jest.advanceTimersByTimeAsync(0);
  const reopenedStore = await reopenStore(services.keyValueStore.values);
  await reopenedStore.dispatch(deleteInventory());
  expect(listEntries(reopenedStore)).toMatchObject([{ code: 'FIRST' }]);
  expect(selectRejectedScans(reopenedStore.getState())).toMatchObject([
    { text: 'SECOND' },
  ]);
});
