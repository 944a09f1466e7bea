import {createCase, openCase} from '../pages/cases';
import {pressButton} from '../pages/controls';
import {
  addFirstReading,
  finaliseSurvey,
  scoreHazards,
  startSurvey,
  waitUntilSaved,
} from '../pages/wizard';
import {expect, test} from '../support/fixtures';

test('keeps an offline survey through restarts and seals it on reconnecting', async ({
  device,
  organisation,
  page,
}) => {
  await device.signIn(organisation.surveyor);
  await device.setOffline(true);
  await createCase(page, {uprn: '100023336956', address: '14 Alder Road, Leeds LS9 6AB'});
  await startSurvey(page);
  await addFirstReading(page, {photoCount: 2});
  await waitUntilSaved(page);

  await device.restart();
  await openCase(page, '14 Alder Road');
  await pressButton(page, 'Continue survey');
  await expect(page.getByRole('textbox', {name: 'Surface temperature'})).toHaveValue('12');
  await scoreHazards(page);
  await finaliseSurvey(page);

  await device.restart();
  await device.openTab('Sync');
  await expect(page.getByLabel('1 record queued')).toBeVisible();
  await expect(page.getByLabel('2 photos queued')).toBeVisible();

  await device.setOffline(false);
  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
  await device.openTab('Cases');
  await openCase(page, '14 Alder Road');
  await expect(page.getByText('Sealed', {exact: true})).toBeVisible();
});
