import {screen} from '@testing-library/react-native';
import {
  enterText,
  pickValue,
  pressButton,
  pressControl,
  setWindowSize,
} from '../../support/ui/interactions';
import {renderDraft} from './renderWizard';

async function renderAddedHazard(hazardName: string) {
  const app = await renderDraft({step: 'hazards'});
  await pressButton('Add hazard');
  await pressButton(hazardName);
  return app;
}

test.each(['tablet', 'phone'] as const)('shows the decision support banner on a %s', async size => {
  await renderDraft({step: 'hazards'});

  setWindowSize(size);

  expect(screen.getByText('Decision support only')).toBeOnTheScreen();
});

test('shows both bands for a likelihood with the starting spread', async () => {
  await renderDraft({fields: {hazardScores: []}, step: 'hazards'});

  await pressControl('radio', '1 in 3');

  expect(screen.getByLabelText('Damp score: 1,630')).toBeOnTheScreen();
  expect(screen.getByLabelText('Band: High · C')).toBeOnTheScreen();
  expect(screen.getByText('Serious: band C')).toBeOnTheScreen();
});

test('takes a raised outcome from the remainder', async () => {
  const {getStoredRecord} = await renderDraft({step: 'hazards'});

  await pressButton('Increase serious harm');

  expect((await getStoredRecord()).hazardScores[0]?.outcomeSpread).toEqual([0, 1, 20, 79]);
});

test('compares a radon test with the action level', async () => {
  await renderAddedHazard('Radon');
  await pressButton('Radon test');

  await enterText('Annual average', '200');

  expect(screen.getByText('At or above the action level of 200 Bq/m³.')).toBeOnTheScreen();
});

test('stores no end date that is before its start date', async () => {
  const {getStoredRecord} = await renderAddedHazard('Radon');
  await pressButton('Radon test');
  await pickValue('Start date', '2026-10-01');

  await pickValue('End date', '2026-09-30');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date on or after the start date');
  expect((await getStoredRecord()).radonMeasurements).toMatchObject([{endDate: null}]);
});

test('assesses a room temperature for excess cold', async () => {
  await renderAddedHazard('Excess cold');

  await enterText('Bedroom', '15.5');

  expect(screen.getByText('Serious risk')).toBeOnTheScreen();
});

test('deletes the measurements of a deleted hazard', async () => {
  const {getStoredRecord} = await renderAddedHazard('Air quality');
  await pressButton('CO₂');

  await pressButton('Delete Air quality');

  expect(await getStoredRecord()).toMatchObject({
    hazardScores: [{hazard: 'damp'}, {hazard: 'mould'}],
    airQualityMeasurements: [],
  });
});

test('edits a work item that came from a suggestion', async () => {
  const {getStoredRecord} = await renderDraft({step: 'hazards'});
  await pressButton(/^Conclusion and works/);
  await pressControl('checkbox', 'Plumbing leak');
  await pressButton(/^Trace and repair the leak/);

  await pressButton(/^Trace and repair the leak/);
  await pickValue('Target start', '2027-01-12');

  expect((await getStoredRecord()).conclusion.workItems).toMatchObject([
    {kind: 'safety', trade: 'plumber', targetStartDate: '2027-01-12'},
  ]);
});
