import type {CaseRecord} from '@dewmark/domain';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {buildCaseRecord} from '../../support/builders';
import {openTab, pressButton} from '../../support/ui/interactions';
import {createSignedInApp} from '../../support/ui/renderApp';

const HALIFAX = {lat: 53.72, lng: -1.86, pinSource: 'api'} as const;
const BRADFORD = {lat: 53.79, lng: -1.75, pinSource: 'api'} as const;
const EXETER = {lat: 50.72, lng: -3.53, pinSource: 'api'} as const;
const OVERDUE_REPORTED_AT = '2026-12-01T10:00:00.000Z';

async function openMap(cases: Partial<CaseRecord>[]) {
  const app = await createSignedInApp();
  for (const fields of cases) {
    await app.session.cases.createCase(buildCaseRecord({address: '14 Alder Road', ...fields}));
  }
  await app.renderApp();
  await openTab('Map');
  fireEvent(screen.getByTestId('mapArea'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 400}},
  });
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 400}},
  });
  return app;
}

test.each([
  {state: 'On track', reportedAt: '2027-01-11T09:00:00.000Z', expectedColor: '#067647'},
  {state: 'Due soon', reportedAt: '2026-12-24T10:00:00.000Z', expectedColor: '#b96000'},
  {state: 'Overdue', reportedAt: OVERDUE_REPORTED_AT, expectedColor: '#b42318'},
])('colours the pin of a case that is $state', async ({state, reportedAt, expectedColor}) => {
  await openMap([{...HALIFAX, reportedAt}]);

  const pin = await screen.findByRole('button', {name: `Pin for 14 Alder Road: ${state}`});

  expect(within(pin).getByTestId('pin').props.fill.payload).toBe(processColor(expectedColor));
});

test('opens Case detail when a pin is pressed', async () => {
  await openMap([HALIFAX]);

  await pressButton(/^Pin for 14 Alder Road/);

  expect(await screen.findByRole('button', {name: 'View audit'})).toBeOnTheScreen();
});

test('gives a cluster the most urgent state of its cases', async () => {
  await openMap([HALIFAX, {...HALIFAX, reportedAt: OVERDUE_REPORTED_AT}]);

  expect(await screen.findByRole('button', {name: 'Group of 2 cases: Overdue'})).toBeOnTheScreen();
});

test('lists the cases of a cluster that share one position', async () => {
  await openMap([HALIFAX, HALIFAX]);

  await pressButton(/^Group of 2 cases/);

  expect(await screen.findByText('2 cases here')).toBeOnTheScreen();
});

test('zooms in until the cases of a cluster separate', async () => {
  await openMap([{...HALIFAX, address: '3 Fuller Street'}, BRADFORD, EXETER]);

  await pressButton(/^Group of 2 cases/);

  expect(await screen.findByRole('button', {name: /^Pin for 3 Fuller Street/})).toBeOnTheScreen();
});

test('lists a case that has no pin', async () => {
  await openMap([{lat: null, lng: null, pinSource: null}]);

  expect(await screen.findByText('No pin')).toBeOnTheScreen();
});

test('shows "Map unavailable offline" in place of the map', async () => {
  const {setOffline} = await openMap([HALIFAX]);

  setOffline(true);

  expect(await screen.findByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});
