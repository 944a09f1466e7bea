import type {Page} from '@playwright/test';
import {takePhoto} from '../../pages/camera';
import {chooseMoreAction, getCaseRow, openCase} from '../../pages/cases';
import {chooseOption, fillFields, pressButton} from '../../pages/controls';
import {expect, test} from '../../support/fixtures';
import {getSeededAccount} from '../../support/seededAccounts';

const MENU_FORMS = {
  'Record inspection request': 'event-inspection',
  'Record accommodation offer': 'event-accommodation',
  'Waive milestone': 'event-waive',
  'Void entry': 'event-void',
  'Close case': 'event-close',
};
const BUTTON_FORMS = {
  'Log contact': 'event-contact',
  Return: 'event-return-survey',
  'Not started': 'event-work-item',
};

function getCancelButton(page: Page) {
  return page.getByRole('button', {name: 'Cancel', exact: true});
}

// The device stays offline, so nothing recorded here reaches the shared seed.
test.beforeEach(async ({page, device}) => {
  await device.signIn(getSeededAccount('lead'));
  await expect(getCaseRow(page, 'Flat 6, Weir Court')).toBeVisible();
  await device.setOffline(true);
});

test('event forms', async ({page, saveScreenshot}) => {
  async function saveAndCloseForm(screenshotName: string) {
    await expect(getCancelButton(page)).toBeVisible();
    await saveScreenshot(screenshotName);
    await getCancelButton(page).click();
  }

  await openCase(page, '14 Alder Road');
  for (const [name, screenshotName] of Object.entries(MENU_FORMS)) {
    await chooseMoreAction(page, name);
    await saveAndCloseForm(screenshotName);
  }
  for (const [name, screenshotName] of Object.entries(BUTTON_FORMS)) {
    await page.getByRole('button', {name}).first().click();
    await saveAndCloseForm(screenshotName);
  }
  await page.getByRole('switch', {name: 'Emergency'}).click();
  await saveAndCloseForm('event-emergency');

  await page.getByRole('button', {name: 'No access'}).click();
  await takePhoto(page);
  await saveScreenshot('event-no-access');
});

test('investigation', async ({page, saveScreenshot}) => {
  await page.getByRole('searchbox').fill('37 Shuttle Row');
  await openCase(page, '37 Shuttle Row');
  await page.getByRole('button', {name: 'Record milestone done'}).click();
  await expect(getCancelButton(page)).toBeVisible();
  await saveScreenshot('event-investigation');

  await page.getByRole('button', {name: 'Add work'}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Add work'}).scrollIntoViewIfNeeded();
  await saveScreenshot('event-investigation-work');
});

test('emergency', async ({page, saveScreenshot}) => {
  await openCase(page, '82 Tenter Lane');
  await page.getByRole('switch', {name: 'Emergency'}).click();
  await page.getByRole('radio', {name: 'Found later'}).click();
  await page.getByRole('button', {name: 'Raise emergency'}).click();
  await expect(page.getByRole('switch', {name: 'Emergency'})).toBeChecked();
  await saveScreenshot('case-detail-emergency');

  await page.getByRole('button', {name: 'Record milestone done'}).click();
  await saveScreenshot('case-detail-milestone-menu');
  await page.getByRole('dialog').getByRole('button', {name: 'made safe'}).click();
  await expect(getCancelButton(page)).toBeVisible();
  await saveScreenshot('event-made-safe');
});

test('letters', async ({page, saveScreenshot}) => {
  await openCase(page, '14 Alder Road');
  await page.getByRole('button', {name: 'Send written summary'}).click();
  await expect(page.getByRole('heading', {name: 'What we found'})).toBeVisible();
  await saveScreenshot('letter-summary');
  await page.getByRole('button', {name: 'Record as sent'}).click();
  await saveScreenshot('letter-summary-record');
  await page.getByRole('button', {name: 'Save'}).click();

  await chooseMoreAction(page, 'Letters to the tenant');
  await expect(page.getByText('This is the exact text')).toBeVisible();
  await saveScreenshot('letter-summary-sent');
  await page.getByRole('radio', {name: 'Safety advice'}).click();
  await saveScreenshot('letter-safety-advice-question');
  await page.getByRole('radio', {name: 'Safe to stay', exact: true}).click();
  await saveScreenshot('letter-safety-advice');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Record milestone done');
  await pressButton(page, /^Record safety work done/);
  await pressButton(page, 'Save');
  await chooseMoreAction(page, 'Letters to the tenant');
  await chooseOption(page, 'Work update');
  await saveScreenshot('letter-work-update');
});

test('letter of no further action', async ({page, saveScreenshot}) => {
  await openCase(page, '82 Tenter Lane');
  await pressButton(page, 'Record milestone done');
  await chooseOption(page, 'No hazard');
  await fillFields(page, {Findings: 'Every room held 19 °C with the heating on.'});
  await pressButton(page, 'Save');
  await chooseMoreAction(page, 'Letters to the tenant');
  await chooseOption(page, 'No further action');
  await fillFields(page, {'Why no further action is needed': 'The heating works as it should.'});
  await saveScreenshot('letter-no-further-action');
});
