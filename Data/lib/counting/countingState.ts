import { z } from 'zod';

import { entrySchema } from '../schema';

const scannedItemSchema = entrySchema.pick({
  code: true,
  unknown: true,
  source: true,
});
export type ScannedItem = z.infer<typeof scannedItemSchema>;

const promptSchema = z.discriminatedUnion('kind', [
  /** `item` is not in the master, and awaits its confirmation code. */
  z.object({ kind: z.literal('confirmation'), item: scannedItemSchema }),
  z.object({ kind: z.literal('quantity'), item: scannedItemSchema }),
  /** `digits` may be a quantity or a code. `item` awaits its quantity. */
  z.object({
    kind: z.literal('quantityOrCode'),
    item: scannedItemSchema.nullable(),
    digits: z.string(),
  }),
]);
export type Prompt = z.infer<typeof promptSchema>;

export const countingStateSchema = z.object({
  prompt: promptSchema.nullable(),
  /** The last accepted code. After a rejected code there is none. */
  lastItem: scannedItemSchema.nullable(),
  isPreviousItemOn: z.boolean(),
  /**
   * The entries added since the last rejected code or change of location.
   * The `*` and `--` commands apply only to these.
   */
  amendableEntryCount: z.int().min(0),
  /** The entries that `--` removed and `++` can restore, latest last. */
  removedEntries: z.array(entrySchema),
});
export type CountingState = z.infer<typeof countingStateSchema>;

export const INITIAL_COUNTING_STATE: CountingState = {
  prompt: null,
  lastItem: null,
  isPreviousItemOn: false,
  amendableEntryCount: 0,
  removedEntries: [],
};

export function isQuantityExpected(state: CountingState): boolean {
  return state.prompt
    ? state.prompt.kind === 'quantity'
    : state.isPreviousItemOn;
}

/** Keeps the `*`, `--` and `++` commands from changing the existing entries. */
export function endAmendments(state: CountingState): CountingState {
  return { ...state, amendableEntryCount: 0, removedEntries: [] };
}

/** Returns from the quantity-or-code question to the state before it. */
export function closeQuestion(state: CountingState): CountingState {
  const item = state.prompt?.item;
  return { ...state, prompt: item ? { kind: 'quantity', item } : null };
}
