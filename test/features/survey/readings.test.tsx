import {createRoom, type Reading} from '@dewmark/domain';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildReading} from '../../support/builders';
import {
  enterText,
  pickValue,
  pressButton,
  pressControl,
  setWindowSize,
} from '../../support/ui/interactions';
import {renderDraft} from './renderWizard';

async function renderReading(fields: Partial<Reading> = {}) {
  const readings = [buildReading({roomId: 'bedroom', ...fields})];
  const app = await renderDraft({fields: {readings}, step: 'readings'});
  return {...app, getLastReading: async () => (await app.getStoredRecord()).readings.at(-1)};
}

test('enters −3.5 on a keypad with no minus key', async () => {
  const {getLastReading} = await renderReading();
  await enterText('External temperature', '3.5');

  await act(async () => fireEvent.press(screen.getByHintText('External temperature')));

  expect(await getLastReading()).toMatchObject({externalTempC: -3.5});
});

test.each([
  ['12,5', 12.5],
  ['', null],
  ['-', null],
  ['1.2.3', null],
])('stores the surface temperature "%s" as %s', async (text, expectedTempC) => {
  const {getLastReading} = await renderReading();

  await enterText('Surface temperature', text);

  expect(await getLastReading()).toMatchObject({surfaceTempC: expectedTempC});
});

test.each([
  ['Air temperature', '50.1', 'airTempC', 'Enter a value from −20 to 50 °C'],
  ['Relative humidity', '101', 'rhPct', 'Enter a value from 0 to 100%'],
  ['Surface temperature', '-21', 'surfaceTempC', 'Enter a value from −20 to 50 °C'],
])('refuses %s %s at its field and stores no result', async (label, text, field, message) => {
  const {getLastReading} = await renderReading();

  await enterText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await getLastReading()).toMatchObject({[field]: null, pass: null});
});

test('says what would make a failing surface pass', async () => {
  await renderReading({airTempC: 19, rhPct: 62, surfaceTempC: 13.4, externalTempC: 4});

  expect(screen.getByText(/^It would pass/)).toHaveTextContent(
    'It would pass if it were 1.6 °C warmer, or if room humidity were 55% or lower.',
  );
});

test('gives no pass or fail when the temperature difference is too small', async () => {
  await renderReading();

  await enterText('External temperature', '15.5');

  expect(screen.getByText('Temperature difference too small')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Pass|Fail)$/)).toBeNull();
});

test.each([
  ['Bedroom', {airTempC: 20, rhPct: 60, surfaceTempC: null, externalTempC: 0}],
  ['Kitchen', {airTempC: null, rhPct: null, surfaceTempC: null, externalTempC: 0}],
])('carries values from a bedroom reading to a new one in %s', async (roomName, expectedValues) => {
  const {getLastReading} = await renderReading();

  await pressButton('Add reading');
  await pressButton(roomName);

  expect(await getLastReading()).toMatchObject(expectedValues);
});

test('remembers the instrument for the next survey', async () => {
  const {session, caseId, openWizard, getStoredRecord} = await renderReading();
  await pressButton(/^Thermo-hygrometer/);
  await enterText('Make and model', 'Hygro 605');
  await pickValue('Last calibrated', '2026-11-02');
  await pressButton('Close');
  const nextSurveyId = await act(() => session.surveys.startSurvey(caseId));
  await openWizard(nextSurveyId);
  await pressControl('tab', /Readings/);

  await pressButton('Kitchen');

  expect((await getStoredRecord(nextSurveyId)).instruments).toEqual([
    {id: 'thermoHygrometer', name: 'Hygro 605', calibrationDate: '2026-11-02'},
  ]);
});

test('adds a reading without leaving the room', async () => {
  const rooms = ['Hall', 'Kitchen'].map(name => createRoom({id: name, name}));
  const {getStoredRecord} = await renderDraft({fields: {rooms}, step: 'rooms'});
  await pressButton(/^Kitchen/);

  await pressButton('Add reading');
  await enterText('Air temperature', '18');

  expect(screen.getByRole('tab', {name: /Rooms/})).toBeSelected();
  expect((await getStoredRecord()).readings).toMatchObject([{roomId: 'Kitchen', airTempC: 18}]);
});

test('moves a reading to another room', async () => {
  const rooms = ['Hall', 'Kitchen'].map(name => createRoom({id: name, name}));
  const readings = [buildReading({roomId: 'Hall'})];
  const {getStoredRecord} = await renderDraft({fields: {rooms, readings}, step: 'readings'});
  await pressButton('Change the location');

  await pressButton('Room: Hall');
  await pressControl('radio', 'Kitchen');

  expect((await getStoredRecord()).readings).toMatchObject([{roomId: 'Kitchen', airTempC: 20}]);
});

test('clears a meter value that is out of range in the new mode', async () => {
  const {getStoredRecord} = await renderReading();
  await pressButton('Add a moisture meter reading');
  await pressControl('radio', 'Search (relative)');
  await enterText('Meter value', '450');

  await pressControl('radio', 'Pin (% WME)');

  expect((await getStoredRecord()).moistureReadings).toMatchObject([{mode: 'pin', value: null}]);
});

test('keeps the open form and its half-typed number when the window narrows', async () => {
  await renderReading();
  await enterText('Surface temperature', '13,');

  setWindowSize('phone');

  expect(screen.getByLabelText('Surface temperature')).toHaveDisplayValue('13,');
});
