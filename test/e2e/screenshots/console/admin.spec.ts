import {ENGLAND_AND_WALES_BANK_HOLIDAYS} from '@dewmark/domain';
import {test as consoleTest} from '../../support/consoleFixtures';
import {getSeededAccount} from '../../support/seededAccounts';

const LONG_NAME = 'Małgorzata Featherstonehaugh-Cholmondeley of the Northern Repairs Partnership';

const test = consoleTest.extend<{captureState(name: string, visibleText: string): Promise<void>}>({
  captureState: ({page, webConsole}, provide) =>
    provide(async (name, visibleText) => {
      await page.getByText(visibleText).filter({visible: true}).first().waitFor();
      await webConsole.capture(name);
    }),
});

test.slow();

test('sign-in', async ({webConsole, captureState}) => {
  await webConsole.open('/sign-in');
  await captureState('sign-in', 'Use single sign-on');
  await webConsole.submitSignIn(getSeededAccount('surveyor'));
  await captureState('sign-in-surveyor', 'Surveyors use the Dewmark app');
  await webConsole.open('/sso');
  await captureState('sso-failure', 'You are not signed in');
});

test('sign-up', async ({page, webConsole, captureState}) => {
  await page.route('**/signup-options', route =>
    route.fulfill({json: {isSignupCodeRequired: true}}),
  );
  await webConsole.open('/sign-up');
  await captureState('sign-up', 'Sign-up code');
  await webConsole.clickButton('Create organisation');
  await captureState('sign-up-errors', 'Choose a password');
});

test('account', async ({page, webConsole, captureState}) => {
  await webConsole.signIn(getSeededAccount('lead'), '/users');
  await captureState('administrators-only', 'Administrators only');
  await webConsole.open('/unknown');
  await webConsole.clickButton('Account');
  await captureState('not-found-and-account-menu', 'Sign out');
  await page.getByRole('menuitem', {name: 'Change password'}).click();
  await captureState('change-password', 'Current password');
});

test('ended session', async ({page, context, webConsole, captureState}) => {
  await webConsole.signIn(getSeededAccount('lead'), '/properties');
  await webConsole.clickButton('Mark as seen');
  await page.getByRole('table').waitFor();
  await context.clearCookies();
  await webConsole.clickButton('No map pin');
  await captureState('session-ended', 'Sign in again');
});

test('user list', async ({page, webConsole, organisation, api, captureState}) => {
  const {admin, surveyor, secondSurveyor} = organisation;
  const query = {queuedRecordCount: 1, queuedPhotoCount: 12};
  await api.createUserClient(surveyor).GET('/sync/pull', {params: {query}});
  await api.disableUser(secondSurveyor);
  await webConsole.signIn(admin, '/users');
  await webConsole.clickButton('New user');
  await page.getByLabel('Full name').fill(LONG_NAME);
  await page.getByLabel('Username', {exact: true}).fill('malgorzata');
  await captureState('user-new', 'Full name');
  await webConsole.clickButton('Create user');
  await captureState('user-created', 'User created');
  await webConsole.clickButton('Done');
  await captureState('users', LONG_NAME);
  await page.getByRole('searchbox').fill('nobody');
  await captureState('users-no-match', 'No users match');
});

test('user list states', async ({page, webConsole, captureState}) => {
  await page.route('**/users?*', () => undefined);
  await webConsole.signIn(getSeededAccount('admin'), '/users');
  await captureState('users-loading', 'New user');
  await page.route('**/users?*', route => route.abort());
  await page.reload();
  await captureState('users-error', 'Try again');
});

test('user', async ({webConsole, organisation, api, captureState}) => {
  const {admin, surveyor} = organisation;
  const query = {queuedRecordCount: 1, queuedPhotoCount: 12};
  await api.createUserClient(surveyor).GET('/sync/pull', {params: {query}});
  await webConsole.signIn(admin, `/users/${surveyor.id}`);
  await captureState('user', 'Devices');
  for (const action of ['Edit', 'Reset password', 'Disable', 'Sign out']) {
    await webConsole.clickButton(action);
    await captureState(`user-${action.toLowerCase().replace(' ', '-')}`, 'Cancel');
    await webConsole.clickButton('Cancel');
  }
});

test('disabled user', async ({webConsole, organisation, api, captureState}) => {
  await api.disableUser(organisation.lead);
  await webConsole.signIn(organisation.admin, `/users/${organisation.lead.id}`);
  await webConsole.clickButton('Sign out everywhere');
  await webConsole.clickButton('Sign out');
  await captureState('user-no-devices', 'Not signed in anywhere');
  await webConsole.clickButton('Enable');
  await captureState('user-enable', 'Cancel');
});

test('organisation and single sign-on', async ({page, webConsole, captureState}) => {
  await webConsole.signIn(getSeededAccount('admin'), '/settings');
  await captureState('settings', 'Duty phone');
  await page.getByLabel('Duty phone').clear();
  await page.getByRole('link', {name: 'Single sign-on'}).click();
  await captureState('settings-discard', 'Discard your changes?');
  await webConsole.clickButton('Discard');
  await captureState('settings-sso', 'Single sign-on is on');
  await webConsole.clickButton('Turn off');
  await captureState('settings-sso-turn-off', 'Nobody is signed out');
});

test('clocks and change log', async ({page, webConsole, organisation, captureState}) => {
  await webConsole.signIn(organisation.admin, '/settings/clocks');
  await page.getByLabel('Investigation', {exact: true}).fill('12');
  await page.getByRole('radio', {name: 'Written summary'}).check();
  await webConsole.clickButton('Save changes');
  await captureState('settings-clocks-confirmation', 'Allow later dates');
  await webConsole.clickButton('Allow later dates');
  await captureState('settings-clocks', 'Clock defaults saved');
  await page.getByRole('link', {name: 'Change log'}).click();
  await captureState('settings-log', 'Changed the clock defaults');
  await page.getByRole('link', {name: 'Single sign-on'}).click();
  await webConsole.clickButton('Turn on');
  await captureState('settings-sso-off', 'Enter the client ID');
});

test('bank holidays', async ({page, webConsole, organisation, api, captureState}) => {
  const removedDates = ENGLAND_AND_WALES_BANK_HOLIDAYS.filter(date => date > '2028');
  await api
    .createUserClient(organisation.admin)
    .PATCH('/settings/bank-holidays', {body: {removedDates}});
  await page.clock.setFixedTime('2027-01-12T10:00:00Z');
  await webConsole.signIn(organisation.admin, '/settings/holidays');
  await captureState('settings-holidays', 'Bank holidays in 2027');
  for (const action of ['Review', 'Remove Monday 3 May 2027', 'Add a holiday']) {
    await webConsole.clickButton(action);
    await captureState(`settings-holidays-${action.split(' ')[0]?.toLowerCase()}`, 'Cancel');
    await webConsole.clickButton('Cancel');
  }
});
