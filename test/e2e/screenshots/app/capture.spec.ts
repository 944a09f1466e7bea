import {
  chooseLibraryFile,
  confirmPhoto,
  drawShape,
  openCamera,
  openPhoto,
  pressShutter,
} from '../../pages/camera';
import {chooseOption, fillFields, pressButton} from '../../pages/controls';
import {addFirstReading} from '../../pages/wizard';
import {expect, test} from '../../support/wizardFixtures';

test('camera, viewer and markup', async ({wizardPage: page, device, saveScreenshot}) => {
  await addFirstReading(page, {photoCount: 0});
  await openCamera(page);
  await page.getByRole('switch', {name: 'Torch'}).click();
  await saveScreenshot('capture-camera');
  await pressShutter(page);
  await saveScreenshot('capture-review');
  await confirmPhoto(page);

  await device.setPermission('location', 'denied');
  await device.setFreeSpaceMb(150);
  await openCamera(page);
  await expect(page.getByText('Storage is nearly full')).toBeVisible();
  await saveScreenshot('capture-warnings');
  await pressShutter(page);
  await confirmPhoto(page);

  await device.setPermission('camera', 'denied');
  await openCamera(page);
  await expect(page.getByText('Enable camera in settings')).toBeVisible();
  await saveScreenshot('capture-denied');
  await pressButton(page, 'Close camera');

  await openPhoto(page, 1);
  await pressButton(page, 'Mark up');
  await drawShape(page, [0.15, 0.8], [0.4, 0.55]);
  await chooseOption(page, 'Ellipse');
  await drawShape(page, [0.4, 0.1], [0.9, 0.6]);
  await fillFields(page, {Caption: 'Mould spreading from the corner'});
  await saveScreenshot('capture-markup');
  await pressButton(page, 'Save markup');
  await saveScreenshot('capture-viewer');
  await pressButton(page, 'Close photo');

  await chooseLibraryFile(page, {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('notes'),
  });
  await page.getByText(/^That file could not be used/).scrollIntoViewIfNeeded();
  await saveScreenshot('capture-field');
});
