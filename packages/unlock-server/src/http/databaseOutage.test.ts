import {
  acquireLock,
  addTestOrder,
  setUpMigratedDatabase,
} from '../../test/database';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { startTestServer } from '../../test/server';

const database = setUpMigratedDatabase();
let proxy, requestHealth, requestToken;

beforeEach(async () => {
  await addTestOrder(database);
  proxy = await startDatabaseProxy(database.url);
  ({ requestHealth, requestToken } = await startTestServer(proxy));
});
afterEach(() => proxy.refuseConnections());

describe('a database that refuses connections', () => {
  it('gives 503 for a token request', async () => {
    await proxy.refuseConnections();
    const response = await requestToken();
    expect(response.statusCode).toBe(503);
    expect(response.body).toEqual({ error: 'Service Unavailable' });
  });

  it('gives 503 for a health check', async () => {
    await proxy.refuseConnections();
    expect((await requestHealth()).statusCode).toBe(503);
  });

  it('gives 503 when the connection closes during a transaction', async () => {
    const lock = await acquireLock(database);
    const response = requestToken();
    await lock.waitForBlockedSessions(1);
    await proxy.refuseConnections();
    await lock.release();
    expect((await response).statusCode).toBe(503);
  });

  it('is used again once it recovers', async () => {
    await requestHealth();
    await proxy.refuseConnections();
    await requestToken();
    await proxy.resumeForwarding();
    expect((await requestToken()).statusCode).toBe(200);
  });
});

describe('a database that hangs', () => {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterEach(() => jest.useRealTimers());

  async function requestTokenUntilTimeout() {
    const firstDiscardedChunk = proxy.discardTraffic();
    const response = requestToken();
    await firstDiscardedChunk;
    jest.advanceTimersByTime(3_000);
    return response;
  }

  it('gives 503 after 3 s on a new connection', async () => {
    expect((await requestTokenUntilTimeout()).statusCode).toBe(503);
  });

  it('gives 503 after 3 s on a pooled connection', async () => {
    await requestHealth();
    expect((await requestTokenUntilTimeout()).statusCode).toBe(503);
  });

  it('is used again once it recovers', async () => {
    await requestHealth();
    await requestTokenUntilTimeout();
    await proxy.resumeForwarding();
    expect((await requestToken()).statusCode).toBe(200);
  });
});

it('releases the locks of a replica that is partitioned during a transaction', async () => {
  const otherReplica = await startTestServer(database);
  const lock = await acquireLock(database);
  const partitionedResponse = requestToken();
  await lock.waitForBlockedSessions(1);
  await Promise.all([proxy.discardTraffic(), lock.release()]);
  await partitionedResponse;
  expect((await otherReplica.requestToken()).statusCode).toBe(200);
});
