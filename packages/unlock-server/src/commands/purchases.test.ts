import { spawnCommand } from '../../test/commands';
import {
  addTestOrder,
  EMAIL,
  listDeviceIds,
  setUpMigratedDatabase,
  TOKEN_REQUEST,
} from '../../test/database';
import { issueToken } from '../purchases/issueToken';

const database = setUpMigratedDatabase();

function runPurchases(...commandArguments) {
  return spawnCommand('purchases', commandArguments, {
    DATABASE_URL: database.url,
  }).result;
}

it('adds --quantity purchases', async () => {
  const result = await runPurchases(
    'add',
    EMAIL,
    '--order',
    'INV-1',
    '--quantity',
    '2',
  );
  expect(result.stdout).toBe('Added order INV-1 with quantity 2.\n');
  expect(await listDeviceIds(database)).toEqual([null, null]);
});

it('exits with 0 for a repeated order', async () => {
  await addTestOrder(database);
  expect(await runPurchases('add', EMAIL, '--order', 'INV-1')).toMatchObject({
    exitCode: 0,
    stdout: 'Order INV-1 is already recorded. Nothing was added.\n',
  });
});

it('lists a deviceId that looks like a formula as CSV text', async () => {
  await addTestOrder(database);
  await issueToken(database.pool, { email: EMAIL, deviceId: '=SUM(1,2)' });
  expect((await runPurchases('list')).stdout).toMatch(
    /^order,email,created_at,device_id,bound_at\nINV-1,buyer@shop\.test,\S+Z,"'=SUM\(1,2\)",\S+Z\n$/,
  );
});

it('removes a bound order with --force', async () => {
  await addTestOrder(database);
  await issueToken(database.pool, TOKEN_REQUEST);
  await runPurchases('remove', '--order', 'INV-1', '--force');
  expect(await listDeviceIds(database)).toEqual([]);
});

it('exits with 1 when the order to remove does not exist', async () => {
  expect(await runPurchases('remove', '--order', 'INV-9')).toMatchObject({
    exitCode: 1,
    stderr: 'No order has the reference INV-9.\n',
  });
});
