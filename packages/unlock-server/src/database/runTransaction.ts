import { DatabaseError, type Pool, type PoolClient } from 'pg';

import { getErrorMessage } from '../getErrorMessage';

const TRANSACTION_TIMEOUT_MS = 3_000;

// The server-side timeouts release the locks of an unreachable client.
const BEGIN_STATEMENT = `
  BEGIN ISOLATION LEVEL READ COMMITTED;
  SET LOCAL statement_timeout = ${TRANSACTION_TIMEOUT_MS};
  SET LOCAL idle_in_transaction_session_timeout = ${TRANSACTION_TIMEOUT_MS}`;

/** The message is safe to log: it omits PostgreSQL's text, which can quote a row. */
export class TransactionError extends Error {
  override name = 'TransactionError';

  constructor(cause: unknown) {
    const reason =
      cause instanceof DatabaseError
        ? `SQLSTATE ${cause.code}`
        : getErrorMessage(cause);
    super(`Database transaction failed: ${reason}`);
  }
}

type Operation<Result> = (client: PoolClient) => Promise<Result>;

async function commitOperation<Result>(
  client: PoolClient,
  operation: Operation<Result>,
): Promise<Result> {
  await client.query(BEGIN_STATEMENT);
  const result = await operation(client);
  await client.query('COMMIT');
  return result;
}

function applyTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`timeout after ${TRANSACTION_TIMEOUT_MS} ms`)),
      TRANSACTION_TIMEOUT_MS,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Rejects with a `TransactionError` on any failure, a timeout included. */
export async function runTransaction<Result>(
  pool: Pool,
  operation: Operation<Result>,
): Promise<Result> {
  let client: PoolClient | undefined;
  try {
    client = await pool.connect();
    const result = await applyTimeout(commitOperation(client, operation));
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back; a ROLLBACK statement could hang.
    client?.release(true);
    throw new TransactionError(error);
  }
}
