import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import { createTemporaryDatabase } from '../dev/database';
import { seedDatabase } from '../dev/seedDatabase';
import { buildServer } from '../packages/combiner/src/buildServer';
import { createPool } from '../packages/unlock-server/src/database/pool';
import { createServer } from '../packages/unlock-server/src/http/createServer';
import { parseSettings } from '../packages/unlock-server/src/settings';

/** Serves one bundle, because the development server sends each device every module separately. */
async function startPreview(outputDirectory, unlockServerUrl) {
  const vite = await import('vite');
  const config = {
    configFile: path.join(__dirname, '../dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
    preview: { port: 0, proxy: { '/unlock': unlockServerUrl } },
  };
  await vite.build(config);
  return vite.preview(config);
}

/**
 * Builds the combiner, and starts the preview and the unlock server on
 * free ports, with a temporary database.
 */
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

  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'shelftally-e2e-'));
  process.env.COMBINER_BUILD_DIRECTORY = path.join(buildDirectory, 'combiner');
  await buildServer(process.env.COMBINER_BUILD_DIRECTORY);
  const previewServer = await startPreview(
    path.join(buildDirectory, 'preview'),
    unlockServerUrl,
  );
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async function stopServers() {
    await previewServer.close();
    await unlockServer.close();
    await pool.end();
    await database.drop();
    await rm(buildDirectory, { recursive: true });
  };
}
