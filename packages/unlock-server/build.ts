import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const outputDirectory = path.join(__dirname, 'dist');

rmSync(outputDirectory, { recursive: true, force: true });
buildSync({
  absWorkingDir: __dirname,
  entryPoints: [
    'src/commands/startUnlockServer.ts',
    'src/commands/purchases.ts',
  ],
  outdir: outputDirectory,
  // The extension overrides the "type" of any package.json above the copy.
  outExtension: { '.js': '.cjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
});
cpSync(
  path.join(__dirname, 'src/database/migrations'),
  path.join(outputDirectory, 'migrations'),
  { recursive: true },
);
