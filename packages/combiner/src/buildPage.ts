import path from 'node:path';

/** Builds the page from its source, and returns `outputDirectory`. */
export async function buildPage(outputDirectory: string): Promise<string> {
  const { build } = await import('vite');
  await build({
    configFile: false,
    root: path.join(__dirname, 'page'),
    logLevel: 'error',
    // The content security policy allows no data: URL.
    build: { outDir: outputDirectory, assetsInlineLimit: 0 },
  });
  return outputDirectory;
}
