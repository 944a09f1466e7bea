import {expect} from '../support/consoleFixtures';
import {test} from './integrationFixtures';

test('an API key works until it is revoked', async ({page, request, webConsole, organisation}) => {
  await webConsole.signIn(organisation.admin, '/integrations');
  await webConsole.clickButton('New API key');
  await page.getByLabel('Name').fill('Housing system');
  await page.getByLabel('Read cases').check();
  await webConsole.clickButton('Create key');
  const key = await page.getByRole('dialog').locator('code').innerText();
  const readFeed = () => request.get('/feeds/cases', {headers: {Authorization: `Bearer ${key}`}});
  await webConsole.clickButton('Done');
  expect((await readFeed()).status()).toBe(200);

  await webConsole.clickButton('Revoke');
  await webConsole.clickButton('Revoke key');

  await expect(page.getByRole('row', {name: 'Housing system'})).toContainText('Revoked');
  expect((await readFeed()).status()).toBe(401);
});

test('a failed test event can be sent again', async ({
  page,
  webConsole,
  organisation,
  receiver,
}) => {
  receiver.status = 503;
  await webConsole.signIn(organisation.admin, '/integrations/webhooks');
  await webConsole.clickButton('Add endpoint');
  await page.getByLabel('Address').fill(receiver.url);
  await webConsole.clickButton('Save');
  await webConsole.clickButton('Done');
  await webConsole.clickButton('Send a test');
  await expect(page.getByRole('row', {name: 'Test event'})).toContainText('HTTP 503');
  receiver.status = 204;

  await webConsole.clickButton('Details');
  await webConsole.clickButton('Send again');

  await expect(page.getByRole('dialog')).toContainText('Delivered');
  await webConsole.expectAccessible();
});

test('the API reference loads from the server alone', async ({page, server}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto('/docs');
  await page.getByText('Page through full sealed surveys').waitFor();

  expect([...origins]).toEqual([server.baseUrl]);
});
