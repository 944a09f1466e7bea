import {defineConfig} from '@playwright/test';
import {BASE_CONFIG, VIEWPORTS} from './baseConfig';

export default defineConfig(BASE_CONFIG, {
  testDir: '../screenshots/app',
  projects: [
    {name: 'tablet', use: {viewport: VIEWPORTS.tablet}},
    {name: 'tablet-portrait', use: {viewport: VIEWPORTS.tabletPortrait}},
    {name: 'phone', use: {viewport: VIEWPORTS.phone}},
    {name: 'phone-dark', use: {viewport: VIEWPORTS.phone, colorScheme: 'dark'}},
    {name: 'console', testDir: '../screenshots/console', use: {viewport: VIEWPORTS.desktop}},
  ],
});
