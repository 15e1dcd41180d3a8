import { Pool } from 'pg';

/** Bounds both opening a connection and waiting for a free one. */
const CONNECTION_TIMEOUT_MS = 3_000;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits 'error', which ends the process if nothing listens.
  // The pool discards that connection, and any query on it rejects.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Runs `operation` with a new pool, and closes the pool afterwards. */
export async function runWithPool<Result>(
  databaseUrl: string,
  operation: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl);
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
