import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { freezePages, type Pages } from '@shelftally/data/pages';
import { visitSettingsSchema } from '@shelftally/data/pairing/countingRules';
import { crewFailureSchema } from '@shelftally/data/pairing/CrewError';
import {
  countedSectionsSchema,
  type PairingGrant,
  pairingGrantSchema,
} from '@shelftally/data/pairing/pairingApi';
import { planSchema } from '@shelftally/data/plan/plan';
import { addedItemSchema, type Entry } from '@shelftally/data/schema';

import { isEntry } from '@app/redux/persistence/rowPredicates';
import type { SliceFormat } from '@app/redux/persistence/storageFormat';

const membershipSchema = pairingGrantSchema.extend({
  /** Restored when the device leaves. */
  ownSettings: visitSettingsSchema,
  /** Set once every part of that setup is stored. */
  setupVersion: z.string().nullable().default(null),
  plan: planSchema.default([]),
  countedSections: countedSectionsSchema.default([]),
  /** The last state of the inventory that the combiner confirmed. */
  receipt: z
    .object({ inventoryId: z.string(), revision: z.int(), entryCount: z.int() })
    .nullable()
    .default(null),
  /** The inventory's revision when the user declared it finished. */
  finishedRevision: z.int().nullable().default(null),
  lastFailure: crewFailureSchema.nullable().default(null),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The last upload of a deleted inventory. Without entries, it takes the inventory out of the total. */
const finalUploadSchema = z.object({
  visitId: z.string(),
  inventoryId: z.string(),
  exportedAt: z.int(),
  addedItems: z.array(addedItemSchema),
  pageCount: z.int(),
});
type FinalUploadHeader = z.infer<typeof finalUploadSchema>;

export interface InventoryUpload extends Omit<FinalUploadHeader, 'pageCount'> {
  pages: Pages<Entry>;
}

const fieldsSchema = z.object({
  membership: membershipSchema.nullable().default(null),
  /** That of a membership which ended out of range, so that its combiner still has the device as paired. */
  unrevokedGrant: pairingGrantSchema.nullable().default(null),
  /** The name of the last pairing, offered for the next. */
  deviceName: z.string().default(''),
  /** Each stays until its visit has confirmed it, also after leaving. */
  finalUploads: z.array(finalUploadSchema).default([]),
});

interface PairingState extends z.infer<typeof fieldsSchema> {
  /** The entries of `finalUploads`, in their order. */
  pages: Pages<Entry>;
}

const initialState: PairingState = { ...fieldsSchema.parse({}), pages: [] };

export const pairingFormat: SliceFormat = { fieldsSchema, isValidRow: isEntry };

export function listFinalUploads({
  finalUploads,
  pages,
}: PairingState): InventoryUpload[] {
  const remainingPages = [...pages];
  return finalUploads.map(({ pageCount, ...header }) => ({
    ...header,
    pages: remainingPages.splice(0, pageCount),
  }));
}

function replaceFinalUpload(
  state: PairingState,
  inventoryId: string,
  replacements: InventoryUpload[],
): PairingState {
  const uploads = listFinalUploads(state)
    .filter(upload => upload.inventoryId !== inventoryId)
    .concat(replacements);
  return {
    ...state,
    finalUploads: uploads.map(({ pages, ...header }) => ({
      ...header,
      pageCount: pages.length,
    })),
    pages: freezePages(uploads.flatMap(upload => upload.pages)),
  };
}

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    startMembership: (
      state,
      action: PayloadAction<
        z.input<typeof membershipSchema> & { deviceName: string }
      >,
    ) => {
      state.deviceName = action.payload.deviceName;
      state.unrevokedGrant = null;
      state.membership = membershipSchema.parse(action.payload);
    },
    mergeMembership: (state, action: PayloadAction<Partial<Membership>>) => {
      if (state.membership) Object.assign(state.membership, action.payload);
    },
    endMembership: state => {
      state.membership = null;
    },
    setUnrevokedGrant: (
      state,
      { payload }: PayloadAction<PairingGrant | null>,
    ) => {
      state.unrevokedGrant = payload && pairingGrantSchema.parse(payload);
    },
    addFinalUpload: (state, { payload }: PayloadAction<InventoryUpload>) =>
      replaceFinalUpload(original(state), payload.inventoryId, [payload]),
    removeFinalUpload: (
      state,
      { payload: inventoryId }: PayloadAction<string>,
    ) => replaceFinalUpload(original(state), inventoryId, []),
  },
});

export const {
  addFinalUpload,
  endMembership,
  mergeMembership,
  removeFinalUpload,
  setUnrevokedGrant,
  startMembership,
} = pairingSlice.actions;
