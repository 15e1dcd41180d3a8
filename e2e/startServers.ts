import path from 'node:path';
import { PassThrough } from 'node:stream';

import { createTemporaryDatabase } from '../dev/database';
import { seedDatabase } from '../dev/seedDatabase';
import { createPool } from '../packages/unlock-server/src/database/pool';
import { createServer } from '../packages/unlock-server/src/http/createServer';
import { parseSettings } from '../packages/unlock-server/src/settings';

/** Starts the unlock server on a temporary database, and the preview, on free ports. */
export default async function startServers() {
  const database = await createTemporaryDatabase();
  await seedDatabase(database.url);
  const pool = createPool(database.url);
  const unlockServer = await createServer({
    pool,
    settings: parseSettings({ DATABASE_URL: database.url }),
    logStream: new PassThrough().resume(),
  });
  const unlockServerUrl = await unlockServer.listen({
    host: '127.0.0.1',
    port: 0,
  });

  const vite = await import('vite');
  const previewServer = await vite.createServer({
    configFile: path.join(__dirname, '../dev/vite.config.mts'),
    cacheDir: path.join(__dirname, '../node_modules/.vite-e2e'),
    logLevel: 'error',
    server: { port: 0, watch: null, proxy: { '/unlock': unlockServerUrl } },
  });
  await previewServer.listen();
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async function stopServers() {
    await previewServer.close();
    await unlockServer.close();
    await pool.end();
    await database.drop();
  };
}
