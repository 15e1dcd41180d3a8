import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildBundles, buildServer } from './src/buildServer';

async function main(): Promise<void> {
  const outputDirectory = path.join(__dirname, 'dist');
  await rm(outputDirectory, { recursive: true, force: true });
  await buildBundles(outputDirectory, {
    startCombiner: require.resolve('./src/commands/startBundledCombiner'),
    combineExports: require.resolve('./src/commands/combineExports'),
    checkMaster: require.resolve('./src/commands/checkMaster'),
  });
  await buildServer(outputDirectory);
}

void main();
