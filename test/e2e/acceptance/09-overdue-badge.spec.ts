import {getCaseRow, getMilestone, openCase} from '../pages/cases';
import {expect, test} from '../support/fixtures';

const RED = 'rgb(180, 35, 24)';

test('a case past its investigation deadline has a red badge and is overdue', async ({
  page,
  device,
  api,
  organisation,
}) => {
  const {id} = await api.createCase({reportedAt: '2026-06-08T09:00:00.000Z'});

  await device.signIn(organisation.surveyor);

  await expect(getCaseRow(page, '14 Alder Road').getByText(/overdue/)).toHaveCSS('color', RED);
  await openCase(page, '14 Alder Road');
  await expect(getMilestone(page, 'Investigation')).toHaveAccessibleName('Investigation: Overdue');
  expect((await api.getCase(id)).milestones).toMatchObject([
    {kind: 'investigation', state: 'overdue'},
  ]);
});
