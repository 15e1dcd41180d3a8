import { createTemporaryDatabase } from '../../../dev/database';
import { createPool } from '../src/database/pool';
import { addOrder, listPurchases } from '../src/purchases/orders';
import { applyMigrations, waitUntil } from './commands';

export const EMAIL = 'buyer@shop.test';
export const TOKEN_REQUEST = { email: EMAIL, deviceId: 'device-1' };

async function openDatabase(database) {
  const { url, drop } = await createTemporaryDatabase();
  Object.assign(database, { url, drop, pool: createPool(url) });
}

async function closeDatabase(database) {
  await database.pool?.end();
  await database.drop?.();
}

/** Gives each test a database without a schema. */
export function setUpEmptyDatabase() {
  const database = {};
  beforeEach(() => openDatabase(database));
  afterEach(() => closeDatabase(database));
  return database;
}

/** Gives the test file a migrated database, emptied before each test. */
export function setUpMigratedDatabase() {
  const database = {};
  beforeAll(async () => {
    await openDatabase(database);
    await applyMigrations(database.url);
  });
  beforeEach(() => database.pool.query('DELETE FROM orders'));
  afterAll(() => closeDatabase(database));
  return database;
}

export function addTestOrder({ pool }, overrides = {}) {
  return addOrder(pool, {
    email: EMAIL,
    orderReference: 'INV-1',
    ...overrides,
  });
}

export async function listDeviceIds({ pool }) {
  return (await listPurchases(pool)).map(({ deviceId }) => deviceId);
}

/** Runs `statement` in an open transaction, which blocks conflicting sessions. */
export async function acquireLock(
  { pool },
  statement = 'LOCK TABLE purchases',
) {
  const client = await pool.connect();
  await client.query(`BEGIN; ${statement}`);
  return {
    waitForBlockedSessions: sessionCount =>
      waitUntil(async () => {
        const { rowCount } = await pool.query(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        );
        return rowCount >= sessionCount;
      }),
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
