import {createSealedCase} from '../support/sealedCase';
import {openCase} from '../pages/cases';
import {getVisibleText, openReport} from '../pages/report';
import {expect, test} from '../support/fixtures';

test('locks a sealed survey and offers only Correction', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await createSealedCase(api, organisation.surveyor);
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');

  await openReport(page, 1);

  await expect(getVisibleText(page, 'Editing is locked')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(
    page.getByRole('button', {name: /correct|edit|draft|delete|remove|take photo/i}),
  ).toHaveText(['Correction']);
});
