import {
  createSlice,
  type Draft,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type CountingState,
  countingStateSchema,
  endAmendments,
  INITIAL_COUNTING_STATE,
} from '@shelftally/data/counting/countingState';
import {
  removeEntriesInScope,
  removeEntry,
  updateEntriesInScope,
  updateEntry,
} from '@shelftally/data/entries/editEntries';
import type { LocationScope } from '@shelftally/data/locations/locationScope';
import {
  appendRow,
  ENTRIES_PER_PAGE,
  type Pages,
  takeLastRows,
} from '@shelftally/data/pages';
import {
  type Entry,
  type SectionReference,
  sectionReferenceSchema,
} from '@shelftally/data/schema';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

import { upsertAddedItem } from './addedItemsSlice';
import { migrateInventoryFields } from './migrations';

const fieldsSchema = z.object({
  /** Stored with the entries, so that an open prompt survives a restart. */
  counting: countingStateSchema.default(INITIAL_COUNTING_STATE),
  /** Incremented by every change to the entries or the added items. */
  revision: z.int().default(0),
  /** The revision that was last exported or sent in full. */
  exportedRevision: z.int().nullable().default(null),
  references: z.array(sectionReferenceSchema).default([]),
  /** The departments counted in full, whose uncounted items are therefore missing. */
  countedDepartments: z.array(z.string()).default([]),
});

interface InventoryState extends z.infer<typeof fieldsSchema> {
  /** Oldest first. */
  pages: Pages<Entry>;
}

const initialState: InventoryState = {
  ...fieldsSchema.parse({}),
  pages: [],
};

function transformPages(
  draft: Draft<InventoryState>,
  getNextPages: (pages: Pages<Entry>) => Pages<Entry>,
): InventoryState {
  const state = original(draft);
  return {
    ...state,
    pages: getNextPages(state.pages),
    revision: state.revision + 1,
  };
}

export const inventoryFormat: SliceFormat = {
  fieldsSchema,
  migrateFields: migrateInventoryFields,
};

export const inventorySlice = createSlice({
  name: 'inventory',
  initialState,
  reducers: {
    addEntry: (state, { payload: entry }: PayloadAction<Entry>) =>
      transformPages(state, pages => appendRow(pages, entry, ENTRIES_PER_PAGE)),

    editEntry: (
      state,
      { payload }: PayloadAction<{ id: string; changes: Partial<Entry> }>,
    ) =>
      transformPages(state, pages =>
        updateEntry(pages, payload.id, payload.changes),
      ),

    deleteEntry: (state, { payload: id }: PayloadAction<string>) =>
      transformPages(state, pages => removeEntry(pages, id)),

    editEntriesInScope: (
      state,
      {
        payload,
      }: PayloadAction<{ scope: LocationScope; changes: Partial<Entry> }>,
    ) =>
      transformPages(state, pages =>
        updateEntriesInScope(pages, payload.scope, payload.changes),
      ),

    deleteEntriesInScope: (
      state,
      { payload: scope }: PayloadAction<LocationScope>,
    ) => transformPages(state, pages => removeEntriesInScope(pages, scope)),

    deleteAllEntries: state => ({
      ...initialState,
      revision: state.revision + 1,
    }),

    setCountingState: (state, action: PayloadAction<CountingState>) => {
      state.counting = action.payload;
    },

    /** Dispatched when entries are moved or deleted by touch. */
    endKeypadAmendments: state => {
      const { counting, pages } = original(state);
      const [newestEntry] = takeLastRows(pages, 1);
      state.counting = endAmendments(counting);
      // Otherwise `+5` would count an item that the user has just deleted.
      if (!counting.prompt && newestEntry?.code !== counting.lastItem?.code) {
        state.counting.lastItem = null;
      }
    },

    setExportedRevision: (state, action: PayloadAction<number>) => {
      state.exportedRevision = action.payload;
    },
    replaceReferences: (state, action: PayloadAction<SectionReference[]>) => {
      state.references = action.payload;
    },
    setCountedDepartments: (state, action: PayloadAction<string[]>) => {
      state.countedDepartments = action.payload;
    },
  },
  extraReducers: builder => {
    // A keyed price changes the count, so an earlier export is outdated.
    builder.addCase(upsertAddedItem, state => {
      state.revision += 1;
    });
  },
});

export const {
  addEntry,
  deleteAllEntries,
  deleteEntriesInScope,
  deleteEntry,
  editEntriesInScope,
  editEntry,
  endKeypadAmendments,
  replaceReferences,
  setCountedDepartments,
  setCountingState,
  setExportedRevision,
} = inventorySlice.actions;
