import {openCamera} from '../../pages/camera';
import {openCase} from '../../pages/cases';
import {pressButton} from '../../pages/controls';
import {getHeading} from '../../pages/report';
import {addFirstReading, startSurvey} from '../../pages/wizard';
import {test} from '../../support/fixtures';
import {createSealedCase} from '../../support/sealedCase';
import {failStatements} from './failStatements';

test('unreadable report', async ({api, device, organisation, page, saveScreenshot}) => {
  await createSealedCase(api, organisation.surveyor);
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  const versionChip = page.getByText('v1', {exact: true});
  await versionChip.waitFor();
  await failStatements(page, 'SELECT');

  await versionChip.click();
  await getHeading(page, 'This survey could not be opened').waitFor();
  await saveScreenshot('report-load-error');
});

test.describe('in a draft', () => {
  test.beforeEach(async ({api, device, organisation, page}) => {
    await api.createCase();
    await device.signIn(organisation.surveyor);
    await openCase(page, '14 Alder Road');
    await device.setOffline(true);
    await startSurvey(page);
  });

  test('unreadable draft', async ({page, saveScreenshot}) => {
    await pressButton(page, 'Close');
    await page.getByRole('button', {name: 'Continue survey', exact: true}).waitFor();
    await failStatements(page, 'SELECT');

    await pressButton(page, 'Continue survey');
    await getHeading(page, 'This survey could not be opened').waitFor();
    await saveScreenshot('survey-load-error');
  });

  test('camera failure and render error', async ({page, saveScreenshot}) => {
    await addFirstReading(page, {photoCount: 0});
    await page.evaluate(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await openCamera(page);
    await page.getByText('The camera is not available').waitFor();
    await saveScreenshot('capture-failed');

    await page.evaluate(() => {
      HTMLCanvasElement.prototype.getContext = () => {
        throw new Error('Simulated render error');
      };
    });
    await pressButton(page, 'Try again');
    await getHeading(page, 'Something went wrong').waitFor();
    await saveScreenshot('error-boundary');
  });
});
