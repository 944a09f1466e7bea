import {createWorkItem, filterEvents} from '@dewmark/domain';
import {act, screen} from '@testing-library/react-native';
import {
  buildInvestigation,
  chooseMoreAction,
  openCaseDetail,
  saveForm,
} from '../../support/ui/caseScreens';
import {enterText, pickValue, pressButton, pressControl} from '../../support/ui/interactions';

async function openLetters(investigation = buildInvestigation()) {
  const app = await openCaseDetail({
    fields: {tenantName: 'Siân Pritchard'},
    events: [investigation],
  });
  app.setOffline(true);
  await pressButton(/Send written summary/);
  await screen.findByText('Summary of our investigation at your home');
  return app;
}

test('records the text that was shared, even if the case changes afterwards', async () => {
  const {session, services, caseId, getCase} = await openLetters();
  await pressButton('Share');
  await act(() => session.cases.editCase(caseId, record => ({...record, tenantName: 'S Jones'})));

  await pressButton('Record as sent');
  await saveForm();

  const [summarySent] = filterEvents((await getCase()).events, 'summarySent');
  expect(summarySent?.issuedText).toContain('Dear Siân Pritchard,');
  expect(services.sharing.shareText).toHaveBeenCalledWith({
    title: 'Summary of our investigation at your home',
    text: summarySent?.issuedText,
  });
});

test('shows the stored text of a summary that was sent', async () => {
  await openCaseDetail({
    events: [
      buildInvestigation(),
      {type: 'summarySent', method: 'handedOver', issuedText: 'As issued'},
    ],
  });

  await chooseMoreAction(/Letters to the tenant/);

  expect(await screen.findByText('As issued')).toBeOnTheScreen();
});

test('records no text for a summary that was sent earlier', async () => {
  const {getCase} = await openLetters();
  await pressButton('Record as sent');
  await pressButton('It was sent earlier, or written elsewhere');
  await pickValue('Date sent', '2027-01-09');

  await saveForm();

  expect((await getCase()).events[1]).toMatchObject({
    occurredAt: '2027-01-09T10:00:00.000Z',
    issuedText: null,
  });
});

test('warns about a work item that has no target dates', async () => {
  const workItems = [createWorkItem({id: 'treatment', description: 'Treat the wall'})];

  await openLetters(buildInvestigation({workItems}));

  expect(screen.getByText(/“Treat the wall” needs a target start date/)).toBeOnTheScreen();
});

test('does not offer "No further action" while safety work is due', async () => {
  await openLetters();

  expect(screen.queryByRole('radio', {name: 'No further action'})).not.toBeOnTheScreen();
});

test('safety advice cannot be shared until it says whether the household can stay', async () => {
  await openLetters();

  await pressControl('radio', 'Safety advice');

  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
});

test('logs a letter of no further action as contact with the tenant', async () => {
  await openLetters(buildInvestigation({outcome: 'noHazard'}));
  await pressControl('radio', 'No further action');
  await enterText('Why no further action is needed', 'The stain is dry.');

  await saveForm('Log as sent');

  expect(await screen.findByText(/No further action letter sent/)).toBeOnTheScreen();
});
