import {getCaseRow} from '../../pages/cases';
import {pressButton} from '../../pages/controls';
import {getHeading} from '../../pages/report';
import {test} from '../../support/fixtures';
import {failStatements} from './failStatements';

test('failed reads and a lost key', async ({api, device, organisation, page, saveScreenshot}) => {
  await api.createCase();
  await device.signIn(organisation.surveyor);
  await getCaseRow(page, '14 Alder Road').waitFor();
  await failStatements(page, 'SELECT');

  await page.getByRole('searchbox').fill('Alder');
  await getHeading(page, 'Your cases could not be loaded').waitFor();
  await saveScreenshot('cases-load-error');

  await device.openTab('Map');
  await getHeading(page, 'Cases could not be loaded').waitFor();
  await saveScreenshot('map-load-error');

  await device.openTab('Sync');
  await getHeading(page, 'Storage could not be measured').scrollIntoViewIfNeeded();
  await saveScreenshot('sync-load-error');

  await device.pressReminder(crypto.randomUUID());
  await getHeading(page, 'This case could not be opened').waitFor();
  await saveScreenshot('case-detail-load-error');

  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('dewmark.secret.dewmark-'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await device.restart();
  await page.getByText('Dewmark cannot open its storage').waitFor();
  await saveScreenshot('storage-recovery');

  await pressButton(page, 'Erase and start again');
  await saveScreenshot('storage-recovery-erase');
});
