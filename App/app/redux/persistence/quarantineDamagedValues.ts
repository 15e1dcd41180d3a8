import { splitIntoPages } from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import type { DamagedValue } from './storageErrors';
import { PAGES_PER_CALL } from './storageFormat';

/** Replaces each damaged value, and copies its text to a key that cleanup skips. */
export async function quarantineDamagedValues(
  keyValueStore: KeyValueStore,
  damagedValues: DamagedValue[],
): Promise<void> {
  for (const batch of splitIntoPages(damagedValues, PAGES_PER_CALL)) {
    const values: Record<string, string> = {};
    for (const { key, text, replacementText } of batch) {
      values[key] = replacementText;
      if (text !== null) values[`damaged/${Date.now()}/${key}`] = text;
    }
    await keyValueStore.setMany(values);
  }
}
