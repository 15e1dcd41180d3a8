import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { createLocalServer } from './createLocalServer';
import type { VisitHost } from './VisitHost';
import { addVisitRoutes, VISITS_PATH } from './visitRoutes';

/** Creates the server of the leader's page. It outlives the visits that the page opens. */
export function createPageServer(
  host: VisitHost,
  pageDirectory: string,
): FastifyInstance {
  const server = createLocalServer();

  // The body is still unread here, so the visit's own routes parse and limit it.
  server.addHook('onRequest', async (request, reply) => {
    const { api } = host;
    if (
      api &&
      request.url.startsWith('/api/') &&
      !request.url.startsWith(VISITS_PATH)
    ) {
      reply.hijack();
      api.routing(request.raw, reply.raw);
    }
  });

  // Reached only while no visit is open.
  server.get('/api/overview', () => null);
  addVisitRoutes(server, host);
  void server.register(fastifyStatic, {
    root: pageDirectory,
    cacheControl: false,
  });
  return server;
}
