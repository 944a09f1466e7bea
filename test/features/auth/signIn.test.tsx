import {DAY_MS} from '@dewmark/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {createSignedInApp, createTestApp, pressButton} from '../../support/ui/renderApp';

async function submitSignIn({
  orgCode,
  username,
  password,
}: {
  orgCode: string;
  username: string;
  password: string;
}) {
  fireEvent.changeText(screen.getByLabelText('Organisation code'), orgCode);
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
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

test('opens the cached session after 13 days offline', async () => {
  await restartOfflineAfter(13);

  expect(await screen.findByRole('tab', {name: 'Cases'})).toBeSelected();
});

test('requires a sign-in after 15 days offline', async () => {
  await restartOfflineAfter(15);

  expect(await screen.findByText('Sign in again to continue')).toBeOnTheScreen();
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
