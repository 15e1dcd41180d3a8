import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPage } from '../buildPage';
import { runCommand } from '../commandLine';
import { createStartCommand } from '../server/createStartCommand';

function buildTemporaryPage(): Promise<string> {
  const pageDirectory = mkdtempSync(path.join(tmpdir(), 'shelftally-page-'));
  process.once('exit', () =>
    rmSync(pageDirectory, { recursive: true, force: true }),
  );
  return buildPage(pageDirectory);
}

runCommand(createStartCommand(buildTemporaryPage));
