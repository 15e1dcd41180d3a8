import { migrateDatabase } from '../database/migrateDatabase';
import { runWithPool } from '../database/pool';
import { createServer } from '../http/createServer';
import { readEnvironment } from '../readEnvironment';
import { parseSettings } from '../settings';
import { reportFailure } from './reportFailure';

const SHUTDOWN_TIMEOUT_MS = 8_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay: a terminal and a parent process can both send the signal.
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function main(): Promise<void> {
  const settings = parseSettings(readEnvironment());
  await runWithPool(settings.databaseUrl, async pool => {
    const appliedMigrations = await migrateDatabase(pool);
    const server = await createServer({
      pool,
      settings,
      logStream: process.stdout,
    });
    server.log.info({ appliedMigrations }, 'database schema is current');
    const shutdownSignal = waitForShutdownSignal();
    await server.listen({ host: settings.host, port: settings.port });

    server.log.info({ signal: await shutdownSignal }, 'shutting down');
    setTimeout(() => {
      server.log.error(`shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
  });
}

main().catch(reportFailure);
