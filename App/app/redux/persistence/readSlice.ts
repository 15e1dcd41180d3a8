import { z } from 'zod';

import type { Pages } from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import { readPages } from './readPages';
import { StorageDamageError, StorageVersionError } from './storageErrors';
import {
  FIRST_STORAGE_VERSION,
  getManifestKey,
  getPageKey,
  manifestSchema,
  type PageKey,
  parseJson,
  parsePageKeys,
  serializeManifest,
  type SliceFormat,
  type SliceState,
  STORAGE_VERSION,
  type StoredSlice,
} from './storageFormat';

interface OpenedSlice {
  /** In the current version, whichever version was stored. */
  state: SliceState;
  storedSlice: StoredSlice;
}

const versionSchema = z.object({ formatVersion: z.number() });

/** @throws StorageVersionError, StorageDamageError, or an error of `keyValueStore`. */
export async function readSlice(
  keyValueStore: KeyValueStore,
  sliceName: string,
  format: SliceFormat,
): Promise<OpenedSlice> {
  const key = getManifestKey(sliceName);
  const manifestText = (await keyValueStore.getMany([key]))[key] ?? null;
  const manifestJson = parseJson(manifestText);

  const storedVersion =
    versionSchema.safeParse(manifestJson).data?.formatVersion;
  if (storedVersion !== undefined && storedVersion > STORAGE_VERSION) {
    throw new StorageVersionError(storedVersion);
  }

  const manifest = manifestSchema.safeParse(manifestJson).data;
  const fields =
    manifest && format.fieldsSchema.safeParse(manifest.fields).data;
  if (manifest && fields) {
    const { generation, pageCount } = manifest;
    const pageKeys = Array.from({ length: pageCount }, (_, pageIndex) =>
      getPageKey(sliceName, generation, pageIndex),
    );
    const isOutdated = manifest.formatVersion < STORAGE_VERSION;
    const pages = await readPages(keyValueStore, sliceName, pageKeys, {
      ...format,
      migrateRow: isOutdated ? format.migrateRow : undefined,
    });
    const storedSlice = { generation, pages, manifestText };
    return isOutdated
      ? migrateSlice(keyValueStore, format, storedSlice, fields)
      : { state: createState(fields, pages), storedSlice };
  }

  const pageKeys = parsePageKeys(sliceName, await keyValueStore.getAllKeys());
  if (manifestText === null && pageKeys.length === 0) {
    return {
      state: {},
      storedSlice: { generation: 0, pages: [], manifestText },
    };
  }
  const replacementText = manifest
    ? serializeManifest(
        manifest.generation,
        manifest.pageCount,
        {},
        manifest.formatVersion,
      )
    : rebuildManifest(pageKeys);
  throw new StorageDamageError([
    { sliceName, key, text: manifestText, replacementText },
  ]);
}

/**
 * Converts in memory. The slice's first write stores the result, as atomically
 * as any other change, so an interrupted migration runs again.
 */
async function migrateSlice(
  keyValueStore: KeyValueStore,
  { migrateFields, migrateRow }: SliceFormat,
  storedSlice: StoredSlice,
  storedFields: object,
): Promise<OpenedSlice> {
  const fields =
    (await migrateFields?.(storedFields, keyValueStore)) ?? storedFields;
  const { pages } = storedSlice;
  return {
    state: createState(fields, pages),
    // Pages are compared by reference, so empty ones make the write include every migrated page.
    storedSlice: migrateRow
      ? { ...storedSlice, pages: pages.map(() => []) }
      : storedSlice,
  };
}

function createState(fields: object, pages: Pages<unknown>): SliceState {
  return pages.length > 0 ? { ...fields, pages } : { ...fields };
}

/**
 * Keeps the stored pages. Of two generations, the later may be incomplete. The
 * rows' version is not known, so they go through every migration.
 */
function rebuildManifest(pageKeys: PageKey[]): string {
  if (pageKeys.length === 0) return serializeManifest(0, 0, {});
  const generation = Math.min(...pageKeys.map(pageKey => pageKey.generation));
  const pageIndexes = pageKeys
    .filter(pageKey => pageKey.generation === generation)
    .map(pageKey => pageKey.pageIndex);
  return serializeManifest(
    generation,
    Math.max(...pageIndexes) + 1,
    {},
    FIRST_STORAGE_VERSION,
  );
}
