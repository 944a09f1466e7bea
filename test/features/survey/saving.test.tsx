import {createObservation, createRoom} from '@dewmark/domain';
import {StackActions} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCaseRecord} from '../../support/builders';
import {enterText, pressButton, pressControl, runAndFlush} from '../../support/ui/interactions';
import {renderDraft} from './renderWizard';

const OUTBOX_WRITE_PATTERN = /INTO outbox/;

/** Opens the form of an observation, which is two levels into the second step. */
async function renderObservation() {
  const observations = [createObservation({id: 'patch', location: 'Bay wall'})];
  const rooms = [{...createRoom({id: 'bedroom', name: 'Bedroom'}), observations}];
  const app = await renderDraft({fields: {rooms}});
  await pressButton('Next: Rooms');
  await pressButton(/^Bay wall/);
  const getStoredNote = async () => (await app.getStoredRecord()).rooms[0]?.observations[0]?.note;
  return {...app, getStoredNote};
}

test('restores the note and the step after the process is killed during typing', async () => {
  const {restartApp} = await renderObservation();
  await enterText('Note', 'Black mould behind the ward');

  await restartApp();

  expect(screen.getByRole('tab', {name: /Rooms/})).toBeSelected();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Black mould behind the ward');
});

test('does not claim to be saved until the edit is stored', async () => {
  const {getStoredNote} = await renderObservation();

  fireEvent.changeText(screen.getByLabelText('Note'), 'Wet');

  expect(screen.queryByText('Saved on this device')).toBeNull();
  await screen.findByText('Saved on this device');
  expect(await getStoredNote()).toBe('Wet');
});

test('keeps every character while saves and syncs finish mid-word', async () => {
  const {session, getStoredNote} = await renderObservation();

  for (const character of 'Tide mark at one metre') {
    const input = screen.getByLabelText('Note');
    fireEvent.changeText(input, input.props.value + character);
    void session.sync.syncNow();
    await act(async () => {});
  }
  await act(session.sync.syncNow);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tide mark at one metre');
  expect(await getStoredNote()).toBe('Tide mark at one metre');
});

describe('when the disk is full', () => {
  async function renderFailedSave() {
    const app = await renderObservation();
    app.services.disk.failingStatementPattern = OUTBOX_WRITE_PATTERN;
    await enterText('Note', 'Wet');
    return app;
  }

  test('shows an error and does not claim to be saved', async () => {
    await renderFailedSave();

    expect(await screen.findByText(/Check that the device has free space/)).toBeOnTheScreen();
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Saved on this device')).toBeNull();
  });

  test('saves every edit since the failure on a retry', async () => {
    const {services, getStoredRecord} = await renderFailedSave();
    await pressControl('radio', /Severe/);
    services.disk.failingStatementPattern = null;

    await pressButton('Try again');

    await screen.findByText('Saved on this device');
    expect((await getStoredRecord()).rooms).toMatchObject([
      {observations: [{note: 'Wet', severity: 3}]},
    ]);
  });

  test('asks before closing', async () => {
    const {navigation} = await renderFailedSave();

    await pressButton('Close');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('SurveyWizard');
  });

  test('asks before a screen above it removes the wizard', async () => {
    const {navigation, surveyId} = await renderFailedSave();
    await runAndFlush(() => navigation.navigate('SurveyReport', {surveyId}));

    await runAndFlush(() => navigation.dispatch(StackActions.popTo('Tabs')));

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('SurveyWizard');
  });

  test('closes once the user accepts the loss', async () => {
    const {navigation} = await renderFailedSave();
    await pressButton('Close');

    await pressButton('Lose changes');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });

  test('does not ask about the edits of a discarded draft', async () => {
    const {services, navigation} = await renderFailedSave();
    await pressControl('tab', /Review/);
    services.disk.failingStatementPattern = null;

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });

  test('does not finalise the survey without the unsaved edits', async () => {
    const {getStoredRecord} = await renderFailedSave();
    await pressControl('tab', /Review/);

    await pressButton('Finalise');

    await screen.findByText('This survey cannot be finalised yet');
    expect((await getStoredRecord()).finalisedAt).toBeNull();
  });
});

test('shows nothing of a discarded draft in the next one', async () => {
  const {session, surveyId, openWizard} = await renderObservation();
  await pressControl('tab', /Review/);
  await pressButton('Discard draft');
  await pressButton('Discard');
  const nextSurveyId = await act(async () =>
    session.surveys.startSurvey(
      await session.cases.createCase(buildCaseRecord({uprn: '7', address: '2 Kiln Row, Halifax'})),
    ),
  );

  await openWizard(nextSurveyId);

  expect(await session.surveys.getSurvey(surveyId)).toBeNull();
  expect(screen.getByText('Survey · 2 Kiln Row')).toBeOnTheScreen();
  await pressButton('Next: Rooms');
  expect(screen.getByText('Which rooms does this home have?')).toBeOnTheScreen();
});
