import { z } from 'zod';

import { visitInfoSchema } from '../crew/uploadApi';
import { encodeSchemaMessage } from '../i18n/schemaMessages';
import { planSchema } from '../plan/plan';
import { addedItemSchema, masterMetadataSchema } from '../schema';
import { visitSettingsSchema } from './countingRules';

const MAX_DEVICE_NAME_LENGTH = 40;
const MAX_ADDED_ITEMS = 10_000;

/** Safe in a URL and in a header. */
export const tokenSchema = z.string().regex(/^[\w-]{1,64}$/);

export const deviceNameSchema = z
  .string()
  .trim()
  .min(1, encodeSchemaMessage('combinerDevices.changes.nameRequired'))
  .max(
    MAX_DEVICE_NAME_LENGTH,
    encodeSchemaMessage('combinerDevices.changes.nameTooLong', {
      limit: MAX_DEVICE_NAME_LENGTH,
    }),
  );

/** The body of `POST /crew/pairing`. */
export const pairingRequestSchema = z.object({
  pin: z.string(),
  deviceId: z.string().trim().min(1),
  name: deviceNameSchema,
});
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

/** The response to `POST /crew/pairing`. */
export const pairingGrantSchema = visitInfoSchema.extend({
  visitName: z.string(),
  credential: tokenSchema,
});
export type PairingGrant = z.infer<typeof pairingGrantSchema>;

/** The body of `POST /crew/status`. `finished` implies that nothing is unsent. */
export const deviceStatusSchema = z.object({
  progress: z.enum(['unsent', 'sent', 'finished']),
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** The sections that each device has counted, by `getSectionKey`. */
export const countedSectionsSchema = z.array(
  z.object({ deviceName: z.string(), sectionKeys: z.array(z.string()) }),
);
export type CountedSections = z.infer<typeof countedSectionsSchema>;

/** The response to `POST /crew/status`. */
export const visitStatusSchema = z.object({
  setupVersion: tokenSchema,
  countedSections: countedSectionsSchema,
});
export type VisitStatus = z.infer<typeof visitStatusSchema>;

/** The response to `GET /crew/setup`. */
export const visitSetupSchema = z.object({
  version: tokenSchema,
  settings: visitSettingsSchema,
  plan: planSchema,
  master: z
    .object({
      version: tokenSchema,
      metadata: masterMetadataSchema,
      pageCount: z.int().min(0),
    })
    .nullable(),
});
export type VisitSetup = z.infer<typeof visitSetupSchema>;

/** The body of `PUT /crew/inventories/ID/added-items`. */
export const addedItemsUploadSchema = z.object({
  exportedAt: z.int(),
  items: z
    .array(addedItemSchema.extend({ unitPrice: z.int().min(0).optional() }))
    .max(MAX_ADDED_ITEMS),
});
export type AddedItemsUpload = z.infer<typeof addedItemsUploadSchema>;
