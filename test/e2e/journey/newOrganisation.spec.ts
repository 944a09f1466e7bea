import {randomUUID} from 'node:crypto';
import {openCase, reloadAndOpenCase} from '../pages/cases';
import {chooseCsvFile} from '../pages/importPage';
import {getVisibleText, waitUntilSealed} from '../pages/report';
import {completeMinimalSurvey, startSurvey} from '../pages/wizard';
import {expect, test} from '../support/consoleFixtures';

const PASSWORD = 'three unrelated words';
const STOCK_LINES = [
  'UPRN,Address,Postcode',
  '100023336956,14 Alder Road,HX1 2AB',
  '77089085,3 Mill Lane,HX5 0DE',
];

test('a new organisation goes from sign-up to a reviewed survey', async ({
  page,
  webConsole,
  openDevice,
}) => {
  test.slow();
  const orgCode = randomUUID();
  const device = await openDevice();
  const clickLink = (name: string) => page.getByRole('link', {name, exact: true}).first().click();

  await test.step('sign up', async () => {
    await webConsole.open('/sign-up');
    await page.getByLabel('Organisation name').fill('Calder Homes');
    await page.getByLabel('Organisation code').fill(orgCode);
    await page.getByLabel('Your name').fill('Alex Morgan');
    await page.getByLabel('Username').fill('alex');
    await page.getByLabel('Password').fill(PASSWORD);
    await webConsole.clickButton('Create organisation');
  });

  await test.step('import properties', async () => {
    await clickLink('Properties');
    await clickLink('Import properties');
    await chooseCsvFile(page, 'stock.csv', STOCK_LINES);
    await webConsole.clickButton('Import 2 properties');
    await expect(page.getByText('2 properties imported')).toBeVisible();
  });

  await test.step('create a surveyor', async () => {
    await clickLink('Users');
    await webConsole.clickButton('New user');
    await page.getByLabel('Full name').fill('Sam Patel');
    await page.getByLabel('Username', {exact: true}).fill('sam');
    await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
    await webConsole.clickButton('Create user');
    await webConsole.clickButton('Done');
  });

  await test.step('create and assign a case', async () => {
    await clickLink('Cases');
    await clickLink('New case');
    await page.getByLabel('Search the property register').fill('alder');
    await page.getByRole('button', {name: '14 Alder Road'}).click();
    await page.getByLabel('Assigned to').selectOption('Sam Patel');
    await webConsole.clickButton('Save case');
    await expect(page.getByText('Waiting for a survey in the app')).toBeVisible();
  });

  await test.step('survey it in the app', async () => {
    await device.signIn({orgCode, username: 'sam', password: PASSWORD});
    await openCase(device.page, '14 Alder Road');
    await startSurvey(device.page);
    await completeMinimalSurvey(device.page);
    await waitUntilSealed(device.page);
  });

  await test.step('review it in the console', async () => {
    await page.reload();
    await clickLink('Review survey');
    await expect(page.getByRole('region', {name: 'Readings'})).toContainText('12.0 °C');
    await expect(page.getByRole('region', {name: 'Photos'}).locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await webConsole.clickButton('Return');
    await page.getByLabel('What needs correcting').fill('Add a reading in the bathroom');
    await webConsole.clickButton('Save');
    await expect(page.getByRole('region', {name: 'Review'})).toContainText('Returned');
  });

  await test.step('verify its chain', async () => {
    await clickLink('Audit');
    await webConsole.clickButton('Verify chain');
    await expect(page.getByRole('region', {name: 'Evidence chain'})).toContainText(
      '1 photo matches its hash',
    );
  });

  await test.step('read the comment in the app', async () => {
    await reloadAndOpenCase(device.page, '14 Alder Road');
    await expect(getVisibleText(device.page, /Add a reading in the bathroom/)).toBeVisible();
  });
});
