import {buildJpegBytes} from '../../../support/builders';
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
import {chooseOption, fillFields, pressButton} from '../../pages/controls';
import {addFirstReading, startSurvey} from '../../pages/wizard';
import {VIEWPORTS} from '../../support/baseConfig';
import {expect, test} from '../../support/wizardFixtures';

test('syncs a marked-up camera photo and a library photo with their GPS results', async ({
  page,
  device,
  api,
  organisation,
}) => {
  const {id: caseId} = await api.createCase();
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await startSurvey(page);
  await addFirstReading(page, {photoCount: 0});

  await takePhoto(page);
  await chooseLibraryFile(page, {
    name: 'wall.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(buildJpegBytes()),
  });
  await confirmPhoto(page);
  await openPhoto(page, 1);
  await pressButton(page, 'Mark up');
  await drawShape(page, [0.1, 0.1], [0.9, 0.9]);
  await pressButton(page, 'Undo last shape');
  await chooseOption(page, 'Ellipse');
  await drawShape(page, [0.2, 0.3], [0.6, 0.8]);
  await fillFields(page, {Caption: 'Mould behind the wardrobe'});
  await pressButton(page, 'Save markup');

  await expect
    .poll(async () => (await api.getCase(caseId)).surveys[0]?.photos)
    .toMatchObject([
      {
        gpsVerified: true,
        caption: 'Mould behind the wardrobe',
        markup: [
          {
            type: 'ellipse',
            x1: expect.closeTo(0.2),
            y1: expect.closeTo(0.3),
            x2: expect.closeTo(0.6),
            y2: expect.closeTo(0.8),
          },
        ],
      },
      {gpsVerified: false, gpsFailureReason: 'fromLibrary', accuracyM: 8},
    ]);
});

test('keeps a photo under review when the window changes layout', async ({wizardPage: page}) => {
  await addFirstReading(page, {photoCount: 0});
  await openCamera(page);
  await pressShutter(page);

  await page.setViewportSize(VIEWPORTS.phone);
  await confirmPhoto(page);

  await expect(page.getByRole('button', {name: 'Photo 1 · GPS verified'})).toBeVisible();
});
