import {screen} from '@testing-library/react-native';
import {buildCaseRecord} from '../../support/builders';
import {enterText, openTab, pressButton, pressControl} from '../../support/ui/interactions';
import {createSignedInApp} from '../../support/ui/renderApp';

async function openSettings(role?: 'lead' | 'admin') {
  const app = await createSignedInApp(role);
  await app.renderApp();
  await openTab('Settings');
  return app;
}

async function openSettingsWithQueuedCase() {
  const app = await createSignedInApp();
  app.setOffline(true);
  await app.session.cases.createCase(buildCaseRecord());
  await app.renderApp();
  await openTab('Settings');
  return app;
}

test('signs out without a question when nothing is queued', async () => {
  await openSettings();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('blocks sign-out while a record is queued', async () => {
  const {sessionManager} = await openSettingsWithQueuedCase();

  await pressButton('Sign out');

  expect(await screen.findByText(/Signing out now deletes 1 record/)).toBeOnTheScreen();
  expect(sessionManager.getState().status).toBe('signedIn');
});

test('signs out once the user confirms losing the queue', async () => {
  await openSettingsWithQueuedCase();

  await pressButton('Sign out');
  await pressButton('Delete and sign out');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test.each([
  {role: 'admin', expectedPanelCount: 1},
  {role: 'lead', expectedPanelCount: 0},
] as const)(
  'shows $expectedPanelCount organisation panels to role $role',
  async ({role, expectedPanelCount}) => {
    await openSettings(role);

    expect(screen.queryAllByText('Organisation settings')).toHaveLength(expectedPanelCount);
  },
);

test.each([
  {name: /Awaab’s Law/, expectedUrl: 'https://www.legislation.gov.uk/uksi/2025/1042'},
  {name: /Hazard rating/, expectedUrl: 'https://www.legislation.gov.uk/uksi/2026/571'},
])('links to $expectedUrl', async ({name, expectedUrl}) => {
  const {services} = await openSettings();

  await pressControl('link', name);

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('refuses a short new password at its field', async () => {
  const {organisation} = await openSettings();
  await pressButton('Change password');

  await enterText('Current password', organisation.surveyor.password);
  await enterText('New password', 'short');
  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters');
});
