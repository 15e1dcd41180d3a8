import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { applyMigrations, startServerProcess } from '../../test/commands';
import {
  acquireLock,
  setUpEmptyDatabase,
  TOKEN_REQUEST,
} from '../../test/database';
import { formatPurchasesCsv } from '../purchases/formatPurchasesCsv';
import { issueToken } from '../purchases/issueToken';
import { listPurchases } from '../purchases/orders';

const MIGRATION_NAMES = readdirSync(path.join(__dirname, 'migrations')).map(
  fileName => path.parse(fileName).name,
);

const database = setUpEmptyDatabase();

async function listAppliedMigrations() {
  const { rows } = await database.pool.query(
    'SELECT name FROM pgmigrations ORDER BY id',
  );
  return rows.map(({ name }) => name);
}

it('applies each migration once when three replicas start together', async () => {
  const lock = await acquireLock(database, 'CREATE TABLE pgmigrations ()');
  const replicas = Promise.all(
    [1, 2, 3].map(() => startServerProcess(database.url)),
  );
  await lock.waitForBlockedSessions(3).finally(lock.release);
  await replicas;
  expect(await listAppliedMigrations()).toEqual(MIGRATION_NAMES);
});

describe('a database with version-1 rows', () => {
  beforeEach(async () => {
    const fixturePath = path.join(
      __dirname,
      '../../test/fixtures/version-1.sql',
    );
    await database.pool.query(readFileSync(fixturePath, 'utf8'));
    await applyMigrations(database.url);
  });

  it('keeps every purchase through all migrations', async () => {
    const csv = formatPurchasesCsv(await listPurchases(database.pool));
    expect(await listAppliedMigrations()).toEqual(MIGRATION_NAMES);
    expect(csv.split('\n').slice(1)).toEqual([
      'INV-1,buyer@shop.test,2025-01-02T10:00:00.000Z,device-1,2025-01-03T11:00:00.000Z',
      'INV-1,buyer@shop.test,2025-01-02T10:00:00.000Z,,',
      'INV-2,épicerie@shop.test,2025-01-04T12:00:00.000Z,,',
    ]);
  });

  it('returns the stored token to its device', async () => {
    expect(await issueToken(database.pool, TOKEN_REQUEST)).toEqual({
      status: 'granted',
      token: 'version-1-token',
    });
  });
});
