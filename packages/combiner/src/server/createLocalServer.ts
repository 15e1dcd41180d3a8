import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import { stringifyApiJson } from '../apiJson';
import { addFileBodyParser } from './fileBody';
import { sendApiError } from './sendApiError';
import { SERVER_OPTIONS } from './serverOptions';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'self'; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** Creates a server with no routes that answers only the leader's page, on loopback. */
export function createLocalServer(): FastifyInstance {
  const server = Fastify(SERVER_OPTIONS);
  addFileBodyParser(server);
  server.setReplySerializer(stringifyApiJson);
  server.setErrorHandler(sendApiError);
  server.addHook('onRequest', async (request, reply) => {
    reply.headers(RESPONSE_HEADERS);
    if (!isTrustedRequest(request)) return reply.code(403).send();
  });
  return server;
}

/**
 * Host stops DNS rebinding, Origin stops another site's scripts and forms, and
 * Sec-Fetch-Site stops its links and images, which send no Origin.
 */
function isTrustedRequest(request: FastifyRequest): boolean {
  const { origin, 'sec-fetch-site': fetchSite } = request.headers;
  const isFromOtherSite =
    fetchSite === 'cross-site' || fetchSite === 'same-site';
  return (
    LOOPBACK_HOSTNAMES.includes(request.hostname) &&
    (origin === undefined || origin === `http://${request.host}`) &&
    (!isFromOtherSite || request.url === '/')
  );
}
