import {test} from '../../console/integrationFixtures';
import {getResponseData} from '../../support/api';
import {VIEWPORTS} from '../../support/baseConfig';

const LONG_NAME = 'Northern Repairs Partnership scheduling and contractor management system';

test.slow();

test('API keys', async ({page, request, server, api, webConsole, organisation}) => {
  await webConsole.signIn(organisation.admin, '/integrations');
  await page.getByText('No API keys yet').waitFor();
  await webConsole.capture('api-keys-empty');

  const client = api.createUserClient(organisation.admin);
  const {id, key} = await getResponseData(
    client.POST('/api-keys', {body: {name: LONG_NAME, scopes: ['surveys:read']}}),
  );
  await request.get(`${server.baseUrl}/feeds/surveys`, {headers: {Authorization: `Bearer ${key}`}});
  await client.DELETE('/api-keys/{id}', {params: {path: {id}}});
  await webConsole.clickButton('New API key');
  await page.getByLabel('Name').fill('Housing system');
  await page.getByLabel('Change cases').check();
  await page.getByLabel('Read sealed surveys').check();
  await webConsole.clickButton('Create key');
  await page.getByText('must also be allowed').waitFor();
  await webConsole.capture('api-keys-new');

  await page.getByLabel('Read cases').check();
  await webConsole.clickButton('Create key');
  await page.getByText('API key created').waitFor();
  await webConsole.capture('api-keys-created');
  await webConsole.clickButton('Done');
  await webConsole.capture('api-keys-list');
});

test('webhook endpoint', async ({page, webConsole, organisation, receiver}) => {
  await webConsole.signIn(organisation.admin, '/integrations/webhooks');
  await page.getByText('Webhooks are off').waitFor();
  await webConsole.capture('webhooks-off');

  await webConsole.clickButton('Add endpoint');
  await page.getByLabel('Address').fill(receiver.url);
  await webConsole.capture('webhooks-address');
  await webConsole.clickButton('Save');
  await webConsole.clickButton('Done');

  await webConsole.clickButton('More actions');
  await page.getByRole('menuitem', {name: 'Rotate secret'}).click();
  await page.getByRole('dialog').waitFor();
  await webConsole.capture('webhooks-rotate');
  await webConsole.clickButton('Rotate secret');
  await page.getByText('Your new signing secret').waitFor();
  await webConsole.capture('webhooks-secret');
});

test('webhook deliveries', async ({page, api, webConsole, organisation, receiver}) => {
  const client = api.createUserClient(organisation.admin);
  await client.PUT('/webhook', {body: {url: receiver.url}});
  await api.createCase({externalRef: 'HS-20417', emergency: true});
  await webConsole.signIn(organisation.admin, '/integrations/webhooks');
  await page.getByRole('row', {name: 'Emergency raised'}).getByText('Delivered').waitFor();
  receiver.status = 503;
  await api.createCase();
  await client.POST('/webhook/test');
  const retryingRow = page.getByRole('row', {name: 'Retrying'}).first();
  await retryingRow.waitFor();
  await webConsole.capture('webhooks-deliveries');

  await retryingRow.getByRole('button', {name: 'Details'}).click();
  await webConsole.capture('webhooks-delivery');
});

test('HACT and EDI', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.admin, '/integrations/hact');
  await page.getByLabel('Safety work class').selectOption('20');
  await webConsole.capture('exchange-hact');
  await webConsole.clickButton('Save changes');
  await page.getByText('HACT codes saved', {exact: true}).waitFor();

  await page.getByRole('link', {name: 'EDI'}).click();
  await page.getByLabel('Sender ID').fill('MILLBECK+HOMES');
  await webConsole.clickButton('Save changes');
  await page.getByText('Use 1 to 35').waitFor();
  await webConsole.capture('exchange-edi');
});

test('API reference', async ({page, server, saveScreenshot}) => {
  await page.goto(`${server.baseUrl}/docs`);
  await page.getByText('/auth/login').click();
  for (const name of ['desktop', 'phone'] as const) {
    await page.setViewportSize(VIEWPORTS[name]);
    await saveScreenshot(`api-reference-${name}`);
  }
});
