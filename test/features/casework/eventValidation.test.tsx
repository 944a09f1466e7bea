import {screen} from '@testing-library/react-native';
import {buildInvestigation, chooseMoreAction, openCaseDetail} from '../../support/ui/caseScreens';
import {enterText, pickValue, pressButton, pressControl} from '../../support/ui/interactions';

async function fillSafetyWorkForm() {
  const app = await openCaseDetail({events: [buildInvestigation()]});
  await pressButton('Record milestone done');
  await pressButton(/Record safety work done/);
  await enterText('Note (optional)', 'Wall treated');
  return app;
}

test.each([
  ['in the future', '2027-01-12', /^This is in the future/],
  ['before the report', '2027-01-03', /^This is before the report \(4 Jan 2027, 09:00\)/],
  ['out of order', '2027-01-07', /^This is before the investigation \(8 Jan 2027, 11:00\)/],
])('refuses a time %s, says so and keeps the note', async (_problem, date, expectedMessage) => {
  const {getCase} = await fillSafetyWorkForm();
  await pickValue('Date completed', date);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Wall treated');
  expect((await getCase()).events).toHaveLength(1);
});

test('shows a failed save and keeps the note', async () => {
  const {services} = await fillSafetyWorkForm();
  services.disk.failingStatementPattern = /INTO outbox/;

  await pressButton('Save');

  expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Wall treated');
});

test('an investigation needs an outcome', async () => {
  const {getCase} = await openCaseDetail();
  await pressButton('Record milestone done');

  await pressButton('Save');

  expect(screen.getByText('Choose the outcome')).toBeOnTheScreen();
  expect((await getCase()).events).toEqual([]);
});

test('a work item cannot finish before it starts', async () => {
  await openCaseDetail();
  await pressButton('Record milestone done');
  await pressControl('radio', 'Significant hazard');
  await pressButton(/Dry out the affected areas/);
  await pickValue('Target start', '2027-01-14');
  await pickValue('Target finish', '2027-01-13');

  await pressButton('Save');

  expect(screen.getByText('Choose a finish date on or after the start date')).toBeOnTheScreen();
});

test('clearing an emergency needs a reason', async () => {
  await openCaseDetail({events: [{type: 'emergencyRaised', wasFoundLater: true}]});
  await pressControl('switch', 'Emergency');

  await pressButton('Clear emergency');

  expect(screen.getByText('Give a reason')).toBeOnTheScreen();
});

test('names the open milestone that prevents closing a case as completed', async () => {
  await openCaseDetail({role: 'lead'});
  await chooseMoreAction(/Close case/);
  await enterText('Reason', 'Finished');

  await pressButton('Save');

  expect(screen.getByText(/^The investigation must be done or waived/)).toBeOnTheScreen();
});
