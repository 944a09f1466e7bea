import {readFile} from 'node:fs/promises';
import {openCase} from '../../pages/cases';
import {pressButton} from '../../pages/controls';
import {getHeading, openAudit, openReport, verifyChain} from '../../pages/report';
import {expect, test} from '../../support/fixtures';
import {createSealedCase, tamperWithNextPull} from '../../support/sealedCase';

test('reports a break at the version whose sealed text was changed', async ({
  page,
  device,
  api,
  organisation,
}) => {
  const {sealCorrection} = await createSealedCase(api, organisation.surveyor);
  await sealCorrection();
  await tamperWithNextPull(page);
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await openAudit(page);

  await verifyChain(page);

  await expect(getHeading(page, 'Break at version 1')).toBeVisible();
});

test('shares the PDF that the server renders', async ({page, device, api, organisation}) => {
  await createSealedCase(api, organisation.surveyor);
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await openReport(page, 1);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share report'),
  ]);

  expect(download.suggestedFilename()).toBe('survey-report-100023336956-v1.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a report with 150 photos mounts only the thumbnails near the viewport', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await createSealedCase(api, organisation.surveyor, {photoCount: 150});
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await openReport(page, 1);

  await pressButton(page, 'Go to Photos');

  await expect(getHeading(page, 'Photos')).toBeInViewport();
  expect(await page.getByRole('button', {name: /^Photo \d+ ·/}).count()).toBeLessThan(30);
});
