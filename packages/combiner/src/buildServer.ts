import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';

/** Builds what `startCombinerWorker` reads: the worker's bundle and the page. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await Promise.all([
    buildBundles(outputDirectory, {
      combinerWorker: require.resolve('./server/combinerWorker'),
    }),
    buildPage(path.join(outputDirectory, 'page')),
  ]);
}

/** Writes `NAME.cjs` for each name in `entryPoints`. */
export async function buildBundles(
  outputDirectory: string,
  entryPoints: Record<string, string>,
): Promise<void> {
  await build({
    entryPoints,
    outdir: outputDirectory,
    // The extension overrides the "type" of any package.json above the copy.
    outExtension: { '.js': '.cjs' },
    bundle: true,
    // With SERVER_OPTIONS, Fastify never loads these. They would be a fifth of the worker.
    external: [
      '@fastify/ajv-compiler',
      '@fastify/fast-json-stringify-compiler',
    ],
    platform: 'node',
    target: 'node20',
    define: { 'process.env.NODE_ENV': '"production"' },
  });
}

/** Runs Vite in a child process, because it would retain about 300 MB in this one while the combiner runs. */
async function buildPage(outputDirectory: string): Promise<void> {
  await promisify(execFile)(process.execPath, [
    require.resolve('./buildPage.mjs'),
    outputDirectory,
  ]);
}
