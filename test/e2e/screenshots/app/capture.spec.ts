import {
  chooseLibraryFile,
  confirmPhoto,
  drawShape,
  openCamera,
  openPhoto,
  pressShutter,
  takePhoto,
} from '../../pages/camera';
import {openCase} from '../../pages/cases';
import {
  addFirstReading,
  chooseOption,
  fillFields,
  pressButton,
  startSurvey,
} from '../../pages/wizard';
import {expect, test} from '../../support/fixtures';

test.beforeEach(async ({page, device, api, organisation}) => {
  await api.createCase();
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
});

test('camera, viewer and markup', async ({page, device, saveScreenshot}) => {
  await startSurvey(page);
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

test('photo in an unsaved form', async ({page, saveScreenshot}) => {
  await pressButton(page, /no access/i);
  await takePhoto(page);
  await page.getByRole('button', {name: 'Remove photo'}).scrollIntoViewIfNeeded();
  await saveScreenshot('capture-pending-field');
});
