import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import {
  rejectedScansFieldsSchema,
  rejectedScansSlice,
} from '@app/features/inventory/rejectedScansSlice';
import {
  inventoryFieldsSchema,
  inventorySlice,
} from '@app/features/inventory/slice';
import {
  itemMasterFieldsSchema,
  itemMasterSlice,
} from '@app/features/item-master/slice';
import { licenceFieldsSchema, licenceSlice } from '@app/features/licence/slice';
import { noticesSlice } from '@app/features/notices/slice';
import {
  settingsFieldsSchema,
  settingsSlice,
} from '@app/features/settings/slice';
import { shelfCheckSlice } from '@app/features/shelf-check/slice';
import { selectIsSliceSaved } from '@app/features/storage/selectors';
import { setSliceSaved, storageSlice } from '@app/features/storage/slice';
import {
  referencesFieldsSchema,
  referencesSlice,
} from '@app/features/totals/slice';
import type { Services } from '@app/services/Services';

import {
  openPagedStorage,
  type PagedStorage,
} from './persistence/openPagedStorage';

const PERSISTED_FIELDS_SCHEMAS = {
  inventory: inventoryFieldsSchema,
  itemMaster: itemMasterFieldsSchema,
  licence: licenceFieldsSchema,
  references: referencesFieldsSchema,
  rejectedScans: rejectedScansFieldsSchema,
  settings: settingsFieldsSchema,
};
export type PersistedSliceName = keyof typeof PERSISTED_FIELDS_SCHEMAS;

export interface RootState {
  inventory: ReturnType<typeof inventorySlice.reducer>;
  itemMaster: ReturnType<typeof itemMasterSlice.reducer>;
  licence: ReturnType<typeof licenceSlice.reducer>;
  references: ReturnType<typeof referencesSlice.reducer>;
  rejectedScans: ReturnType<typeof rejectedScansSlice.reducer>;
  settings: ReturnType<typeof settingsSlice.reducer>;
  notices: ReturnType<typeof noticesSlice.reducer>;
  shelfCheck: ReturnType<typeof shelfCheckSlice.reducer>;
  storage: ReturnType<typeof storageSlice.reducer>;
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

/** Resolves to a rehydrated store. Rejects, having written nothing, when a read fails. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const deviceId = await services.deviceInfoProvider.getDeviceId();
  const storage = await openPagedStorage(
    services.keyValueStore,
    PERSISTED_FIELDS_SCHEMAS,
    (sliceName, isSaved) => {
      if (isSaved !== selectIsSliceSaved(store.getState(), sliceName)) {
        store.dispatch(setSliceSaved({ sliceName, isSaved }));
      }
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
  // A fresh install gets its manifests before any page.
  await persistor.flush();
  return store;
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
    return persistReducer(config, slice.reducer) as Reducer<State>;
  }

  return combineReducers({
    inventory: persistSlice(inventorySlice),
    itemMaster: persistSlice(itemMasterSlice),
    licence: persistSlice(licenceSlice),
    references: persistSlice(referencesSlice),
    rejectedScans: persistSlice(rejectedScansSlice),
    settings: persistSlice(settingsSlice),
    notices: noticesSlice.reducer,
    shelfCheck: shelfCheckSlice.reducer,
    storage: storageSlice.reducer,
    deviceId: () => deviceId,
  });
}
