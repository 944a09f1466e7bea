import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildReading} from '../../support/builders';
import {doubleTapButton, pressButton, setWindowSize} from '../../support/ui/interactions';
import {renderDraft} from './renderWizard';

test('goes to the previous step on the system Back', async () => {
  const {navigation} = await renderDraft({step: 'fabric'});

  await act(async () => navigation.goBack());

  expect(screen.getByRole('tab', {name: /Readings/})).toBeSelected();
});

test('returns from a form to its list on the system Back on a phone', async () => {
  const {navigation} = await renderDraft({step: 'rooms'});
  setWindowSize('phone');

  await act(async () => navigation.goBack());

  expect(screen.getByRole('button', {name: 'Add room'})).toBeOnTheScreen();
  expect(screen.queryByLabelText('Room name')).toBeNull();
});

test('closes from the first step on the system Back', async () => {
  const {navigation} = await renderDraft();

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test('jumps from a missing item in Review to its form', async () => {
  const readings = ['Ceiling', 'Corner'].map(location =>
    buildReading({roomId: 'bedroom', location}),
  );
  await renderDraft({fields: {readings}, step: 'review'});

  await pressButton(/^Bedroom · Corner needs a photo/);

  expect(screen.getByRole('heading', {name: 'Corner'})).toBeOnTheScreen();
});

test('does not let a double tap on Next reach Finalise', async () => {
  await renderDraft({step: 'hazards'});

  fireEvent.press(screen.getByRole('button', {name: 'Next: Review'}));

  expect(screen.getByRole('button', {name: 'Finalise'})).toBeDisabled();
});

test('finalises once on a double tap', async () => {
  const {session} = await renderDraft({step: 'review'});
  const finaliseSurvey = jest.spyOn(session.surveys, 'finaliseSurvey');

  await doubleTapButton('Finalise');

  expect(finaliseSurvey).toHaveBeenCalledTimes(1);
});

test('replaces itself with the report after Finalise', async () => {
  const {navigation, surveyId} = await renderDraft({step: 'review'});

  await pressButton('Finalise');

  expect(navigation.getRootState()?.routes).toMatchObject([
    {name: 'Tabs'},
    {name: 'SurveyReport', params: {surveyId}},
  ]);
});
