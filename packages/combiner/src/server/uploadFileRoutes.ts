import type { FastifyInstance } from 'fastify';

import { CountStore } from '../storage/CountStore';
import { MAX_UPLOAD_BYTES } from '../uploads/uploadLimit';
import { fileBodySchema } from './fileBody';

export interface UploadReceipt {
  entryCount: number;
}

export function addUploadFileRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  server.post(
    '/api/uploads',
    { bodyLimit: MAX_UPLOAD_BYTES },
    async (request): Promise<UploadReceipt> => {
      const upload = await store.addUpload(fileBodySchema.parse(request.body));
      return { entryCount: upload.entries.length };
    },
  );
}
