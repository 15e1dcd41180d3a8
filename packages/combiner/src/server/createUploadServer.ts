import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { InputError } from '@shelftally/data/InputError';

import type { CountStore } from '../storage/CountStore';
import { MAX_UPLOAD_BYTES } from '../uploads/uploadLimit';

// Long enough for the largest body on slow Wi-Fi; it frees a stalled request.
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/**
 * Creates the server that is open to the store's network. A response depends
 * only on its own request, so it reveals nothing about the count.
 */
export function createUploadServer(store: CountStore): FastifyInstance {
  const server = Fastify({
    bodyLimit: MAX_UPLOAD_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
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
  });

  server.post<{ Body?: Buffer }>('/', async (request, reply) => {
    await store.addUpload(request.body ?? new Uint8Array());
    return reply.send();
  });

  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (error instanceof InputError) {
      return reply.code(400).send({ message: error.message });
    }
    if (statusCode === 500) console.error('An upload was not saved:', error);
    return reply.code(statusCode).send();
  });
  return server;
}
