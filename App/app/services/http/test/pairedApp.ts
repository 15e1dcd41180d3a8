import axios from 'axios';

import { pairDevice } from '@app/features/crew/membershipThunks';
import { syncWithCombiner } from '@app/features/crew/sync/syncWithCombiner';
import { sendInventory } from '@app/features/crew/thunks';
import { createAppStore } from '@app/redux/store';

import { createTestStore } from '../../../../test/createTestStore';
import { createFakeKeyValueStore } from '../../../../test/fakes/createFakeKeyValueStore';
import { dispatchLine } from '../../../../test/storeHelpers';
import { createHttpCrewClient } from '../createHttpCrewClient';
import { createHttpInventoryUploader } from '../createHttpInventoryUploader';

/**
 * Pairs the app's real store with a `startTestCombiner`, without syncing yet.
 * Requests whose URL matches `blockedUrl` get no response.
 */
export async function pairApp(combiner, dataset = {}) {
  const httpClient = axios.create({ proxy: false });
  httpClient.interceptors.request.use(config => {
    if (app.blockedUrl?.test(config.url)) throw new Error('Matches blockedUrl');
    return config;
  });
  const app = {
    ...(await createTestStore({
      ...dataset,
      isUnlocked: true,
      services: {
        crewClient: createHttpCrewClient(httpClient),
        inventoryUploader: createHttpInventoryUploader(httpClient),
      },
    })),
    blockedUrl: null,
    dispatch: action => app.store.dispatch(action),
    selectValue: selector => selector(app.store.getState()),
    runSync: () =>
      app.dispatch(syncWithCombiner({ uploadPolicy: 'ifChanged' })),
    sendOverWifi: () =>
      app.dispatch(sendInventory({ signal: new AbortController().signal })),
    async sendLines(...lines) {
      for (const line of lines) await dispatchLine(app.store, line);
    },
    async pairDevice() {
      const { pin } = await combiner.getJson('overview');
      const { port } = combiner.uploadAddress;
      await app.dispatch(
        pairDevice({ host: '127.0.0.1', port, pin, name: 'Ana' }),
      );
    },
    async restartStore() {
      const keyValueStore = createFakeKeyValueStore(
        app.services.keyValueStore.values,
      );
      app.services = { ...app.services, keyValueStore };
      app.store = await createAppStore(app.services);
    },
  };
  jest.useRealTimers();
  await app.pairDevice();
  return app;
}
