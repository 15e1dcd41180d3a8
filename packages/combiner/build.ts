import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

import { buildPage } from './src/buildPage';

async function main(): Promise<void> {
  const outputDirectory = path.join(__dirname, 'dist');

  await rm(outputDirectory, { recursive: true, force: true });

  await build({
    absWorkingDir: __dirname,
    entryPoints: {
      startCombiner: 'src/commands/startBundledCombiner.ts',
      combineExports: 'src/commands/combineExports.ts',
      checkMaster: 'src/commands/checkMaster.ts',
    },
    outdir: outputDirectory,
    // The extension overrides the "type" of any package.json above the copy.
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
  });

  await buildPage(path.join(outputDirectory, 'page'));
}

void main();
