import {getCaseHeading, getCaseRow, openCase} from '../../pages/cases';
import {VIEWPORTS} from '../../support/baseConfig';
import {expect, test} from '../../support/fixtures';

test('the opened case stays in view when the tablet rotates either way', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await api.createCase({address: '1 Weir Court', emergency: true});
  await api.createCase({address: '3 Fuller Street'});
  await device.signIn(organisation.surveyor);
  await openCase(page, '3 Fuller Street');

  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await expect(page.getByRole('button', {name: 'Go back'})).toBeVisible();
  await expect(getCaseHeading(page, '3 Fuller Street')).toBeVisible();

  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(getCaseRow(page, '1 Weir Court')).toBeVisible();
  await expect(getCaseHeading(page, '3 Fuller Street')).toBeVisible();

  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await page.getByRole('button', {name: 'Go back'}).click();
  await openCase(page, '1 Weir Court');
});
