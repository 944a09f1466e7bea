import {screen, waitFor} from '@testing-library/react-native';
import {buildCaseRecord} from '../../support/builders';
import {createAppWithCase, openCaseDetail, saveForm} from '../../support/ui/caseScreens';
import {pressButton, pressControl} from '../../support/ui/interactions';

test.each([
  ['mould', 'Due Mon 18 Jan · Statutory'],
  ['radon', 'Due Mon 18 Jan · Organisation target'],
] as const)('the deadline of a %s case reads "%s"', async (hazardType, expectedCaption) => {
  await openCaseDetail({fields: {hazardTypes: [hazardType]}});

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test('dials the tenant’s number without the note that follows it', async () => {
  const {services} = await openCaseDetail({fields: {tenantPhone: '+44 (0)7700 900412 after 5'}});

  await pressButton('Call the tenant');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+447700900412');
});

test('a revisit starts from the sealed survey of an earlier case at the property', async () => {
  const {session, sealSurvey, renderApp} = await createAppWithCase();
  const previousSurveyId = await sealSurvey();
  const caseId = await session.cases.createCase(buildCaseRecord({hazardTypes: ['radon']}));
  await renderApp();
  await pressButton(/Radon/);

  await pressButton(/Start a revisit/);

  await waitFor(async () =>
    expect(await session.cases.getCase(caseId)).toMatchObject({
      surveys: [{record: {previousSurveyId}}],
    }),
  );
});

test('offers a surveyor neither a waiver nor closure while a milestone is open', async () => {
  await openCaseDetail();

  await pressButton('More actions');

  expect(screen.getByText('Record material change')).toBeOnTheScreen();
  expect(screen.queryByText(/Waive milestone|Close case/)).not.toBeOnTheScreen();
});

test('the accommodation prompt ends when an offer is recorded', async () => {
  await openCaseDetail({events: [{type: 'emergencyRaised', wasFoundLater: true}]});

  await pressButton('Record an offer');
  await pressControl('radio', 'Declined');
  await saveForm();

  expect(await screen.findByText(/Declined$/)).toBeOnTheScreen();
  expect(screen.queryByText('Record an offer')).not.toBeOnTheScreen();
});
