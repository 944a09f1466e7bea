import {VIEWPORTS} from './support/baseConfig';
import {expect, test} from './support/fixtures';
import {getSeededAccount} from './support/seededAccounts';

test('leaves the app usable on a phone while the test logins are shown', async ({device, page}) => {
  const account = getSeededAccount('surveyor');
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto('/');
  await page.getByRole('button', {name: 'Test logins'}).click();

  await device.signIn(account);

  await expect(page.getByRole('cell', {name: account.username, exact: true})).toBeInViewport();
  await expect(page.getByRole('tab', {name: 'Settings'})).toBeInViewport({ratio: 1});
});

test('blocks requests in airplane mode, also after a restart', async ({device, page}) => {
  await device.setOffline(true);
  await device.restart();

  await device.submitSignIn(getSeededAccount('surveyor'));

  await expect(page.getByText('Connect to sign in for the first time')).toBeVisible();
});

test('starts in a second tab only after the first one closes', async ({context, device}) => {
  await expect(device.page.getByLabel('Username')).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('alert')).toContainText('Dewmark is open in another tab');

  await device.page.close();

  await expect(secondTab.getByLabel('Username')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({serviceWorkers: 'allow'});

  test('restarts while the browser is offline', async ({context, device, organisation, page}) => {
    await device.signIn(organisation.surveyor);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);

    await device.restart();

    await expect(page.getByRole('tab', {name: 'Cases'})).toBeVisible();
  });
});
