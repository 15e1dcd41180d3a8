import { createMaster } from '@shelftally/data/test/factories';

import { addEntry } from '@app/features/inventory/slice';
import { replaceItemMaster } from '@app/features/item-master/slice';
import { setLicence } from '@app/features/licence/slice';
import { commitSlices } from '@app/features/notices/commitSlices';
import { mergeSettings } from '@app/features/settings/slice';
import { openAppStore } from '@app/redux/openAppStore';

import { createFakeServices, DEVICE_ID } from './fakes/createFakeServices';

/**
 * Opens the real store on fake services and fake timers, and stores a dataset.
 * The current location is A1/S1 unless `settings` says otherwise.
 */
export async function createTestStore({
  entries = [],
  items = [],
  settings = {},
  isUnlocked = false,
  services: serviceOverrides = {},
} = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(serviceOverrides);
  const store = await openAppStore(services);

  store.dispatch(
    mergeSettings({ currentArea: 'A1', currentSection: 'S1', ...settings }),
  );
  store.dispatch(replaceItemMaster(createMaster(items)));
  entries.forEach(entry => store.dispatch(addEntry(entry)));
  if (isUnlocked) {
    store.dispatch(
      setLicence({
        deviceId: DEVICE_ID,
        state: 'unlocked',
        token: 'token',
        unlockedAt: Date.now(),
      }),
    );
  }
  await store.dispatch(
    commitSlices('settings', 'itemMaster', 'inventory', 'licence'),
  );
  return { services, store };
}
