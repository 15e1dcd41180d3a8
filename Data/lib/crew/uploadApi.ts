import { z } from 'zod';

/** The `visitId` that a POST is meant for. Another visit answers 409 and stores nothing. */
export const EXPECTED_VISIT_HEADER = 'shelftally-visit-id';

/** The body of `GET /visit`, and of a 409. */
export const visitInfoSchema = z.object({
  // A device stores the ID and sends it in a header.
  visitId: z.string().regex(/^[\w-]{1,64}$/),
});
export type VisitInfo = z.infer<typeof visitInfoSchema>;

/** The body with which the combiner confirms that an upload is on disk. */
export const uploadReceiptSchema = visitInfoSchema.extend({
  entryCount: z.int(),
});
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
