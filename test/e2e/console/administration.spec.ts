import {expect, test} from '../support/consoleFixtures';

test('shows a lead no administration', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead, '/users');

  const links = page.getByRole('navigation', {name: 'Main'}).getByRole('link');
  await expect(links).toHaveText(['Overview', 'Cases', 'Properties']);
  await expect(page).toHaveTitle('Administrators only · Dewmark');
});

test.describe('the new user form', () => {
  test.beforeEach(async ({page, webConsole, organisation}) => {
    await webConsole.signIn(organisation.admin, '/users');
    await webConsole.clickButton('New user');
    await page.getByLabel('Full name').fill('Łucja Wójcik');
  });

  test('adds the user to the list', async ({page, webConsole}) => {
    await page.getByLabel('Username', {exact: true}).fill('lucja');

    await webConsole.clickButton('Create user');
    await webConsole.clickButton('Done');

    await expect(page.getByRole('row', {name: 'Łucja Wójcik'})).toContainText('Surveyor');
    await webConsole.expectAccessible();
  });

  test('focuses a field that the server refuses, with the reason', async ({page, webConsole}) => {
    const usernameField = page.getByLabel('Username', {exact: true});
    await usernameField.fill('lead');

    await webConsole.clickButton('Create user');

    await expect(usernameField).toHaveAccessibleDescription('That username is already in use');
    await expect(usernameField).toBeFocused();
  });

  test('asks before Escape discards what was typed', async ({page, webConsole}) => {
    await page.keyboard.press('Escape');
    await webConsole.clickButton('Keep editing');

    await expect(page.getByLabel('Full name')).toHaveValue('Łucja Wójcik');
  });

  test('returns the focus to its button when discarded', async ({page, webConsole}) => {
    await webConsole.clickButton('Cancel');
    await webConsole.clickButton('Discard');

    await expect(page.getByRole('button', {name: 'New user'})).toBeFocused();
  });
});

test('warns before disabling a user with unsynced work', async ({
  page,
  webConsole,
  organisation,
  api,
}) => {
  const {admin, surveyor} = organisation;
  const query = {queuedRecordCount: 1, queuedPhotoCount: 2};
  await api.createUserClient(surveyor).GET('/sync/pull', {params: {query}});
  await webConsole.signIn(admin, `/users/${surveyor.id}`);

  await webConsole.clickButton('Disable');
  await expect(page.getByRole('dialog')).toContainText('1 record and 2 photos not yet synced');
  await webConsole.clickButton('Disable anyway');

  await expect(page.getByRole('region', {name: 'Login'})).toContainText('Disabled');
  await webConsole.expectAccessible();
});

test('names the statutory figure before saving a longer period', async ({
  page,
  webConsole,
  organisation,
}) => {
  await webConsole.signIn(organisation.admin, '/settings/clocks');
  await page.getByLabel('Investigation', {exact: true}).fill('12');

  await webConsole.clickButton('Save changes');
  await expect(page.getByRole('dialog')).toContainText('allows 10 working days');
  await webConsole.clickButton('Allow later dates');

  await expect(page.getByText('Clock defaults saved', {exact: true})).toBeVisible();
  await webConsole.expectAccessible();
});

test('warns when the list of bank holidays runs out', async ({page, webConsole, organisation}) => {
  await page.clock.setFixedTime('2099-06-01T09:00:00Z');

  await webConsole.signIn(organisation.admin, '/settings/holidays');

  await expect(page.getByText('Your list of bank holidays ends on')).toBeVisible();
  await webConsole.expectAccessible();
});

test('keeps typed details when a save cannot reach the server', async ({
  page,
  context,
  webConsole,
  organisation,
}) => {
  await webConsole.signIn(organisation.admin, '/settings');
  await page.getByLabel('Duty phone').fill('07700 900999');
  await context.setOffline(true);

  await webConsole.clickButton('Save changes');

  await expect(page.getByRole('alert')).toContainText('Dewmark could not be reached');
  await expect(page.getByLabel('Duty phone')).toHaveValue('07700 900999');
  await webConsole.expectAccessible();
});
