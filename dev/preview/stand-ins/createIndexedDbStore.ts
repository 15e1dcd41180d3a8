import {
  createStore,
  delMany,
  getMany,
  keys as getKeys,
  setMany,
} from 'idb-keyval';

import type { KeyValueStore } from '@app/services/KeyValueStore';

export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'values');
  return {
    getMany: async keys => {
      const values = await getMany<string | undefined>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: values => setMany(Object.entries(values), store),
    removeMany: keys => delMany(keys, store),
    getAllKeys: () => getKeys<string>(store),
  };
}
