import {chooseCsvFile} from '../../pages/importPage';
import {test} from '../../support/consoleFixtures';
import {getSeededAccount} from '../../support/seededAccounts';

const STOCK_LINES = [
  'Millbeck Homes stock list',
  '',
  'Asset ref,UPRN,Address 1,Address 2,Town,Postcode,Easting,Northing,Tenure',
  'MH-0412,999000120945,14 Alder Road,,Millbeck,MB4 2QT,409120,425310,Social rent',
  'MH-0413,999000418207,"Flat 16, The Old Co-operative Wholesale Society Building",Upper Saint Bartholomew’s Crescent,Millbeck,MB1 7LR,409870,424980,Social rent',
  'MH-0414,999000377514,82 Tenter Lane,Holme End,Millbeck,MB3 9AD,,,Affordable rent',
  'MH-0415,9.99E+11,3 Fuller Street,,Millbeck,MB2 1EF,408660,425720,Social rent',
  'MH-0416,,5 Fuller Street,,Millbeck,MB2 1EF,408670,425725,Social rent',
  'MH-0417,999000265331,Tŷ Glyndŵr,Dyehouse Fold,Millbeck,MB2 4GH,408400,425100,Social rent',
  'MH-0418,999000120945,14 Alder Road,,Millbeck,MB4 2QT,409120,425310,Social rent',
];

const CASE_LINES = [
  'Case ref,UPRN,Address,Date reported,Hazards,Emergency,Surveyor,Investigation date,Outcome,Summary sent',
  'DM-1041,999000120945,14 Alder Road,01/12/2025 09:15,Damp and mould,No,surveyor,08/12/2025,Significant hazard,10/12/2025',
  'DM-1042,999000418207,"Flat 6, Weir Court",04/12/2025 19:30,Electrical,Yes,,,,',
  'DM-1043,999000377514,82 Tenter Lane,05/12/2025,Excess cold,No,Pat Doyle,,,',
];

test.slow();

test('property list', async ({page, webConsole}) => {
  await webConsole.signIn(getSeededAccount('lead'), '/properties');
  await page.getByText('Pinned').first().waitFor();
  await webConsole.capture('properties');
  await page.getByRole('searchbox').fill('Buckingham Palace');
  await page.getByText('No properties match').first().waitFor();
  await webConsole.capture('properties-no-match');
  await page.route('**/properties?*', route => route.abort());
  await page.getByRole('searchbox').fill('Alder');
  await page.getByText('This could not be loaded').first().waitFor();
  await webConsole.capture('properties-error');
});

test('property import', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead, '/properties');
  await page.getByText('No properties yet').first().waitFor();
  await webConsole.capture('properties-empty');
  await page.getByRole('link', {name: 'Import properties'}).click();
  await page.getByText('Drop your spreadsheet here').first().waitFor();
  await webConsole.capture('import-properties');
  await chooseCsvFile(page, 'Stock list January.csv', STOCK_LINES);
  await page.getByText('First rows').first().waitFor();
  await webConsole.capture('import-properties-check');
  await webConsole.clickButton('Import 4 properties');
  await page.getByText('4 properties imported').first().waitFor();
  await webConsole.capture('import-properties-result');
});

test('import problems and progress', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead, '/properties/import');
  await chooseCsvFile(page, 'stock.csv', ['UPRN,Address', '1,"14 Alder Road']);
  await page.getByText('could not be read').first().waitFor();
  await webConsole.capture('import-unreadable');
  await webConsole.clickButton('Choose another file');
  await chooseCsvFile(page, 'stock.csv', ['Asset key,Location', '999000120945,14 Alder Road']);
  await page.getByText('Check the columns').first().waitFor();
  await webConsole.capture('import-unknown-columns');

  await webConsole.clickButton('Change file');
  await chooseCsvFile(page, 'stock.csv', STOCK_LINES);
  await page.route('**/properties/imports', route => route.abort());
  await webConsole.clickButton('Import 4 properties');
  await page.getByText('The import did not finish').waitFor();
  await page.getByText('First rows').first().waitFor();
  await webConsole.capture('import-interrupted');

  await page.route('**/imports/progress', route =>
    route.fulfill({json: {savedCount: 14_000, totalCount: 23_418}}),
  );
  await page.route('**/properties/imports', () => undefined);
  await webConsole.clickButton('Import 4 properties');
  await page.getByText('Saved 14,000').first().waitFor();
  await webConsole.capture('import-progress');
});

test('case import', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead, '/cases/import');
  await page.getByText('Drop your spreadsheet here').first().waitFor();
  await webConsole.capture('import-cases');
  await chooseCsvFile(page, 'Damp and mould tracker.csv', CASE_LINES);
  await page.getByText('First rows').first().waitFor();
  await webConsole.capture('import-cases-check');
});
