import {pressButton} from '../pages/controls';
import {expect, test} from '../support/wizardFixtures';
import {addFirstReading, openStep, scoreHazards} from '../pages/wizard';

test('blocks Finalise and names the reading that has no photo', async ({wizardPage: page}) => {
  await addFirstReading(page, {photoCount: 0});
  await scoreHazards(page);
  await openStep(page, 'Review');

  await pressButton(page, 'Finalise');

  await expect(page.getByRole('alert')).toContainText('Bedroom · Reading 1 needs a photo');
  await expect(page.getByRole('tab', {name: 'Review', selected: true})).toBeVisible();
});
