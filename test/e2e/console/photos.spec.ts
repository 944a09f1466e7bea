import type {Locator} from '@playwright/test';
import {createOrientedJpeg, EXIF_ORIENTATIONS} from '../../../server/test/support/orientedPhotos';
import {uploadPhoto} from '../../../src/services/api/endpoints/photos.api';
import {buildPhoto} from '../../support/builders';
import {expect, test} from '../support/consoleFixtures';

/** Returns whether the browser draws `image` red at the top left and blue at the top right. */
function isUpright(image: Locator): Promise<boolean> {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const context = new OffscreenCanvas(2, 2).getContext('2d')!;
    context.drawImage(element, 0, 0, 2, 2);
    const [leftRed = 0] = context.getImageData(0, 0, 1, 1).data;
    const [, , rightBlue = 0] = context.getImageData(1, 0, 1, 1).data;
    return leftRed > 200 && rightBlue > 200;
  });
}

test('photos of every EXIF orientation are upright', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {id: caseId, reportedAt} = await api.createCase();
  for (const orientation of EXIF_ORIENTATIONS) {
    const bytes = new Uint8Array(await createOrientedJpeg(orientation));
    const photo = {...buildPhoto(bytes), caption: `Orientation ${orientation}`};
    await uploadPhoto(api.createUserClient(organisation.lead), {...photo, caseId, bytes});
    await api.recordEvent(caseId, {type: 'accessAttempted', occurredAt: reportedAt, photo});
  }

  await webConsole.signIn(organisation.lead, `/cases/${caseId}/audit`);

  for (const orientation of EXIF_ORIENTATIONS) {
    const thumbnail = page.getByRole('button').getByAltText(`Orientation ${orientation}`);
    await thumbnail.click();
    const original = page.getByRole('dialog').getByRole('img');
    expect(await isUpright(original), `original ${orientation}`).toBe(true);
    await page.keyboard.press('Escape');
    expect(await isUpright(thumbnail), `thumbnail ${orientation}`).toBe(true);
  }
});
