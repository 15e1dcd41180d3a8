import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

import { hasErrorCode } from '../errors';

/**
 * Writes this process's ID to the directory's lock file, and returns the
 * function that releases the lock. The lock of a dead process is taken over.
 */
export async function lockDirectory(
  directory: string,
): Promise<() => Promise<void>> {
  const lockPath = path.join(directory, 'combiner.lock');
  const releaseLock = (): Promise<void> => rm(lockPath, { force: true });
  try {
    await writeFile(lockPath, String(process.pid), { flag: 'wx' });
    return releaseLock;
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  }

  const ownerPid = Number(await readFile(lockPath, 'utf8'));
  if (isProcessRunning(ownerPid)) {
    throw new InputError(
      createMessage('combinerDevices.directory.locked', {
        ownerPid,
        directory,
        lockPath,
      }),
    );
  }
  await releaseLock();
  return lockDirectory(directory);
}

function isProcessRunning(pid: number): boolean {
  try {
    // Signal 0 only tests that the process exists.
    return pid > 0 && process.kill(pid, 0);
  } catch (error) {
    return hasErrorCode(error, 'EPERM');
  }
}
