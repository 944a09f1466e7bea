import {openPhoto} from '../../pages/camera';
import {openCase} from '../../pages/cases';
import {getHeading, openReport} from '../../pages/report';
import {pressButton} from '../../pages/wizard';
import {expect, test} from '../../support/fixtures';
import {createSealedCase} from '../audit/sealedCase';

test.beforeEach(async ({page, device, api, organisation}) => {
  await createSealedCase(api, organisation.surveyor, {photoCount: 2});
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
});

test('downloads a photo from another device when the connection returns', async ({
  page,
  device,
}) => {
  await device.setOffline(true);
  await openReport(page, 1);
  await pressButton(page, 'Go to Readings');
  await openPhoto(page, 1);
  await expect(getHeading(page, 'The original is not on this device')).toBeVisible();

  await device.setOffline(false);

  await expect(page.getByTestId('original-photo')).toBeVisible();
});

test('a swipe shows the next photo and a double tap zooms it', async ({page}) => {
  await openReport(page, 1);
  await pressButton(page, 'Go to Readings');
  await openPhoto(page, 1);
  const surface = page.getByTestId('zoom-surface');

  await surface.dragTo(surface, {
    sourcePosition: {x: 600, y: 300},
    targetPosition: {x: 200, y: 300},
    steps: 5,
  });
  await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Zoom out'})).toBeDisabled();
  await surface.dblclick();

  await expect(page.getByRole('button', {name: 'Zoom out'})).toBeEnabled();
});
