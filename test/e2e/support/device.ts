import {expect, type Page} from '@playwright/test';
import type {PreviewApi} from '../../../dev/previewApi';
import type {DeviceActivity} from '../../../dev/state/deviceActivity';
import type {DeviceSettings} from '../../../dev/state/deviceSettings';
import type {PermissionStatus} from '../../../src/services/platform';

/** A global of the preview's page, for use inside `page.evaluate`. */
declare const dewmarkPreview: PreviewApi;

export interface Credentials {
  orgCode: string;
  username: string;
  password: string;
}

type TabName = 'Cases' | 'Map' | 'Sync' | 'Settings';

/** The preview in one browser context, which has its own database, key store and settings. */
export class Device {
  constructor(readonly page: Page) {}

  /** Starts the app. Anything stored on the device, and every setting, is kept. */
  async open(): Promise<void> {
    await this.page.goto('/?controls=hidden');
  }

  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Submits the sign-in form without waiting for the result. */
  async submitSignIn({orgCode, username, password}: Credentials): Promise<void> {
    await this.page.getByLabel('Organisation code', {exact: true}).fill(orgCode);
    await this.page.getByLabel('Username', {exact: true}).fill(username);
    await this.page.getByLabel('Password', {exact: true}).fill(password);
    await this.page.getByRole('button', {name: 'Sign in', exact: true}).click();
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await expect(this.page.getByRole('tab', {name: 'Cases'})).toBeVisible();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Confirms the open picker with `value`: "YYYY-MM-DD" for a date, "HH:mm" for a time. */
  async confirmPicker(value: string): Promise<void> {
    const picker = this.page.getByTestId('date-picker');
    await picker.locator('input').fill(value);
    await picker.getByRole('button', {name: 'OK'}).click();
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({isOffline});
  }

  setLocation(location: Partial<Pick<DeviceSettings, 'position' | 'fixQuality'>>): Promise<void> {
    return this.updateSettings(location);
  }

  setPermission(name: 'camera' | 'location', status: PermissionStatus): Promise<void> {
    return this.updateSettings({[`${name}Permission`]: status});
  }

  setFreeSpaceMb(freeSpaceMb: number): Promise<void> {
    return this.updateSettings({freeSpaceMb});
  }

  /** Moves the device's wall clock. Timers and the server's clock are unaffected. */
  setClockOffsetMs(clockOffsetMs: number): Promise<void> {
    return this.updateSettings({clockOffsetMs});
  }

  getActivity(): Promise<DeviceActivity> {
    return this.page.evaluate(() => dewmarkPreview.getActivity());
  }

  pressReminder(caseId: string): Promise<void> {
    return this.page.evaluate(id => dewmarkPreview.pressReminder(id), caseId);
  }

  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(() => dewmarkPreview.runBackgroundTask());
  }

  private updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate(changes => dewmarkPreview.updateSettings(changes), settings);
  }
}
