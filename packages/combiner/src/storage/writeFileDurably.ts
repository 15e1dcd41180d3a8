import { open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Resolves when the whole content is on disk under `filePath`. After a crash,
 * `filePath` is unchanged and a `.tmp` file may remain.
 */
export async function writeFileDurably(
  filePath: string,
  content: Uint8Array | string | Iterable<string>,
): Promise<void> {
  const temporaryPath = `${filePath}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
  } catch (error) {
    // On a full disk, the partial file would take the last free space.
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await rename(temporaryPath, filePath);
  // Windows cannot flush a directory.
  if (process.platform !== 'win32') {
    await flushDirectory(path.dirname(filePath));
  }
}

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
