import {screen} from '@testing-library/react-native';
import {createAppWithCase} from '../../support/ui/caseScreens';
import {enterText, pressButton, runAndFlush} from '../../support/ui/interactions';

const REASON = 'Bedroom re-measured';

async function openFirstVersion(app: {renderCaseDetail(): Promise<void>}) {
  await app.renderCaseDetail();
  await pressButton(/Survey of Mon 11 Jan/);
  await screen.findByText('Version 1');
}

test.each([
  ['Give a reason of at least 10 characters', ' 123456789 '],
  ['Shorten the reason to 500 characters or fewer', 'a'.repeat(501)],
])('refuses a correction with "%s"', async (expectedMessage, reason) => {
  const app = await createAppWithCase();
  await app.sealSurvey();
  await openFirstVersion(app);
  await pressButton('Correction');

  await enterText('Reason', reason);
  await pressButton('Start correction');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('continues a correction that was already started', async () => {
  const app = await createAppWithCase();
  await app.session.surveys.startCorrection(await app.sealSurvey(), REASON);
  await openFirstVersion(app);

  await pressButton('Continue correction');

  expect(await screen.findByLabelText('Survey steps')).toBeOnTheScreen();
});

test('a superseded version links to its successor instead of offering Correction', async () => {
  const app = await createAppWithCase();
  const {surveys, sync} = app.session;
  await surveys.finaliseSurvey(await surveys.startCorrection(await app.sealSurvey(), REASON));
  await sync.syncNow();

  await openFirstVersion(app);

  expect(screen.getByRole('button', {name: 'Open version 2'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Correction'})).not.toBeOnTheScreen();
});

test('returns a queued survey to the wizard', async () => {
  const app = await createAppWithCase();
  app.setOffline(true);
  await app.sealSurvey();
  await openFirstVersion(app);

  await pressButton('Return to draft');

  expect(await screen.findByLabelText('Survey steps')).toBeOnTheScreen();
});

test('offers the wizard when the survey becomes a draft again while its report is open', async () => {
  const app = await createAppWithCase();
  app.setOffline(true);
  const surveyId = await app.sealSurvey();
  await openFirstVersion(app);
  await runAndFlush(() => app.session.surveys.returnToDraft(surveyId));
  await screen.findByText('This survey is a draft again');

  await pressButton('Open draft');

  expect(await screen.findByLabelText('Survey steps')).toBeOnTheScreen();
});

test('shows the comment with which a lead returned the survey', async () => {
  const app = await createAppWithCase({role: 'lead'});
  await app.sealSurvey();
  await openFirstVersion(app);

  await pressButton('Return');
  await enterText('What needs correcting', 'Add the bathroom.');
  await pressButton('Save');

  expect(await screen.findByText(/^Add the bathroom\./)).toBeOnTheScreen();
});

test('does not offer Approve to a surveyor', async () => {
  const app = await createAppWithCase();
  await app.sealSurvey();

  await openFirstVersion(app);

  expect(screen.queryByRole('button', {name: 'Approve'})).not.toBeOnTheScreen();
});

test('explains that sharing needs a connection', async () => {
  const app = await createAppWithCase();
  await app.sealSurvey();
  await openFirstVersion(app);
  app.setOffline(true);

  await pressButton('Share report');

  expect(await screen.findByText(/^You are offline\./)).toBeOnTheScreen();
});
