import {getMilestone, openCase} from '../pages/cases';
import {expect, test} from '../support/fixtures';

test('the investigation of a Monday report is due on the Monday two weeks later', async ({
  page,
  device,
  api,
  organisation,
}) => {
  await api.createCase({reportedAt: '2026-06-08T09:00:00.000Z'});
  await device.signIn(organisation.surveyor);

  await openCase(page, '14 Alder Road');

  await expect(getMilestone(page, 'Investigation')).toContainText('Due Mon 22 Jun');
});
