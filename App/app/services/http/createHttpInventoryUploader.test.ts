import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';

import { createHttpInventoryUploader } from './createHttpInventoryUploader';
import {
  FAKE_TIMER_OPTIONS,
  getClosedAddress,
  startRespondingServer,
  startServer,
  stopServers,
} from './test/loopbackServer';

const JSON_EXPORT = '{"entries":[{"area":"Épicerie 倉庫"}]}\n';

function uploadInventory({ httpClient, ...request }) {
  return createHttpInventoryUploader(httpClient).uploadInventory({
    host: '127.0.0.1',
    json: JSON_EXPORT,
    signal: new AbortController().signal,
    onProgress: () => {},
    expectedVisitId: null,
    onVisit: async () => {},
    ...request,
  });
}

/** Answers `/visit` with `handleVisit`, and leaves the upload's response to the test. */
async function startReceiver(
  handleVisit = response => response.writeHead(404).end(),
) {
  let resolveUpload;
  const upload = new Promise(resolve => {
    resolveUpload = resolve;
  });
  const server = await startServer((request, response) =>
    request.url === '/visit'
      ? handleVisit(response)
      : resolveUpload({ request, response }),
  );
  return { ...server, upload };
}

async function readBytes(request, byteCount) {
  let receivedByteCount = 0;
  while (receivedByteCount < byteCount && !request.destroyed) {
    receivedByteCount += request.read()?.length ?? 0;
    await setImmediate();
  }
}

beforeEach(() => jest.useFakeTimers(FAKE_TIMER_OPTIONS));
afterEach(stopServers);
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('reads /visit, then posts the JSON unchanged to /', async () => {
  const { port, requests } = await startRespondingServer(200);
  await uploadInventory({ port });
  expect(requests).toEqual([
    { method: 'GET', url: '/visit', body: '' },
    {
      method: 'POST',
      url: '/',
      contentType: 'application/json',
      body: JSON_EXPORT,
    },
  ]);
});

it('does not parse the request body', async () => {
  const { port } = await startRespondingServer(200);
  const parseSpy = jest.spyOn(JSON, 'parse');
  await uploadInventory({ port });
  expect(parseSpy).not.toHaveBeenCalledWith(JSON_EXPORT);
});

it.each([200, 204])('reports status %i as delivered', async statusCode => {
  const { port } = await startRespondingServer(statusCode);
  expect(await uploadInventory({ port })).toEqual({
    status: 'delivered',
    receipt: null,
  });
});

it.each([404, 409, 413, 500])(
  'reports status %i as an HTTP error',
  async statusCode => {
    const { port } = await startRespondingServer(statusCode);
    expect(await uploadInventory({ port })).toEqual({
      status: 'httpError',
      statusCode,
    });
  },
);

describe('a combiner', () => {
  const RECEIPT = { visitId: 'visit-2', entryCount: 1 };

  it.each([null, 'visit-2'])(
    'returns its receipt when expectedVisitId is %s',
    async expectedVisitId => {
      const { port, requests } = await startRespondingServer(
        200,
        JSON.stringify(RECEIPT),
      );
      const onVisit = jest.fn();
      expect(await uploadInventory({ port, expectedVisitId, onVisit })).toEqual(
        { status: 'delivered', receipt: RECEIPT },
      );
      expect(onVisit).toHaveBeenCalledWith('visit-2');
      expect(requests[1].visitId).toBe('visit-2');
    },
  );

  it('gets no upload when it has another visit open', async () => {
    const { port, requests } = await startRespondingServer(
      200,
      JSON.stringify(RECEIPT),
    );
    expect(await uploadInventory({ port, expectedVisitId: 'visit-1' })).toEqual(
      { status: 'otherVisit', visitId: 'visit-2' },
    );
    expect(requests).toMatchObject([{ method: 'GET' }]);
  });

  it('can still refuse the upload when /visit failed', async () => {
    const { port, upload } = await startReceiver(response =>
      response.destroy(),
    );
    const result = uploadInventory({ port, expectedVisitId: 'visit-1' });
    const { request, response } = await upload;
    response.writeHead(409).end('{"visitId":"visit-2"}');
    expect(request.headers['shelftally-visit-id']).toBe('visit-1');
    expect(await result).toEqual({ status: 'otherVisit', visitId: 'visit-2' });
  });
});

