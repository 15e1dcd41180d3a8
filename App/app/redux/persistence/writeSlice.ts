import { listChangedIndexes, splitIntoPages } from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import {
  getManifestKey,
  getPageKey,
  PAGES_PER_CALL,
  parsePageKeys,
  serializeManifest,
  type SliceState,
  type StoredSlice,
} from './storageFormat';

/**
 * Stores `state` so that an interruption leaves all of `stored` or all of
 * `state`. A few changed pages go in one transaction with the manifest. More
 * go into a new generation, which its manifest commits last.
 */
export async function writeSlice(
  keyValueStore: KeyValueStore,
  sliceName: string,
  stored: StoredSlice,
  { pages = [], ...fields }: SliceState,
): Promise<StoredSlice> {
  const changedIndexes = listChangedIndexes(stored.pages, pages);
  const isNewGeneration =
    changedIndexes.length > PAGES_PER_CALL ||
    pages.length < stored.pages.length;
  const generation = isNewGeneration
    ? stored.generation + 1
    : stored.generation;
  const manifestText = serializeManifest(generation, pages.length, fields);
  const manifestValue = { [getManifestKey(sliceName)]: manifestText };

  const serializePages = (
    pageIndexes: readonly number[],
  ): Record<string, string> =>
    Object.fromEntries(
      pageIndexes.map(pageIndex => [
        getPageKey(sliceName, generation, pageIndex),
        JSON.stringify(pages[pageIndex]),
      ]),
    );

  if (isNewGeneration) {
    for (const pageIndexes of splitIntoPages(
      [...pages.keys()],
      PAGES_PER_CALL,
    )) {
      await keyValueStore.setMany(serializePages(pageIndexes));
    }
    await keyValueStore.setMany(manifestValue);
  } else if (
    changedIndexes.length > 0 ||
    manifestText !== stored.manifestText
  ) {
    await keyValueStore.setMany({
      ...serializePages(changedIndexes),
      ...manifestValue,
    });
  }
  return { generation, pages, manifestText };
}

/** Removes the pages of every generation but `generation`. Never rejects. */
export async function removeStalePages(
  keyValueStore: KeyValueStore,
  sliceName: string,
  generation: number,
): Promise<void> {
  try {
    const staleKeys = parsePageKeys(sliceName, await keyValueStore.getAllKeys())
      .filter(pageKey => pageKey.generation !== generation)
      .map(pageKey => pageKey.key);
    for (const keys of splitIntoPages(staleKeys, PAGES_PER_CALL)) {
      await keyValueStore.removeMany([...keys]);
    }
  } catch {
    // Stale pages only take space, and the next start removes them.
  }
}
