// The process that `buildServer` starts. Its argument is the output directory.

import process from 'node:process';
import { fileURLToPath, URL } from 'node:url';
import { build } from 'vite';

await build({
  configFile: false,
  root: fileURLToPath(new URL('page', import.meta.url)),
  logLevel: 'error',
  // The content security policy allows no data: URL.
  build: { outDir: process.argv[2], assetsInlineLimit: 0 },
});
