import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { UNLOCK_SERVER_URL } from '../app/config';

const APP_DIRECTORY = path.resolve(__dirname, '..');
export const ROOT_DIRECTORY = path.dirname(APP_DIRECTORY);
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

/** Returns the command's standard output. */
export function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, UNLOCK_SERVER_URL },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Builds a release bundle and returns its path. The source map has that path plus `.map`. */
export function runMetro(platform: 'android' | 'ios'): string {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, { recursive: true });
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, hermesc does the minifying.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${platformDirectory}`,
  ]);
  return bundlePath;
}
