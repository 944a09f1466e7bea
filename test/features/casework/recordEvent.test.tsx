import {createWorkItem} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import {
  buildInvestigation,
  chooseMoreAction,
  createAppWithCase,
  openCaseDetail,
  saveForm,
} from '../../support/ui/caseScreens';
import {enterText, pickValue, pressButton, pressControl} from '../../support/ui/interactions';

const WORK_ITEM = createWorkItem({id: 'treatment', description: 'Treat the wall'});

test('logs no access in three taps', async () => {
  const {getCase} = await openCaseDetail();

  await pressButton('No access');
  await pressControl('radio', 'Card left');
  await saveForm();

  expect((await getCase()).events).toMatchObject([
    {type: 'accessAttempted', result: 'cardLeft', occurredAt: '2027-01-11T10:00:00.000Z'},
  ]);
});

test('an emergency that was found later runs from the time entered', async () => {
  await openCaseDetail();
  await pressControl('switch', 'Emergency');
  await pressControl('radio', 'Found later');
  await pickValue('Time', '08:30');

  await saveForm('Raise emergency');

  expect(await screen.findByText('Due Tue 12 Jan, 08:30 · Statutory')).toBeOnTheScreen();
});

describe('an emergency raised offline', () => {
  async function raiseEmergency() {
    const {tenant, session, services, setOffline, renderCaseDetail} = await createAppWithCase();
    tenant.settings.dutyPhone = '0113 496 0999';
    await session.sync.syncNow();
    setOffline(true);
    await renderCaseDetail();
    await pressControl('switch', 'Emergency');
    await saveForm('Raise emergency');
    return services;
  }

  test('says that the office does not know', async () => {
    await raiseEmergency();

    expect(
      await screen.findByText('The office does not know about this emergency yet'),
    ).toBeOnTheScreen();
  });

  test('offers the duty phone', async () => {
    const {links} = await raiseEmergency();

    await pressButton('Call 0113 496 0999');

    expect(links.openUrl).toHaveBeenCalledWith('tel:01134960999');
  });
});

test('making an emergency safe also records its investigation', async () => {
  const {getCase} = await openCaseDetail({
    events: [{type: 'emergencyRaised', wasFoundLater: true}],
  });
  await pressButton(/Record emergency made safe/);

  await saveForm();

  const {milestones} = await getCase();
  expect(Object.fromEntries(milestones.map(({kind, state}) => [kind, state]))).toEqual({
    emergency: 'met',
    investigation: 'met',
    summary: 'pending',
  });
});

test('prefills the investigation from the survey’s conclusion', async () => {
  const {sealSurvey, renderCaseDetail, getCase} = await createAppWithCase();
  const surveyId = await sealSurvey({
    conclusion: {
      outcome: 'significantHazard',
      reasons: 'Wet wall.',
      causes: [],
      workItems: [WORK_ITEM],
    },
  });
  await renderCaseDetail();
  await pressButton(/Record investigation/);

  await saveForm();

  expect((await getCase()).events).toMatchObject([
    {surveyId, outcome: 'significantHazard', findings: 'Wet wall.', workItems: [WORK_ITEM]},
  ]);
});

test('a voided investigation prefills the one that replaces it', async () => {
  await openCaseDetail({events: [buildInvestigation()]});
  await chooseMoreAction(/Void entry/);
  await pressButton('Entry: Choose');
  await pressControl('radio', /Investigation completed/);
  await enterText('Reason', 'Wrong date');
  await saveForm('Void entry');
  await screen.findByText('Survey the home');

  await pressButton('Record milestone done');

  expect(await screen.findByLabelText('Findings')).toHaveDisplayValue('Mould on the north wall.');
});

test('a work item with a contractor shows as arranged', async () => {
  await openCaseDetail({events: [buildInvestigation({workItems: [WORK_ITEM]})]});
  await pressButton(/Treat the wall/);
  await enterText('Contractor', 'Calder Repairs');

  await saveForm();

  expect(await screen.findByText('Arranged')).toBeOnTheScreen();
});

test('a milestone that a lead waives shows the reason', async () => {
  await openCaseDetail({role: 'lead'});
  await chooseMoreAction(/Waive milestone/);
  await pressButton('Milestone: Choose');
  await pressControl('radio', /Investigation/);
  await enterText('Reason', 'The tenancy has ended');

  await saveForm();

  expect(await screen.findByText(/Waived: The tenancy has ended/)).toBeOnTheScreen();
});

test('reopens a closed case', async () => {
  const {getCase} = await openCaseDetail({role: 'lead'});
  await chooseMoreAction(/Close case/);
  await pressControl('radio', 'Duplicate case');
  await enterText('Reason', 'Reported twice');
  await saveForm();

  await pressButton('Reopen case');
  await enterText('Reason', 'It is a different room');
  await saveForm();

  expect((await getCase()).status).toBe('open');
});
