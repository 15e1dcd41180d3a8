const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const MAX_KEYS_PER_CALL = 500;

/**
 * An in-memory store with Android's limits. `values` is what survives a
 * restart. Set `faults.read` or `faults.write` to make those calls reject.
 */
export function createFakeKeyValueStore(
  initialValues: Iterable<[string, string]> = [],
) {
  const values = new Map(initialValues);
  const faults = { read: false, write: false };

  function checkCall(kind: keyof typeof faults, keyCount: number) {
    if (faults[kind]) throw new Error(`Simulated ${kind} failure`);
    if (keyCount > MAX_KEYS_PER_CALL) {
      throw new Error(`Too many SQL variables: ${keyCount}`);
    }
  }

  function readValue(key: string) {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > CURSOR_WINDOW_BYTES) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    }
    return value;
  }

  return {
    values,
    faults,
    async getMany(keys: string[]) {
      checkCall('read', keys.length);
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    async setMany(newValues: Record<string, string>) {
      checkCall('write', Object.keys(newValues).length);
      Object.entries(newValues).forEach(([key, value]) =>
        values.set(key, value),
      );
    },
    async removeMany(keys: string[]) {
      checkCall('write', keys.length);
      keys.forEach(key => values.delete(key));
    },
    async getAllKeys() {
      checkCall('read', 0);
      return [...values.keys()];
    },
  };
}
