import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import {
  EXPECTED_VISIT_HEADER,
  type UploadReceipt,
  type VisitInfo,
} from '@shelftally/data/crew/uploadApi';
import { InputError } from '@shelftally/data/InputError';

import { getErrorMessage } from '../errors';
import type { CountStore } from '../storage/CountStore';
import { MAX_UPLOAD_BYTES } from '../uploads/uploadLimit';
import { getBodyBytes } from './jsonBody';
import { addPairedDeviceRoutes } from './pairedDeviceRoutes';
import { addPairingRoute } from './pairingRoute';
import { SERVER_OPTIONS } from './serverOptions';

// Long enough for the largest body on slow Wi-Fi; it frees a stalled request.
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/**
 * Creates the server that is open to the store's network. Without a credential
 * or the PIN, a response reveals nothing about the count but the opaque `visitId`.
 */
export function createUploadServer(store: CountStore): FastifyInstance {
  const server = Fastify({
    ...SERVER_OPTIONS,
    bodyLimit: MAX_UPLOAD_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  // A browser sends Origin with every POST, and the app never does.
  server.addHook('onRequest', async (request, reply) => {
    if (request.headers.origin !== undefined) return reply.code(403).send();
    if (request.is404) return reply.code(404).send();
    // The next visit answers at the same address.
    reply.header('Cache-Control', 'no-store');
    const { visitId } = store.state.manifest;
    if ((request.headers[EXPECTED_VISIT_HEADER] ?? visitId) !== visitId) {
      return reply.code(409).send({ visitId } satisfies VisitInfo);
    }
  });

  server.get('/visit', (): VisitInfo => ({
    visitId: store.state.manifest.visitId,
  }));

  server.post('/', async (request): Promise<UploadReceipt> => {
    const { upload } = await store.addUpload(getBodyBytes(request), {
      source: 'network',
      // Release 1.0, whose `exportedAt` can go back, does not send this header.
      isOrdered: EXPECTED_VISIT_HEADER in request.headers,
    });
    return {
      visitId: store.state.manifest.visitId,
      entryCount: upload.entries.length,
    };
  });

  void server.register(scope => addPairingRoute(scope, store));
  void server.register(async scope => addPairedDeviceRoutes(scope, store));

  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (error instanceof InputError) {
      return reply.code(400).send({ message: getErrorMessage(error) });
    }
    if (statusCode === 500) console.error('An upload was not saved:', error);
    return reply.code(statusCode).send();
  });
  return server;
}
