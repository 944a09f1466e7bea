import {DAY_MS} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import type {TestUser} from '../../support/organisation';
import {enterText, pressButton, runAndFlush} from '../../support/ui/interactions';
import {createSignedInApp, createTestApp} from '../../support/ui/renderApp';

async function submitSignIn({orgCode, username, password}: TestUser) {
  await enterText('Organisation code', orgCode);
  await enterText('Username', username);
  await enterText('Password', password);
  await pressButton('Sign in');
}

async function restartOfflineAfter(dayCount: number) {
  const app = await createSignedInApp();
  await app.sessionManager.close();
  app.setOffline(true);
  app.services.clock.advanceTime(dayCount * DAY_MS);
  await app.renderApp();
}

test('opens Cases after a sign-in whose username has a trailing space', async () => {
  const {organisation, renderApp} = await createTestApp();
  await renderApp();

  await submitSignIn({...organisation.surveyor, username: `${organisation.surveyor.username} `});

  expect(await screen.findByRole('tab', {name: 'Cases'})).toBeSelected();
});

test('shows "Sign-in failed" for a wrong password', async () => {
  const {organisation, renderApp} = await createTestApp();
  await renderApp();

  await submitSignIn({...organisation.surveyor, password: 'wrong-password'});

  expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
});

test('asks for a connection when offline with no cached session', async () => {
  const {organisation, setOffline, renderApp} = await createTestApp();
  setOffline(true);
  await renderApp();

  await submitSignIn(organisation.surveyor);

  expect(await screen.findByText('Connect to sign in for the first time')).toBeOnTheScreen();
});

test('requires only the organisation code for single sign-on', async () => {
  const {renderApp} = await createTestApp();
  await renderApp();

  await pressButton('Use single sign-on');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your organisation code');
});

test.each([
  ['sso_not_configured', 404, 'Single sign-on is not set up'],
  ['sso_unavailable', 502, 'Your organisation’s sign-in service is not responding'],
  ['sso_user_not_found', 401, 'No Dewmark login matches your work account'],
  ['sso_email_unverified', 401, 'Your work account has no verified email address'],
])('explains the single sign-on refusal %s', async (code, status, expectedTitle) => {
  const {organisation, services, renderApp} = await createTestApp();
  services.transport.interceptNext('GET /auth/sso', async () =>
    Response.json({status, code, title: 'Refused', detail: 'Refused'}, {status}),
  );
  await renderApp();
  await enterText('Organisation code', organisation.orgCode);

  await pressButton('Use single sign-on');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('opens the cached session after 13 days offline', async () => {
  await restartOfflineAfter(13);

  expect(await screen.findByRole('tab', {name: 'Cases'})).toBeSelected();
});

test('requires a sign-in after 15 days offline', async () => {
  await restartOfflineAfter(15);

  expect(await screen.findByText('Sign in again to continue')).toBeOnTheScreen();
});

test('shows the disabled message to a user who is disabled while signed in', async () => {
  const {server, session, renderApp} = await createSignedInApp();
  await renderApp();
  server.switches.refusalStatus = 403;

  await runAndFlush(session.sync.syncNow);

  expect(await screen.findByText('Account disabled, contact your administrator')).toBeOnTheScreen();
});

test('recovers the session when the keychain responds on a retry', async () => {
  const {sessionManager, services, renderApp} = await createSignedInApp();
  await sessionManager.close();
  services.keyStore.isFailing = true;
  await renderApp();
  services.keyStore.isFailing = false;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', {name: 'Cases'})).toBeSelected();
});