it("finds no receipt in a router's login page", async () => {
  const { port } = await startRespondingServer(200, '<h1>Sign in</h1>');
  expect(await uploadInventory({ port })).toEqual({
    status: 'delivered',
    receipt: null,
  });
});

it('posts to a receiver that never answers /visit, within the same 10 s', async () => {
  const { port, firstExchange, upload } = await startReceiver(() => {});
  const result = uploadInventory({ port });
  await firstExchange;
  jest.advanceTimersByTime(3000);
  const { request } = await upload;
  jest.advanceTimersByTime(7000);
  expect(request.headers).not.toHaveProperty('shelftally-visit-id');
  expect(await result).toEqual({ status: 'unreachable' });
});

it('reports a refused connection as unreachable', async () => {
  const { port } = await getClosedAddress();
  expect(await uploadInventory({ port })).toEqual({ status: 'unreachable' });
});

it('reports a connection closed before the response as unreachable', async () => {
  const { port } = await startServer(request => request.socket.destroy());
  expect(await uploadInventory({ port })).toEqual({ status: 'unreachable' });
});

it('reports a server as unreachable after 10 s without progress', async () => {
  const { port, upload } = await startReceiver();
  const result = uploadInventory({ port });
  await upload;
  jest.advanceTimersByTime(10_000);
  expect(await result).toEqual({ status: 'unreachable' });
});

it('restarts the timeout on upload progress', async () => {
  // A chunk exceeds the socket buffers, so reading one advances the sender.
  const chunkBytes = 16_000_000;
  const { port, upload } = await startReceiver();
  const result = uploadInventory({
    port,
    json: JSON.stringify('x'.repeat(3 * chunkBytes)),
    // In Node, redirect support buffers the body, which removes backpressure.
    httpClient: axios.create({ maxRedirects: 0 }),
  });
  const { request, response } = await upload;
  jest.advanceTimersByTime(9_000);
  await readBytes(request, chunkBytes);
  jest.advanceTimersByTime(9_000);
  request.resume().on('end', () => response.end());
  expect(await result).toEqual({ status: 'delivered', receipt: null });
});

it('reports progress 1 once the body is sent', async () => {
  const { port } = await startRespondingServer(200);
  const onProgress = jest.fn();
  await uploadInventory({ port, onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('closes the connection when the signal aborts', async () => {
  const { port, upload } = await startReceiver();
  const controller = new AbortController();
  const result = uploadInventory({ port, signal: controller.signal });
  const { response } = await upload;
  controller.abort();
  await once(response, 'close');
  expect(await result).toEqual({ status: 'cancelled' });
});

it('sends nothing when the signal is already aborted', async () => {
  const { port, requests } = await startRespondingServer(200);
  const result = await uploadInventory({ port, signal: AbortSignal.abort() });
  expect(result).toEqual({ status: 'cancelled' });
  expect(requests).toEqual([]);
});

it('leaves no timer after a response', async () => {
  const { port } = await startRespondingServer(200);
  await uploadInventory({ port });
  expect(jest.getTimerCount()).toBe(0);
});

it('applies the interceptors of httpClient', async () => {
  const { url } = await startRespondingServer(200);
  const { port } = await getClosedAddress();
  const httpClient = axios.create();
  httpClient.interceptors.request.use(config => ({ ...config, url }));
  expect(await uploadInventory({ port, httpClient })).toEqual({
    status: 'delivered',
    receipt: null,
  });
});
