import {act, screen} from '@testing-library/react-native';
import {
  chooseMoreAction,
  createAppWithCase,
  openCaseDetail,
  saveForm,
} from '../../support/ui/caseScreens';
import {
  doubleTapButton,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  runAndFlush,
} from '../../support/ui/interactions';

const REGISTERED_PROPERTY = {uprn: '777', address: '9 Bank Top, Halifax', lat: 53.7, lng: -1.8};

async function createAppWithRegister(options?: Parameters<typeof createAppWithCase>[0]) {
  const app = await createAppWithCase(options);
  app.tenant.data.properties.push(REGISTERED_PROPERTY);
  await app.session.sync.syncNow();
  return app;
}

async function fillNewCase() {
  const app = await createAppWithRegister();
  await app.renderApp();
  await pressButton('New case');
  await enterText('Address', '3 Fuller Street');
  await enterText('UPRN', '0042 17');
  return {...app, listNewCases: () => app.session.cases.listCasesAtProperty('4217')};
}

test('creates a damp and mould case from only an address and a UPRN', async () => {
  const {listNewCases} = await fillNewCase();

  await saveForm('Save case');

  expect(await listNewCases()).toMatchObject([{hazardTypes: ['damp', 'mould']}]);
});

test('a double tap on Save creates one case', async () => {
  const {listNewCases} = await fillNewCase();

  await doubleTapButton('Save case');

  await screen.findByText('Milestones');
  expect(await listNewCases()).toHaveLength(1);
});

test('names the cause of an invalid UPRN and keeps the address', async () => {
  await fillNewCase();
  await enterText('UPRN', '1.00011E+11');

  await pressButton('Save case');

  expect(await screen.findByText(/scientific notation and lost digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('3 Fuller Street');
});

test('refuses a reported date in the future', async () => {
  const {listNewCases} = await fillNewCase();
  await pickValue('Reported date', '2027-01-12');

  await pressButton('Save case');

  expect(await screen.findByText(/^This is in the future/)).toBeOnTheScreen();
  expect(await listNewCases()).toEqual([]);
});

test('creates a case as an emergency', async () => {
  await fillNewCase();
  await pressControl('switch', 'Emergency');

  await saveForm('Save case');

  expect(screen.getByText('24 h left')).toBeOnTheScreen();
});

test('fills in the UPRN from a match in the property register', async () => {
  await fillNewCase();
  await enterText('Address', 'bank top');

  await pressButton(/9 Bank Top/);

  expect(screen.getByLabelText('UPRN')).toHaveDisplayValue('777');
});

test('warns about an open case at the same UPRN', async () => {
  await fillNewCase();

  await enterText('UPRN', '1000 2333 6956');

  expect(await screen.findByText('This property already has an open case')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await fillNewCase();

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks before a screen above it discards typed text', async () => {
  const {session, services, caseId} = await fillNewCase();
  services.transport.refuseNextItem('validation_failed');
  await runAndFlush(async () => {
    await session.cases.editCase(caseId, record => ({...record, tenantName: 'Amina Begum'}));
    await session.sync.syncNow();
    services.reminders.pressReminder(caseId);
  });

  await pressButton('See why');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit keeps a field that changed while the form was open', async () => {
  const {session, caseId, getCase} = await openCaseDetail();
  await chooseMoreAction(/Edit case/);
  await enterText('Tenant name', 'Amina Begum');
  await act(() => session.cases.editCase(caseId, record => ({...record, tenantPhone: '0113 496'})));

  await saveForm('Save case');

  expect(await getCase()).toMatchObject({tenantName: 'Amina Begum', tenantPhone: '0113 496'});
});

test('a corrected UPRN takes the pin of its own property', async () => {
  const app = await createAppWithRegister({fields: {lat: 51.5, lng: -0.1, pinSource: 'register'}});
  await app.renderCaseDetail();
  await chooseMoreAction(/Edit case/);
  await enterText('UPRN', '777');

  await saveForm('Save case');

  expect(await app.getCase()).toMatchObject({lat: 53.7, lng: -1.8});
});

test('the UPRN cannot be edited once a survey is sealed', async () => {
  const {sealSurvey, renderCaseDetail} = await createAppWithCase();
  await sealSurvey();
  await renderCaseDetail();

  await chooseMoreAction(/Edit case/);

  expect(await screen.findByText(/^The UPRN cannot change/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('UPRN')).not.toBeOnTheScreen();
});
