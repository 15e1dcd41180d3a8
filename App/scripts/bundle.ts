// Runs every step of a release build that needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { findDevelopmentSources } from './findDevelopmentSources';
import {
  MODULES_DIRECTORY,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  runMetro,
  runReactNativeCli,
} from './reactNativeCli';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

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
  const bundlePath = runMetro(platform);
  const bytecodePath = `${bundlePath}.hbc`;
  checkSourceMap(`${bundlePath}.map`);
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
