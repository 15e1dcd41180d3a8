import {
  spawnCommand,
  startServerProcess,
  waitUntil,
} from '../../test/commands';
import {
  acquireLock,
  addTestOrder,
  EMAIL,
  listDeviceIds,
  setUpMigratedDatabase,
} from '../../test/database';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { requestToken } from '../../test/requests';

const database = setUpMigratedDatabase();

it('grants one token when 50 devices race for one purchase through two instances', async () => {
  await addTestOrder(database);
  const instances = await Promise.all([
    startServerProcess(database.url),
    startServerProcess(database.url),
  ]);
  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      requestToken(instances[index % 2].url, {
        payload: { email: EMAIL, deviceId: `device-${index}` },
      }),
    ),
  );
  const statusCodes = responses.map(({ statusCode }) => statusCode);
  expect(statusCodes.toSorted()).toEqual([200, ...Array(49).fill(409)]);
  expect(await listDeviceIds(database)).toEqual([
    `device-${statusCodes.indexOf(200)}`,
  ]);
});

it.each(['SIGTERM', 'SIGINT'])(
  'completes a request in progress and exits with 0 on %s',
  async signal => {
    await addTestOrder(database);
    const { url, child, output, result } = await startServerProcess(
      database.url,
    );
    const lock = await acquireLock(database);
    const response = requestToken(url);
    await lock.waitForBlockedSessions(1);
    child.kill(signal);
    await waitUntil(() => output.stdout.includes('shutting down'));
    await lock.release();
    expect((await response).statusCode).toBe(200);
    expect((await result).exitCode).toBe(0);
  },
);

it('exits with one line when DATABASE_URL is missing', async () => {
  expect(await spawnCommand('startUnlockServer', [], {}).result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^DATABASE_URL is not set.*\n$/),
  });
});

it('exits with one line when the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  await proxy.refuseConnections();
  expect(
    await spawnCommand('startUnlockServer', [], { DATABASE_URL: proxy.url })
      .result,
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(
      /^Cannot connect to the database at DATABASE_URL: .*ECONNREFUSED.*\n$/,
    ),
  });
});
