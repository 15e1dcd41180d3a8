import { z } from 'zod';

import {
  freezePages,
  type Page,
  type Pages,
  splitIntoPages,
} from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import {
  type DamagedValue,
  StorageDamageError,
  StorageVersionError,
} from './storageErrors';
import {
  FIRST_STORAGE_VERSION,
  getManifestKey,
  getPageKey,
  manifestSchema,
  type PageKey,
  PAGES_PER_CALL,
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
    const pages = await readPages(keyValueStore, sliceName, pageKeys);
    const storedSlice = { generation, pages, manifestText };
    return manifest.formatVersion < STORAGE_VERSION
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
  if (!migrateRow) {
    return { state: createState(fields, storedSlice.pages), storedSlice };
  }
  const pages = freezePages(
    storedSlice.pages.map(page => page.map(migrateRow)),
  );
  // Pages are compared by reference, so empty ones stand for the stored rows and free them.
  return {
    state: createState(fields, pages),
    storedSlice: { ...storedSlice, pages: pages.map(() => []) },
  };
}

function createState(fields: object, pages: Pages<unknown>): SliceState {
  return pages.length > 0 ? { ...fields, pages } : { ...fields };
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

/** Returns undefined when `text` is missing or is not JSON. */
function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
