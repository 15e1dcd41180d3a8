import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { selectLatestNotice } from '@app/features/notices/selectors';

import { createTestStore } from '../../../test/createTestStore';
import { listFeedbackLevels } from '../../../test/fakes/createFakeServices';
import {
  dispatchLine,
  failSliceWrites,
  listEntries,
  reopenStore,
} from '../../../test/storeHelpers';
import { selectExportStatus, selectRejectedScans } from './selectors';
import { replaceReferences } from './slice';
import {
  commitEntryDeletion,
  commitEntryEdit,
  commitRejectedScansDismissed,
  countByPrice,
  deleteInventory,
  recordExportedRevision,
  recordVisitId,
  rejectStrayScan,
  reserveExportedAt,
  submitArea,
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
    ['an unknown code', { items: [createItem({ code: '4011' })] }, ['unknown']],
    [
      'a scan with the saved tone off',
      { settings: { playSavedTone: false } },
      ['silentSuccess'],
    ],
    ['a prompt', { settings: { defaultQtyOne: false } }, ['attention']],
    ['a rejected code', { settings: { maxLen: 8 } }, ['error']],
    ['entry 26 of a trial', { entries: createEntries(25) }, ['success']],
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

it.each([
  [CODE, 'notArea'],
  [`A2${CODE}`, 'changed'],
])(
  'reports %s, scanned into an empty Area, as %s',
  async (text, expectedResult) => {
    const { store } = await createTestStore({ settings: { currentArea: '' } });
    expect(store.dispatch(submitArea(text, CODE))).toBe(expectedResult);
  },
);

it('gives each entry its own id', async () => {
  const { store } = await createTestStore();
  await Promise.all([dispatchLine(store, CODE), dispatchLine(store, CODE)]);
  expect(new Set(listEntries(store).map(entry => entry.id)).size).toBe(2);
});

it('gives an edited entry the existing letter case of its section', async () => {
  const { store } = await createTestStore({
    entries: [createEntry({ section: 'Top' }), createEntry()],
  });
  await store.dispatch(
    commitEntryEdit(listEntries(store)[1], {
      quantity: 1,
      area: 'a1',
      section: ' TOP ',
    }),
  );
  expect(listEntries(store)[1]).toMatchObject({ area: 'A1', section: 'Top' });
});

it('does not apply * to an older entry after the newest is deleted by touch', async () => {
  const { store } = await createTestStore({ entries: [createEntry()] });
  await dispatchLine(store, '012345678912');
  await store.dispatch(commitEntryDeletion(listEntries(store)[1]));
  await dispatchLine(store, '*24');
  expect(listEntries(store)).toMatchObject([{ quantity: 1 }]);
});

it('rejects + for an item whose entry was deleted by touch', async () => {
  const { store } = await createTestStore();
  await dispatchLine(store, CODE);
  await store.dispatch(commitEntryDeletion(listEntries(store)[0]));
  await dispatchLine(store, '+5');
  expect(listEntries(store)).toEqual([]);
});

it('keeps the last item when an older entry is deleted by touch', async () => {
  const { store } = await createTestStore({ entries: [createEntry()] });
  await dispatchLine(store, '012345678912');
  await store.dispatch(commitEntryDeletion(listEntries(store)[0]));
  await dispatchLine(store, '+5');
  expect(listEntries(store).map(entry => entry.quantity)).toEqual([1, 5]);
});

it('reports the export as outdated after another scan', async () => {
  const { store } = await createTestStore({ entries: createEntries(2) });
  store.dispatch(recordExportedRevision(store.getState().inventory.revision));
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
  await dispatchLine(store, 'X'.repeat(21));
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

it.each([
  ['entry 27 of a trial', { entries: createEntries(26) }],
  ['entry 26 when unlocked', { entries: createEntries(25), isUnlocked: true }],
])('shows no trial notice for %s', async (_title, dataset) => {
  const { store } = await createTestStore(dataset);
  await dispatchLine(store, CODE);
  expect(selectLatestNotice(store.getState())).toBeNull();
});

it("reads a quantity with the separators of the device's region", async () => {
  const { store, services } = await createTestStore({
    settings: { allowDecimalQuantities: true },
  });
  services.localeProvider.getLocale.mockReturnValue({ groupingSeparator: '.' });
  for (const text of [CODE, '*1,010', '*2.010']) {
    await dispatchLine(store, text);
  }
  expect(listEntries(store)).toMatchObject([{ quantity: 1.01 }]);
});

it('stores a keyed price before its sound', async () => {
  const { store, services } = await createTestStore();
  await dispatchLine(store, CODE);
  failSliceWrites(services.keyValueStore, 'addedItems');
  await dispatchLine(store, '**2.49');
  expect(listFeedbackLevels(services)).toEqual(['success', 'error']);
});

it('keeps counting by price after a restart', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(countByPrice(5));
  const reopenedStore = await reopenStore(services.keyValueStore.values);
  await dispatchLine(reopenedStore, '2.49*24');
  expect(listEntries(reopenedStore)).toMatchObject([
    { code: 'D5@2.49', quantity: 24 },
  ]);
});

describe('Not counted', () => {
  function listRejectedTexts(store) {
    return selectRejectedScans(store.getState()).map(scan => scan.text);
  }

  it('loses a stray scan once its item is counted', async () => {
    const { store } = await createTestStore();
    for (const text of [CODE, 'SKU1']) {
      await store.dispatch(rejectStrayScan(text));
    }
    await dispatchLine(store, CODE);
    expect(listRejectedTexts(store)).toEqual(['SKU1']);
  });

  it('loses a rejected quantity once its entry is edited', async () => {
    const { store } = await createTestStore();
    for (const text of [CODE, '16']) await dispatchLine(store, text);
    await store.dispatch(
      commitEntryEdit(listEntries(store)[0], {
        quantity: 16,
        area: 'A1',
        section: 'S1',
      }),
    );
    expect(listRejectedTexts(store)).toEqual([]);
  });

  it('does not bring dismissed rows back with a new one', async () => {
    const { store } = await createTestStore();
    await store.dispatch(rejectStrayScan('SKU1'));
    await store.dispatch(commitRejectedScansDismissed(true));
    await store.dispatch(rejectStrayScan('SKU2'));
    expect(listRejectedTexts(store)).toEqual(['SKU2']);
  });
});

it('reserves a later exportedAt after the clock is set back and the app restarts', async () => {
  const { store, services } = await createTestStore();
  const firstTime = store.dispatch(reserveExportedAt());
  await jest.advanceTimersByTimeAsync(0);
  const reopenedStore = await reopenStore(services.keyValueStore.values);
  jest.setSystemTime(firstTime - 60_000);
  expect(reopenedStore.dispatch(reserveExportedAt())).toBe(firstTime + 1);
});

it('forgets the visit and the full export with the inventory', async () => {
  const { store } = await createTestStore({ entries: createEntries(2) });
  store.dispatch(recordExportedRevision(2));
  await store.dispatch(recordVisitId('visit-1'));
  await store.dispatch(deleteInventory());
  expect(store.getState().inventory).toMatchObject({
    visitId: null,
    fullExportTime: null,
  });
});
