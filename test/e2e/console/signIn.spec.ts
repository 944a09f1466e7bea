import {randomUUID} from 'node:crypto';
import {expect, test} from '../support/consoleFixtures';
import {getSeededAccount} from '../support/seededAccounts';

test('signs up an organisation and shows its first-run checklist', async ({page, webConsole}) => {
  await webConsole.open('/sign-up');
  await page.getByLabel('Organisation name').fill('Tai Cwm Tŷ');
  await page.getByLabel('Organisation code').fill(randomUUID());
  await page.getByLabel('Your name').fill('Siân Wyn');
  await page.getByLabel('Username').fill('sian');
  await page.getByLabel('Password').fill('three unrelated words');
  await webConsole.expectAccessible();

  await webConsole.clickButton('Create organisation');

  await expect(page.getByRole('region', {name: 'Get started'})).toContainText('0 of 4 steps done');
});

test('returns to the requested page after signing in', async ({page, webConsole, organisation}) => {
  await webConsole.open('/settings/log');

  await webConsole.submitSignIn(organisation.admin);

  await expect(page.getByText('Created a login for Sam Okafor')).toBeVisible();
  await webConsole.expectAccessible();
});

test('tells a surveyor to use the app', async ({page, webConsole, organisation}) => {
  await webConsole.open('/sign-in');

  await webConsole.submitSignIn(organisation.surveyor);

  await expect(page.getByRole('alert')).toContainText('Surveyors use the Dewmark app');
  await webConsole.expectAccessible();
});

test('signs in through the identity provider', async ({page, webConsole}) => {
  const {orgCode, username} = getSeededAccount('admin');
  await webConsole.open('/settings/sso');
  await page.getByLabel('Organisation code').fill(orgCode);

  await webConsole.clickButton('Use single sign-on');
  await page.getByRole('link', {name: username}).click();

  await expect(page.getByText('Single sign-on is on')).toBeVisible();
  await webConsole.expectAccessible();
});

test('refuses a single sign-on callback with another state', async ({page, webConsole}) => {
  await webConsole.open('/sign-in');
  await page.getByLabel('Organisation code').fill(getSeededAccount('admin').orgCode);
  await webConsole.clickButton('Use single sign-on');
  await page.getByText('Choose an account').waitFor();

  await webConsole.open('/sso?code=another-code&state=another-state');

  await expect(page.getByRole('alert')).toContainText('not started in this browser tab');
});

test('accepts the changed password after signing out', async ({page, webConsole, organisation}) => {
  const {admin} = organisation;
  await webConsole.signIn(admin);
  await webConsole.clickButton('Account');
  await page.getByRole('menuitem', {name: 'Change password'}).click();
  await page.getByLabel('Current password').fill(admin.password);
  await page.getByLabel('New password').fill('three unrelated words');
  await webConsole.clickButton('Change password');

  await webConsole.clickButton('Account');
  await page.getByRole('menuitem', {name: 'Sign out'}).click();
  await webConsole.submitSignIn({...admin, password: 'three unrelated words'});

  await expect(page.getByRole('navigation', {name: 'Main'})).toBeVisible();
});

test('keeps a form’s values when the session ends', async ({
  page,
  context,
  webConsole,
  organisation,
}) => {
  await webConsole.signIn(organisation.admin, '/users');
  await webConsole.clickButton('New user');
  await page.getByLabel('Full name').fill('Łucja Wójcik');
  await page.getByLabel('Username', {exact: true}).fill('lucja');
  await context.clearCookies();

  await webConsole.clickButton('Create user');
  const dialog = page.getByRole('dialog', {name: 'Sign in again'});
  await dialog.getByLabel('Password').fill(organisation.admin.password);
  await webConsole.clickButton('Sign in');
  await webConsole.clickButton('Create user');

  await expect(page.getByRole('dialog', {name: 'User created'})).toContainText('Łucja Wójcik');
});
