import path from 'node:path';
import type { Command } from 'commander';

import { getErrorMessage } from './errors';

/** `npm run` changes to the repository's root and saves the caller's directory. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

export function runCommand(command: Command): void {
  command.parseAsync().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    // process.exit would drop output that a pipe has not accepted yet.
    process.exitCode = 1;
  });
}
