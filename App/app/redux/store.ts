import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, persistReducer, persistStore } from 'redux-persist';

import {
  exportOptionsFormat,
  exportOptionsSlice,
} from '@app/features/import-export/slice';
import {
  addedItemsFormat,
  addedItemsSlice,
} from '@app/features/inventory/addedItemsSlice';
import {
  rejectedScansFormat,
  rejectedScansSlice,
} from '@app/features/inventory/rejectedScansSlice';
import { restoreLocation } from '@app/features/inventory/restoreLocation';
import { inventoryFormat, inventorySlice } from '@app/features/inventory/slice';
import {
  itemMasterFormat,
  itemMasterSlice,
} from '@app/features/item-master/slice';
import { licenceFormat, licenceSlice } from '@app/features/licence/slice';
import {
  columnLayoutsFormat,
  columnLayoutsSlice,
} from '@app/features/master-import/slice';
import { noticesSlice } from '@app/features/notices/slice';
import { pairingFormat, pairingSlice } from '@app/features/pairing/slice';
import { settingsFormat, settingsSlice } from '@app/features/settings/slice';
import { shelfCheckSlice } from '@app/features/shelf-check/slice';
import { getErrorLog } from '@app/logger/errorLog';
import type { Services } from '@app/services/Services';

import {
  commitStatusSlice,
  selectIsSliceSaved,
  setSliceSaved,
} from './commitStatusSlice';
import {
  openPagedStorage,
  type PagedStorage,
} from './persistence/openPagedStorage';
import { openRepairedStore } from './persistence/openRepairedStore';
import type { DamagedValue } from './persistence/storageErrors';
import { getManifestKey } from './persistence/storageFormat';

const SLICE_FORMATS = {
  addedItems: addedItemsFormat,
  exportOptions: exportOptionsFormat,
  columnLayouts: columnLayoutsFormat,
  inventory: inventoryFormat,
  itemMaster: itemMasterFormat,
  licence: licenceFormat,
  pairing: pairingFormat,
  rejectedScans: rejectedScansFormat,
  settings: settingsFormat,
};
export type PersistedSliceName = keyof typeof SLICE_FORMATS;

export interface RootState {
  addedItems: ReturnType<typeof addedItemsSlice.reducer>;
  exportOptions: ReturnType<typeof exportOptionsSlice.reducer>;
  columnLayouts: ReturnType<typeof columnLayoutsSlice.reducer>;
  inventory: ReturnType<typeof inventorySlice.reducer>;
  itemMaster: ReturnType<typeof itemMasterSlice.reducer>;
  licence: ReturnType<typeof licenceSlice.reducer>;
  pairing: ReturnType<typeof pairingSlice.reducer>;
  rejectedScans: ReturnType<typeof rejectedScansSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  notices: ReturnType<typeof noticesSlice.reducer>;
  shelfCheck: ReturnType<typeof shelfCheckSlice.reducer>;
  commitStatus: ReturnType<typeof commitStatusSlice.reducer>;
  deviceId: string;
}

interface ThunkContext {
  services: Services;
  /** Resolves to true once the slice's current state is stored. */
  waitForCommit(sliceName: PersistedSliceName): Promise<boolean>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/**
 * Resolves to a rehydrated store. Rejects when a read fails, or finds damage
 * other than `skippedValues`, which the user has agreed to continue without.
 */
export async function createAppStore(
  services: Services,
  skippedValues: DamagedValue[] = [],
): Promise<AppStore> {
  const deviceId = await services.deviceInfoProvider.getDeviceId();
  const storage = await openPagedStorage(
    await openRepairedStore(services.keyValueStore, skippedValues),
    SLICE_FORMATS,
    (sliceName, result) => {
      const { isSaved } = result;
      if (isSaved === selectIsSliceSaved(store.getState(), sliceName)) return;
      if (!isSaved) {
        getErrorLog(services).logError(`write ${sliceName}`, result.error);
      }
      store.dispatch(setSliceSaved({ sliceName, isSaved }));
    },
  );

  const extraArgument: ThunkContext = {
    services,
    waitForCommit: sliceName => {
      // flush() passes the state on at once, but resolves even after a failure.
      void persistor.flush();
      return storage.waitForCommit(sliceName);
    },
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(storage, deviceId),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks would walk every entry and item on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistor = persistStore(store);
  await new Promise<void>(resolve => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
  store.dispatch(restoreLocation());
  // A fresh install gets its manifests before any page.
  await persistor.flush();
  await removeVersion1References(services, storage);
  return store;
}

/** The key is the only copy of the figures until the migrated inventory is stored. */
async function removeVersion1References(
  services: Services,
  storage: PagedStorage,
): Promise<void> {
  if (!(await storage.waitForCommit('inventory'))) return;
  await services.keyValueStore
    .removeMany([getManifestKey('references')])
    .catch(error => getErrorLog(services).logError('remove references', error));
}

function createRootReducer(
  storage: PagedStorage,
  deviceId: string,
): Reducer<RootState> {
  function persistSlice<State>(slice: {
    name: PersistedSliceName;
    reducer: Reducer<State>;
  }): Reducer<State> {
    const config = {
      key: slice.name,
      keyPrefix: '',
      storage,
      timeout: 0,
      serialize: false,
      deserialize: false,
    };
    // The cast hides redux-persist's own `_persist` field from the app.
    return keepStateOnFlush(
      persistReducer(config, slice.reducer) as Reducer<State>,
    );
  }

  return combineReducers({
    addedItems: persistSlice(addedItemsSlice),
    exportOptions: persistSlice(exportOptionsSlice),
    columnLayouts: persistSlice(columnLayoutsSlice),
    inventory: persistSlice(inventorySlice),
    itemMaster: persistSlice(itemMasterSlice),
    licence: persistSlice(licenceSlice),
    pairing: persistSlice(pairingSlice),
    rejectedScans: persistSlice(rejectedScansSlice),
    settings: persistSlice(settingsSlice),
    notices: noticesSlice.reducer,
    shelfCheck: shelfCheckSlice.reducer,
    commitStatus: commitStatusSlice.reducer,
    deviceId: () => deviceId,
  });
}

/**
 * Every scan flushes. `persistReducer` would then copy every slice, and each
 * mounted selector would run again. Only a changed slice has anything to flush.
 */
function keepStateOnFlush<State>(reducer: Reducer<State>): Reducer<State> {
  let flushedState: State | undefined;
  return (state, action) => {
    if (action.type !== FLUSH || state === undefined) {
      return reducer(state, action);
    }
    // Called for its side effect: it passes the slice's queued changes to the storage.
    if (state !== flushedState) reducer(state, action);
    flushedState = state;
    return state;
  };
}
