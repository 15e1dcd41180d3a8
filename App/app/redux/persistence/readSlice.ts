import { z } from 'zod';

import { freezePages, type Page, splitIntoPages } from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import {
  type DamagedValue,
  StorageDamageError,
  StorageVersionError,
} from './storageErrors';
import {
  getManifestKey,
  getPageKey,
  manifestSchema,
  type PageKey,
  PAGES_PER_CALL,
  parsePageKeys,
  serializeManifest,
  STORAGE_VERSION,
  type StoredSlice,
} from './storageFormat';

/** Validates a slice's fields other than `pages`. Every field has a default. */
export type FieldsSchema = z.ZodType<object>;

const versionSchema = z.object({ formatVersion: z.number() });

/** @throws StorageVersionError, StorageDamageError, or an error of `keyValueStore`. */
export async function readSlice(
  keyValueStore: KeyValueStore,
  sliceName: string,
  fieldsSchema: FieldsSchema,
): Promise<StoredSlice & { fields: object }> {
  const key = getManifestKey(sliceName);
  const manifestText = (await keyValueStore.getMany([key]))[key] ?? null;
  const manifestJson = parseJson(manifestText);

  const storedVersion =
    versionSchema.safeParse(manifestJson).data?.formatVersion;
  if (storedVersion !== undefined && storedVersion > STORAGE_VERSION) {
    throw new StorageVersionError(storedVersion);
  }

  const manifest = manifestSchema.safeParse(manifestJson).data;
  const fields = manifest && fieldsSchema.safeParse(manifest.fields).data;
  if (manifest && fields) {
    const { generation, pageCount } = manifest;
    const pageKeys = Array.from({ length: pageCount }, (_, pageIndex) =>
      getPageKey(sliceName, generation, pageIndex),
    );
    const pages = await readPages(keyValueStore, sliceName, pageKeys);
    return { generation, pages, manifestText, fields };
  }

  const pageKeys = parsePageKeys(sliceName, await keyValueStore.getAllKeys());
  if (manifestText === null && pageKeys.length === 0) {
    return { generation: 0, pages: [], manifestText, fields: {} };
  }
  const replacementText = manifest
    ? serializeManifest(manifest.generation, manifest.pageCount, {})
    : rebuildManifest(pageKeys);
  throw new StorageDamageError([
    { sliceName, key, text: manifestText, replacementText },
  ]);
}

async function readPages(
  keyValueStore: KeyValueStore,
  sliceName: string,
  pageKeys: string[],
): Promise<StoredSlice['pages']> {
  const pages: Page<unknown>[] = [];
  const damagedValues: DamagedValue[] = [];
  for (const keys of splitIntoPages(pageKeys, PAGES_PER_CALL)) {
    const texts = await keyValueStore.getMany([...keys]);
    for (const key of keys) {
      const text = texts[key] ?? null;
      // Validating each row with zod would make the start five times slower.
      const page = parseJson(text);
      if (Array.isArray(page)) pages.push(page);
      else damagedValues.push({ sliceName, key, text, replacementText: '[]' });
    }
  }
  if (damagedValues.length > 0) throw new StorageDamageError(damagedValues);
  return freezePages(pages);
}

/** Keeps the stored pages. Of two generations, the later may be incomplete. */
function rebuildManifest(pageKeys: PageKey[]): string {
  if (pageKeys.length === 0) return serializeManifest(0, 0, {});
  const generation = Math.min(...pageKeys.map(pageKey => pageKey.generation));
  const pageIndexes = pageKeys
    .filter(pageKey => pageKey.generation === generation)
    .map(pageKey => pageKey.pageIndex);
  return serializeManifest(generation, Math.max(...pageIndexes) + 1, {});
}

/** Returns undefined when `text` is missing or is not JSON. */
function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
