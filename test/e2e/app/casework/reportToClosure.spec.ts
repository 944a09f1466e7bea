import type {Page} from '@playwright/test';
import {createCase, getMilestone} from '../../pages/cases';
import {getResponseData} from '../../support/api';
import {expect, test} from '../../support/fixtures';

function openNextAction(page: Page, label: string): Promise<void> {
  return page.getByRole('button', {name: new RegExp(`^To do now.*${label}`)}).click();
}

function saveForm(page: Page): Promise<void> {
  return page.getByRole('button', {name: 'Save', exact: true}).click();
}

test('a case goes from report to closure offline, and the server then agrees', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await device.signIn(organisation.surveyor);
  await device.setOffline(true);
  await createCase(page, {uprn: '100023336956', address: '14 Alder Road, Millbeck'});

  await page.getByRole('button', {name: 'Record milestone done'}).click();
  await page.getByRole('radio', {name: 'Significant hazard'}).click();
  await page
    .getByRole('textbox', {name: 'Findings'})
    .fill('Mould covers the bedroom’s north wall.');
  await page.getByRole('button', {name: 'Remove the mould and treat the surfaces'}).click();
  await page.getByRole('button', {name: 'Add work'}).click();
  await page.getByRole('textbox', {name: 'Work needed'}).fill('Fit an extractor fan');
  await page.getByRole('radio', {name: 'Preventative'}).click();
  await saveForm(page);

  await openNextAction(page, 'Send written summary');
  await page.getByRole('button', {name: 'Share'}).click();
  await page.getByRole('button', {name: 'Record as sent'}).click();
  await saveForm(page);
  await expect(getMilestone(page, 'Written summary')).toContainText('Met');

  await openNextAction(page, 'Record safety work done');
  await saveForm(page);
  await expect(getMilestone(page, 'Safety work')).toContainText('Met');
  await page.getByRole('button', {name: 'Record milestone done'}).click();
  await page.getByRole('button', {name: /^Record preventative work done/}).click();
  await saveForm(page);

  await openNextAction(page, 'Close case');
  await page
    .getByRole('textbox', {name: 'Reason'})
    .fill('The tenant confirmed that the wall is dry.');
  await saveForm(page);
  await expect(page.getByRole('button', {name: 'Reopen case'})).toBeVisible();

  await device.setOffline(false);
  const client = api.createUserClient(organisation.lead);
  const listCases = async () => (await getResponseData(client.GET('/cases'))).items;
  await expect.poll(listCases).toMatchObject([{status: 'closed'}]);
  const [closedCase] = await listCases();
  const {milestones, events} = await api.getCase(closedCase!.id);
  const [sharedSummary] = (await device.getActivity()).sharedTexts;
  expect(milestones.map(({state}) => state)).toEqual(['met', 'met', 'met', 'met']);
  expect(sharedSummary?.text).toContain('Mould covers the bedroom’s north wall.');
  expect(events[1]).toMatchObject({type: 'summarySent', issuedText: sharedSummary?.text});
});
