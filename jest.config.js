// A zone with an offset and daylight saving exposes local-time faults.
process.env.TZ = 'America/New_York';

const SEED_SETUP_FILE = require.resolve('./Data/test/seedPropertyTests.ts');
const TRANSFORMER = require.resolve('./dev/sharedCacheTransformer.cjs');

// These packages ship untranspiled source or ES modules only.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  '@noble',
  '@sayem314',
  '@shopify/flash-list',
  'content-disposition',
  'country-to-currency',
  'immer',
  'react-redux',
  'saxen',
  'standard-navigation',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  // Those with a CommonJS build, such as Paper, need only their images transformed.
  '/node_modules/.+/lib/commonjs/.+\\.js$',
];

// Reading a global is slow in Jest's sandbox, so each module gets these as variables.
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'JSON',
  'Math',
  'Number',
  'Object',
  'String',
  'Symbol',
  'globalThis',
];

function createNodeProject(displayName, directories) {
  const presets = [
    [require.resolve('@babel/preset-env'), { targets: { node: 'current' } }],
    [require.resolve('@babel/preset-react'), { runtime: 'automatic' }],
    require.resolve('@babel/preset-typescript'),
  ];
  return {
    displayName,
    testMatch: directories.map(
      directory => `<rootDir>/${directory}/**/*.test.ts`,
    ),
    transform: { '\\.(js|tsx?)$': [TRANSFORMER, { presets }] },
    transformIgnorePatterns,
    sandboxInjectedGlobals,
    moduleNameMapper: { '^@app/(.*)$': '<rootDir>/App/app/$1' },
    setupFiles: [SEED_SETUP_FILE],
  };
}

function createPageProject() {
  const project = createNodeProject('page', []);
  return {
    ...project,
    testMatch: ['<rootDir>/packages/combiner/**/*.test.tsx'],
    testEnvironment: '<rootDir>/packages/combiner/test/PageEnvironment.js',
    transform: {
      ...project.transform,
      '\\.svg$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
  };
}

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: 'App',
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch,
    testPathIgnorePatterns: [
      '/services/http/',
      '/test/native-host/',
      '/test/native-projects/',
      '/scripts/',
    ],
    transform: {
      '\\.(js|ts|tsx)$': [
        TRANSFORMER,
        { configFile: require.resolve('./App/babel.config.js') },
      ],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns,
    sandboxInjectedGlobals,
    setupFiles: [SEED_SETUP_FILE],
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  };
}

module.exports = {
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createNodeProject('data', ['Data']),
    createNodeProject('unlock-server', ['packages/unlock-server']),
    createNodeProject('combiner', ['packages/combiner']),
    createPageProject(),
    createNodeProject('http', ['App/app/services/http']),
    createNodeProject('build', [
      'App/test/native-projects',
      'App/scripts',
      'dev',
    ]),
    // Needs `npm run bundle` first, so `npm test` leaves it out.
    createNodeProject('bundles', ['App/test/native-host']),
    createAppProject('android', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only components and native adapters depend on the platform.
    createAppProject('ios', [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/app/services/native/**/*.test.ts',
    ]),
  ],
};
