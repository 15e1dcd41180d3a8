import { open, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Resolves when the whole content is on disk under `filePath`. After a crash
 * or on a full disk, `filePath` is unchanged and a `.tmp` file may remain.
 */
export async function writeFileDurably(
  filePath: string,
  content: Uint8Array | string,
): Promise<void> {
  const temporaryPath = `${filePath}.tmp`;
  await writeFile(temporaryPath, content, { flush: true });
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
