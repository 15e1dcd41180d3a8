import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import type { Settings } from '../settings';
import { addRoutes } from './addRoutes';
import { handleError, sendError } from './handleError';
import { logSerializers } from './logSerializers';

const MAX_BODY_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10_000;
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

interface ServerOptions {
  pool: Pool;
  settings: Pick<Settings, 'rateLimitPerMinute' | 'trustedProxies'>;
  logStream: { write(line: string): void };
}

/** Some proxies forward the client's port too, which differs per connection. */
function getRateLimitKey(request: FastifyRequest): string {
  return normalizeIP(request.ip.replace(ADDRESS_WITH_PORT, '$1$2'));
}

export async function createServer({
  pool,
  settings,
  logStream,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    logger: { stream: logStream, serializers: logSerializers },
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  // Fastify's default handler logs the URL.
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404));
  server.addHook('onSend', async (_request, reply) => {
    // A cache entry on the device would include the request, and so the e-mail.
    reply.header('Cache-Control', 'no-store');
    if (!server.server.listening) {
      // A keep-alive connection would delay the shutdown until it times out.
      reply.header('Connection', 'close');
    }
  });
  await server.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    keyGenerator: getRateLimitKey,
  });
  addRoutes(server, pool);
  return server;
}
