const {projects} = require('../../jest.config');

const contractProject = projects.find(project => project.displayName === 'contract');

module.exports = {
  ...contractProject,
  displayName: 'production',
  rootDir: '../..',
  testMatch: [...contractProject.testMatch, '<rootDir>/test/production/*.test.ts'],
  globalSetup: '<rootDir>/test/production/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/production/support/globalTeardown.ts',
  maxWorkers: 1,
  testTimeout: 300_000,
};
