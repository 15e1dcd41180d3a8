import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { findUploadStatus } from '../combining/combineUploads';
import type { UploadStatus } from '../combining/uploadStatus';
import { getDeviceName, getReview } from '../review/review';
import type { CountStore } from '../storage/CountStore';
import { MAX_UPLOAD_BYTES } from '../uploads/uploadLimit';
import { fileBodySchema } from './fileBody';

export interface AddedFile {
  uploadId: string;
  deviceId: string;
  entryCount: number;
  isDuplicate: boolean;
}

/** Changes with later files and with the leader's choices, so it has a route of its own. */
export interface AddedFileStatus {
  deviceName: string;
  status: UploadStatus;
}

const statusQuerySchema = z.object({
  uploadId: z.string(),
  deviceId: z.string(),
});

export function addUploadFileRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  server.post(
    '/api/uploads',
    { bodyLimit: MAX_UPLOAD_BYTES },
    async (request): Promise<AddedFile> => {
      const bytes = fileBodySchema.parse(request.body);
      const { upload, isDuplicate } = await store.addUpload(bytes, {
        source: 'file',
      });
      const { id, deviceId, entries } = upload;
      return {
        uploadId: id,
        deviceId,
        entryCount: entries.length,
        isDuplicate,
      };
    },
  );

  server.get('/api/upload-status', (request): AddedFileStatus => {
    const { uploadId, deviceId } = statusQuerySchema.parse(request.query);
    const review = getReview(store.state);
    return {
      deviceName: getDeviceName(review, deviceId),
      status: findUploadStatus(review.count, uploadId),
    };
  });
}
