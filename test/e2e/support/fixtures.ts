import path from 'node:path';
import {test as baseTest, expect, type BrowserContext} from '@playwright/test';
import {createTestOrganisation, type TestOrganisation} from '../../support/organisation';
import {createOrganisationApi, type OrganisationApi} from './api';
import {PROJECT_DIRECTORY} from './baseConfig';
import {Device} from './device';
import {readTestEnvironment, type TestEnvironment} from './environment';
import {saveStableScreenshot} from './screenshot';

interface Fixtures {
  server: TestEnvironment['server'];
  /** A new organisation with four users and no cases. */
  organisation: TestOrganisation;
  api: OrganisationApi;
  /** The app in `page`, open at the sign-in screen. */
  device: Device;
  /** Opens the app on another device, which shares nothing with the first. */
  openDevice(): Promise<Device>;
  /** Writes `page` to build/screenshots/<project>/<name>.png. */
  saveScreenshot(name: string): Promise<void>;
  pageErrors: Error[];
}

function collectPageErrors(context: BrowserContext, pageErrors: Error[]): void {
  context.on('weberror', webError => pageErrors.push(webError.error()));
}

export const test = baseTest.extend<Fixtures>({
  server: ({}, provide) => provide(readTestEnvironment().server),

  baseURL: ({server}, provide, {project}) =>
    provide(project.name === 'console' ? server.baseUrl : readTestEnvironment().previewUrl),

  organisation: async ({server}, provide) => provide(await createTestOrganisation(server.baseUrl)),

  api: ({server, organisation}, provide) =>
    provide(createOrganisationApi(server.baseUrl, organisation)),

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(
      pageErrors.map(error => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  context: async ({context, pageErrors}, provide) => {
    collectPageErrors(context, pageErrors);
    await provide(context);
  },

  device: async ({page}, provide) => {
    const device = new Device(page);
    await device.open();
    await provide(device);
  },

  openDevice: async ({browser, pageErrors}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      const device = new Device(await context.newPage());
      await device.open();
      return device;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  saveScreenshot: ({page}, provide, {project}) =>
    provide(name =>
      saveStableScreenshot(
        page,
        path.join(PROJECT_DIRECTORY, 'build/screenshots', project.name, `${name}.png`),
      ),
    ),
});

export {expect};
