import {act, screen, within} from '@testing-library/react-native';
import {addRoom, buildPhoto, buildReading} from '../../support/builders';
import {createTestDevice, type TestDevice} from '../../support/testDevice';
import {enterText, pressButton, pressControl} from '../../support/ui/interactions';
import {createWizardApp} from './renderWizard';

const devices: TestDevice[] = [];

afterEach(() => Promise.all(devices.splice(0).map(device => device.dispose())));

/** Returns an app whose draft is also on a second device of the same surveyor. */
async function createSharedDraft() {
  const app = await createWizardApp({step: 'rooms'});
  await app.session.sync.syncNow();
  const otherDevice = createTestDevice(app.server);
  devices.push(otherDevice);
  await otherDevice.signIn(app.organisation.surveyor);

  async function syncDevices() {
    await otherDevice.sync();
    await act(app.session.sync.syncNow);
  }
  return {...app, otherDevice, syncDevices};
}

async function createSealedSurvey() {
  const app = await createSharedDraft();
  await app.otherDevice.addPhoto(app.surveyId);
  await app.otherDevice.session.surveys.finaliseSurvey(app.surveyId);
  await app.syncDevices();
  return app;
}

describe('while the draft is open', () => {
  test('shows a room added on another device beside a local edit', async () => {
    const {surveyId, otherDevice, renderWizard, syncDevices} = await createSharedDraft();
    await renderWizard();
    await enterText('Room name', 'Front bed');

    await otherDevice.session.surveys.editSurvey(surveyId, addRoom('Porch'));
    await syncDevices();

    expect(await screen.findByText('Porch')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Front bed');
  });

  test('stops editing when another device seals it', async () => {
    const {surveyId, otherDevice, renderWizard, syncDevices} = await createSharedDraft();
    await renderWizard();

    await otherDevice.session.surveys.finaliseSurvey(surveyId);
    await syncDevices();

    expect(await screen.findByText('This survey has already been finalised')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Room name')).toBeNull();
  });

  test('offers its unsent edits as a correction when another device seals it', async () => {
    const {surveyId, otherDevice, renderWizard, syncDevices} = await createSharedDraft();
    await renderWizard();
    await otherDevice.session.surveys.finaliseSurvey(surveyId);
    await otherDevice.sync();
    await enterText('Room name', 'Nursery');
    await syncDevices();

    await pressButton('Review the correction');

    expect(await screen.findByText('Nursery')).toBeOnTheScreen();
  });

  test('says so when another device discards it', async () => {
    const {surveyId, otherDevice, renderWizard, syncDevices} = await createSharedDraft();
    await renderWizard();

    await otherDevice.session.surveys.discardDraft(surveyId);
    await syncDevices();

    expect(await screen.findByText('This draft is no longer on this device')).toBeOnTheScreen();
  });
});

test('shows the reason and version of a correction', async () => {
  const {session, surveyId, renderWizard} = await createSealedSurvey();

  await renderWizard(await session.surveys.startCorrection(surveyId, 'Wrong room named'));

  expect(screen.getByText('This correction will be sealed as version 2')).toBeOnTheScreen();
  expect(screen.getByText('Reason: Wrong room named')).toBeOnTheScreen();
});

test('shows the previous value and photo beside a new reading on a revisit', async () => {
  const {session, caseId, surveyId, renderWizard} = await createSealedSurvey();
  await renderWizard(await session.surveys.startSurvey(caseId, surveyId));
  await pressControl('tab', /Readings/);
  await pressButton('Bedroom');

  await pressControl('radio', 'North wall');

  expect(screen.getByLabelText('Surface temperature')).toHaveDisplayValue('');
  expect(screen.getByText('Last visit: 12 °C')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Last visit')).getByLabelText(/^Photo 1/)).toBeOnTheScreen();
});

test('offers to delete the lost photo of a survey that sync returned to draft', async () => {
  const lostPhoto = buildPhoto();
  const readings = [buildReading({roomId: 'bedroom', photoIds: [lostPhoto.id]})];
  const {session, surveyId, renderWizard} = await createWizardApp({
    fields: {readings, photos: [lostPhoto]},
  });
  await session.surveys.finaliseSurvey(surveyId);
  await session.sync.syncNow();
  await renderWizard();

  await pressButton('Delete 1 photo');

  expect(screen.getByText('Bedroom · North wall needs a photo')).toBeOnTheScreen();
});
