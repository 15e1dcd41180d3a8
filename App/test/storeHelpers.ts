import { submitLine } from '@app/features/inventory/thunks';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { getManifestKey } from '@app/redux/persistence/storageFormat';
import { createAppStore } from '@app/redux/store';

import { createFakeKeyValueStore } from './fakes/createFakeKeyValueStore';
import { createFakeServices } from './fakes/createFakeServices';

export function listEntries(store) {
  return store.getState().inventory.pages.flat();
}

export function listItems(store) {
  return selectItemMaster(store.getState()).pages.flat();
}

export function dispatchLine(store, text) {
  return store.dispatch(submitLine({ text, origin: 'scan' }));
}

/** Opens a new store on a copy of the stored `values`, as a restart does. */
export function reopenStore(values) {
  jest.useFakeTimers();
  return createAppStore(
    createFakeServices({ keyValueStore: createFakeKeyValueStore(values) }),
  );
}

/** Makes the commits of one slice fail, while those of the others succeed. */
export function failSliceWrites(keyValueStore, sliceName) {
  const { setMany } = keyValueStore;
  keyValueStore.setMany = async values => {
    if (getManifestKey(sliceName) in values) {
      throw new Error(`Simulated write failure in ${sliceName}`);
    }
    await setMany(values);
  };
}
