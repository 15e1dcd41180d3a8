import type { KeyValueStore } from '@app/services/KeyValueStore';

import { quarantineDamagedValues } from './quarantineDamagedValues';
import type { DamagedValue } from './storageErrors';

/**
 * Returns a store that reads each damaged value as its replacement. It opens on
 * a full disk too: the quarantine is then repeated before each write until it
 * succeeds, so no write overwrites a damaged text that has no copy.
 */
export async function openRepairedStore(
  keyValueStore: KeyValueStore,
  damagedValues: DamagedValue[],
): Promise<KeyValueStore> {
  if (damagedValues.length === 0) return keyValueStore;
  const replacementTexts = new Map(
    damagedValues.map(({ key, replacementText }) => [key, replacementText]),
  );
  let quarantinePromise: Promise<void> | undefined;

  function ensureQuarantine(): Promise<void> {
    quarantinePromise ??= quarantineDamagedValues(
      keyValueStore,
      damagedValues,
    ).catch(error => {
      quarantinePromise = undefined;
      throw error;
    });
    return quarantinePromise;
  }

  await ensureQuarantine().catch(() => undefined);
  return {
    async getMany(keys) {
      const texts = await keyValueStore.getMany(
        keys.filter(key => !replacementTexts.has(key)),
      );
      return Object.fromEntries(
        keys.map(key => [key, replacementTexts.get(key) ?? texts[key] ?? null]),
      );
    },
    async setMany(values) {
      await ensureQuarantine();
      await keyValueStore.setMany(values);
    },
    removeMany: keys => keyValueStore.removeMany(keys),
    getAllKeys: () => keyValueStore.getAllKeys(),
  };
}
