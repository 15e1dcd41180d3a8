import { findDevelopmentSources } from './findDevelopmentSources';

// The checkout's own path contains a development directory name.
const ROOT_DIRECTORY = '/home/dev/shelftally';

describe('findDevelopmentSources', () => {
  it.each([
    'dev/services/createKeyValueStore.ts',
    'App/test/createFakeServices.ts',
    'Data/test/factories.ts',
    'App/app/App.test.tsx',
    'e2e/fixtures.ts',
    'benchmarks/main.ts',
  ])('reports %s', relativePath => {
    const sourcePaths = [`${ROOT_DIRECTORY}/${relativePath}`];
    expect(findDevelopmentSources(sourcePaths, ROOT_DIRECTORY)).toEqual(
      sourcePaths,
    );
  });

  it.each([
    'App/app/App.tsx',
    'App/app/features/device/latest.ts',
    'Data/lib/schema.ts',
    'node_modules/library/dev/index.js',
  ])('accepts %s', relativePath => {
    const sourcePaths = [`${ROOT_DIRECTORY}/${relativePath}`];
    expect(findDevelopmentSources(sourcePaths, ROOT_DIRECTORY)).toEqual([]);
  });
});
