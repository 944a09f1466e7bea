import {expect, test} from '../../support/fixtures';
import {getSeededAccount} from '../../support/seededAccounts';

test('signs in through the organisation’s OpenID Connect provider', async ({device, page}) => {
  const {orgCode, username} = getSeededAccount('surveyor');
  await device.page.getByLabel('Organisation code').fill(orgCode);

  const popupOpened = page.waitForEvent('popup');
  await page.getByRole('button', {name: 'Use single sign-on'}).click();
  const popup = await popupOpened;
  await popup.getByRole('link', {name: username}).click();

  await expect(page.getByRole('tab', {name: 'Cases'})).toBeVisible();
});
