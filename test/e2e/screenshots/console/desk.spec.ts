import type {Page} from '@playwright/test';
import {expect, test, type WebConsole} from '../../support/consoleFixtures';
import {getSeededAccount} from '../../support/seededAccounts';

const LEAD = getSeededAccount('lead');

/** Signs in to the seeded organisation with its emergency banner dismissed. */
async function openDesk(webConsole: WebConsole, route: string): Promise<void> {
  await webConsole.signIn(LEAD, route);
  await webConsole.clickButton('Mark as seen');
}

async function clickLink(page: Page, name: string): Promise<void> {
  await page.getByRole('link', {name, exact: true}).click();
}

async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}

test('overview', async ({page, webConsole}) => {
  await webConsole.signIn(LEAD);
  await expect(page.getByRole('table')).toHaveCount(2);
  await webConsole.capture('overview');

  await clickLink(page, 'All works');
  await expect(page.getByRole('table')).toHaveCount(1);
  await webConsole.capture('works');
});

test('new organisation', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.admin);
  await waitForHeading(page, 'No work is outstanding');
  await webConsole.capture('overview-empty');

  await clickLink(page, 'All cases');
  await expect(page.getByRole('link', {name: 'Import cases'})).toBeVisible();
  await webConsole.capture('cases-empty');
});

test('failed chain check', async ({page, webConsole}) => {
  const failures = [
    {uprn: '999000120945', reason: 'hashMismatch'},
    {uprn: '999000120946', reason: null},
  ];
  const chainCheck = {
    finishedAt: new Date().toISOString(),
    intactCount: 212,
    failureCount: 2,
    failures,
  };
  await page.route('**/overview', async route => {
    const response = await route.fetch();
    await route.fulfill({json: {...(await response.json()), chainCheck}});
  });
  await openDesk(webConsole, '/');
  await expect(page.getByRole('table')).toHaveCount(2);
  await webConsole.capture('overview-chain-failure');
});

test('case table', async ({page, webConsole}) => {
  await openDesk(webConsole, '/cases');
  await page.getByLabel('Select 14 Alder Road').check();
  await webConsole.capture('cases');

  await webConsole.clickButton('Assign');
  await webConsole.capture('cases-assign');

  await webConsole.open('/cases?search=nowhere');
  await waitForHeading(page, 'No cases match');
  await webConsole.capture('cases-no-match');
});

test('case form', async ({page, webConsole}) => {
  await openDesk(webConsole, '/cases/new');
  await page.getByRole('searchbox').fill('14 Alder');
  await page.getByRole('button', {name: /^14 Alder Road/}).click();
  await expect(page.getByText('This property already has an open case')).toBeVisible();
  await page.getByRole('searchbox').fill('82 Tenter');
  await expect(page.getByRole('button', {name: /^82 Tenter Lane/})).toBeVisible();
  await webConsole.capture('case-new');
});

test.describe('a corrected case', () => {
  test.beforeEach(async ({page, webConsole}) => {
    await openDesk(webConsole, '/cases');
    await clickLink(page, '14 Alder Road');
    await waitForHeading(page, 'Milestones');
  });

  test('summary', async ({page, webConsole}) => {
    await webConsole.capture('case-summary');

    await webConsole.clickButton('Send written summary');
    await webConsole.capture('case-written-summary');

    await webConsole.clickButton('Cancel');
    await webConsole.clickButton('Record');
    await page.getByRole('menuitem', {name: 'Log contact'}).click();
    await waitForHeading(page, 'Log contact');
    await webConsole.capture('case-log-contact');
  });

  test('surveys', async ({page, webConsole}) => {
    await clickLink(page, 'Surveys');
    await waitForHeading(page, 'Changes from version 1');
    await webConsole.capture('case-surveys');

    await page.getByRole('button', {name: 'Photo 1'}).click();
    await webConsole.capture('case-photo');
  });

  test('documents', async ({page, webConsole}) => {
    await clickLink(page, 'Documents');
    await waitForHeading(page, 'Letters to the tenant');
    await webConsole.capture('case-documents');

    await webConsole.clickButton('Prepare');
    await page.getByLabel('Yes').check();
    await webConsole.capture('case-safety-advice');
  });

  test('audit', async ({page, webConsole}) => {
    await clickLink(page, 'Audit');
    await webConsole.clickButton('Verify chain');
    await expect(page.getByText('Intact')).toBeVisible();
    await webConsole.capture('case-audit');
  });

  test('edit form', async ({page, webConsole}) => {
    await clickLink(page, 'Edit');
    await waitForHeading(page, 'Edit case');
    await webConsole.capture('case-edit');
  });

  test('property', async ({page, webConsole}) => {
    await clickLink(page, 'Property history');
    await expect(page.getByRole('table', {name: 'Sealed surveys'})).toBeVisible();
    await webConsole.capture('property');
  });
});

test('investigation form', async ({page, webConsole}) => {
  await openDesk(webConsole, '/cases');
  await clickLink(page, '82 Tenter Lane');
  await webConsole.clickButton('Record investigation');
  await webConsole.clickButton('Add work item');
  await webConsole.clickButton('Save');
  await expect(page.getByText('Choose the outcome')).toBeVisible();
  await webConsole.capture('case-investigation');
});
