import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../buildServer';
import { runCommand } from '../commandLine';
import { createStartCommand } from '../server/createStartCommand';

async function buildTemporaryServer(): Promise<string> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'shelftally-server-'));
  process.once('exit', () =>
    rmSync(buildDirectory, { recursive: true, force: true }),
  );
  await buildServer(buildDirectory);
  return buildDirectory;
}

runCommand(createStartCommand(buildTemporaryServer));
