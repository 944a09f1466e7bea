import {createSealedCase} from '../support/sealedCase';
import {openCase} from '../pages/cases';
import {
  getHeading,
  getVisibleText,
  openAudit,
  openReport,
  startCorrection,
  waitUntilSealed,
} from '../pages/report';
import {finaliseSurvey} from '../pages/wizard';
import {expect, test} from '../support/fixtures';

test('shows the parent and reason of a sealed correction, and both versions in Audit', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await createSealedCase(api, organisation.surveyor);
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await openReport(page, 1);

  await startCorrection(page, 'Bedroom re-measured');
  await finaliseSurvey(page);
  await waitUntilSealed(page);

  await expect(getHeading(page, 'Version 2')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Corrects version 1'})).toBeVisible();
  await expect(getVisibleText(page, 'Reason: Bedroom re-measured')).toBeVisible();
  await openAudit(page);
  await expect(getHeading(page, 'Version 2 sealed')).toBeVisible();
  await expect(getHeading(page, 'Version 1 sealed')).toBeVisible();
});
