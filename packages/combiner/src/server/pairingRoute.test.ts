import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pairTestDevice, requestPairing } from '../../test/pairTestDevice';
import { startTestCombiner } from '../../test/testCombiner';

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
});

async function listStatusCodes(requestCount, overrides) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () =>
      requestPairing(combiner, overrides),
    ),
  );
  return responses.map(response => response.status).sort();
}

it('rejects even the right PIN after five wrong ones', async () => {
  expect(await listStatusCodes(7, { pin: 'wrong' })).toEqual([
    401, 401, 401, 401, 401, 429, 429,
  ]);
  expect(await listStatusCodes(1)).toEqual([429]);
});

it('does not limit requests with the right PIN', async () => {
  await listStatusCodes(5);
  expect(await listStatusCodes(2)).toEqual([200, 200]);
});

it("rejects another device's name", async () => {
  await pairTestDevice(combiner, 'p1', 'Ana');
  expect(await listStatusCodes(1, { deviceId: 'p2', name: 'ANA' })).toEqual([
    409,
  ]);
});

it('replaces the credential of a device that pairs again', async () => {
  const first = await pairTestDevice(combiner);
  const second = await pairTestDevice(combiner);
  expect((await first.sendRequest('GET', 'setup')).status).toBe(401);
  expect((await second.sendRequest('GET', 'setup')).status).toBe(200);
});

it('does not store a credential', async () => {
  const { credential } = await pairTestDevice(combiner);
  expect(
    readFileSync(path.join(combiner.directory, 'count.json'), 'utf8'),
  ).not.toContain(credential);
});

it('keeps the PIN and the credentials across a restart', async () => {
  const device = await pairTestDevice(combiner);
  const { pin } = await combiner.getJson('overview');
  await combiner.stop();
  Object.assign(
    combiner,
    await startTestCombiner({ directory: combiner.directory }),
  );
  expect((await combiner.getJson('overview')).pin).toBe(pin);
  expect((await device.sendRequest('GET', 'setup')).status).toBe(200);
});

it('does not let a removed device pair with the PIN that it knows', async () => {
  const { pin } = await combiner.getJson('overview');
  await pairTestDevice(combiner);
  await combiner.putChange('device-removals', { deviceId: 'p1' });
  expect(await listStatusCodes(1, { pin })).toEqual([401]);
});

it("copies the rules to the store's next visit, but not the devices or cost sharing", async () => {
  await pairTestDevice(combiner);
  await combiner.putChange('rule-switches', { name: 'expandUpcE', isOn: true });
  await combiner.putChange('cost-sharing', { sharesCosts: true });
  await combiner.putChange('visits/new', {
    name: 'tuesday',
    previousName: 'monday',
  });
  expect(await combiner.getJson('overview')).toMatchObject({
    countName: 'tuesday',
    rules: { expandUpcE: true },
    sharesCosts: false,
    pairedDevices: [],
  });
});
