import path from 'node:path';

import type { PageFiles } from './server/pageFiles';

/** Builds the page from its source, in memory. */
export async function buildPage(): Promise<PageFiles> {
  const { build } = await import('vite');
  const result = await build({
    configFile: false,
    root: path.join(__dirname, 'page'),
    logLevel: 'error',
    build: { write: false, assetsDir: '', assetsInlineLimit: 0 },
  });
  if (!('output' in result)) {
    throw new Error('Expected vite.build to return a single output');
  }
  return new Map(
    result.output.map(file => [
      file.fileName,
      Buffer.from(file.type === 'chunk' ? file.code : file.source),
    ]),
  );
}
