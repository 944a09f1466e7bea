import {pressButton} from '../../pages/controls';
import {openStep} from '../../pages/wizard';
import {expect, test} from '../../support/wizardFixtures';

test('scrolls a long list to the row that Review opens', async ({wizardPage: page}) => {
  await page.setViewportSize({width: 1180, height: 520});
  await openStep(page, 'Rooms');
  await pressButton(page, '3-bed house');
  await openStep(page, 'Review');

  await pressButton(page, /^Bathroom /);

  await expect(page.getByRole('textbox', {name: 'Room name'})).toHaveValue('Bathroom');
  await expect(page.getByRole('button', {name: /^Bathroom /})).toBeInViewport({ratio: 0.9});
});
