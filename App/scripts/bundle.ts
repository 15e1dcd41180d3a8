// Runs every step of a release build that needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { UNLOCK_SERVER_URL } from '../app/config';
import { findDevelopmentSources } from './findDevelopmentSources';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const APP_DIRECTORY = path.resolve(__dirname, '..');
const ROOT_DIRECTORY = path.dirname(APP_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});
// Metro writes an index map, with one section per module.
const sourceMapSchema = z.object({
  sections: z.array(
    z.object({ map: z.object({ sources: z.array(z.string()) }) }),
  ),
});

/** Returns the command's standard output. */
function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, UNLOCK_SERVER_URL },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkAutolinking(): void {
  const { dependencies } = autolinkingSchema.parse(
    JSON.parse(runReactNativeCli(['config'])),
  );
  const libraries = Object.entries(dependencies);
  for (const [name, { platforms }] of libraries) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) {
      throw new Error(`${name} does not autolink on ${missingPlatform}`);
    }
  }
  console.log(`autolinking: ${libraries.length} native libraries`);
}

function runCodegen(): void {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNativeCli(['codegen', `--outputPath=${codegenDirectory}`]);
  console.log(`codegen: ${codegenDirectory}`);
}

function checkSourceMap(sourceMapPath: string): void {
  const { sections } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  const sources = sections.flatMap(section => section.map.sources);
  const developmentSources = findDevelopmentSources(sources, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const executable = HERMES_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no build for ${process.platform}`);
  }
  execFileSync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', executable),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function buildReleaseBundle(platform: Platform): void {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  mkdirSync(platformDirectory, { recursive: true });
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, hermesc does the minifying.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${platformDirectory}`,
  ]);
  checkSourceMap(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${bytecodePath} (${sizeMegabytes.toFixed(1)} MB)`);
}

try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  checkAutolinking();
  runCodegen();
  PLATFORMS.forEach(buildReleaseBundle);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
