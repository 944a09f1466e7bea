import type {Page} from '@playwright/test';
import {createSealedCase} from '../support/sealedCase';
import {expect, test} from '../support/consoleFixtures';

async function submitDialog(page: Page, name = 'Save'): Promise<void> {
  await page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function getMilestones(page: Page) {
  return page.getByRole('region', {name: 'Milestones'}).getByRole('group');
}

test('a lead takes a case from report to closure', async ({page, webConsole, organisation}) => {
  await webConsole.signIn(organisation.lead, '/cases/new');
  await page.getByLabel('Address').fill('14 Alder Road, Millbeck');
  await page.getByLabel('UPRN').fill('100023336956');
  await webConsole.expectAccessible();
  await webConsole.clickButton('Save case');

  await webConsole.clickButton('Record investigation');
  await page.getByLabel('Significant hazard').check();
  await page.getByLabel('Findings').fill('The bathroom fan has failed.');
  await webConsole.clickButton('Add work item');
  await page.getByLabel('Description').fill('Replace the fan');
  await submitDialog(page);
  await webConsole.clickButton('Send written summary');
  await submitDialog(page, 'Record as sent');
  await webConsole.clickButton('Update Replace the fan');
  await page.getByLabel('Contractor').fill('Calder Repairs');
  await submitDialog(page);
  await webConsole.expectAccessible();
  await webConsole.clickButton('Record safety work done');
  await submitDialog(page);
  await webConsole.clickButton('Close case');
  await page.getByLabel('Reason').fill('The tenant confirmed the repair');
  await submitDialog(page);

  await expect(page.getByText('This case is closed')).toBeVisible();
  await expect(getMilestones(page)).toHaveText([
    /^Investigation.*Met$/,
    /^Written summary.*Met$/,
    /^Safety work.*Met$/,
  ]);
});

test('the stored summary is the text that the lead previewed', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {id, reportedAt} = await api.createCase();
  await api.recordEvent(id, {
    type: 'investigationCompleted',
    occurredAt: reportedAt,
    outcome: 'noHazard',
    findings: 'Dry at Tŷ Gwyn <1%>.',
  });
  await webConsole.signIn(organisation.lead, `/cases/${id}`);
  await webConsole.clickButton('Send written summary');
  const previewText = await page.getByRole('article', {name: 'Letter'}).innerText();

  await submitDialog(page, 'Record as sent');

  await page.getByRole('link', {name: 'Audit'}).click();
  await expect(page.locator('details > p')).toHaveText(previewText);
});

test('making an emergency safe also starts the summary clock', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {id} = await api.createCase();
  await webConsole.signIn(organisation.lead, `/cases/${id}`);
  await webConsole.clickButton('More');
  await page.getByRole('menuitem', {name: 'Raise emergency'}).click();
  await submitDialog(page);

  await webConsole.clickButton('Record emergency made safe');
  await submitDialog(page);

  await expect(getMilestones(page).last()).toHaveText(/^Written summary.*3 working days left/);
});

test('an event dated before the report is refused beside its date', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {id} = await api.createCase();
  await webConsole.signIn(organisation.lead, `/cases/${id}`);
  await webConsole.clickButton('Record investigation');

  await page.getByLabel('Date completed').fill('2020-01-06T10:00');
  await webConsole.clickButton('Save');

  await expect(page.getByLabel('Date completed')).toHaveAccessibleDescription(/before the report/);
});

test('voiding a waiver reopens its milestone', async ({page, webConsole, api, organisation}) => {
  const {id} = await api.createCase();
  await webConsole.signIn(organisation.lead, `/cases/${id}`);
  await webConsole.clickButton('Waive');
  await page.getByLabel('Reason').fill('The tenancy has ended');
  await submitDialog(page);

  await page.getByRole('link', {name: 'Audit'}).click();
  await webConsole.clickButton('Void Milestone waived');
  await page.getByLabel('Reason').fill('Wrong case');
  await submitDialog(page);

  expect((await api.getCase(id)).milestones).toMatchObject([{state: 'pending'}]);
});

test('an edit keeps a concurrent change to another field', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {id} = await api.createCase();
  await webConsole.signIn(organisation.lead, `/cases/${id}/edit`);
  await page.getByLabel('Tenant’s name').fill('Amina Begum');
  await api
    .createUserClient(organisation.surveyor)
    .PATCH('/cases/{id}', {params: {path: {id}}, body: {tenantPhone: '07700 900412'}});

  await webConsole.clickButton('Save case');

  await expect(page.getByRole('region', {name: 'Household'}).getByRole('definition')).toHaveText([
    'Amina Begum',
    '07700 900412',
  ]);
});

test('a new case with a used reference is refused', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  await api.createCase({externalRef: 'HS-1001'});
  await webConsole.signIn(organisation.lead, '/cases/new?uprn=7');
  await page.getByLabel('Address').fill('3 Fuller Street');
  await page.getByLabel('Your reference').fill('HS-1001');

  await webConsole.clickButton('Save case');

  await expect(page.getByRole('alert')).toHaveText('Another case already has this reference');
});

test('a correction shows its differences from the previous version', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {caseId, sealCorrection} = await createSealedCase(api, organisation.surveyor);
  await sealCorrection();

  await webConsole.signIn(organisation.lead, `/cases/${caseId}/surveys`);

  await expect(page.getByRole('deletion')).toHaveText('Condensation on a cold wall');
  await expect(page.getByRole('insertion')).toHaveText('Rain through a slipped slate');
  await webConsole.expectAccessible();
});

test('a sealed survey downloads in every format', async ({page, webConsole, api, organisation}) => {
  const {caseId} = await createSealedCase(api, organisation.surveyor);
  await webConsole.signIn(organisation.lead, `/cases/${caseId}/documents`);
  const fileNames: string[] = [];

  for (const buttonName of ['Report PDF', 'HACT', 'EDI', 'Download ZIP']) {
    const download = page.waitForEvent('download');
    await webConsole.clickButton(buttonName);
    fileNames.push((await download).suggestedFilename());
  }

  expect(fileNames).toEqual([
    'survey-100023336956-1-v1.pdf',
    'survey-100023336956-1-v1.json',
    'survey-100023336956-1-v1.edi',
    'evidence-100023336956.zip',
  ]);
});

test('a safety advice letter states the lead’s decision', async ({
  page,
  webConsole,
  api,
  organisation,
}) => {
  const {id} = await api.createCase({emergency: true});
  await webConsole.signIn(organisation.lead, `/cases/${id}/documents`);
  await webConsole.clickButton('Prepare');
  await page.getByRole('radio', {name: 'No'}).check();
  const request = page.waitForRequest('**/letters/safetyAdvice?*');

  await submitDialog(page, 'Download PDF');

  expect((await request).url()).toContain('isSafeToStay=false');
});
