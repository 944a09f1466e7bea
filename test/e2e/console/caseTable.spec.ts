import {readFile} from 'node:fs/promises';
import {DAY_MS, MINUTE_MS} from '@dewmark/domain';
import type {Page} from '@playwright/test';
import {expect, test} from '../support/consoleFixtures';

function getCaseLinks(page: Page) {
  return page.getByRole('table', {name: 'Cases'}).getByRole('link');
}

test.beforeEach(async ({api}) => {
  await api.createCase({assigneeId: null});
  await api.createCase({
    address: '82 Tenter Lane, Millbeck',
    reportedAt: new Date(Date.now() - 30 * DAY_MS).toISOString(),
  });
});

test('an overview tile opens the filtered table', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead);
  await expect(page.getByRole('table', {name: 'Next deadlines'})).toBeVisible();
  await webConsole.expectAccessible();

  await page.getByRole('link', {name: '1 Overdue'}).click();

  await expect(getCaseLinks(page)).toHaveText(['82 Tenter Lane']);
  await webConsole.expectAccessible();
});

test('the search and sort order survive a reload', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  await api.createCase({address: '3 Fuller Street, Oxley'});
  await webConsole.signIn(organisation.lead, '/cases');
  await page.getByRole('searchbox').fill('millbeck');
  await webConsole.clickButton('Property');
  await expect(page).toHaveURL(/sort=address/);

  await page.reload();

  await expect(getCaseLinks(page)).toHaveText(['14 Alder Road', '82 Tenter Lane']);
});

test('a lead assigns several cases at once', async ({page, webConsole, organisation}) => {
  const {displayName} = organisation.secondSurveyor;
  await webConsole.signIn(organisation.lead, '/cases');

  await page.getByLabel('Select all on this page').check();
  await webConsole.clickButton('Assign');
  await page.getByLabel('Assign to').selectOption(displayName);
  await webConsole.clickButton('Assign');

  await expect(page.getByRole('cell', {name: displayName})).toHaveCount(2);
});

test('an export holds only the filtered cases', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead, '/cases?view=unassigned');
  const download = page.waitForEvent('download');

  await webConsole.clickButton('Export');
  await page.getByRole('menuitem', {name: 'CSV file'}).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining('14 Alder Road')]);
});

test('a new emergency is announced without a reload', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  await page.clock.install();
  await webConsole.signIn(organisation.lead, '/cases');
  await expect(getCaseLinks(page)).toHaveCount(2);

  await api.createCase({address: 'Flat 6, Weir Court, Millbeck', emergency: true});
  await page.clock.fastForward(MINUTE_MS);

  await expect(page.getByRole('alert')).toContainText('New emergency at Flat 6, Weir Court');
});

test('an emergency that was marked as seen is not announced again', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  await api.createCase({address: '1 Weir Court', emergency: true});
  await webConsole.signIn(organisation.lead, '/properties');
  await webConsole.clickButton('Mark as seen');

  await api.createCase({address: '2 Weir Court', emergency: true});
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('New emergency at 2 Weir Court');
});
