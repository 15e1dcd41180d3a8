import {
  addTestOrder,
  EMAIL,
  setUpMigratedDatabase,
} from '../../test/database';
import { startTestServer } from '../../test/server';

const SINGLE_REQUEST_LIMIT = { RATE_LIMIT_PER_MINUTE: '1' };
const LOOPBACK_PROXY = { TRUSTED_PROXIES: '127.0.0.1' };

const database = setUpMigratedDatabase();

beforeEach(() => addTestOrder(database, { quantity: 30 }));
afterEach(() => jest.restoreAllMocks());

/** Sends one request per X-Forwarded-For value, with a limit of one request. */
async function getStatusCodes(environment, headerValues) {
  const { requestToken } = await startTestServer(database, {
    ...SINGLE_REQUEST_LIMIT,
    ...environment,
  });
  const statusCodes = [];
  for (const value of headerValues) {
    const response = await requestToken({
      headers: { 'x-forwarded-for': value },
    });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

it('allows 30 devices on one address four requests each by default', async () => {
  const { requestToken } = await startTestServer(database);
  const statusCodes = [];
  for (let index = 0; index < 121; index++) {
    const response = await requestToken({
      payload: { email: EMAIL, deviceId: `device-${index % 30}` },
    });
    statusCodes.push(response.statusCode);
  }
  expect(statusCodes).toEqual([...Array(120).fill(200), 429]);
});

it('accepts requests again after Retry-After seconds', async () => {
  const { requestToken } = await startTestServer(
    database,
    SINGLE_REQUEST_LIMIT,
  );
  await requestToken();
  const { headers } = await requestToken();
  const retryTime = Date.now() + Number(headers['retry-after']) * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(retryTime);
  expect((await requestToken()).statusCode).toBe(200);
});

it('counts health checks separately', async () => {
  const { requestHealth, requestToken } = await startTestServer(
    database,
    SINGLE_REQUEST_LIMIT,
  );
  await requestToken();
  expect((await requestHealth()).statusCode).toBe(200);
});

it('ignores X-Forwarded-For by default', async () => {
  expect(await getStatusCodes({}, ['192.0.2.1', '192.0.2.2'])).toEqual([
    200, 429,
  ]);
});

it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  expect(
    await getStatusCodes({ TRUSTED_PROXIES: '127.0.0.2' }, [
      '192.0.2.1',
      '192.0.2.2',
    ]),
  ).toEqual([200, 429]);
});

describe('behind a trusted proxy', () => {
  it('counts each client address separately', async () => {
    expect(
      await getStatusCodes(LOOPBACK_PROXY, [
        '192.0.2.1',
        '192.0.2.2',
        '192.0.2.1',
      ]),
    ).toEqual([200, 200, 429]);
  });

  it.each([
    [
      'an address that the client prepended',
      ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'],
    ],
    ['the port of an IPv4 client', ['192.0.2.1:1000', '192.0.2.1:1001']],
    [
      'the port of an IPv6 client',
      ['[2001:db8::1]:1000', '[2001:db8::1]:1001'],
    ],
    ['the host part of an IPv6 /64', ['2001:db8::1', '2001:db8::2']],
  ])('ignores %s', async (_difference, headerValues) => {
    expect(await getStatusCodes(LOOPBACK_PROXY, headerValues)).toEqual([
      200, 429,
    ]);
  });
});
