import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { getErrorMessage } from '../packages/unlock-server/src/getErrorMessage';
import { createDatabaseIfMissing, resolveDatabaseUrl } from './database';
import { METRO_PORT, PREVIEW_PORT, UNLOCK_SERVER_PORT } from './ports.mts';
import { seedDatabase } from './seedDatabase';

const UNLOCK_SERVER_URL = `http://localhost:${UNLOCK_SERVER_PORT}`;

/** Resolves to the database's URL, or to null after printing what to set. */
async function prepareDatabase(): Promise<string | null> {
  try {
    const databaseUrl = resolveDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    await seedDatabase(databaseUrl);
    return databaseUrl;
  } catch (error) {
    console.warn(
      `${getErrorMessage(error)}\nStarting without the unlock server.\n`,
    );
    return null;
  }
}

async function main(): Promise<void> {
  const databaseUrl = await prepareDatabase();
  const commands: ConcurrentlyCommandInput[] = [
    { name: 'preview', command: 'npm run -s preview' },
    {
      name: 'combiner',
      command: 'npm run -s start-combiner -- dev/combiner-data/sample-store',
    },
    {
      name: 'metro',
      command: `npm run -s start --workspace App -- --port ${METRO_PORT}`,
      env: {
        UNLOCK_SERVER_URL,
        NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./polyfillWithResolvers.cjs'))}`,
      },
    },
  ];
  if (databaseUrl) {
    commands.push({
      name: 'unlock',
      command: 'npm run -s start-unlock-server',
      env: { DATABASE_URL: databaseUrl, PORT: UNLOCK_SERVER_PORT },
    });
  }

  console.log(
    [
      `Preview        http://localhost:${PREVIEW_PORT}`,
      `Metro          http://localhost:${METRO_PORT}`,
      `Unlock server  ${databaseUrl ? UNLOCK_SERVER_URL : 'not started'}`,
      'The combiner prints its addresses below. Ctrl-C stops everything.\n',
    ].join('\n'),
  );
  await concurrently(commands).result;
}

// concurrently has already printed which command failed.
main().catch(() => {
  process.exitCode = 1;
});
