import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const TEST_FILE_PATTERN = /[.-]test\.\w+$/;

/** Returns the `sourcePaths` that are the project's development or test code. */
export function findDevelopmentSources(
  sourcePaths: string[],
  rootDirectory: string,
): string[] {
  return sourcePaths.filter(sourcePath => {
    const segments = path.relative(rootDirectory, sourcePath).split(path.sep);
    if (segments.includes('node_modules')) return false;
    return (
      TEST_FILE_PATTERN.test(sourcePath) ||
      segments.some(segment => DEVELOPMENT_DIRECTORIES.includes(segment))
    );
  });
}
