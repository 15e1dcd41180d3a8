import type { z } from 'zod';

import type { CountState } from '../storage/CountStore';
import type { Manifest } from '../storage/manifestFile';

export interface ChangeDefinition<Schema extends z.ZodType> {
  schema: Schema;
  /** @throws ZodError or InputError when `body` is invalid. */
  applyChange(state: CountState, body: unknown): Manifest;
}

export function defineChange<Schema extends z.ZodType>(
  schema: Schema,
  getManifest: (state: CountState, change: z.output<Schema>) => Manifest,
): ChangeDefinition<Schema> {
  return {
    schema,
    applyChange: (state, body) => getManifest(state, schema.parse(body)),
  };
}
