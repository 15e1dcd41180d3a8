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
  ENTRIES_PER_NEW_PAGE,
  type Pages,
  takeLastRows,
} from '@shelftally/data/pages';
import { moveReferences } from '@shelftally/data/reconciliation/sectionReferences';
import {
  type Entry,
  type Location,
  locationSchema,
  type SectionReference,
  sectionReferenceSchema,
} from '@shelftally/data/schema';

import { mergeSettings } from '@app/features/settings/slice';
import { isEntry } from '@app/redux/persistence/rowPredicates';
import type { SliceFormat } from '@app/redux/persistence/storageFormat';

import { upsertAddedItem } from './addedItemsSlice';
import { migrateInventoryFields } from './migrations';

const fieldsSchema = z.object({
  /** Stored with the entries, so that an open prompt survives a restart. */
  counting: countingStateSchema.default(INITIAL_COUNTING_STATE),
  /** A copy of the settings' location that is committed with the entries. Null until it is first set. */
  currentLocation: locationSchema.nullable().default(null),
  /** Incremented by every change to the entries or the added items. */
  revision: z.int().default(0),
  /** The revision that was last exported or sent in full. */
  exportedRevision: z.int().nullable().default(null),
  /** When `exportedRevision` was first exported or sent in full. */
  fullExportTime: z.int().nullable().default(null),
  /** The latest `exportedAt` of any file or upload. It outlasts a deletion, since it orders the device's counts. */
  lastExportedAt: z.int().nullable().default(null),
  /** The combiner's visit that last received this count. */
  visitId: z.string().nullable().default(null),
  /** Identifies this count to a paired combiner, even while it has no entries. */
  inventoryId: z.string().nullable().default(null),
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

/** Follows every change by touch, so that no key amends an entry that the user has left behind. */
function finishTouchChange(state: InventoryState): InventoryState {
  const { counting, pages } = state;
  const [newestEntry] = takeLastRows(pages, 1);
  // Otherwise `+5` would count an item that the user has just deleted.
  const isLastItemGone =
    !counting.prompt && newestEntry?.code !== counting.lastItem?.code;
  return {
    ...state,
    counting: {
      ...endAmendments(counting),
      lastItem: isLastItemGone ? null : counting.lastItem,
    },
  };
}

interface ScopeRename {
  scope: LocationScope;
  target: LocationScope;
  /** Sections that the rename merges, in the letter case that each keeps. */
  caseVariantSections: Location[];
  updatedAt: number;
}

export const inventoryFormat: SliceFormat = {
  fieldsSchema,
  migrateFields: migrateInventoryFields,
  isValidRow: isEntry,
};

export const inventorySlice = createSlice({
  name: 'inventory',
  initialState,
  reducers: {
    /** With `counting`, it also does `setCountingState`, which saves a scan a dispatch. */
    addEntry: {
      prepare: (entry: Entry, counting?: CountingState) => ({
        payload: { entry, counting },
      }),
      reducer: (
        state,
        { payload }: PayloadAction<{ entry: Entry; counting?: CountingState }>,
      ) => ({
        ...transformPages(state, pages =>
          appendRow(pages, payload.entry, ENTRIES_PER_NEW_PAGE),
        ),
        counting: payload.counting ?? original(state).counting,
      }),
    },

    editEntry: (
      state,
      { payload }: PayloadAction<{ entry: Entry; changes: Partial<Entry> }>,
    ) =>
      transformPages(state, pages =>
        updateEntry(pages, payload.entry, payload.changes),
      ),

    deleteEntry: (state, { payload: entry }: PayloadAction<Entry>) =>
      transformPages(state, pages => removeEntry(pages, entry)),

    renameScope: (state, { payload }: PayloadAction<ScopeRename>) => {
      const { scope, target, caseVariantSections, updatedAt } = payload;
      const nextState = transformPages(state, pages =>
        caseVariantSections.reduce(
          (nextPages, location) =>
            updateEntriesInScope(nextPages, location, location),
          updateEntriesInScope(pages, scope, { ...target, updatedAt }),
        ),
      );
      return finishTouchChange({
        ...nextState,
        references: moveReferences(nextState.references, scope, target),
      });
    },

    deleteEntriesInScope: (
      state,
      { payload: scope }: PayloadAction<LocationScope>,
    ) =>
      finishTouchChange(
        transformPages(state, pages => removeEntriesInScope(pages, scope)),
      ),

    deleteAllEntries: state => ({
      ...initialState,
      currentLocation: state.currentLocation,
      lastExportedAt: state.lastExportedAt,
      revision: state.revision + 1,
    }),

    setCountingState: (state, action: PayloadAction<CountingState>) => ({
      ...original(state),
      counting: action.payload,
    }),

    /** Dispatched when entries are moved or deleted by touch. */
    endKeypadAmendments: state => finishTouchChange(original(state)),

    recordFullExport: (
      state,
      { payload }: PayloadAction<{ revision: number; time: number }>,
    ) => {
      if (state.exportedRevision === payload.revision) return;
      state.exportedRevision = payload.revision;
      state.fullExportTime = payload.time;
    },
    /** Dispatched when the same entries get another total, so that an earlier export is outdated. */
    recordRevaluation: state => {
      state.revision += 1;
    },
    setLastExportedAt: (state, action: PayloadAction<number>) => {
      state.lastExportedAt = action.payload;
    },
    setVisitId: (state, action: PayloadAction<string>) => {
      state.visitId = action.payload;
    },
    setInventoryId: (state, action: PayloadAction<string>) => {
      state.inventoryId = action.payload;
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
    builder.addCase(mergeSettings, (state, { payload }) => {
      const { currentArea: area, currentSection: section } = payload;
      if (area !== undefined && section !== undefined) {
        state.currentLocation = { area, section };
      }
    });
  },
});

export const {
  addEntry,
  deleteAllEntries,
  deleteEntriesInScope,
  deleteEntry,
  editEntry,
  endKeypadAmendments,
  recordFullExport,
  recordRevaluation,
  renameScope,
  replaceReferences,
  setCountedDepartments,
  setCountingState,
  setInventoryId,
  setLastExportedAt,
  setVisitId,
} = inventorySlice.actions;
