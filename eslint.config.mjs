import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

// A feature imports only those before it. docs/architecture.md shows the order.
const FEATURE_ORDER = [
  'notices',
  'licence',
  'settings',
  'pairing',
  'item-master',
  'inventory',
  'region',
  'master-import',
  'entry-editing',
  'departments',
  'crew',
  'import-export',
  'totals',
  'shelf-check',
  'scanner-test',
  'recovery',
];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|e2e|benchmarks)/',
  message: 'Shipped source imports no development or test code.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-share',
    'react-native-sound',
    '**/services/native/*',
  ],
  message: 'Only services/native imports a device library; use a service.',
};
const PROGRAMS = {
  regex: '^@shelftally/(combiner|unlock-server)|/packages/',
  message: 'A program under packages/ is not a library; share code in Data.',
};
const APP = {
  regex: '^@app/|^@shelftally/app|/App/',
  message: 'The app is not a library; share code in Data.',
};
const COMPOSITION_ROOT = {
  regex: '(^@app|\\.\\.)/(App$|navigation/(?!stack$)|redux/store$)',
  allowTypeImports: true,
  message:
    'The store and the navigator import features; import only their types.',
};
const FEATURES = {
  regex: '(^@app|\\.\\.)/features/',
  message: 'Shared modules do not import features.',
};
const NON_DOMAIN_PACKAGES = {
  regex:
    '^(?!\\.|zod$|dayjs$|papaparse$|i18next$|reselect$|fflate$|pako$|crc-32$|saxen$|country-to-currency$|@exodus/bytes/)',
  message: 'Data/lib has no React and no I/O.',
};

// The props and properties that carry text for users.
const TEXT_NAME =
  '/^(alt|detail|footer|header|label|message|placeholder|question|title|aria-label|\\w+(Label|Message|Title))$/';
const TEXT_HOLDER = `:matches(JSXAttribute[name.name=${TEXT_NAME}], Property[key.name=${TEXT_NAME}])`;
// A capitalized word, or two words. A catalog key is neither.
const WORDS = '/^[A-Z][a-z]+( |$)|[a-z]{2} [a-z]{2}/';
const LITERAL_TEXT = [
  `Literal[value=${WORDS}]`,
  `TemplateElement[value.raw=${WORDS}]`,
].map(literal => ({
  selector: `${TEXT_HOLDER} ${literal}`,
  message: 'Text that users read comes from the catalog in Data/lib/i18n.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, PROGRAMS, ...patterns] },
      ],
    },
  };
}

function restrictFeatureImports(feature, index) {
  const allowedFeatures = FEATURE_ORDER.slice(0, index).join('|');
  return restrictImports(
    [`App/app/features/${feature}/**`],
    [
      DEVICE_LIBRARIES,
      COMPOSITION_ROOT,
      {
        regex: `^@app/features/(?!(${allowedFeatures})/)|^(\\.\\./)+(${FEATURE_ORDER.join('|')})/`,
        message: `${feature} imports only the features before it in FEATURE_ORDER, through @app.`,
      },
    ],
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    'App/android',
    'App/ios',
    'App/vendor',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: {
      'import-x': importX,
      'react-hooks': reactHooks,
      'simple-import-sort': simpleImportSort,
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
            ['^@shelftally/'],
            ['^@app/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
  },
  {
    files: ['App/app/**/*.tsx', 'packages/combiner/src/page/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
    },
  },
  {
    files: ['App/app/**', 'Data/lib/**', 'packages/combiner/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'Data/lib/i18n/translations/**'],
    rules: { 'no-restricted-syntax': ['error', ...LITERAL_TEXT] },
  },
  // For one rule a later entry replaces an earlier one, so the narrowest is last.
  restrictImports(['Data/lib/**'], [APP, NON_DOMAIN_PACKAGES]),
  restrictImports(['packages/*/src/**/*.{ts,tsx}'], [APP]),
  restrictImports(['App/index.js'], []),
  restrictImports(
    ['App/app/**'],
    [DEVICE_LIBRARIES, COMPOSITION_ROOT, FEATURES],
  ),
  FEATURE_ORDER.map(restrictFeatureImports),
  restrictImports(['App/app/services/native/**'], [COMPOSITION_ROOT, FEATURES]),
  restrictImports(
    ['App/app/*.tsx', 'App/app/navigation/**', 'App/app/redux/store.ts'],
    [DEVICE_LIBRARIES],
  ),
);
