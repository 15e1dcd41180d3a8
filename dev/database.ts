import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from 'pg';

import { getErrorMessage } from '../packages/unlock-server/src/getErrorMessage';
import { readEnvironment } from '../packages/unlock-server/src/readEnvironment';

const DEFAULT_DATABASE_URL =
  'postgres://shelftally:shelftally@127.0.0.1:5432/shelftally';
const ENV_FILE_PATH = path.join(__dirname, '../.env');
const CONNECTION_TIMEOUT_MS = 5_000;
/** Exists on every server, unlike the database that DATABASE_URL names. */
const MAINTENANCE_DATABASE = 'postgres';
const SQLSTATE_UNKNOWN_DATABASE = '3D000';

interface TemporaryDatabase {
  url: string;
  /** Drops the database, terminating any open connection to it. */
  drop(): Promise<void>;
}

/** Returns DATABASE_URL from the environment or `.env`, or the local default. */
export function resolveDatabaseUrl(): string {
  return readEnvironment(ENV_FILE_PATH).DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function executeMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    statement,
  );
}

function createConnectionError(cause: unknown): Error {
  return new Error(
    `Cannot connect to PostgreSQL: ${getErrorMessage(cause)}. ` +
      'Start the server, and set DATABASE_URL in the environment or in .env ' +
      `to a role with CREATEDB. The default is ${DEFAULT_DATABASE_URL}`,
  );
}

/** Rejects with a message that says what to set. The database need not exist. */
export async function checkDatabaseServer(
  databaseUrl = resolveDatabaseUrl(),
): Promise<void> {
  try {
    await executeMaintenanceStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    throw createConnectionError(error);
  }
}

/** Rejects as `checkDatabaseServer` does when the server is unreachable. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError &&
      error.code === SQLSTATE_UNKNOWN_DATABASE;
    if (!isMissing) {
      throw createConnectionError(error);
    }
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await executeMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(name)}`,
    );
  }
}

/** Creates an empty database with a random name on the configured server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `shelftally_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      // WITH (FORCE) fails while autovacuum is connected, since this role may not terminate it.
      await executeMaintenanceStatement(
        url,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = ${escapeLiteral(name)} AND usename = current_user`,
      );
      await executeMaintenanceStatement(
        url,
        `DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`,
      );
    },
  };
}
