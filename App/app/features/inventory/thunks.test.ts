import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { createTestStore } from '../../../test/createTestStore';
import { listFeedbackLevels } from '../../../test/fakes/createFakeServices';
import {
  dispatchLine,
  failSliceWrites,
  listEntries,
} from '../../../test/storeHelpers';
import { selectExportStatus } from './selectors';
import { replaceReferences, setExportedRevision } from './slice';
import {
  commitEntryDeletion,
  commitEntryEdit,
  deleteInventory,
} from './thunks';

const CODE = '012345678905';

describe('feedback', () => {
  it('gives no success feedback until the entry is stored', async () => {
    const { store, services } = await createTestStore();
    let finishWrite;
    jest
      .spyOn(services.keyValueStore, 'setMany')
      .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));

    const scan = dispatchLine(store, CODE);
    await jest.advanceTimersByTimeAsync(1000);
    expect(listFeedbackLevels(services)).toEqual([]);

    finishWrite();
    await scan;
    expect(listFeedbackLevels(services)).toEqual(['success']);
  });

  it.each([
    [
      'an unknown code',
      { items: [createItem({ code: '4011' })] },
      ['attention', 'success'],
    ],
    ['a prompt', { settings: { defaultQtyOne: false } }, ['attention']],
    ['a rejected code', { settings: { maxLen: 8 } }, ['error']],
    [
      'entry 26 of a trial',
      { entries: createEntries(25) },
      ['attention', 'success'],
    ],
    ['entry 27 of a trial', { entries: createEntries(26) }, ['success']],
    [
      'entry 26 when unlocked',
      { entries: createEntries(25), isUnlocked: true },
      ['success'],
    ],
  ])('plays the feedback for %s', async (_title, dataset, expectedLevels) => {
    const { store, services } = await createTestStore(dataset);
    await dispatchLine(store, CODE);
    expect(listFeedbackLevels(services)).toEqual(expectedLevels);
  });

  it('plays only the error tone when a line rejects one item and prompts for another', async () => {
    const { store, services } = await createTestStore({
      settings: { defaultQtyOne: false },
    });
    await dispatchLine(store, CODE);
    await dispatchLine(store, '012345678912');
    expect(listFeedbackLevels(services)).toEqual(['attention', 'error']);
  });
});

it('applies lines that are dispatched in one tick in order', async () => {
  const { store } = await createTestStore({
    settings: { defaultQtyOne: false },
  });
  await Promise.all(
    [CODE, '3', '/', CODE, '4'].map(text => dispatchLine(store, text)),
  );
  expect(listEntries(store)).toMatchObject([
    { section: 'S1', quantity: 3 },
    { section: 'S2', quantity: 4 },
  ]);
});

it('gives each entry its own id', async () => {
  const { store } = await createTestStore();
  await Promise.all([dispatchLine(store, CODE), dispatchLine(store, CODE)]);
  expect(new Set(listEntries(store).map(entry => entry.id)).size).toBe(2);
});

it('gives an edited entry the existing spelling of its section', async () => {
  const { store } = await createTestStore({
    entries: [createEntry({ section: 'Top' }), createEntry({ id: 'edited' })],
  });
  await store.dispatch(
    commitEntryEdit('edited', { quantity: 1, area: 'a1', section: ' TOP ' }),
  );
  expect(listEntries(store)[1]).toMatchObject({ area: 'A1', section: 'Top' });
});

it('does not apply * to an older entry after the newest is deleted by touch', async () => {
  const { store } = await createTestStore({ entries: [createEntry()] });
  await dispatchLine(store, '012345678912');
  await store.dispatch(commitEntryDeletion(listEntries(store)[1].id));
  await dispatchLine(store, '*24');
  expect(listEntries(store)).toMatchObject([{ quantity: 1 }]);
});

it('rejects + for an item whose entry was deleted by touch', async () => {
  const { store } = await createTestStore();
  await dispatchLine(store, CODE);
  await store.dispatch(commitEntryDeletion(listEntries(store)[0].id));
  await dispatchLine(store, '+5');
  expect(listEntries(store)).toEqual([]);
});

it('keeps the last item when an older entry is deleted by touch', async () => {
  const { store } = await createTestStore({
    entries: [createEntry({ id: 'older' })],
  });
  await dispatchLine(store, '012345678912');
  await store.dispatch(commitEntryDeletion('older'));
  await dispatchLine(store, '+5');
  expect(listEntries(store).map(entry => entry.quantity)).toEqual([1, 5]);
});

it('reports the export as outdated after another scan', async () => {
  const { store } = await createTestStore({ entries: createEntries(2) });
  store.dispatch(setExportedRevision(store.getState().inventory.revision));
  await dispatchLine(store, CODE);
  expect(selectExportStatus(store.getState())).toBe('outdated');
});

it('deletes the rejected scans and reference figures with the inventory', async () => {
  const { store } = await createTestStore({ entries: createEntries(2) });
  store.dispatch(
    replaceReferences([
      {
        area: 'A1',
        section: 'S1',
        referenceQuantity: 3,
        referenceAmount: null,
      },
    ]),
  );
  await dispatchLine(store, '12');
  await store.dispatch(deleteInventory());
  expect(store.getState()).toMatchObject({
    rejectedScans: { pages: [] },
    inventory: { references: [] },
  });
});

it('reports Delete as unsaved while the rejected scans cannot be written', async () => {
  const { store, services } = await createTestStore({
    settings: { maxLen: 8 },
  });
  await dispatchLine(store, CODE);
  failSliceWrites(services.keyValueStore, 'rejectedScans');
  expect(await store.dispatch(deleteInventory())).toBe(false);
});
