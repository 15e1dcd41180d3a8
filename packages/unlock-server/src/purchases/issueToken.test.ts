import {
  acquireLock,
  addTestOrder,
  EMAIL,
  listDeviceIds,
  setUpMigratedDatabase,
} from '../../test/database';
import { issueToken } from './issueToken';

const OTHER_EMAIL = 'other@shop.test';

const database = setUpMigratedDatabase();

function requestToken(deviceId, email = EMAIL) {
  return issueToken(database.pool, { email, deviceId });
}

/** Blocks every write until all the transactions have started. */
async function raceRequests(requests) {
  const lock = await acquireLock(
    database,
    'LOCK TABLE purchases IN SHARE MODE',
  );
  const results = Promise.all(
    requests.map(([deviceId, email]) => requestToken(deviceId, email)),
  );
  await lock.waitForBlockedSessions(requests.length).finally(lock.release);
  return results;
}

it('binds the oldest unbound purchase', async () => {
  await addTestOrder(database);
  await addTestOrder(database, { orderReference: 'INV-2' });
  await requestToken('a');
  expect(await listDeviceIds(database)).toEqual(['a', null]);
});

it('issues a distinct token per device', async () => {
  await addTestOrder(database, { quantity: 2 });
  const results = [await requestToken('a'), await requestToken('b')];
  expect(results.map(({ status }) => status)).toEqual(['granted', 'granted']);
  expect(results[0].token).not.toBe(results[1].token);
});

it.each([1, 2])(
  'returns the same token to a repeated request when quantity is %i',
  async quantity => {
    await addTestOrder(database, { quantity });
    const { token } = await requestToken('a');
    expect(await requestToken('a')).toEqual({ status: 'granted', token });
  },
);

it('requires a known e-mail from a bound device too', async () => {
  await addTestOrder(database);
  await requestToken('a');
  expect(await requestToken('a', OTHER_EMAIL)).toEqual({
    status: 'noPurchase',
  });
});

it.each([
  ['letter case', 'CAFÉ@Shop.Test'],
  ['surrounding white space', ' \u00A0café@shop.test\r\n'],
  ['format characters', '\u202Acafé@shop.test\u200B'],
  ['Unicode composition', 'cafe\u0301@shop.test'],
])('ignores %s in the e-mail', async (_difference, email) => {
  await addTestOrder(database, { email: 'Café@shop.test' });
  expect((await requestToken('a', email)).status).toBe('granted');
});

it.each(['%@shop.test', "' OR ''='"])(
  'compares the e-mail %j literally',
  async email => {
    await addTestOrder(database);
    expect(await requestToken('a', email)).toEqual({ status: 'noPurchase' });
  },
);

it('consumes one purchase when a device races itself', async () => {
  await addTestOrder(database, { quantity: 3 });
  const results = await raceRequests(Array(6).fill(['a']));
  expect(results).toEqual(Array(6).fill(results[0]));
  expect(await listDeviceIds(database)).toEqual(['a', null, null]);
});

it('consumes one purchase when a device races itself with two e-mails', async () => {
  await addTestOrder(database);
  await addTestOrder(database, { email: OTHER_EMAIL, orderReference: 'INV-2' });
  const results = await raceRequests([
    ['a', EMAIL],
    ['a', OTHER_EMAIL],
  ]);
  expect(results[1]).toEqual(results[0]);
  expect((await listDeviceIds(database)).filter(Boolean)).toEqual(['a']);
});

it('grants every racing device a token when there are enough purchases', async () => {
  await addTestOrder(database, { quantity: 4 });
  await raceRequests([['a'], ['b'], ['c'], ['d']]);
  expect((await listDeviceIds(database)).sort()).toEqual(['a', 'b', 'c', 'd']);
});

describe('the schema', () => {
  beforeEach(async () => {
    await addTestOrder(database, { quantity: 2 });
    await requestToken('a');
  });

  it('rejects rebinding a purchase', async () => {
    await expect(
      database.pool.query(
        "UPDATE purchases SET device_id = 'b' WHERE device_id = 'a'",
      ),
    ).rejects.toThrow('is already bound');
  });

  it('rejects a second binding for a device', async () => {
    await expect(
      database.pool.query(
        "UPDATE purchases SET device_id = 'a', token = 't', bound_at = now() WHERE device_id IS NULL",
      ),
    ).rejects.toThrow('purchases_device_id_key');
  });
});
