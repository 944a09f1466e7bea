import type {Page} from '@playwright/test';
import {createCase, getCaseRow, openCase} from '../../pages/cases';
import {pressButton} from '../../pages/controls';
import {expect, test} from '../../support/fixtures';
import {getSeededAccount} from '../../support/seededAccounts';

const LONG_ADDRESS =
  'Flat 112, The Old Woolcombers’ and Dyers’ Almshouses East Wing, 148 Upper Hebble Brook Terrace, Millbeck Bridge, MB4 2QT';

/** The count tiles fill in when the first pull has finished. */
function waitForFirstPull(page: Page): Promise<void> {
  return page.getByRole('checkbox', {name: /^\d+ Overdue/}).waitFor();
}

test('case list', async ({page, device, saveScreenshot}) => {
  await device.signIn(getSeededAccount('lead'));
  await waitForFirstPull(page);
  await saveScreenshot('cases-list-lead');

  await page.getByRole('button', {name: 'Status: Active'}).click();
  await saveScreenshot('cases-status-filter');
  await page.getByRole('radio', {name: 'Closed', exact: true}).click();
  await page.getByRole('searchbox').fill('nowhere');
  await expect(page.getByText('No cases match')).toBeVisible();
  await saveScreenshot('cases-no-match');

  await page.getByRole('button', {name: 'Clear search'}).click();
  await page
    .getByRole('button', {name: /UPRN.*Closed/})
    .first()
    .click();
  await expect(page.getByRole('button', {name: 'Reopen case'})).toBeVisible();
  await saveScreenshot('case-detail-closed');
});

test('case detail', async ({page, device, saveScreenshot}) => {
  await device.signIn(getSeededAccount('surveyor'));
  await waitForFirstPull(page);
  await saveScreenshot('cases-list');

  await openCase(page, '14 Alder Road');
  await saveScreenshot('case-detail');
  await page.getByRole('heading', {name: 'Work', exact: true}).scrollIntoViewIfNeeded();
  await saveScreenshot('case-detail-work');
  await page.getByRole('button', {name: 'Log contact'}).scrollIntoViewIfNeeded();
  await saveScreenshot('case-detail-contact');
  await page.getByRole('button', {name: 'More actions'}).click();
  await saveScreenshot('case-detail-more');

  await pressButton(page, /^Edit case/);
  await expect(page.getByRole('button', {name: 'Save case'})).toBeVisible();
  await saveScreenshot('case-edit');
});

test('new case', async ({page, device, saveScreenshot}) => {
  await device.signIn(getSeededAccount('surveyor'));
  await waitForFirstPull(page);
  await page.getByRole('button', {name: 'New case'}).click();
  await saveScreenshot('case-new');

  await page.getByRole('textbox', {name: 'UPRN'}).fill('1.00011E+11');
  await page.getByRole('button', {name: 'Save case'}).click();
  await expect(page.getByText('Enter the address')).toBeVisible();
  await saveScreenshot('case-new-errors');

  await page.getByRole('textbox', {name: 'UPRN'}).fill('999');
  await page.getByRole('textbox', {name: 'Address'}).fill('1 alder');
  await expect(page.getByText('In the property register')).toBeVisible();
  await saveScreenshot('case-new-register');

  await page.getByRole('textbox', {name: 'Address'}).fill('14 alder');
  await page.getByRole('button', {name: /^14 Alder Road/}).click();
  await expect(page.getByText('This property already has an open case')).toBeVisible();
  await saveScreenshot('case-new-open-case');
});

test('empty list, long address and removed case', async ({
  page,
  device,
  organisation,
  saveScreenshot,
}) => {
  await device.signIn(organisation.surveyor);
  await expect(page.getByText('No cases yet')).toBeVisible();
  await saveScreenshot('cases-empty');

  await device.setOffline(true);
  await createCase(page, {uprn: '100023336956', address: LONG_ADDRESS});
  await saveScreenshot('case-detail-long-address');

  await device.pressReminder(crypto.randomUUID());
  await expect(page.getByRole('heading', {name: 'no longer on this device'})).toBeVisible();
  await saveScreenshot('case-detail-removed');
});

test('first pull', async ({page, device, organisation, saveScreenshot}) => {
  await page.route('**/sync/pull*', () => {});
  await device.signIn(organisation.surveyor);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await saveScreenshot('cases-loading');
});

test('refused change and another case at the property', async ({
  page,
  device,
  api,
  organisation,
  saveScreenshot,
}) => {
  const {uprn, address} = await api.createCase();
  await device.signIn(organisation.surveyor);
  await expect(getCaseRow(page, '14 Alder Road')).toBeVisible();
  await page.route('**/sync/push', route =>
    route.continue({postData: route.request().postData()?.replace(uprn, 'invalid')}),
  );

  await createCase(page, {uprn, address});
  await expect(page.getByText('A change to this case could not be sent')).toBeVisible();
  await saveScreenshot('case-detail-sync-failed');
});
