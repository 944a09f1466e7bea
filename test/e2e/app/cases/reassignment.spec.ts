import {getCaseRow, openCase} from '../../pages/cases';
import {expect, test} from '../../support/fixtures';

test('a lead’s reassignments add a case to another device and remove it, losing no queued work', async ({
  page,
  device,
  openDevice,
  api,
  organisation,
}) => {
  const {lead, surveyor, secondSurveyor} = organisation;
  const {id} = await api.createCase({assigneeId: secondSurveyor.id});
  const surveyorDevice = await openDevice();
  const surveyorPage = surveyorDevice.page;

  async function reassignCase(assignee: typeof surveyor) {
    await page.getByRole('button', {name: /^Assigned to/}).click();
    await page.getByRole('radio', {name: assignee.displayName}).click();
    await expect.poll(() => api.getCase(id)).toMatchObject({assigneeId: assignee.id});
  }

  await Promise.all([device.signIn(lead), surveyorDevice.signIn(surveyor)]);
  await expect(surveyorPage.getByText('No cases yet')).toBeVisible();
  await surveyorDevice.setOffline(true);
  await openCase(page, '14 Alder Road');
  await reassignCase(surveyor);
  await surveyorDevice.setOffline(false);
  await openCase(surveyorPage, '14 Alder Road');

  await surveyorDevice.setOffline(true);
  await surveyorPage.getByRole('button', {name: 'No access'}).click();
  await surveyorPage.getByRole('button', {name: 'Save'}).click();
  await reassignCase(secondSurveyor);
  await surveyorDevice.setOffline(false);

  await expect(surveyorPage.getByText('This case is no longer on this device')).toBeVisible();
  await expect(getCaseRow(surveyorPage, '14 Alder Road')).toBeHidden();
  expect((await api.getCase(id)).events).toMatchObject([{type: 'accessAttempted'}]);
});
