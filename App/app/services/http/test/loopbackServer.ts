import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

async function stopServer(server) {
  server.closeAllConnections();
  await new Promise(resolve => server.close(resolve));
}

export async function stopServers() {
  await Promise.all(servers.splice(0).map(stopServer));
}

/** Without `handleRequest` the server accepts requests and never responds. */
export async function startServer(handleRequest = () => {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const { port } = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    firstExchange: once(server, 'request').then(([request, response]) => ({
      request,
      response,
    })),
    stop: () => stopServer(server),
  };
}

export async function startRespondingServer(statusCode, responseBody = '') {
  const requests = [];
  const server = await startServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({
      method,
      url,
      contentType: headers['content-type'],
      visitId: headers['shelftally-visit-id'],
      body: await text(request),
    });
    response.writeHead(statusCode).end(responseBody);
  });
  return { ...server, requests };
}

/** Returns a loopback address that refuses connections. */
export async function getClosedAddress() {
  const { port, url, stop } = await startServer();
  await stop();
  return { port, url };
}

/** Fakes the clock and leaves the scheduling that sockets and streams use. */
export const FAKE_TIMER_OPTIONS = {
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
};
