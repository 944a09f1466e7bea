import {screen, waitFor} from '@testing-library/react-native';
import {buildCaseRecord} from '../../support/builders';
import {createAppWithCase} from '../../support/ui/caseScreens';
import {
  enterText,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../support/ui/interactions';
import {createSignedInApp} from '../../support/ui/renderApp';

/** Every filter under test matches 82 Tenter Lane and not 14 Mill Lane. */
async function renderTwoCases() {
  const {session, organisation, renderApp} = await createAppWithCase({role: 'lead'});
  await session.cases.createCase(
    buildCaseRecord({
      uprn: '555',
      address: '82 Tenter Lane',
      hazardTypes: ['radon'],
      reportedAt: '2026-12-01T09:00:00.000Z',
      appointmentAt: '2027-01-11T14:00:00.000Z',
      assigneeId: organisation.surveyor.id,
    }),
  );
  await renderApp();
  await screen.findByText('14 Mill Lane');
}

async function chooseFilter(pillName: string, optionName: RegExp) {
  await pressButton(pillName);
  await pressControl('radio', optionName);
}

test('shows the empty state when the user has no cases', async () => {
  const {renderApp} = await createSignedInApp();

  await renderApp();

  expect(
    await screen.findByText('No cases yet — create one or wait for assignment'),
  ).toBeOnTheScreen();
});

test.each([
  ['search text', () => enterText('Search address or UPRN', 'tenter')],
  ['a count tile', () => pressControl('checkbox', '1 Overdue')],
  ['today’s appointments', () => pressControl('checkbox', 'Today’s appointments')],
  ['hazard', () => chooseFilter('Hazard: All hazards', /Radon/)],
  ['assignee', () => chooseFilter('Assignee: Any assignee', /Sam Okafor/)],
])('filters the list by %s', async (_filterName, applyFilter) => {
  await renderTwoCases();

  await applyFilter();

  await waitFor(() => expect(screen.queryByText('14 Mill Lane')).not.toBeOnTheScreen());
  expect(screen.getByText('82 Tenter Lane')).toBeOnTheScreen();
});

test('clears the filters from the no-match state', async () => {
  await renderTwoCases();
  await chooseFilter('Status: Active', /^Closed/);

  await pressButton('Clear filters');

  expect(await screen.findByText('14 Mill Lane')).toBeOnTheScreen();
});

test('updates badges and counts as time passes, with no connection', async () => {
  const {services, renderApp, setOffline} = await createAppWithCase();
  setOffline(true);
  await renderApp();
  await screen.findByText('5 working days left');
  await screen.findByRole('checkbox', {name: '1 On track'});

  services.clock.setTime('2027-01-19T10:00:00.000Z');
  await returnToForeground();

  expect(await screen.findByText('1 working day overdue')).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', {name: '1 Overdue'})).toBeOnTheScreen();
});
