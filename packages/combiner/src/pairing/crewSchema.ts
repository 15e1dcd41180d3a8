import { randomInt } from 'node:crypto';
import { z } from 'zod';

import { addedItemsUploadSchema } from '@shelftally/data/pairing/pairingApi';
import { PIN_LENGTH } from '@shelftally/data/pairing/pairingCode';

const pairedDeviceSchema = z.object({
  deviceId: z.string(),
  /** Null once the device has left or was removed. */
  credentialHash: z.string().nullable(),
  status: z.enum(['counting', 'finished', 'left', 'removed']),
  /** The time of the last request that changed this record. */
  lastHeardAt: z.int(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** The devices that have paired with one visit. */
export const crewSchema = z.object({
  pin: z.string().default(createPin),
  pairedDevices: z.array(pairedDeviceSchema).default([]),
  /**
   * The last upload of each device before it paired again. The device may have
   * deleted that inventory meanwhile, without its user saying whether it counts.
   */
  unconfirmedUploadIds: z.array(z.string()).default([]),
  addedItemLists: z
    .array(
      addedItemsUploadSchema.extend({
        deviceId: z.string(),
        inventoryId: z.string(),
      }),
    )
    .default([]),
});
export type Crew = z.infer<typeof crewSchema>;
export type AddedItemList = Crew['addedItemLists'][number];

export function createPin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}
