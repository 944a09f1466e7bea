import {screen} from '@testing-library/react-native';
import {createAppWithCase} from '../../support/ui/caseScreens';
import {openTab, pressButton} from '../../support/ui/interactions';

async function openFailedCase() {
  const app = await createAppWithCase();
  app.services.transport.refuseNextItem('validation_failed');
  await app.session.sync.syncNow();
  await app.renderApp();
  await openTab('Sync');
  return app;
}

test('explains a failed item', async () => {
  await openFailedCase();

  expect(screen.getByText(/^The server did not accept one of the values/)).toBeOnTheScreen();
});

test('Retry sends a failed item', async () => {
  await openFailedCase();

  await pressButton('Retry');

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
});

test('Edit opens the form of a failed case', async () => {
  await openFailedCase();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue(/^14 Mill Lane/);
});

test.each([
  {buttonName: 'Keep it', expectedCaseCount: 1},
  {buttonName: 'Discard for good', expectedCaseCount: 0},
])(
  'Discard, then "$buttonName", leaves $expectedCaseCount cases',
  async ({buttonName, expectedCaseCount}) => {
    const {session} = await openFailedCase();
    await pressButton('Discard');

    await pressButton(buttonName);

    expect(await session.cases.listOpenCases()).toHaveLength(expectedCaseCount);
  },
);

test('"Return to draft" opens the survey of a failed seal in the wizard', async () => {
  const {session, services, sealSurvey, renderApp} = await createAppWithCase();
  await session.sync.syncNow();
  services.transport.refuseNextItem('validation_failed');
  await sealSurvey();
  await renderApp();
  await openTab('Sync');

  await pressButton('Return to draft');

  expect(await screen.findByLabelText('Survey steps')).toBeOnTheScreen();
});

test('says on the Cases tab of a phone that the device is offline', async () => {
  const {setOffline, renderApp} = await createAppWithCase();
  setOffline(true);

  await renderApp();

  expect(await screen.findByText('Offline · 1 record queued')).toBeOnTheScreen();
});
