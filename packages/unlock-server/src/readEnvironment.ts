import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Returns the variables of `envFilePath`, overridden by those of the process. */
export function readEnvironment(envFilePath = '.env'): NodeJS.Dict<string> {
  // TextDecoder removes a BOM, which parseEnv would include in the first name.
  const fileVariables = existsSync(envFilePath)
    ? parseEnv(new TextDecoder().decode(readFileSync(envFilePath)))
    : {};
  return { ...fileVariables, ...process.env };
}
