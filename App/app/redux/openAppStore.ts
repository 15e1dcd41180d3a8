import type { Services } from '@app/services/Services';

import type { DamagedValue } from './persistence/storageErrors';
import { type AppStore, createAppStore } from './store';

const storesByServices = new WeakMap<Services, Promise<AppStore>>();

/**
 * Returns the one store of `services`. Android remounts the app in the same
 * JavaScript runtime when it recreates the activity, and a second store would
 * write over the first. A failed attempt is not cached.
 */
export async function openAppStore(
  services: Services,
  skippedValues?: DamagedValue[],
): Promise<AppStore> {
  const store =
    storesByServices.get(services) ?? createAppStore(services, skippedValues);
  storesByServices.set(services, store);
  try {
    return await store;
  } catch (error) {
    storesByServices.delete(services);
    throw error;
  }
}
