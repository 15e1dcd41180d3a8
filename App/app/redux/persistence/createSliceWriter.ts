import type { KeyValueStore } from '@app/services/KeyValueStore';

import type { SliceState, StoredSlice } from './storageFormat';
import { removeStalePages, writeSlice } from './writeSlice';

export const WRITE_RETRY_DELAY_MS = 3000;

export type WriteResult =
  { isSaved: true } | { isSaved: false; error: unknown };

export interface SliceWriter {
  writeState(state: SliceState): Promise<boolean>;
  /** Resolves to true once the latest state is stored, or false on failure. */
  waitForCommit(): Promise<boolean>;
}

/**
 * Runs one write at a time for a slice. States that arrive during a write
 * share the next one, and a failed write is retried with the latest state.
 */
export function createSliceWriter(
  keyValueStore: KeyValueStore,
  sliceName: string,
  initialSlice: StoredSlice,
  onWriteSettled: (result: WriteResult) => void,
): SliceWriter {
  let storedSlice = initialSlice;
  let latestState: SliceState | undefined;
  let queuedWrite: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastOperation: Promise<unknown> = removeOtherGenerations();

  function removeOtherGenerations(): Promise<void> {
    return removeStalePages(keyValueStore, sliceName, storedSlice.generation);
  }

  function queueWrite(): Promise<boolean> {
    queuedWrite ??= lastOperation.then(writeLatestState);
    lastOperation = queuedWrite;
    return queuedWrite;
  }

  async function writeLatestState(): Promise<boolean> {
    queuedWrite = undefined;
    clearTimeout(retryTimer);
    if (!latestState) return true;

    const previousGeneration = storedSlice.generation;
    let result: WriteResult = { isSaved: true };
    try {
      storedSlice = await writeSlice(
        keyValueStore,
        sliceName,
        storedSlice,
        latestState,
      );
    } catch (error) {
      result = { isSaved: false, error };
      retryTimer = setTimeout(queueWrite, WRITE_RETRY_DELAY_MS);
    }
    // A failed write can leave part of a generation on a full disk.
    if (!result.isSaved || storedSlice.generation !== previousGeneration) {
      await removeOtherGenerations();
    }
    onWriteSettled(result);
    return result.isSaved;
  }

  return {
    writeState: state => {
      latestState = state;
      return queueWrite();
    },
    waitForCommit: queueWrite,
  };
}
