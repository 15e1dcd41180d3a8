import { z } from 'zod';

import { entrySchema } from '../schema';
import { lineSchema } from './line';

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
  /** How many of the newest entries are unamended automatic 1s of `lastItem`. */
  automaticEntryCount: z.int().min(0).default(0),
  /** The department of keyed price lines. Null while not counting by price. */
  priceDepartmentNumber: z.int().nullable().default(null),
  /** A line rejected as keys joined to a scan. If it arrives again, it is a code. */
  suspectedText: z.string().nullable().default(null),
  /** The latest codes that were counted after being `suspectedText`. They are not suspected again. */
  confirmedCodes: z.array(z.string()).default([]),
  /** Set while "Is this a new count?" is open. `heldLine` runs after the answer. */
  newCountQuestion: z
    .object({ heldLine: lineSchema.nullable() })
    .nullable()
    .default(null),
  /** The `idleExportTime` for which that question was answered with No. */
  continuedExportTime: z.int().nullable().default(null),
});
export type CountingState = z.infer<typeof countingStateSchema>;

export const INITIAL_COUNTING_STATE: CountingState = countingStateSchema.parse({
  prompt: null,
  lastItem: null,
  isPreviousItemOn: false,
  amendableEntryCount: 0,
  removedEntries: [],
});

export function isQuantityExpected(state: CountingState): boolean {
  return state.prompt
    ? state.prompt.kind === 'quantity'
    : state.isPreviousItemOn;
}

/** Keeps the `*`, `--` and `++` commands from changing the existing entries. */
export function endAmendments(state: CountingState): CountingState {
  return {
    ...state,
    amendableEntryCount: 0,
    automaticEntryCount: 0,
    removedEntries: [],
  };
}

/** Returns from the quantity-or-code question to the state before it. */
export function closeQuestion(state: CountingState): CountingState {
  const item = state.prompt?.item;
  return { ...state, prompt: item ? { kind: 'quantity', item } : null };
}

/**
 * Closes the prompt without an entry. The auditor may not have noticed, so a
 * later quantity or command must not apply to the previous item.
 */
export function discardPendingItem(state: CountingState): CountingState {
  return {
    ...state,
    prompt: null,
    lastItem: null,
    amendableEntryCount: 0,
    automaticEntryCount: 0,
  };
}

/** Returns `automaticEntryCount` as it is after one more automatic 1 of `code`. */
export function getNextAutomaticEntryCount(
  state: CountingState,
  code: string,
): number {
  return state.lastItem?.code === code ? state.automaticEntryCount + 1 : 1;
}
