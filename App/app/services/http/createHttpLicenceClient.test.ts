import { createHttpLicenceClient } from './createHttpLicenceClient';
import {
  FAKE_TIMER_OPTIONS,
  getClosedAddress,
  startRespondingServer,
  startServer,
  stopServers,
} from './test/loopbackServer';

function requestToken(serverUrl) {
  return createHttpLicenceClient(serverUrl).requestToken(
    'buyer@shop.test',
    'device-1',
  );
}

beforeEach(() => jest.useFakeTimers(FAKE_TIMER_OPTIONS));
afterEach(stopServers);
afterEach(() => jest.useRealTimers());

it('posts only the e-mail and deviceId to /unlock/token', async () => {
  const { url, requests } = await startRespondingServer(200);
  await requestToken(url);
  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/unlock/token',
      contentType: 'application/json',
      body: '{"email":"buyer@shop.test","deviceId":"device-1"}',
    },
  ]);
});

it('keeps the path prefix of a serverUrl with a trailing slash', async () => {
  const { url, requests } = await startRespondingServer(200);
  await requestToken(`${url}/api/`);
  expect(requests[0].url).toBe('/api/unlock/token');
});

it('returns the token of a 200 response', async () => {
  const { url } = await startRespondingServer(200, '{"token":"abc"}');
  expect(await requestToken(url)).toEqual({ status: 'granted', token: 'abc' });
});

it.each([
  [404, 'noPurchase'],
  [409, 'boundToOtherDevice'],
  [400, 'failed'],
  [429, 'failed'],
  [500, 'failed'],
  [503, 'failed'],
])('maps status %i to %s', async (statusCode, status) => {
  const { url } = await startRespondingServer(statusCode, '{"token":"abc"}');
  expect(await requestToken(url)).toMatchObject({ status });
});

it.each(['', '<html>Sign in</html>', '{}', '{"token":""}', '{"token":1}'])(
  'fails on a 200 response with the body %j',
  async body => {
    const { url } = await startRespondingServer(200, body);
    expect(await requestToken(url)).toMatchObject({ status: 'failed' });
  },
);

it('reports offline on a network error', async () => {
  const { url } = await getClosedAddress();
  expect(await requestToken(url)).toEqual({
    status: 'offline',
    cause: expect.stringContaining('ECONNREFUSED'),
  });
});

it('reports offline after 10 s without a response', async () => {
  const { url, firstExchange } = await startServer();
  const result = requestToken(url);
  await firstExchange;
  jest.advanceTimersByTime(10_000);
  expect(await result).toMatchObject({ status: 'offline' });
});

it('accepts a response that arrives just before the timeout', async () => {
  const { url, firstExchange } = await startServer();
  const result = requestToken(url);
  const { response } = await firstExchange;
  jest.advanceTimersByTime(9_999);
  response.end('{"token":"abc"}');
  expect(await result).toEqual({ status: 'granted', token: 'abc' });
});

it('leaves no timer after a response', async () => {
  const { url } = await startRespondingServer(404);
  await requestToken(url);
  expect(jest.getTimerCount()).toBe(0);
});
