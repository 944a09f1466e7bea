import {createSealedCase} from '../support/sealedCase';
import {openCase} from '../pages/cases';
import {getHeading, openAudit, verifyChain} from '../pages/report';
import {expect, test} from '../support/fixtures';

test('shows "Intact" for two sealed versions, offline', async ({
  page,
  device,
  api,
  organisation,
}) => {
  const {sealCorrection} = await createSealedCase(api, organisation.surveyor);
  await sealCorrection();
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await device.setOffline(true);
  await openAudit(page);

  await verifyChain(page);

  await expect(getHeading(page, 'Intact')).toBeVisible();
  await expect(page.getByText('2 seals match their surveys')).toBeVisible();
  await expect(page.getByText('1 photo is not on this device to check')).toBeVisible();
});
