import {DAY_MS} from '@dewmark/domain';
import {createCase} from '../../pages/cases';
import {test} from '../../support/fixtures';
import {getSeededAccount} from '../../support/seededAccounts';

test('sign-in', async ({device, organisation, page, saveScreenshot}) => {
  await page.getByRole('button', {name: 'Sign in', exact: true}).waitFor();
  await saveScreenshot('sign-in');

  await device.submitSignIn({...organisation.surveyor, password: 'wrong-password'});
  await page.getByText('Sign-in failed').waitFor();
  await saveScreenshot('sign-in-failed');

  await device.setOffline(true);
  await device.submitSignIn(organisation.surveyor);
  await page.getByText('Connect to sign in for the first time').waitFor();
  await saveScreenshot('sign-in-offline');
});

test('map', async ({device, page, saveScreenshot}) => {
  await device.signIn(getSeededAccount('surveyor'));
  await device.openTab('Sync');
  await page.getByText('All synced').last().waitFor();
  await device.openTab('Map');
  await page
    .getByRole('button', {name: /^Group of/})
    .first()
    .waitFor();
  await saveScreenshot('map');

  await device.setOffline(true);
  await page.getByText('Map unavailable offline').waitFor();
  await saveScreenshot('map-offline');
});

test('map cluster', async ({api, device, organisation, page, saveScreenshot}) => {
  await api.createCase({address: 'Flat 2, Weir Court, Millbeck, MB1 4AB'});
  await api.createCase({address: 'Flat 6, Weir Court, Millbeck, MB1 4AB', emergency: true});
  await device.signIn(organisation.surveyor);
  await device.openTab('Map');
  await page.getByRole('button', {name: 'Zoom out', disabled: false}).waitFor();
  await page.getByRole('button', {name: /^Group of/}).click();
  await saveScreenshot('map-cluster');
});

test('settings', async ({device, page, saveScreenshot}) => {
  await device.signIn(getSeededAccount('admin'));
  await device.openTab('Sync');
  await page.getByText('All synced').last().waitFor();
  await saveScreenshot('sync');

  await device.openTab('Settings');
  await saveScreenshot('settings');

  await page.getByRole('button', {name: 'Change password'}).click();
  await page.getByRole('button', {name: 'Save password'}).click();
  await saveScreenshot('settings-change-password');
});

test('sync queue', async ({api, device, organisation, page, saveScreenshot}) => {
  await device.signIn(organisation.surveyor);
  await device.setOffline(true);
  await createCase(page, {uprn: '999000120945', address: '14 Alder Road, Millbeck, MB4 2QT'});
  await device.restart();
  await device.openTab('Sync');
  await page.getByText('Storage used').waitFor();
  await saveScreenshot('sync-offline');

  await device.openTab('Settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await saveScreenshot('settings-sign-out');
  await page.getByRole('button', {name: 'Stay signed in'}).click();

  await page.route('**/sync/push', route => {
    const itemId = route.request().postDataJSON().items[0].id;
    const title = 'Another case has that reference';
    return route.fulfill({
      status: 422,
      json: {status: 422, code: 'validation_failed', title, detail: title, itemId},
    });
  });
  await device.setClockOffsetMs(3 * DAY_MS);
  await device.setOffline(false);
  await device.openTab('Sync');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await saveScreenshot('sync-failed');

  await api.disableUser(organisation.surveyor);
  await page.getByRole('button', {name: 'Sync now'}).click();
  await page.getByText('Sync paused').last().waitFor();
  await saveScreenshot('sync-disabled');
});
