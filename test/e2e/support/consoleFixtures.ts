import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {VIEWPORTS} from './baseConfig';
import type {Credentials} from './device';
import {test as baseTest, expect} from './fixtures';

const CAPTURE_VARIANTS = [
  {suffix: 'phone', viewport: VIEWPORTS.phone, colorScheme: 'light'},
  {suffix: 'tablet-dark', viewport: VIEWPORTS.tabletPortrait, colorScheme: 'dark'},
  {suffix: 'desktop', viewport: VIEWPORTS.desktop, colorScheme: 'light'},
] as const;

export class WebConsole {
  constructor(
    private readonly page: Page,
    private readonly baseUrl: string,
    private readonly saveScreenshot: (name: string) => Promise<void>,
  ) {}

  /** `route` is relative to the console, such as "/users". */
  async open(route: string): Promise<void> {
    await this.page.goto(`${this.baseUrl}/console${route}`);
  }

  /** Sets the session cookie through the API, then opens `route`. */
  async signIn({orgCode, username, password}: Credentials, route = '/'): Promise<void> {
    await this.page.request.post(`${this.baseUrl}/auth/session`, {
      data: {orgCode, username, password},
      headers: {Origin: this.baseUrl},
      failOnStatusCode: true,
    });
    await this.open(route);
  }

  /** Submits the sign-in form without waiting for the result. */
  async submitSignIn({orgCode, username, password}: Credentials): Promise<void> {
    await this.page.getByLabel('Organisation code').fill(orgCode);
    await this.page.getByLabel('Username').fill(username);
    await this.page.getByLabel('Password').fill(password);
    await this.page.getByRole('button', {name: 'Sign in'}).click();
  }

  /** Clicks the button named `name` in the topmost dialog, or in the page when none has it. */
  async clickButton(name: string): Promise<void> {
    await this.page.getByRole('button', {name, exact: true}).last().click();
  }

  /** Fails on any serious or critical axe-core finding in the current state of the page. */
  async expectAccessible(): Promise<void> {
    const {violations} = await new AxeBuilder({page: this.page}).setLegacyMode().analyze();
    const findings = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    expect.soft(findings, 'axe-core findings').toEqual([]);
  }

  /** Saves the whole page at three widths, and checks each for accessibility and overflow. */
  async capture(name: string): Promise<void> {
    const root = this.page.locator('html');
    for (const {suffix, viewport, colorScheme} of CAPTURE_VARIANTS) {
      await this.page.emulateMedia({colorScheme});
      await this.page.setViewportSize(viewport);
      await this.expectAccessible();
      const pageSize = await root.evaluate(({scrollWidth, scrollHeight}) => ({
        width: scrollWidth,
        height: scrollHeight,
      }));
      expect.soft(pageSize.width, `page width of ${name}-${suffix}`).toBe(viewport.width);
      if ((await this.page.getByRole('dialog').count()) === 0) {
        await this.page.setViewportSize(pageSize);
      }
      await this.saveScreenshot(`${name}-${suffix}`);
    }
    await this.page.setViewportSize(VIEWPORTS.desktop);
  }
}

export const test = baseTest.extend<{webConsole: WebConsole}>({
  webConsole: async ({page, server, saveScreenshot}, provide) => {
    const messages: string[] = [];
    page.on('console', message => messages.push(message.text()));
    await provide(new WebConsole(page, server.baseUrl, saveScreenshot));
    expect(messages.filter(text => text.includes('Content Security Policy'))).toEqual([]);
  },
});

export {expect};
