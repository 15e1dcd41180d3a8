import type { Storage } from 'redux-persist';

import type { KeyValueStore } from '@app/services/KeyValueStore';

import {
  createSliceWriter,
  type SliceWriter,
  type WriteResult,
} from './createSliceWriter';
import { readSlice } from './readSlice';
import type { SliceFormat, SliceState } from './storageFormat';

/** A redux-persist storage engine whose keys are slice names. */
export interface PagedStorage extends Storage {
  waitForCommit(sliceName: string): Promise<boolean>;
}

/**
 * Reads every slice, and only then returns an engine that can write. After a
 * failed read redux-persist would store the empty initial state; here it never
 * gets an engine to do so with.
 */
export async function openPagedStorage(
  keyValueStore: KeyValueStore,
  formats: Record<string, SliceFormat>,
  onWriteSettled: (sliceName: string, result: WriteResult) => void,
): Promise<PagedStorage> {
  const slices = await Promise.all(
    Object.entries(formats).map(async ([sliceName, format]) => ({
      sliceName,
      ...(await readSlice(keyValueStore, sliceName, format)),
    })),
  );

  const initialStates = new Map<string, SliceState>();
  const writers = new Map<string, SliceWriter>();
  for (const { sliceName, state, storedSlice } of slices) {
    initialStates.set(sliceName, state);
    writers.set(
      sliceName,
      createSliceWriter(keyValueStore, sliceName, storedSlice, result =>
        onWriteSettled(sliceName, result),
      ),
    );
  }

  function getWriter(sliceName: string): SliceWriter {
    const writer = writers.get(sliceName);
    if (!writer) {
      throw new Error(
        `Slice ${sliceName} is not in formats, so it was not read`,
      );
    }
    return writer;
  }

  return {
    getItem: async (sliceName: string) => {
      const state = initialStates.get(sliceName);
      // Holding the state would keep a replaced item master in memory.
      initialStates.delete(sliceName);
      return state;
    },
    // The rest pattern also copies the object, which redux-persist reuses.
    setItem: (sliceName: string, { _persist, ...state }: SliceState) =>
      getWriter(sliceName).writeState(state),
    removeItem: (sliceName: string) => getWriter(sliceName).writeState({}),
    waitForCommit: sliceName => getWriter(sliceName).waitForCommit(),
  };
}
