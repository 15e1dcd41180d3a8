import { z } from 'zod';

import type { Pages } from '@shelftally/data/pages';

export const STORAGE_VERSION = 1;

/** Limits the memory of one storage call, and how long it blocks the thread. */
export const PAGES_PER_CALL = 20;

/** A slice's state. `pages` is stored page by page, the rest in the manifest. */
export interface SliceState {
  pages?: Pages<unknown>;
  [field: string]: unknown;
}

export const manifestSchema = z.object({
  formatVersion: z.literal(STORAGE_VERSION),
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
): string {
  return JSON.stringify({
    formatVersion: STORAGE_VERSION,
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
