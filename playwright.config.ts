import {defineConfig} from '@playwright/test';
import {BASE_CONFIG, VIEWPORTS} from './test/e2e/support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  projects: [
    {name: 'acceptance', testDir: 'test/e2e/acceptance'},
    {name: 'app', testDir: 'test/e2e', testMatch: ['e2e/app/**/*.spec.ts', 'e2e/preview.spec.ts']},
    {name: 'console', testDir: 'test/e2e/console', use: {viewport: VIEWPORTS.desktop}},
    {name: 'journey', testDir: 'test/e2e/journey'},
  ],
});
