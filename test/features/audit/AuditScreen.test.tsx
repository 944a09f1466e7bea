import type {Role} from '@dewmark/domain';
import {act, screen} from '@testing-library/react-native';
import {createAppWithCase, openCaseDetail} from '../../support/ui/caseScreens';
import {pressButton} from '../../support/ui/interactions';

async function verifyOnDevice(role: Role) {
  const app = await createAppWithCase({role});
  await app.sealSurvey();
  await app.renderCaseDetail();
  await pressButton('View audit');
  await pressButton('Verify chain');
  await screen.findByText('Intact');
  return app;
}

test('offers no verification before anything is sealed', async () => {
  await openCaseDetail();

  await pressButton('View audit');

  expect(await screen.findByText('Nothing sealed yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Verify chain'})).not.toBeOnTheScreen();
});

test('withdraws "Intact" when the chain gains a seal', async () => {
  const {sealSurvey} = await verifyOnDevice('surveyor');

  await act(() => sealSurvey());

  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
});

describe('"Check on the server"', () => {
  test('is not offered to a surveyor', async () => {
    await verifyOnDevice('surveyor');

    expect(screen.queryByText('Check on the server')).not.toBeOnTheScreen();
  });

  test('says that it did not finish with no connection', async () => {
    const {setOffline} = await verifyOnDevice('lead');
    setOffline(true);

    await pressButton('Check on the server');

    expect(await screen.findByText('The check did not finish')).toBeOnTheScreen();
  });

  test('attributes its result to the server', async () => {
    const {session, services, getCase} = await verifyOnDevice('lead');
    const verification = await session.chain.verifyOnDevice((await getCase()).uprn);
    services.transport.interceptNext('GET /properties', async () => Response.json(verification));

    await pressButton('Check on the server');

    expect(await screen.findByText(/^Checked by the server/)).toBeOnTheScreen();
  });
});
