import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import {CHROMIUM_FLAGS, getChromiumPath} from './chromium';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

export const VIEWPORTS = {
  tablet: {width: 1180, height: 820},
  tabletPortrait: {width: 820, height: 1180},
  phone: {width: 390, height: 844},
  desktop: {width: 1440, height: 900},
};

// Playwright empties `outputDir` on start, so concurrent runs need one each. Workers inherit the id.
process.env.E2E_RUN_ID ??= String(process.pid);

export const BASE_CONFIG: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: VIEWPORTS.tablet,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Requests that pass through a service worker are hidden from `page.route`.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: getChromiumPath(), args: CHROMIUM_FLAGS},
  },
};
