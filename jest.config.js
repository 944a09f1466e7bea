// These packages publish ES modules or untranspiled source, so Babel must transform them.
const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'supercluster',
  'kdbush',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/tools/'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testTimeout: 90_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'domain',
      testMatch: ['<rootDir>/packages/domain/test/**/*.test.ts'],
    },
    {...sharedConfig, displayName: 'services', testMatch: ['<rootDir>/test/services/**/*.test.ts']},
    {...sharedConfig, displayName: 'contract', testMatch: ['<rootDir>/test/contract/**/*.test.ts']},
    {
      ...sharedConfig,
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/test/support/ui/setup.ts'],
      testMatch: ['<rootDir>/test/{app,features,shared,theme}/**/*.test.{ts,tsx}'],
    },
  ],
};
