import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

import { getErrorMessage } from '../getErrorMessage';

// The build copies this directory beside the bundles.
const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to the database at DATABASE_URL: ${getErrorMessage(error)}`,
    );
  });
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      singleTransaction: true,
      // The default mode fails all but one of the replicas that start together.
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    client.release();
  }
}
