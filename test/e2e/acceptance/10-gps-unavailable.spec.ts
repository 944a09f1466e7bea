import {takePhoto} from '../pages/camera';
import {openCase} from '../pages/cases';
import {addFirstReading, startSurvey} from '../pages/wizard';
import {expect, test} from '../support/fixtures';

test('saves a photo as "GPS not verified" without the location permission', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await api.createCase();
  await device.setPermission('location', 'denied');
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await startSurvey(page);
  await addFirstReading(page, {photoCount: 0});

  await takePhoto(page);

  await expect(page.getByRole('button', {name: /^Photo 1 ·/})).toHaveText('GPS not verified');
});
