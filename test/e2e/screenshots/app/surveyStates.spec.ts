import {expect, type Page} from '@playwright/test';
import {openCase} from '../../pages/cases';
import {chooseOption, fillFields, pressButton} from '../../pages/controls';
import {
  addFirstReading,
  completeMinimalSurvey,
  finaliseSurvey,
  openStep,
  scoreHazards,
  startSurvey,
} from '../../pages/wizard';
import type {Credentials, Device} from '../../support/device';
import {failStatements} from './failStatements';
import {scrollToText, test} from './surveyFixtures';

const ADDRESS_LINE = 'Flat 112, Sir Bartholomew Featherstonehaugh Memorial Court';
const ADDRESS = `${ADDRESS_LINE}, 240 Upper Northumberland Avenue, Chapel Allerton, Leeds LS7 4QP`;

test('a revisit, an undo and a failed save', async ({
  wizardPage: page,
  captureWizard,
  saveScreenshot,
}) => {
  await addFirstReading(page);
  await chooseOption(page, 'Ceiling');
  await scoreHazards(page);
  await finaliseSurvey(page);
  await pressButton(page, 'Go back');
  await pressButton(page, /^Start a revisit/);
  await captureWizard('survey-revisit');
  await openStep(page, 'Readings');
  await pressButton(page, 'Bedroom');
  await chooseOption(page, 'Ceiling');
  await fillFields(page, {
    'Air temperature': '20',
    'Relative humidity': '48',
    'Surface temperature': '16',
    'External temperature': '-3.5',
  });
  await scrollToText(page, 'Photo evidence');
  await captureWizard('survey-revisit-reading');

  await failStatements(page, 'INTO outbox');
  await fillFields(page, {'Surface temperature': '16.5'});
  await expect(page.getByText('Changes not saved')).toBeVisible();
  await saveScreenshot('survey-save-failed');
  await pressButton(page, 'Close');
  await saveScreenshot('survey-save-failed-close');
  await pressButton(page, 'Stay');
  await pressButton(page, 'Delete Reading');
  await saveScreenshot('survey-undo');
});

test.describe('a draft that is open on two devices', () => {
  test.beforeEach(async ({api, device, organisation, page}) => {
    const {id} = await api.createCase({address: ADDRESS});
    await device.signIn(organisation.surveyor);
    await openCase(page, ADDRESS_LINE);
    await startSurvey(page);
    await expect.poll(async () => (await api.getCase(id)).surveys).toHaveLength(1);
    await device.setOffline(true);
  });

  async function continueSurvey(device: Device, user: Credentials): Promise<Page> {
    await device.signIn(user);
    await openCase(device.page, ADDRESS_LINE);
    await pressButton(device.page, 'Continue survey');
    return device.page;
  }

  test('is sealed on the other', async ({
    device,
    openDevice,
    organisation,
    page,
    saveScreenshot,
  }) => {
    await chooseOption(page, 'Flat');
    const otherPage = await continueSurvey(await openDevice(), organisation.surveyor);
    await completeMinimalSurvey(otherPage);
    await expect(otherPage.getByText('Sealed', {exact: true}).last()).toBeVisible();

    await device.setOffline(false);
    await expect(page.getByRole('button', {name: 'Review the correction'})).toBeVisible();
    await saveScreenshot('survey-sealed-elsewhere');
    await pressButton(page, 'Review the correction');
    await expect(page.getByRole('button', {name: 'Finalise'})).toBeEnabled();
    await saveScreenshot('survey-recovered-correction');
  });

  test('is discarded on the other', async ({
    device,
    openDevice,
    organisation,
    page,
    saveScreenshot,
  }) => {
    const otherPage = await continueSurvey(await openDevice(), organisation.surveyor);
    await pressButton(otherPage, 'Discard draft');
    await Promise.all([
      otherPage.waitForResponse('**/sync/push'),
      pressButton(otherPage, 'Discard'),
    ]);

    await device.setOffline(false);
    await expect(page.getByRole('button', {name: 'Close survey'})).toBeVisible();
    await saveScreenshot('survey-removed');
  });
});
