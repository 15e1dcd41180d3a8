import { createEntry, createItem } from '@shelftally/data/test/factories';

import { selectIsNewCountQuestionOpen } from '@app/features/inventory/selectors';
import { recordExportedRevision } from '@app/features/inventory/thunks';
import { WRITE_RETRY_DELAY_MS } from '@app/redux/persistence/createSliceWriter';

import { createTestStore } from '../../../test/createTestStore';
import { createPickedFile } from '../../../test/fakes/createPickedFile';
import { listItems, reopenStore } from '../../../test/storeHelpers';
import { parsePickedFile } from './parsePickedFile';
import { commitMasterImport } from './thunks';

const OLD_ITEM = createItem();

async function importMaster({ hasWriteFault }) {
  const { services, store } = await createTestStore({ items: [OLD_ITEM] });
  const { masterImport } = await store.dispatch(
    parsePickedFile(createPickedFile('4011,Bananas,0.59\n')),
  );
  services.keyValueStore.faults.write = hasWriteFault;
  const isSaved = await store.dispatch(
    commitMasterImport(masterImport, 'store.csv'),
  );
  return { services, store, isSaved };
}

it('stores the new master in place of the old one', async () => {
  const { services, isSaved } = await importMaster({ hasWriteFault: false });
  expect(isSaved).toBe(true);
  expect(listItems(await reopenStore(services.keyValueStore.values))).toEqual([
    { code: '4011', description: 'Bananas', unitPrice: 5900 },
  ]);
});

it('restores the old master after a failed write', async () => {
  const { store, isSaved } = await importMaster({ hasWriteFault: true });
  expect(isSaved).toBe(false);
  expect(listItems(store)).toEqual([OLD_ITEM]);
});

it('leaves no slice unsaved after restoring the old master', async () => {
  const { store } = await importMaster({ hasWriteFault: true });
  expect(store.getState().commitStatus.unsavedSliceNames).toEqual([]);
});

it('does not store a failed import once storage recovers', async () => {
  const { services } = await importMaster({ hasWriteFault: true });
  services.keyValueStore.faults.write = false;
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  expect(listItems(await reopenStore(services.keyValueStore.values))).toEqual([
    OLD_ITEM,
  ]);
});

it('remembers the chosen columns after a restart', async () => {
  const file = createPickedFile('UPC,Name,Tag\n1001,Tea,1.50\n');
  const { services, store } = await createTestStore();
  const { masterImport } = await store.dispatch(
    parsePickedFile(file, { columns: { price: 2 } }),
  );
  await store.dispatch(commitMasterImport(masterImport, file.name));
  await jest.advanceTimersByTimeAsync(100);

  const nextStore = await reopenStore(services.keyValueStore.values);
  const result = await nextStore.dispatch(parsePickedFile(file));
  expect(result.masterImport.loadedCount).toBe(1);
});

it('asks about a new count when the current one was exported in full', async () => {
  const { store } = await createTestStore({ entries: [createEntry()] });
  await store.dispatch(
    recordExportedRevision(store.getState().inventory.revision),
  );
  const { masterImport } = await store.dispatch(
    parsePickedFile(createPickedFile('4011,Bananas,0.59\n')),
  );
  await store.dispatch(commitMasterImport(masterImport, 'store.csv'));
  expect(selectIsNewCountQuestionOpen(store.getState())).toBe(true);
});
