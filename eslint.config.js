const {readdirSync} = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {createTypeScriptImportResolver} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');

const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src/features'));

const DEVICE_LIBRARIES = [
  '@bugsnag/*',
  '@dr.pogodin/*',
  '@op-engineering/*',
  '@react-native-community/*',
  'react-native-*',
  '!react-native-dialog',
  '!react-native-gesture-handler',
  '!react-native-safe-area-context',
  '!react-native-screens',
  '!react-native-svg',
];

// Imports run one way: app → features → shared, services → domain.
const IMPORT_ZONES = [
  {target: ['src', 'App.tsx', 'index.js'], from: ['dev', 'test', 'server']},
  {target: 'packages/domain/src', from: ['src', 'dev', 'test', 'server', 'node_modules']},
  {target: ['src/shared', 'src/services', 'src/theme'], from: ['src/app', 'src/features']},
  {target: ['src/app', 'src/features', 'src/shared'], from: 'src/services/platform/native'},
  ...FEATURE_NAMES.map(featureName => ({
    target: [
      'src/app',
      ...FEATURE_NAMES.filter(name => name !== featureName).map(name => `src/features/${name}`),
    ],
    from: `src/features/${featureName}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

const DEVICE_LIBRARY_PATTERN = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/services/platform/native may import a device library.',
};

const APP_LAYER_PATTERN = {
  group: ['**/app/**'],
  allowTypeImports: true,
  message: 'A feature may import only types from src/app.',
};

const HERMES_MESSAGE = 'Hermes does not implement this reliably.';

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/^(AppText|Caption|Text)$/]';

const RAW_TEXT_RESTRICTIONS = [
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer > :matches(Literal, TemplateLiteral)',
].map(childSelector => ({
  selector: `${NON_TEXT_ELEMENT} > ${childSelector}`,
  message: 'A device cannot render text, or a space, outside a text element.',
}));

module.exports = [
  {ignores: ['android', 'ios', 'server', 'build', 'test-results', '**/schema.d.ts']},
  // The project has no Flow code.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-void': ['error', {allowAsStatement: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {basePath: __dirname, zones: IMPORT_ZONES}],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'crypto', 'Intl', 'Buffer', 'structuredClone'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatToParts'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...RAW_TEXT_RESTRICTIONS],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    ignores: ['src/services/platform/native/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', {patterns: [DEVICE_LIBRARY_PATTERN]}],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [DEVICE_LIBRARY_PATTERN, APP_LAYER_PATTERN]},
      ],
    },
  },
];
