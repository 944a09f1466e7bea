import type {Locator, Page} from '@playwright/test';
import {openPhoto} from '../../pages/camera';
import {openCase} from '../../pages/cases';
import {pressButton} from '../../pages/controls';
import {getHeading, openReport} from '../../pages/report';
import {expect, test} from '../../support/fixtures';
import {createSealedCase} from '../../support/sealedCase';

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

async function openZoomSurface(page: Page): Promise<Locator> {
  await openReport(page, 1);
  await pressButton(page, 'Go to Readings');
  await openPhoto(page, 1);
  return page.getByTestId('zoom-surface');
}

test('a swipe shows the next photo', async ({page}) => {
  const surface = await openZoomSurface(page);

  await surface.dragTo(surface, {
    sourcePosition: {x: 600, y: 300},
    targetPosition: {x: 200, y: 300},
    steps: 5,
  });
  await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
});

test('a double tap zooms the photo', async ({page}) => {
  const surface = await openZoomSurface(page);
  await surface.dblclick();

  await expect(page.getByRole('button', {name: 'Zoom out'})).toBeEnabled();
});
