import {expect, test} from '../support/fixtures';

test('a disabled account gets the disabled message at sign-in', async ({
  api,
  device,
  organisation,
  page,
}) => {
  await api.disableUser(organisation.surveyor);

  await device.submitSignIn(organisation.surveyor);

  await expect(page.getByText('Account disabled, contact your administrator')).toBeVisible();
});
