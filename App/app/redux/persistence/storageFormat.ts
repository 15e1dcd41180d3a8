import { z } from 'zod';

import type { Pages } from '@shelftally/data/pages';

import type { KeyValueStore } from '@app/services/KeyValueStore';

export const STORAGE_VERSION = 2;
export const FIRST_STORAGE_VERSION = 1;

/** Limits the memory of one storage call, and how long it blocks the thread. */
export const PAGES_PER_CALL = 20;

/** A slice's state. `pages` is stored page by page, the rest in the manifest. */
export interface SliceState {
  pages?: Pages<unknown>;
  [field: string]: unknown;
}

/** How one slice is read from storage. */
export interface SliceFormat {
  /** Validates the fields other than `pages`. Every field has a default. */
  fieldsSchema: z.ZodType<object>;
  /** Converts the validated fields of an earlier version. */
  migrateFields?(fields: object, keyValueStore: KeyValueStore): Promise<object>;
  /** Converts a row of an earlier version. A current row must stay unchanged. */
  migrateRow?(row: unknown): unknown;
  /** Checks a row, after `migrateRow`. It runs on every row at every start. */
  isValidRow?(row: unknown): boolean;
  /** True when the user can import the rows again. A failed read is then damage that can be skipped. */
  isReplaceable?: boolean;
}

export const manifestSchema = z.object({
  formatVersion: z.int().min(FIRST_STORAGE_VERSION),
  generation: z.int().min(0),
  pageCount: z.int().min(0),
  fields: z.unknown(),
});

/** What storage holds for a slice. */
export interface StoredSlice {
  generation: number;
  pages: Pages<unknown>;
  /** Null before the first write. */
  manifestText: string | null;
}

export function serializeManifest(
  generation: number,
  pageCount: number,
  fields: object,
  formatVersion: number = STORAGE_VERSION,
): string {
  return JSON.stringify({
    formatVersion,
    generation,
    pageCount,
    fields,
  });
}

export function getManifestKey(sliceName: string): string {
  return `${sliceName}/manifest`;
}

export function getPageKey(
  sliceName: string,
  generation: number,
  pageIndex: number,
): string {
  return `${sliceName}/page/${generation}/${pageIndex}`;
}

export interface PageKey {
  key: string;
  generation: number;
  pageIndex: number;
}

/** Returns those of `keys` that are pages of the slice. */
export function parsePageKeys(sliceName: string, keys: string[]): PageKey[] {
  return keys
    .filter(key => key.startsWith(`${sliceName}/page/`))
    .map(key => {
      const [, , generation, pageIndex] = key.split('/');
      return {
        key,
        generation: Number(generation),
        pageIndex: Number(pageIndex),
      };
    });
}

/** Returns undefined when `text` is missing or is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
