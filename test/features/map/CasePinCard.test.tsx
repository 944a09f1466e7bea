import {screen} from '@testing-library/react-native';
import {buildCaseRecord} from '../../support/builders';
import {openTab, pressButton} from '../../support/ui/interactions';
import {createSignedInApp} from '../../support/ui/renderApp';

async function openCaseWithoutPin() {
  const app = await createSignedInApp();
  const caseId = await app.session.cases.createCase(
    buildCaseRecord({address: '14 Alder Road', lat: null, lng: null, pinSource: null}),
  );
  await app.renderApp();
  await openTab('Map');
  await pressButton(/14 Alder Road/);
  return {...app, caseId};
}

test('sets the pin to the current fix and records that it was set on site', async () => {
  const {session, caseId} = await openCaseWithoutPin();

  await pressButton('Set pin to my location');
  await pressButton('Set pin');
  await screen.findByText('Set on site');

  expect(await session.cases.getCase(caseId)).toMatchObject({
    lat: 53.72,
    lng: -1.86,
    pinSource: 'onSite',
  });
});

test('explains that no pin is set without the location permission', async () => {
  const {services} = await openCaseWithoutPin();
  services.location.setPermission('denied');

  await pressButton('Set pin to my location');
  await pressButton('Set pin');

  expect(await screen.findByText('Location is off for Dewmark')).toBeOnTheScreen();
});
