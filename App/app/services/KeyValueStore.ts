/** Durable text storage. A call takes at most 500 keys. */
export interface KeyValueStore {
  /** A key that is not stored maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: it stores every value, or rejects and stores none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
