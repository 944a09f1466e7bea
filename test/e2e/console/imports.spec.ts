import {chooseCsvFile} from '../pages/importPage';
import {expect, test} from '../support/consoleFixtures';

const STOCK_LINES = [
  'UPRN,Address,Postcode',
  '100023336956,14 Alder Road,HX1 2AB',
  '77089085,3 Café Row,HX5 0DE',
];

test.describe('property import', () => {
  test.beforeEach(({webConsole, organisation}) =>
    webConsole.signIn(organisation.lead, '/properties/import'),
  );

  test('imported properties can be found in the register', async ({page, webConsole}) => {
    await chooseCsvFile(page, 'stock.csv', STOCK_LINES);
    await webConsole.clickButton('Import 2 properties');
    await page.getByRole('link', {name: 'View properties'}).click();

    await page.getByRole('searchbox').fill('hx50de');

    await expect(page.getByText('1 property found')).toBeVisible();
    await expect(page.getByRole('table')).toContainText('3 Café Row');
    await webConsole.expectAccessible();
  });

  test('a corrected column and encoding are used by the import', async ({page, webConsole}) => {
    await chooseCsvFile(page, 'stock.csv', ['Asset key,Address', '77089085,3 Café Row'], 'latin1');

    await page.getByLabel('Read Asset key as').selectOption('UPRN');
    await page.getByLabel('Text encoding').selectOption('windows-1252');
    await expect(page.getByRole('table')).toContainText('3 Café Row');
    await webConsole.expectAccessible();
    await webConsole.clickButton('Import 1 property');

    await expect(page.getByText('1 property imported')).toBeVisible();
  });

  test('the download of rejected rows can be imported in turn', async ({page, webConsole}) => {
    await chooseCsvFile(page, 'stock.csv', [...STOCK_LINES, 'A00340,1 Mill Lane,HX1 1AA']);
    await webConsole.clickButton('Import 2 properties');
    await expect(page.getByText('2 properties imported')).toBeVisible();
    const download = page.waitForEvent('download');
    await webConsole.clickButton('Download rejected rows');
    const downloadPath = await (await download).path();

    await webConsole.clickButton('Import another file');
    await page.getByLabel('Spreadsheet').setInputFiles(downloadPath);

    await expect(page.getByText('Row 2 UPRN is “A00340”')).toBeVisible();
  });

  test('a dropped file is previewed', async ({page}) => {
    const dataTransfer = await page.evaluateHandle(text => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text], 'stock.csv'));
      return transfer;
    }, STOCK_LINES.join('\n'));

    await page.getByText('Drop your spreadsheet here').dispatchEvent('drop', {dataTransfer});

    await expect(page.getByRole('button', {name: 'Import 2 properties'})).toBeEnabled();
  });

  test('an unfilled template is refused with the cause', async ({page, webConsole}) => {
    const download = page.waitForEvent('download');
    await webConsole.clickButton('Download template');

    await page.getByLabel('Spreadsheet').setInputFiles(await (await download).path());

    await expect(page.getByText('This file has headings but no rows below them')).toBeVisible();
  });
});

test('cases with US dates import once the date order is chosen', async ({
  page,
  webConsole,
  organisation,
}) => {
  await webConsole.signIn(organisation.lead, '/cases/import');
  await chooseCsvFile(page, 'cases.csv', [
    'Reference,UPRN,Address,Date reported',
    'DM-1,77089085,3 Café Row,12/01/2025',
    'DM-2,77089086,5 Café Row,12/15/2025',
  ]);
  await expect(page.getByRole('heading', {name: '2 rejected rows'})).toBeVisible();

  await page.getByLabel('Date order').selectOption('US: month first');
  await expect(page.getByRole('table')).toContainText('1 Dec 2025');
  await webConsole.clickButton('Import 2 cases');

  await expect(page.getByText('2 cases imported')).toBeVisible();
});
